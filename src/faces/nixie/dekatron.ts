/** Dekatron: two ring counters whose glow travels from pin to pin inside numbered bezels. */
import { padTwoDigits, toHour12 } from "../../core/time/formatting";
import type { PanelPlans } from "../composition/panelStage";
import type { FaceInput } from "../FaceInput";
import {
  createCenteredRect,
  createPoint,
  createRange,
  getCenter,
  getPolarPoint,
  insetRect,
  listCorners,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../primitives/gradients";
import { drawDots } from "../primitives/grids";
import {
  createDropShadows,
  createGlow,
  createShadow,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import {
  createTurnedGradient,
  drawBezel,
  drawScrew,
  METALS,
} from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import { drawDialLabels } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Layer, Point, Rect, SceneNode } from "../scene";
import type { GlowColours } from "./parts/cathodes";
import { drawGlowingPath, drawLitCathode } from "./parts/cathodes";
import type { NixieStage, TubeArt } from "./parts/defineNixieFace";
import { defineNixieFace } from "./parts/defineNixieFace";
import { composeDekatronLock } from "./parts/dekatronLock";

const FONT = "BarlowCondensed-SemiBold";
const GLOW: GlowColours = {
  core: "#FFF0FA",
  sheath: "#FF8AD8",
  halo: "#C62BFF",
};
const IVORY_STOPS = ["#FBF5E4", "#CFC4A8"];
/** The radius of a bezel in the units that a counter is drawn in. */
const COUNTER_RADIUS = 70;
const PIN_RADIUS = 46;
/** The width of a counter's readout in those units. */
const READOUT_WIDTH = 68;

/** The panels are the readouts, each at the centre of its counter. */
const PLANS: PanelPlans = {
  square: {
    hours: [26, 31, 53, 43],
    minutes: [91, 96],
    caption: [7, 108, 60, 53],
  },
  large: {
    hours: [29.5, 34, 44, 35],
    minutes: [96.5, 101],
    caption: [8, 106, 60, 54],
  },
  wide: {
    hours: [69, 50, 66, 50],
    minutes: [229, 50],
    caption: [82, 151, 200, 13],
  },
  tall: {
    hours: [50, 57, 70, 52],
    minutes: [50, 206],
    caption: [22, 314, 126, 14],
  },
  banner: {
    hours: [62, 43, 60, 44],
    minutes: [204, 43],
    caption: [338, 28, 112, 74],
  },
};

function getBox(tube: Rect): Rect {
  return insetRect(tube, 9, 9);
}

const TUBE_ART: TubeArt = {
  drawRear: () => [],
  drawLit: (tube, digit) => drawLitCathode(digit, getBox(tube), GLOW, 6.8),
};

function listPins(pinCount: number): Point[] {
  return createRange(pinCount).map((index) =>
    getPolarPoint(ORIGIN, PIN_RADIUS, (index * 360) / pinCount),
  );
}

/** The ivory scale around a counter. */
function drawScale(labels: string[]): SceneNode[] {
  const bezel = createCenteredRect(ORIGIN, 2 * COUNTER_RADIUS);
  return [
    fillCircle(
      ORIGIN,
      COUNTER_RADIUS,
      createDiagonalGradient(bezel, IVORY_STOPS),
      createDropShadows(4, 0.6),
    ),
    ...drawBezel(ORIGIN, COUNTER_RADIUS + 1, 2.6, METALS.chrome),
    ...drawDialLabels(labels, ORIGIN, 61.3, {
      font: FONT,
      size: 11.5,
      fill: "#1B1720",
    }),
    drawDots(
      createRange(12).map((index) =>
        getPolarPoint(ORIGIN, 61.3, 15 + index * 30),
      ),
      "#A0308A",
      1.6,
    ),
  ];
}

/** Takes the place of the scale on a small widget, where its numbers could not be read. */
function drawNarrowScale(): SceneNode[] {
  return [
    fillCircle(
      ORIGIN,
      58.5,
      createDiagonalGradient(createCenteredRect(ORIGIN, 117), IVORY_STOPS),
      createDropShadows(4, 0.6),
    ),
    strokePath(createTickPath(ORIGIN, 54, 58.5, { count: 12 }), "#1B1720", 1.6),
  ];
}

/** The end of a counting tube, centred on the origin. */
function drawTube(pinCount: number): SceneNode[] {
  return [
    fillCircle(
      ORIGIN,
      53,
      createRadialGradient(ORIGIN, 53, [
        "#230C33",
        [0.75, "#0E0716"],
        "#1F1728",
      ]),
    ),
    strokeCircle(ORIGIN, 41.5, "#8D839966", 0.7),
    strokePath(
      createTickPath(ORIGIN, PIN_RADIUS, 52, { count: pinCount }),
      "#6E667A",
      0.5,
    ),
    drawDots(listPins(pinCount), "#B5ADBE", pinCount > 30 ? 1.8 : 2.4),
    ...drawBezel(ORIGIN, 54.5, 2.6, METALS.gunmetal),
    fillPath("M-40-6A41 41 0 0 1 6-40A62 62 0 0 0-40-6Z", "#FFFFFF26"),
  ];
}

/** The glow on the pin at 12 o'clock, and the afterglow on the pins before it. */
function drawTravellingGlow(stepDegrees: number): SceneNode[] {
  const pin = createPoint(0, -PIN_RADIUS);
  return [
    ...[1, 2].map((count) =>
      drawLightPool(
        getPolarPoint(ORIGIN, PIN_RADIUS, -count * stepDegrees),
        5,
        GLOW.sheath,
        0.7 / count,
      ),
    ),
    drawLightPool(pin, 17, GLOW.halo, 0.85),
    ...drawGlowingPath(formatPath`M0 ${pin.y - 1.5}v3`, GLOW, 5),
  ];
}

function translateToCounter(readout: Rect, nodes: SceneNode[]): SceneNode {
  return translateNodes(
    getCenter(readout),
    nodes,
    readout.width / READOUT_WIDTH,
  );
}

function createIndicators(
  { localDateTime: { hour, minute } }: FaceInput,
  stage: NixieStage,
): Layer[] {
  return stage.panels.map((readout, index) => {
    const pivot = getCenter(readout);
    const scale = readout.width / READOUT_WIDTH;
    const frame = createCenteredRect(
      offsetPoint(pivot, 0, -PIN_RADIUS * scale),
      60 * scale,
      38 * scale,
    );
    return stage.createLayer(
      `glow-${index}`,
      frame,
      () => [
        translateToCounter(readout, drawTravellingGlow(index === 0 ? 10 : 6)),
      ],
      {
        rotation: {
          degrees: index === 0 ? (hour % 12) * 30 : minute * 6,
          pivot,
        },
        motion: { type: "spring", id: `glow-${index}` },
      },
    );
  });
}

function drawPanel(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#4A5A72", "#1B2230"),
    drawSpeckles(bounds, {
      colour: "#FFFFFF0D",
      count: 1500,
      width: 2.4,
      seed: 1,
    }),
    drawSpeckles(bounds, {
      colour: "#0000001A",
      count: 1500,
      width: 2,
      seed: 2,
    }),
  ];
}

