import { Skia } from "@shopify/react-native-skia";
import { AppRegistry } from "react-native";

import NativeEvents from "../../../core/platform/native/NativeEvents";
import NativeTimelineStoreAndroid from "../../../core/platform/native/NativeTimelineStoreAndroid";
import { createEvents } from "../../../core/platform/phone/createEvents";
import { loadFonts } from "../../../core/platform/phone/loadFonts";
import { createRenderer } from "../../../rendering/createRenderer";
import type { RefillTaskData } from "./refillTimelines";
import { refillTimelines } from "./refillTimelines";

/** Started by RefillTask.kt. */
const TASK_KEY = "RefillWidgetTimelines";

/** Does nothing on iOS, where the widget extension builds its own timelines. */
export function registerRefillTask(): void {
  const store = NativeTimelineStoreAndroid;
  if (!store) {
    return;
  }
  AppRegistry.registerHeadlessTask(
    TASK_KEY,
    () => (data: RefillTaskData) =>
      refillTimelines(data, {
        events: createEvents(NativeEvents),
        store,
        loadEncoder: async () => createRenderer(Skia, await loadFonts()),
      }),
  );
}
