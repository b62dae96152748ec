/** Odometer: four number drums of a mechanical counter, with their neighbouring digits curving out of sight. */
import {
  createCaptionRow,
  createTimeSuffix,
  hasTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  offsetPoint,
  splitIntoColumns,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { fillRect } from "../primitives/nodes";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import {
  drawDrumDigits,
  drawHammeredCase,
  drawKnobs,
  drawOpening,
  drawPlate,
  FONT,
  getNeighbours,
  listDrums,
} from "./parts/odometerArt";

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
