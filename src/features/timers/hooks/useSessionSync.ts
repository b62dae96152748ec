import { useAtomValue, useSetAtom } from "jotai";
import { useCallback, useEffect } from "react";
import { AppState, Vibration } from "react-native";

import { useClockEffect } from "../../../hooks/useClockEffect";
import { useServices } from "../../../hooks/useServices";
import type { TimerKind } from "../../../models/TimerSession";
import { refreshSessionsAtom, SESSION_ATOMS } from "../atoms";
import { getElapsedMs, getRemainingMs, sampleClock } from "../services/session";

const VIBRATION_PATTERN_MS = [0, 400, 200, 400];
/** A timeout that fires later than this was suspended with the app, and the notification has announced the end. */
const MAX_VIBRATION_DELAY_MS = 2000;

function useSessionEnd(kind: TimerKind, onEnd: () => void): void {
  const { clock } = useServices();
  const session = useAtomValue(SESSION_ATOMS[kind]);

  useEffect(() => {
    const { state, durationMs } = session;
    if (state !== "running" || durationMs === null) {
      return;
    }
    const timeoutId = setTimeout(
      () => {
        const overrunMs =
          getElapsedMs(session, sampleClock(clock)) - durationMs;
        const isOnTime = overrunMs >= 0 && overrunMs < MAX_VIBRATION_DELAY_MS;
        if (isOnTime && AppState.currentState !== "background") {
          Vibration.vibrate(VIBRATION_PATTERN_MS);
        }
        onEnd();
      },
      getRemainingMs(session, sampleClock(clock)),
    );
    return () => clearTimeout(timeoutId);
  }, [clock, onEnd, session]);
}

/** Keeps the sessions current whichever screen is open, and vibrates at an end in the foreground. */
export function useSessionSync(): void {
  const refreshSessions = useSetAtom(refreshSessionsAtom);
  const runRefresh = useCallback(() => {
    refreshSessions().catch((error) =>
      console.warn("Failed to store the refreshed timer sessions", error),
    );
  }, [refreshSessions]);

  useEffect(runRefresh, [runRefresh]);
  useClockEffect(runRefresh);
  useSessionEnd("timer", runRefresh);
  useSessionEnd("pomodoro", runRefresh);
}
