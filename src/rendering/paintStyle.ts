import type { SkCanvas, SkPaint, SkShader } from "@shopify/react-native-skia";

import { TRANSPARENT } from "../faces/primitives/colours";
import type {
  Gradient,
  NodeStyle,
  Paint,
  Shadow,
  Stroke,
} from "../faces/scene";
import type { SkiaApi } from "./skiaConstants";
import {
  BLUR_NORMAL,
  STROKE_CAPS,
  STROKE_JOINS,
  STYLE_STROKE,
  TILE_CLAMP,
} from "./skiaConstants";
import { withResource } from "./withResource";

function createShader(skia: SkiaApi, gradient: Gradient): SkShader {
  const offsets = gradient.stops.map(([offset]) => offset);
  const colours = gradient.stops.map(([, colour]) => skia.Color(colour));
  if (gradient.type === "linear") {
    return skia.Shader.MakeLinearGradient(
      gradient.from,
      gradient.to,
      colours,
      offsets,
      TILE_CLAMP,
    );
  }
  if (gradient.type === "radial") {
    return skia.Shader.MakeRadialGradient(
      gradient.center,
      gradient.radius,
      colours,
      offsets,
      TILE_CLAMP,
    );
  }
  // Skia's sweep starts at 3 o'clock.
  const { x, y } = gradient.center;
  const rotation = skia
    .Matrix()
    .translate(x, y)
    .rotate(((gradient.startDegrees - 90) * Math.PI) / 180)
    .translate(-x, -y);
  return skia.Shader.MakeSweepGradient(
    x,
    y,
    colours,
    offsets,
    TILE_CLAMP,
    rotation,
  );
}

function createPaint(
  skia: SkiaApi,
  source: Paint,
  stroke: Stroke | undefined,
  blur: number,
): SkPaint {
  const paint = skia.Paint();
  if (typeof source === "string") {
    paint.setColor(skia.Color(source));
  } else {
    withResource(createShader(skia, source), (shader) =>
      paint.setShader(shader),
    );
  }
  if (stroke) {
    paint.setStyle(STYLE_STROKE);
    paint.setStrokeWidth(stroke.width);
    paint.setStrokeCap(STROKE_CAPS[stroke.cap ?? "butt"]);
    paint.setStrokeJoin(STROKE_JOINS[stroke.join ?? "miter"]);
  }
  if (stroke?.dash) {
    withResource(skia.PathEffect.MakeDash(stroke.dash), (effect) =>
      paint.setPathEffect(effect),
    );
  }
  if (blur > 0) {
    withResource(
      skia.MaskFilter.MakeBlur(BLUR_NORMAL, blur / 2, true),
      (filter) => paint.setMaskFilter(filter),
    );
  }
  return paint;
}

/** Calls `drawGeometry` once for each shadow, fill and stroke of `style`, in painting order. */
export function paintStyle(
  skia: SkiaApi,
  canvas: SkCanvas,
  style: NodeStyle,
  drawGeometry: (paint: SkPaint) => void,
): void {
  const { fill, stroke, shadows = [] } = style;

  function paintPass(shadow?: Shadow): void {
    const blur = shadow?.blur ?? 0;
    if (fill && (shadow || fill !== TRANSPARENT)) {
      withResource(
        createPaint(skia, shadow?.colour ?? fill, undefined, blur),
        drawGeometry,
      );
    }
    if (stroke) {
      withResource(
        createPaint(skia, shadow?.colour ?? stroke.paint, stroke, blur),
        drawGeometry,
      );
    }
  }

  for (const shadow of shadows) {
    canvas.save();
    canvas.translate(shadow.dx, shadow.dy);
    paintPass(shadow);
    canvas.restore();
  }
  paintPass();
}
