/** Stained Glass: a twelve-pane rose window between two lancets, with the hour's pane lit. */
import type { FaceInput } from "../FaceInput";
import { WHITE, withAlpha } from "../primitives/colours";
import { createPoint, createRect, ORIGIN } from "../primitives/geometry";
import { drawLightPool, drawSoftShape } from "../primitives/lighting";
import { clipNodes, fillPath, strokePath } from "../primitives/nodes";
import type { Stage } from "../primitives/stage";
import type { Colour, Layer, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import { drawCaption, drawTicks } from "./parts/dialMarks";
import {
  createDiscPath,
  createScallopPath,
  drawDisc,
  drawMoulding,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { createLeafPath } from "./parts/furniture";
import { createDauphineShape } from "./parts/handShapes";
import {
  drawLeadedPiece,
  drawMasonry,
  drawQuarries,
  drawTracery,
  LEAD,
} from "./parts/leadedGlass";

const PANE = "M-7 -34L-18 -75Q-17 -91 0 -98Q17 -91 18 -75L7 -34Q0 -37 -7 -34Z";
const BLUES = ["#173CB4", "#2360E4", "#122C92", "#3583F0", "#4F36BC"];
const REDS = ["#B01230", "#DC2038", "#8E0F34", "#E8482E"];
const AMBERS = ["#FFE27A", "#FFC94A", "#FFF2B8", "#FFB02E"];

function drawPane(
  colours: Colour[],
  flowerColour: Colour,
  seed: number,
): SceneNode[] {
  return [
    drawQuarries(PANE, createRect(-18, -98, 36, 64), colours, seed, 11),
    moveNodes(0, -77, [
      drawLeadedPiece(createScallopPath(4, 7.6, 1), flowerColour),
      drawLeadedPiece(createDiscPath(3), "#F3D98A"),
    ]),
  ];
}

function drawRose(): SceneNode[] {
  return [
    drawLightPool(ORIGIN, 150, "#4A5FE0", 0.5),
    drawDisc(104, "#2B2729"),
    ...repeatAround(
      12,
      () => [
        moveNodes(0, -94, [
          drawLeadedPiece(createScallopPath(3, 4.6, 1), "#2FA86A"),
        ]),
      ],
      15,
    ),
    ...repeatAround(12, (hour) => [
      ...(hour % 3 === 0
        ? drawPane(REDS, "#2A63D0", hour)
        : drawPane(BLUES, "#C4273A", hour)),
      ...drawTracery(PANE, 2.4),
    ]),
    drawDisc(32, "#0E2270"),
    ...repeatAround(
      12,
      (index) => [
        drawLeadedPiece(
          createLeafPath(createPoint(0, -8), 23, 4.4, 0),
          index % 2 ? "#1E7F58" : "#6A2A94",
        ),
      ],
      15,
    ),
    ...drawTracery(createDiscPath(32), 3),
    ...drawMoulding(105, 7, {
      highlight: "#A39A8B",
      base: "#6B635A",
      shade: "#35302E",
    }),
    drawTicks(24, 101.5, 108.5, LEAD, 0.7),
  ];
}

function drawLancet(
  x: number,
  y: number,
  lines: string[],
  seed: number,
  scale = 1,
): SceneNode {
  const outline = "M-38 92V-36Q-38 -76 0 -98Q38 -76 38 -36V92Z";
  return moveNodes(
    x,
    y,
    [
      drawLightPool(ORIGIN, 100, "#4A5FE0", 0.35),
      drawQuarries(outline, createRect(-38, -98, 76, 190), BLUES, seed),
      clipNodes(outline, [
        strokePath(outline, LEAD, 17),
        strokePath(outline, "#B81A30", 15, { dash: [13, 1.2] }),
        strokePath("M-40 -30H40M-40 50H40", LEAD, 2),
      ]),
      ...[-54, 68].map((flowerY) =>
        moveNodes(0, flowerY, [
          drawLeadedPiece(createScallopPath(6, 11, 1), "#2FA86A"),
          drawLeadedPiece(createDiscPath(6), "#FFC94A"),
        ]),
      ),
      moveNodes(0, 10, [
        drawLeadedPiece(createDiscPath(33), "#F2B83E"),
        drawTicks(12, 28, 33, LEAD, 1),
        drawLeadedPiece(
          createDiscPath(28),
          lines.length > 0 ? "#FFF3CE" : "#B81A30",
        ),
        ...lines.map((line, index) =>
          drawCaption(
            line,
            (index - (lines.length - 1) / 2) * 21 + (lines.length - 1) * 2,
            {
              font: "Cinzel-Bold",
              size: lines.length > 1 ? 27 - index * 14 : 20,
              fill: "#2A1608",
            },
          ),
        ),
        ...(lines.length > 0
          ? []
          : repeatAround(8, () => [
              drawLeadedPiece(createLeafPath(ORIGIN, 26, 5, 0), "#FFE27A"),
            ])),
      ]),
      ...drawTracery(outline, 5),
    ],
    scale,
  );
}

function drawLancets({ orientation, isLarge, date }: DialView): SceneNode[] {
  if (isLarge) {
    return [
      drawLancet(-113, 114, [date.weekdayCode], 1, 0.58),
      drawLancet(113, 114, [date.dayText, date.monthCode], 2, 0.58),
    ];
  }
  const [x, y] = orientation === "wide" ? [172, 0] : [52, 222];
  return orientation === "square"
    ? []
    : [
        drawLancet(-x, y, [date.weekdayCode], 1),
        drawLancet(x, y, [date.dayText, date.monthCode], 2),
      ];
}

function createLitPane(stage: Stage, { localDateTime }: FaceInput): Layer[] {
  const draw = () => [
    drawSoftShape(PANE, "#FFC94A", 12),
    ...drawPane(AMBERS, "#FF7A2E", 1),
    strokePath(PANE, LEAD, 1.4),
  ];
  return [
    stage.createLayer("lit-pane", createRect(-36, -116, 72, 100), draw, {
      rotation: { degrees: (localDateTime.hour % 12) * 30, pivot: ORIGIN },
    }),
  ];
}

export const stainedGlassFace = defineAnalogFace({
  fallbackColours: { background: "#15204F", foreground: "#FFE27A" },
  font: "Cinzel-Bold",
  framing: { large: { x: 0, y: 30, extent: 290 }, wideCenterX: 0 },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: "#FFF3CE",
    groundColour: LEAD,
    rimColour: "#8A8175",
    registerCenters: { large: { x: 0, y: 142 } },
    handColour: "#FFC94A",
    handLength: 96,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createDauphineShape(60, 7.4),
      createDauphineShape(96, 5),
      {
        facets: [WHITE, "#E9DFC4"],
        edge: LEAD,
        edgeWidth: 3.4,
        pin: "#B81A30",
        hubRadius: 7,
      },
    ),
  drawBackground: (view) => [
    ...drawMasonry(view.bounds),
    ...drawLancets(view),
    ...drawRose(),
  ],
  createIndicators: createLitPane,
  drawLockDial: () => [
    ...repeatAround(12, (hour) => [
      fillPath(PANE, withAlpha(WHITE, hour % 3 === 0 ? 0.42 : 0.22)),
    ]),
    strokePath(createScallopPath(12, 88, 1.2), WHITE, 2.6),
  ],
  drawWallpaper: (bounds) => [
    ...drawMasonry(bounds),
    moveNodes(0, -66, drawRose(), 0.72),
    ...[-64, 0, 64].map((x) => drawLancet(x, 78, [], x, 0.6)),
  ],
});
