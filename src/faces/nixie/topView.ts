/** Top View: round tubes seen end on, through a drilled steel panel. */
import type { PanelPlans } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getPolarPoint,
  getRectPoint,
  insetRect,
  listCorners,
  offsetPoint,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawDots, listGridPoints } from "../primitives/grids";
import {
  createDropShadows,
  drawInnerShadow,
  drawLightPool,
} from "../primitives/lighting";
import { drawBezel, drawScrew, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import {
  createArcPath,
  createCirclePath,
  createRectPath,
} from "../primitives/paths";
import { drawBrushMarks } from "../primitives/textures";
import type { Point, Rect, SceneNode } from "../scene";
import {
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  drawUnlitCathodes,
  NEON_GLOW,
} from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import { createHoneycombPath, drawMesh } from "./parts/glassTube";

const CENTER: Point = { x: 30, y: 30 };
const GLASS_RADIUS = 26.5;
const BOX: Rect = { x: 19, y: 12, width: 22, height: 36 };

const PLANS: PanelPlans = {
  square: {
    hours: [16, 8, 138, 67],
    minutes: [16, 78],
    caption: [28, 151, 114, 13],
  },
  wide: {
    hours: [10, 34, 165, 80],
    minutes: [189, 34],
    caption: [82, 136, 200, 16],
  },
  tall: {
    hours: [8, 72, 154, 75],
    minutes: [8, 162],
    caption: [24, 270, 122, 16],
  },
  banner: {
    hours: [8, 23, 174, 84.5],
    minutes: [194, 23],
    caption: [384, 30, 84, 70],
  },
};

const TUBE_ART: TubeArt = {
  drawRear: () => [
    fillCircle(
      offsetPoint(CENTER, 0.2, 0.3),
      30,
      "#30353B",
      createDropShadows(1.2, 0.5),
    ),
    fillCircle(
      CENTER,
      GLASS_RADIUS + 1,
      createRadialGradient(CENTER, GLASS_RADIUS, [
        "#141012",
        [0.8, "#09080A"],
        "#26262B",
      ]),
    ),
    drawDots(
      createRange(13).map((index) =>
        getPolarPoint(CENTER, 22.5, (index * 360) / 13),
      ),
      "#5F5A50",
      1.6,
    ),
    strokeCircle(CENTER, 24.6, "#6C6A6666", 0.8),
    drawUnlitCathodes(BOX),
  ],
  drawLit: (_tube, digit) => [
    drawLightPool(CENTER, 29, NEON_GLOW.halo, 0.34),
    strokeCircle(CENTER, 25.2, withAlpha(NEON_GLOW.halo, 0.4), 1.6),
    ...drawLitCathode(digit, BOX, NEON_GLOW, 3.2),
  ],
  drawFront: (tube) => [
    drawMesh(createHoneycombPath(tube, 2), createCirclePath(CENTER, 23.5)),
    drawInnerShadow(createCirclePath(CENTER, GLASS_RADIUS), tube, 1.6),
    fillPath(
      "M7.5 28A22.5 22.5 0 0 1 33 7.6A33 33 0 0 0 7.5 28Z",
      createDiagonalGradient(createRect(8, 8, 14, 14), [
        "#FFFFFFB0",
        "#FFFFFF30",
      ]),
    ),
    fillPath("M53 35A23.5 23.5 0 0 1 35 53A40 40 0 0 0 53 35Z", "#FFFFFF2A"),
    ...drawBezel(CENTER, 30, 3.6, METALS.chrome),
  ],
};

function drawSteel(bounds: Rect): SceneNode[] {
  return [
    fillRect(
      bounds,
      createHorizontalGradient(bounds, [
        "#9DA3AA",
        [0.24, "#E4E7EA"],
        [0.55, "#ADB2B9"],
        [0.8, "#C6CACF"],
        "#838991",
      ]),
    ),
    drawBrushMarks(bounds, {
      colour: "#FFFFFF30",
      count: bounds.height * 3,
      width: 0.25,
      seed: 1,
    }),
    drawBrushMarks(bounds, {
      colour: "#1A1E2418",
      count: bounds.height * 3,
      width: 0.25,
      seed: 2,
    }),
  ];
}

function drawDrillHoles(centers: Point[], diameter: number): SceneNode[] {
  return [
    drawDots(
      centers.map((center) => offsetPoint(center, 0.3, 0.5)),
      "#FFFFFFCC",
      diameter + 0.9,
    ),
    drawDots(centers, "#575D65", diameter + 0.6),
    drawDots(
      centers.map((center) => offsetPoint(center, 0.1, 0.3)),
      "#0C0D0F",
      diameter - 0.4,
    ),
  ];
}

function listVents({ shape, display }: NixieStage): Point[] {
  switch (shape) {
    case "wide":
      return [
        ...listGridPoints(createRect(46, 13, 272, 7), 8, 7, 0),
        getRectPoint(display, 0.5, 0.36),
        getRectPoint(display, 0.5, 0.64),
      ];
    case "tall":
      return [
        ...listGridPoints(createRect(37, 22, 96, 32), 8),
        ...listGridPoints(createRect(37, 306, 96, 16), 8),
      ];
    case "square":
      return [8, 162].flatMap((x) =>
        listGridPoints(createRect(x, 37, 0, 80), 8),
      );
    case "banner":
      return listGridPoints(createRect(44, 10, 288, 0), 8);
  }
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, caption } = stage;
  const plate = insetRect(caption, -6, -1.5);
  return [
    ...drawSteel(bounds),
    ...drawDrillHoles(listVents(stage), 3.6),
    ...listCorners(insetRect(bounds, 13)).flatMap((corner, index) =>
      drawScrew(corner, 3.4, METALS.steel, index * 55 + 20),
    ),
    fillRect(
      plate,
      createVerticalGradient(plate, ["#26292E", "#101215"]),
      2,
      createDropShadows(1, 0.5),
    ),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const center = createPoint(100, 292);
  const vents = [72, 82, 92, 102, 112].flatMap((radius, ring) =>
    drawDrillHoles(
      createRange(44).map((index) =>
        getPolarPoint(center, radius, ((index + ring / 2) * 360) / 44),
      ),
      5.4 - ring * 0.9,
    ),
  );
  const drawRings = () => [
    drawLightPool(CENTER, 29, NEON_GLOW.halo, 0.4),
    ...drawGlowingPath(
      [5, 11, 17]
        .map((radius) => createArcPath(CENTER, radius, 200, 520))
        .join(""),
      NEON_GLOW,
      1.5,
    ),
  ];
  return [
    ...drawSteel(bounds),
    ...vents,
    drawWholeTube(TUBE_ART, createCenteredRect(center, 122), drawRings),
  ];
}

function drawLockTube(tube: Rect, digit: string): SceneNode[] {
  const center = getCenter(tube);
  return [
    fillCircle(center, 31, withAlpha(WHITE, 0.24)),
    strokeCircle(center, 31, withAlpha(WHITE, 0.6), 2),
    drawLockCathode(digit, createCenteredRect(center, 25, 41), 7.5),
  ];
}

/** The drilled panel around a row of tubes. The circle has no room for it. */
function drawLockSurround(display: Rect): SceneNode[] {
  if (display.width < 2 * display.height) {
    return [];
  }
  const panel = insetRect(display, -4.5, -2);
  const vents = [0.08, 0.92].flatMap((fractionY) =>
    splitIntoColumns(insetRect(display, 12, 0), 17).map((column) =>
      getRectPoint(column, 0.5, fractionY),
    ),
  );
  return [
    strokePath(createRectPath(panel, 8), WHITE, 1.4),
    drawDots(vents, withAlpha(WHITE, 0.55), 2.6),
    drawDots(listCorners(insetRect(panel, 7)), WHITE, 4),
  ];
}

export const topViewFace = defineNixieFace({
  backgroundColour: "#2A2D32",
  plans: PLANS,
  gapFraction: 0.029,
  caption: {
    font: "BarlowCondensed-SemiBold",
    size: 12.5,
    colour: "#ECEEF0",
    letterSpacing: 1.6,
    secondsColour: "#FFA552",
  },
  tubeArt: TUBE_ART,
  drawBackground,
  lock: {
    circleDisplay: { x: 8, y: 8, width: 60, height: 60 },
    drawLockSurround,
    drawLockTube,
  },
  drawWallpaper,
});
