import { atom, useAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";

import { showProblem } from "../../../components/toasts";
import { MINUTE_MS } from "../../../core/time/constants";
import {
  createIdleSession,
  durationSchema,
} from "../../../models/TimerSession";
import { AlertsOffBanner } from "../../alerts/components/AlertsOffBanner";
import { useSession } from "../hooks/useSession";
import { useToolsLayout } from "../hooks/useToolsLayout";
import { describeDuration } from "../services/describeDuration";
import { splitDigits, toDurationMs } from "../services/duration";
import {
  canExtendTimer,
  extendTimer,
  pauseSession,
  resumeSession,
  startTimer,
} from "../services/session";
import { CountdownDial } from "./CountdownDial";
import { DurationEntry } from "./DurationEntry";
import { Keypad } from "./Keypad";
import type { PrimaryAction } from "./SessionControls";
import { SessionControls } from "./SessionControls";
import { ToolLayout } from "./ToolLayout";

/** Outlives the component, so switching tools keeps what was typed. */
const typedDigitsAtom = atom("");

export function TimerTool() {
  const { t } = useTranslation("timers");
  const { dialSize } = useToolsLayout();
  const { session, updateSession, startWithAlerts } = useSession("timer");
  const [digits, setDigits] = useAtom(typedDigitsAtom);
  const [error, setError] = useState<string>();
  const { state, durationMs } = session;
  const isFinished = state === "finished";

  function changeDigits(typedDigits: string) {
    setDigits(typedDigits);
    setError(undefined);
  }

  function startTimerFor(lengthMs: number) {
    if (v.is(durationSchema, lengthMs)) {
      startWithAlerts((current, sample) =>
        startTimer(current, lengthMs, sample),
      );
    } else {
      setError(t(lengthMs === 0 ? "timer.required" : "timer.tooLong"));
    }
  }

  function addMinute() {
    if (isFinished || canExtendTimer(session, MINUTE_MS)) {
      updateSession((current, sample) =>
        extendTimer(current, MINUTE_MS, sample),
      );
    } else {
      showProblem(t("timer.tooLong"));
    }
  }

  const resetTimer = () => updateSession(() => createIdleSession("timer"));
  const primaryActions: Record<typeof state, PrimaryAction> = {
    idle: {
      name: "start",
      onPress: () => startTimerFor(toDurationMs(splitDigits(digits))),
    },
    running: { name: "pause", onPress: () => updateSession(pauseSession) },
    paused: { name: "resume", onPress: () => updateSession(resumeSession) },
    finished: { name: "done", onPress: resetTimer },
  };

  // Both branches have the same element tree, so the primary button keeps its focus and its double-tap guard.
  if (durationMs === null) {
    return (
      <ToolLayout
        header={
          <DurationEntry
            digits={digits}
            error={error}
            onChange={changeDigits}
          />
        }
        instrument={<Keypad digits={digits} onChange={changeDigits} />}
      >
        <SessionControls primary={primaryActions.idle} />
        <AlertsOffBanner feature="timers" />
      </ToolLayout>
    );
  }
  return (
    <ToolLayout
      instrument={
        <CountdownDial
          session={session}
          durationMs={durationMs}
          size={dialSize}
          heading={
            isFinished ? t("timer.finished") : describeDuration(durationMs)
          }
          caption={isFinished ? describeDuration(durationMs) : undefined}
        />
      }
    >
      <SessionControls
        left={
          isFinished
            ? { name: "repeat", onPress: () => startTimerFor(durationMs) }
            : { name: "cancel", onPress: resetTimer }
        }
        primary={primaryActions[state]}
        right={{ name: "addMinute", onPress: addMinute }}
      />
      <AlertsOffBanner feature="timers" />
    </ToolLayout>
  );
}
