import { i18n } from "../../../core/i18n";
import type { NotificationText } from "../../../core/platform/types";
import { getBinCollections } from "../../../core/time/binCollections";
import { addDays, parseIsoDate } from "../../../core/time/calendarDate";
import { MINUTE_MS } from "../../../core/time/constants";
import { parseIsoTime } from "../../../core/time/timeOfDay";
import { toInstantMs, toLocalDateTime } from "../../../core/time/zonedTime";
import type { BinSchedule } from "../../../models/BinSchedule";
import type { PomodoroPrefs } from "../../../models/PomodoroPrefs";
import type { TimerSession } from "../../../models/TimerSession";
import { advanceSession } from "../../timers/services/advanceSession";
import { describeDuration } from "../../timers/services/describeDuration";
import type { PomodoroStep } from "../../timers/services/pomodoro";
import { listRemainingSteps } from "../../timers/services/pomodoro";
import type { ClockSample } from "../../timers/services/session";
import { getElapsedMs, getRemainingMs } from "../../timers/services/session";

/** iOS keeps this many pending notifications. */
const MAX_ALERT_COUNT = 64;

const t = i18n.getFixedT(null, "alerts");

export interface Alert {
  id: string;
  fireAt: number;
  text: NotificationText;
}

export interface AlertSources {
  timer: TimerSession;
  pomodoro: TimerSession;
  pomodoroPrefs: PomodoroPrefs;
  binSchedules: BinSchedule[];
}

export interface AlertContext {
  sample: ClockSample;
  timeZone: string;
}

function planTimerAlerts(
  sources: AlertSources,
  { sample }: AlertContext,
): Alert[] {
  const timer = advanceSession(sources.timer, sources.pomodoroPrefs, sample);
  if (timer.state !== "running") {
    return [];
  }
  const duration = describeDuration(timer.durationMs ?? 0);
  const text = {
    title: t("timer.title"),
    body: t("timer.body", { duration }),
  };
  const fireAt = sample.nowMs + getRemainingMs(timer, sample);
  return [{ id: "timer", fireAt, text }];
}

function getPhaseEndText(nextStep: PomodoroStep | undefined): NotificationText {
  const key = nextStep?.phase ?? "finished";
  return {
    title: t(`pomodoro.${key}.title`),
    body: t(`pomodoro.${key}.body`, {
      minutes: (nextStep?.durationMs ?? 0) / MINUTE_MS,
      round: nextStep?.round,
    }),
  };
}

function planPomodoroAlerts(
  { pomodoro, pomodoroPrefs }: AlertSources,
  { sample }: AlertContext,
): Alert[] {
  const session = advanceSession(pomodoro, pomodoroPrefs, sample);
  if (session.state !== "running") {
    return [];
  }
  let fireAt = sample.nowMs - getElapsedMs(session, sample);
  return listRemainingSteps(session, pomodoroPrefs).map(
    (step, index, steps) => {
      fireAt += step.durationMs;
      return {
        id: `pomodoro-${step.round}-${step.phase}`,
        fireAt,
        text: getPhaseEndText(steps[index + 1]),
      };
    },
  );
}

function planBinReminders(
  schedules: BinSchedule[],
  maxCount: number,
  { sample, timeZone }: AlertContext,
): Alert[] {
  const tomorrow = addDays(toLocalDateTime(sample.nowMs, timeZone), 1);
  const reminders = schedules.flatMap((schedule) => {
    const { reminderTime } = schedule;
    return reminderTime === null
      ? []
      : getBinCollections(schedule.bins, tomorrow, maxCount + 1).map(
          (collection) => ({
            ...collection,
            schedule,
            reminderTime,
            sortKey: collection.date + reminderTime,
          }),
        );
  });
  // Zone conversion is slow, so the list is cut first. At most one reminder a schedule has passed.
  return reminders
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .slice(0, maxCount + schedules.length)
    .map(({ date, bins, schedule, reminderTime }) => ({
      id: `bins-${schedule.id}-${date}`,
      fireAt: toInstantMs(
        { ...addDays(parseIsoDate(date), -1), ...parseIsoTime(reminderTime) },
        timeZone,
      ),
      text: {
        title: t("bins.title", { name: schedule.name }),
        body: bins.map(({ label }) => label).join(", "),
      },
    }))
    .filter(({ fireAt }) => fireAt > sample.nowMs)
    .slice(0, maxCount);
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Returns every notification that should be pending: timer and Pomodoro alerts, then the soonest bin reminders that fit. */
export function planAlerts(
  sources: AlertSources,
  context: AlertContext,
): Alert[] {
  const sessionAlerts = [
    ...planTimerAlerts(sources, context),
    ...planPomodoroAlerts(sources, context),
  ];
  const maxReminderCount = MAX_ALERT_COUNT - sessionAlerts.length;
  return [
    ...sessionAlerts,
    ...planBinReminders(sources.binSchedules, maxReminderCount, context),
  ];
}

/** Returns true if `id` belongs to a timer or Pomodoro that the user has paused or reset. */
export function isAlertWithdrawn(
  id: string,
  { timer, pomodoro }: AlertSources,
): boolean {
  return [timer, pomodoro].some(
    ({ kind, state }) =>
      id.startsWith(kind) && (state === "paused" || state === "idle"),
  );
}
