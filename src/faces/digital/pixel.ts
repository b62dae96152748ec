/** Pixel: a handheld game's four-shade screen. A walker crosses its landscape once an hour. */
import { getWeekdayName } from "../../core/time/formatting";
import { createSecondsCaption } from "../primitives/captionLayers";
import type {
  ClockContext,
  ClockLayout,
  CompositionPart,
} from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getRectPoint,
  insetRect,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawLitGround,
} from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawLabel } from "../primitives/text";
import { createTimeLayers } from "../primitives/timeNumerals";
import type { Colour, Layer, Point, Rect, SceneNode } from "../scene";
import {
  BOLD_DIGITS,
  createBitmapNumerals,
  createPixelPath,
  createTextBitmap,
  parseBitmap,
  SMALL_GLYPHS,
} from "./parts/bitmapFonts";
import { composeNumeralLock } from "./parts/lockLayout";
import { createGridPath, drawRecess } from "./parts/patterns";

const SHADES = ["#D3E58A", "#9CBF4E", "#4C7F3A", "#16351F"];
const PITCH = 2;
const SPRITES = {
  cloud: "....####...... ..########.##. .############# ##############",
  tree: "...#... ..###.. ..###.. .#####. ..###.. .#####. ####### ...#... ...#...",
  castle:
    ".....##.... .....###... .....#..... ...#.#.#... ...#####... #.#.###.#.# ####.#.#### ########### #.#######.# ####...#### ####...####",
  walker:
    "..###.. .###### ..#.#.. ..###.. .#####. #.###.# ..###.. ..#.#.. .##.##.",
};
const PLANS = {
  small: {
    screen: { x: 17, y: 16, width: 136, height: 118 },
    time: { x: 23, y: 38, width: 124, height: 36 },
  },
  wide: {
    screen: { x: 82, y: 18, width: 200, height: 134 },
    time: { x: 89, y: 40, width: 186, height: 54 },
  },
  tall: {
    screen: { x: 17, y: 26, width: 136, height: 170 },
    time: { x: 23, y: 66, width: 124, height: 36 },
  },
};

/** `base` is the sprite's bottom left corner. */
function drawSprite(source: string, base: Point, colour: Colour): SceneNode {
  const { pixels, rowCount } = parseBitmap(source);
  return fillPath(
    createPixelPath(pixels, offsetPoint(base, 0, -rowCount * PITCH), PITCH),
    colour,
  );
}

function createHillPath(
  screen: Rect,
  groundY: number,
  height: number,
  wavelength: number,
): string {
  const steps = createRange(Math.ceil(screen.width / PITCH)).map((column) => {
    const wave =
      Math.abs(Math.sin(column / wavelength + height)) * 0.75 +
      0.25 * Math.sin(column / 17);
    return formatPath`V${groundY - PITCH * Math.round((height * Math.max(0, wave)) / PITCH)}h${PITCH}`;
  });
  return formatPath`M${screen.x} ${groundY}${steps.join("")}V${groundY}Z`;
}

function getGroundY(screen: Rect): number {
  return getBottom(screen) - 10;
}

function drawLandscape(
  screen: Rect,
  hillHeight: number,
  cloudY: number,
): SceneNode[] {
  const groundY = getGroundY(screen);
  const getBase = (fraction: number, y = groundY) =>
    createPoint(
      screen.x + PITCH * Math.round((screen.width * fraction) / PITCH),
      y,
    );
  const soil = { ...screen, y: groundY, height: 10 };
  return [
    fillRect(screen, SHADES[0]),
    ...[0.04, 0.48, 0.8].map((fraction, index) =>
      drawSprite(
        SPRITES.cloud,
        getBase(fraction, cloudY + (index % 2) * 4),
        "#B7D46C",
      ),
    ),
    fillPath(createHillPath(screen, groundY, hillHeight, 9), SHADES[1]),
    ...[0.08, 0.2, 0.56].map((fraction) =>
      drawSprite(SPRITES.tree, getBase(fraction), SHADES[2]),
    ),
    drawSprite(SPRITES.castle, offsetPoint(getBase(1), -28, 0), SHADES[2]),
    fillRect(soil, SHADES[2]),
    fillRect({ ...soil, height: PITCH }, SHADES[3]),
    strokePath(
      formatPath`M${soil.x} ${groundY + 5}h${soil.width}M${soil.x + 4} ${groundY + 9}h${soil.width}`,
      SHADES[1],
      PITCH,
      { dash: [PITCH, 3 * PITCH] },
    ),
    translateNodes(screen, [
      strokePath(
        createGridPath({ ...screen, ...ORIGIN }, PITCH),
        withAlpha(SHADES[0], 0.28),
        0.25,
      ),
    ]),
  ];
}

function drawDirectionPad(center: Point): SceneNode[] {
  const cross = formatPath`M${center}m-7 -21h14v14h14v14h-14v14h-14v-14h-14v-14h14Z`;
  const bounds = createCenteredRect(center, 42);
  return [
    fillCircle(
      center,
      26,
      createDiagonalGradient(bounds, ["#00000030", "#00000008"]),
    ),
    fillPath(
      cross,
      createDiagonalGradient(bounds, ["#4A4B52", "#17171B"]),
      createDropShadows(2, 0.55),
    ),
    drawBevel(cross, bounds, 1, 0.3),
    fillCircle(
      center,
      4,
      createDiagonalGradient(createCenteredRect(center, 8), [
        "#111114",
        "#505159",
      ]),
    ),
  ];
}

