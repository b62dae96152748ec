import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { createIdleSession } from "../../../models/TimerSession";
import { AlertsOffBanner } from "../../alerts/components/AlertsOffBanner";
import { pomodoroPrefsAtom } from "../atoms";
import { useSession } from "../hooks/useSession";
import { useToolsLayout } from "../hooks/useToolsLayout";
import {
  listRemainingSteps,
  skipPhase,
  startPomodoro,
} from "../services/pomodoro";
import {
  isActiveSession,
  pauseSession,
  resumeSession,
} from "../services/session";
import { CountdownDial } from "./CountdownDial";
import { PomodoroPlan } from "./PomodoroPlan";
import type { PrimaryAction } from "./SessionControls";
import { SessionControls } from "./SessionControls";
import { ToolLayout } from "./ToolLayout";

export function PomodoroTool() {
  const { t } = useTranslation("timers", { keyPrefix: "pomodoro" });
  const { dialSize } = useToolsLayout();
  const prefs = useAtomValue(pomodoroPrefsAtom);
  const { session, updateSession, startWithAlerts } = useSession("pomodoro");
  const [step] = listRemainingSteps(session, prefs);
  const { state, round } = session;

  const start: PrimaryAction = {
    name: "start",
    onPress: () =>
      startWithAlerts((current, sample) =>
        startPomodoro(current, prefs, sample),
      ),
  };
  const primaryActions: Record<typeof state, PrimaryAction> = {
    idle: start,
    running: { name: "pause", onPress: () => updateSession(pauseSession) },
    paused: { name: "resume", onPress: () => updateSession(resumeSession) },
    finished: start,
  };

  return (
    <ToolLayout
      instrument={
        <CountdownDial
          session={session}
          durationMs={session.durationMs ?? step.durationMs}
          size={dialSize}
          heading={t(
            state === "finished" ? "finished" : `phases.${step.phase}`,
          )}
          caption={t("round", {
            round,
            roundCount: Math.max(round, prefs.roundsBeforeLong),
          })}
        />
      }
    >
      <SessionControls
        left={{
          name: "reset",
          isDisabled: state === "idle",
          onPress: () => updateSession(() => createIdleSession("pomodoro")),
        }}
        primary={primaryActions[state]}
        right={{
          name: "skip",
          isDisabled: !isActiveSession(session),
          onPress: () =>
            updateSession((current, sample) =>
              skipPhase(current, prefs, sample),
            ),
        }}
      />
      <AlertsOffBanner feature="timers" />
      <PomodoroPlan session={session} prefs={prefs} />
    </ToolLayout>
  );
}
