/** Still: light numerals on warm white paper, over a hairline along which a red dot crosses the hour. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../primitives/geometry";
import { drawLitGround } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillRect,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Layer, Rect, SceneNode } from "../scene";

const INK = "#26221D";
const ACCENT = "#C8452B";
const PLANS = {
  small: {
    time: { frame: { x: 19, y: 50, width: 132, height: 40 } },
    rule: { x: 22, y: 108, width: 126, height: 0 },
  },
  wide: {
    time: { frame: { x: 52, y: 32, width: 260, height: 70 } },
    rule: { x: 62, y: 122, width: 240, height: 0 },
  },
  tall: {
    time: {
      frame: { x: 22, y: 74, width: 126, height: 164 },
      rowGapRatio: 0.3,
    },
    rule: { x: 26, y: 268, width: 118, height: 0 },
  },
};

function drawPaper(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#FDFAF3", "#EEE7D9"),
    drawSpeckles(bounds, {
      colour: "#8A78580F",
      count: 1600,
      width: 0.5,
      seed: 2,
    }),
  ];
}

function drawRule(rule: Rect, colour: Colour): SceneNode {
  const ticks = createRange(13).map(
    (index) =>
      formatPath`M${getRectPoint(rule, index / 12, 0)}v${index % 3 === 0 ? -3.5 : -1.6}`,
  );
  return strokePath(
    formatPath`M${rule}h${rule.width}${ticks.join("")}`,
    colour,
    0.45,
  );
}

function createMarker(
  { stage, input }: ClockContext,
  rule: Rect,
  diameter: number,
  colour: Colour,
): Layer {
  const marker = createCenteredRect(
    getRectPoint(rule, input.localDateTime.minute / 60, 0),
    diameter,
  );
  return stage.createSprite(
    "marker",
    marker,
    (dot) => [fillRect(dot, colour, diameter)],
    { padding: 1, motion: { type: "slide", id: "marker" } },
  );
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, isDetailed } = context;
  const { time, rule } = PLANS[layout];
  const font =
    layout === "small" && !isDetailed ? "Inter-Light" : "Inter-ExtraLight";

  return [
    stage.createBackground("paper", () => [
      ...drawPaper(stage.bounds),
      drawRule(rule, "#A39986"),
    ]),
    createTimeLayers(
      context,
      createFontNumerals(font, { fill: INK }, -0.05),
      time,
    ),
    createMarker(context, rule, isDetailed ? 4 : 5, ACCENT),
    createCaptionRow(context, offsetPoint(rule, 0, 15), rule.width, {
      font: "Inter-Regular",
      fill: "#6B6254",
      size: isDetailed ? 6.5 : 10,
      letterSpacing: isDetailed ? 1.3 : 0.7,
    }),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const isWide = context.layout === "wide";
  const rule = isWide ? createRect(14, 52, 144, 0) : createRect(14, 52, 48, 0);
  const frame = isWide ? createRect(10, 6, 152, 34) : createRect(7, 22, 62, 19);
  return [
    context.stage.createLayer("rule", insetRect(rule, -5), () => [
      drawRule(rule, WHITE),
    ]),
    createMarker(context, rule, 5, WHITE),
    createTimeLayers(
      context,
      createFontNumerals(
        isWide ? "Inter-Light" : "Inter-Regular",
        { fill: WHITE },
        -0.05,
      ),
      { frame },
    ),
    isWide
      ? createCaptionRow(context, offsetPoint(rule, 0, 13), rule.width, {
          font: "Inter-Regular",
          fill: WHITE,
        })
      : [],
  ];
}

export const stillFace = defineClockFace({
  fallbackColours: { background: "#F8F3E9", foreground: INK },
  composeClock,
  composeLock,
  drawWallpaper: (bounds) => [
    ...drawPaper(bounds),
    drawRule(createRect(-20, 300, 240, 0), "#A39986"),
    clipNodes(createRectPath(createRect(0, 200, 200, 100)), [
      fillCircle(createPoint(140, 288), 26, ACCENT),
    ]),
  ],
});
