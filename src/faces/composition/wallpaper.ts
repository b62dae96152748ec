import { createStage } from "../primitives/stage";
import type { Composition, Rect, SceneNode, Size } from "../scene";

/** `draw` must fill `bounds`, which contain the box from (0, 0) to (200, 420). */
export function composeWallpaper(
  size: Size,
  draw: (bounds: Rect) => SceneNode[],
): Composition {
  const stage = createStage(size, 200, 420);
  return {
    layers: [stage.createBackground("wallpaper", () => draw(stage.bounds))],
  };
}
