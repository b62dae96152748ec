import { atom } from "jotai";

import { servicesAtom } from "../../atoms/servicesAtom";
import { loadRecords, writeQueueAtom } from "../../atoms/storageAtoms";
import { writeRecord } from "../../core/storage/table";
import {
  POMODORO_PREFS_TABLE,
  TIMER_SESSION_TABLE,
} from "../../core/storage/timerTables";
import type { PomodoroPrefs } from "../../models/PomodoroPrefs";
import { DEFAULT_POMODORO_PREFS } from "../../models/PomodoroPrefs";
import type { TimerKind, TimerSession } from "../../models/TimerSession";
import { createIdleSession, TIMER_KINDS } from "../../models/TimerSession";
import { advanceSession } from "./services/advanceSession";
import type { ClockSample } from "./services/session";
import { runSession, sampleClock } from "./services/session";

export type SessionTransition = (
  session: TimerSession,
  sample: ClockSample,
) => TimerSession;

export const pomodoroPrefsAtom = atom(DEFAULT_POMODORO_PREFS);

export const SESSION_ATOMS = {
  timer: atom(createIdleSession("timer")),
  stopwatch: atom(createIdleSession("stopwatch")),
  pomodoro: atom(createIdleSession("pomodoro")),
};

export const loadTimersAtom = atom(null, async (get, set) => {
  const { clock } = get(servicesAtom);
  const [prefs = DEFAULT_POMODORO_PREFS] = await loadRecords(
    get,
    set,
    POMODORO_PREFS_TABLE,
  );
  const sessions = await loadRecords(get, set, TIMER_SESSION_TABLE);
  set(pomodoroPrefsAtom, prefs);
  for (const session of sessions) {
    set(
      SESSION_ATOMS[session.kind],
      advanceSession(session, prefs, sampleClock(clock)),
    );
  }
});

export const updateSessionAtom = atom(
  null,
  (get, set, kind: TimerKind, transition: SessionTransition) => {
    const { sql, clock } = get(servicesAtom);
    // Sampled before the queue, so a slow write does not delay a lap.
    const sample = sampleClock(clock);
    return get(writeQueueAtom)(async () => {
      const current = advanceSession(
        get(SESSION_ATOMS[kind]),
        get(pomodoroPrefsAtom),
        sample,
      );
      const session = transition(current, sample);
      await sql.runTransaction((executor) =>
        writeRecord(executor, TIMER_SESSION_TABLE, session),
      );
      set(SESSION_ATOMS[kind], session);
    });
  },
);

/**
 * Applies the ends that have passed and realigns each running session with the clocks.
 * The result follows from the stored session, so it is shown even if the write fails.
 */
export const refreshSessionsAtom = atom(null, (get, set) =>
  get(writeQueueAtom)(async () => {
    const { sql, clock } = get(servicesAtom);
    const sample = sampleClock(clock);
    const sessions = TIMER_KINDS.map((kind) => get(SESSION_ATOMS[kind]))
      .filter(({ state }) => state === "running")
      .map((session) =>
        advanceSession(
          runSession(session, sample),
          get(pomodoroPrefsAtom),
          sample,
        ),
      );
    sessions.forEach((session) => set(SESSION_ATOMS[session.kind], session));
    for (const session of sessions) {
      await sql.runTransaction((executor) =>
        writeRecord(executor, TIMER_SESSION_TABLE, session),
      );
    }
  }),
);

/** Stores the current phase with the new lengths, so they cannot alter a phase that has begun. */
export const savePomodoroPrefsAtom = atom(
  null,
  (get, set, prefs: PomodoroPrefs) =>
    get(writeQueueAtom)(async () => {
      const { sql, clock } = get(servicesAtom);
      const session = advanceSession(
        get(SESSION_ATOMS.pomodoro),
        get(pomodoroPrefsAtom),
        sampleClock(clock),
      );
      await sql.runTransaction(async (executor) => {
        await writeRecord(executor, TIMER_SESSION_TABLE, session);
        await writeRecord(executor, POMODORO_PREFS_TABLE, prefs);
      });
      set(SESSION_ATOMS.pomodoro, session);
      set(pomodoroPrefsAtom, prefs);
    }),
);
