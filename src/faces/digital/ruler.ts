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
  getRight,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawGlassReflection,
  drawInnerShadow,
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
  groupNodes,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import {
  createFontNumerals,
  createTimeLayers,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Point, Rect, SceneNode } from "../scene";
import { createGridPath, drawRecess } from "./parts/patterns";

const FONT = "BarlowCondensed-SemiBold";
const ETCH = "#17191C";
const CURSOR_RED = "#E0261C";
const MAT_LINE = "#DDF3FF";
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

/** The slider of a caliper: an anodised body that wraps the scale, with a readout above and a glazed cursor below. */
function drawSlider(head: Rect, glass: Rect): SceneNode[] {
  const foot = insetRect(glass, -9);
  const body = formatPath`M${head.x + 9} ${head.y}H${getRight(head) - 9}q9 0 9 9V${getBottom(head) - 9}q0 9 -9 9H${getRight(foot) + 7}q-7 0 -7 7V${getBottom(foot) - 6}q0 6 -6 6H${foot.x + 6}q-6 0 -6 -6V${getBottom(head) + 7}q0 -7 -7 -7H${head.x + 9}q-9 0 -9 -9V${head.y + 9}q0 -9 9 -9Z`;
  const bounds = { ...head, height: getBottom(foot) - head.y };
  const glassOutline = createRectPath(glass, 4);
  const top = getRectPoint(glass, 0.5, 0);
  return [
    groupNodes(
      [
        fillPath(
          body,
          createDiagonalGradient(bounds, [
            "#4B5058",
            [0.4, "#24272C"],
            "#111316",
          ]),
          createDropShadows(3, 0.55),
        ),
      ],
      {
        clip: createRectPath(insetRect(bounds, -12)) + glassOutline,
        clipRule: "evenodd",
      },
    ),
    drawBevel(body, bounds, 1, 0.5),
    drawInnerShadow(glassOutline, glass, 2),
    drawGlassReflection(glassOutline, glass, 0.35),
    strokePath(glassOutline, createPolishedGradient(glass, METALS.brass), 1.6),
    strokePath(formatPath`M${top}v${glass.height}`, CURSOR_RED, 1.1),
    fillPath(formatPath`M${top}m-5 -5h10l-5 9Z`, CURSOR_RED),
    ...drawRecess(
      insetRect(head, 8),
      4,
      createVerticalGradient(head, ["#FFFBEA", "#EBE0BE"]),
      2,
    ),
    ...[0, 1].flatMap((side) =>
      drawScrew(
        offsetPoint(getRectPoint(foot, side, 1), 5 - 10 * side, -5),
        2,
        METALS.steel,
        side * 70,
      ),
    ),
  ];
}

function drawLockScrew(head: Rect): SceneNode[] {
  const knob = createRect(getRight(head) - 44, head.y - 9, 24, 7);
  const stem = createRect(knob.x + 8, knob.y, 8, 12);
  const { highlight, base, shade } = METALS.brass;
  const knurls = splitIntoColumns(knob, 12, 1.3).map((knurl) =>
    createRectPath(knurl),
  );
  return [
    ...[stem, knob].map((part) =>
      fillRect(
        part,
        createHorizontalGradient(part, [
          shade,
          [0.3, highlight],
          [0.6, base],
          shade,
        ]),
        1.5,
        createDropShadows(1.5, 0.5),
      ),
    ),
    fillPath(knurls.join(""), withAlpha(shade, 0.5)),
  ];
}

/** A hexagonal pencil whose point is at `tip`. */
function drawPencil(tip: Point, degrees: number): SceneNode {
  const barrel = createRect(24, -5.5, 260, 11);
  const facets = createVerticalGradient(barrel, [
    [0.3, "#FFDD66"],
    [0.3, "#F7B91E"],
    [0.72, "#F0AC12"],
    [0.72, "#C07F08"],
  ]);
  return translateNodes(tip, [
    rotateNodes(ORIGIN, degrees, [
      fillPath(
        "M0 0L24 -5.5H284V5.5H24Z",
        createVerticalGradient(barrel, ["#F8E2BC", "#C79C62"]),
        createDropShadows(3, 0.5),
      ),
      fillPath(
        "M284 -5.5H23q4 1.6 1 3.3q5 2.3 0 4.6q3 1.5 -1 3.1H284Z",
        facets,
      ),
      fillPath("M0 0L8 -1.85V1.85Z", "#2A2C30"),
    ]),
  ]);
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
