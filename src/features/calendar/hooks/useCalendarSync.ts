import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";

import { refreshCalendarAtom } from "../../../atoms/calendarAtoms";
import { isCalendarEnabledAtom } from "../../../atoms/preferenceAtoms";
import { MINUTE_MS } from "../../../core/time/constants";
import { useClockEffect } from "../../../hooks/useClockEffect";
import { useIsAppVisible } from "../../../hooks/useIsAppVisible";

/** A read holds only the next few events, and the desk clock stays open for longer than they last. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Reads the calendar on foreground, when the time or zone changes, and at intervals while the app is visible. */
export function useCalendarSync(): void {
  const refreshCalendar = useSetAtom(refreshCalendarAtom);
  const isEnabled = useAtomValue(isCalendarEnabledAtom);
  const isVisible = useIsAppVisible();
  useClockEffect(refreshCalendar);
  useEffect(() => {
    if (isEnabled && isVisible) {
      const intervalId = setInterval(refreshCalendar, REFRESH_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [isEnabled, isVisible, refreshCalendar]);
}
