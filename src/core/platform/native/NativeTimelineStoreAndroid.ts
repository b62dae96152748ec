import type { TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

/** Receives the output of the headless task that refills widget timelines. */
export interface Spec extends TurboModule {
  /** Resolves false when refill `refillId` is obsolete, as after a snapshot write. */
  writeImage(
    refillId: number,
    layerIndex: number,
    base64: string,
  ): Promise<boolean>;
  /** Publishes the written images and redraws the widgets. `timelineJson` is a `Timeline` without `layers`. */
  commitTimeline(refillId: number, timelineJson: string): Promise<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("MantelTimelineStoreAndroid");
