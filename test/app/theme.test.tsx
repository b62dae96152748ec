import {
  darkTheme,
  deskTheme,
  lightTheme,
  redNightTheme,
} from "../../src/app/theme";

const THEMES = { lightTheme, darkTheme, deskTheme, redNightTheme };
const TEXT_PAIRS = [
  ...["onSurface", "onSurfaceVariant", "primary", "error"].flatMap((text) =>
    ["background", "surface", "surfaceVariant", "primaryContainer"].map(
      (background) => [text, background],
    ),
  ),
  ["onPrimary", "primary"],
  ["inverseOnSurface", "inverseSurface"],
];

/** WCAG 2 relative luminance of "#RRGGBB". */
function getLuminance(colour) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const value = parseInt(colour.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colours) {
  const luminances = colours.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(THEMES))(
  "all text in %s has a contrast of 4.5 or more",
  (_name, { colors }) => {
    expect(
      TEXT_PAIRS.filter(
        ([text, background]) =>
          getContrast(colors[text], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  },
);
