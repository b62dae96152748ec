import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { PomodoroPrefs } from "../../../models/PomodoroPrefs";
import { POMODORO_FIELDS } from "../../../models/PomodoroPrefs";
import type { TimerSession } from "../../../models/TimerSession";
import { createIdleSession } from "../../../models/TimerSession";
import { describeDuration } from "../services/describeDuration";
import { listRemainingSteps } from "../services/pomodoro";

interface PomodoroPlanProps {
  session: TimerSession;
  prefs: PomodoroPrefs;
}

/** A bar for each phase, in proportion to its length. Phases that have begun are brass. */
function PhaseStrip({ session, prefs }: PomodoroPlanProps) {
  const { colors } = useTheme();
  const steps = listRemainingSteps(createIdleSession("pomodoro"), prefs);
  const futureCount =
    session.state === "finished"
      ? 0
      : listRemainingSteps(session, prefs).length - 1;
  const begunCount = session.state === "idle" ? 0 : steps.length - futureCount;
  return (
    <View aria-hidden style={styles.strip}>
      {steps.map(({ phase, round, durationMs }, index) => (
        <View
          key={`${round}-${phase}`}
          style={[
            styles.bar,
            {
              flex: durationMs,
              height: phase === "focus" ? 8 : 3,
              backgroundColor:
                index < begunCount ? colors.primary : colors.outlineVariant,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** The next phase, the session's shape, and the lengths, which open their editor. */
export function PomodoroPlan({ session, prefs }: PomodoroPlanProps) {
  const { t } = useTranslation("timers", { keyPrefix: "pomodoro" });
  const navigation = useNavigation();
  const [, nextStep] = listRemainingSteps(session, prefs);
  const upNext = nextStep
    ? t("upNext", {
        phase: t(`phases.${nextStep.phase}`),
        duration: describeDuration(nextStep.durationMs),
      })
    : t("upNextNothing");
  const lengthsLabel = POMODORO_FIELDS.map(
    (field) => `${t(`fields.${field}`)}: ${prefs[field]}`,
  );

  return (
    <Card style={styles.card}>
      <AppText variant="labelMedium">
        {session.state === "finished" ? t("allDone") : upNext}
      </AppText>
      <PhaseStrip session={session} prefs={prefs} />
      <Touchable
        label={[t("editLengths"), ...lengthsLabel].join(". ")}
        onPress={() => navigation.navigate("PomodoroEditor")}
        style={styles.editButton}
      >
        <View style={styles.lengths}>
          {POMODORO_FIELDS.map((field) => (
            <View key={field} style={styles.length}>
              <AppText variant="titleLarge">
                {prefs[field]}
                {field !== "roundsBeforeLong" && (
                  <AppText
                    variant="bodySmall"
                    tone="secondary"
                  >{` ${t("minuteUnit")}`}</AppText>
                )}
              </AppText>
              <AppText variant="labelSmall" tone="secondary">
                {t(`summary.${field}`)}
              </AppText>
            </View>
          ))}
        </View>
        <Icon name="pencil-outline" size={20} tone="accent" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  strip: { flexDirection: "row", alignItems: "center", gap: 3 },
  bar: { minWidth: 3, borderRadius: radius.pill },
  editButton: { flexDirection: "row", alignItems: "center" },
  lengths: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  length: { flexGrow: 1 },
});
