/** Veridian: upright tubes that glow green, on a dark bronze plinth. */
import type { PanelPlans } from "../composition/panelStage";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRuledGridPath, createRulingPath } from "../primitives/grids";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import { createPolishedGradient, METALS } from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import {
  createLinePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawBrushMarks } from "../primitives/textures";
import type { Point, Rect, SceneNode } from "../scene";
import type { GlowColours } from "./parts/cathodes";
import {
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  drawSpill,
} from "./parts/cathodes";
import { getLockCathodeBox } from "./parts/composeTubeLock";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import {
  createEnvelopePath,
  drawCollar,
  drawFrontGlass,
  drawMesh,
  drawUprightGlow,
  drawUprightRear,
  drawWallGlow,
  getCathodeBox,
} from "./parts/glassTube";
import { drawSeparatorLamps } from "./parts/separator";

const GLOW: GlowColours = {
  core: "#F0FFF4",
  sheath: "#4DFFA0",
  halo: "#00D873",
};

const PLANS: PanelPlans = {
  square: {
    hours: [9, 30, 72, 88],
    minutes: [89, 30],
    caption: [22, 136, 126, 16],
  },
  large: {
    hours: [9, 6, 72, 102],
    minutes: [89, 6],
    caption: [22, 124, 126, 11],
    week: [15, 141, 140, 16],
  },
  wide: {
    hours: [28, 9, 140, 121],
    minutes: [196, 9],
    caption: [78, 145, 208, 15],
  },
  tall: {
    hours: [20, 14, 130, 124],
    minutes: [20, 172],
    caption: [24, 313, 122, 15],
  },
  banner: {
    hours: [30, 6, 124, 106],
    minutes: [178, 6],
    caption: [332, 22, 124, 80],
  },
};

const TUBE_ART: TubeArt = {
  drawRear: (tube) =>
    drawUprightRear(createEnvelopePath(tube), tube, getCathodeBox(tube)),
  drawLit: (tube, digit) => [
    ...drawUprightGlow(createEnvelopePath(tube), tube, GLOW.halo),
    ...drawLitCathode(digit, getCathodeBox(tube), GLOW),
  ],
  drawFront: (tube) => {
    const cage = insetRect(getCathodeBox(tube), -6);
    return [
      drawMesh(createRuledGridPath(cage, 3.6), createRectPath(cage)),
      ...drawFrontGlass(createEnvelopePath(tube), tube),
      ...drawCollar(tube, METALS.bronze, 8),
    ];
  },
};

function drawRoom(bounds: Rect, lightCenter: Point): SceneNode[] {
  return [
    drawLitGround(bounds, "#0C1A16", "#020504"),
    strokePath(
      createRulingPath(bounds, 9, "vertical"),
      withAlpha(BLACK, 0.22),
      1.2,
    ),
    drawLightPool(
      lightCenter,
      Math.max(bounds.width, bounds.height) * 0.55,
      GLOW.halo,
      0.17,
    ),
  ];
}

/** A moulded block whose top face recedes behind the feet of the tubes in `row`. */
function drawPlinth(row: Rect, height: number): SceneNode[] {
  const front = createRect(
    row.x - 14,
    getBottom(row) + 8,
    row.width + 28,
    height,
  );
  const top = createRect(front.x, front.y - 14, front.width, 14);
  const foot = createRect(
    front.x - 3,
    getBottom(front) - 3,
    front.width + 6,
    5,
  );
  return [
    fillPath(
      formatPath`M${front}l10-14H${getRight(front) - 10}l10 14Z`,
      createVerticalGradient(top, ["#15120B", "#4A3C24"]),
    ),
    fillRect(
      front,
      createHorizontalGradient(front, [
        "#33250F",
        [0.2, "#5A4223"],
        [0.55, "#33240F"],
        [0.85, "#41301A"],
        "#1A1208",
      ]),
      1,
      createDropShadows(4, 0.8),
    ),
    drawBrushMarks(front, {
      colour: withAlpha(METALS.bronze.highlight, 0.1),
      count: 90,
      width: 0.3,
      seed: 3,
    }),
    fillRect(
      front,
      createVerticalGradient(front, [
        "#E9CB8FAA",
        [0.07, "#E9CB8F22"],
        [0.14, "#00000055"],
        [0.3, "#00000000"],
        "#00000066",
      ]),
    ),
    fillRect(
      foot,
      createVerticalGradient(foot, ["#A8864F", [0.3, "#4B371B"], "#120C05"]),
      2,
    ),
  ];
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, rows, display, caption, shape } = stage;
  const plaque = insetRect(caption, -7, -1);
  const squarePlinthHeight = stage.isLarge ? 49 : 38;
  const plinthHeight = shape === "square" ? squarePlinthHeight : 28;
  return [
    ...drawRoom(bounds, getCenter(display)),
    fillRect(
      createBand(bounds, getBottom(display) + 20),
      createVerticalGradient(createBand(bounds, getBottom(display) + 20), [
        "#0B120E",
        "#020302",
      ]),
    ),
    ...rows.flatMap((row, index) =>
      drawPlinth(row, index === rows.length - 1 ? plinthHeight : 13),
    ),
    fillRect(plaque, "#0A0D08", 2),
    strokePath(
      createRectPath(plaque, 2),
      createPolishedGradient(plaque, METALS.bronze),
      1.1,
    ),
    ...drawSeparatorLamps(stage, GLOW),
  ];
}

/** One tube whose cathode is a coil. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const frame = createRect(52, 176, 96, 186);
  const drawCoil = (tube: Rect) => {
    const box = getCathodeBox(tube);
    const points = createRange(161).map((step) => {
      const fraction = step / 160;
      const angle = fraction * 10 * Math.PI;
      const radius = Math.sin(fraction * Math.PI) ** 0.6;
      return getRectPoint(
        box,
        0.5 + 0.5 * radius * Math.sin(angle),
        fraction + 0.07 * radius * Math.cos(angle),
      );
    });
    return [
      drawWallGlow(createEnvelopePath(tube), tube, GLOW.halo),
      ...drawGlowingPath(createLinePath(...points), GLOW, 2),
    ];
  };
  return [
    ...drawRoom(bounds, getCenter(frame)),
    ...drawPlinth(
      createBand(bounds, frame.y, getBottom(frame)),
      getBottom(bounds) - getBottom(frame),
    ),
    drawSpill(createRect(10, 354, 180, 22), GLOW.halo, 0.5),
    drawWholeTube(TUBE_ART, frame, drawCoil),
  ];
}

export const veridianFace = defineNixieFace({
  backgroundColour: "#06100C",
  plans: PLANS,
  gapFraction: 0.055,
  caption: {
    font: "Cinzel-Bold",
    size: 10.5,
    colour: "#DDC08A",
    secondsColour: "#8CFFC0",
  },
  tubeArt: TUBE_ART,
  drawBackground,
  lock: {
    drawLockTube: (tube, digit) => [
      fillPath(createEnvelopePath(tube), withAlpha(WHITE, 0.12)),
      strokePath(createEnvelopePath(tube), withAlpha(WHITE, 0.6), 2),
      fillRect(createRect(-1, tube.height - 6, 62, 7), WHITE, 2),
      drawLockCathode(digit, getLockCathodeBox(tube)),
    ],
  },
  drawWallpaper,
});
