import { View } from "react-native";

import { createScene } from "../../src/faces/createScene";

/** Builds the real scene without painting it. Tests can read `input` and `isRunning` from the element's props. */
export function FakeFace({ input, size, variant, isRunning, isRedMode }) {
  return (
    <View
      accessible
      role="image"
      testID={isRunning === undefined ? "face-thumbnail" : "live-face"}
      aria-label={createScene(input, size, variant).accessibilityLabel}
      {...{ input, isRunning, isRedMode }}
    />
  );
}
