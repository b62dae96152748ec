/** Edge Lit: stacks of acrylic plates, each engraved with one numeral and lit from its foot. */
import type { PanelPlans } from "../composition/panelStage";
import type { FontName } from "../fonts";
import { getSizeForCapHeight } from "../fonts";
import {
  lightenColour,
  mixColours,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawDots } from "../primitives/grids";
import {
  createDropShadows,
  createGlow,
  createShadow,
  drawGlassReflection,
} from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { TextStyle } from "../primitives/text";
import { drawLabel } from "../primitives/text";
import type { Point, Rect, SceneNode } from "../scene";
import { drawSpill } from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace } from "./parts/defineNixieFace";

const LIGHT = "#FF3D8B";
const PLATE_COUNT = 5;
const PLATE_STEP: Point = { x: 1.7, y: -2.2 };

const PLANS: PanelPlans = {
  square: {
    hours: [7, 28, 73, 94],
    minutes: [91, 28],
    caption: [18, 140, 134, 15],
  },
  large: {
    hours: [7, 11, 73, 110],
    minutes: [91, 11],
    caption: [18, 133, 134, 11],
    week: [15, 148, 140, 16],
  },
  wide: {
    hours: [26, 12, 148, 120],
    minutes: [192, 12],
    caption: [70, 146, 224, 14],
  },
  tall: {
    hours: [16, 18, 138, 120],
    minutes: [16, 174],
    caption: [18, 310, 134, 15],
  },
  banner: {
    hours: [22, 6, 134, 106],
    minutes: [172, 6],
    caption: [340, 22, 120, 80],
  },
};

/** Plate 0 is at the front. */
function getPlate(tube: Rect, depth: number): Rect {
  return offsetRect(
    createRect(0, 9, 53, tube.height - 9),
    depth * PLATE_STEP.x,
    depth * PLATE_STEP.y,
  );
}

function createPlatePath(plate: Rect): string {
  return createRectPath(plate, [4, 4, 0, 0]);
}

function drawEngraving(
  digit: string,
  plate: Rect,
  style: Pick<TextStyle, "fill" | "shadows">,
  font: FontName = "Jost-Light",
): SceneNode {
  const size = getSizeForCapHeight(font, 50);
  const stretch = Math.min(1.6, (plate.height * 0.68) / 50);
  return translateNodes(
    getCenter(plate),
    [drawLabel(digit, ORIGIN, { ...style, font, size })],
    1,
    stretch,
  );
}

function drawLitPlate(plate: Rect): SceneNode[] {
  return [
    fillPath(
      createPlatePath(plate),
      createVerticalGradient(plate, [
        withAlpha(LIGHT, 0.05),
        [0.7, withAlpha(LIGHT, 0.12)],
        withAlpha(LIGHT, 0.6),
      ]),
    ),
    strokePath(
      createPlatePath(plate),
      createVerticalGradient(plate, [
        "#FFC2DB",
        [0.1, withAlpha(LIGHT, 0.6)],
        "#FF8DB9",
      ]),
      0.9,
      { shadows: [createShadow(withAlpha(LIGHT, 0.9), 4)] },
    ),
    ...[0.28, 0.72].map((fractionX) =>
      drawSpill(
        createCenteredRect(getRectPoint(plate, fractionX, 0.98), 26, 20),
        "#FFD5E6",
        0.85,
      ),
    ),
  ];
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) =>
    createRange(PLATE_COUNT).flatMap((index) => {
      const plate = getPlate(tube, PLATE_COUNT - 1 - index);
      return [
        fillPath(createPlatePath(plate), "#0A03122A"),
        drawEngraving("83502"[index], plate, { fill: "#E3D5FF0E" }),
        strokePath(
          createPlatePath(plate),
          createDiagonalGradient(plate, ["#E3D5FF77", "#E3D5FF22"]),
          0.55,
        ),
      ];
    }),
  drawLit: (tube, digit) => {
    const plate = getPlate(tube, Number(digit) % PLATE_COUNT);
    return [
      drawSpill(insetRect(tube, -12), LIGHT, 0.16),
      ...drawLitPlate(plate),
      drawEngraving(digit, getPlate(tube, 1), {
        fill: "#FFF0F6",
        shadows: [
          createShadow(LIGHT, 10),
          createShadow(LIGHT, 3),
          createShadow("#FFB0CE", 1),
        ],
      }),
    ];
  },
  drawFront: (tube) => {
    const holder = createRect(-1.5, tube.height - 4, 56, 8);
    return [
      drawGlassReflection(createPlatePath(getPlate(tube, 0)), tube, 0.1),
      fillPath(
        formatPath`M${getRight(holder)} ${holder.y}l7.5-9.5v8l-7.5 9.5Z`,
        "#2A1D33",
      ),
      fillRect(
        holder,
        createVerticalGradient(holder, [
          "#F2B5CF",
          [0.14, "#54405F"],
          "#1B1222",
        ]),
        0.8,
      ),
      drawDots(
        [0.1, 0.9].map((fractionX) => getRectPoint(holder, fractionX, 0.55)),
        "#B9AEC4",
        2.4,
      ),
    ];
  },
};

