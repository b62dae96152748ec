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
  createRect,
  getCenter,
  getRight,
  insetRect,
  offsetRect,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import { drawBezel, METALS } from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import {
  createFontNumerals,
  createTimeLayers,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import { composeStripLock } from "./parts/lockLayouts";
import {
  createLinearTickPath,
  drawKnob,
  drawLinearLabels,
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
    opening: { x: 13, y: 22, width: 144, height: 56 },
    counter: { x: 29, y: 98, width: 112, height: 38 },
    caption: { x: 24, y: 154, width: 122 },
  },
  wide: {
    opening: { x: 20, y: 19, width: 324, height: 64 },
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
    opening.x + 13,
    opening.y + opening.height * 0.53,
    opening.width - 26,
    opening.height * 0.32,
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

function drawSpeedometer(opening: Rect, labels: string[]): SceneNode[] {
  const slot = getSlot(opening);
  const radius = opening.height * 0.24;
  const tickRow = { ...slot, y: slot.y - 7, height: 5.5 };
  const labelY = opening.y + opening.height * 0.23;
  return [
    ...drawSurround(opening, radius, 5, METALS.chrome),
    ...drawWindow(
      opening,
      radius,
      createVerticalGradient(opening, ["#0C1112", "#232B2C"]),
      [
        strokePath(
          createLinearTickPath(
            { ...tickRow, y: tickRow.y + 2.5, height: 3 },
            24,
          ),
          IVORY,
          0.6,
        ),
        strokePath(
          createLinearTickPath(tickRow, labels.length - 1),
          IVORY,
          1.4,
        ),
        ...drawLinearLabels(
          labels,
          createPoint(slot.x, labelY),
          createPoint(getRight(slot), labelY),
          {
            font: "Jost-Medium",
            size: opening.width > 200 ? 15 : 12.5,
            fill: IVORY,
          },
        ),
        fillRect(insetRect(slot, -1), BLACK, 1.5),
        fillRect(
          slot,
          createVerticalGradient(slot, [
            "#15191A",
            [0.35, "#4A5254"],
            "#101314",
          ]),
        ),
      ],
    ),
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
  const opening = createRect(14, 246, 172, 58);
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