function drawButtons(center: Point): SceneNode[] {
  return [-1, 1].flatMap((side) => {
    const button = offsetPoint(center, side * 14, -side * 11);
    return [
      fillCircle(
        button,
        11,
        createRadialGradient(offsetPoint(button, -4, -5), 17, [
          "#FF8E7A",
          "#C92F27",
        ]),
        createDropShadows(2, 0.5),
      ),
      drawLabel(side > 0 ? "A" : "B", button, {
        font: "Nunito-Black",
        size: 10,
        fill: "#7E150F",
      }),
    ];
  });
}

function drawSpeaker(center: Point): SceneNode {
  return strokePath(
    createRange(4)
      .map(
        (index) => formatPath`M${offsetPoint(center, index * 7 - 14, 6)}l7 -12`,
      )
      .join(""),
    "#6B4A08",
    2.4,
    ROUND_STROKE,
  );
}

function drawControls(layout: ClockLayout): SceneNode[] {
  switch (layout) {
    case "small":
      return [
        drawSpeaker(createPoint(130, 156)),
        ...[36, 62].map((x) =>
          fillRect(
            createCenteredRect(createPoint(x, 156), 20, 6.5),
            "#3A3B41",
            4,
            createDropShadows(1, 0.5),
          ),
        ),
      ];
    case "wide":
      return [
        ...drawDirectionPad(createPoint(37, 80)),
        ...drawButtons(createPoint(327, 76)),
        drawSpeaker(createPoint(326, 136)),
      ];
    case "tall":
      return [
        ...drawDirectionPad(createPoint(44, 262)),
        ...drawButtons(createPoint(124, 262)),
        drawSpeaker(createPoint(128, 326)),
      ];
  }
}

/** `anchor` is the top left corner of the text if `alignX` is 0, and its top right corner if 1. */
function createPixelText(
  stage: Stage,
  text: string,
  anchor: Point,
  alignX: number,
): Layer[] {
  if (!text) {
    return [];
  }
  const { pixels, columnCount } = createTextBitmap(text, SMALL_GLYPHS);
  const frame = createRect(
    anchor.x - alignX * columnCount * PITCH,
    anchor.y,
    columnCount * PITCH,
    5 * PITCH,
  );
  return [
    stage.createSprite(
      `text-${text}`,
      frame,
      () => [fillPath(createPixelPath(pixels, ORIGIN, PITCH), SHADES[3])],
      { padding: 1 },
    ),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input, period } = context;
  const { screen, time } = PLANS[layout];
  const { weekday, day, minute } = input.localDateTime;
  const walker = createRect(
    screen.x + 4 + ((screen.width - 32) * minute) / 59,
    getGroundY(screen) - 18,
    14,
    18,
  );
  const statusEnd = offsetPoint(getRectPoint(screen, 1, 0), -8, 6);
  const numerals = createBitmapNumerals(
    BOLD_DIGITS,
    (pixels, origin, pitch) => [
      fillPath(
        createPixelPath(pixels, offsetPoint(origin, PITCH, PITCH), pitch),
        SHADES[1],
      ),
      fillPath(createPixelPath(pixels, origin, pitch), SHADES[3]),
    ],
  );
  return [
    stage.createBackground("handheld", () => [
      drawLitGround(stage.bounds, "#FFDB4D", "#E9A414"),
      ...drawRecess(
        insetRect(screen, -8),
        14,
        createDiagonalGradient(screen, ["#4B4D58", "#22232A"]),
        1,
      ),
      ...drawRecess(
        screen,
        4,
        SHADES[0],
        2,
        drawLandscape(
          screen,
          layout === "tall" ? 44 : 26,
          layout === "tall" ? 58 : getGroundY(screen) - 28,
        ),
      ),
      ...drawControls(layout),
    ]),
    createTimeLayers(context, numerals, { frame: time }),
    stage.createSprite(
      "walker",
      walker,
      (box) => [drawSprite(SPRITES.walker, getRectPoint(box, 0, 1), SHADES[3])],
      { padding: 1, motion: { type: "slide", id: "walker" } },
    ),
    createPixelText(
      stage,
      `${getWeekdayName(weekday, "short")} ${day}`.toUpperCase(),
      offsetPoint(screen, 8, 6),
      0,
    ),
    createPixelText(stage, period, statusEnd, 1),
    createSecondsCaption(
      context,
      offsetPoint(statusEnd, period ? -32 : -8, 5),
      { font: "IBMPlexMono-SemiBold", size: 14, fill: SHADES[3] },
    ),
  ];
}

function drawLockOrnament(frame: Rect, isCircular: boolean): SceneNode[] {
  return isCircular
    ? []
    : [
        drawSprite(SPRITES.tree, createPoint(1, 51), WHITE),
        drawSprite(SPRITES.walker, createPoint(157, 51), WHITE),
        strokePath(formatPath`M0 52h${frame.width}`, WHITE, PITCH, {
          dash: [6, 2],
        }),
      ];
}

export const pixelFace = defineClockFace({
  fallbackColours: { background: SHADES[0], foreground: SHADES[3] },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createBitmapNumerals(BOLD_DIGITS, (pixels, origin, pitch) => [
        fillPath(createPixelPath(pixels, origin, pitch), WHITE),
      ]),
      captionFont: "IBMPlexMono-SemiBold",
      inset: 7,
      drawOrnament: drawLockOrnament,
    }),
  drawWallpaper: (bounds) => [
    fillRect(bounds, SHADES[2]),
    translateNodes(
      ORIGIN,
      [
        ...drawLandscape(createRect(-20, -40, 140, 240), 60, 112),
        drawSprite(SPRITES.walker, createPoint(34, 190), SHADES[3]),
      ],
      2,
    ),
  ],
});
