/** Ruler: a steel scale, one graduation a minute, that slides under a fixed cursor on a cutting mat. */
import { padTwoDigits } from "../../core/time/formatting";
import type { CaptionStyle } from "../primitives/captionLayers";
import {
  createCaptionRow,
  createDateCaption,
  createTimeSuffix,
} from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import { WHITE, withAlpha } from "../primitives/colours";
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
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawGlassReflection,
  drawLitGround,
} from "../primitives/lighting";
import {
  createPolishedGradient,
  drawScrew,
  METALS,
} from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import {
  createFontNumerals,
  createTimeLayers,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import { createGridPath } from "./parts/patterns";

const FONT = "BarlowCondensed-SemiBold";
const ETCH = "#17191C";
const CURSOR_RED = "#E0261C";
const MAT_LINE = "#DDF3FF";
const PLANS = {
  small: {
    steelY: 92,
    pitch: 4.6,
    head: { x: 17, y: 16, width: 136, height: 66 },
    captionY: 156,
  },
  wide: {
    steelY: 98,
    pitch: 6,
    head: { x: 102, y: 11, width: 160, height: 78 },
    captionY: 50,
  },
  tall: {
    steelY: 190,
    pitch: 4.6,
    head: { x: 12, y: 102, width: 146, height: 76 },
    captionY: 268,
  },
};
const STEEL_HEIGHT = 50;

function drawMat(bounds: Rect): SceneNode[] {
  const diagonal = formatPath`M${getRectPoint(bounds, 0, 1)}l600 -600M${getRectPoint(bounds, 0, 1)}l600 -346`;
  return [
    drawLitGround(bounds, "#1F66A8", "#0C3560"),
    strokePath(createGridPath(bounds, 8.5), withAlpha(MAT_LINE, 0.13), 0.35),
    strokePath(
      createGridPath(bounds, 42.5) + diagonal,
      withAlpha(MAT_LINE, 0.3),
      0.6,
    ),
  ];
}

function drawSteel(steel: Rect): SceneNode[] {
  return [
    fillRect(
      steel,
      createHorizontalGradient(steel, [
        "#AEB4BA",
        [0.3, "#F4F6F7"],
        [0.62, "#C9CED3"],
        [0.8, "#E4E7EA"],
        "#9FA6AD",
      ]),
      0,
      createDropShadows(2.2, 0.6),
    ),
    drawBrushMarks(steel, {
      colour: "#FFFFFF66",
      count: 130,
      width: 0.3,
      seed: 1,
    }),
    drawBrushMarks(steel, {
      colour: "#2A303824",
      count: 130,
      width: 0.3,
      seed: 2,
    }),
    fillRect({ ...steel, height: 0.7 }, WHITE),
  ];
}

/** `strip` starts at `firstMinute`, which may be negative. */
function drawGraduations(
  strip: Rect,
  pitch: number,
  firstMinute: number,
  colour: Colour,
): SceneNode[] {
  const marks = createRange(Math.floor(strip.width / pitch) + 1).map(
    (index) => ({
      x: strip.x + index * pitch,
      minute: (((firstMinute + index) % 60) + 60) % 60,
    }),
  );
  const getLength = (minute: number) =>
    strip.height * (minute % 10 === 0 ? 0.4 : minute % 5 === 0 ? 0.31 : 0.2);
  const fineMarks = marks.map(
    ({ x }) =>
      formatPath`M${x} ${getBottom(strip)}v${-strip.height * 0.13}m${pitch / 2} ${strip.height * 0.05}V${getBottom(strip)}`,
  );
  const labels = marks
    .filter(({ minute }) => minute % 10 === 0)
    .map(({ x, minute }) =>
      drawLabel(
        padTwoDigits(minute),
        createPoint(x, strip.y + strip.height * 0.62),
        { font: FONT, size: strip.height * 0.38, fill: colour },
      ),
    );
  return [
    strokePath(
      marks
        .map(
          ({ x, minute }) => formatPath`M${x} ${strip.y}v${getLength(minute)}`,
        )
        .join(""),
      colour,
      0.9,
    ),
    strokePath(fineMarks.join(""), colour, 0.45),
    clipNodes(createRectPath(strip), labels),
  ];
}

/** One image of an hour and its overruns slides behind `viewport`, whose centre is the cursor. */
function createScaleLayer(
  { stage, input }: ClockContext,
  viewport: Rect,
  pitch: number,
  colour: Colour,
): Layer {
  const overrunCount = Math.ceil(viewport.width / 2 / pitch);
  const strip = {
    ...viewport,
    x:
      getCenter(viewport).x -
      (input.localDateTime.minute + overrunCount) * pitch,
    width: (60 + 2 * overrunCount) * pitch,
  };
  return stage.createSprite(
    "scale",
    strip,
    (localStrip) => drawGraduations(localStrip, pitch, -overrunCount, colour),
    { clip: viewport, motion: { type: "slide", id: "scale" } },
  );
}

function drawHead(head: Rect): SceneNode[] {
  return [
    fillRect(
      head,
      createDiagonalGradient(head, ["#FFFDF4", "#E3DCC6"]),
      7,
      createDropShadows(3.5, 0.55),
    ),
    drawBevel(createRectPath(insetRect(head, 0.6), 6.4), head, 1.2, 0.45),
    ...[7, head.width - 7].flatMap((dx) =>
      drawScrew(offsetPoint(head, dx, 7), 2.3, METALS.brass, dx),
    ),
  ];
}

/** A glass slide in a brass frame, hung from the head. */
function drawCursor(glass: Rect): SceneNode[] {
  const outline = createRectPath(glass, 3);
  const top = getRectPoint(glass, 0.5, 0);
  return [
    fillPath(outline, "#BFE6FF26"),
    drawGlassReflection(outline, glass, 0.45),
    strokePath(outline, createPolishedGradient(glass, METALS.brass), 2.6, {
      shadows: createDropShadows(1.5, 0.5),
    }),
    strokePath(formatPath`M${top}v${glass.height - 1}`, CURSOR_RED, 1.1),
    fillPath(formatPath`M${top}m-5.5 1.3h11l-5.5 9Z`, CURSOR_RED),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { steelY, pitch, head, captionY } = PLANS[layout];
  const steel = { ...stage.bounds, y: steelY, height: STEEL_HEIGHT };
  const glass = createRect(
    getCenter(head).x - 21,
    getBottom(head) - 1,
    42,
    getBottom(steel) - getBottom(head) + 5,
  );
  const style: CaptionStyle = {
    font: FONT,
    size: layout === "wide" ? 17 : 12.5,
    fill: WHITE,
    letterSpacing: 0.8,
  };
  const captions =
    layout === "wide"
      ? [
          createDateCaption(context, createPoint(52, captionY), {
            ...style,
            size: 15,
          }),
          createTimeSuffix(context, createPoint(312, captionY), style),
        ]
      : [createCaptionRow(context, createPoint(18, captionY + 2), 134, style)];
  return [
    stage.createBackground("mat", () => [
      ...drawMat(stage.bounds),
      ...drawSteel(steel),
      ...drawHead(head),
    ]),
    createScaleLayer(context, steel, pitch, ETCH),
    stage.createLayer("cursor", insetRect(glass, -6), () => drawCursor(glass)),
    createTimeLayers(context, createFontNumerals(FONT, { fill: ETCH }), {
      frame: insetRect(head, 12, 13),
    }),
    ...captions,
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const isWide = context.layout === "wide";
  const viewport = isWide
    ? createRect(2, 42, 168, 32)
    : createRect(12, 42, 52, 24);
  const top = getRectPoint(viewport, 0.5, 0);
  return [
    createScaleLayer(context, viewport, isWide ? 4 : 3, withAlpha(WHITE, 0.8)),
    context.stage.createLayer("cursor", createCenteredRect(top, 14, 30), () => [
      fillPath(formatPath`M${top}m-4.5 -6h9l-3.5 6v13h-2v-13Z`, WHITE),
    ]),
    createTimeLayers(context, createFontNumerals(FONT, { fill: WHITE }), {
      frame: isWide ? createRect(40, 3, 92, 29) : createRect(12, 15, 52, 18),
    }),
    isWide
      ? createTimeSuffix(context, createPoint(134, 27), {
          font: FONT,
          size: 13,
          fill: WHITE,
          align: "left",
        })
      : [],
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const steel = createRect(-80, 280, 360, STEEL_HEIGHT);
  return [
    ...drawMat(bounds),
    rotateNodes(getCenter(steel), -30, [
      ...drawSteel(steel),
      ...drawGraduations(steel, 4.6, -14, ETCH),
    ]),
  ];
}

export const rulerFace = defineClockFace({
  fallbackColours: { background: "#144B82", foreground: WHITE },
  composeClock,
  composeLock,
  drawWallpaper,
});
