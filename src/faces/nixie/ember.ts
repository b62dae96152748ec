/** Ember: neon tubes with honeycomb anodes and tipped glass, on a walnut base. */
import type { PanelPlans } from "../composition/panelStage";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getRectPoint,
  insetRect,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawTimber, TIMBERS } from "../primitives/timber";
import type { Rect, SceneNode } from "../scene";
import {
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  drawSpill,
  NEON_GLOW,
} from "./parts/cathodes";
import { getLockCathodeBox } from "./parts/composeTubeLock";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import {
  createEnvelopePath,
  createHoneycombPath,
  drawCollar,
  drawFrontGlass,
  drawMesh,
  drawUprightGlow,
  drawUprightRear,
  getCathodeBox,
} from "./parts/glassTube";
import { drawSeparatorLamps } from "./parts/separator";

const TIP_HEIGHT = 9;

const PLANS: PanelPlans = {
  square: {
    hours: [10, 24, 71, 96],
    minutes: [89, 24],
    caption: [22, 136, 126, 15],
  },
  large: {
    hours: [10, 5, 71, 106],
    minutes: [89, 5],
    caption: [22, 123, 126, 11],
    week: [15, 138, 140, 16],
  },
  wide: {
    hours: [38, 5, 130, 130],
    minutes: [196, 5],
    caption: [78, 146, 208, 14],
  },
  tall: {
    hours: [24, 10, 122, 132],
    minutes: [24, 169],
    caption: [22, 312, 126, 15],
  },
  banner: {
    hours: [36, 3, 112, 110],
    minutes: [172, 3],
    caption: [332, 22, 124, 80],
  },
};

function createEnvelope(tube: Rect): string {
  return createEnvelopePath(tube, TIP_HEIGHT, 22);
}

function getBox(tube: Rect): Rect {
  return getCathodeBox(createBand(tube, TIP_HEIGHT, tube.height), 70);
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) => drawUprightRear(createEnvelope(tube), tube, getBox(tube)),
  drawLit: (tube, digit) => [
    ...drawUprightGlow(createEnvelope(tube), tube, NEON_GLOW.halo),
    drawLightPool(createPoint(30, 6), 5, NEON_GLOW.sheath, 0.7),
    ...drawLitCathode(digit, getBox(tube), NEON_GLOW),
  ],
  drawFront: (tube) => {
    const cage = insetRect(getBox(tube), -6);
    return [
      drawMesh(
        createHoneycombPath(insetRect(cage, -4), 3),
        createRectPath(cage),
      ),
      ...drawFrontGlass(createEnvelope(tube), tube, TIP_HEIGHT),
      strokePath("M29 2.5l-.8 4", "#FFFFFFCC", 0.9, ROUND_STROKE),
      ...drawCollar(
        tube,
        { highlight: "#55504C", base: "#1E1B19", shade: "#070605" },
        5,
      ),
    ];
  },
};

/** Lamps far behind the clock, out of focus. */
function drawRoom(bounds: Rect, lampArea: Rect): SceneNode[] {
  const random = createRandom(21);
  const lamps = createRange(16).map(() => {
    const center = getRectPoint(lampArea, random(), random());
    const radius = random(7, 19);
    const alpha = random(0.04, 0.15);
    return fillCircle(
      center,
      radius,
      createRadialGradient(center, radius, [
        withAlpha("#FF8A30", alpha * 0.8),
        [0.86, withAlpha("#FF9A40", alpha)],
        "#FF8A3000",
      ]),
    );
  });
  return [
    drawLitGround(bounds, "#21100A", "#070302"),
    drawSpill(insetRect(lampArea, -40), NEON_GLOW.halo, 0.2),
    ...lamps,
  ];
}

function drawWalnutBase(row: Rect, height: number): SceneNode[] {
  const block = createRect(
    row.x - 16,
    getBottom(row) - 6,
    row.width + 32,
    height + 6,
  );
  const outline = createRectPath(block, 9);
  const edge = 13 / block.height;
  const feet = [0.12, 0.88].map((fractionX) =>
    createCenteredRect(getRectPoint(block, fractionX, 1), 18, 8),
  );
  return [
    ...feet.map((foot) =>
      fillRect(
        foot,
        createHorizontalGradient(foot, [
          METALS.brass.shade,
          [0.3, METALS.brass.highlight],
          METALS.brass.shade,
        ]),
        2,
      ),
    ),
    fillPath(outline, BLACK, createDropShadows(4, 0.7)),
    drawTimber(outline, block, TIMBERS.walnut, 12),
    fillPath(
      outline,
      createVerticalGradient(block, [
        "#0A0402CC",
        [edge * 0.8, "#FF7A2A22"],
        [edge, "#FFC58A66"],
        [edge * 1.25, "#14080355"],
        "#0A0402B0",
      ]),
    ),
  ];
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, rows, shape } = stage;
  const baseHeight = {
    square: stage.isLarge ? 50 : 38,
    wide: 30,
    tall: 32,
    banner: 16,
  }[shape];
  return [
    ...drawRoom(bounds, createBand(bounds, bounds.y, getBottom(stage.display))),
    ...rows.flatMap((row, index) =>
      drawWalnutBase(row, index === rows.length - 1 ? baseHeight : 16),
    ),
    ...drawSeparatorLamps(stage, NEON_GLOW),
  ];
}

/** Three tubes whose cathodes are bent into flames. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const drawFlame = (tube: Rect) => {
    const box = getBox(tube);
    const flame =
      "M19 0C20 18 35 26 35 45C35 59 27 68 17 68C7 68 0 60 0 48C0 39 5 34 7 27C10 31 11 34 12 37C17 27 11 12 19 0ZM17 68C10 62 13 54 19 47C20 54 27 60 17 68";
    return [
      ...drawUprightGlow(createEnvelope(tube), tube, NEON_GLOW.halo),
      translateNodes(
        box,
        drawGlowingPath(flame, NEON_GLOW, 2.6),
        1,
        box.height / 68,
      ),
    ];
  };
  const frames = [
    createRect(14, 266, 46, 100),
    createRect(140, 266, 46, 100),
    createRect(66, 216, 68, 150),
  ];
  return [
    ...drawRoom(bounds, createBand(bounds, 150, 370)),
    ...drawWalnutBase(createBand(bounds, 0, 366), 70),
    ...frames.map((frame) => drawWholeTube(TUBE_ART, frame, drawFlame)),
  ];
}

function drawLockTube(tube: Rect, digit: string): SceneNode[] {
  const envelope = createEnvelopePath(createBand(tube, -7, tube.height), 9, 16);
  return [
    clipNodes(envelope, [
      strokePath(
        createHoneycombPath(insetRect(tube, -8), 7),
        withAlpha(WHITE, 0.22),
        1.2,
      ),
    ]),
    strokePath(envelope, withAlpha(WHITE, 0.7), 2),
    drawLockCathode(digit, getLockCathodeBox(tube)),
  ];
}

export const emberFace = defineNixieFace({
  backgroundColour: "#170A05",
  plans: PLANS,
  gapFraction: 0.06,
  caption: {
    font: "Jost-Medium",
    size: 11,
    colour: "#FFE0B0",
    letterSpacing: 1.6,
    secondsColour: "#FFB45E",
  },
  tubeArt: TUBE_ART,
  drawBackground,
  lock: { drawLockTube },
  drawWallpaper,
});
