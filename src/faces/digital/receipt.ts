/** Receipt: the time as the total of a thermal till roll, torn off and left on a green café counter. */
import { createCaptionRow } from "../composition/captionLayers";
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
  getCenter,
  insetRect,
} from "../primitives/geometry";
import { fillPath, rotateNodes } from "../primitives/nodes";
import { drawLabel } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import { drawBarcode } from "./parts/patterns";
import {
  createTornPath,
  drawCoin,
  drawCounter,
  drawDashedRule,
  drawHeading,
  drawItems,
  drawPaper,
  drawThermalGlyph,
  FONT,
  INK,
  PAPER,
} from "./parts/receiptArt";

const PLANS = {
  small: {
    paper: { x: 17, width: 136, bottom: 158 },
    headingY: 16,
    items: undefined,
    time: { x: 25, y: 48, width: 120, height: 34 },
    captionY: 104,
    barcode: { x: 32, y: 122, width: 106, height: 22 },
    coins: [],
  },
  large: {
    paper: { x: 22, width: 126, bottom: 162 },
    headingY: 11,
    items: { y: 31, size: 6.5 },
    time: { x: 31, y: 79, width: 108, height: 30 },
    captionY: 127,
    barcode: { x: 38, y: 139, width: 94, height: 15 },
    coins: [],
  },
  wide: {
    paper: { x: 62, width: 240, bottom: 160 },
    headingY: 15,
    items: undefined,
    time: { x: 72, y: 43, width: 220, height: 56 },
    captionY: 117,
    barcode: { x: 112, y: 132, width: 140, height: 16 },
    coins: [
      { x: 28, y: 118 },
      { x: 334, y: 52 },
      { x: 329, y: 92 },
    ],
  },
  tall: {
    paper: { x: 15, width: 140, bottom: 296 },
    headingY: 40,
    items: { y: 70, size: 9.5 },
    time: { x: 22, y: 152, width: 126, height: 38 },
    captionY: 214,
    barcode: { x: 30, y: 240, width: 110, height: 34 },
    coins: [
      { x: 126, y: 326 },
      { x: 86, y: 331 },
    ],
  },
};

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { paper, headingY, items, time, captionY, barcode, coins } =
    PLANS[layout === "small" && context.isDetailed ? "large" : layout];
  const sheet = createRect(
    paper.x,
    stage.bounds.y - 5,
    paper.width,
    paper.bottom - stage.bounds.y + 5,
  );
  const column = insetRect(sheet, 11, 0);
  const numerals = {
    ...createFontNumerals(FONT, { fill: INK }, -0.04),
    colonAspect: 0.42,
    drawGlyph: drawThermalGlyph,
  };
  return [
    stage.createBackground("receipt", () => [
      ...drawCounter(stage.bounds),
      ...coins.flatMap(drawCoin),
      ...drawPaper(sheet),
      ...drawHeading(column, headingY),
      ...(items
        ? drawItems(column, items.y, items.size, [
            ["1 DAY", "0.00"],
            ["24 HOURS", "0.00"],
            ["1440 MINUTES", "0.00"],
            ["TAX", "NONE"],
          ])
        : []),
      drawLabel(
        "TOTAL",
        createPoint(column.x, time.y - (layout === "tall" ? 12 : 8.5)),
        {
          font: FONT,
          size: 7.5,
          letterSpacing: 1,
          fill: INK,
          align: "left",
        },
      ),
      drawDashedRule(column, captionY - 10),
      drawBarcode(barcode, INK),
    ]),
    createTimeLayers(context, numerals, { frame: time }),
    createCaptionRow(context, createPoint(column.x, captionY), column.width, {
      font: FONT,
      fill: INK,
    }),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const sheet = createRect(34, 190, 132, 186);
  const column = insetRect(sheet, 12, 0);
  return [
    ...drawCounter(bounds),
    rotateNodes(getCenter(sheet), -6, [
      ...drawPaper(sheet),
      ...drawHeading(column, 212),
      ...drawItems(column, 240, 9.5, [
        ["1 MORNING", "0.00"],
        ["1 AFTERNOON", "0.00"],
        ["1 EVENING", "0.00"],
        ["1 NIGHT", "0.00"],
      ]),
      drawDashedRule(column, 296),
      drawLabel("SPEND IT WELL", createPoint(100, 312), {
        font: FONT,
        size: 11,
        fill: INK,
      }),
      drawBarcode(createRect(50, 330, 100, 28), INK),
    ]),
    ...[createPoint(30, 394), createPoint(172, 388)].flatMap(drawCoin),
  ];
}

export const receiptFace = defineClockFace({
  fallbackColours: { background: PAPER, foreground: INK },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: {
        ...createFontNumerals(FONT, { fill: WHITE }),
        colonAspect: 0.5,
      },
      captionFont: FONT,
      inset: 7,
      drawOrnament: (frame, isCircular) => [
        fillPath(
          createTornPath(
            isCircular
              ? createRect(14, 9, 48, 56)
              : { ...insetRect(frame, 4), height: 67 },
          ),
          withAlpha(WHITE, 0.24),
        ),
      ],
    }),
  drawWallpaper,
});
