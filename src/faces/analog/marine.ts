/** Marine: a gimballed brass chronometer seen from above, in a mahogany box with its lid open. */
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import { createTurnedGradient, drawScrew, METALS } from "../primitives/metals";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import {
  drawBrassFitting,
  drawButtonedLining,
  drawGimbals,
  drawMahoganyBox,
} from "./parts/chronometerBox";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import {
  drawCaption,
  drawRadialNumerals,
  drawRailwayTrack,
  drawSecondsDial,
  drawTicks,
  omitLabels,
  ROMAN_LABELS,
} from "./parts/dialMarks";
import {
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./parts/dialShapes";
import type { DialDate, DialView } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { drawTimber } from "./parts/grounds";
import { createSpadeShape } from "./parts/handShapes";
import { LOCK_FAINT, LOCK_MEDIUM } from "./parts/lockLayout";

const INK = "#1A1A1C";
const SECONDS_CENTER = { x: 0, y: 33 };

function drawBowl(contents: SceneNode[]): SceneNode[] {
  return [
    drawDisc(86, METALS.brass.base, createDropShadows(5, 0.8)),
    drawDisc(
      80,
      createTurnedGradient(ORIGIN, {
        highlight: "#FCFCF8",
        base: "#E6E6E1",
        shade: "#C9CAC6",
      }),
    ),
    ...contents,
    drawRimShadow(78, 6, 0.4),
    ...drawMoulding(82, 9, METALS.brass),
    drawTicks(150, 84, 86.5, withAlpha(METALS.brass.shade, 0.7), 0.9),
    drawCrystal(76, 0.2),
  ];
}

function drawCompassStar(radius: number, ink: Colour): SceneNode[] {
  const drawPoint = (length: number) => [
    strokePath(
      formatPath`M0 ${-length}L${length * 0.16} ${-length * 0.16}L0 0`,
      ink,
      0.5,
    ),
    fillPath(
      formatPath`M0 ${-length}L${-length * 0.16} ${-length * 0.16}L0 0Z`,
      ink,
    ),
  ];
  return [
    ...repeatAround(4, () => drawPoint(radius * 0.66), 45),
    ...repeatAround(4, () => drawPoint(radius)),
  ];
}

function drawDial(view: DialView): SceneNode[] {
  return [
    ...drawRailwayTrack(70, 74.5, INK, 0.5),
    ...drawRadialNumerals(
      omitLabels(ROMAN_LABELS, 6),
      59,
      {
        font: "BodoniModa-ExtraBold",
        size: 21,
        letterSpacing: -0.5,
        fill: INK,
      },
      0.52,
    ),
    moveNodes(0, -27, [drawRing(14, INK, 0.4), ...drawCompassStar(17, INK)]),
    translateNodes(SECONDS_CENTER, drawSecondsDial(23, "#EEEEEA", INK, view)),
  ];
}

function drawLid(date: DialDate): SceneNode[] {
  const plaque = createCenteredRect(ORIGIN, 150, 124);
  const style = { font: "EBGaramond-Bold", fill: INK } as const;
  return [
    ...drawMahoganyBox("#173B2C"),
    drawButtonedLining(),
    fillRect(
      plaque,
      createDiagonalGradient(plaque, ["#FBF4DF", "#E4D6B2"]),
      2,
      createDropShadows(1.5, 0.6),
    ),
    strokePath(
      createRectPath(insetRect(plaque, 5)) +
        createRectPath(insetRect(plaque, 7)) +
        "M-68 -33H68M-68 33H68",
      INK,
      0.5,
    ),
    drawCaption("SHIP’S LOG", -44, {
      ...style,
      size: 10,
      letterSpacing: 3,
      fill: "#8E2323",
    }),
    drawCaption(date.weekdayName, -16, {
      ...style,
      font: "EBGaramond-MediumItalic",
      size: 21,
    }),
    drawCaption(date.dayAndMonthCode, 11, {
      ...style,
      size: 32,
    }),
    drawCaption(String(date.year), 44, {
      ...style,
      size: 13,
      letterSpacing: 4,
    }),
    ...[
      [-1, -1],
      [1, -1],
      [-1, 1],
      [1, 1],
    ].flatMap(([x, y]) =>
      drawScrew(createPoint(x * 60, y * 44), 2.6, METALS.brass, x * y * 40),
    ),
  ];
}

function drawNameplate({
  weekdayName,
  dayAndMonthName,
  year,
}: DialDate): SceneNode {
  return moveNodes(0, 128, [
    drawBrassFitting(createCenteredRect(ORIGIN, 190, 22), 3),
    fillRect(createCenteredRect(ORIGIN, 166, 16), "#F6EDD6", 1.5),
    drawCaption(`${weekdayName} · ${dayAndMonthName} · ${year}`, 0, {
      font: "EBGaramond-Bold",
      size: 11,
      fill: INK,
    }),
    ...[-89, 89].flatMap((x) =>
      drawScrew(createPoint(x, 0), 3, METALS.brass, x),
    ),
  ]);
}

function drawBackground(view: DialView): SceneNode[] {
  const hinges = [-66, 36].map((y) =>
    drawBrassFitting(createRect(104, y, 18, 30)),
  );
  return [
    drawTimber(view.bounds, "#2C2018", "#120C08"),
    ...positionCompanion(view, () => drawLid(view.date), 226, 226),
    ...drawMahoganyBox("#173B2C"),
    ...(view.orientation === "square"
      ? []
      : [turnNodes(view.orientation === "tall" ? 90 : 0, hinges)]),
    ...(view.isLarge ? [drawNameplate(view.date)] : []),
    ...drawGimbals(),
    ...drawBowl(drawDial(view)),
  ];
}

export const marineFace = defineAnalogFace({
  fallbackColours: { background: "#4F1A0F", foreground: "#FBF4DF" },
  font: "BodoniModa-ExtraBold",
  framing: {
    large: { x: 0, y: 16, extent: 258 },
    extent: 226,
    wideCenterX: 113,
    tallCenterY: 113,
  },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: INK,
    groundColour: "#EEEEEA",
    rimColour: "#D2A64E",
    registerCenters: {
      small: { x: -84, y: 84 },
      large: { x: -82, y: 82 },
      wide: { x: -84, y: 84 },
      tall: { x: -84, y: 84 },
    },
    handColour: "#1B3480",
    handLength: 20,
    subdialCenter: SECONDS_CENTER,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createSpadeShape(50, 6.4),
      createSpadeShape(73, 3.2),
      { facets: ["#6B420C", "#2A1903"], pin: "#FBEBB5" },
    ),
  drawBackground,
  drawLockDial: () => [
    drawRing(97, LOCK_MEDIUM, 3),
    drawRing(84, WHITE, 5),
    drawTicks(4, 84, 102, WHITE, 12),
    drawTicks(12, 68, 80, WHITE, 3),
    ...drawCompassStar(62, LOCK_FAINT),
  ],
  drawWallpaper: (bounds) => [
    drawTimber(bounds, "#7C341E", "#2A0D07", 7),
    moveNodes(
      0,
      10,
      [
        ...drawMahoganyBox("#173B2C"),
        ...drawGimbals(),
        ...drawBowl([
          ...drawRailwayTrack(68, 73, INK, 0.4),
          drawRing(44, INK, 0.4),
          ...drawCompassStar(66, INK),
        ]),
      ],
      0.86,
    ),
  ],
});
