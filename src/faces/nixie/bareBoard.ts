/** Bare Board: socketed tubes on a circuit board, among its traces, resistors and driver chips. */
import type { ClockPlans } from "../primitives/clockStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  drawGlassReflection,
  drawLitGround,
} from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createLinePath,
  createRectPath,
  createSectorPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import {
  createGridPath,
  createRulingPath,
  drawDots,
  listCorners,
  listGridPoints,
} from "../primitives/surfaceLayout";
import { drawLabel } from "../primitives/text";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import {
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  drawSpill,
  drawUnlitCathodes,
  NEON_GLOW,
} from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import { drawMesh, drawWallGlow } from "./parts/glassTube";
import { drawSeparatorLamps } from "./parts/separator";

const FONT = "IBMPlexMono-SemiBold";
const SILKSCREEN = "#EEF5EA";
const GOLD = "#DDB85E";

/** `accessory` is a row of components. */
const PLANS: ClockPlans = {
  square: {
    hours: [6, 45, 74, 70],
    minutes: [90, 45],
    caption: [22, 148, 126, 13],
    accessory: [20, 12, 130, 20],
  },
  wide: {
    hours: [22, 32, 150, 100],
    minutes: [192, 32],
    caption: [82, 149, 200, 13],
    accessory: [34, 6, 296, 18],
  },
  tall: {
    hours: [14, 58, 142, 98],
    minutes: [14, 184],
    caption: [18, 312, 134, 14],
    accessory: [20, 18, 130, 20],
  },
  banner: {
    hours: [20, 18, 140, 94],
    minutes: [178, 18],
    caption: [346, 46, 110, 72],
    accessory: [334, 12, 132, 20],
  },
};

function createEnvelope(tube: Rect): string {
  return createRectPath(insetRect(tube, 3), 21);
}

function getBox(tube: Rect): Rect {
  return insetRect(tube, 15.5, tube.height * 0.2);
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) => [
    fillRect(
      tube,
      createDiagonalGradient(tube, ["#F1EADA", "#B5AB94"]),
      12,
      createDropShadows(3, 0.6),
    ),
    drawDots(listCorners(insetRect(tube, 5.6)), "#5C5442", 3),
    fillPath(
      createEnvelope(tube),
      createDiagonalGradient(tube, ["#232122", "#080707"]),
      createDropShadows(2.2, 0.7),
    ),
    strokePath(createRectPath(insetRect(tube, 8), 16), "#6F685A", 1.8, {
      cap: "round",
      dash: [0.01, 13],
    }),
    drawUnlitCathodes(getBox(tube)),
  ],
  drawLit: (tube, digit) => [
    drawSpill(insetRect(tube, -12), NEON_GLOW.halo, 0.18),
    drawWallGlow(createEnvelope(tube), tube, NEON_GLOW.halo),
    ...drawLitCathode(digit, getBox(tube), NEON_GLOW, 4.5),
  ],
  drawFront: (tube) => [
    drawMesh(createGridPath(tube, 2.8), createRectPath(insetRect(tube, 9), 14)),
    drawGlassReflection(createEnvelope(tube), tube, 0.09),
    strokePath(
      createEnvelope(tube),
      createDiagonalGradient(tube, ["#FFFFFFAA", "#FFFFFF18", "#FFFFFF55"]),
      0.8,
    ),
    fillPath("M6.5 34Q5 6 30 6.5Q9 10 6.5 34Z", "#FFFFFFB8"),
  ],
};

/** Buses of parallel traces that dog-leg at 45 degrees and end in plated holes. */
function drawBoard(bounds: Rect): SceneNode[] {
  const random = createRandom(6);
  const traces = listGridPoints(insetRect(bounds, -10), 46, 58, 20).flatMap(
    (origin) => {
      const direction = random() < 0.5 ? -1 : 1;
      const run = random(6, 16);
      const jog = random(8, 14);
      return createRange(5).map((index) => {
        const start = offsetPoint(origin, index * 5, (index % 2) * 5);
        const bend = createPoint(
          start.x,
          origin.y + run + 10 - direction * (index - 2) * 2,
        );
        const straight = offsetPoint(bend, direction * jog, jog);
        return [
          start,
          bend,
          straight,
          createPoint(straight.x, origin.y + 45 + (index % 2) * 5),
        ];
      });
    },
  );
  const holes = traces.flatMap((trace) => [trace[0], trace[3]]);
  const path = traces.map((trace) => createLinePath(...trace)).join("");
  return [
    drawLitGround(bounds, "#11693D", "#06381F"),
    strokePath(path, "#03220F88", 2.6, ROUND_STROKE),
    strokePath(path, "#2A9A5C", 1.4, ROUND_STROKE),
    drawDots(holes, GOLD, 3.3),
    drawDots(holes, "#06200F", 1.4),
  ];
}

