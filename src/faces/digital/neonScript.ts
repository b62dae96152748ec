/** Neon Script: slanted numerals bent from glass tube, glowing pink on a brick wall above a blue flourish. */
import { formatDayAndMonth, getWeekdayName } from "../../core/time/formatting";
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaption,
  createTimeSuffix,
  hasTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import type { Numerals } from "../composition/timeNumerals";
import { createTimeLayers } from "../composition/timeNumerals";
import { lightenColour, WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getCenter,
  offsetRect,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  createGlow,
  createShadow,
  drawLightPool,
} from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  groupNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawAtOrigin } from "../primitives/subStage";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import { listMultiples } from "./parts/patterns";
import type { StrokeFont } from "./parts/strokeNumerals";
import { createStrokeNumerals } from "./parts/strokeNumerals";

const PINK = "#FF3D9A";
const BLUE = "#35C8FF";
const SCRIPT_FONT = "Pacifico-Regular";
const TUBE_WIDTH = 8;
const SCRIPT_STROKES: StrokeFont = {
  "0": "M30 0C8 0 0 30 0 58S8 100 23 100S50 76 50 42C50 24 47 14 40 9C30 4 22 16 26 26",
  "1": "M4 28Q22 18 31 0V100M12 100H48",
  "2": "M12 34C-6 24 4 0 26 0C58 0 56 40 26 70C14 84 0 102 -1 92C-2 76 22 94 34 99Q48 103 52 88",
  "3": "M4 16C14 -6 50 -4 48 20Q46 40 20 45C60 42 58 100 22 100C4 100 -4 84 5 74",
  "4": "M22 0Q20 40 0 68Q26 62 54 68M41 26V100",
  "5": "M50 0Q30 5 10 0L4 45C24 28 50 38 50 64C50 106 0 110 1 80",
  "6": "M46 10C30 -14 0 8 0 62C0 112 50 110 50 68C50 40 20 38 10 60",
  "7": "M0 14Q4 -4 20 1T50 0Q20 44 16 100M12 54H46",
  "8": "M36 37C60 18 44 0 27 0C4 0 -4 28 24 47C62 70 50 100 24 100C-4 100 -8 70 15 55",
  "9": "M40 40C30 62 0 60 0 32C0 -10 50 -12 50 38C50 92 20 114 4 90",
  ":": "M25 32v3M25 70v3",
};
const PLANS = {
  small: {
    time: { frame: { x: 13, y: 42, width: 144, height: 62 } },
    flourish: { x: 85, y: 113, scale: 0.66 },
    dayY: 26,
    footerY: 145,
  },
  wide: {
    time: { frame: { x: 40, y: 18, width: 284, height: 96 } },
    flourish: { x: 182, y: 139, scale: 0.66 },
    dayY: 143,
    footerY: 143,
  },
  tall: {
    time: {
      frame: { x: 20, y: 74, width: 130, height: 190 },
      rowGapRatio: 0.16,
    },
    flourish: { x: 85, y: 282, scale: 0.68 },
    dayY: 44,
    footerY: 322,
  },
};
const FLOURISH =
  "M-100 6C-60 -10 -10 -8 14 2C30 10 18 20 4 14C-14 4 40 -14 100 -2";

function drawBrickWall(bounds: Rect): SceneNode[] {
  const random = createRandom(9);
  const bricks = listMultiples(bounds.y, bounds.height, 13).flatMap((y, row) =>
    listMultiples(bounds.x - 17, bounds.width + 17, 34).map((x) => ({
      rect: createRect(x + (row % 2) * 17, y, 32.4, 11.4),
      shade: Math.floor(random(0, 4)),
    })),
  );
  const createBrickPath = (dy: number, shade?: number) =>
    bricks
      .filter((brick) => shade === undefined || brick.shade === shade)
      .map(({ rect }) => createRectPath(offsetRect(rect, 0, dy)))
      .join("");
  return [
    fillRect(bounds, "#0D080C"),
    fillPath(createBrickPath(-0.5), "#4A2C31"),
    ...["#2E171C", "#371B1F", "#26141B", "#3F2021"].map((colour, shade) =>
      fillPath(createBrickPath(0, shade), colour),
    ),
    drawSpeckles(bounds, {
      colour: "#00000059",
      count: 1500,
      width: 0.9,
      seed: 2,
    }),
    drawSpeckles(bounds, {
      colour: "#FFD9D014",
      count: 900,
      width: 0.7,
      seed: 3,
    }),
  ];
}

