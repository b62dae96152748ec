import type { SkImage } from "@shopify/react-native-skia";

import type { Motion, Placement, Rect } from "../faces/scene";

export interface PaintedLayer extends Placement {
  key: string;
  image: SkImage;
  motion?: Motion;
}

/** A scene whose layers are images. It holds no functions, so it can cross to the UI thread. */
export interface PaintedScene {
  layers: PaintedLayer[];
  /** `digitImages[n]` shows n, and is drawn in each of the two `frames`. */
  seconds?: { frames: Rect[]; digitImages: SkImage[] };
}

export interface SceneLease {
  paintedScene: PaintedScene;
  release(): void;
}
