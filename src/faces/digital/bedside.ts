/** Bedside: slanted red light-emitting digits behind smoked plastic, in an alarm clock on a dark nightstand. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createSegmentNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { TRANSPARENT, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createGlow,
  drawBevel,
  drawGlassReflection,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import {
  clipNodes,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawWoodGrain } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import { drawRecess } from "./parts/patterns";

const DIGIT_FONT = "DSEG7Classic-BoldItalic";
const LED_RED = "#FF2A1A";
const PLANS = {
  small: {
    body: { x: 6, y: 40, width: 158, height: 92 },
    rowGapRatio: undefined,
  },
  wide: {
    body: { x: 20, y: 24, width: 324, height: 124 },
    rowGapRatio: undefined,
  },
  tall: { body: { x: 10, y: 62, width: 150, height: 236 }, rowGapRatio: 0.22 },
};

function drawNightstand(bounds: Rect, body: Rect): SceneNode[] {
  const top = getBottom(body) - 16;
  const table = { ...bounds, y: top, height: getBottom(bounds) - top };
  const slats = createRange(6).map(
    (index) =>
      formatPath`M${bounds.x} ${body.y - 52 + index * 15}l${bounds.width} ${bounds.width * 0.16}`,
  );
  return [
    drawLitGround(bounds, "#2A3358", "#090B16"),
    strokePath(
      slats.join(""),
      createHorizontalGradient(bounds, ["#9DB4FF29", "#9DB4FF00"]),
      7,
    ),
    fillRect(table, createVerticalGradient(table, ["#3D2417", "#150B07"])),
    clipNodes(createRectPath(table), [
      drawWoodGrain(table, {
        colour: "#00000059",
        count: 30,
        width: 0.5,
        seed: 4,
      }),
      translateNodes(
        offsetPoint(getRectPoint(body, 0.5, 1), 0, 12),
        [drawLightPool(ORIGIN, body.width * 0.6, LED_RED, 0.5)],
        1,
        0.2,
      ),
    ]),
  ];
}

function drawAlarmClock(body: Rect): SceneNode[] {
  const lens = insetRect(body, 5);
  const snoozeBar = createRect(
    getCenter(body).x - body.width * 0.22,
    body.y - 7,
    body.width * 0.44,
    12,
  );
  const buttons = [0.15, 0.85].map((fraction) =>
    createCenteredRect(getRectPoint(body, fraction, 0), 13, 8),
  );
  return [
    ...[0.16, 0.84].map((fraction) =>
      fillRect(
        createCenteredRect(getRectPoint(body, fraction, 1), 20, 9),
        "#050505",
        2,
      ),
    ),
    ...[snoozeBar, ...buttons].map((button) =>
      fillRect(
        button,
        createVerticalGradient(button, [
          "#E3E6EE",
          [0.3, "#8C919E"],
          "#23252B",
        ]),
        2.5,
      ),
    ),
    fillRect(
      body,
      createDiagonalGradient(body, ["#74767F", [0.3, "#35363C"], "#17171A"]),
      15,
      createDropShadows(3, 0.7),
    ),
    drawBevel(createRectPath(insetRect(body, 0.5), 15), body, 1, 0.4),
    ...drawRecess(lens, 11, "#140304", 3, [
      drawLightPool(
        getCenter(lens),
        Math.max(lens.width, lens.height) * 0.6,
        LED_RED,
        0.2,
      ),
    ]),
    drawGlassReflection(createRectPath(lens, 11), lens, 0.13),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { body, rowGapRatio } = PLANS[layout];
  const margin = layout === "wide" ? 18 : 11;
  const frame = createRect(
    body.x + margin,
    body.y + 17,
    body.width - 2 * margin,
    body.height - 48,
  );
  return [
    stage.createBackground("nightstand", () => [
      ...drawNightstand(stage.bounds, body),
      ...drawAlarmClock(body),
    ]),
    createTimeLayers(
      context,
      createSegmentNumerals(
        DIGIT_FONT,
        { fill: "#FF5240", shadows: createGlow(LED_RED, 7, 1) },
        "#FF2A1A14",
      ),
      { frame, rowGapRatio },
    ),
    createCaptionRow(
      context,
      createPoint(frame.x + 7, getBottom(body) - 18),
      frame.width - 14,
      { font: "Inter-SemiBold", fill: "#FF6C5C", letterSpacing: 0.6 },
    ),
  ];
}

/** The clock's dashes, as shown before it is set. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const body = createRect(24, 286, 152, 72);
  return [
    ...drawNightstand(bounds, body),
    ...drawAlarmClock(body),
    drawLabel("--:--", getCenter(body), {
      font: DIGIT_FONT,
      size: 34,
      fill: "#FF5240",
      shadows: createGlow(LED_RED, 7, 1),
    }),
  ];
}

export const bedsideFace = defineClockFace({
  fallbackColours: { background: "#140304", foreground: "#FF5240" },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createSegmentNumerals(DIGIT_FONT, { fill: WHITE }, TRANSPARENT),
      captionFont: "Inter-SemiBold",
      inset: 6,
      drawOrnament: (frame, isCircular) => [
        fillRect(
          insetRect(frame, isCircular ? 0 : 2, isCircular ? 0 : 4),
          withAlpha(WHITE, 0.18),
          isCircular ? 38 : 14,
        ),
        fillRect(
          createCenteredRect(
            getRectPoint(frame, 0.5, isCircular ? 0.1 : 0.02),
            frame.width * 0.32,
            3,
          ),
          WHITE,
          1.5,
        ),
      ],
    }),
  drawWallpaper,
});