function drawTube(path: string, colour: Colour, width: number): SceneNode[] {
  return [
    strokePath(path, colour, width, {
      ...ROUND_STROKE,
      shadows: [
        createShadow("#000000C0", width * 0.6, width * 0.6, width),
        createShadow(colour, width * 3.2),
        createShadow(colour, width * 1.2),
      ],
    }),
    strokePath(path, lightenColour(colour, 0.55), width * 0.68, ROUND_STROKE),
    strokePath(path, WHITE, width * 0.3, ROUND_STROKE),
  ];
}

function createScriptNumerals(
  drawStroke: (path: string) => SceneNode[],
): Numerals {
  return {
    ...createStrokeNumerals(SCRIPT_STROKES, TUBE_WIDTH, 12, (path) => [
      groupNodes(drawStroke(path), { transform: [1, 0, -0.16, 1, 8, 0] }),
    ]),
    paddingRatio: 0.3,
  };
}

function drawSpill(center: Point, radius: number, colour: Colour): SceneNode {
  return groupNodes([drawLightPool(center, radius, colour, 0.42)], {
    blendMode: "screen",
  });
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { time, flourish, dayY, footerY } = PLANS[layout];
  const isWide = layout === "wide";
  const style: CaptionStyle = {
    font: SCRIPT_FONT,
    size: 16,
    fill: "#DDF6FF",
    shadows: createGlow(BLUE, 4, 1),
  };
  const suffixStyle: CaptionStyle = {
    ...style,
    font: "Nunito-SemiBold",
    size: 15,
  };

  const dateText = formatDayAndMonth(
    input.localDateTime,
    input.locale,
    "short",
  );
  const footer = createPoint(isWide ? 304 : 85, footerY);
  return [
    stage.createBackground("wall", () => [
      ...drawBrickWall(stage.bounds),
      drawSpill(
        getCenter(time.frame),
        Math.max(time.frame.width, time.frame.height) * 0.72,
        PINK,
      ),
      drawSpill(flourish, 62, "#1670C9"),
      drawAtOrigin(flourish, drawTube(FLOURISH, BLUE, 4)),
    ]),
    createTimeLayers(
      context,
      createScriptNumerals((path) => drawTube(path, PINK, TUBE_WIDTH)),
      time,
    ),
    createCaption(
      context,
      "weekday",
      getWeekdayName(input.localDateTime.weekday),
      createPoint(isWide ? 62 : 85, dayY),
      style,
    ),
    hasTimeSuffix(context)
      ? createTimeSuffix(context, footer, suffixStyle)
      : createCaption(context, "date", dateText, footer, style),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const moon = "M112 226A58 58 0 1 0 156 312A48 48 0 0 1 112 226Z";
  const createStarPath = (x: number, y: number, radius: number) =>
    formatPath`M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`;
  return [
    ...drawBrickWall(bounds),
    fillRect(
      bounds,
      createVerticalGradient(bounds, ["#05030AC0", [0.6, "#05030A00"]]),
    ),
    drawSpill(createPoint(96, 290), 140, PINK),
    ...drawTube(moon, PINK, 4.5),
    ...drawTube(
      createStarPath(146, 262, 17) + createStarPath(170, 226, 9),
      BLUE,
      2.6,
    ),
    translateNodes(createPoint(100, 368), drawTube(FLOURISH, BLUE, 4), 0.75),
  ];
}

export const neonScriptFace = defineClockFace({
  fallbackColours: { background: "#22111A", foreground: "#FF9CCB" },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createScriptNumerals((path) => [
        strokePath(path, WHITE, 8, {
          ...ROUND_STROKE,
          shadows: [createShadow(withAlpha(WHITE, 0.6), 12)],
        }),
      ]),
      captionFont: "Nunito-SemiBold",
      inset: 1,
    }),
  drawWallpaper,
});
