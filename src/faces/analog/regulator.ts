/** Regulator: a silvered observatory dial with separate hours and seconds, and its mercury pendulum. */
import type { FaceInput } from "../FaceInput";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  getCenter,
  getPolarPoint,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { getHourHandDegrees, getMinuteHandDegrees } from "../primitives/hands";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import {
  createPolishedGradient,
  createTurnedGradient,
  drawScrew,
  METALS,
} from "../primitives/metals";
import { fillRect, strokePath, translateNodes } from "../primitives/nodes";
import type { Stage } from "../primitives/stage";
import { drawLabel } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import type { Layer, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLUED_STEEL, POLISHED_GOLD } from "./parts/dialHands";
import {
  drawCaption,
  drawNumerals,
  drawRailwayTrack,
  drawSecondsDial,
  drawSnailing,
  drawTicks,
  HOUR_LABELS,
  MINUTE_LABELS,
  omitLabels,
} from "./parts/dialMarks";
import {
  createLitGradient,
  drawDisc,
  drawRing,
  getDialPoint,
  mirrorNodes,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import { positionCompanion } from "./parts/dialView";
import { drawGrain, drawTimber } from "./parts/grounds";
import { createTaperShape } from "./parts/handShapes";
import { LOCK_FAINT, LOCK_MEDIUM } from "./parts/lockLayout";
import { drawPendulum, drawTrunk } from "./parts/pendulumTrunk";

const INK = "#17181B";
const SECONDS_CENTER = { x: 0, y: 44 };
const HOUR_CENTER = { x: 0, y: -47 };
const HOUR_LABEL_RADIUS = 35;

function drawCabinet(bounds: Rect): SceneNode {
  return drawTimber(bounds, "#3B2A22", "#120B08", 4);
}

function drawPlate(): SceneNode[] {
  const frame = createCenteredRect(ORIGIN, 206);
  const spandrel =
    "M0 -106C-8 -112 -20 -108 -30 -106C-22 -116 -10 -116 -5 -122C-9 -126 -3 -132 0 -137";
  return [
    fillRect(
      insetRect(frame, -3),
      createPolishedGradient(frame, METALS.brass),
      15,
      createDropShadows(3, 0.7),
    ),
    fillRect(
      frame,
      createDiagonalGradient(frame, [
        "#F6F6F2",
        "#D9DAD7",
        "#ECECE8",
        "#BFC1BF",
      ]),
      12,
    ),
    drawBrushMarks(insetRect(frame, 4), {
      colour: "#0000000D",
      count: 360,
      width: 0.4,
      seed: 3,
    }),
    ...repeatAround(
      4,
      () => mirrorNodes([strokePath(spandrel, withAlpha(INK, 0.6), 0.6)]),
      45,
    ),
    ...[45, 135, 225, 315].flatMap((degrees) =>
      drawScrew(
        getDialPoint(116, degrees),
        3,
        { highlight: "#7FA0EE", base: "#27448F", shade: "#0F1C4D" },
        degrees * 1.7,
      ),
    ),
    ...drawRailwayTrack(93, 99, INK),
    ...drawNumerals(omitLabels(MINUTE_LABELS, 11, 0, 1), 80, {
      font: "EBGaramond-Bold",
      size: 18,
      fill: INK,
    }),
  ];
}

function drawSignature(): SceneNode[] {
  return [
    drawTicks(300, 99, 101, INK, 0.25),
    ...["Mantel", "Mean Time"].map((text, index) =>
      drawLabel(text, createPoint(index ? 41 : -41, 12), {
        font: "EBGaramond-MediumItalic",
        size: 10.5,
        fill: INK,
      }),
    ),
  ];
}

function drawHourDial(): SceneNode {
  return translateNodes(HOUR_CENTER, [
    drawDisc(44, "#1C1D22"),
    drawRing(44, createTurnedGradient(ORIGIN, METALS.brass), 1.4),
    drawSnailing(0, 24, "#FFFFFF18"),
    ...drawNumerals(HOUR_LABELS, HOUR_LABEL_RADIUS, {
      font: "EBGaramond-Bold",
      size: 11.5,
      fill: "#CFCABB",
    }),
  ]);
}

/** Enlarges the present hour's numeral on a gilt disc, so that the hour reads at a glance. */
function createHourMarker(stage: Stage, { localDateTime }: FaceInput): Layer[] {
  const index = localDateTime.hour % 12;
  const frame = createCenteredRect(
    getPolarPoint(HOUR_CENTER, HOUR_LABEL_RADIUS, index * 30),
    27,
  );
  const draw = (localFrame: Rect) => [
    translateNodes(getCenter(localFrame), [
      drawDisc(
        13.5,
        createLitGradient(13.5, ["#FFF4C9", "#F0C25A"]),
        createDropShadows(1, 0.6),
      ),
      drawCaption(HOUR_LABELS[index], 0, {
        font: "EBGaramond-Bold",
        size: 22,
        letterSpacing: -1,
        fill: INK,
      }),
    ]),
  ];
  return [
    stage.createSprite(`hour-marker-${index}`, frame, draw, { padding: 4 }),
  ];
}

/** The hour dial is too small to read on the lock screen, so a numeral takes the place of the seconds dial. */
function createLockHourNumeral(
  stage: Stage,
  { localDateTime }: FaceInput,
): Layer[] {
  const label = HOUR_LABELS[localDateTime.hour % 12];
  return [
    stage.createLayer(
      `hour-numeral-${label}`,
      createCenteredRect(SECONDS_CENTER, 84),
      () => [
        drawLabel(label, SECONDS_CENTER, {
          font: "EBGaramond-Bold",
          size: 70,
          fill: WHITE,
        }),
      ],
    ),
  ];
}

export const regulatorFace = defineAnalogFace({
  fallbackColours: { background: "#E4E4E0", foreground: INK },
  font: "EBGaramond-Bold",
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: INK,
    groundColour: "#EFEFEB",
    rimColour: "#D2A64E",
    registerCenters: {
      small: { x: 85, y: 85 },
      large: { x: 84, y: 84 },
      wide: { x: 85, y: 85 },
      tall: { x: 85, y: 85 },
    },
    handColour: "#1B3480",
    handLength: 22,
    subdialCenter: SECONDS_CENTER,
  },
  listHands: ({ localDateTime }) => [
    {
      name: "hour",
      shape: createTaperShape(21, 3.8, 5),
      finish: {
        ...POLISHED_GOLD,
        facets: ["#FFF4C9", "#F0C25A"],
        hubRadius: 3,
      },
      degrees: getHourHandDegrees(localDateTime),
      pivot: HOUR_CENTER,
      elevation: 1,
    },
    {
      name: "minute",
      shape: createTaperShape(97, 5.6, 14),
      finish: { ...BLUED_STEEL, edge: "#F6F6F2", edgeWidth: 1.4 },
      degrees: getMinuteHandDegrees(localDateTime),
      elevation: 3,
    },
  ],
  drawBackground: (view) => [
    drawCabinet(view.bounds),
    ...drawPlate(),
    translateNodes(SECONDS_CENTER, drawSecondsDial(25, "#EFEFEB", INK, view)),
    drawHourDial(),
    ...(view.isLarge ? drawSignature() : []),
    ...positionCompanion(view, () => drawTrunk(view.date)),
  ],
  createIndicators: createHourMarker,
  drawLockDial: () => [
    drawTicks(60, 93, 101, LOCK_MEDIUM, 2.2, 5),
    drawTicks(12, 86, 101, WHITE, 4),
    translateNodes(HOUR_CENTER, [
      drawDisc(42, LOCK_FAINT),
      drawTicks(12, 35, 42, WHITE, 2.6),
    ]),
  ],
  createLockIndicators: createLockHourNumeral,
  drawWallpaper: (bounds) => [
    drawLitGround(bounds, "#1E443C", "#07120F"),
    ...drawGrain(bounds, 0.12),
    moveNodes(0, -20, drawPendulum(-400), 1.4),
    fillRect(
      bounds,
      createVerticalGradient(bounds, [
        [0.25, "#0C1F1B"],
        [0.55, "#0C1F1B00"],
      ]),
    ),
  ],
});
