import { i18n } from "../../../core/i18n";
import type { Countdown } from "../../../core/time/countdown";

const t = i18n.getFixedT(null, "goals");

export function listRemainingParts(
  countdown: Countdown,
): { value: number; unit: string }[] {
  const { remainingDays, remainingHours, remainingMinutes } = countdown;
  return [
    { value: remainingDays, unit: t("units.days", { count: remainingDays }) },
    { value: remainingHours, unit: t("units.hours") },
    { value: remainingMinutes, unit: t("units.minutes") },
  ].slice(remainingDays > 0 ? 0 : 1);
}

/** Returns "1 day 15 h 0 min", "Today" or "Done". */
export function describeCountdown(countdown: Countdown): string {
  return countdown.state === "active"
    ? listRemainingParts(countdown)
        .map(({ value, unit }) => `${value} ${unit}`)
        .join(" ")
    : t(`states.${countdown.state}`);
}
