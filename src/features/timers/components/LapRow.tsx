import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { formatPreciseDuration } from "../services/duration";
import type { Lap } from "../services/laps";

const RANK_TONES = { fastest: "accent", slowest: "error" } as const;
const MAX_FONT_SCALE = 1.3;

export function LapColumnHeadings() {
  const { t } = useTranslation("timers");
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      {(["lap", "split", "total"] as const).map((column) => (
        <AppText
          key={column}
          variant="labelSmall"
          tone="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles[column === "lap" ? "name" : "time"]}
        >
          {t(`stopwatch.columns.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

export function LapRow({
  lap: { lapNumber, splitMs, totalMs, rank },
}: {
  lap: Lap;
}) {
  const { t } = useTranslation("timers");
  const { colors } = useTheme();
  const split = formatPreciseDuration(splitMs);
  const total = formatPreciseDuration(totalMs);
  const tone = rank ? RANK_TONES[rank] : "primary";
  const rankText = rank && t(`stopwatch.ranks.${rank}`);
  const label = t("stopwatch.lapLabel", { number: lapNumber, split, total });

  return (
    <View
      accessible
      aria-label={rankText ? `${label}, ${rankText}` : label}
      style={[styles.row, styles.lap, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.name}>
        <AppText
          variant="titleMedium"
          tone={tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {lapNumber}
        </AppText>
        {rankText && (
          <AppText
            variant="labelSmall"
            tone={tone}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {rankText}
          </AppText>
        )}
      </View>
      <AppText
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}
      >
        {split}
      </AppText>
      <AppText
        tone="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}
      >
        {total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  headings: { paddingBottom: spacing.xs },
  lap: { paddingVertical: 10, borderTopWidth: 1 },
  name: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  time: { minWidth: "30%", textAlign: "right", fontVariant: ["tabular-nums"] },
});
