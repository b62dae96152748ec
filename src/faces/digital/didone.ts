/** Didone: a fashion magazine's cover. The weekday is its masthead and the time its headline, beside a sitter in a wide hat. */
import { formatDayAndMonth, getWeekdayName } from "../../core/time/formatting";
import type { CaptionStyle } from "../composition/captionLayers";
import { createCaption, createTimeSuffix } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { getSizeForCapHeight, measureText } from "../fonts";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getCenter,
  getPolarPoint,
  insetRect,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createLinearGradient,
  createRadialGradient,
} from "../primitives/gradients";
import { drawLitGround } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath } from "../primitives/paths";
import { drawAtOrigin } from "../primitives/subStage";
import { drawLabel } from "../primitives/text";
import type { Layer, Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import { drawBarcode } from "./parts/patterns";

const FONT = "BodoniModa-Medium";
const BOLD_FONT = "BodoniModa-ExtraBold";
const INK = "#1A1214";
const RED = "#B5122B";
const PLANS = {
  small: {
    masthead: { x: 14, y: 13, width: 142, height: 22 },
    time: {
      frame: { x: 11, y: 52, width: 84, height: 92 },
      rowGapRatio: 0.13,
      alignX: 0,
    },
    caption: { x: 16, y: 157, width: 74 },
    sitter: { x: 133, y: 95, scale: 0.72 },
  },
  wide: {
    masthead: { x: 20, y: 15, width: 222, height: 27 },
    time: { frame: { x: 16, y: 58, width: 226, height: 74 } },
    caption: { x: 22, y: 151, width: 130 },
    sitter: { x: 305, y: 58, scale: 1.02 },
  },
  tall: {
    masthead: { x: 12, y: 22, width: 146, height: 24 },
    time: { frame: { x: 10, y: 62, width: 150, height: 54 } },
    caption: { x: 16, y: 134, width: 138 },
    sitter: { x: 90, y: 226, scale: 1.25 },
  },
};

function drawCover(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#FBE3D8", "#EFB9AE"),
    fillRect(
      { ...bounds, width: 9 },
      createHorizontalGradient({ ...bounds, width: 9 }, [
        "#5A202038",
        [0.45, "#5A202008"],
        [0.5, "#FFFFFF70"],
        "#FFFFFF00",
      ]),
    ),
  ];
}

/** A profile that faces left, under a hat brim that passes through (0, 0). It is 130 wide and runs on below the page. */
function drawSitter(): SceneNode[] {
  const face =
    "M-17 0L-19 9Q-24 17 -25.5 20Q-25 22.5 -20.5 23L-21 27L-19 30L-19.5 34Q-18 36 -18 39Q-18 46 -10 45Q-3 43.5 2 41Q6 56 1 68Q-4 76 -28 84L-30 130H56L50 82Q28 72 23 60Q19 46 23 26L26 -4Z";
  return [
    rotateNodes(ORIGIN, -14, [
      fillPath(createEllipsePath(createPoint(3, 3), 58, 15), "#6E0A1C"),
    ]),
    fillPath(
      face,
      createLinearGradient(createPoint(-20, 20), createPoint(40, 50), [
        "#FFF9F2",
        "#F7DFD0",
      ]),
    ),
    fillPath("M2 41Q12 37 16 27Q17 44 4 54Z", "#E3B3A1"),
    fillPath("M8 0Q9 16 18 21Q22 32 32 28Q44 20 34 4L28 -6Z", INK),
    fillPath(
      "M-20.5 25.5L-23 28L-20 30L-22 32.5Q-19 35.5 -12.5 29.5Q-17 28 -20.5 25.5Z",
      "#D0122F",
    ),
    strokePath("M14 23v9", "#B98A2E", 0.8),
    fillCircle(
      createPoint(14, 35),
      3.4,
      createRadialGradient(createPoint(13, 34), 4.5, ["#FFF3C9", "#B98A2E"]),
    ),
    fillPath(
      "M-52 260Q-54 100 -30 83L-14 78Q4 104 38 75L54 82Q72 100 70 260Z",
      INK,
    ),
    ...createRange(9).map((index) =>
      fillCircle(
        getPolarPoint(createPoint(11, 50), 19, 136 + index * 9.6),
        1.8,
        createRadialGradient(
          getPolarPoint(createPoint(10.5, 49.5), 19, 136 + index * 9.6),
          2.4,
          [WHITE, "#C9AFA2"],
        ),
      ),
    ),
    rotateNodes(ORIGIN, -14, [
      fillPath(
        "M-58 2Q-44 -12 -20 -13Q-20 -36 3 -36Q26 -36 27 -13Q50 -11 62 3Q36 -2 4 7Q-30 15 -58 2Z",
        createDiagonalGradient(createRect(-50, -36, 100, 50), ["#E6304A", RED]),
      ),
      fillPath("M-20 -13L-19.5 -20Q3 -14 26.5 -20L27 -13Q3 -5 -20 -13Z", INK),
    ]),
  ];
}

/** Tracks the weekday out to the full width of `frame`. */
function createMasthead({ stage, input }: ClockContext, frame: Rect): Layer {
  const text = getWeekdayName(input.localDateTime.weekday).toUpperCase();
  const size = Math.min(
    getSizeForCapHeight(BOLD_FONT, frame.height),
    frame.width / measureText(text, BOLD_FONT, 1),
  );
  const letterSpacing =
    (frame.width - measureText(text, BOLD_FONT, size)) / text.length;
  return stage.createLayer(`masthead-${text}`, insetRect(frame, -4), () => [
    drawLabel(text, getCenter(frame), {
      font: BOLD_FONT,
      size,
      letterSpacing,
      fill: RED,
    }),
  ]);
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { masthead, time, caption, sitter } = PLANS[layout];
  const style: CaptionStyle = {
    font: "Jost-Medium",
    fill: INK,
    letterSpacing: 0.8,
  };
  const dateText = formatDayAndMonth(
    input.localDateTime,
    input.locale,
    layout === "small" ? "short" : "long",
  ).toUpperCase();
  return [
    stage.createBackground("cover", () => [
      ...drawCover(stage.bounds),
      drawAtOrigin(sitter, drawSitter()),
      ...(layout === "wide"
        ? [
            fillRect(createRect(186, 141, 48, 20), WHITE),
            drawBarcode(createRect(189, 144, 42, 14), INK),
          ]
        : []),
    ]),
    createMasthead(context, masthead),
    createTimeLayers(
      context,
      createFontNumerals(FONT, { fill: INK }, -0.02),
      time,
    ),
    createCaption(context, "date", dateText, caption, {
      ...style,
      align: "left",
    }),
    createTimeSuffix(
      context,
      layout === "small"
        ? createPoint(156, 48)
        : offsetPoint(caption, caption.width, 0),
      { ...style, align: "right" },
    ),
  ];
}

export const didoneFace = defineClockFace({
  fallbackColours: { background: "#F7D5C9", foreground: INK },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createFontNumerals(BOLD_FONT, { fill: WHITE }),
      captionFont: "Jost-Medium",
    }),
  drawWallpaper: (bounds) => [
    ...drawCover(bounds),
    translateNodes(createPoint(104, 256), drawSitter(), 1.45),
  ],
});
