import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { spacing } from "../../../../app/spacing";
import { hour24Atom } from "../../../../atoms/preferenceAtoms";
import { AppText } from "../../../../components/AppText";
import { Touchable } from "../../../../components/Touchable";
import type { ClockReading } from "../../../../core/platform/createMinuteTicker";
import { formatTime } from "../../../../core/time/formatting";
import {
  isSupportedTimeZone,
  toLocalDateTime,
} from "../../../../core/time/zonedTime";
import type { ZoneMatch } from "../../services/zoneSearch";

interface ZoneRowProps {
  match: ZoneMatch;
  reading: ClockReading;
  isAdded: boolean;
  onPress(): void;
}

/** Support for a zone is checked here, for the rows in view, because checking the whole list is slow. */
export function ZoneRow({
  match: { tz, city, country },
  reading,
  isAdded,
  onPress,
}: ZoneRowProps) {
  const { t } = useTranslation("deskClock", { keyPrefix: "worldTimes" });
  const { colors } = useTheme();
  const hour24 = useAtomValue(hour24Atom);
  const isSupported = isSupportedTimeZone(tz);
  const time = isSupported
    ? formatTime(toLocalDateTime(reading.nowMs, tz), hour24)
    : t("unavailable");
  const value = isAdded ? t("added") : time;

  return (
    <Touchable
      label={[city, country, value].join(", ")}
      disabled={isAdded || !isSupported}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.name}>
        <AppText variant="titleMedium">{city}</AppText>
        <AppText variant="bodySmall" tone="secondary">
          {country}
        </AppText>
      </View>
      <AppText tone="accent" style={styles.value}>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  name: { flex: 1 },
  value: { fontVariant: ["tabular-nums"] },
});
