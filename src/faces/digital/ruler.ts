/** Ruler: a steel scale, one graduation a minute, that slides under a fixed cursor on a cutting mat. */
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaptionRow,
  createDateCaption,
  createTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
} from "../primitives/geometry";
import { fillPath, rotateNodes } from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import {
  drawGraduations,
  drawLockScrew,
  drawMat,
  drawPencil,
  drawSlider,
  drawSteel,
  FONT,
} from "./parts/rulerArt";

const ETCH = "#17191C";
const PLANS = {
  small: {
    steelY: 87,
    pitch: 4.6,
    head: { x: 15, y: 16, width: 140, height: 66 },
    captionY: 154,
  },
  wide: {
    steelY: 102,
    pitch: 6,
    head: { x: 100, y: 17, width: 164, height: 79 },
    captionY: 50,
  },
  tall: {
    steelY: 190,
    pitch: 4.6,
    head: { x: 12, y: 110, width: 146, height: 74 },
    captionY: 268,
  },
};
const STEEL_HEIGHT = 50;

/** One image for each quarter of an hour, with its overruns, slides behind `viewport`, whose centre is the cursor. */
function createScaleLayer(
  { stage, input }: ClockContext,
  viewport: Rect,
  pitch: number,
  colour: Colour,
): Layer {
  const overrunCount = Math.ceil(viewport.width / 2 / pitch);
  const { minute } = input.localDateTime;
  const firstMinute = minute - (minute % 15) - overrunCount;
  const strip = {
    ...viewport,
    x: getCenter(viewport).x - (minute - firstMinute) * pitch,
    width: (15 + 2 * overrunCount) * pitch,
  };
  return stage.createSprite(
    `scale-${firstMinute}`,
    strip,
    (localStrip) => drawGraduations(localStrip, pitch, firstMinute, colour),
    { clip: viewport, motion: { type: "slide", id: "scale" } },
  );
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { steelY, pitch, head, captionY } = PLANS[layout];
  const steel = { ...stage.bounds, y: steelY, height: STEEL_HEIGHT };
  const glass = createCenteredRect(
    createPoint(getCenter(head).x, getCenter(steel).y - 1),
    50,
    STEEL_HEIGHT - 4,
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
      ...drawLockScrew(head),
      ...(layout === "tall" ? [drawPencil(createPoint(40, 330), -14)] : []),
    ]),
    createScaleLayer(context, steel, pitch, ETCH),
    stage.createLayer(
      "slider",
      insetRect({ ...head, height: getBottom(steel) - head.y + 8 }, -8),
      () => drawSlider(head, glass),
    ),
    createTimeLayers(context, createFontNumerals(FONT, { fill: ETCH }), {
      frame: insetRect(head, 14, 15),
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
      ? createTimeSuffix(context, createPoint(131, 27), {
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
    drawPencil(createPoint(62, 388), -22),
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