function drawResistor(center: Point, bands: Colour[]): SceneNode {
  const body =
    "M-9-3.6h4q1 .7 2 .7h6q1 0 2-.7h4q2 0 2 3.6t-2 3.6h-4q-1-.7-2-.7h-6q-1 0-2 .7h-4q-2 0-2-3.6t2-3.6Z";
  return translateNodes(center, [
    drawDots([createPoint(-15, 0), createPoint(15, 0)], "#C9CED2", 4.4),
    strokePath("M-15 0H15", "#EEF1F3", 1.1, { shadows: createDropShadows(1) }),
    fillPath(body, "#DFC291", createDropShadows(1.6, 0.6)),
    clipNodes(
      body,
      bands.map((colour, index) =>
        fillRect(createRect(-7.5 + index * 4.2, -4, 1.9, 8), colour),
      ),
    ),
    fillPath(
      body,
      createVerticalGradient(createCenteredRect(ORIGIN, 7.2), [
        "#FFFFFF11",
        [0.25, "#FFFFFF77"],
        [0.5, "#00000000"],
        "#00000077",
      ]),
    ),
  ]);
}

function drawChip(center: Point): SceneNode {
  const body = createCenteredRect(ORIGIN, 40, 12);
  return translateNodes(center, [
    strokePath(
      createRulingPath(insetRect(body, 2.5, -2.8), 4.99, "vertical"),
      "#D5D9DD",
      2.2,
    ),
    fillRect(
      body,
      createVerticalGradient(body, ["#3A3B3E", [0.15, "#222326"], "#141517"]),
      1,
      createDropShadows(1.4, 0.6),
    ),
    fillPath(createSectorPath(createPoint(-20, 0), 0, 2.2, 0, 180), "#08090A"),
    drawLabel("74141", createPoint(1, 0), {
      font: FONT,
      size: 6,
      fill: "#B9BCC0",
    }),
  ]);
}

function drawComponents(row: Rect): SceneNode[] {
  return splitIntoColumns(row, Math.round(row.width / 43)).map((cell, index) =>
    index % 2 === 1
      ? drawChip(getCenter(cell))
      : drawResistor(
          getCenter(cell),
          index % 4 === 0
            ? ["#6B3514", "#151515", "#E8731A", "#B8923A"]
            : ["#C9241C", "#6B2FA0", "#E8C21A", "#B8923A"],
        ),
  );
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, accessory, caption, tubes, shape } = stage;
  const legend = insetRect(caption, -5, -2);
  const leads = tubes.map((tube) =>
    createRulingPath(
      createRect(
        tube.x + tube.width * 0.2,
        getBottom(tube),
        tube.width * 0.61,
        7,
      ),
      tube.width * 0.12,
      "vertical",
    ),
  );
  return [
    ...drawBoard(bounds),
    strokePath(leads.join(""), GOLD, 1.8, ROUND_STROKE),
    ...drawComponents(accessory),
    ...drawSeparatorLamps(stage, NEON_GLOW),
    ...(shape === "square" ? drawComponents(createRect(42, 125, 86, 18)) : []),
    fillRect(legend, "#084425", 2),
    strokePath(createRectPath(legend, 2), SILKSCREEN, 0.6),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const drawOmega = (tube: Rect) => [
    drawWallGlow(createEnvelope(tube), tube, NEON_GLOW.halo),
    ...drawGlowingPath(
      "M14 60h11v-5C8 48 12 24 30 24S52 48 35 55v5h11",
      NEON_GLOW,
      2.8,
    ),
  ];
  return [
    ...drawBoard(bounds),
    fillRect(
      bounds,
      createVerticalGradient(bounds, [
        "#04240FF0",
        [0.3, "#04240FC0"],
        [0.55, "#04240F00"],
      ]),
    ),
    ...[222, 376].flatMap((y) => drawComponents(createRect(14, y, 172, 20))),
    drawWholeTube(TUBE_ART, createRect(61, 254, 78, 110), drawOmega),
  ];
}

function drawLockTube(tube: Rect, digit: string): SceneNode[] {
  const body = insetRect(tube, 2, tube.height * 0.08);
  return [
    strokePath(
      [0, getBottom(body)]
        .map((y) =>
          createRulingPath(createRect(18, y, 24, body.y), 8, "vertical"),
        )
        .join(""),
      WHITE,
      2.4,
    ),
    strokePath(createRectPath(body, 18), withAlpha(WHITE, 0.7), 2),
    drawLockCathode(digit, insetRect(tube, 15, tube.height * 0.24)),
  ];
}

export const bareBoardFace = defineNixieFace({
  backgroundColour: "#0A4A29",
  plans: PLANS,
  gapFraction: 0.04,
  caption: {
    font: FONT,
    size: 10.5,
    colour: SILKSCREEN,
    letterSpacing: 0.5,
    secondsColour: "#FFD27A",
  },
  tubeArt: TUBE_ART,
  drawBackground,
  drawLockTube,
  drawWallpaper,
});
