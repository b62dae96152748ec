/** Marble: a veined green slab with thin gold hands, against fluted white stone with an arched niche. */
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getPolarPoint,
  getRight,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawGlassReflection,
  drawLitGround,
} from "../primitives/lighting";
import { createPolishedGradient } from "../primitives/metals";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import { createLinePath, createRectPath } from "../primitives/paths";
import type { Random } from "../primitives/random";
import { createRandom } from "../primitives/random";
import type { TextStyle } from "../primitives/text";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { placeHands, POLISHED_GOLD } from "./parts/dialHands";
import { drawCaption, drawTicks } from "./parts/dialMarks";
import {
  createDiscPath,
  createLitGradient,
  drawDisc,
  drawSphere,
  getDialPoint,
} from "./parts/dialShapes";
import type { DialDate } from "./parts/dialView";
import { placeCompanion } from "./parts/dialView";
import { drawFalloff, drawMottling, getBand, listSteps } from "./parts/grounds";
import { createTaperShape } from "./parts/handShapes";
import { GOLD } from "./parts/watchCase";

/** A crack that wanders from `start` and forks until `depth` runs out. */
function listVeins(
  random: Random,
  start: Point,
  degrees: number,
  stepCount: number,
  depth: number,
): { path: string; depth: number }[] {
  const points = [start];
  const branches = [];
  let drift = 0;
  for (let step = 0; step < stepCount; step += 1) {
    drift = drift * 0.8 + random(-26, 26);
    const point = getPolarPoint(points[step], random(2.5, 7), degrees + drift);
    points.push(point);
    if (depth > 0 && random() < 0.07) {
      branches.push(
        ...listVeins(
          random,
          point,
          degrees + random(-55, 55),
          Math.ceil(stepCount * 0.4),
          depth - 1,
        ),
      );
    }
  }
  return [{ path: createLinePath(...points), depth }, ...branches];
}

function drawVeins(
  bounds: Rect,
  colour: Colour,
  count: number,
  seed: number,
): SceneNode[] {
  const random = createRandom(seed);
  const veins = createRange(count).flatMap((index) =>
    listVeins(
      random,
      createPoint(
        bounds.x +
          (bounds.width + bounds.height * 0.7) * ((index + random()) / count) -
          bounds.height * 0.7,
        bounds.y,
      ),
      138,
      Math.ceil(bounds.height / 3),
      2,
    ),
  );
  const getPath = (depth: number) =>
    veins
      .filter((vein) => vein.depth === depth)
      .map(({ path }) => path)
      .join("");
  return [
    strokePath(getPath(2), withAlpha(colour, 0.1), 2.6, {
      join: "round",
      shadows: [createShadow(withAlpha(colour, 0.5), 9, 2, 0)],
    }),
    ...[0.18, 0.3, 0.5].map((alpha, depth) =>
      strokePath(getPath(depth), withAlpha(colour, alpha), 0.35 + depth * 0.2, {
        join: "round",
      }),
    ),
  ];
}

function drawFlutedWall(bounds: Rect): SceneNode[] {
  return [
    ...listSteps(bounds.x, getRight(bounds), 16).map((x) => {
      const flute = createRect(x, bounds.y, 16.3, bounds.height);
      return fillRect(
        flute,
        createHorizontalGradient(flute, [
          "#CFC9C1",
          [0.45, "#ECE8E2"],
          [0.86, "#FDFCF9"],
          [0.94, WHITE],
          "#E4DFD8",
        ]),
      );
    }),
    ...drawVeins(bounds, "#7C766F", 4, 3),
    drawFalloff(bounds, 0.14),
  ];
}

