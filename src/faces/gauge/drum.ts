/** Drum: a ribbon speedometer in a turquoise dashboard. The ribbon crosses its window once a day, changing colour. */
import { toHour12 } from "../../core/time/formatting";
import { getFractionOfDay } from "../../core/time/timeOfDay";
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { mixColours, WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getCenter,
  insetRect,
  offsetRect,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawBezel, METALS } from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import {
  createRibbonPath,
  drawCounter,
  drawDashboard,
  drawRibbon,
  drawSpeedometer,
  getSlot,
  RIBBON_COLOURS,
} from "./parts/drumArt";
import { composeStripLock } from "./parts/lockLayouts";
import { createLinearTickPath, drawKnob } from "./parts/panel";
import { listScaleLabels } from "./parts/readings";

const FONT = "Jost-Bold";
const INK = "#12302F";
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
