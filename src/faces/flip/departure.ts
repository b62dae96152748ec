/** Departure: a station board with one flap a character, and the date in yellow. */
import { formatDate, getTimeParts } from "../../core/time/formatting";
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { createPanelStage } from "../composition/panelStage";
import { composeWallpaper } from "../composition/wallpaper";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { getSizeForCapHeight } from "../fonts";
import { WHITE, withAlpha } from "../primitives/colours";
import { createDigitSprites, getTimeDigits } from "../primitives/digits";
import {
  createBand,
  createCenteredRect,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawDots } from "../primitives/grids";
import {
  createDropShadows,
  createShadow,
  drawLitGround,
} from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import { drawLabel, drawText } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import type {
  Colour,
  Composition,
  Layer,
  Point,
  Rect,
  SceneNode,
  Size,
} from "../scene";
import { composeCardLock } from "./parts/composeCardLock";
import { drawFlapShading, splitLockCard } from "./parts/flaps";

const FONT = "BarlowCondensed-SemiBold";
const YELLOW = "#FFCE1F";
const DATE_FLAP_COUNT = 10;

/** `accessory` is the sign above the flaps. */
const PLANS: PanelPlans = {
  square: {
    hours: [10, 46, 71, 70],
    minutes: [89, 46],
    caption: [10, 124, 150, 28],
    accessory: [14, 12, 142, 22],
  },
  wide: {
    hours: [14, 36, 112, 122],
    minutes: [140, 36],
    caption: [262, 36, 90, 122],
    accessory: [14, 6, 336, 20],
  },
  tall: {
    hours: [12, 52, 146, 112],
    minutes: [12, 172],
    caption: [12, 294, 146, 28],
    accessory: [14, 18, 142, 22],
  },
  banner: {
    hours: [8, 39, 106, 82],
    minutes: [128, 39],
    caption: [248, 56, 226, 48],
    accessory: [10, 6, 460, 22],
  },
};

function drawFlap(flap: Rect, character: string, colour: Colour): SceneNode[] {
  const outline = createRectPath(flap, flap.width * 0.06);
  const size = Math.min(
    getSizeForCapHeight(FONT, flap.height * 0.72),
    flap.width * (flap.height > 50 ? 1.85 : 1.55),
  );
  const clips = [0.07, 0.93].map((fractionX) =>
    createRectPath(
      createCenteredRect(
        getRectPoint(flap, fractionX, 0.5),
        flap.width * 0.035,
        flap.height * 0.1,
      ),
    ),
  );
  return [
    fillPath(outline, createVerticalGradient(flap, ["#2C2F36", "#1A1C21"])),
    drawLabel(character, getCenter(flap), { font: FONT, size, fill: colour }),
    drawFlapShading(outline, flap, "#030405", 0.2),
    fillPath(clips.join(""), "#80868F"),
  ];
}

/** One flap for each character of "THU 15 JUL". The wide board sets each word on a row of its own. */
function listDateFlaps({ caption, shape }: PanelStage): Rect[] {
  return shape === "wide"
    ? splitIntoRows(caption, 3, 3).flatMap((row) =>
        splitIntoColumns(row, 3, 1.6),
      )
    : splitIntoColumns(caption, DATE_FLAP_COUNT, 1.4);
}

function drawArrowRoundel(center: Point, radius: number): SceneNode {
  return translateNodes(
    center,
    [
      fillCircle(ORIGIN, 10, "#111318"),
      strokePath("M-4.5 4.5 4-4M-3-4.5h7.5V3", YELLOW, 2.2),
    ],
    radius / 10,
  );
}

function drawBoard(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#1B2B4D", "#080D1A"),
    drawBrushMarks(bounds, {
      colour: "#FFFFFF08",
      count: 260,
      width: 0.4,
      seed: 4,
    }),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, display, caption, shape, accessory: sign } = stage;
  const header = createBand(bounds, bounds.y, getBottom(sign) + 3);
  const colon =
    shape === "tall"
      ? []
      : [0.36, 0.64].map((fractionY) => getRectPoint(display, 0.5, fractionY));
  return [
    ...drawBoard(bounds),
    fillRect(
      header,
      createVerticalGradient(header, ["#FFDD55", "#F5BC0C"]),
      0,
      createDropShadows(2, 0.7),
    ),
    drawArrowRoundel(offsetPoint(getRectPoint(sign, 0, 0.5), 8, 0), 8),
    drawLabel("Departures", offsetPoint(getRectPoint(sign, 0, 0.5), 20, 0), {
      font: FONT,
      size: 17,
      align: "left",
      fill: "#111318",
    }),
    ...[...panels, caption].map((well) =>
      fillRect(insetRect(well, -2), "#030406", 3, [
        createShadow("#FFFFFF30", 0.4, 0, 0.7),
      ]),
    ),
    drawDots(colon, "#F4F4F0", shape === "square" ? 3.4 : 7),
    ...listDateFlaps(stage).flatMap((flap) => drawFlap(flap, "", YELLOW)),
  ];
}

