/** Boiler Room: caged tubes on copper pipework, with a valve and a pressure gauge. */
import type { PanelPlans } from "../composition/panelStage";
import { mixColours, WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetRect,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
} from "../primitives/gradients";
import { drawDots, listGridPoints } from "../primitives/grids";
import { createDropShadows, drawLightPool } from "../primitives/lighting";
import { createPolishedGradient, METALS } from "../primitives/metals";
import {
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import {
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  NEON_GLOW,
} from "./parts/cathodes";
import { getLockCathodeBox } from "./parts/composeTubeLock";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import {
  createEnvelopePath,
  drawCollar,
  drawGlassWall,
  drawUprightGlow,
  drawUprightRear,
  getCathodeBox,
} from "./parts/glassTube";
import { drawManifold, drawPipe, drawRiser } from "./parts/pipework";
import { drawSeparatorLamps } from "./parts/separator";

/** `accessory` is the riser pipe, which carries the gauge and the valve. */
const PLANS: PanelPlans = {
  square: {
    hours: [7, 44, 72, 80],
    minutes: [91, 44],
    caption: [26, 150, 118, 12],
    accessory: [-30, 16, 230, 11],
  },
  wide: {
    hours: [14, 14, 124, 112],
    minutes: [162, 14],
    caption: [52, 152, 196, 12],
    accessory: [318, -20, 15, 160],
  },
  tall: {
    hours: [22, 52, 126, 106],
    minutes: [22, 184],
    caption: [24, 318, 122, 13],
    accessory: [-30, 19, 230, 11],
  },
  banner: {
    hours: [12, 10, 116, 98],
    minutes: [140, 10],
    caption: [356, 26, 108, 66],
    accessory: [294, -10, 14, 132],
  },
};

function getBox(tube: Rect): Rect {
  return offsetRect(insetRect(getCathodeBox(tube), 1, 1), 0, -1);
}

function createCagePath(tube: Rect): string {
  const bottom = tube.height - 8;
  const hoops = [22, bottom - 9].map((y) => formatPath`M-1 ${y}q31 6 62 0`);
  return formatPath`M-1 ${bottom}V24C-1 6 14-2 30-2S61 6 61 24V${bottom}M7 ${bottom}V26C7 8 20-1 30-2C40-1 53 8 53 26V${bottom}${hoops.join("")}`;
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) =>
    drawUprightRear(createEnvelopePath(tube), tube, getBox(tube)),
  drawLit: (tube, digit) => [
    ...drawUprightGlow(createEnvelopePath(tube), tube, NEON_GLOW.halo),
    ...drawLitCathode(digit, getBox(tube), NEON_GLOW, 4.8),
  ],
  drawFront: (tube) => [
    ...drawGlassWall(createEnvelopePath(tube), tube),
    strokePath(createCagePath(tube), "#2A1707", 3, ROUND_STROKE),
    translateNodes(createPoint(-0.3, -0.3), [
      strokePath(
        createCagePath(tube),
        createHorizontalGradient(tube, [
          "#B98C3C",
          [0.14, "#FBE3A0"],
          [0.5, "#B98C3C"],
          "#7A5519",
        ]),
        1.7,
        ROUND_STROKE,
      ),
    ]),
    fillRect(
      createRect(23, -4.5, 14, 5),
      createHorizontalGradient(
        createRect(23, 0, 14, 1),
        Object.values(METALS.brass),
      ),
      2,
    ),
    ...drawCollar(tube, METALS.brass, 11),
  ],
};

function drawBrickwork(bounds: Rect): SceneNode[] {
  const random = createRandom(9);
  const bricks = listGridPoints(offsetRect(bounds, -20, -4), 38, 15, 19).map(
    (corner) => createRect(corner.x, corner.y, 36, 13),
  );
  return [
    fillRect(bounds, "#14100E"),
    ...bricks.map((brick) =>
      fillRect(brick, mixColours("#33201A", "#5C3022", random()), 1.2),
    ),
    strokePath(
      bricks
        .map((brick) => formatPath`M${brick.x + 1} ${brick.y + 0.4}h34`)
        .join(""),
      "#C98A6230",
      0.7,
    ),
    drawSpeckles(bounds, {
      colour: "#00000040",
      count: 1800,
      width: 1.1,
      seed: 3,
    }),
    fillRect(
      bounds,
      createRadialGradient(
        getCenter(bounds),
        Math.hypot(bounds.width, bounds.height) * 0.56,
        ["#FF6A1A18", [0.5, "#0A050355"], "#050302DD"],
      ),
    ),
  ];
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, accessory, tubes, rows, caption } = stage;
  const plate = insetRect(caption, -8, -2);
  return [
    ...drawBrickwork(bounds),
    ...drawRiser(accessory),
    ...drawSeparatorLamps(stage, NEON_GLOW),
    ...rows.flatMap((row) =>
      drawManifold(
        bounds,
        tubes.filter((tube) => tube.y === row.y),
      ),
    ),
    fillRect(plate, "#17120E", 3, createDropShadows(1.6, 0.7)),
    strokePath(
      createRectPath(plate, 3),
      createPolishedGradient(plate, METALS.brass),
      1.2,
    ),
    drawDots(
      [0, 1].map((side) => getRectPoint(insetRect(plate, 4), side, 0.5)),
      METALS.brass.base,
      2.6,
    ),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const lamp = createRect(30, 226, 66, 120);
  const drawFilament = (tube: Rect) => [
    ...drawUprightGlow(createEnvelopePath(tube), tube, NEON_GLOW.halo),
    ...drawGlowingPath(
      "M25 86V62C10 40 18 26 30 26S44 48 30 56C16 48 18 26 30 26S50 40 35 62V86",
      NEON_GLOW,
      2,
    ),
  ];
  return [
    ...drawBrickwork(bounds),
    drawLightPool(getCenter(lamp), 120, NEON_GLOW.halo, 0.3),
    drawPipe(createRect(142, 196, bounds.width, 17)),
    ...drawRiser(createRect(142, 196, 17, 164)),
    drawPipe(createRect(139, 193, 23, 23), METALS.brass, true),
    ...drawManifold(bounds, [lamp]),
    drawWholeTube(TUBE_ART, lamp, drawFilament),
  ];
}

export const boilerRoomFace = defineNixieFace({
  backgroundColour: "#24130D",
  plans: PLANS,
  gapFraction: 0.05,
  caption: {
    font: "Oswald-Medium",
    size: 10.5,
    colour: "#F0D08A",
    letterSpacing: 1.6,
  },
  tubeArt: TUBE_ART,
  drawBackground,
  lock: {
    drawLockTube: (tube, digit) => [
      strokePath(createCagePath(tube), withAlpha(WHITE, 0.5), 1.8),
      strokePath(
        formatPath`M30 ${tube.height - 7}v8M0 ${tube.height - 8}H60`,
        WHITE,
        4.5,
      ),
      drawLockCathode(
        digit,
        offsetRect(insetRect(getLockCathodeBox(tube), 2, 2), 0, -2),
      ),
    ],
    drawLockSurround: (display) => [
      fillRect(
        createBand(
          insetRect(display, -2, 0),
          getBottom(display),
          getBottom(display) + 2.6,
        ),
        WHITE,
        1.3,
      ),
    ],
  },
  drawWallpaper,
});
