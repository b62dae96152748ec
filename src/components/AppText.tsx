import type { TextProps } from "react-native";
import { StyleSheet, Text } from "react-native";
import type { MD3TypescaleKey } from "react-native-paper";
import { useTheme } from "react-native-paper";

const TONE_ROLES = {
  primary: "onSurface",
  secondary: "onSurfaceVariant",
  accent: "primary",
  onAccent: "onPrimary",
  inverse: "inverseOnSurface",
  error: "error",
} as const;

export type Tone = keyof typeof TONE_ROLES;

export function useToneColour(tone: Tone): string {
  return useTheme().colors[TONE_ROLES[tone]];
}

interface AppTextProps extends TextProps {
  variant?: `${MD3TypescaleKey}`;
  tone?: Tone;
}

/** The display variants are readouts, with tabular numerals. `labelSmall` is an upper-case overline. */
export function AppText({
  variant = "bodyLarge",
  tone = "primary",
  style,
  ...textProps
}: AppTextProps) {
  const { fonts } = useTheme();
  const color = useToneColour(tone);
  return (
    <Text
      {...textProps}
      style={[
        fonts[variant],
        { color },
        variant.startsWith("display") && styles.readout,
        variant === "labelSmall" && styles.overline,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  readout: { fontVariant: ["tabular-nums"] },
  overline: { textTransform: "uppercase" },
});
