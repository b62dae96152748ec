/** Sundial: a verdigris plate on garden stone. The gnomon's shadow marks the hour and a spot of sun the minute. */
import type { FaceInput } from "../FaceInput";
import { TRANSPARENT, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  ORIGIN,
} from "../primitives/geometry";
import { createRadialGradient } from "../primitives/gradients";
import { getHourHandDegrees, getMinuteHandDegrees } from "../primitives/hands";
import {
  createDropShadows,
  drawLightPool,
  drawSoftShape,
} from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createTurnedGradient } from "../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  strokePath,
} from "../primitives/nodes";
import { createCirclePath } from "../primitives/paths";
import { drawCurvedText } from "../primitives/text";
import type { Colour, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import type { DialHand } from "./parts/dialHands";
import { createPaintedFinish } from "./parts/dialHands";
import {
  drawEngraving,
  drawRadialNumerals,
  drawTicks,
  ROMAN_LABELS,
} from "./parts/dialMarks";
import {
  createDiscPath,
  createLitGradient,
  createPolarPath,
  drawDisc,
  drawMoulding,
  drawRing,
  drawSphere,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialDate, DialView } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { drawGardenStone, drawIvy, drawPatina } from "./parts/garden";
import { drawGrain, drawMottling } from "./parts/grounds";
import { createHandShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";
import { GOLD } from "./parts/watchCase";

const ENGRAVING = "#0F2E29";
const BRONZE: Metal = {
  highlight: "#E9C98A",
  base: "#8F6B36",
  shade: "#33240F",
};

function drawPlate(): SceneNode[] {
  const frame = createCenteredRect(ORIGIN, 206);
  const drawEngravedLines = (colour: Colour) => [
    strokePath([97, 88, 62, 58].map(createDiscPath).join(""), colour, 0.8),
    drawTicks(60, 88, 97, colour, 0.6),
    drawTicks(12, 88, 97, colour, 2),
    drawTicks(48, 58, 62, colour, 0.6),
    drawTicks(12, 34, 58, colour, 0.8),
    strokePath(
      createPolarPath(32, (_, index) => [32, 15, 25, 15][index % 4]),
      colour,
      0.7,
    ),
    ...drawRadialNumerals(
      ROMAN_LABELS,
      75,
      { font: "Cinzel-Bold", size: 22, letterSpacing: -0.8, fill: colour },
      0.72,
    ),
  ];
  return [
    drawDisc(103, BRONZE.shade, createDropShadows(3, 0.6)),
    clipNodes(createDiscPath(102), [
      drawDisc(102, createLitGradient(102, ["#9AD8C0", "#5FAE98"])),
      ...drawMottling(frame, "#D5F3E2", 0.45, 24, 3),
      ...drawMottling(frame, "#2E7C6C", 0.35, 20, 5),
      ...drawPatina(),
      drawDisc(
        102,
        createRadialGradient(ORIGIN, 102, [
          [0.86, withAlpha(BRONZE.base, 0)],
          withAlpha(BRONZE.base, 0.6),
        ]),
      ),
      ...drawGrain(frame, 0.22, 1.2, 600),
    ]),
    moveNodes(0.5, 0.6, drawEngravedLines("#E6FFF499")),
    ...drawEngravedLines(ENGRAVING),
    ...drawMoulding(101, 4, BRONZE),
  ];
}

/** A pyramidal gnomon seen from above. */
function drawGnomon(): SceneNode[] {
  return [
    drawDisc(15, createTurnedGradient(ORIGIN, BRONZE), createDropShadows(1)),
    ...repeatAround(4, (index) => [
      fillPath(
        "M0 0L-9 -9H9Z",
        ["#F3D9A0", "#6B4C22", "#33240F", "#B98F4C"][index],
      ),
    ]),
    drawSphere(ORIGIN, 3, GOLD),
  ];
}

function drawMotto(lines: string[]): SceneNode[] {
  return lines.flatMap((line, index) =>
    drawEngraving(
      line,
      [-44, -14, 26][index],
      {
        font: index === 2 ? "Cinzel-Bold" : "EBGaramond-MediumItalic",
        size: index === 2 ? 30 : 25,
        fill: "#453619",
      },
      0.8,
    ),
  );
}

function drawCarvedSurround({ dayAndMonthName }: DialDate): SceneNode[] {
  const style = {
    font: "Cinzel-Bold",
    size: 12,
    letterSpacing: 1.6,
    fill: "#453619",
  } as const;
  return [
    moveNodes(0.6, 0.8, [drawRing(128, "#FFFFFF88", 1)]),
    drawRing(128, "#6B5932", 1),
    ...drawCurvedText("I COUNT ONLY THE SUNNY HOURS", ORIGIN, 115.5, 0, style),
    ...drawCurvedText(dayAndMonthName.toUpperCase(), ORIGIN, 115.5, 180, style),
    ...drawIvy(createPoint(-146, -88), 42, 7, 1),
    ...drawIvy(createPoint(-142, 84), 138, 7, 3),
    ...drawIvy(createPoint(146, -98), -48, 6, 4),
  ];
}

function listShadowAndSpot({ localDateTime }: FaceInput): DialHand[] {
  const shadow = createHandShape("M-11 -9L0 -72L11 -9Z", 72, 14, 0);
  const spot = createHandShape(
    `M-.5 -15V-92h1V-15Z${createCirclePath(createPoint(0, -92), 6.5)}`,
    106,
    14,
    0,
  );
  const finish = createPaintedFinish(TRANSPARENT, 0);
  return [
    {
      name: "shadow",
      shape: shadow,
      finish,
      degrees: getHourHandDegrees(localDateTime),
      elevation: 0,
      drawDetail: () => [drawSoftShape(shadow.outline, "#04161CD8", 1.6)],
    },
    {
      name: "spot",
      shape: spot,
      finish,
      degrees: getMinuteHandDegrees(localDateTime),
      elevation: 0,
      drawDetail: () => [
        {
          ...fillPath("M-1.4 -15L-3 -92H3L1.4 -15Z", "#FFF6C4"),
          stroke: { paint: "#6B4410", width: 0.8 },
        },
        drawLightPool(createPoint(0, -92), 14, "#FFD24D", 1),
        {
          ...fillCircle(createPoint(0, -92), 6.5, "#FFFDEB"),
          stroke: { paint: "#6B4410", width: 0.8 },
        },
      ],
    },
  ];
}

function drawBackground(view: DialView): SceneNode[] {
  const { bounds, date } = view;
  return [
    ...drawGardenStone(bounds),
    ...positionCompanion(
      view,
      () => [
        ...drawMotto(["I count only", "the sunny hours", date.dayAndMonthCode]),
        ...drawIvy(createPoint(128, 96), -94, 14, 2),
        ...drawIvy(createPoint(124, -112), -100, 8, 4),
        ...drawIvy(createPoint(116, 110), -4, 6, 6),
      ],
      228,
      208,
    ),
    ...drawPlate(),
    ...drawGnomon(),
    ...(view.isLarge
      ? drawCarvedSurround(date)
      : [
          ...drawIvy(createPoint(-116, -62), 42, 6, 1),
          ...drawIvy(createPoint(-118, 66), 132, 5, 3),
        ]),
  ];
}

export const sundialFace = defineAnalogFace({
  fallbackColours: { background: "#8CCDB5", foreground: ENGRAVING },
  font: "Cinzel-Bold",
  framing: { large: { x: 0, y: 0, extent: 268 } },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: "#E6FFF4",
    groundColour: ENGRAVING,
    rimColour: "#8F6B36",
    handColour: BRONZE.shade,
    handLength: 58,
  },
  listHands: listShadowAndSpot,
  drawBackground,
  drawLockDial: () => [
    drawRing(92, LOCK_MEDIUM, 2.4),
    drawTicks(12, 46, 82, LOCK_MEDIUM, 2.4),
    fillPath(
      createPolarPath(24, (_, index) => (index % 2 ? 15 : 27)),
      WHITE,
    ),
  ],
  drawWallpaper: (bounds) => [
    ...drawGardenStone(bounds),
    moveNodes(26, 50, [...drawPlate(), ...drawGnomon()]),
    ...drawIvy(createPoint(-96, 150), 2, 20, 1),
    ...drawIvy(createPoint(124, -50), -62, 9, 2),
    ...drawIvy(createPoint(-110, 110), 80, 7, 5),
  ],
});
