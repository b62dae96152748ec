/** Numitron: incandescent filament segments in flat-topped tubes, on porcelain sockets. */
import type { ClockPlans } from "../primitives/clockStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { createEllipsePath, createLinePath } from "../primitives/paths";
import {
  createBand,
  createRulingPath,
  drawDots,
} from "../primitives/surfaceLayout";
import type { Colour, Rect, SceneNode } from "../scene";
import type { GlowColours } from "./parts/cathodes";
import { drawGlowingPath } from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import {
  createEnvelopePath,
  drawCollar,
  drawFrontGlass,
  drawRearGlass,
  drawUprightGlow,
} from "./parts/glassTube";
import { createSegmentLines, listSegments } from "./parts/segments";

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

const PLANS: ClockPlans = {
  square: {
    hours: [11, 32, 70, 90],
    minutes: [89, 32],
    caption: [20, 143, 130, 15],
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
    27,
    Math.min(tube.height - 56, 70),
  );
}

/** A coil of `path`, drawn as a close dash across a thin wire. */
function drawCoil(path: string, colour: Colour): SceneNode {
  return strokePath(path, colour, 2.1, { dash: [0.55, 0.55] });
}

function drawFilaments(path: string): SceneNode[] {
  return [...drawGlowingPath(path, GLOW, 3.2), drawCoil(path, GLOW.core)];
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) => {
    const plate = insetRect(getBox(tube), -10, -9);
    return [
      fillPath(createEnvelope(tube), "#4A3A2255", [
        createShadow("#2A1A0866", 9, 9, 2),
      ]),
      drawRearGlass(createEnvelope(tube), tube, 0.35),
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
    ...drawUprightGlow(createEnvelope(tube), tube, GLOW.halo),
    ...drawFilaments(createSegmentLines(digit, getBox(tube), 3.4)),
  ],
  drawFront: (tube) => [
    drawDots(listSegments("8", getBox(tube), 1.2).flat(), "#8D8578", 1.5),
    ...drawFrontGlass(createEnvelope(tube), tube, 5).slice(0, -2),
    ...drawCollar(tube, PORCELAIN, 14),
  ],
};

function drawWall(bounds: Rect): SceneNode[] {
  const flutes = splitIntoColumns(bounds, Math.round(bounds.width / 11));
  return [
    drawLitGround(bounds, "#E9C869", "#B9832A"),
    ...flutes.map((flute) =>
      fillRect(
        flute,
        createHorizontalGradient(flute, [
          "#5A350833",
          [0.3, "#FFF3C422"],
          "#5A350811",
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

function drawBackground({
  bounds,
  rows,
  caption,
  shape,
}: NixieStage): SceneNode[] {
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
  gapFraction: 0.08,
  caption: {
    font: "Oswald-Medium",
    size: 11.5,
    colour: "#F6DFA6",
    letterSpacing: 1.8,
  },
  tubeArt: TUBE_ART,
  drawBackground,
  drawLockTube,
  drawWallpaper,
});
