import type { FontName } from "./fonts";

/** Each pattern matches fonts whose digits differ in width even with tabular figures on. */
const SUBSTITUTES: [pattern: RegExp, substitute: FontName][] = [
  [/^(Anton|Oswald-Medium)/, "BarlowCondensed-SemiBold"],
  [/^Oswald-Light/, "BarlowCondensed-Regular"],
  [/^(Cinzel-Regular|Fraunces-Regular)/, "EBGaramond-Medium"],
  [/^(Cinzel|Fraunces)/, "EBGaramond-Bold"],
  [/^(Caveat|Pacifico)/, "EBGaramond-MediumItalic"],
  [/^Michroma/, "Inter-Medium"],
  [/^SpecialElite/, "IBMPlexMono-Regular"],
];

/** Returns `font` if its digits all have one width, and otherwise a similar font whose digits do. */
export function getTabularFont(font: FontName): FontName {
  return SUBSTITUTES.find(([pattern]) => pattern.test(font))?.[1] ?? font;
}
