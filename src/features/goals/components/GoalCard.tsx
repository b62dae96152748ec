import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { hour24Atom, localeAtom } from "../../../atoms/preferenceAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { ClockReading } from "../../../core/platform/createMinuteTicker";
import type { Countdown } from "../../../core/time/countdown";
import { formatDateWithYear, formatTime } from "../../../core/time/formatting";
import { toLocalDateTime } from "../../../core/time/zonedTime";
import { describeCountdown, listRemainingParts } from "../services/goalText";
import type { GoalCountdown } from "../services/sortGoals";
import { ProgressScale } from "./ProgressScale";

interface GoalCardProps {
  goal: GoalCountdown;
  reading: ClockReading;
  onPress?(): void;
}

function getProgress({ state, startMs, targetMs }: Countdown, nowMs: number) {
  return state === "active" && targetMs > startMs
    ? Math.max(0, (nowMs - startMs) / (targetMs - startMs))
    : 1;
}

function CountdownReadout({ countdown }: { countdown: Countdown }) {
  if (countdown.state !== "active") {
    return (
      <AppText
        variant="headlineLarge"
        tone={countdown.state === "today" ? "accent" : "secondary"}
      >
        {describeCountdown(countdown)}
      </AppText>
    );
  }
  return (
    <AppText
      variant="displaySmall"
      style={styles.readout}
      maxFontSizeMultiplier={1.5}
    >
      {listRemainingParts(countdown).map(({ value, unit }) => [
        value,
        <AppText
          key={unit}
          tone="secondary"
          maxFontSizeMultiplier={1.5}
          style={styles.unit}
        >
          {`\u00A0${unit}\u2002 `}
        </AppText>,
      ])}
    </AppText>
  );
}

export function GoalCard({ goal, reading, onPress }: GoalCardProps) {
  const { t } = useTranslation("goals");
  const locale = useAtomValue(localeAtom);
  const hour24 = useAtomValue(hour24Atom);
  const { title, repeat, countdown } = goal;
  const target = toLocalDateTime(countdown.targetMs, reading.timeZone);
  const details = [
    formatDateWithYear(target, locale),
    formatTime(target, hour24),
    ...(repeat === "none" ? [] : [t(`repeats.${repeat}`)]),
  ];
  const label = [title, describeCountdown(countdown), ...details].join(", ");

  const card = (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <AppText variant="titleLarge" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="bodySmall" tone="secondary">
            {details.join(" · ")}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-right" size={20} />}
      </View>
      <CountdownReadout countdown={countdown} />
      {countdown.state !== "done" && (
        <ProgressScale progress={getProgress(countdown, reading.nowMs)} />
      )}
    </Card>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  readout: { fontVariant: ["proportional-nums"] },
  unit: { lineHeight: 40 },
});
