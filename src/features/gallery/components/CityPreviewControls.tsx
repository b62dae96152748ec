import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { getSeason, SEASONS } from "../../../core/astronomy/season";
import { MINUTES_PER_DAY } from "../../../core/time/constants";
import { formatTime } from "../../../core/time/formatting";
import { getMinuteOfDay } from "../../../core/time/timeOfDay";
import { toLocalDateTime } from "../../../core/time/zonedTime";
import type { City } from "../../../models/City";
import type { CityPreview } from "../services/cityPreviewTime";

const STEP_MINUTES = 15;

interface CityPreviewControlsProps {
  city: City;
  preview: CityPreview;
  previewMs: number;
  hour24: boolean;
  onChange(preview: CityPreview): void;
}

export function CityPreviewControls({
  city,
  preview,
  previewMs,
  hour24,
  onChange,
}: CityPreviewControlsProps) {
  const { t } = useTranslation("gallery");
  const { colors } = useTheme();
  const local = toLocalDateTime(previewMs, city.tz);
  const timeText = formatTime(local, hour24);
  const currentSeason = getSeason(local.month, city.hemisphere);
  const isLive =
    preview.minuteOfDay === undefined && preview.season === undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <AppText style={styles.title}>
          {t(isLive ? "city.live" : "city.previewing", {
            city: city.name,
            time: timeText,
          })}
        </AppText>
        {!isLive && (
          <Button
            label={t("city.reset")}
            variant="text"
            onPress={() => onChange({})}
            style={styles.reset}
          />
        )}
      </View>
      <Slider
        accessibilityLabel={t("city.timeOfDay")}
        accessibilityValue={{ text: timeText }}
        minimumValue={0}
        maximumValue={MINUTES_PER_DAY - STEP_MINUTES}
        step={STEP_MINUTES}
        value={getMinuteOfDay(local)}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        onValueChange={(minuteOfDay) => onChange({ ...preview, minuteOfDay })}
        style={styles.slider}
      />
      <View
        role="radiogroup"
        aria-label={t("city.seasonsLabel")}
        style={styles.seasons}
      >
        {SEASONS.map((season) => (
          <Chip
            key={season}
            label={t(`city.seasons.${season}`)}
            isSelected={season === currentSeason}
            onPress={() => onChange({ ...preview, season })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  titleLine: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1, fontVariant: ["tabular-nums"] },
  reset: { marginRight: -spacing.md },
  slider: { height: MIN_TOUCH_SIZE },
  seasons: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
});
