/** Embroidery: linen in a beech hoop, with stitched flowers for marks and needles for hands. */
import { listSteps } from "../primitives/alignedGrids";
import { lightenColour, WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  getRight,
  ORIGIN,
} from "../primitives/geometry";
import { createShadow, drawLitGround } from "../primitives/lighting";
import { ROUND_STROKE, strokePath } from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import type { DialHand, HandFinish } from "./parts/dialHands";
import { positionHands } from "./parts/dialHands";
import { drawCaption, drawDots } from "./parts/dialMarks";
import {
  createDiscPath,
  drawDisc,
  drawRing,
  getDialPoint,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialDate } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { drawWeave } from "./parts/grounds";
import { drawGingham, drawHoop, drawSpool } from "./parts/haberdashery";
import type { HandShape } from "./parts/handShapes";
import { createHandShape } from "./parts/handShapes";
import {
  drawCrossStitches,
  drawDaisy,
  drawStitchedDigits,
  drawStitchedLeaf,
  drawThread,
  drawWovenRose,
} from "./parts/stitches";

const RED = "#B5202E";
const NAVY = "#233A6B";
const GREEN = "#5B8443";

function drawWreath(): SceneNode[] {
  const roseColours = ["#D8485A", "#EE8E62", "#C8567E", "#E9A23C"];
  return [
    ...drawThread(createDiscPath(76), GREEN, 1.2, [5, 2]),
    ...createRange(12).flatMap((hour) => [
      drawStitchedLeaf(
        getDialPoint(76, hour * 30 + 9),
        15,
        hour * 30 + 62,
        GREEN,
      ),
      drawStitchedLeaf(
        getDialPoint(76, hour * 30 + 11),
        13,
        hour * 30 + 136,
        "#8AA65A",
      ),
    ]),
    ...createRange(12).map((hour) =>
      hour % 3 === 0
        ? drawWovenRose(getDialPoint(76, hour * 30), 12, roseColours[hour / 3])
        : drawDaisy(getDialPoint(76, hour * 30), 7.4, "#5478BE"),
    ),
  ];
}

function drawSampler(date: DialDate): SceneNode[] {
  return [
    ...drawThread(
      "M72 -60C40 -110 -20 -70 -60 -92S-110 -70 -104 -50",
      RED,
      1.2,
    ),
    ...drawThread("M80 60C60 110 20 80 -10 96S-70 84 -90 100", NAVY, 1.2),
    moveNodes(-28, 4, [
      ...drawHoop(76, -20),
      ...drawStitchedDigits(date.dayText, createPoint(0, -6), 7.6, RED),
      drawCaption(date.monthName, 37, {
        font: "Caveat-SemiBold",
        size: 24,
        fill: NAVY,
        shadows: [createShadow("#3A2A1866", 0.6, 0.4, 0.7)],
      }),
      ...[-1, 1].map((sign) =>
        drawStitchedLeaf(createPoint(sign * 6, -48), 20, sign * 98, GREEN),
      ),
      drawWovenRose(createPoint(0, -49), 8, "#D8485A"),
    ]),
    drawSpool(78, -62, 24, RED),
    drawSpool(88, 2, -70, GREEN),
    drawSpool(76, 64, -18, NAVY),
  ];
}

/** A needle whose eye is behind the pivot, with thread wound along it. */
function wrapNeedle(hand: DialHand, colour: Colour, length: number): DialHand {
  const coils = listSteps(12, length, 2.2).map(
    (distance) => formatPath`M-3 ${-distance}l6 -1.4`,
  );
  return {
    ...hand,
    drawDetail: () => [
      ...drawThread(coils.join(""), colour, 1.9),
      drawDisc(8, colour),
      drawRing(6, lightenColour(colour, 0.3), 0.7),
      drawDots(4, 2.6, 1, "#FCF7EA", 45),
    ],
  };
}

function createSewingNeedleShape(length: number, width: number): HandShape {
  const outline = formatPath`M${-width} 22V${-length * 0.62}L0 ${-length}L${width} ${-length * 0.62}V22a${width} ${width} 0 0 1 ${-2 * width} 0ZM-.9 12V22H.9V12Z`;
  return createHandShape(outline, length, 8, 26);
}

export const embroideryFace = defineAnalogFace({
  fallbackColours: { background: "#F6EFDD", foreground: NAVY },
  font: "Nunito-SemiBold",
  seconds: {
    font: "Nunito-Black",
    digitColour: RED,
    groundColour: "#EFE7D3",
    rimColour: "#D9AE6E",
    handColour: GREEN,
    handLength: 84,
  },
  largeDate: { center: { x: 0, y: 40 } },
  listHands: ({ localDateTime }) => {
    const finish: HandFinish = {
      facets: ["#AEB6C0", "#3F464F"],
      edge: "#2A3038",
      hubRadius: 8,
    };
    const [hour, minute] = positionHands(
      localDateTime,
      createSewingNeedleShape(56, 3),
      createSewingNeedleShape(86, 2.4),
      finish,
    );
    return [wrapNeedle(hour, RED, 34), wrapNeedle(minute, NAVY, 54)];
  },
  drawBackground: (view) => [
    ...drawGingham(view.bounds),
    ...positionCompanion(view, () => drawSampler(view.date), 230, 218),
    ...drawHoop(104, -42),
    ...drawWreath(),
    ...drawThread(createDiscPath(92), "#C9A35A", 1.5, [0.01, 9.62]),
  ],
  drawLockDial: () => [
    drawRing(97, WHITE, 3.4, { dash: [10, 10.3], cap: "round" }),
    strokePath(
      createRange(12)
        .map(
          (hour) =>
            formatPath`M${getDialPoint(76, hour * 30)}m-6 -6l12 12m0 -12l-12 12`,
        )
        .join(""),
      WHITE,
      3.4,
      ROUND_STROKE,
    ),
  ],
  drawWallpaper: (bounds) => [
    drawLitGround(bounds, "#F3EAD5", "#D9CBAA"),
    ...drawWeave(bounds, 1.9, 0.08),
    ...drawWreath(),
    ...repeatAround(7, () => [
      drawStitchedLeaf(createPoint(0, -16), 32, 0, GREEN),
    ]),
    drawWovenRose(ORIGIN, 24, "#D8485A"),
    ...drawCrossStitches(
      listSteps(bounds.x, getRight(bounds), 6).map((x) =>
        createPoint(x, 104 + Math.abs((Math.abs(x) % 36) - 18)),
      ),
      6,
      RED,
    ),
  ],
});
