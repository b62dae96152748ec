/** Redline: a yellow rev counter on carbon fibre. The needle reads minutes and the gear window the hour. */
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaption,
  createCaptionRow,
  createTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { createSubContext, defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createRadialGradient } from "../primitives/gradients";
import { createHandLayers } from "../primitives/hands";
import { createGlow, drawLightPool } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
} from "../primitives/nodes";
import {
  createArcPath,
  createRectPath,
  createSectorPath,
} from "../primitives/paths";
import { drawAtOrigin } from "../primitives/subStage";
import { drawLabel } from "../primitives/text";
import type { Layer, Point, Shadow } from "../scene";
import type { NeedleOptions } from "./parts/dial";
import {
  createHubLayer,
  createNeedle,
  createSweepTickPath,
  drawHub,
  getSweepDegrees,
} from "./parts/dial";
import { composeDialLock, LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { getGear, getMinuteFraction } from "./parts/readings";
import {
  drawCarbon,
  drawDisplay,
  drawGearWindow,
  drawRevCounter,
  FONT,
  listShiftLightCenters,
  RED,
  RED_ZONE_FRACTION,
  SWEEP,
  YELLOW,
} from "./parts/redlineArt";

const SHIFT_LIGHT_COLOURS = ["#35E06A", "#35E06A", YELLOW, YELLOW, "#FF3B2E"];
const ORIGINS = {
  small: { dial: { x: 84, y: 84 }, display: undefined },
  wide: { dial: { x: 88, y: 84 }, display: { x: 268, y: 85, scale: 1.08 } },
  tall: { dial: { x: 84, y: 100 }, display: { x: 85, y: 270 } },
};

/** One more shift light comes on every six minutes. */
function createDisplayParts(context: ClockContext): CompositionPart[] {
  const litCount = Math.floor(context.input.localDateTime.minute / 6) + 1;
  return [
    context.stage.createLayer(
      `shift-lights-${litCount}`,
      createRect(-78, -64, 156, 24),
      () =>
        listShiftLightCenters()
          .slice(0, litCount)
          .flatMap((center, index) => {
            const colour = SHIFT_LIGHT_COLOURS[Math.floor(index / 2)];
            return [
              drawLightPool(center, 12, colour, 0.6),
              fillCircle(
                center,
                4.2,
                createRadialGradient(center, 4.2, [WHITE, [0.7, colour]]),
              ),
            ];
          }),
    ),
    createTimeLayers(context, createFontNumerals(FONT, { fill: WHITE }), {
      frame: createRect(-64, -21, 128, 45),
    }),
    createCaptionRow(context, createPoint(-63, 47), 126, {
      font: FONT,
      size: 12,
      fill: YELLOW,
      letterSpacing: 0.8,
    }),
  ];
}

/** The time along the foot of the gear window, for layouts without the display. */
function createCompactReadout(context: ClockContext): CompositionPart[] {
  const style: CaptionStyle = { font: FONT, size: 11, fill: WHITE };
  const frame = createRect(19, 59, context.input.showSeconds ? 34 : 51, 10.5);
  return [
    createTimeLayers(context, createFontNumerals(FONT, { fill: YELLOW }), {
      frame,
    }),
    createTimeSuffix({ ...context, period: "" }, createPoint(61, 65), style),
    createCaption(context, "period", context.period, createPoint(64, 50), {
      ...style,
      size: 10,
    }),
  ];
}

function createRevNeedle(
  { stage, input }: ClockContext,
  needle: NeedleOptions,
): Layer[] {
  return createHandLayers(
    stage,
    "minutes",
    createNeedle(needle),
    ORIGIN,
    getSweepDegrees(SWEEP, getMinuteFraction(input.localDateTime)),
  );
}

function createGearCaption(
  context: ClockContext,
  center: Point,
  size: number,
  shadows?: Shadow[],
): Layer[] {
  return createCaption(
    context,
    "gear",
    String(getGear(context.input.localDateTime)),
    center,
    { font: FONT, size, fill: WHITE, shadows },
  );
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { dial, display } = ORIGINS[layout];
  const main = createSubContext(context, dial);
  const gearLabel = drawLabel("GEAR", createPoint(45, 65), {
    font: FONT,
    size: 8,
    letterSpacing: 2,
    fill: YELLOW,
  });
  return [
    stage.createBackground("binnacle", () => [
      ...drawCarbon(stage.bounds),
      drawAtOrigin(dial, [
        ...drawRevCounter(),
        ...drawGearWindow(),
        ...(display ? [gearLabel] : []),
      ]),
      ...(display ? [drawAtOrigin(display, drawDisplay())] : []),
    ]),
    createGearCaption(
      main,
      createPoint(context.period && !display ? 38 : 44.5, 41),
      39,
      createGlow("#FF3B2E", 7),
    ),
    createRevNeedle(main, {
      length: 68,
      tailLength: 19,
      width: 6,
      colour: RED,
      elevation: 2.5,
    }),
    createHubLayer(main.stage, 11, METALS.gunmetal),
    ...(display
      ? createDisplayParts(createSubContext(context, display))
      : createCompactReadout(main)),
  ];
}

function createLockInstrument(context: ClockContext): CompositionPart[] {
  const gearWindow = createRect(6, 7, 24, 20);
  return [
    context.stage.createLayer("dial", createCenteredRect(ORIGIN, 76), () => [
      strokePath(
        createArcPath(ORIGIN, 35, SWEEP.fromDegrees, SWEEP.toDegrees),
        WHITE,
        2,
      ),
      fillPath(
        createSectorPath(
          ORIGIN,
          27,
          35,
          getSweepDegrees(SWEEP, RED_ZONE_FRACTION),
          SWEEP.toDegrees,
        ),
        WHITE,
      ),
      strokePath(createSweepTickPath(SWEEP, 31, 35, 12), WHITE, 1),
      strokePath(createSweepTickPath(SWEEP, 27, 35, 6), WHITE, 2),
      fillCircle(ORIGIN, 4.5, WHITE),
      fillRect(gearWindow, LOCK_DIM_COLOUR, 6),
    ]),
    createGearCaption(context, getCenter(gearWindow), 20),
    createRevNeedle(context, {
      length: 30,
      tailLength: 7,
      width: 4.5,
      colour: WHITE,
    }),
  ];
}

export const redlineFace = defineClockFace({
  fallbackColours: { background: "#101113", foreground: YELLOW },
  composeClock,
  composeLock: (context) =>
    composeDialLock(context, FONT, createLockInstrument),
  drawWallpaper: (bounds) => [
    ...drawCarbon(bounds),
    // The dial runs off the edge of the screen.
    clipNodes(createRectPath(insetRect(bounds, -2)), [
      drawAtOrigin({ x: 72, y: 372, scale: 2 }, [
        ...drawRevCounter(),
        ...drawHub(11, METALS.gunmetal),
      ]),
    ]),
  ],
});
