/** Starline: numerals as constellations, joined by fine gold lines on a star chart. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { createTimeLayers } from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  getCenter,
  getRectPoint,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createShadow, drawLightPool } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createCirclePath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import type { StrokeFont } from "./parts/strokeNumerals";
import { createStrokeNumerals } from "./parts/strokeNumerals";

const FONT = "Cinzel-Bold";
const GOLD = "#F2D79A";
/** Every vertex is a star. */
const CONSTELLATIONS: StrokeFont = {
  "0": "M24 0L48 20L50 72L27 100L2 80L0 26L24 0",
  "1": "M8 22L30 0L28 52L30 100",
  "2": "M2 20L24 0L48 16L42 48L0 100L50 97",
  "3": "M3 8L34 0L47 22L22 46L50 68L32 100L0 90",
  "4": "M40 100L39 68L38 0L0 70L39 68L54 67",
  "5": "M47 0L8 3L3 44L34 40L50 70L29 100L0 90",
  "6": "M40 0L10 26L0 72L22 100L50 80L40 50L5 52",
  "7": "M0 4L50 0L29 48L17 100",
  "8": "M25 46L4 22L26 0L47 21L25 46L0 76L24 100L50 77L25 46",
  "9": "M10 100L40 74L50 28L28 0L0 20L10 50L45 48",
  ":": "M25 32M25 70",
};
const PLANS = {
  small: {
    time: { frame: { x: 13, y: 36, width: 144, height: 74 } },
    caption: { x: 20, y: 149, width: 130 },
  },
  wide: {
    time: { frame: { x: 34, y: 18, width: 296, height: 94 } },
    caption: { x: 36, y: 153, width: 292 },
  },
  tall: {
    time: {
      frame: { x: 18, y: 48, width: 134, height: 222 },
      rowGapRatio: 0.2,
    },
    caption: { x: 22, y: 320, width: 126 },
  },
};

function listStars(path: string): Point[] {
  return [...new Set(path.split(/[ML]/).slice(1))].map((vertex) => {
    const [x, y] = vertex.split(" ").map(Number);
    return { x, y };
  });
}

function createSparklePath({ x, y }: Point, radius: number): string {
  const waist = radius * 0.1;
  return formatPath`M${x} ${y - radius}Q${x + waist} ${y - waist} ${x + radius} ${y}Q${x + waist} ${y + waist} ${x} ${y + radius}Q${x - waist} ${y + waist} ${x - radius} ${y}Q${x - waist} ${y - waist} ${x} ${y - radius}Z`;
}

/** The first star is of the first magnitude. Without `haloColour` the stars have no halo. */
function drawConstellation(
  path: string,
  lineColour: Colour,
  lineWidth: number,
  haloColour?: Colour,
): SceneNode[] {
  const stars = listStars(path);
  const radius = lineWidth * 0.85 + 1;
  const points = stars.map((star, index) =>
    createCirclePath(star, radius * (index % 2 === 0 ? 1.1 : 0.85)),
  );
  const hasLines = path.includes("L");
  return [
    ...(haloColour
      ? stars.map((star) => drawLightPool(star, 13, haloColour, 0.6))
      : []),
    strokePath(path, lineColour, lineWidth, {
      join: "round",
      shadows: haloColour
        ? [createShadow(withAlpha(haloColour, 0.9), 7)]
        : undefined,
    }),
    fillPath(
      points.join("") +
        (hasLines ? createSparklePath(stars[0], radius * 3.2) : ""),
      WHITE,
    ),
  ];
}

/** The graduated limb of the chart is an arc whose lowest point is at `limbY`. */
function drawChart(bounds: Rect, limbY: number): SceneNode[] {
  const limbRadius = Math.max(
    260,
    (bounds.width * bounds.width) / 110,
    bounds.height,
  );
  const pole = createPoint(getCenter(bounds).x, limbY - limbRadius);
  const unitDegrees = 180 / (Math.PI * limbRadius);
  const parallels = createRange(
    Math.floor(Math.min(limbRadius, bounds.height) / 42),
  ).map((index) => createCirclePath(pole, limbRadius - (index + 1) * 42));
  const starCount = Math.round((bounds.width * bounds.height) / 110);
  return [
    fillRect(bounds, createVerticalGradient(bounds, ["#070B26", "#141C4D"])),
    ...[
      [0.12, 0.85],
      [0.45, 0.5],
      [0.85, 0.2],
    ].map(([x, y], index) =>
      drawLightPool(
        getRectPoint(bounds, x, y),
        95,
        ["#1F6FA8", "#5446B8", "#94408F"][index],
        0.3,
      ),
    ),
    drawSpeckles(bounds, {
      colour: "#C9D6FF66",
      count: starCount,
      width: 0.5,
      seed: 1,
    }),
    drawSpeckles(bounds, {
      colour: "#FFFFFF99",
      count: Math.round(starCount / 9),
      width: 0.95,
      seed: 2,
    }),
    strokePath(
      parallels.join("") +
        createTickPath(pole, 60, limbRadius, {
          count: 21,
          startDegrees: 180 - 400 * unitDegrees,
          stepDegrees: 40 * unitDegrees,
        }),
      "#9DB2FF2B",
      0.4,
    ),
    strokePath(
      createCirclePath(pole, limbRadius) +
        createCirclePath(pole, limbRadius + 4) +
        createTickPath(pole, limbRadius, limbRadius + 4, {
          count: 201,
          startDegrees: 180 - 400 * unitDegrees,
          stepDegrees: 4 * unitDegrees,
        }),
      withAlpha(GOLD, 0.45),
      0.45,
    ),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { time, caption } = PLANS[layout];
  const numerals = createStrokeNumerals(CONSTELLATIONS, 6, 16, (path) =>
    drawConstellation(
      path,
      "#FFE9B5",
      layout === "small" && !context.isDetailed ? 3.6 : 2.2,
      "#7FA6FF",
    ),
  );
  return [
    stage.createBackground("chart", () =>
      drawChart(stage.bounds, caption.y - 18),
    ),
    createTimeLayers(context, { ...numerals, paddingRatio: 0.18 }, time),
    createCaptionRow(context, caption, caption.width, {
      font: FONT,
      fill: GOLD,
      letterSpacing: 1,
    }),
  ];
}

/** The Plough and Cassiopeia. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const figures = [
    "M10 36L62 20L98 36L140 54L150 96L212 104L228 58L140 54",
    "M120 -96L146 -56L182 -74L206 -40L244 -78",
  ];
  return [
    ...drawChart(bounds, 384),
    translateNodes(
      createPoint(12, 272),
      figures.flatMap((path) => drawConstellation(path, GOLD, 0.9, "#8FB4FF")),
      0.7,
    ),
  ];
}

export const starlineFace = defineClockFace({
  fallbackColours: { background: "#0D1338", foreground: GOLD },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: {
        ...createStrokeNumerals(CONSTELLATIONS, 10, 18, (path) =>
          drawConstellation(
            path,
            withAlpha(WHITE, 0.85),
            context.layout === "wide" ? 4.6 : 7,
          ),
        ),
        paddingRatio: 0.2,
      },
      captionFont: FONT,
      inset: 1,
    }),
  drawWallpaper,
});