function drawBackground({
  bounds,
  panels,
  caption,
  display,
  shape,
  isLarge,
}: NixieStage): SceneNode[] {
  const hourLabels = createRange(12).map((index) => String(toHour12(index)));
  const minuteLabels = createRange(12).map((index) => padTwoDigits(index * 5));
  const drawCounter = (labels: string[], pinCount: number) => [
    ...(shape === "square" && !isLarge ? drawNarrowScale() : drawScale(labels)),
    ...drawTube(pinCount),
  ];
  const screws =
    shape === "square"
      ? [createPoint(152, 18)]
      : listCorners(insetRect(bounds, 14));
  const lamp = shape === "square" ? createPoint(130, 42) : getCenter(display);
  return [
    ...drawPanel(bounds),
    ...screws.flatMap((center, index) =>
      drawScrew(center, 3.4, METALS.steel, index * 50),
    ),
    fillRect(
      insetRect(caption, shape === "square" ? 3 : -5, -1),
      "#12101A",
      3,
      [createShadow("#FFFFFF40", 0.5, 0, 0.7)],
    ),
    ...(shape === "tall"
      ? []
      : [
          fillCircle(lamp, 5, createTurnedGradient(lamp, METALS.chrome)),
          fillCircle(
            lamp,
            3.4,
            createRadialGradient(lamp, 3.4, Object.values(GLOW)),
            createGlow(GLOW.halo, 8),
          ),
        ]),
    translateToCounter(panels[0], drawCounter(hourLabels, 36)),
    translateToCounter(panels[1], drawCounter(minuteLabels, 60)),
  ];
}

/** A counter running too fast to read, so that every pin glows. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const glows = listPins(30).map((pin, index) =>
    drawLightPool(
      pin,
      5 + index * 0.25,
      index > 20 ? GLOW.sheath : GLOW.halo,
      0.2 + index / 36,
    ),
  );
  return [
    ...drawPanel(bounds),
    translateNodes(
      createPoint(100, 296),
      [
        ...drawScale([]),
        ...drawTube(30),
        drawLightPool(ORIGIN, 52, GLOW.halo, 0.4),
        fillCircle(ORIGIN, 22, createTurnedGradient(ORIGIN, METALS.gunmetal)),
        ...glows,
        ...drawTravellingGlow(12),
      ],
      1.2,
    ),
  ];
}

export const dekatronFace = defineNixieFace({
  backgroundColour: "#2B3547",
  plans: PLANS,
  gapFraction: 0.02,
  isHourCentered: true,
  caption: {
    font: FONT,
    size: 12,
    colour: "#F1EADB",
    letterSpacing: 1.2,
    secondsColour: GLOW.sheath,
  },
  tubeArt: TUBE_ART,
  drawBackground,
  createIndicators,
  lock: composeDekatronLock,
  drawWallpaper,
});
