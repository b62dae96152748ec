import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Chip } from "../../../components/Chip";
import { FieldError } from "../../../components/FieldError";
import { MINUTE_MS } from "../../../core/time/constants";
import { useToolsLayout } from "../hooks/useToolsLayout";
import { describeDuration } from "../services/describeDuration";
import { toDigits } from "../services/duration";
import { DurationCounter } from "./DurationCounter";

const PRESETS_MS = [1, 5, 10, 30].map((minuteCount) => minuteCount * MINUTE_MS);

interface DurationEntryProps {
  digits: string;
  error?: string;
  onChange(digits: string): void;
}

/** The typed length, its error and the presets. */
export function DurationEntry({ digits, error, onChange }: DurationEntryProps) {
  const { isCompact } = useToolsLayout();
  return (
    <View style={{ gap: isCompact ? 0 : spacing.sm }}>
      <DurationCounter digits={digits} height={isCompact ? 64 : 104} />
      {error !== undefined && (
        <View style={[styles.row, styles.error]}>
          <FieldError message={error} />
        </View>
      )}
      <View style={[styles.row, styles.presets]}>
        {PRESETS_MS.map((presetMs) => (
          <Chip
            key={presetMs}
            label={describeDuration(presetMs)}
            isSelected={digits === toDigits(presetMs)}
            onPress={() => onChange(toDigits(presetMs))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  error: { paddingTop: spacing.xs },
  presets: { columnGap: spacing.xs, marginBottom: -spacing.sm },
});
