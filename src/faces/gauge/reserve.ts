/** Reserve: a brass-capped glass tank on a red enamel pump. The fuel is the part of the day that remains. */
import type { CaptionStyle } from "../primitives/captionLayers";
import {
  createCaption,
  createCaptionRow,
  createDateCaption,
  createTimeSuffix,
  hasTimeSuffix,
} from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawGlassReflection,
  drawLitGround,
} from "../primitives/lighting";
import { drawScrew, METALS } from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import {
  createCirclePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { TextStyle } from "../primitives/text";
import {
  createFontNumerals,
  createTimeLayers,
} from "../primitives/timeNumerals";
import type { Layer, Rect, SceneNode } from "../scene";
import { composeDialLock } from "./parts/lockLayouts";
import {
  createLinearTickPath,
  drawLinearLabels,
  drawSurround,
} from "./parts/panel";
import { formatPercentage, getRemainingFractionOfDay } from "./parts/readings";

const FONT = "Oswald-Medium";
const INK = "#231A14";
const CREAM = "#F8EFD8";
const RED = "#B3241C";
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

function drawEnamel(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#D9382B", "#74110E"),
    drawGlassReflection(createRectPath(bounds), bounds, 0.14),
  ];
}

function drawCap(cap: Rect): SceneNode[] {
  const { highlight, base, shade } = METALS.brass;
  const turned = createHorizontalGradient(cap, [
    shade,
    [0.22, highlight],
    [0.5, base],
    [0.85, shade],
    base,
  ]);
  return [
    fillRect(cap, turned, 2.5, createDropShadows(1.6, 0.6)),
    strokePath(
      createLinearTickPath(insetRect(cap, 2.5, 3), Math.round(cap.width / 2.6)),
      withAlpha(shade, 0.6),
      0.7,
    ),
    drawBevel(createRectPath(cap, 2.5), cap, 0.7, 0.5),
  ];
}

function drawEmptyTank(tank: Rect, bounds: Rect): SceneNode[] {
  const { highlight, base, shade } = METALS.copper;
  const pipe = createRect(getCenter(tank).x - 6, bounds.y, 12, bounds.height);
  return [
    fillRect(
      pipe,
      createHorizontalGradient(pipe, [
        shade,
        [0.3, highlight],
        [0.6, base],
        shade,
      ]),
      0,
      createDropShadows(2.5, 0.5),
    ),
    fillRect(
      tank,
      createHorizontalGradient(tank, ["#1A0706", [0.35, "#47201A"], "#140504"]),
      0,
      createDropShadows(5, 0.6),
    ),
  ];
}

function drawFuel(column: Rect): SceneNode[] {
  const random = createRandom(3);
  const bubbles = createRange(Math.round(column.width / 3)).map(() =>
    createCirclePath(
      getRectPoint(column, random(0.08, 0.92), random(0.05, 0.9)),
      random(0.4, 1.4),
    ),
  );
  return [
    fillRect(
      column,
      createHorizontalGradient(column, [
        "#A64A04",
        [0.3, "#FFC53A"],
        [0.6, "#F59D12"],
        "#8F3C03",
      ]),
    ),
    fillRect(
      column,
      createVerticalGradient(column, [
        "#FFE9A080",
        [0.15, "#FFE9A000"],
        [0.4, "#7A2A0000"],
        "#7A2A0070",
      ]),
    ),
    strokePath(bubbles.join(""), "#FFF3C4A0", 0.45),
    fillRect({ ...column, height: 1.8 }, "#FFF1B8"),
  ];
}

function createTankTickPath(tank: Rect, majorLength: number): string {
  return createRange(23)
    .map(
      (index) =>
        formatPath`M${getRectPoint(tank, 1, (index + 1) / 24)}h${-majorLength * ((index + 1) % 6 === 0 ? 1 : 0.45)}`,
    )
    .join("");
}

/** One tick is an hour. */
function drawTankGlass(tank: Rect): SceneNode[] {
  const tickLength = Math.min(18, tank.width * 0.28);
  const size = Math.min(15, tank.width * 0.27);
  const labelArea = insetRect(tank, tickLength + size * 0.7, size * 0.75);
  const style: TextStyle = {
    font: FONT,
    size,
    fill: CREAM,
    shadows: [createShadow("#2A0E00", 1.5)],
  };
  return [
    fillRect(
      tank,
      createHorizontalGradient(tank, [
        "#FFFFFF66",
        [0.05, "#FFFFFF00"],
        [0.12, "#FFFFFF0D"],
        [0.14, "#FFFFFF8C"],
        [0.22, "#FFFFFF33"],
        [0.26, "#FFFFFF00"],
        [0.9, "#FFFFFF00"],
        "#FFFFFF4D",
      ]),
    ),
    strokePath(createTankTickPath(tank, tickLength), CREAM, 0.9),
    ...drawLinearLabels(
      ["F", "½", "E"],
      getRectPoint(labelArea, 1, 0),
      getRectPoint(labelArea, 1, 1),
      style,
    ),
    ...[tank.y - 12, getBottom(tank)].flatMap((y) =>
      drawCap(createRect(tank.x - 4, y, tank.width + 8, 12)),
    ),
  ];
}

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

function drawPlate(plate: Rect, band: Rect): SceneNode[] {
  return [
    ...drawSurround(plate, 8, 2.2, METALS.brass),
    fillRect(plate, createDiagonalGradient(plate, ["#FFFAEA", "#E8DAB8"]), 8),
    fillPath(createRectPath(band, [0, 0, 8, 8]), "#1F1A17"),
    fillRect({ ...band, y: band.y - 2.4, height: 1 }, RED),
    drawGlassReflection(createRectPath(plate, 8), plate, 0.25),
    ...[6, plate.width - 6].flatMap((dx) =>
      drawScrew(offsetPoint(plate, dx, 6), 2, METALS.brass, dx),
    ),
  ];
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
