import { i18n } from "../../../core/i18n";
import { MINUTE_MS } from "../../../core/time/constants";
import { describeDuration } from "../../timers/services/describeDuration";
import type { ZoneComparison } from "./zoneComparison";

const t = i18n.getFixedT(null, "deskClock", "worldTimes");

const DAY_MARKER_KEYS = [
  "twoDaysBehind",
  "yesterday",
  null,
  "tomorrow",
  "twoDaysAhead",
] as const;

/** Returns "4 h behind" or "Tomorrow · 5 h 45 min ahead". */
export function describeZone({
  offsetMinutes,
  dayOffset,
}: ZoneComparison): string {
  if (offsetMinutes === 0) {
    return t("sameTime");
  }
  const duration = describeDuration(Math.abs(offsetMinutes) * MINUTE_MS);
  const offsetText = t(offsetMinutes > 0 ? "ahead" : "behind", { duration });
  const dayMarkerKey = DAY_MARKER_KEYS[dayOffset + 2];
  return dayMarkerKey ? `${t(dayMarkerKey)} · ${offsetText}` : offsetText;
}
