import type { SkCanvas, SkPicture } from "@shopify/react-native-skia";
import { Skia } from "@shopify/react-native-skia";

import { drawPaintedScene } from "./drawPaintedScene";
import type { LiveScene } from "./useLiveScene";

export interface FrameStyle {
  displayScale: number;
  colourMatrix: number[] | null;
  /** Fills the frame until the first scene is painted. */
  placeholderColour: string;
}

/** Quantises the clock after a transition, so that the picture is recorded only when it would change. */
export function getFrameTimeMs(
  scene: LiveScene | null,
  clockMs: number,
): number {
  "worklet";
  if (!scene || clockMs < scene.transitionEndMs) {
    return clockMs;
  }
  return Math.max(
    scene.transitionEndMs,
    Math.floor(clockMs / scene.frameIntervalMs) * scene.frameIntervalMs,
  );
}

function beginFilteredLayer(canvas: SkCanvas, colourMatrix: number[]): void {
  "worklet";
  const paint = Skia.Paint();
  const filter = Skia.ColorFilter.MakeMatrix(colourMatrix);
  paint.setColorFilter(filter);
  canvas.saveLayer(paint);
  filter.dispose();
  paint.dispose();
}

export function recordLiveFrame(
  scene: LiveScene | null,
  nowMs: number,
  { displayScale, colourMatrix, placeholderColour }: FrameStyle,
): SkPicture {
  "worklet";
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  const saveCount = canvas.save();
  if (colourMatrix) {
    beginFilteredLayer(canvas, colourMatrix);
  }
  if (scene) {
    canvas.scale(displayScale, displayScale);
    drawPaintedScene(Skia, canvas, scene.paintedScene, nowMs, {
      previousLayers: scene.previousLayers,
      elapsedMs: nowMs - scene.startMs,
    });
  } else {
    canvas.drawColor(Skia.Color(placeholderColour));
  }
  canvas.restoreToCount(saveCount);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
