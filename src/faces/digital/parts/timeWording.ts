/** The time in English words. */
import { toHour12 } from "../../../core/time/formatting";
import type { TimeOfDay } from "../../../core/time/zonedTime";

const NUMBER_WORDS = [
  "zero",
  "one",
  "two",
  "three",
  "four",
  "five",
  "six",
  "seven",
  "eight",
  "nine",
  "ten",
  "eleven",
  "twelve",
  "thirteen",
  "fourteen",
  "fifteen",
  "sixteen",
  "seventeen",
  "eighteen",
  "nineteen",
  "twenty",
];

/** `value` is 0–29. */
function spellNumber(value: number): string {
  return value > 20
    ? `twenty-${NUMBER_WORDS[value - 20]}`
    : NUMBER_WORDS[value];
}

interface SpokenTime {
  /** 0–30. */
  minuteCount: number;
  relation: "past" | "to";
  /** The hour that is named, 0–23: the next one after half past. */
  namedHour: number;
}

function toSpokenTime({ hour, minute }: TimeOfDay): SpokenTime {
  return minute > 30
    ? { minuteCount: 60 - minute, relation: "to", namedHour: (hour + 1) % 24 }
    : { minuteCount: minute, relation: "past", namedHour: hour };
}

function spellMinutes(minuteCount: number): string {
  if (minuteCount === 30) {
    return "half";
  }
  return minuteCount === 15 ? "quarter" : spellNumber(minuteCount);
}

interface TileWords {
  /** Words that precede the hour, in reading order. */
  leadingWords: string[];
  /** The hour, and "OCLOCK" on the hour. */
  hourWords: string[];
  /** Minutes since the five-minute step that the words name, 0–4. */
  dotCount: number;
}

/** Rounds `time` down to five minutes. */
export function getTileWords({ hour, minute }: TimeOfDay): TileWords {
  const dotCount = minute % 5;
  const { minuteCount, relation, namedHour } = toSpokenTime({
    hour,
    minute: minute - dotCount,
  });
  const hourWord = spellNumber(toHour12(namedHour)).toUpperCase();
  if (minuteCount === 0) {
    return {
      leadingWords: ["IT", "IS"],
      hourWords: [hourWord, "OCLOCK"],
      dotCount,
    };
  }
  const minuteWords = [...spellMinutes(minuteCount).split("-"), relation].map(
    (word) => word.toUpperCase(),
  );
  return {
    leadingWords: ["IT", "IS", ...minuteWords],
    hourWords: [hourWord],
    dotCount,
  };
}

function describePartOfDay(hour: number): string {
  if (hour < 12) {
    return "in the morning.";
  }
  if (hour < 18) {
    return "in the afternoon.";
  }
  return hour < 21 ? "in the evening." : "at night.";
}

/** Returns the exact time as phrases that follow "It is". An empty phrase is to be left out. */
export function getSentencePhrases(
  time: TimeOfDay,
): [quantity: string, relation: string, hour: string, partOfDay: string] {
  const { minuteCount, relation, namedHour } = toSpokenTime(time);
  const isTwelve = namedHour % 12 === 0;
  const twelveName = namedHour === 0 ? "midnight." : "noon.";
  const hourText = isTwelve ? twelveName : spellNumber(toHour12(namedHour));
  const partOfDay = isTwelve ? "" : describePartOfDay(namedHour);
  if (minuteCount === 0) {
    return [
      "exactly",
      "",
      isTwelve ? hourText : `${hourText} o’clock`,
      partOfDay,
    ];
  }
  const unit = minuteCount === 1 ? "minute" : "minutes";
  const quantity = minuteCount === 15 ? "a quarter" : spellMinutes(minuteCount);
  return [
    quantity,
    minuteCount % 5 === 0 ? relation : `${unit} ${relation}`,
    hourText,
    partOfDay,
  ];
}
