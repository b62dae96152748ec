/** Odometer: four number drums of a mechanical counter, with their neighbouring digits curving out of sight. */
import {
  createCaptionRow,
  createTimeSuffix,
  hasTimeSuffix,
} from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import {
  BLACK,
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
  ORIGIN,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawLitGround,
} from "../primitives/lighting";
import {
  createPolishedGradient,
  drawScrew,
  METALS,
} from "../primitives/metals";
import {
  clipNodes,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import { drawFontGlyph } from "../primitives/timeNumerals";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import { drawRecess } from "./parts/patterns";

const FONT = "BarlowCondensed-SemiBold";
const IVORY = "#F7F0DC";
/** The digits that each drum carries. */
const DRUM_DIGITS = ["012", "0123456789", "012345", "0123456789"];
const PLANS = {
  small: {
    openings: [
      { x: 13, y: 20, width: 69, height: 104 },
      { x: 88, y: 20, width: 69, height: 104 },
    ],
    plate: { x: 18, y: 137, width: 134, height: 20 },
  },
  wide: {
    openings: [
      { x: 40, y: 14, width: 136, height: 116 },
      { x: 188, y: 14, width: 136, height: 116 },
    ],
    plate: { x: 106, y: 141, width: 152, height: 20 },
  },
  tall: {
    openings: [
      { x: 22, y: 24, width: 126, height: 132 },
      { x: 22, y: 174, width: 126, height: 132 },
    ],
    plate: { x: 18, y: 323, width: 134, height: 21 },
  },
};

function drawHammeredCase(bounds: Rect): SceneNode[] {
  const dimples = {
    count: Math.round((bounds.width * bounds.height) / 40),
    width: 3,
    seed: 6,
  };
  return [
    drawLitGround(bounds, "#7E8F9C", "#2F3B45"),
    drawSpeckles(offsetRect(bounds, 0.6, 0.8), {
      ...dimples,
      colour: "#FFFFFF12",
    }),
    drawSpeckles(bounds, { ...dimples, colour: "#1A252E17" }),
  ];
}

/** Returns the digits above and below `digit` on a drum. */
function getNeighbours(digit: string, drumDigits: string): string[] {
  const index = drumDigits.indexOf(digit);
  return [-1, 1].map(
    (step) =>
      drumDigits[(index + step + drumDigits.length) % drumDigits.length],
  );
}

function drawDrumDigits(
  digit: string,
  drumDigits: string,
  drum: Rect,
  colour: Colour,
  neighbourColour: Colour,
): SceneNode[] {
  const height = Math.min(drum.height * 0.46, drum.width * 1.28);
  const cell = createCenteredRect(ORIGIN, height);
  const neighbours = getNeighbours(digit, drumDigits).map((neighbour, index) =>
    translateNodes(
      offsetPoint(getCenter(drum), 0, (2 * index - 1) * height * 0.97),
      [drawFontGlyph(neighbour, cell, FONT, { fill: neighbourColour })],
      0.94,
      0.58,
    ),
  );
  return [
    clipNodes(createRectPath(drum), neighbours),
    translateNodes(getCenter(drum), [
      drawFontGlyph(digit, cell, FONT, { fill: colour }),
    ]),
  ];
}

function drawDrumBody(drum: Rect, colour: Colour): SceneNode[] {
  const teeth = createRange(21).map(
    (index) =>
      formatPath`M${getRight(drum)} ${getCenter(drum).y + (drum.height / 2) * Math.sin((index - 10) * 0.14)}h2.4`,
  );
  return [
    fillRect(
      drum,
      createVerticalGradient(drum, [
        darkenColour(colour, 0.8),
        [0.3, lightenColour(colour, 0.2)],
        [0.45, colour],
        [0.7, darkenColour(colour, 0.15)],
        darkenColour(colour, 0.88),
      ]),
    ),
    strokePath(
      teeth.join(""),
      createVerticalGradient(drum, ["#2A1D08", [0.35, "#F3D78E"], "#1A1204"]),
      1.8,
    ),
    fillRect(
      { ...drum, width: 0.6 },
      createVerticalGradient(drum, ["#FFFFFF00", "#FFFFFF60", "#FFFFFF00"]),
    ),
  ];
}

function listDrums(opening: Rect): Rect[] {
  return splitIntoColumns(
    { ...opening, x: opening.x + 1, width: opening.width - 4 },
    2,
    3,
  );
}

function drawOpening(opening: Rect, colour: Colour): SceneNode[] {
  const rim = insetRect(opening, -2.6);
  return [
    fillRect(
      rim,
      createPolishedGradient(rim, METALS.chrome),
      6.6,
      createDropShadows(1.8, 0.6),
    ),
    ...drawRecess(
      opening,
      4,
      BLACK,
      3,
      listDrums(opening).flatMap((drum) => drawDrumBody(drum, colour)),
    ),
  ];
}

function createDrumLayers(
  { stage, input, hours, minutes }: ClockContext,
  drums: Rect[],
  colour: Colour,
): Layer[] {
  return [...hours.padStart(2, "0"), ...minutes].map((digit, index) => {
    const drumDigits = index === 0 && !input.hour24 ? "01" : DRUM_DIGITS[index];
    const drawDigits = (drum: Rect) =>
      drawDrumDigits(digit, drumDigits, drum, colour, withAlpha(colour, 0.3));
    return stage.createSprite(
      `drum-${digit}-${getNeighbours(digit, drumDigits).join("")}`,
      drums[index],
      drawDigits,
      { motion: { type: "fade", id: `drum-${index}` } },
    );
  });
}

function drawPlate(plate: Rect): SceneNode[] {
  return [
    fillRect(
      plate,
      createDiagonalGradient(plate, ["#F6E3A6", "#D2AB58"]),
      3,
      createDropShadows(1, 0.6),
    ),
    drawBevel(createRectPath(plate, 3), plate, 0.8, 0.6),
    ...[5, plate.width - 5].flatMap((dx) =>
      drawScrew(
        offsetPoint(plate, dx, plate.height / 2),
        2.2,
        METALS.brass,
        dx,
      ),
    ),
  ];
}

/** The counter's shaft and its knurled reset knobs, to each side of the wide layout. */
function drawKnobs(): SceneNode[] {
  return [12, 334].flatMap((x) => {
    const knob = createRect(x, 40, 18, 64);
    const shaft = createRect(x - 10 + (x < 100 ? 20 : 0), 64, 18, 16);
    return [
      ...[shaft, knob].map((part) =>
        fillRect(
          part,
          createVerticalGradient(part, [
            "#4A5057",
            [0.28, WHITE],
            [0.6, "#8D949B"],
            "#23272B",
          ]),
          3,
          createDropShadows(2.5, 0.55),
        ),
      ),
      strokePath(
        createRange(19)
          .map(
            (index) =>
              formatPath`M${x + 2} ${72 + 31 * Math.sin((index - 9) * 0.15)}h14`,
          )
          .join(""),
        "#14181C99",
        0.8,
      ),
    ];
  });
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { openings, plate } = PLANS[layout];
  return [
    stage.createBackground("counter", () => [
      ...drawHammeredCase(stage.bounds),
      ...(layout === "wide" ? drawKnobs() : []),
      ...drawOpening(openings[0], "#1E1E20"),
      ...drawOpening(openings[1], "#A8191B"),
      ...drawPlate(plate),
    ]),
    createDrumLayers(context, openings.flatMap(listDrums), IVORY),
    createCaptionRow(
      context,
      offsetPoint(plate, 12, plate.height / 2),
      plate.width - 24,
      { font: FONT, size: 13, fill: "#2E1F06", letterSpacing: 0.8 },
    ),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const isWide = layout === "wide";

  const row = isWide
    ? createRect(3, 2, hasTimeSuffix(context) ? 128 : 166, 72)
    : createRect(6, 17, 64, 42);
  const drums = splitIntoColumns(row, 2, row.width * 0.05).flatMap((pair) =>
    splitIntoColumns(pair, 2, 1.5),
  );
  return [
    stage.createLayer("drums", row, () =>
      drums.map((drum) =>
        fillRect(
          drum,
          createVerticalGradient(drum, ["#FFFFFF05", "#FFFFFF47", "#FFFFFF05"]),
        ),
      ),
    ),
    createDrumLayers(context, drums, WHITE),
    isWide
      ? createTimeSuffix(context, createPoint(134, 38), {
          font: FONT,
          size: 14,
          fill: WHITE,
          align: "left",
        })
      : [],
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const openings = splitIntoColumns(createRect(14, 246, 172, 112), 2, 8);
  return [
    ...drawHammeredCase(bounds),
    ...drawOpening(openings[0], "#1E1E20"),
    ...drawOpening(openings[1], "#A8191B"),
    ...openings
      .flatMap(listDrums)
      .flatMap((drum, index) =>
        drawDrumDigits(
          "TIME"[index],
          "DEFHIJLMNSTU",
          drum,
          IVORY,
          withAlpha(IVORY, 0.3),
        ),
      ),
  ];
}

export const odometerFace = defineClockFace({
  fallbackColours: { background: "#2F3B45", foreground: IVORY },
  composeClock,
  composeLock,
  drawWallpaper,
});
