/** Bare Board: socketed tubes on a circuit board, among its traces, resistors and driver chips. */
import type { PanelPlans } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createRect,
  getBottom,
  insetRect,
  listCorners,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createRuledGridPath,
  createRulingPath,
  drawDots,
} from "../primitives/grids";
import { createDropShadows, drawGlassReflection } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import type { Rect, SceneNode } from "../scene";
import {
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  drawSpill,
  drawUnlitCathodes,
  NEON_GLOW,
} from "./parts/cathodes";
import { drawBoard, drawComponents, PAD_COLOUR } from "./parts/circuitBoard";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import { drawMesh, drawWallGlow } from "./parts/glassTube";
import { drawSeparatorLamps } from "./parts/separator";

const FONT = "IBMPlexMono-SemiBold";
const SILKSCREEN = "#EEF5EA";

/** `accessory` is a row of components. */
const PLANS: PanelPlans = {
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
    drawMesh(
      createRuledGridPath(tube, 2.8),
      createRectPath(insetRect(tube, 9), 14),
    ),
    drawGlassReflection(createEnvelope(tube), tube, 0.09),
    strokePath(
      createEnvelope(tube),
      createDiagonalGradient(tube, ["#FFFFFFAA", "#FFFFFF18", "#FFFFFF55"]),
      0.8,
    ),
    fillPath("M6.5 34Q5 6 30 6.5Q9 10 6.5 34Z", "#FFFFFFB8"),
  ],
};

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
    strokePath(leads.join(""), PAD_COLOUR, 1.8, ROUND_STROKE),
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
  lock: { drawLockTube },
  drawWallpaper,
});
