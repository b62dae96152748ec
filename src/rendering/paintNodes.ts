import type { SkCanvas, SkPath } from "@shopify/react-native-skia";

import type { FillRule, GroupNode, SceneNode } from "../faces/scene";
import { paintStyle } from "./paintStyle";
import type { PaintContext } from "./paintText";
import { paintText } from "./paintText";
import type { SkiaApi } from "./skiaConstants";
import { BLEND_MODES, CLIP_INTERSECT, FILL_TYPES } from "./skiaConstants";
import { withResource } from "./withResource";

function parsePath(
  skia: SkiaApi,
  pathData: string,
  fillRule: FillRule = "nonzero",
): SkPath {
  const path = skia.Path.MakeFromSVGString(pathData);
  if (!path) {
    throw new Error(`Invalid SVG path data "${pathData.slice(0, 120)}"`);
  }
  if (fillRule === "nonzero") {
    return path;
  }
  return withResource(path, () =>
    withResource(skia.PathBuilder.MakeFromPath(path), (builder) =>
      builder.setFillType(FILL_TYPES[fillRule]).build(),
    ),
  );
}

function* paintGroup(
  context: PaintContext,
  canvas: SkCanvas,
  group: GroupNode,
): Generator<void> {
  const { skia } = context;
  const saveCount = canvas.save();
  if (group.transform) {
    const [a, b, c, d, tx, ty] = group.transform;
    canvas.concat([a, c, tx, b, d, ty, 0, 0, 1]);
  }
  if (group.clip) {
    withResource(parsePath(skia, group.clip, group.clipRule), (path) =>
      canvas.clipPath(path, CLIP_INTERSECT, true),
    );
  }
  if (group.opacity !== undefined || group.blendMode) {
    withResource(skia.Paint(), (paint) => {
      paint.setAlphaf(group.opacity ?? 1);
      if (group.blendMode) {
        paint.setBlendMode(BLEND_MODES[group.blendMode]);
      }
      canvas.saveLayer(paint);
    });
  }
  yield* paintNodes(context, canvas, group.children);
  canvas.restoreToCount(saveCount);
}

/** Pauses after each path and text node, so that the caller can interleave other work. */
export function* paintNodes(
  context: PaintContext,
  canvas: SkCanvas,
  nodes: SceneNode[],
): Generator<void> {
  for (const node of nodes) {
    if (node.type === "group") {
      yield* paintGroup(context, canvas, node);
    } else if (node.type === "text" && node.text.trim()) {
      paintText(context, canvas, node);
      yield;
    } else if (node.type === "path" && node.path) {
      withResource(parsePath(context.skia, node.path, node.fillRule), (path) =>
        paintStyle(context.skia, canvas, node, (paint) =>
          canvas.drawPath(path, paint),
        ),
      );
      yield;
    }
  }
}
