import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import type { ClockReading } from "../../../core/platform/createMinuteTicker";
import { formatTime, getTimeParts } from "../../../core/time/formatting";
import type { WorldTime } from "../../../models/WorldTime";
import { useLabelFilter } from "../hooks/useLabelFilter";
import { describeZone } from "../services/describeZone";
import { compareZones } from "../services/zoneComparison";

const MAX_FONT_SCALE = 1.3;

interface WorldTimeSlotProps {
  worldTime: WorldTime;
  reading: ClockReading;
  hour24: boolean;
  isWide: boolean;
}

export function WorldTimeSlot({
  worldTime,
  reading,
  hour24,
  isWide,
}: WorldTimeSlotProps) {
  const filterLabel = useLabelFilter();
  const comparison = compareZones(
    reading.nowMs,
    worldTime.tz,
    reading.timeZone,
  );
  const { hours, minutes, period } = getTimeParts(
    comparison.localDateTime,
    hour24,
  );
  const description = describeZone(comparison);
  const label = [
    worldTime.label,
    formatTime(comparison.localDateTime, hour24),
    description,
  ].join(", ");

  return (
    <View
      accessible
      aria-label={label}
      style={[styles.slot, { width: isWide ? "25%" : "50%" }]}
    >
      <AppText
        variant="labelSmall"
        tone="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {filterLabel(worldTime.label)}
      </AppText>
      <AppText variant="displaySmall" maxFontSizeMultiplier={1.1}>
        {`${hours}:${minutes}`}
        {period !== "" && (
          <AppText
            variant="bodySmall"
            tone="secondary"
            maxFontSizeMultiplier={1.1}
            style={styles.period}
          >{` ${period}`}</AppText>
        )}
      </AppText>
      <AppText
        variant="bodySmall"
        tone="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.description}
      >
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: "center", paddingHorizontal: spacing.xs },
  period: { lineHeight: 40 },
  description: { textAlign: "center" },
});
