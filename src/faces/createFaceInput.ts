import { getAstronomy } from "../core/astronomy/getAstronomy";
import { getMoonAgeDays } from "../core/astronomy/moon";
import { memoizeLatest } from "../core/cache/memoizeLatest";
import { getBinCollections } from "../core/time/binCollections";
import { countDaysBetween, parseIsoDate } from "../core/time/calendarDate";
import { MINUTE_MS } from "../core/time/constants";
import { getCountdown } from "../core/time/countdown";
import { formatRelativeDay } from "../core/time/formatting";
import { getFirstWeekday } from "../core/time/localeConventions";
import { floorToMinute, toLocalDateTime } from "../core/time/zonedTime";
import type { City } from "../models/City";
import { getCity } from "../models/City";
import { isBinDesign, resolveDesign } from "../models/Design";
import { createDefaultAssignment } from "../models/parseSnapshot";
import type { Surface } from "../models/Surface";
import type {
  SnapshotBinSchedule,
  SnapshotGoal,
  WidgetSnapshot,
} from "../models/WidgetSnapshot";
import type {
  FaceAstronomy,
  FaceBinCollection,
  FaceCountdown,
  FaceInput,
} from "./FaceInput";
import { clamp } from "./primitives/geometry";
import { selectFaceEvents } from "./selectFaceEvents";

const getLocalSunTimes = memoizeLatest(
  (sunriseMs: number | null, sunsetMs: number | null, timeZone: string) => {
    const toNearestMinute = (instantMs: number | null) =>
      instantMs === null
        ? null
        : toLocalDateTime(instantMs + MINUTE_MS / 2, timeZone);
    return {
      sunrise: toNearestMinute(sunriseMs),
      sunset: toNearestMinute(sunsetMs),
    };
  },
);

function createAstronomy(city: City, input: FaceInput): FaceAstronomy {
  const astronomy = getAstronomy(city, input.nowMs, input.localDateTime);
  return {
    ...astronomy,
    ...getLocalSunTimes(astronomy.sunriseMs, astronomy.sunsetMs, city.tz),
  };
}

function createCountdown(
  goal: SnapshotGoal,
  nowMs: number,
  timeZone: string,
): FaceCountdown {
  const countdown = getCountdown(goal, nowMs, timeZone);
  const durationMs = Math.max(1, countdown.targetMs - countdown.startMs);
  return {
    ...countdown,
    title: goal.title,
    target: toLocalDateTime(countdown.targetMs, timeZone),
    progress:
      countdown.state === "active"
        ? clamp((nowMs - countdown.startMs) / durationMs, 0, 1)
        : 1,
  };
}

function createBinCollections(
  schedule: SnapshotBinSchedule,
  input: FaceInput,
): FaceBinCollection[] {
  const today = input.localDateTime;
  return getBinCollections(schedule.bins, today, 2).map(({ date, bins }) => ({
    date,
    daysUntil: countDaysBetween(today, parseIsoDate(date)),
    dayText: formatRelativeDay(parseIsoDate(date), today, input.locale),
    bins: bins.map(({ label, colour }) => ({ label, colour })),
  }));
}

/** Applies every date rule for the design on `surface`. A missing or unknown assignment gives the free default. */
export function createFaceInput(
  snapshot: WidgetSnapshot,
  surface: Surface,
  nowMs: number,
  timeZone: string,
): FaceInput {
  const assignment =
    snapshot.assignments.find((candidate) => candidate.surface === surface) ??
    createDefaultAssignment(surface, true);
  const design = resolveDesign(assignment.designId, surface);
  const city = design.cityId ? getCity(design.cityId) : undefined;
  const minuteMs = floorToMinute(nowMs);
  const input: FaceInput = {
    designId: design.id,
    surface,
    nowMs: minuteMs,
    localDateTime: toLocalDateTime(minuteMs, city?.tz ?? timeZone),
    locale: snapshot.locale,
    firstWeekday: getFirstWeekday(snapshot.locale),
    hour24: assignment.hour24,
    showSeconds: assignment.showSeconds && design.supportsSeconds,
    canAnimate: surface === "desk",
    moonAgeDays: getMoonAgeDays(minuteMs),
    events: null,
  };

  if (city) {
    return { ...input, city, astronomy: createAstronomy(city, input) };
  }
  if (isBinDesign(design)) {
    const schedule = snapshot.binSchedules.find(
      ({ id }) => id === assignment.binScheduleId,
    );
    const [nextBinCollection, followingBinCollection] = schedule
      ? createBinCollections(schedule, input)
      : [];
    return { ...input, nextBinCollection, followingBinCollection };
  }
  if (design.collection === "goal") {
    const goal = snapshot.goals.find(({ id }) => id === assignment.goalId);
    return {
      ...input,
      countdown: goal && createCountdown(goal, minuteMs, timeZone),
    };
  }
  if (
    design.collection === "calendar" &&
    assignment.showEvents &&
    snapshot.events
  ) {
    return {
      ...input,
      events: selectFaceEvents(snapshot.events, timeZone, input),
    };
  }
  return input;
}
