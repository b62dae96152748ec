import { useTheme } from "react-native-paper";

import { redNightTheme } from "../../../app/theme";

const EMOJI_PATTERN =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F|\u20E3/gu;

/** Emoji keep their own colours whatever the text colour, so in red mode the returned function removes them. */
export function useLabelFilter(): (label: string) => string {
  const isRed = useTheme().colors.primary === redNightTheme.colors.primary;
  return (label) =>
    isRed ? label.replace(EMOJI_PATTERN, "").trim() || "•" : label;
}
