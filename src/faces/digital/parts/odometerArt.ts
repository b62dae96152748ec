/** Odometer's case, drums and fittings. */
import { drawFontGlyph } from "../../composition/timeNumerals";
import {
  BLACK,
  darkenColour,
  lightenColour,
  WHITE,
} from "../../primitives/colours";
import {
  createCenteredRect,
  createRange,
  createRect,
  getCenter,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
  ORIGIN,
  splitIntoColumns,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawLitGround,
} from "../../primitives/lighting";
import {
  createPolishedGradient,
  drawScrew,
  METALS,
} from "../../primitives/metals";
import {
  clipNodes,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { drawSpeckles } from "../../primitives/textures";
import type { Colour, Rect, SceneNode } from "../../scene";
import { drawRecess } from "./patterns";

export const FONT = "BarlowCondensed-SemiBold";

export function drawHammeredCase(bounds: Rect): SceneNode[] {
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
export function getNeighbours(digit: string, drumDigits: string): string[] {
  const index = drumDigits.indexOf(digit);
  return [-1, 1].map(
    (step) =>
      drumDigits[(index + step + drumDigits.length) % drumDigits.length],
  );
}

export function drawDrumDigits(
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

export function listDrums(opening: Rect): Rect[] {
  return splitIntoColumns(
    { ...opening, x: opening.x + 1, width: opening.width - 4 },
    2,
    3,
  );
}

export function drawOpening(opening: Rect, colour: Colour): SceneNode[] {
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

export function drawPlate(plate: Rect): SceneNode[] {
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
export function drawKnobs(): SceneNode[] {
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
