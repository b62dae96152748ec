import { i18n } from "../../../core/i18n";
import { splitDuration } from "./duration";

/** Returns "1 h 30 min", for text that is read or spoken. */
export function describeDuration(durationMs: number): string {
  const parts = splitDuration(durationMs);
  const units = (["hours", "minutes", "seconds"] as const).filter(
    (unit) => parts[unit] > 0,
  );
  return (units.length > 0 ? units : (["seconds"] as const))
    .map((unit) => i18n.t(`timers:duration.${unit}`, { value: parts[unit] }))
    .join(" ");
}