function drawGreenStone(
  outline: string,
  frame: Rect,
  seed: number,
): SceneNode[] {
  return [
    fillPath(outline, "#0A241C", createDropShadows(5, 0.5)),
    clipNodes(outline, [
      drawLitGround(frame, "#1B5443", "#071F18"),
      ...drawMottling(frame, "#3F8F72", 0.26, 30, seed),
      ...drawMottling(frame, "#02100C", 0.45, 26, seed + 1),
      ...drawVeins(frame, "#D9F0E4", 6, seed),
      drawGlassReflection(outline, frame, 0.13),
      drawBevel(outline, frame, 3.4, 0.5),
    ]),
  ];
}

function drawArch(contents: SceneNode[]): SceneNode[] {
  const frame = createRect(-72, -94, 144, 176);
  const plinth = createRect(-86, 80, 172, 9);
  return [
    ...drawGreenStone(createRectPath(frame, [72, 72, 0, 0]), frame, 12),
    strokePath(
      createRectPath(insetRect(frame, 8), [64, 64, 0, 0]),
      GOLD.base,
      0.9,
    ),
    fillRect(
      plinth,
      createPolishedGradient(plinth, GOLD),
      1,
      createDropShadows(3),
    ),
    ...contents,
  ];
}

function drawGildedDate(date: DialDate): SceneNode[] {
  const style = {
    font: "Cinzel-Bold",
    size: 14,
    letterSpacing: 1,
    fill: "#F6E0A4",
    shadows: [createShadow("#02100C", 2, 0.4, 0.8)],
  } satisfies TextStyle;
  return [
    drawCaption(date.weekdayCode, -50, style),
    drawCaption(date.dayText, 0, {
      ...style,
      font: "Cinzel-Regular",
      size: 76,
      fill: createVerticalGradient(createCenteredRect(ORIGIN, 56), [
        GOLD.highlight,
        GOLD.base,
      ]),
    }),
    drawCaption(date.monthName.toUpperCase(), 52, style),
  ];
}

function drawSlab(): SceneNode[] {
  return drawGreenStone(
    createDiscPath(102),
    createCenteredRect(ORIGIN, 204),
    5,
  );
}

export const marbleFace = defineAnalogFace({
  fallbackColours: { background: "#12392E", foreground: "#F6E0A4" },
  font: "Cinzel-Regular",
  seconds: {
    center: { x: 0, y: 50 },
    font: "Jost-Medium",
    digitColour: "#F6E0A4",
    windowColour: "#061A14",
    handColour: WHITE,
    handLength: 92,
  },
  listHands: ({ localDateTime }) =>
    placeHands(
      localDateTime,
      createTaperShape(60, 4, 16),
      createTaperShape(90, 3, 20),
      { ...POLISHED_GOLD, facets: ["#FFF4C9", "#E2B85E"], hubRadius: 6 },
    ),
  drawBackground: (view) => [
    ...drawFlutedWall(view.bounds),
    ...placeCompanion(
      view,
      () => drawArch(drawGildedDate(view.date)),
      234,
      222,
    ),
    ...drawSlab(),
    drawTicks(
      4,
      78,
      101,
      createLitGradient(100, [GOLD.highlight, GOLD.base]),
      2.6,
    ),
    ...createRange(12)
      .filter((hour) => hour % 3 !== 0)
      .map((hour) => drawSphere(getDialPoint(90, hour * 30), 2.6, GOLD)),
  ],
  drawLockDial: () => [
    drawDisc(101, withAlpha(WHITE, 0.14)),
    clipNodes(
      createDiscPath(101),
      drawVeins(createCenteredRect(ORIGIN, 204), WHITE, 4, 5),
    ),
    drawTicks(4, 76, 101, WHITE, 5),
  ],
  drawWallpaper: (bounds) => [
    ...drawGreenStone(createRectPath(insetRect(bounds, -4)), bounds, 8),
    clipNodes(
      "M-72 400V20A72 72 0 0 1 72 20V400Z",
      drawFlutedWall(getBand(bounds, -60)),
    ),
    strokePath("M-72 400V20A72 72 0 0 1 72 20V400", GOLD.base, 2),
  ],
});
