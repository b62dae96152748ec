/** Sentence: the time written out in an italic serif, blocked in gold on oxblood bookcloth. */
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaptionRow,
  createSecondsCaption,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import type { FaceInput } from "../FaceInput";
import { measureText } from "../fonts";
import { createGridPath } from "../primitives/alignedGrids";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
  ORIGIN,
} from "../primitives/geometry";
import { drawLitGround } from "../primitives/lighting";
import { createPolishedGradient, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import { getSentencePhrases } from "./parts/timeWording";

const FONT = "EBGaramond-MediumItalic";
const GOLD = "#F0CF86";
const CREAM = "#FFF4DC";
const PLANS = {
  small: {
    size: 24,
    frame: { x: 16, y: 22, width: 138, height: 110 },
    caption: { x: 24, y: 147, width: 122 },
  },
  wide: {
    size: 39,
    frame: { x: 24, y: 18, width: 316, height: 112 },
    caption: { x: 30, y: 145, width: 304 },
  },
  tall: {
    size: 30,
    frame: { x: 16, y: 100, width: 138, height: 140 },
    caption: { x: 25, y: 328, width: 120 },
  },
};

interface Phrase {
  text: string;
  isEmphasised?: boolean;
}

function drawCloth(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#7C1F2B", "#380A13"),
    strokePath(createGridPath(bounds, 1.6), "#1A030826", 0.55),
    drawSpeckles(bounds, {
      colour: "#FFC9C012",
      count: 1200,
      width: 0.7,
      seed: 4,
    }),
  ];
}

function drawGiltBorder(border: Rect, radius: number): SceneNode[] {
  const foil = createPolishedGradient(border, {
    highlight: "#FFF0C2",
    base: "#D2A650",
    shade: "#96702A",
  });
  return [
    strokePath(
      createRectPath(offsetRect(border, -0.3, -0.4), radius),
      "#1A0308",
      1.4,
    ),
    strokePath(createRectPath(border, radius), foil, 1.1),
    strokePath(createRectPath(insetRect(border, 2.6), radius - 2.6), foil, 0.4),
  ];
}

/** A stem with paired leaves, centred on (0, 0) and about 60 wide. */
function drawSprig(): SceneNode[] {
  const leaf = "M0 0q3 -6.5 10 -5.5q-3 6 -10 5.5Z";
  const half = [
    strokePath("M3 0H30", GOLD, 0.5),
    ...[5, 13, 21].flatMap((x) =>
      [1, -1].map((side) =>
        translateNodes(
          createPoint(x, 0),
          [fillPath(leaf, GOLD)],
          1 - x / 70,
          side * (1 - x / 70),
        ),
      ),
    ),
  ];
  return [
    fillCircle(ORIGIN, 1.7, GOLD),
    ...half,
    translateNodes(ORIGIN, half, -1),
  ];
}

/** Groups the sentence into at most `lineCount` lines, which is 3 or 4. */
function listLines(input: FaceInput, lineCount: number): Phrase[][] {
  const [quantity, relation, hour, partOfDay] = getSentencePhrases(
    input.localDateTime,
  );
  const opening = [{ text: "It is" }, { text: quantity, isEmphasised: true }];
  const hourPhrase = { text: hour, isEmphasised: true };
  const middle =
    lineCount === 3
      ? [[{ text: relation }, hourPhrase]]
      : [[{ text: relation }], [hourPhrase]];
  return [opening, ...middle, [{ text: partOfDay }]]
    .map((line) => line.filter(({ text }) => text))
    .filter((line) => line.length > 0);
}

/** Each phrase is a sprite of its own, so that a timeline holds few images. A line wider than `frame` shrinks. */
function createSentenceLayers(
  stage: Stage,
  lines: Phrase[][],
  frame: Rect,
  size: number,
  colours: [plain: Colour, emphasised: Colour],
): Layer[] {
  const lineHeight = Math.min(frame.height / lines.length, size * 1.3);
  return lines.flatMap((line, lineIndex) => {
    const measureWidth = (phrases: Phrase[], fontSize: number) =>
      measureText(
        phrases.map(({ text }) => `${text.replace("’", "'")} `).join(""),
        FONT,
        fontSize,
      );
    const lineSize = Math.min(
      size,
      Math.floor(frame.width / measureWidth(line, 1)),
    );
    const left =
      getCenter(frame).x -
      (measureWidth(line, lineSize) - measureText(" ", FONT, lineSize)) / 2;
    const y =
      getCenter(frame).y + (lineIndex - (lines.length - 1) / 2) * lineHeight;
    return line.map(({ text, isEmphasised }, index) => {
      const box = createRect(
        left + measureWidth(line.slice(0, index), lineSize),
        y - lineSize * 0.4,
        measureWidth([line[index]], lineSize),
        lineSize * 0.8,
      );
      const draw = (localBox: Rect) => [
        drawLabel(text, getRectPoint(localBox, 0, 0.5), {
          font: FONT,
          size: lineSize,
          align: "left",
          fill: colours[isEmphasised ? 1 : 0],
        }),
      ];
      return stage.createSprite(`phrase-${text}`, box, draw, {
        padding: lineSize * 0.3,
        motion: { type: "fade", id: `phrase-${lineIndex}-${index}` },
      });
    });
  });
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { size, frame, caption } = PLANS[layout];
  const drawSprigs = () =>
    [
      offsetPoint(getRectPoint(frame, 0.5, 0), 0, -26),
      offsetPoint(getRectPoint(frame, 0.5, 1), 0, 26),
    ].map((center) => translateNodes(center, drawSprig()));
  const style: CaptionStyle = {
    font: "EBGaramond-Medium",
    fill: GOLD,
    letterSpacing: 1.2,
  };
  return [
    stage.createBackground("cloth", () => [
      ...drawCloth(stage.bounds),
      ...drawGiltBorder(insetRect(stage.bounds, 7), 15),
      ...(layout === "tall" ? drawSprigs() : []),
    ]),
    createSentenceLayers(
      stage,
      listLines(input, layout === "wide" ? 3 : 4),
      frame,
      size,
      [GOLD, CREAM],
    ),
    createCaptionRow({ ...context, period: "" }, caption, caption.width, style),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  if (layout === "wide") {
    return [
      createSentenceLayers(
        stage,
        listLines(input, 3),
        createRect(2, 3, 168, 68),
        22,
        [WHITE, WHITE],
      ),
      createSecondsCaption(context, createPoint(161, 66), {
        font: FONT,
        size: 12,
        fill: WHITE,
      }),
    ];
  }
  const [quantity, relation, hour] = getSentencePhrases(input.localDateTime);
  const lines = [quantity, relation.replace(/^minutes? /, ""), hour]
    .filter((text) => text)
    .map((text) => [{ text }]);
  return [
    createSentenceLayers(stage, lines, createRect(6, 13, 64, 48), 16, [
      WHITE,
      WHITE,
    ]),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  return [
    ...drawCloth(bounds),
    ...drawGiltBorder(insetRect(bounds, 9), 20),
    drawLabel("&", createPoint(100, 285), {
      font: FONT,
      size: 130,
      fill: createPolishedGradient(createRect(50, 230, 100, 110), METALS.brass),
    }),
    translateNodes(createPoint(100, 362), drawSprig(), 1.2),
  ];
}

export const sentenceFace = defineClockFace({
  fallbackColours: { background: "#55131E", foreground: CREAM },
  composeClock,
  composeLock,
  drawWallpaper,
});