function createDateFlaps(input: FaceInput, stage: PanelStage): Layer[] {
  const words = formatDate(input.localDateTime, input.locale, "short")
    .toUpperCase()
    .split(/,? /);
  const characters = [
    ...(stage.shape === "wide"
      ? words.map((word) => word.padEnd(3)).join("")
      : words.join(" ")),
  ];
  const flaps = listDateFlaps(stage);
  return characters.flatMap((character, index) =>
    character === " "
      ? []
      : [
          stage.createSprite(
            `letter-${character}`,
            flaps[index],
            (flap) => drawFlap(flap, character, YELLOW),
            {
              motion: {
                type: "flip",
                id: `letter-${index}`,
                delayMs: 300 + 50 * index,
              },
            },
          ),
        ],
  );
}

function composeColour(input: FaceInput, size: Size): Composition {
  const stage = createPanelStage(PLANS, size);
  const sign = stage.accessory;
  const flaps = stage.panels.flatMap((panel) =>
    splitIntoColumns(panel, 2, 2.4),
  );
  const { period } = getTimeParts(input.localDateTime, input.hour24);
  const [innerSlot, outerSlot] = splitIntoColumns(
    createRect(getRight(sign) - 42, sign.y, 42, sign.height),
    2,
  );
  return {
    layers: [
      stage.createBackground("board", () => drawBackground(stage)),
      ...createDigitSprites(
        stage,
        "digit",
        getTimeDigits(input),
        flaps,
        (digit, flap) => drawFlap(flap, digit, "#FAFAF6"),
        { motionType: "flip" },
      ),
      ...createDateFlaps(input, stage),
      stage.createSprite(
        `period-${period}`,
        input.showSeconds ? innerSlot : outerSlot,
        (slot) => [
          drawText(period, slot, { font: FONT, size: 16, fill: "#111318" }),
        ],
      ),
    ],
    seconds: input.showSeconds
      ? stage.createSeconds(outerSlot, {
          font: FONT,
          size: 17,
          colour: "#111318",
        })
      : undefined,
  };
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return splitIntoColumns(card, 2, 2.5).flatMap((flap, index) => [
    splitLockCard(flap, [
      fillRect(flap, withAlpha(WHITE, 0.22), 2),
      drawLabel(digits.padStart(2)[index], getCenter(flap), {
        font: FONT,
        size: 62,
        fill: WHITE,
      }),
    ]),
    fillRect(createRect(flap.x, getBottom(flap) + 1.5, flap.width, 1.5), WHITE),
  ]);
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const destinations = [
    "LISBON",
    "KYOTO",
    "OSLO",
    "HAVANA",
    "NAIROBI",
    "SYDNEY",
    "HOME",
  ];
  const rows = splitIntoRows(
    createRect(12, 196, 176, 196),
    destinations.length,
    5,
  );
  return [
    ...drawBoard(bounds),
    ...rows.flatMap((row, rowIndex) => [
      fillRect(insetRect(row, -1.2), "#030406", 2),
      ...splitIntoColumns(row, DATE_FLAP_COUNT, 1.2).flatMap((flap, index) =>
        drawFlap(
          flap,
          destinations[rowIndex][index] ?? "",
          rowIndex === rows.length - 1 ? YELLOW : "#D7DAE0",
        ),
      ),
    ]),
    fillRect(createBand(bounds, 184, 187), YELLOW),
  ];
}

export const departureFace = defineFace({
  fallbackColours: { background: "#101A30", foreground: YELLOW },
  composeColour,
  composeLock: (input, size) =>
    composeCardLock(input, size, FONT, drawLockCard),
  composeWallpaper: (_input, size) => composeWallpaper(size, drawWallpaper),
});
