/** Segment: a grey-green liquid-crystal display with unlit segments and weekday flags, in a black resin case. */
import { getMonthName, getWeekdayName } from "../../core/time/formatting";
import type { CaptionStyle } from "../composition/captionLayers";
import { createCaption, createTimeSuffix } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createSegmentNumerals,
  createTimeLayers,
  drawFontGlyph,
} from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import {
  createShadow,
  drawBevel,
  drawGlassReflection,
  drawLitGround,
} from "../primitives/lighting";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import { drawRecess } from "./parts/patterns";

const DIGIT_FONT = "DSEG7Classic-Bold";
const LEGEND_FONT = "Inter-Bold";
const CRYSTAL = "#1A2118";
const GHOST = "#1A211814";
const GOLD = "#D9B45C";
const PLANS = {
  small: {
    display: { x: 16, y: 35, width: 138, height: 100 },
    time: { frame: { x: 21, y: 63, width: 128, height: 42 } },
  },
  wide: {
    display: { x: 26, y: 27, width: 312, height: 118 },
    time: { frame: { x: 40, y: 55, width: 284, height: 66 } },
  },
  tall: {
    display: { x: 17, y: 44, width: 136, height: 272 },
    time: {
      frame: { x: 26, y: 84, width: 118, height: 192 },
      rowGapRatio: 0.25,
    },
  },
};

function drawResin(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#35373B", "#0D0E10"),
    drawSpeckles(bounds, {
      colour: "#FFFFFF0A",
      count: 1200,
      width: 0.6,
      seed: 3,
    }),
  ];
}

function createChamferedPath(rect: Rect, chamfer: number): string {
  const { width, height } = insetRect(rect, chamfer);
  return formatPath`M${rect.x + chamfer} ${rect.y}h${width}l${chamfer} ${chamfer}v${height}l${-chamfer} ${chamfer}h${-width}l${-chamfer} ${-chamfer}v${-height}Z`;
}

function drawDisplay(display: Rect, contents: SceneNode[]): SceneNode[] {
  const lens = insetRect(display, -10, Math.max(-27, 5 - display.y));
  return [
    fillPath(createChamferedPath(lens, 17), "#0B0C0E"),
    drawBevel(createChamferedPath(lens, 17), lens, 1.2, 0.3),
    strokePath(createChamferedPath(insetRect(lens, 4), 14.6), "#2E7FD6", 1.5),
    ...drawRecess(
      display,
      5,
      createDiagonalGradient(display, ["#C9D2B4", "#A3B091"]),
      3,
      contents,
    ),
    drawGlassReflection(createChamferedPath(lens, 17), lens, 0.12),
  ];
}

function drawWeekdayFlag(
  cell: Rect,
  weekday: number,
  isLit: boolean,
): SceneNode[] {
  const text = getWeekdayName(weekday)
    .slice(0, cell.width > 30 ? 3 : 2)
    .toUpperCase();
  const label = drawLabel(text, getCenter(cell), {
    font: LEGEND_FONT,
    size: cell.width > 30 || isLit ? 10 : 8,
    fill: isLit ? "#C9D2B4" : withAlpha(CRYSTAL, 0.22),
  });
  return isLit ? [fillRect(cell, CRYSTAL, 2), label] : [label];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { display, time } = PLANS[layout];
  const { weekday, day, month } = input.localDateTime;
  const flags = splitIntoColumns(
    createRect(display.x + 5, display.y + 7, display.width - 10, 13),
    7,
  );
  const footerY = getBottom(display) - 13;
  const legendOffset = layout === "wide" ? 9.5 : 12;
  const style: CaptionStyle = {
    font: "DSEG14Classic-Bold",
    size: 11,
    fill: CRYSTAL,
  };
  const numerals = createSegmentNumerals(
    DIGIT_FONT,
    { fill: CRYSTAL, shadows: [createShadow("#1A211859", 1.6, 0.9, 1.4)] },
    GHOST,
  );
  return [
    stage.createBackground("case", () => [
      ...drawResin(stage.bounds),
      ...drawDisplay(display, [
        ...flags.flatMap((cell, index) =>
          drawWeekdayFlag(cell, index + 1, false),
        ),
        fillRect(
          createRect(display.x + 6, display.y + 22, display.width - 12, 0.6),
          withAlpha(CRYSTAL, 0.6),
        ),
      ]),
      drawLabel(
        "QUARTZ",
        offsetPoint(getRectPoint(display, 0.5, 0), 0, -legendOffset),
        { font: "Michroma-Regular", size: 7.5, letterSpacing: 2, fill: GOLD },
      ),
      drawLabel(
        "LIQUID CRYSTAL",
        offsetPoint(getRectPoint(display, 0.5, 1), 0, legendOffset),
        {
          font: "Michroma-Regular",
          size: 6,
          letterSpacing: 1.2,
          fill: "#D8DBDF",
        },
      ),
    ]),
    stage.createLayer(`flag-${weekday}`, flags[weekday - 1], () =>
      drawWeekdayFlag(flags[weekday - 1], weekday, true),
    ),
    createTimeLayers(context, numerals, time),
    createCaption(
      context,
      "date",
      `${day} ${getMonthName(month, "short").toUpperCase()}`,
      createPoint(display.x + 9, footerY),
      { ...style, align: "left", letterSpacing: 0.8 },
    ),
    createTimeSuffix(context, createPoint(getRight(display) - 9, footerY), {
      ...style,
      align: "right",
    }),
  ];
}

/** A field of unlit digits, whose lit segments form a range of hills. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const rows = splitIntoRows(createRect(4, 178, 192, 230), 7, 6);
  const glyphRows = [
    "        ",
    "      _ ",
    "     _o ",
    "_   _o8_",
    "o_ _o88o",
    "8o_o8888",
    "88o88888",
  ];
  return [
    drawLitGround(bounds, "#CDD6B9", "#94A283"),
    ...rows.flatMap((row, rowIndex) =>
      splitIntoColumns(row, 8).flatMap((cell, column) => [
        drawFontGlyph("8", cell, DIGIT_FONT, { fill: GHOST }),
        drawFontGlyph(glyphRows[rowIndex][column], cell, DIGIT_FONT, {
          fill: withAlpha(CRYSTAL, 0.85),
        }),
      ]),
    ),
  ];
}

export const segmentFace = defineClockFace({
  fallbackColours: { background: "#B9C4A4", foreground: CRYSTAL },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createSegmentNumerals(
        DIGIT_FONT,
        { fill: WHITE },
        withAlpha(WHITE, 0.14),
      ),
      captionFont: LEGEND_FONT,
      inset: 5,
      drawOrnament: (frame, isCircular) => [
        strokePath(
          createChamferedPath(
            insetRect(frame, isCircular ? 4 : 2),
            isCircular ? 19 : 11,
          ),
          withAlpha(WHITE, 0.6),
          1.5,
        ),
      ],
    }),
  drawWallpaper,
});
