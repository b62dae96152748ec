import { useAtomValue } from "jotai";
import { useState } from "react";

import type { TimerSession } from "../../../models/TimerSession";
import { SESSION_ATOMS } from "../../timers/atoms";
import { isActiveSession } from "../../timers/services/session";

/** Returns the timer and the Pomodoro if they were active at mount, so one that ends in view stays to say so. */
export function useDeskSessions(): TimerSession[] {
  const sessions = [
    useAtomValue(SESSION_ATOMS.timer),
    useAtomValue(SESSION_ATOMS.pomodoro),
  ];
  const [kinds] = useState(() =>
    sessions.filter(isActiveSession).map(({ kind }) => kind),
  );
  return sessions.filter(({ kind }) => kinds.includes(kind));
}
