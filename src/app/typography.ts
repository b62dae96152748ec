import { configureFonts } from "react-native-paper";

export const FONT_FAMILIES = {
  serif: "Fraunces-SemiBold",
  light: "Inter-Light",
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
} as const;

/** Each weight is its own family, so `fontWeight` stays normal. */
function createTextStyle(
  family: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily: FONT_FAMILIES[family],
    fontWeight: "normal" as const,
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

const variants = configureFonts({
  config: {
    displayLarge: createTextStyle("light", 64, 72, -1.5),
    displayMedium: createTextStyle("light", 48, 56, -1),
    displaySmall: createTextStyle("light", 34, 40, -0.5),
    headlineLarge: createTextStyle("serif", 32, 40, -0.5),
    headlineMedium: createTextStyle("serif", 26, 32, -0.3),
    headlineSmall: createTextStyle("serif", 22, 28, -0.2),
    titleLarge: createTextStyle("serif", 19, 26),
    titleMedium: createTextStyle("serif", 16, 22),
    titleSmall: createTextStyle("semiBold", 15, 20),
    bodyLarge: createTextStyle("regular", 16, 22),
    bodyMedium: createTextStyle("regular", 14, 20),
    bodySmall: createTextStyle("regular", 13, 18),
    labelLarge: createTextStyle("semiBold", 15, 20),
    labelMedium: createTextStyle("medium", 14, 20),
    labelSmall: createTextStyle("semiBold", 11, 16, 0.9),
  },
});

export const typography = {
  ...variants,
  default: { ...variants.default, fontFamily: FONT_FAMILIES.regular },
};
