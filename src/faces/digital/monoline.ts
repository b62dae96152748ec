/** Monoline: rounded numerals, each drawn with one stroke of even weight. */
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { WHITE } from "../primitives/colours";
import { createPoint } from "../primitives/geometry";
import {
  createLinearGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { fillRect, ROUND_STROKE, strokePath } from "../primitives/nodes";
import type { Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import {
  createStrokeNumerals,
  GEOMETRIC_STROKES,
} from "./parts/strokeNumerals";

const STROKE_WIDTH = 11;

function composeLock(context: ClockContext): CompositionPart[] {
  const numerals = createStrokeNumerals(
    GEOMETRIC_STROKES,
    STROKE_WIDTH,
    15,
    (path, glyph) => [
      strokePath(
        path,
        WHITE,
        STROKE_WIDTH * (glyph === ":" ? 1.3 : 1),
        ROUND_STROKE,
      ),
    ],
  );
  return composeNumeralLock(context, {
    numerals,
    captionFont: "Nunito-SemiBold",
  });
}

/** One line that winds down the screen in hairpin turns. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const line =
    "M-40 200H140a20 20 0 0 1 0 40H70a30 30 0 0 0 0 60H110a14 14 0 0 1 0 28H52a22 22 0 0 0 0 44H240";
  return [
    fillRect(bounds, createVerticalGradient(bounds, ["#1B2142", "#3A2A5C"])),
    strokePath(
      line,
      createLinearGradient(createPoint(0, 200), createPoint(120, 380), [
        "#7FD8F2",
        "#F7A6C4",
        "#FFD28A",
      ]),
      6,
      ROUND_STROKE,
    ),
  ];
}

export const monolineFace = defineClockFace({
  fallbackColours: { background: "#1B2142", foreground: WHITE },
  composeLock,
  drawWallpaper,
});
