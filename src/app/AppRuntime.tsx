import { useAlertSync } from "../features/alerts/hooks/useAlertSync";
import { useCalendarSync } from "../features/calendar/hooks/useCalendarSync";
import { useEntitlementSync } from "../features/pro/hooks/useEntitlementSync";
import { usePendingAssignmentSync } from "../features/pro/hooks/usePendingAssignmentSync";
import { useSessionSync } from "../features/timers/hooks/useSessionSync";
import { useWidgetSync } from "../features/widgets/hooks/useWidgetSync";
import { useSystemFormatSync } from "../hooks/useSystemFormatSync";

/** Hosts the effects that run for as long as the app does, whichever screen is open. */
export function AppRuntime() {
  useSystemFormatSync();
  useCalendarSync();
  useEntitlementSync();
  usePendingAssignmentSync();
  useWidgetSync();
  useSessionSync();
  useAlertSync();
  return null;
}
