/** Marble: a veined green slab with thin gold hands, against fluted white stone, beside a ledge of stone solids. */
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getRight,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createLinearGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawGlassReflection,
} from "../primitives/lighting";
import { clipNodes, fillPath, fillRect } from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import type { Colour, SceneNode, Size } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { POLISHED_GOLD, positionHands } from "./parts/dialHands";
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
import { positionCompanion } from "./parts/dialView";
import { drawMottling } from "./parts/grounds";
import { createTaperShape } from "./parts/handShapes";
import { drawFlutedWall, drawGreenStone, drawVeins } from "./parts/veinedStone";
import { GOLD } from "./parts/watchCase";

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
    font: "Jost-Medium",
    digitColour: "#F6E0A4",
    groundColour: "#061A14",
    rimColour: "#D2A64E",
    handColour: WHITE,
    handLength: 92,
  },
  largeDate: { center: { x: 0, y: 50 }, hasWindow: true },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createTaperShape(60, 4, 16),
      createTaperShape(90, 3, 20),
      { ...POLISHED_GOLD, facets: ["#FFF4C9", "#E2B85E"], hubRadius: 6 },
    ),
  drawBackground: (view) => [
    ...drawFlutedWall(view.bounds),
    ...positionCompanion(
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
