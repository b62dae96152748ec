/** Stacks a scene's images for one instant. These worklets run on the UI thread for a live face. */
import type { SkCanvas, SkImage, SkPaint } from "@shopify/react-native-skia";

import type { Rect } from "../faces/scene";
import {
  easeInOut,
  getFlipDegrees,
  getMotionProgress,
  getRotationDegrees,
} from "./motion";
import type { PaintedLayer, PaintedScene } from "./PaintedScene";
import type { SkiaApi } from "./skiaConstants";
import {
  BLEND_MODES,
  CLIP_INTERSECT,
  FILTER_LINEAR,
  MIPMAP_NONE,
} from "./skiaConstants";

export interface Transition {
  previousLayers: PaintedLayer[];
  elapsedMs: number;
}

function drawImage(
  canvas: SkCanvas,
  image: SkImage,
  frame: Rect,
  paint: SkPaint,
): void {
  "worklet";
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(
    image,
    source,
    frame,
    FILTER_LINEAR,
    MIPMAP_NONE,
    paint,
  );
}

function getCardHalf({ motion }: PaintedLayer) {
  "worklet";
  return motion?.type === "flip" ? motion.half : undefined;
}

function hasContentChanged(
  layer: PaintedLayer,
  previous: PaintedLayer,
): boolean {
  "worklet";
  return (
    layer.key !== previous.key ||
    getCardHalf(layer)?.value !== getCardHalf(previous)?.value
  );
}

/** Draws the top (`side` −1) or bottom (`side` 1) half of a card, tilted towards the viewer about its hinge. */
function drawFlap(
  skia: SkiaApi,
  canvas: SkCanvas,
  layer: PaintedLayer,
  side: number,
  tiltDegrees: number,
  brightness: number,
): void {
  "worklet";
  const { x, y, width, height } = layer.frame;
  const halfSide = getCardHalf(layer)?.side;
  const vanishingX = halfSide ? (halfSide === "left" ? width : 0) : width / 2;
  const tilt = (tiltDegrees * Math.PI) / 180;
  const perspective = (-side * Math.sin(tilt)) / (3.5 * height);
  const paint = skia.Paint();
  const shade = skia.ColorFilter.MakeMatrix([
    brightness,
    0,
    0,
    0,
    0,
    0,
    brightness,
    0,
    0,
    0,
    0,
    0,
    brightness,
    0,
    0,
    0,
    0,
    0,
    1,
    0,
  ]);
  paint.setColorFilter(shade);
  canvas.save();
  canvas.translate(x + vanishingX, y + height / 2);
  canvas.concat([1, 0, 0, 0, Math.cos(tilt), 0, 0, perspective, 1]);
  canvas.clipRect(
    {
      x: -vanishingX,
      y: side < 0 ? -height / 2 : 0,
      width,
      height: height / 2,
    },
    CLIP_INTERSECT,
    false,
  );
  drawImage(
    canvas,
    layer.image,
    { x: -vanishingX, y: -height / 2, width, height },
    paint,
  );
  canvas.restore();
  shade.dispose();
  paint.dispose();
}

function drawFlip(
  skia: SkiaApi,
  canvas: SkCanvas,
  layer: PaintedLayer,
  previous: PaintedLayer,
  progress: number,
): void {
  "worklet";
  const degrees = getFlipDegrees(progress);
  const lift = Math.sin((degrees * Math.PI) / 180);
  drawFlap(skia, canvas, layer, -1, 0, degrees < 90 ? 0.55 + 0.45 * lift : 1);
  drawFlap(skia, canvas, previous, 1, 0, 1 - (0.6 * degrees) / 180);
  if (degrees < 90) {
    drawFlap(skia, canvas, previous, -1, degrees, 1 - 0.45 * lift);
  } else {
    drawFlap(skia, canvas, layer, 1, 180 - degrees, 1 + 0.3 * lift);
  }
}

function getSlidingFrame(
  frame: Rect,
  previousFrame: Rect,
  progress: number,
): Rect {
  "worklet";
  const remaining = 1 - easeInOut(progress);
  return {
    ...frame,
    x: frame.x + (previousFrame.x - frame.x) * remaining,
    y: frame.y + (previousFrame.y - frame.y) * remaining,
  };
}

function drawLayer(
  skia: SkiaApi,
  canvas: SkCanvas,
  layer: PaintedLayer,
  nowMs: number,
  transition: Transition | undefined,
): void {
  "worklet";
  const { motion, clip, rotation, opacity = 1 } = layer;
  const previous =
    motion &&
    transition?.previousLayers.find(
      (candidate) => candidate.motion?.id === motion.id,
    );
  const progress =
    motion && previous && transition
      ? getMotionProgress(motion, transition.elapsedMs)
      : 1;
  const isReplacingImage =
    previous !== undefined &&
    progress < 1 &&
    hasContentChanged(layer, previous);
  const paint = skia.Paint();
  paint.setAlphaf(opacity);
  if (layer.blendMode) {
    paint.setBlendMode(BLEND_MODES[layer.blendMode]);
  }

  canvas.save();
  if (clip) {
    canvas.clipRect(clip, CLIP_INTERSECT, true);
  }
  if (rotation) {
    canvas.rotate(
      getRotationDegrees(layer, previous, progress, nowMs),
      rotation.pivot.x,
      rotation.pivot.y,
    );
  }
  if (isReplacingImage && motion?.type === "flip") {
    drawFlip(skia, canvas, layer, previous, progress);
  } else if (isReplacingImage && motion?.type === "fade") {
    // Squared ramps overlap, so the two images never dim together.
    paint.setAlphaf(opacity * (1 - progress ** 2));
    drawImage(canvas, previous.image, previous.frame, paint);
    paint.setAlphaf(opacity * (1 - (1 - progress) ** 2));
    drawImage(canvas, layer.image, layer.frame, paint);
  } else if (previous && !isReplacingImage && motion?.type === "slide") {
    drawImage(
      canvas,
      layer.image,
      getSlidingFrame(layer.frame, previous.frame, progress),
      paint,
    );
  } else {
    drawImage(canvas, layer.image, layer.frame, paint);
  }
  canvas.restore();
  paint.dispose();
}

export function drawPaintedScene(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: PaintedScene,
  nowMs: number,
  transition?: Transition,
): void {
  "worklet";
  for (const layer of scene.layers) {
    drawLayer(skia, canvas, layer, nowMs, transition);
  }
  if (scene.seconds) {
    const { frames, digitImages } = scene.seconds;
    const second = Math.floor(nowMs / 1000) % 60;
    const paint = skia.Paint();
    drawImage(canvas, digitImages[Math.floor(second / 10)], frames[0], paint);
    drawImage(canvas, digitImages[second % 10], frames[1], paint);
    paint.dispose();
  }
}
