/** Blueprint: a working drawing of a clock, whose hand angles are dimensioned live. */
import type { FaceInput } from "../FaceInput";
import { createGridPath, listSteps } from "../primitives/alignedGrids";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getRight,
  ORIGIN,
} from "../primitives/geometry";
import { getHourHandDegrees, getMinuteHandDegrees } from "../primitives/hands";
import { drawLitGround } from "../primitives/lighting";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import {
  createRectPath,
  createSectorPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import type { TextStyle } from "../primitives/text";
import { drawLabel, drawText } from "../primitives/text";
import type { Colour, Layer, Point, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { createPaintedFinish, positionHands } from "./parts/dialHands";
import {
  drawCaption,
  drawNumerals,
  drawTicks,
  HOUR_LABELS,
} from "./parts/dialMarks";
import { drawRing, moveNodes } from "./parts/dialShapes";
import type { DialDate, Orientation } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { createDimensionLayers } from "./parts/dimensionArcs";
import { createWheelPath } from "./parts/gears";
import { drawMottling } from "./parts/grounds";
import { createSyringeShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";

const LINE = "#EAF3FF";
const PAPER = "#174C9A";
const PENCIL = "#FFD95A";
const CENTER_LINE_DASH = [12, 2.5, 2, 2.5];

function createNoteStyle(size: number, fill = LINE): TextStyle {
  return { font: "IBMPlexMono-SemiBold", size, fill };
}

function drawSheet(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#1F5DB4", "#0F3778"),
    ...drawMottling(bounds, LINE, 0.04, 50, 3),
    strokePath(createGridPath(bounds, 7), "#FFFFFF12", 0.4),
    strokePath(createGridPath(bounds, 35), "#FFFFFF24", 0.5),
  ];
}

function drawHatched(outline: string, frame: Rect): SceneNode[] {
  const hatching = listSteps(frame.x - frame.height, getRight(frame), 3.4).map(
    (x) =>
      formatPath`M${x} ${getBottom(frame)}l${frame.height} ${-frame.height}`,
  );
  return [
    clipNodes(outline, [strokePath(hatching.join(""), LINE, 0.5)]),
    strokePath(outline, LINE, 1),
  ];
}

function drawElevation(): SceneNode[] {
  return [
    strokePath("M-110 0H110M0 -110V110", withAlpha(LINE, 0.7), 0.5, {
      dash: CENTER_LINE_DASH,
    }),
    drawRing(98, LINE, 1.6),
    drawRing(91, LINE, 0.7),
    ...drawHatched(
      createSectorPath(ORIGIN, 91, 98, 90, 180),
      createRect(0, 0, 98, 98),
    ),
    drawTicks(60, 86, 91, LINE, 0.6),
    drawTicks(12, 82, 91, LINE, 1.8),
    ...drawNumerals(HOUR_LABELS, 72, {
      font: "IBMPlexMono-Regular",
      size: 14,
      fill: LINE,
    }),
    ...[
      [0, 0, 20],
      [24, 26, 17],
      [-27, 25, 19],
    ].map(([x, y, radius]) =>
      moveNodes(x, y, [
        strokePath(createWheelPath(radius, 4), withAlpha(LINE, 0.3), 0.5),
      ]),
    ),
  ];
}

function drawSection(): SceneNode[] {
  const wheels = [
    [-40, -66, 44],
    [-8, -57, 52],
    [30, -66, 40],
    [56, -51, 30],
  ];
  return [
    ...drawHatched(
      "M-98 -84h10v46H88v-46h10v54H-98Z",
      createRect(-98, -84, 196, 54),
    ),
    strokePath(
      "M-88 -84Q0 -106 88 -84M-88 -76H88M0 -90V-38M-44 -82H0M0 -87H66",
      LINE,
      0.9,
    ),
    strokePath(
      wheels
        .map(
          ([x, y, width]) =>
            createRectPath(createCenteredRect(createPoint(x, y), width, 5)) +
            `M${x} -76V-38`,
        )
        .join(""),
      LINE,
      0.7,
    ),
    strokePath("M-98 -27v14M98 -27v14M-98 -18H-22M22 -18H98", LINE, 0.5),
    fillPath("M-98 -18l8 -2v4ZM98 -18l-8 -2v4Z", LINE),
    drawCaption("Ø 196", -18, createNoteStyle(9)),
  ];
}

function drawTitleBlock(date: DialDate): SceneNode[] {
  const drawEntry = (text: string, x: number, y: number, size: number) =>
    drawLabel(text, createPoint(x, y), {
      ...createNoteStyle(size),
      align: "left",
    });
  return [
    fillRect(createRect(-98, 0, 196, 92), PAPER),
    strokePath("M-98 0H98V92H-98Z", LINE, 1.4),
    strokePath("M-98 20H98M-98 56H98M0 20V56", LINE, 0.6),
    drawEntry("WALL CLOCK · SECTION A–A", -92, 10, 10),
    drawEntry("HOUR HAND", -92, 27, 6),
    drawEntry("MINUTE HAND", 6, 27, 6),
    drawEntry("DRAWN", -92, 63, 6),
    drawEntry(
      `${date.weekdayCode} ${date.dayAndMonthCode} ${date.year}`,
      -92,
      78,
      19,
    ),
  ];
}

function createDimensions(
  stage: Stage,
  { localDateTime }: FaceInput,
  orientation: Orientation,
): Layer[] {
  const hourDegrees = getHourHandDegrees(localDateTime);
  const minuteDegrees = getMinuteHandDegrees(localDateTime);
  const [hourCenter, minuteCenter] = {
    square: [createPoint(-80, -97), createPoint(82, -97)],
    wide: [createPoint(184, 43), createPoint(280, 43)],
    tall: [createPoint(-48, 261), createPoint(48, 261)],
  }[orientation];
  const createReading = (center: Point, degrees: number, colour: Colour) => {
    const text = `${Math.floor(degrees)}°`;
    return stage.createSprite(
      `reading-${text}-${colour}`,
      createCenteredRect(center, 50, 18),
      (frame) => [
        drawText(
          text,
          frame,
          createNoteStyle(orientation === "square" ? 13.5 : 18, colour),
        ),
      ],
    );
  };
  return [
    ...createDimensionLayers(stage, 44, hourDegrees, LINE),
    ...createDimensionLayers(stage, 57, minuteDegrees, PENCIL),
    createReading(hourCenter, hourDegrees, LINE),
    createReading(minuteCenter, minuteDegrees, PENCIL),
  ];
}

export const blueprintFace = defineAnalogFace({
  fallbackColours: { background: PAPER, foreground: LINE },
  font: "IBMPlexMono-SemiBold",
  seconds: {
    font: "IBMPlexMono-SemiBold",
    digitColour: LINE,
    groundColour: "#0F3778",
    rimColour: "#DCEBFF",
    handColour: LINE,
    handLength: 90,
  },
  largeDate: { center: { x: 0, y: 28 }, hasWindow: true },
  listHands: ({ localDateTime }) => {
    const [hour, minute] = positionHands(
      localDateTime,
      createSyringeShape(64, 5),
      createSyringeShape(88, 3.6),
      { ...createPaintedFinish(LINE), pin: PAPER },
    );
    return [
      { ...hour, elevation: 0 },
      {
        ...minute,
        finish: { ...createPaintedFinish(PENCIL), pin: PAPER },
        elevation: 0,
      },
    ];
  },
  drawBackground: (view) => [
    ...drawSheet(view.bounds),
    ...drawElevation(),
    ...positionCompanion(view, () => [
      ...drawSection(),
      ...drawTitleBlock(view.date),
    ]),
  ],
  createIndicators: createDimensions,
  drawLockDial: () => [
    strokePath("M-103 0H103M0 -103V103", LOCK_MEDIUM, 2.2, {
      dash: [22, 6, 4, 6],
    }),
    drawRing(92, WHITE, 3),
    drawRing(66, LOCK_MEDIUM, 2.2, { dash: [8, 6] }),
    drawTicks(12, 80, 92, WHITE, 3),
  ],
  drawWallpaper: (bounds) => [
    ...drawSheet(bounds),
    ...[
      [-34, 50, 86],
      [74, -28, 49],
      [4, -92, 47],
      [92, 92, 48],
    ].map(([x, y, radius]) =>
      moveNodes(x, y, [
        strokePath(createWheelPath(radius), LINE, 0.7),
        drawRing(radius * 0.1, PENCIL, 0.8),
        strokePath(
          createTickPath(ORIGIN, 0, radius + 12, { count: 4 }),
          withAlpha(LINE, 0.6),
          0.4,
          { dash: CENTER_LINE_DASH },
        ),
      ]),
    ),
  ],
});
