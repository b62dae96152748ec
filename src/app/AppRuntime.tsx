import { useWidgetSync } from "../features/widgets/hooks/useWidgetSync";
import { useSystemFormatSync } from "../hooks/useSystemFormatSync";

/** Hosts the effects that run for as long as the app does, whichever screen is open. */
export function AppRuntime() {
  useSystemFormatSync();
  useWidgetSync();
  return null;
}
