/** Drum's dashboard, speedometer and ribbon. */
import {
  BLACK,
  darkenColour,
  lightenColour,
  WHITE,
} from "../../primitives/colours";
import {
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  splitIntoRows,
} from "../../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  drawGlassReflection,
  drawInnerShadow,
  drawLightPool,
} from "../../primitives/lighting";
import { createPolishedGradient, METALS } from "../../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../../primitives/nodes";
import { createLinePath, formatPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import type { Colour, Rect, SceneNode } from "../../scene";
import { drawSurround, drawWindow } from "./panel";

const IVORY = "#FBF3DC";
/** At 0, 6, 12, 18 and 24 hours. */
export const RIBBON_COLOURS = [
  "#5A7BFF",
  "#2FD37A",
  "#FFD230",
  "#FF7A1F",
  "#F0263C",
];

export function getSlot(opening: Rect): Rect {
  return createRect(
    opening.x + 17,
    opening.y + opening.height * 0.5,
    opening.width - 34,
    opening.height * 0.5 - 9,
  );
}

function drawChromeRib(rib: Rect): SceneNode {
  return fillRect(
    rib,
    createVerticalGradient(rib, [
      WHITE,
      [0.45, "#C4CCD2"],
      [0.55, "#4B545C"],
      "#DDE3E7",
    ]),
    0,
    createDropShadows(0.9, 0.45),
  );
}

export function drawDashboard(bounds: Rect, ribbedBand: Rect): SceneNode[] {
  const band = { ...bounds, y: ribbedBand.y, height: ribbedBand.height };
  return [
    fillRect(
      bounds,
      createVerticalGradient(bounds, [
        "#B4EDE4",
        [0.12, "#6CCBC1"],
        [0.55, "#4FB5AD"],
        [0.6, "#8FDDD3"],
        "#74CBC2",
      ]),
    ),
    fillRect(band, "#1D5B58"),
    ...splitIntoRows(band, Math.round(band.height / 6), 2.4).map(drawChromeRib),
  ];
}

/** A hood that arches over the scale and flares towards its top corners. */
function createHoodPath(opening: Rect): string {
  const { x, y, height } = opening;
  const [right, bottom] = [getRight(opening), getBottom(opening)];
  return formatPath`M${x + 6} ${y}Q${getCenter(opening).x} ${y - height * 0.26} ${right - 6} ${y}q8 1.5 6.5 9L${right - 5} ${bottom - 8}q-1.5 8 -10 8H${x + 15}q-8.5 0 -10 -8L${x - 0.5} ${y + 9}q-1.5 -7.5 6.5 -9Z`;
}

/** Ticks and numerals lean outwards, as if they radiated from a pivot far below. */
function drawFanScale(opening: Rect, labels: string[]): SceneNode[] {
  const slot = getSlot(opening);
  const getFanPoint = (fraction: number, rise: number) =>
    offsetPoint(
      getRectPoint(slot, fraction, 0),
      (fraction - 0.5) * rise * 0.5,
      -rise,
    );
  const createTicks = (count: number, length: number) =>
    createRange(count + 1)
      .map((index) =>
        createLinePath(
          getFanPoint(index / count, 2),
          getFanPoint(index / count, length),
        ),
      )
      .join("");
  const size = opening.width > 200 ? 16 : 13;
  return [
    strokePath(createTicks(24, 5.5), IVORY, 0.6),
    strokePath(createTicks(labels.length - 1, 8.5), IVORY, 1.4),
    ...labels.map((label, index) => {
      const fraction = index / (labels.length - 1);
      const anchor = getFanPoint(
        fraction,
        10 + size * 0.55 + 4 * Math.sin(Math.PI * fraction),
      );
      return rotateNodes(anchor, (fraction - 0.5) * 20, [
        drawLabel(label, anchor, { font: "Jost-Medium", size, fill: IVORY }),
      ]);
    }),
  ];
}

export function drawSpeedometer(opening: Rect, labels: string[]): SceneNode[] {
  const slot = getSlot(opening);
  const hood = createHoodPath(opening);
  const hoodBounds = insetRect(opening, -4, -12);
  const colourKey = { ...slot, y: getBottom(slot) + 3, height: 1.6 };
  return [
    strokePath(hood, createPolishedGradient(hoodBounds, METALS.chrome), 9, {
      join: "round",
      shadows: createDropShadows(3.5, 0.5),
    }),
    strokePath(
      hood,
      createVerticalGradient(hoodBounds, ["#30363C", "#8B939A", WHITE]),
      3.4,
      { join: "round" },
    ),
    fillPath(hood, createVerticalGradient(opening, ["#090E0F", "#1E2A2B"])),
    clipNodes(
      hood,
      [0.2, 0.5, 0.8].map((fraction) =>
        drawLightPool(
          getRectPoint(opening, fraction, 0),
          opening.height * 0.8,
          "#6BFFD9",
          0.14,
        ),
      ),
    ),
    ...drawFanScale(opening, labels),
    fillRect(insetRect(slot, -1), BLACK, 1.5),
    fillRect(
      slot,
      createVerticalGradient(slot, ["#15191A", [0.35, "#4A5254"], "#101314"]),
    ),
    fillRect(colourKey, createHorizontalGradient(colourKey, RIBBON_COLOURS)),
    drawInnerShadow(hood, hoodBounds, 2.5),
    drawGlassReflection(hood, hoodBounds, 0.16),
  ];
}

/** The ribbon is a helix on a drum, so its leading edge slants. That edge crosses the scale at the right of `ribbon`. */
export function createRibbonPath(ribbon: Rect): string {
  return formatPath`M${ribbon.x - 3} ${ribbon.y}H${getRight(ribbon)}l${-ribbon.height * 0.4} ${ribbon.height}H${ribbon.x - 3}Z`;
}

export function drawRibbon(ribbon: Rect, colour: Colour): SceneNode[] {
  return [
    fillPath(
      createRibbonPath(ribbon),
      createVerticalGradient(ribbon, [
        darkenColour(colour, 0.3),
        [0.28, lightenColour(colour, 0.5)],
        [0.5, colour],
        darkenColour(colour, 0.5),
      ]),
    ),
  ];
}

export function drawCounter(counter: Rect): SceneNode[] {
  return [
    ...drawSurround(counter, 8, 3.5, METALS.chrome),
    ...drawWindow(
      counter,
      8,
      createVerticalGradient(counter, [
        "#D9CCA6",
        [0.35, "#FFFBEC"],
        [0.7, IVORY],
        "#CDBF96",
      ]),
    ),
  ];
}
