import type * as KeepAwake from "@sayem314/react-native-keep-awake";

import type { Spec } from "../native/NativeDisplay";
import type { Display } from "../types";

type KeepAwakeControls = Pick<
  typeof KeepAwake,
  "activateKeepAwake" | "deactivateKeepAwake"
>;

export function createDisplay(
  screen: Spec,
  keepAwake: KeepAwakeControls,
): Display {
  return {
    setBrightness: (level) => screen.setBrightness(level),
    restoreBrightness: () => screen.restoreBrightness(),
    setKeepAwake: (isEnabled) =>
      isEnabled
        ? keepAwake.activateKeepAwake()
        : keepAwake.deactivateKeepAwake(),
    setSystemBarsHidden: (isHidden) => screen.setSystemBarsHidden(isHidden),
  };
}
