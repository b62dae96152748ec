/** Text that faces show and that screen readers speak for them. */
import { formatDate, formatTime } from "../core/time/formatting";
import { getDesign, isBinDesign } from "../models/Design";
import type { FaceCountdown, FaceInput } from "./FaceInput";
import type { Scene } from "./scene";

type Description = Pick<Scene, "accessibilityLabel" | "inlineText">;

export const FACE_TEXT = {
  calendarOff: "Calendar off",
  noEvents: "No upcoming events",
  noGoal: "Choose a countdown",
  noBinSchedule: "Choose a bin schedule",
  today: "Today",
  done: "Done",
};

/** Returns "1 day" or "2 days". */
export function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

function describeRemainingTime(countdown: FaceCountdown): Description {
  if (countdown.state !== "active") {
    const text = FACE_TEXT[countdown.state];
    return { accessibilityLabel: text, inlineText: text };
  }
  const {
    remainingDays: days,
    remainingHours: hours,
    remainingMinutes: minutes,
  } = countdown;
  return {
    accessibilityLabel: `${formatCount(days, "day")}, ${formatCount(hours, "hour")} and ${formatCount(minutes, "minute")} to go`,
    inlineText: days > 0 ? `${days} d ${hours} h` : `${hours} h ${minutes} min`,
  };
}

function describeGoal({ countdown }: FaceInput): Description {
  if (!countdown) {
    return {
      accessibilityLabel: FACE_TEXT.noGoal,
      inlineText: FACE_TEXT.noGoal,
    };
  }
  const remaining = describeRemainingTime(countdown);
  return {
    accessibilityLabel: `${countdown.title}: ${remaining.accessibilityLabel}`,
    inlineText: `${remaining.inlineText} · ${countdown.title}`,
  };
}

function describeBins({
  nextBinCollection: collection,
}: FaceInput): Description {
  if (!collection) {
    return {
      accessibilityLabel: FACE_TEXT.noBinSchedule,
      inlineText: FACE_TEXT.noBinSchedule,
    };
  }
  const text = `${collection.dayText}: ${collection.bins.map(({ label }) => label).join(", ")}`;
  return { accessibilityLabel: `Bin day. ${text}`, inlineText: text };
}

function describeCalendar({
  localDateTime,
  locale,
  events,
}: FaceInput): Description {
  const eventTexts =
    events?.map(({ whenText, title }) => `${whenText}, ${title}`) ?? [];
  const agendaText = events
    ? eventTexts.join(". ") || FACE_TEXT.noEvents
    : FACE_TEXT.calendarOff;
  return {
    accessibilityLabel: `${formatDate(localDateTime, locale)}. ${agendaText}`,
    inlineText: eventTexts[0] ?? formatDate(localDateTime, locale, "short"),
  };
}

function describeClock({
  localDateTime,
  locale,
  hour24,
  city,
  astronomy,
}: FaceInput): Description {
  const timeText = formatTime(localDateTime, hour24);
  if (city && astronomy) {
    return {
      accessibilityLabel: `${timeText} in ${city.name}, ${astronomy.season}`,
      inlineText: `${city.name} ${timeText}`,
    };
  }
  return {
    accessibilityLabel: `${timeText}, ${formatDate(localDateTime, locale)}`,
    inlineText: timeText,
  };
}

export function describeFace(input: FaceInput): Description {
  const design = getDesign(input.designId);
  if (design.collection === "goal") {
    return isBinDesign(design) ? describeBins(input) : describeGoal(input);
  }
  return design.collection === "calendar"
    ? describeCalendar(input)
    : describeClock(input);
}
