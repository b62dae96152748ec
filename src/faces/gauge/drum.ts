/** Drum: a ribbon speedometer in a turquoise dashboard. The ribbon crosses its window once a day, changing colour. */
import { toHour12 } from "../../core/time/formatting";
import { createCaptionRow } from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import {
  BLACK,
  darkenColour,
  lightenColour,
  mixColours,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  drawGlassReflection,
  drawInnerShadow,
  drawLightPool,
} from "../primitives/lighting";
import {
  createPolishedGradient,
  drawBezel,
  METALS,
} from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import { createLinePath, formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import {
  createFontNumerals,
  createTimeLayers,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import { composeStripLock } from "./parts/lockLayouts";
import {
  createLinearTickPath,
  drawKnob,
  drawSurround,
  drawWindow,
} from "./parts/panel";
import { getFractionOfDay, listScaleLabels } from "./parts/readings";

const FONT = "Jost-Bold";
const IVORY = "#FBF3DC";
const INK = "#12302F";
/** At 0, 6, 12, 18 and 24 hours. */
const RIBBON_COLOURS = ["#5A7BFF", "#2FD37A", "#FFD230", "#FF7A1F", "#F0263C"];
const PLANS = {
  small: {
    opening: { x: 12, y: 23, width: 146, height: 60 },
    counter: { x: 29, y: 101, width: 112, height: 38 },
    caption: { x: 24, y: 155, width: 122 },
  },
  wide: {
    opening: { x: 20, y: 21, width: 324, height: 66 },
    counter: { x: 116, y: 102, width: 132, height: 42 },
    caption: { x: 116, y: 159, width: 132 },
  },
  tall: {
    opening: { x: 13, y: 56, width: 144, height: 76 },
    counter: { x: 35, y: 168, width: 100, height: 124 },
    caption: { x: 24, y: 322, width: 122 },
  },
};

function getRibbonColour(hour: number): Colour {
  const index = Math.floor(hour / 6);
  return mixColours(
    RIBBON_COLOURS[index],
    RIBBON_COLOURS[index + 1],
    (hour % 6) / 6,
  );
}

function getSlot(opening: Rect): Rect {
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

function drawDashboard(bounds: Rect, ribbedBand: Rect): SceneNode[] {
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

function drawSpeedometer(opening: Rect, labels: string[]): SceneNode[] {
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
function createRibbonPath(ribbon: Rect): string {
  return formatPath`M${ribbon.x - 3} ${ribbon.y}H${getRight(ribbon)}l${-ribbon.height * 0.4} ${ribbon.height}H${ribbon.x - 3}Z`;
}

function drawRibbon(ribbon: Rect, colour: Colour): SceneNode[] {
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

function createRibbonLayer(
  { stage, input }: ClockContext,
  slot: Rect,
  colour: Colour,
  draw: (ribbon: Rect) => SceneNode[],
): Layer {
  const offset = slot.width * (getFractionOfDay(input.localDateTime) - 1);
  return stage.createSprite(
    `ribbon-${colour}`,
    offsetRect(slot, offset, 0),
    draw,
    { clip: slot, motion: { type: "slide", id: "ribbon" } },
  );
}

function listHourLabels(hour24: boolean, intervalCount: number): string[] {
  return listScaleLabels(24, intervalCount).map((label) =>
    hour24 ? label : String(toHour12(Number(label))),
  );
}

function drawCounter(counter: Rect): SceneNode[] {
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

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { opening, counter, caption } = PLANS[layout];
  const colour = getRibbonColour(input.localDateTime.hour);
  const drawKnobs = () =>
    [58, 306].flatMap((x) => [
      ...drawBezel(createPoint(x, 123), 22, 8, METALS.chrome),
      ...drawKnob(
        createPoint(x, 123),
        15,
        { highlight: WHITE, base: "#EFE4C6", shade: "#A99B74" },
        x,
      ),
    ]);
  return [
    stage.createBackground(`dashboard-${input.hour24}`, () => [
      ...drawDashboard(
        stage.bounds,
        insetRect(counter, 0, counter.height * 0.1),
      ),
      ...drawSpeedometer(
        opening,
        listHourLabels(input.hour24, layout === "wide" ? 8 : 4),
      ),
      ...drawCounter(counter),
      ...(layout === "wide" ? drawKnobs() : []),
    ]),
    createRibbonLayer(context, getSlot(opening), colour, (ribbon) =>
      drawRibbon(ribbon, colour),
    ),
    createTimeLayers(context, createFontNumerals(FONT, { fill: INK }), {
      frame: insetRect(counter, 9, layout === "tall" ? 13 : 7),
      rowGapRatio: layout === "tall" ? 0.25 : undefined,
    }),
    createCaptionRow(context, caption, caption.width, {
      font: FONT,
      fill: INK,
      letterSpacing: 0.6,
    }),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  return composeStripLock(
    context,
    createFontNumerals(FONT, { fill: WHITE }),
    FONT,
    (frame) => {
      const slot = {
        ...insetRect(frame, 2),
        y: getCenter(frame).y - 2,
        height: frame.height / 2,
      };
      return [
        context.stage.createLayer("scale", frame, () => [
          fillRect(slot, withAlpha(WHITE, 0.25)),
          strokePath(
            createLinearTickPath(
              { ...slot, y: slot.y - 6, height: 4 },
              frame.width > 100 ? 24 : 12,
            ) + createLinearTickPath({ ...slot, y: slot.y - 10, height: 8 }, 4),
            WHITE,
            1.2,
          ),
        ]),
        createRibbonLayer(context, slot, WHITE, (ribbon) => [
          fillPath(createRibbonPath(ribbon), WHITE),
        ]),
      ];
    },
  );
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const opening = createRect(14, 246, 172, 66);
  const slot = getSlot(opening);
  return [
    ...drawDashboard(bounds, createRect(0, 330, 200, 54)),
    ...drawSpeedometer(opening, listHourLabels(true, 4)),
    fillRect(slot, createHorizontalGradient(slot, RIBBON_COLOURS)),
    fillRect(
      slot,
      createVerticalGradient(slot, [
        "#00000050",
        [0.1, "#00000000"],
        [0.1, "#FFFFFF00"],
        [0.28, "#FFFFFF70"],
        [0.5, "#FFFFFF00"],
        [0.5, "#00000000"],
        "#00000080",
      ]),
    ),
  ];
}

export const drumFace = defineClockFace({
  fallbackColours: { background: "#8FDDD3", foreground: INK },
  composeClock,
  composeLock,
  drawWallpaper,
});
