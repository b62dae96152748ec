/** Marble: a veined green slab with thin gold hands, against fluted white stone, beside a ledge of stone solids. */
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
  createLinearGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawGlassReflection,
  drawLitGround,
} from "../primitives/lighting";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import { createLinePath, createRectPath } from "../primitives/paths";
import type { Random } from "../primitives/random";
import { createRandom } from "../primitives/random";
import { drawLabel } from "../primitives/text";
import type { Colour, Point, Rect, SceneNode, Size } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { placeHands, POLISHED_GOLD } from "./parts/dialHands";
import { drawTicks } from "./parts/dialMarks";
import {
  createDiscPath,
  createDomeGradient,
  createLitGradient,
  drawDisc,
  drawRing,
  drawSphere,
  getDialPoint,
  moveNodes,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { placeCompanion } from "./parts/dialView";
import { drawFalloff, drawMottling, listSteps } from "./parts/grounds";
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

function drawRoseSphere(x: number, y: number, radius: number): SceneNode {
  return moveNodes(x, y, [
    drawDisc(radius, "#D99A88", [createShadow("#00000055", 10, 9, 4)]),
    clipNodes(
      createDiscPath(radius),
      drawVeins(createCenteredRect(ORIGIN, 2 * radius), WHITE, 3, 6),
    ),
    drawDisc(
      radius,
      createDomeGradient(radius, [
        "#FFFFFFCC",
        [0.16, "#FFFFFF33"],
        [0.5, "#5A1E1400"],
        [0.85, "#5A1E1499"],
        "#5A1E1466",
      ]),
    ),
  ]);
}

/** A block on y = 0, with its right side in shade. */
function drawBlock(
  x: number,
  size: Size,
  colour: Colour,
  veinColour: Colour,
): SceneNode[] {
  const front = createRect(x, -size.height, size.width, size.height);
  const outline = createRectPath({ ...front, width: size.width + 12 }, 1.5);
  return [
    fillPath(outline, colour, [createShadow("#00000066", 10, 9, 2)]),
    clipNodes(outline, [
      ...drawMottling(front, veinColour, 0.08, 20, 4),
      ...drawVeins(front, veinColour, 2, size.height),
      fillRect(
        createRect(getRight(front), front.y, 12, size.height),
        "#00000055",
      ),
      drawGlassReflection(createRectPath(front), front, 0.14),
      drawBevel(createRectPath(front), front, 1.2, 0.5),
    ]),
  ];
}

/** The day is inlaid in a black cube, and the weekday in the ochre step beside it. */
function drawStillLife({ bounds, orientation, date }: DialView): SceneNode[] {
  const ledge = createRect(
    -106,
    0,
    orientation === "wide" ? bounds.width : 212,
    7,
  );
  return [
    ...drawBlock(-98, { width: 74, height: 44 }, "#DDB35E", "#FFF6DC"),
    drawRoseSphere(-58, -78, 34),
    ...drawBlock(-8, { width: 96, height: 100 }, "#17171A", "#9A958C"),
    fillPath("M18 -100L44 -166L70 -100Z", "#A97A2C", [
      createShadow("#00000055", 8, 12, 2),
    ]),

    fillPath(
      "M18 -100L44 -166L52 -100Z",
      createLinearGradient(createPoint(24, -150), createPoint(52, -100), [
        GOLD.highlight,
        GOLD.base,
      ]),
    ),
    drawLabel(date.weekdayCode, createPoint(-61, -22), {
      font: "Jost-Medium",
      size: 20,
      letterSpacing: 3,
      fill: "#2A1E08",
    }),
    drawLabel(date.dayText, createPoint(39, -60), {
      font: "Jost-Light",
      size: 62,
      fill: "#F6E0A4",
    }),
    drawLabel(date.monthCode, createPoint(40, -20), {
      font: "Jost-Medium",
      size: 14,
      letterSpacing: 4,
      fill: "#F6E0A4",
    }),
    fillRect(
      ledge,
      createVerticalGradient(ledge, Object.values(GOLD)),
      1,
      createDropShadows(5),
    ),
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
  font: "Jost-Medium",
  seconds: {
    center: { x: 0, y: 50 },
    font: "Jost-Medium",
    digitColour: "#F6E0A4",
    groundColour: "#061A14",
    hasWindow: true,
    handColour: WHITE,
    handLength: 92,
  },
  hasLargeDate: true,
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
      () => [moveNodes(0, 78, drawStillLife(view))],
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
    moveNodes(96, 110, [
      clipNodes(
        createDiscPath(130),
        drawFlutedWall(createCenteredRect(ORIGIN, 260)),
      ),
      drawRing(130, GOLD.base, 2),
      drawRing(146, GOLD.base, 0.6),
    ]),
    drawRoseSphere(-20, 34, 36),
  ],
});
