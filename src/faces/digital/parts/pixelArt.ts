/** Pixel's landscape, sprites and controls. */
import type { ClockLayout } from "../../composition/clockFace";
import { createGridPath } from "../../primitives/alignedGrids";
import { withAlpha } from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  getBottom,
  offsetPoint,
  ORIGIN,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../../primitives/gradients";
import { createDropShadows, drawBevel } from "../../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { createPixelPath, parseBitmap } from "./bitmapFonts";

export const SHADES = ["#D3E58A", "#9CBF4E", "#4C7F3A", "#16351F"];
export const PITCH = 2;
export const SPRITES = {
  cloud: "....####...... ..########.##. .############# ##############",
  tree: "...#... ..###.. ..###.. .#####. ..###.. .#####. ####### ...#... ...#...",
  castle:
    ".....##.... .....###... .....#..... ...#.#.#... ...#####... #.#.###.#.# ####.#.#### ########### #.#######.# ####...#### ####...####",
  walker:
    "..###.. .###### ..#.#.. ..###.. .#####. #.###.# ..###.. ..#.#.. .##.##.",
};

/** `base` is the sprite's bottom left corner. */
export function drawSprite(
  source: string,
  base: Point,
  colour: Colour,
): SceneNode {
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

export function getGroundY(screen: Rect): number {
  return getBottom(screen) - 10;
}

export function drawLandscape(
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

export function drawControls(layout: ClockLayout): SceneNode[] {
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
