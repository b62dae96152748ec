/** Flight Deck: a cockpit display whose hour and minute tapes scroll past pointer boxes, over an artificial horizon. */
import {
  createCaptionRow,
  createTimeSuffix,
} from "../composition/captionLayers";
import type {
  ClockContext,
  ClockLayout,
  CompositionPart,
} from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { TRANSPARENT, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { drawLitGround } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  clipNodes,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createPolygonPath, createRectPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Layer, Rect } from "../scene";
import { drawAttitude, drawSoftKey } from "./parts/flightDeckArt";
import { LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { clipLayers, drawCornerScrews, drawWindow } from "./parts/panel";
import { listChannels } from "./parts/readings";
import { createTapeLayer, listTapes, TAPE_FONT } from "./parts/tape";

const GREEN = "#4DF08A";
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
          font: TAPE_FONT,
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
        { font: TAPE_FONT, size: context.captionSize, fill: "#5FD8FF" },
      ),
    ]),
    drawLabel(
      "LOCAL",
      offsetPoint(getRectPoint(screen, 0.5, 0), 0, BAND_HEIGHT / 2),
      { font: TAPE_FONT, size: context.captionSize, fill: "#FF7BEA" },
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
      { font: TAPE_FONT, fill: GREEN },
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
      font: TAPE_FONT,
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
