import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import type { TimerSession } from "../../../models/TimerSession";
import { useSteppedElapsedMs } from "../../timers/hooks/useElapsedTime";
import { describeDuration } from "../../timers/services/describeDuration";
import { formatDuration } from "../../timers/services/duration";

const STATE_ICONS = {
  idle: "timer-sand",
  running: "timer-sand",
  paused: "pause",
  finished: "bell-ring-outline",
} as const;

/** The time left on a timer or a Pomodoro phase. */
export function SessionBadge({ session }: { session: TimerSession }) {
  const { t } = useTranslation("timers");
  const { colors } = useTheme();
  const { state, phase, durationMs } = session;
  const remainingMs = Math.max(
    0,
    (durationMs ?? 0) - useSteppedElapsedMs(session),
  );
  const activeName = t(phase ? `pomodoro.phases.${phase}` : "kinds.timer");
  const finishedName = t(phase ? "pomodoro.finished" : "timer.finished");
  const name = state === "finished" ? finishedName : activeName;
  const label = [
    name,
    t("timeLeft", { duration: describeDuration(remainingMs) }),
    ...(state === "paused" ? [t("paused")] : []),
  ].join(", ");

  return (
    <View
      accessible
      role="timer"
      aria-label={label}
      style={[styles.badge, { borderColor: colors.outlineVariant }]}
    >
      <Icon name={STATE_ICONS[state]} size={16} tone="accent" />
      <AppText variant="labelSmall" tone="accent" maxFontSizeMultiplier={1.3}>
        {name}
      </AppText>
      <AppText
        variant="displaySmall"
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >
        {formatDuration(remainingMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  time: { fontSize: 20, lineHeight: 26 },
});
