/** Numitron: incandescent filament segments in flat-topped tubes, on porcelain sockets. */
import type { PanelPlans } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRulingPath, drawDots } from "../primitives/grids";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
  drawSoftShape,
} from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import {
  createEllipsePath,
  createLinePath,
  createRectPath,
} from "../primitives/paths";
import type { Colour, Rect, SceneNode } from "../scene";
import type { GlowColours } from "./parts/cathodes";
import { drawGlowingPath, drawSpill } from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import {
  createEnvelopePath,
  drawCollar,
  drawGlassWall,
  drawUprightGlow,
} from "./parts/glassTube";
import { createSegmentLines, listSegments } from "./parts/segments";
import { drawSeparatorLamps } from "./parts/separator";

const GLOW: GlowColours = {
  core: "#FFFFF2",
  sheath: "#FFDC8A",
  halo: "#FF9A2E",
};
const PORCELAIN: Metal = {
  highlight: "#FFFFFF",
  base: "#E6DFCE",
  shade: "#8F8774",
};

const PLANS: PanelPlans = {
  square: {
    hours: [8, 24, 71, 100],
    minutes: [91, 24],
    caption: [20, 143, 130, 15],
  },
  large: {
    hours: [8, 7, 71, 114],
    minutes: [91, 7],
    caption: [20, 133, 130, 11],
    week: [15, 148, 140, 16],
  },
  wide: {
    hours: [36, 10, 134, 124],
    minutes: [194, 10],
    caption: [78, 149, 208, 14],
  },
  tall: {
    hours: [22, 16, 126, 124],
    minutes: [22, 172],
    caption: [20, 313, 130, 15],
  },
  banner: {
    hours: [30, 6, 120, 108],
    minutes: [172, 6],
    caption: [334, 24, 124, 78],
  },
};

function createEnvelope(tube: Rect): string {
  return createEnvelopePath(tube, 5, 11);
}

function getBox(tube: Rect): Rect {
  return createCenteredRect(
    offsetPoint(getCenter(tube), 0, -2),
    29,
    Math.min(tube.height - 52, 76),
  );
}

/** A coil of `path`, drawn as a close dash across a thin wire. */
function drawCoil(path: string, colour: Colour): SceneNode {
  return strokePath(path, colour, 2.1, { dash: [0.55, 0.55] });
}

function drawFilaments(path: string): SceneNode[] {
  return [...drawGlowingPath(path, GLOW, 4), drawCoil(path, GLOW.core)];
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) => {
    const plate = insetRect(getBox(tube), -10, -9);
    return [
      drawSoftShape(
        createRectPath(offsetRect(plate, 12, 4), 4),
        "#0A2A3055",
        7,
      ),
      fillPath(
        createEnvelope(tube),
        createHorizontalGradient(tube, [
          "#0F303888",
          [0.08, "#FFFFFF44"],
          [0.3, "#FFFFFF11"],
          [0.9, "#0F303822"],
          "#0F303899",
        ]),
      ),
      strokePath(
        createRulingPath(
          createBand(insetRect(plate, 5.5, 0), getBottom(plate), tube.height),
          4.49,
          "vertical",
        ),
        "#3B342A",
        0.9,
      ),
      fillRect(plate, createDiagonalGradient(plate, ["#22201F", "#090808"]), 3),
      clipNodes(createEnvelope(tube), [
        fillPath(
          createEllipsePath(createPoint(30, 3), 27, 11),
          createHorizontalGradient(tube, [
            "#2A2826",
            [0.3, "#E3E1DC"],
            [0.55, "#55524D"],
            "#1C1B1A",
          ]),
        ),
      ]),
      drawCoil(createSegmentLines("8", getBox(tube), 1), "#77706644"),
    ];
  },
  drawLit: (tube, digit) => [
    drawSpill(insetRect(getBox(tube), -14), GLOW.halo, 0.22),
    strokePath(
      createEnvelope(tube),
      createVerticalGradient(tube, ["#FFC46600", "#FFC466AA", "#FFC46633"]),
      1.2,
    ),
    ...drawFilaments(createSegmentLines(digit, getBox(tube), 3.4)),
  ],
  drawFront: (tube) => [
    drawDots(listSegments("8", getBox(tube), 1.2).flat(), "#8D8578", 1.5),
    ...drawGlassWall(createEnvelope(tube), tube, 5),
    ...drawCollar(tube, PORCELAIN, 14),
  ],
};

function drawWall(bounds: Rect): SceneNode[] {
  const flutes = splitIntoColumns(bounds, Math.round(bounds.width / 11));
  return [
    drawLitGround(bounds, "#BFDDD6", "#6FA3A3"),
    ...flutes.map((flute) =>
      fillRect(
        flute,
        createHorizontalGradient(flute, [
          "#0A30382A",
          [0.3, "#FFFFFF2A"],
          "#0A30380C",
        ]),
      ),
    ),
  ];
}

function drawBakeliteShelf(shelf: Rect): SceneNode[] {
  const edge = 11 / shelf.height;
  return [
    fillRect(
      shelf,
      createVerticalGradient(shelf, [
        "#24130C",
        [edge * 0.85, "#57301C"],
        [edge, "#B98A66"],
        [edge * 1.2, "#2C160D"],
        "#130906",
      ]),
      0,
      createDropShadows(3, 0.5),
    ),
  ];
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, rows, caption, shape } = stage;
  const shelves = rows.map((row, index) =>
    createBand(
      bounds,
      getBottom(row) - 4,
      index === rows.length - 1 ? getBottom(bounds) : getBottom(row) + 16,
    ),
  );
  return [
    ...drawWall(bounds),
    ...shelves.flatMap(drawBakeliteShelf),
    ...drawSeparatorLamps(stage, GLOW),
    ...(shape === "banner"
      ? [fillRect(caption, "#24130C", 6, createDropShadows(2))]
      : []),
  ];
}

/** One tube whose filament is strung in a zigzag. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const drawZigzag = (tube: Rect) => {
    const points = createRange(7).map((index) =>
      getRectPoint(insetRect(getBox(tube), -3, 0), index / 6, 1 - (index % 2)),
    );
    return [
      ...drawUprightGlow(createEnvelope(tube), tube, GLOW.halo),
      ...drawGlowingPath(createLinePath(...points), GLOW, 1.5),
    ];
  };
  return [
    ...drawWall(bounds),
    drawLightPool(createPoint(100, 290), 130, "#FFF0B8", 0.6),
    ...drawBakeliteShelf(createBand(bounds, 368)),
    drawWholeTube(TUBE_ART, createRect(58, 204, 84, 168), drawZigzag),
  ];
}

function drawLockTube(tube: Rect, digit: string): SceneNode[] {
  const box = insetRect(tube, 13, tube.height * 0.14);
  return [
    strokePath(createSegmentLines("8", box, 4), withAlpha(WHITE, 0.16), 2),
    drawDots(listSegments("8", box, 0).flat(), withAlpha(WHITE, 0.5), 4),
    strokePath(createSegmentLines(digit, box, 6), WHITE, 6, ROUND_STROKE),
  ];
}

export const numitronFace = defineNixieFace({
  backgroundColour: "#24130C",
  plans: PLANS,
  gapFraction: 0.06,
  caption: {
    font: "Oswald-Medium",
    size: 11.5,
    colour: "#F6DFA6",
    letterSpacing: 1.8,
  },
  tubeArt: TUBE_ART,
  drawBackground,
  lock: { drawLockTube },
  drawWallpaper,
});
