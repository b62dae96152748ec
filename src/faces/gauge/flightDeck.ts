/** Flight Deck: a cockpit display whose hour and minute tapes scroll past pointer boxes, over an artificial horizon. */
import { padTwoDigits, toHour12 } from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import {
  createCaptionRow,
  createTimeSuffix,
} from "../primitives/captionLayers";
import type {
  ClockContext,
  ClockLayout,
  CompositionPart,
} from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import { BLACK, TRANSPARENT, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawLitGround,
} from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createArcPath,
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Layer, Rect, SceneNode } from "../scene";
import { createSweepTickPath } from "./parts/dial";
import { LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { clipLayers, drawCornerScrews, drawWindow } from "./parts/panel";
import { listChannels } from "./parts/readings";

const FONT = "IBMPlexMono-SemiBold";
const GREEN = "#4DF08A";
const SYMBOL_YELLOW = "#FFD83D";
const BAND_HEIGHT = 20;
const PLANS = {
  small: {
    screen: { x: 8, y: 8, width: 154, height: 154 },
    tapeWidth: 42,
    marginX: 0,
    digitSize: 29,
  },
  wide: {
    screen: { x: 36, y: 10, width: 292, height: 150 },
    tapeWidth: 72,
    marginX: 0,
    digitSize: 50,
  },
  tall: {
    screen: { x: 9, y: 40, width: 152, height: 280 },
    tapeWidth: 46,
    marginX: 0,
    digitSize: 32,
  },
};

interface Tape {
  /** Values in one turn of the tape. */
  valueCount: number;
  value: number;
  /** Distance between consecutive values. */
  pitch: number;
  labelInterval: number;
  formatValue: (value: number) => string;
}

function listTapes(
  { localDateTime: { hour, minute }, hour24 }: FaceInput,
  scale: number,
): Tape[] {
  const formatHour = (value: number) =>
    hour24 ? padTwoDigits(value) : String(toHour12(value));
  return [
    {
      valueCount: 24,
      value: hour,
      pitch: 27 * scale,
      labelInterval: 1,
      formatValue: formatHour,
    },
    {
      valueCount: 60,
      value: minute,
      pitch: 5.4 * scale,
      labelInterval: 5,
      formatValue: padTwoDigits,
    },
  ];
}

/** Higher values are further up. The strip repeats past both ends, so `viewport` is always covered. */
function createTapeLayer(
  stage: Stage,
  name: string,
  tape: Tape,
  viewport: Rect,
  tickSide: number,
  labelSize: number,
): Layer {
  const { valueCount, value, pitch, labelInterval, formatValue } = tape;
  const overrunCount = Math.ceil(viewport.height / 2 / pitch) + 1;
  const topValue = valueCount + overrunCount;
  const rowCount = topValue + overrunCount;
  const strip = {
    ...viewport,
    y: getCenter(viewport).y - (topValue - value) * pitch,
    height: rowCount * pitch,
  };
  const drawRow = (row: number) => {
    const rowValue = (topValue - row + 2 * valueCount) % valueCount;
    const isLabelled = rowValue % labelInterval === 0;
    const tickLength =
      viewport.width * (isLabelled ? 0.2 : 0.11) * (1 - 2 * tickSide);
    const tick = strokePath(
      formatPath`M${tickSide * viewport.width} ${row * pitch}h${tickLength}`,
      WHITE,
      1,
    );
    const anchor = createPoint(
      viewport.width * (0.58 - 0.16 * tickSide),
      row * pitch,
    );
    return isLabelled && labelSize > 0
      ? [
          tick,
          drawLabel(formatValue(rowValue), anchor, {
            font: FONT,
            size: labelSize,
            fill: WHITE,
          }),
        ]
      : [tick];
  };
  return stage.createSprite(
    `${name}-tape-${formatValue(0)}`,
    strip,
    () => createRange(rowCount).flatMap(drawRow),
    { clip: viewport, motion: { type: "slide", id: `${name}-tape` } },
  );
}

/** `tickSide` is 1 for a box that points right, and 0 for one that points left. */
function createPointerBoxPath(box: Rect, tickSide: number): string {
  const tip = offsetPoint(
    getRectPoint(box, tickSide, 0.5),
    8 * tickSide - 4,
    0,
  );
  return createPolygonPath([
    getRectPoint(box, 1 - tickSide, 0),
    getRectPoint(box, tickSide, 0),
    getRectPoint(box, tickSide, 0.38),
    tip,
    getRectPoint(box, tickSide, 0.62),
    getRectPoint(box, tickSide, 1),
    getRectPoint(box, 1 - tickSide, 1),
  ]);
}

/** Drawn around (0, 0), with symbols that span `radius` to each side. */
function drawAttitude(radius: number, bankDegrees: number): SceneNode[] {
  const sky = createRect(-500, -110, 1000, 220);
  const ladder = [-4, -3, -2, -1, 1, 2, 3, 4].map((step) => {
    const halfWidth = radius * (step % 2 === 0 ? 0.5 : 0.24);
    return formatPath`M${-halfWidth} ${step * 9}h${2 * halfWidth}`;
  });
  const wings =
    [-1, 1]
      .map(
        (side) =>
          formatPath`M${side * radius * 0.88} 0H${side * radius * 0.3}v5`,
      )
      .join("") + "M-1.4 0h2.8";
  return [
    rotateNodes(ORIGIN, bankDegrees, [
      fillRect(
        insetRect(sky, 0, -400),
        createVerticalGradient(sky, [
          "#0B3F9E",
          [0.5, "#3AA2F2"],
          [0.5, "#A5642A"],
          "#47260C",
        ]),
      ),
      strokePath(`M-500 0h1000${ladder.join("")}`, WHITE, 0.9),
    ]),
    strokePath(
      createSweepTickPath(
        { fromDegrees: -radius, toDegrees: radius },
        46,
        50,
        4,
      ) + createArcPath(ORIGIN, 46, -radius, radius),
      WHITE,
      0.9,
    ),
    fillPath("M0 -45l3.5 6h-7Z", SYMBOL_YELLOW),
    strokePath(wings, BLACK, 5, { cap: "square" }),
    strokePath(wings, SYMBOL_YELLOW, 2.8, { cap: "square" }),
  ];
}

function drawSoftKey(key: Rect): SceneNode[] {
  return [
    fillRect(
      key,
      createVerticalGradient(key, ["#3D4147", "#1B1D21"]),
      2.5,
      createDropShadows(1.2, 0.7),
    ),
    drawBevel(createRectPath(key, 2.5), key, 0.7, 0.35),
    fillRect(
      createCenteredRect(getCenter(key), key.width * 0.5, 1.3),
      "#E9EDF0",
    ),
  ];
}

function listSoftKeys(layout: ClockLayout): Rect[] {
  switch (layout) {
    case "small":
      return [];
    case "wide":
      return [10, 336].flatMap((x) =>
        splitIntoRows(createRect(x, 30, 18, 110), 5, 8),
      );
    case "tall":
      return [15, 331].flatMap((y) =>
        splitIntoColumns(createRect(30, y, 110, 14), 4, 8),
      );
  }
}

function createTapeLayers(
  { stage, input }: ClockContext,
  viewports: Rect[],
  digitSize: number,
  isLock: boolean,
): Layer[] {
  const tapes = listTapes(input, digitSize / 36);
  return listChannels(input).flatMap(({ name, text }, index) => {
    const viewport = viewports[index];
    const tickSide = 1 - index;
    const box = createCenteredRect(
      getCenter(viewport),
      viewport.width - 4,
      digitSize * 0.94,
    );
    const tape = createTapeLayer(
      stage,
      name,
      tapes[index],
      viewport,
      tickSide,
      isLock ? 0 : Math.min(digitSize * 0.38, 14),
    );
    const pointer = stage.createLayer(
      `${name}-${text}`,
      insetRect(box, -6, -2),
      () => [
        {
          ...strokePath(createPointerBoxPath(box, tickSide), WHITE, 1.3),
          fill: isLock ? TRANSPARENT : "#050608",
        },
        drawLabel(text, getCenter(box), {
          font: FONT,
          size: digitSize,
          fill: WHITE,
        }),
      ],
    );
    if (!isLock) {
      return [tape, pointer];
    }
    // A lock-screen box cannot hide the tape, so the tape is shown above and below it.
    const clipHeight = (viewport.height - box.height) / 2 - 2;
    const clipped = [viewport.y, getBottom(viewport) - clipHeight].flatMap(
      (y) => clipLayers(stage, [tape], { ...viewport, y, height: clipHeight }),
    );
    return [...clipped, pointer];
  });
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { screen, tapeWidth, marginX, digitSize } = PLANS[layout];
  const field = insetRect(screen, marginX, BAND_HEIGHT);
  const viewports = splitIntoColumns(field, 2, field.width - 2 * tapeWidth);
  const drawScreen = () => [
    clipNodes(createRectPath(insetRect(screen, 0, BAND_HEIGHT)), [
      translateNodes(
        getCenter(screen),
        drawAttitude(Math.min(46, field.width / 2 - tapeWidth - 4), -7),
      ),
    ]),
    ...viewports.flatMap((viewport, index) => [
      fillRect(viewport, "#10141CA6"),
      drawLabel(
        index === 0 ? "HR" : "MIN",
        offsetPoint(getRectPoint(viewport, 0.5, 0), 0, -BAND_HEIGHT / 2),
        { font: FONT, size: context.captionSize, fill: "#5FD8FF" },
      ),
    ]),
    drawLabel(
      "LOCAL",
      offsetPoint(getRectPoint(screen, 0.5, 0), 0, BAND_HEIGHT / 2),
      { font: FONT, size: context.captionSize, fill: "#FF7BEA" },
    ),
  ];
  return [
    stage.createBackground("display", () => [
      drawLitGround(stage.bounds, "#737B84", "#33383E"),
      drawSpeckles(stage.bounds, {
        colour: "#00000021",
        count: 1400,
        width: 0.6,
        seed: 4,
      }),
      ...listSoftKeys(layout).flatMap(drawSoftKey),
      ...(layout === "small"
        ? []
        : drawCornerScrews(stage.bounds, 17, 3.2, METALS.gunmetal)),
      ...drawWindow(screen, 12, "#06070A", drawScreen()),
    ]),
    createTapeLayers(context, viewports, digitSize, false),
    createCaptionRow(
      context,
      createPoint(screen.x + 12, getBottom(screen) - BAND_HEIGHT / 2),
      screen.width - 24,
      { font: FONT, fill: GREEN },
    ),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  if (context.layout !== "wide") {
    return [
      createTapeLayers(
        context,
        splitIntoColumns(createRect(4, 8, 68, 60), 2, 6),
        21,
        true,
      ),
    ];
  }
  return [
    context.stage.createLayer("wings", createRect(62, 20, 48, 30), () => [
      strokePath("M68 38h11v5M104 38h-11v5M85 38h2", WHITE, 2.2),
      strokePath("M76 23h20M81 30h10", LOCK_DIM_COLOUR, 1.2),
    ]),
    createTapeLayers(
      context,
      splitIntoColumns(createRect(4, 3, 164, 70), 2, 52),
      38,
      true,
    ),
    createTimeSuffix(context, createPoint(86, 60), {
      font: FONT,
      fill: WHITE,
      size: 11,
    }),
  ];
}

export const flightDeckFace = defineClockFace({
  fallbackColours: { background: "#0B1320", foreground: WHITE },
  composeClock,
  composeLock,
  drawWallpaper: () => [
    translateNodes(createPoint(100, 290), drawAttitude(44, -12), 1.7),
  ],
});
