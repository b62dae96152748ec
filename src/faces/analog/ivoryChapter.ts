/** Ivory Chapter: a gold hunter pocket watch with an enamel dial, open on green leather. */
import { WHITE, withAlpha } from "../primitives/colours";
import { createRect, ORIGIN } from "../primitives/geometry";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import { createTurnedGradient } from "../primitives/metals";
import { fillRect, strokePath, translateNodes } from "../primitives/nodes";
import type { Colour, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLUED_STEEL, positionHands } from "./parts/dialHands";
import {
  createDotRingPath,
  drawCaption,
  drawDots,
  drawEngraving,
  drawRadialNumerals,
  drawRailwayTrack,
  drawSecondsDial,
  drawTicks,
  MINUTE_LABELS,
  omitLabels,
  ROMAN_LABELS,
} from "./parts/dialMarks";
import {
  createDomeGradient,
  createLitGradient,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  moveNodes,
  turnNodes,
} from "./parts/dialShapes";
import type { DialDate, DialView } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { drawGrain } from "./parts/grounds";
import { createLeafShape, createSpadeShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";
import {
  createCylinderGradient,
  drawChain,
  drawCrown,
  GOLD,
} from "./parts/watchCase";

const INK = "#1E1A17";
const ENGRAVING = "#432A08";
const SECONDS_CENTER = { x: 0, y: 47 };

function drawLeather(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#2A5A45", "#0A1F17"),
    ...drawGrain(bounds, 0.16, 1.2, 1100),
  ];
}

/** The crown and bow, at 12 o'clock. */
function drawPendant(): SceneNode[] {
  return [
    ...drawChain("M0 -156C-6 -186 -60 -176 -84 -150S-120 -110 -170 -130", GOLD),
    moveNodes(0, -133, [
      drawRing(23, GOLD.shade, 5, { shadows: createDropShadows(3) }),
      ...drawMoulding(23, 5, GOLD),
    ]),
    fillRect(
      createRect(-10, -118, 20, 16),
      createCylinderGradient(createRect(-10, 0, 20, 1), GOLD),
      4,
    ),
    ...drawCrown(117, 27, 19, GOLD, 9),
  ];
}

function drawRosette(radius: number, colour: Colour): SceneNode {
  return strokePath(
    createDotRingPath(48, radius * 0.62, radius * 0.38),
    colour,
    0.45,
  );
}

function drawLid(center: SceneNode[]): SceneNode[] {
  return [
    drawDisc(101, GOLD.base, createDropShadows(6, 0.55)),
    drawDisc(
      95,
      createLitGradient(95, [
        "#A97A2C",
        [0.3, "#E3BD68"],
        [0.62, "#FBE9AE"],
        "#D2A348",
      ]),
    ),
    drawRosette(88, withAlpha(ENGRAVING, 0.36)),
    drawDisc(66, createLitGradient(66, ["#DDB45E", "#FCEBB4", "#E9C775"])),
    drawRing(66, ENGRAVING, 0.7),
    drawDots(72, 63, 0.6, ENGRAVING),
    drawRing(89, withAlpha(ENGRAVING, 0.6), 0.6),
    ...center,
    drawRimShadow(95, 10, 0.45),
    ...drawMoulding(98, 7, GOLD),
  ];
}

function drawDedication(date: DialDate): SceneNode[] {
  const style = {
    font: "EBGaramond-MediumItalic",
    size: 20,
    fill: ENGRAVING,
  } as const;
  return [
    ...drawEngraving(date.weekdayName, -33, style),
    ...drawEngraving(date.dayText, 1, {
      font: "BodoniModa-Medium",
      size: 45,
      fill: ENGRAVING,
    }),
    ...drawEngraving(date.monthName, 34, style),
  ];
}

function drawDial(view: DialView): SceneNode[] {
  return [
    drawDisc(
      95,
      createDomeGradient(95, ["#FFFDF4", [0.6, "#F7EFDA"], "#E6DABD"]),
    ),
    ...drawRailwayTrack(82, 87.5, INK),
    ...drawRadialNumerals(
      omitLabels(ROMAN_LABELS, 6),
      68.5,
      { font: "EBGaramond-Bold", size: 31, letterSpacing: -1.2, fill: INK },
      0.6,
    ),
    ...(view.isLarge
      ? drawRadialNumerals(MINUTE_LABELS, 90.3, {
          font: "EBGaramond-Bold",
          size: 5.4,
          fill: "#9A2B20",
        })
      : []),
    drawRing(54, withAlpha(INK, 0.35), 0.35),
    drawCaption("Mantel", -31, {
      font: "EBGaramond-MediumItalic",
      size: 12,
      fill: INK,
    }),
    drawCaption("GRAND FEU", -21.5, {
      font: "EBGaramond-Medium",
      size: 4.6,
      letterSpacing: 1.2,
      fill: "#9A2B20",
    }),
    translateNodes(SECONDS_CENTER, drawSecondsDial(24, "#F6EDD6", INK, view)),
    drawRimShadow(94, 6, 0.36),
    drawCrystal(91, 0.26),
  ];
}

function drawCase(): SceneNode[] {
  return [
    drawDisc(106, GOLD.base, createDropShadows(6, 0.6)),
    ...drawMoulding(103, 6, GOLD),
    drawTicks(180, 102.5, 106, withAlpha(ENGRAVING, 0.45), 0.9),
  ];
}

function drawBackground(view: DialView): SceneNode[] {
  const hinge = createRect(-114, -20, 12, 40);
  const fittingDegrees = { square: 45, wide: 90, tall: 0 }[view.orientation];
  return [
    ...drawLeather(view.bounds),
    turnNodes(fittingDegrees, drawPendant()),
    ...positionCompanion(
      view,
      () => drawLid(drawDedication(view.date)),
      -210,
      210,
    ),
    ...(view.orientation === "square"
      ? []
      : [
          turnNodes(fittingDegrees - 90, [
            fillRect(hinge, createCylinderGradient(hinge, GOLD), 3),
            strokePath("M-114 -7h12m0 14h-12", ENGRAVING, 0.8),
          ]),
        ]),
    ...drawCase(),
    ...drawDial(view),
    ...drawMoulding(96.5, 7, GOLD),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  return [
    ...drawLeather(bounds),
    moveNodes(
      14,
      36,
      [
        turnNodes(-18, drawPendant()),
        ...drawCase(),
        ...drawLid([
          drawRosette(60, withAlpha(ENGRAVING, 0.55)),
          drawDisc(12, createTurnedGradient(ORIGIN, GOLD)),
        ]),
      ],
      0.86,
    ),
  ];
}

export const ivoryChapterFace = defineAnalogFace({
  fallbackColours: { background: "#F7EFDA", foreground: INK },
  font: "EBGaramond-Bold",
  framing: {
    large: { x: 14, y: -20, extent: 272 },
    wideCenterX: -77,
    tallCenterY: 76,
    extent: 228,
  },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: INK,
    groundColour: "#F6EDD6",
    rimColour: "#D2A64E",
    handColour: "#1B3480",
    handLength: 21,
    subdialCenter: SECONDS_CENTER,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createSpadeShape(58, 6.4),
      createLeafShape(85, 3.6),
      BLUED_STEEL,
    ),
  drawBackground,
  drawLockDial: () => [
    ...drawRailwayTrack(89, 99, LOCK_MEDIUM, 2),
    ...drawRadialNumerals(
      ROMAN_LABELS,
      70,
      { font: "EBGaramond-Bold", size: 36, letterSpacing: -1.5, fill: WHITE },
      0.56,
    ),
  ],
  drawWallpaper,
});