function drawRoom(bounds: Rect): SceneNode {
  return fillRect(
    bounds,
    createVerticalGradient(bounds, ["#120826", [0.7, "#35104A"], "#5A1450"]),
  );
}

function drawLedge(ledge: Rect): SceneNode[] {
  const edge = 17 / ledge.height;
  return [
    fillRect(
      ledge,
      createVerticalGradient(ledge, [
        "#1C0C26",
        [edge * 0.95, "#5C1A48"],
        [edge, "#F08DB8"],
        [edge * 1.06, "#150A1D"],
        "#07030B",
      ]),
      0,
      createDropShadows(3, 0.5),
    ),
  ];
}

function drawBackground({ bounds, rows, display }: NixieStage): SceneNode[] {
  const lamps =
    rows.length === 1
      ? [0.42, 0.66].map((fractionY) => getRectPoint(display, 0.497, fractionY))
      : [];
  return [
    drawRoom(bounds),
    ...lamps.map((lamp) =>
      fillCircle(
        lamp,
        display.width * 0.01,
        "#FFF0F6",
        createGlow(LIGHT, 5, 1),
      ),
    ),
    ...rows.flatMap((row, index) =>
      drawLedge(
        createBand(
          bounds,
          getBottom(row) - 9,
          index === rows.length - 1 ? getBottom(bounds) : getBottom(row) + 18,
        ),
      ),
    ),
  ];
}

/** Plates that step back, each engraved with a wider ring. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const plates = createRange(7).flatMap((index) => {
    const depth = 6 - index;
    const plate = createRect(26 + depth * 6, 232 - depth * 6, 112, 150);
    const colour = mixColours(LIGHT, "#6A5CFF", depth / 6);
    return [
      fillPath(
        createPlatePath(plate),
        createVerticalGradient(plate, [
          withAlpha(colour, 0.02),
          [0.75, withAlpha(colour, 0.05)],
          withAlpha(colour, 0.4),
        ]),
      ),
      strokePath(
        createPlatePath(plate),
        withAlpha(lightenColour(colour, 0.4), 0.7),
        0.6,
      ),
      strokeCircle(
        getRectPoint(plate, 0.5, 0.48),
        44 - depth * 5,
        lightenColour(colour, 0.7),
        1.2,
        { shadows: createGlow(colour, 6, 1) },
      ),
    ];
  });
  return [
    drawRoom(bounds),
    fillRect(createBand(bounds, 340), "#1C0C26"),
    ...drawLedge(createBand(bounds, 374)),
    ...plates,
  ];
}

function drawLockTube(tube: Rect, digit: string): SceneNode[] {
  return [
    ...[4, 2, 0].map((depth) =>
      strokePath(
        createPlatePath(getPlate(tube, depth)),
        withAlpha(WHITE, 0.8 - depth * 0.14),
        1.4,
      ),
    ),
    drawEngraving(digit, getPlate(tube, 0), { fill: WHITE }, "Jost-Medium"),
  ];
}

export const edgeLitFace = defineNixieFace({
  backgroundColour: "#220C38",
  plans: PLANS,
  gapFraction: 0.04,
  caption: {
    font: "Jost-Medium",
    size: 11,
    colour: "#FFC9DF",
    letterSpacing: 1.8,
  },
  tubeArt: TUBE_ART,
  drawBackground,
  lock: { drawLockTube },
  drawWallpaper,
});
