import type { TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

/** Has the formats of `CalendarEvent`. */
export type NativeCalendarEvent = {
  title: string;
  start: string;
  end: string;
  allDay: boolean;
};

/** Permission results are "granted", "denied" or "undetermined". */
export interface Spec extends TurboModule {
  getPermission(): Promise<string>;
  requestPermission(): Promise<string>;
  getUpcomingEvents(count: number): Promise<NativeCalendarEvent[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("MantelEvents");
