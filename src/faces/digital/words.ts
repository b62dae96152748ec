/** Words: a tray of letter tiles. Those that spell the time are lit, and up to four dots add the odd minutes. */
import { getWeekdayName } from "../../core/time/formatting";
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaption,
  createTimeSuffix,
  formatCaptionDate,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../primitives/geometry";
import { fillCircle, fillRect } from "../primitives/nodes";
import type { Stage } from "../primitives/stage";
import type { Colour, Layer, Point, Rect, SceneNode } from "../scene";
import { getTileWords } from "./parts/timeWording";
import {
  drawLetter,
  drawLitTiles,
  drawTray,
  FONT,
  listTiles,
} from "./parts/wordsArt";

const LIT_COLOUR = "#FFE9B0";
/** Minute words come before hour words. Lower-case letters belong to no word. */
const PLANS = {
  small: {
    tray: { x: 9, y: 10, width: 152, height: 134 },
    rows: [
      "ITmISaHALFn",
      "TWENTYtFIVE",
      "QUARTERlTEN",
      "PASTTOeNINE",
      "SEVENELEVEN",
      "THREETWELVE",
      "FOURFIVESIX",
      "EIGHTTWOONE",
      "TENdkOCLOCK",
    ],
  },
  wide: {
    tray: { x: 12, y: 11, width: 340, height: 133 },
    rows: [
      "ITmISaTWENTYnFIVE",
      "QUARTERtHALFeTENl",
      "PASTTOyONETWOFOUR",
      "THREEFIVESIXSEVEN",
      "EIGHTdNINEsELEVEN",
      "TENwTWELVEpOCLOCK",
    ],
  },
  tall: {
    tray: { x: 9, y: 14, width: 152, height: 312 },
    rows: [
      "ITmISan",
      "TWENTYt",
      "QUARTER",
      "FIVETEN",
      "HALFeTO",
      "PASTONE",
      "TWOFOUR",
      "THREEld",
      "FIVESIX",
      "ySEVENw",
      "EIGHTsp",
      "NINETEN",
      "ELEVENb",
      "gTWELVE",
      "OCLOCKr",
    ],
  },
};

function createWordLayer(
  stage: Stage,
  word: string,
  letterIndex: number,
  tiles: Rect[],
): Layer {
  const wordTiles = tiles.slice(letterIndex, letterIndex + word.length);
  const frame = {
    ...wordTiles[0],
    width: getRight(wordTiles[word.length - 1]) - wordTiles[0].x,
  };
  return stage.createLayer(
    `word-${word}-${letterIndex}`,
    insetRect(frame, -7),
    () => drawLitTiles(word, wordTiles),
  );
}

function createDotLayer(
  stage: Stage,
  dotCount: number,
  center: Point,
  colour: Colour,
): Layer {
  return stage.createLayer(
    `dots-${dotCount}`,
    createCenteredRect(center, 44, 10),
    () =>
      createRange(4).map((index) =>
        fillCircle(
          offsetPoint(center, (index - 1.5) * 9, 0),
          2.7,
          withAlpha(colour, index < dotCount ? 1 : 0.2),
        ),
      ),
  );
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { tray, rows } = PLANS[layout];
  const { leadingWords, hourWords, dotCount } = getTileWords(
    input.localDateTime,
  );
  const letters = rows.join("");
  const tiles = listTiles(tray, rows).flat();
  const footer = offsetPoint(getRectPoint(tray, 0.5, 1), 0, 13);
  const style: CaptionStyle = {
    font: "Jost-Medium",
    fill: "#A9C6D1",
    letterSpacing: 0.8,
  };
  const dayText =
    layout === "wide"
      ? formatCaptionDate(context)
      : getWeekdayName(input.localDateTime.weekday, "short").toUpperCase();
  return [
    stage.createBackground("tray", () => drawTray(stage.bounds, tray, rows)),
    // "FIVE" and "TEN" are in the grid twice: first as minutes, last as hours.
    leadingWords.map((word) =>
      createWordLayer(stage, word, letters.indexOf(word), tiles),
    ),
    hourWords.map((word) =>
      createWordLayer(stage, word, letters.lastIndexOf(word), tiles),
    ),
    createDotLayer(stage, dotCount, footer, LIT_COLOUR),
    createCaption(
      context,
      "date",
      dayText,
      { ...footer, x: tray.x + 10 },
      { ...style, align: "left" },
    ),
    createTimeSuffix(
      context,
      { ...footer, x: getRight(tray) - 10 },
      { ...style, align: "right" },
    ),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { leadingWords, hourWords, dotCount } = getTileWords(
    input.localDateTime,
  );
  const minuteWords = leadingWords.slice(2);
  if (layout !== "wide") {
    const words = [...minuteWords, ...hourWords];
    return [
      ...words.map((word, index) =>
        createCaption(
          context,
          `line${index}`,
          word,
          createPoint(38, 35 + (index - (words.length - 1) / 2) * 12),
          { font: FONT, size: 12, fill: WHITE },
        ),
      ),
      createDotLayer(stage, dotCount, createPoint(38, 66), WHITE),
    ];
  }
  const lines =
    minuteWords.length > 0
      ? [
          minuteWords.slice(0, -1).join(" "),
          [...minuteWords.slice(-1), ...hourWords].join(" "),
        ]
      : hourWords;
  return [
    lines.map((line, index) => {
      const row = createRect(3, 5 + index * 25, 166, 23);
      return stage.createLayer(`line-${line}`, row, () =>
        splitIntoColumns(row, 11, 1).flatMap((tile, column) => {
          const letter = line.padEnd(11)[column];
          return [
            fillRect(tile, withAlpha(WHITE, letter === " " ? 0.08 : 0.22), 2),
            drawLetter(letter, insetRect(tile, -2), WHITE),
          ];
        }),
      );
    }),
    createDotLayer(stage, dotCount, createPoint(24, 64), WHITE),
    createTimeSuffix(context, createPoint(164, 64), {
      font: FONT,
      size: 11,
      fill: WHITE,
      align: "right",
    }),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const tray = createRect(8, 206, 184, 184);
  const rows = [
    "HOURSNDY",
    "EALLWKIM",
    "SOINFTHE",
    "RGOODLAC",
    "UEVTIMEN",
    "MINUTESP",
    "DAYKNOWB",
    "LTERSOON",
  ];
  const tiles = listTiles(tray, rows).flat();
  return [
    ...drawTray(bounds, tray, rows),
    ...["ALL", "IN", "GOOD", "TIME"].flatMap((word) => {
      const index = rows.join("").indexOf(word);
      return drawLitTiles(word, tiles.slice(index, index + word.length));
    }),
  ];
}

export const wordsFace = defineClockFace({
  fallbackColours: { background: "#10262F", foreground: LIT_COLOUR },
  composeClock,
  composeLock,
  drawWallpaper,
});
