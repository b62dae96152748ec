/** Cobalt: tall, slim tubes with a blue-violet glow, on an underlit aluminium slab. */
import type { PanelPlans } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRulingPath } from "../primitives/grids";
import { createGlow } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import { fillPath, fillRect } from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawBrushMarks } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import type { GlowColours } from "./parts/cathodes";
import {
  createCathodePath,
  drawGlowingPath,
  drawLitCathode,
  drawLockCathode,
  drawSpill,
} from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace, drawWholeTube } from "./parts/defineNixieFace";
import {
  createEnvelopePath,
  drawCollar,
  drawFrontGlass,
  drawMesh,
  drawUprightGlow,
  drawUprightRear,
} from "./parts/glassTube";
import { drawSeparatorLamps } from "./parts/separator";

const GLOW: GlowColours = {
  core: "#F4F2FF",
  sheath: "#9CAAFF",
  halo: "#4448FF",
};
const LAMP_COLOUR = "#1F7BFF";

const PLANS: PanelPlans = {
  square: {
    hours: [15, 10, 65, 114],
    minutes: [90, 10],
    caption: [18, 151, 134, 13],
  },
  wide: {
    hours: [50, 6, 114, 119],
    minutes: [200, 6],
    caption: [70, 152, 224, 12],
  },
  tall: {
    hours: [36, 10, 98, 130],
    minutes: [36, 163],
    caption: [18, 319, 134, 13],
  },
  banner: {
    hours: [62, 4, 92, 101],
    minutes: [180, 4],
    caption: [350, 22, 112, 80],
  },
};

function createEnvelope(tube: Rect): string {
  return createEnvelopePath(tube, 0, 31);
}

function getBox(tube: Rect): Rect {
  return createRect(13, tube.height * 0.2 + 3, 34, tube.height * 0.56);
}

const TUBE_ART: TubeArt = {
  drawRear: (tube) => [
    ...drawUprightRear(createEnvelope(tube), tube, getBox(tube)),
    fillPath(
      createEnvelope(tube),
      createVerticalGradient(tube, [
        withAlpha(LAMP_COLOUR, 0.4),
        [0.14, withAlpha(LAMP_COLOUR, 0)],
        [0.72, withAlpha(LAMP_COLOUR, 0)],
        withAlpha(LAMP_COLOUR, 0.9),
      ]),
    ),
    drawSpill(
      createCenteredRect(getRectPoint(tube, 0.5, 0.98), 56, 22),
      "#BFE3FF",
      0.95,
    ),
  ],
  drawLit: (tube, digit) => [
    ...drawUprightGlow(createEnvelope(tube), tube, GLOW.halo),
    ...drawLitCathode(digit, getBox(tube), GLOW, 5),
  ],
  drawFront: (tube) => {
    const cage = insetRect(getBox(tube), -6);
    return [
      drawMesh(createRulingPath(cage, 3, "horizontal"), createRectPath(cage)),
      ...drawFrontGlass(createEnvelope(tube), tube, 2.5),
      ...drawCollar(tube, METALS.chrome, 4),
    ];
  },
};

function drawNight(bounds: Rect, horizon: number): SceneNode[] {
  const floor = createBand(bounds, horizon);
  return [
    fillRect(
      bounds,
      createVerticalGradient(createBand(bounds, bounds.y, horizon), [
        "#03030F",
        [0.55, "#0A0A33"],
        "#1A1A70",
      ]),
    ),
    fillRect(floor, createVerticalGradient(floor, ["#0A0C36", "#020208"])),
  ];
}

function drawSlab(row: Rect, overhang: number): SceneNode[] {
  const front = createRect(
    row.x - overhang,
    getBottom(row) + 5,
    row.width + 2 * overhang,
    9,
  );
  const lampStrip = createRect(
    front.x + 8,
    getBottom(front),
    front.width - 16,
    1.8,
  );
  return [
    drawSpill(
      createCenteredRect(
        offsetPoint(getCenter(lampStrip), 0, 1),
        front.width * 1.5,
        17,
      ),
      LAMP_COLOUR,
      0.9,
    ),
    fillRect(lampStrip, "#CDE9FF", 0, createGlow(LAMP_COLOUR, 6, 1)),
    fillPath(
      formatPath`M${front}l9-10H${getRight(front) - 9}l9 10Z`,
      createVerticalGradient({ ...front, y: front.y - 10 }, [
        "#3B4280",
        "#A4B0E0",
      ]),
    ),
    fillRect(
      front,
      createHorizontalGradient(front, [
        "#7B84A8",
        [0.22, "#E6EBFA"],
        [0.6, "#9CA5C6"],
        [0.8, "#C3CAE4"],
        "#5C6488",
      ]),
      0.8,
    ),
    drawBrushMarks(front, {
      colour: "#2A305833",
      count: 60,
      width: 0.25,
      seed: 3,
    }),
    fillRect({ ...front, height: 0.7 }, WHITE),
  ];
}

function drawBackground(stage: NixieStage): SceneNode[] {
  const { bounds, rows, display, shape } = stage;
  return [
    ...drawNight(bounds, getBottom(display) + 4),
    ...rows.flatMap((row) =>
      drawSlab(row, shape === "square" ? 10 : shape === "tall" ? 22 : 34),
    ),
    ...drawSeparatorLamps(stage, GLOW),
  ];
}

/** A rank of tubes, each holding one straight discharge. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const drawDischarge = (tube: Rect) => [
    ...drawUprightGlow(createEnvelope(tube), tube, GLOW.halo),
    ...drawGlowingPath(createCathodePath("1", getBox(tube)), GLOW, 5),
  ];
  const row = createRect(22, 190, 156, 180);
  const frames = splitIntoColumns(row, 5, 6).map((column, index) =>
    createBand(column, row.y + [84, 44, 0, 26, 66][index], getBottom(row)),
  );
  return [
    ...drawNight(bounds, 372),
    ...drawSlab(row, 14),
    ...frames.map((frame) => drawWholeTube(TUBE_ART, frame, drawDischarge)),
  ];
}

function drawLockTube(tube: Rect, digit: string): SceneNode[] {
  const slim = insetRect(tube, 5, 0);
  return [
    fillPath(
      createEnvelopePath(slim, 0, 26),
      createVerticalGradient(tube, [
        withAlpha(WHITE, 0.08),
        [0.7, withAlpha(WHITE, 0.16)],
        withAlpha(WHITE, 0.6),
      ]),
    ),
    fillRect(createRect(2, tube.height + 1, 56, 3), WHITE),
    drawLockCathode(
      digit,
      createCenteredRect(getCenter(tube), 28, tube.height * 0.68),
      5.5,
    ),
  ];
}

export const cobaltFace = defineNixieFace({
  backgroundColour: "#080826",
  plans: PLANS,
  gapFraction: 0.1,
  caption: {
    font: "Inter-Medium",
    size: 10,
    colour: "#DCE4FF",
    letterSpacing: 2,
  },
  tubeArt: TUBE_ART,
  drawBackground,
  lock: { drawLockTube },
  drawWallpaper,
});
