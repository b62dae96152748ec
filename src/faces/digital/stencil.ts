/** Stencil: the time sprayed in black through a stencil, on the pine boards of a shipping crate. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { createTimeLayers } from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import { createPoint } from "../primitives/geometry";
import { createShadow } from "../primitives/lighting";
import { translateNodes } from "../primitives/nodes";
import { drawAtOrigin } from "../primitives/subStage";
import { drawLabel } from "../primitives/text";
import { composeNumeralLock } from "./parts/lockLayout";
import {
  drawCrate,
  drawSprayedGlyph,
  drawStencilGlyph,
  drawSymbols,
  PAINT,
  STROKE_WIDTH,
} from "./parts/stencilArt";
import {
  createStrokeNumerals,
  GEOMETRIC_STROKES,
} from "./parts/strokeNumerals";

const FONT = "Oswald-Medium";
const PLANS = {
  small: {
    time: { frame: { x: 17, y: 54, width: 136, height: 62 } },
    caption: { x: 24, y: 146, width: 122 },
    marks: { x: 85, y: 23, scale: 0.8 },
  },
  wide: {
    time: { frame: { x: 32, y: 20, width: 250, height: 98 } },
    caption: { x: 38, y: 147, width: 288 },
    marks: undefined,
  },
  tall: {
    time: {
      frame: { x: 22, y: 84, width: 126, height: 200 },
      rowGapRatio: 0.14,
    },
    caption: { x: 24, y: 318, width: 122 },
    marks: { x: 85, y: 54 },
  },
};

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { time, caption, marks } = PLANS[layout];
  const drawMarks = () =>
    marks
      ? drawAtOrigin(marks, drawSymbols(createPoint(42, 0)))
      : translateNodes(createPoint(313, 68), drawSymbols(createPoint(0, 38)));
  return [
    stage.createBackground("crate", () => [
      ...drawCrate(stage.bounds),
      drawMarks(),
    ]),
    createTimeLayers(
      context,
      {
        ...createStrokeNumerals(
          GEOMETRIC_STROKES,
          STROKE_WIDTH,
          8,
          drawSprayedGlyph,
        ),
        paddingRatio: 0.18,
      },
      time,
    ),
    createCaptionRow(context, caption, caption.width, {
      font: FONT,
      size: layout === "wide" ? 16 : 12.5,
      fill: PAINT,
      letterSpacing: 1,
      shadows: [createShadow(withAlpha(PAINT, 0.4), 2.5)],
    }),
  ];
}

export const stencilFace = defineClockFace({
  fallbackColours: { background: "#E0BA7C", foreground: PAINT },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createStrokeNumerals(
        GEOMETRIC_STROKES,
        STROKE_WIDTH,
        12,
        (path, glyph) => [drawStencilGlyph(path, glyph, WHITE)],
      ),
      captionFont: FONT,
      rowGapRatio: 0.12,
    }),
  drawWallpaper: (bounds) => [
    ...drawCrate(bounds),
    translateNodes(
      createPoint(100, 276),
      drawSymbols(createPoint(36, 0)),
      1.35,
    ),
    drawLabel("THIS WAY UP", createPoint(100, 319), {
      font: FONT,
      size: 24,
      letterSpacing: 1.5,
      fill: withAlpha(PAINT, 0.88),
      shadows: [createShadow(withAlpha(PAINT, 0.45), 4)],
    }),
  ],
});
