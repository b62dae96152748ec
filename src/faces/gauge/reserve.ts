/** Reserve: a brass-capped glass tank on a red enamel pump. The fuel is the part of the day that remains. */
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaption,
  createCaptionRow,
  createDateCaption,
  createTimeSuffix,
  hasTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetRect,
} from "../primitives/geometry";
import { fillRect, strokePath } from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { Layer, Rect, SceneNode } from "../scene";
import { composeDialLock } from "./parts/lockLayouts";
import { formatPercentage, getRemainingFractionOfDay } from "./parts/readings";
import {
  CREAM,
  drawEmptyTank,
  drawEnamel,
  drawFuel,
  drawPlate,
  drawTankGlass,
  FONT,
} from "./parts/reserveArt";

const INK = "#231A14";
const PLANS = {
  small: {
    tank: { x: 17, y: 27, width: 42, height: 116 },
    plate: { x: 76, y: 18, width: 81, height: 134 },
    isStacked: true,
  },
  wide: {
    tank: { x: 26, y: 27, width: 100, height: 116 },
    plate: { x: 152, y: 20, width: 192, height: 130 },
    isStacked: false,
  },
  tall: {
    tank: { x: 32, y: 32, width: 106, height: 172 },
    plate: { x: 14, y: 234, width: 142, height: 110 },
    isStacked: false,
  },
};

function createFuelLayer(
  { stage, input }: ClockContext,
  tank: Rect,
  drawColumn: (column: Rect) => SceneNode[],
): Layer {
  const drop =
    tank.height * (1 - getRemainingFractionOfDay(input.localDateTime));
  return stage.createSprite("fuel", offsetRect(tank, 0, drop), drawColumn, {
    clip: tank,
    motion: { type: "slide", id: "fuel" },
  });
}

function formatReserve({ input }: ClockContext): string {
  return formatPercentage(getRemainingFractionOfDay(input.localDateTime));
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { tank, plate, isStacked } = PLANS[layout];
  const bandHeight = isStacked ? 25 : 32;
  const band = {
    ...plate,
    y: getBottom(plate) - bandHeight,
    height: bandHeight,
  };
  const captionY = band.y - 13;
  const timeFrame = createRect(
    plate.x + 9,
    plate.y + 12,
    plate.width - 18,
    captionY - plate.y - 22,
  );
  const style: CaptionStyle = {
    font: FONT,
    fill: "#8E1B14",
    size: 11.5,
    letterSpacing: 0.5,
  };

  const compactAnchor = createPoint(getCenter(plate).x, captionY);
  const compactCaption = hasTimeSuffix(context)
    ? createTimeSuffix(context, compactAnchor, style)
    : createDateCaption(context, compactAnchor, style);
  return [
    stage.createBackground("pump", () => [
      ...drawEnamel(stage.bounds),
      ...drawEmptyTank(tank, stage.bounds),
      ...drawPlate(plate, band),
    ]),
    createFuelLayer(context, tank, drawFuel),
    stage.createLayer("glass", insetRect(tank, -9, -18), () =>
      drawTankGlass(tank),
    ),
    createTimeLayers(context, createFontNumerals(FONT, { fill: INK }, 0.03), {
      frame: timeFrame,
      rowGapRatio: isStacked ? 0.16 : undefined,
    }),
    isStacked
      ? compactCaption
      : createCaptionRow(
          context,
          createPoint(plate.x + 13, captionY),
          plate.width - 26,
          style,
        ),
    createCaption(
      context,
      "reserve",
      `${formatReserve(context)} ${layout === "wide" ? "OF TODAY LEFT" : "LEFT"}`,
      getCenter(band),
      {
        font: FONT,
        size: isStacked ? 13 : 15,
        fill: "#FFC53A",
        letterSpacing: 0.6,
      },
    ),
  ];
}

function createLockInstrument(context: ClockContext): CompositionPart[] {
  const isWide = context.layout === "wide";
  const tank = isWide
    ? createRect(-27, -26, 24, 52)
    : createRect(-13, -27, 26, 31);
  return [
    createFuelLayer(context, tank, (column) => [
      fillRect(column, withAlpha(WHITE, 0.7)),
    ]),
    context.stage.createLayer("glass", insetRect(tank, -7), () => [
      strokePath(createRectPath(tank), WHITE, 1.2),
      ...[tank.y - 5, getBottom(tank) + 1].map((y) =>
        fillRect(createRect(tank.x - 3, y, tank.width + 6, 4), WHITE, 1.5),
      ),
      strokePath(
        [0.25, 0.5, 0.75]
          .map((fraction) => formatPath`M${getRectPoint(tank, 1, fraction)}h-7`)
          .join(""),
        WHITE,
        1.2,
      ),
    ]),
    createCaption(
      context,
      "reserve",
      isWide ? formatReserve(context) : "",
      createPoint(20, 0),
      { font: FONT, size: 14, fill: WHITE },
    ),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const tank = createRect(40, 196, 120, 190);
  return [
    ...drawEnamel(bounds),
    ...drawEmptyTank(tank, { ...bounds, y: tank.y }),
    ...drawFuel({ ...tank, y: 256, height: 130 }),
    ...drawTankGlass(tank),
  ];
}

export const reserveFace = defineClockFace({
  fallbackColours: { background: "#8E1B14", foreground: CREAM },
  composeClock,
  composeLock: (context) =>
    composeDialLock(context, FONT, createLockInstrument, 20),
  drawWallpaper,
});
