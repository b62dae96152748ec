/** Schoolhouse: an octagonal oak drop clock with a foxed paper dial, beside the blackboard. */
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  ORIGIN,
  toRadians,
} from "../primitives/geometry";
import { createRadialGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import { createTurnedGradient, METALS } from "../primitives/metals";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import type { SceneNode } from "../scene";
import { drawBlackboard, drawClassroomWall } from "./parts/classroom";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLACK_STEEL, positionHands } from "./parts/dialHands";
import {
  drawCaption,
  drawNumerals,
  drawRailwayTrack,
  drawTicks,
  HOUR_LABELS,
  QUARTER_LABELS,
} from "./parts/dialMarks";
import {
  createDiscPath,
  createPolarPath,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { drawGrain, drawMottling, drawTimber } from "./parts/grounds";
import { createSpadeShape, createSwordShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";

const INK = "#221C16";

function createOctagonPath(apothem: number): string {
  return createPolarPath(8, () => apothem / Math.cos(Math.PI / 8), 22.5);
}

/** Eight mitred boards, each lit according to the way it faces. */
function drawOctagon(): SceneNode[] {
  const board = createRect(-45, -107, 90, 32);
  return [
    fillPath(createOctagonPath(107), "#4A2B10", createDropShadows(5, 0.5)),
    ...repeatAround(8, (index) => {
      const light = Math.cos(toRadians(index * 45 + 40));
      return [
        clipNodes("M-44.1 -107H44.1L30.9 -75H-30.9Z", [
          drawTimber(board, "#B97A36", "#9A5F25", index + 1),
          fillRect(
            { ...board, height: 7 },
            withAlpha(light > 0 ? "#FFE9BD" : BLACK, Math.abs(light) * 0.5),
          ),
          fillRect(board, withAlpha(BLACK, (1 - light) * 0.1)),
          strokePath("M-45 -99.5h90M-45 -95h90", "#3A1F0899", 0.9),
        ]),
      ];
    }),
  ];
}

function drawDial(): SceneNode[] {
  const frame = createCenteredRect(ORIGIN, 166);
  return [
    drawDisc(87, METALS.brass.base, createDropShadows(2.5, 0.6)),
    drawDisc(
      83,
      createRadialGradient(ORIGIN, 83, [
        "#F8EED2",
        [0.7, "#F0E1B9"],
        "#D9C08A",
      ]),
    ),
    clipNodes(createDiscPath(82), [
      ...drawMottling(frame, "#A9772F", 0.14, 14, 3),
      ...drawGrain(frame, 0.12, 0.8, 200),
    ]),
    ...drawRailwayTrack(73, 78, INK),
    ...drawNumerals(HOUR_LABELS, 59, {
      font: "ZillaSlab-Bold",
      size: 24,
      fill: INK,
    }),
    drawCaption("EIGHT DAY", -27, {
      font: "ZillaSlab-Medium",
      size: 7,
      letterSpacing: 1.4,
      fill: INK,
    }),
    ...[-27, 27].map((x) =>
      moveNodes(x, 22, [
        drawDisc(4.6, "#1B1208"),
        ...drawMoulding(5, 1.8, METALS.brass),
        turnNodes(x, [fillRect(createCenteredRect(ORIGIN, 3.4), "#9A9C9F")]),
      ]),
    ),
    drawRimShadow(82, 5, 0.4),
    ...drawMoulding(84.5, 6, METALS.brass),
    drawCrystal(80, 0.2),
  ];
}

function drawDrop(): SceneNode[] {
  const outline = "M-56 80H56V176L0 208L-56 176Z";
  const glass = "M-38 122H38V166L0 188L-38 166Z";
  return [
    fillPath(outline, "#4A2B10", createDropShadows(5, 0.5)),
    clipNodes(outline, [
      drawTimber(createRect(-56, 80, 112, 130), "#A96C2E", "#7A4818"),
    ]),
    fillPath(glass, "#17100A"),
    strokePath("M0 122V150", METALS.brass.base, 3),
    moveNodes(0, 156, [
      drawDisc(19, createTurnedGradient(ORIGIN, METALS.brass)),
    ]),
    strokePath(glass, METALS.brass.base, 1.6),
  ];
}

function drawBackground(view: DialView): SceneNode[] {
  const isTall = view.orientation === "tall";
  const lines = [view.date.weekdayName, view.date.dayAndMonthName];
  return [
    ...drawClassroomWall(view.bounds, isTall ? 180 : 62),
    ...positionCompanion(
      view,
      () =>
        drawBlackboard(
          createCenteredRect(createPoint(0, -5), 196, isTall ? 88 : 160),
          lines,
        ),
      234,
      274,
    ),
    ...drawDrop(),
    ...drawOctagon(),
    ...drawDial(),
  ];
}

export const schoolhouseFace = defineAnalogFace({
  fallbackColours: { background: "#F0E1B9", foreground: INK },
  font: "ZillaSlab-Bold",
  framing: { extent: 228 },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: "#8E2323",
    groundColour: "#F4E7C5",
    rimColour: "#B07A36",
    handColour: "#8E2323",
    handLength: 74,
  },
  largeDate: { center: { x: 0, y: 31 } },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createSpadeShape(50, 7),
      createSwordShape(74, 3.6),
      BLACK_STEEL,
    ),
  drawBackground,
  drawLockDial: () => [
    strokePath(createOctagonPath(90), WHITE, 8),
    drawTicks(12, 66, 76, LOCK_MEDIUM, 4, 3),
    ...drawNumerals(QUARTER_LABELS, 65, {
      font: "ZillaSlab-Bold",
      size: 34,
      fill: WHITE,
    }),
  ],
  drawWallpaper: (bounds) => [
    ...drawClassroomWall(bounds, 40),
    ...drawBlackboard(createRect(-88, -70, 176, 140), ["Aa Bb Cc", "Dd Ee Ff"]),
  ],
});
