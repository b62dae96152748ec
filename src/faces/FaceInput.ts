import type { Astronomy } from "../core/astronomy/getAstronomy";
import type { Countdown } from "../core/time/countdown";
import type { LocalDateTime } from "../core/time/zonedTime";
import type { City } from "../models/City";
import type { Surface } from "../models/Surface";

export interface FaceCountdown extends Countdown {
  title: string;
  target: LocalDateTime;
  /** Fraction of the time from `startMs` to `targetMs` that has passed. */
  progress: number;
}

export interface FaceBinCollection {
  /** "YYYY-MM-DD". */
  date: string;
  /** 0 is today. */
  daysUntil: number;
  /** "Today", "Tomorrow", "Friday" or "Tue 26 Jan". */
  dayText: string;
  bins: { label: string; colour: string }[];
}

export interface FaceEvent {
  title: string;
  allDay: boolean;
  start: LocalDateTime;
  end: LocalDateTime;
  /** 0 for an event that starts today or is under way. */
  daysUntil: number;
  /** "14:30", "Now", "All day", "Tomorrow 9:00 AM" or "Friday". */
  whenText: string;
}

export interface FaceAstronomy extends Astronomy {
  sunrise: LocalDateTime | null;
  sunset: LocalDateTime | null;
}

/** All that a face may know. Every date rule is already applied. */
export interface FaceInput {
  designId: string;
  surface: Surface;
  /** The start of the current minute. */
  nowMs: number;
  /** In the city's zone for a city design, otherwise in the phone's. */
  localDateTime: LocalDateTime;
  locale: string;
  /** ISO weekday on which the locale's week starts. */
  firstWeekday: number;
  hour24: boolean;
  showSeconds: boolean;
  /** True on the desk clock. Elsewhere nothing moves, so second hands and sweeps are left out. */
  canAnimate: boolean;
  moonAgeDays: number;
  /** Set for city designs. */
  city?: City;
  astronomy?: FaceAstronomy;
  /** Set for goal designs with a goal chosen. */
  countdown?: FaceCountdown;
  /** Set for bin designs with a schedule chosen. */
  nextBinCollection?: FaceBinCollection;
  followingBinCollection?: FaceBinCollection;
  /** Up to three, for calendar designs. Null means "Calendar off". */
  events: FaceEvent[] | null;
}
