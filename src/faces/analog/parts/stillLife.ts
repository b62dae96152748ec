/** Books, a candle and tulips for a mantelpiece. */
import {
  BLACK,
  darkenColour,
  lightenColour,
  withAlpha,
} from "../../primitives/colours";
import { createPoint, createRect, insetRect } from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { createShadow, drawLightPool } from "../../primitives/lighting";
import { fillPath, fillRect, strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { drawText } from "../../primitives/text";
import type { Colour, SceneNode } from "../../scene";
import { moveNodes, turnNodes } from "./dialShapes";
import { createLeafPath, drawVessel } from "./furniture";
import { GOLD } from "./watchCase";

function drawBook(
  x: number,
  y: number,
  width: number,
  colour: Colour,
  title: string,
): SceneNode {
  const spine = createRect(-width / 2, -15, width, 30);
  const bands = [-1, 1].map(
    (sign) =>
      formatPath`M${sign * (width / 2 - 8)} -15v30M${sign * (width / 2 - 12)} -15v30`,
  );
  return moveNodes(x, y, [
    fillRect(
      spine,
      createVerticalGradient(spine, [
        colour,
        [0.25, lightenColour(colour, 0.14)],
        darkenColour(colour, 0.55),
      ]),
      3.5,
      [createShadow(withAlpha(BLACK, 0.45), 6, 5, 1)],
    ),
    strokePath(bands.join(""), GOLD.base, 1.2),
    drawText(title, insetRect(spine, 16, 4), {
      font: "Cinzel-Bold",
      size: 16,
      letterSpacing: 1,
      fill: GOLD.highlight,
    }),
  ]);
}

/** Stands on y = 0. */
function drawTulips(): SceneNode[] {
  const blooms = [
    [-30, -92, -24],
    [-4, -108, -4],
    [24, -97, 20],
    [4, -80, 6],
  ];
  return [
    strokePath(
      blooms.map(([x, y]) => `M0 -40Q0 ${y * 0.7} ${x} ${y + 8}`).join(""),
      "#5F8F55",
      1.8,
    ),
    fillPath(
      [-48, -20, 38, 60]
        .map((degrees) => createLeafPath(createPoint(0, -42), 40, 4.4, degrees))
        .join(""),
      "#6FA062",
    ),
    ...blooms.map(([x, y, degrees]) =>
      moveNodes(x, y, [
        turnNodes(degrees, [
          fillPath("M0 10C-10 8 -7 -8 0 -13C7 -8 10 8 0 10Z", "#C9506A"),
          fillPath("M1 10C-12 11 -11 -4 -7 -12C-1 -7 3 0 1 10Z", "#F7B3BE"),
          fillPath("M-1 10C12 11 11 -4 7 -12C1 -7 -3 0 -1 10Z", "#E8849A"),
        ]),
      ]),
    ),
    drawVessel(
      "M-9 0C-26 -18 -20 -34 -6 -40L-9 -50H9L6 -40C20 -34 26 -18 9 0Z",
      20,
      "#E9E6DC",
    ),
    strokePath("M-9 -49.5H9M-9 -1H9M-19 -22H19", GOLD.base, 1.4),
  ];
}

/** Stands on y = 0. */
export function drawMantelStillLife(titles: string[]): SceneNode[] {
  return [
    drawBook(-26, -15, 156, "#6E1F26", titles[2]),
    drawBook(-22, -45, 138, "#22463A", titles[1]),
    drawBook(-28, -75, 146, "#5B3A1C", titles[0]),
    moveNodes(78, 0, drawTulips(), 1.3),
    moveNodes(-40, -90, [
      drawVessel(
        "M-16 0Q-16 -5 -4 -7L-2 -16Q-8 -20 -3 -25L-7 -34H7L3 -25Q8 -20 2 -16L4 -7Q16 -5 16 0Z",
        12,
        GOLD.base,
      ),
      drawLightPool(createPoint(0, -84), 36, "#FFD88A", 0.5),
      drawVessel("M-4.5 -34V-74H4.5V-34Z", 4.5, "#F4EBD2"),
      fillPath("M0 -75C-7 -79 -2 -86 0 -94C2 -86 7 -79 0 -75Z", "#FFE9A8"),
    ]),
  ];
}
