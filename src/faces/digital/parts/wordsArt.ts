/** Words' tray and letter tiles. */
import {
  getCenter,
  offsetRect,
  splitIntoColumns,
  splitIntoRows,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createShadow, drawLitGround } from "../../primitives/lighting";
import { fillPath } from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import type { Colour, Rect, SceneNode } from "../../scene";

export const FONT = "Jost-Bold";
const INK = "#12222B";

export function listTiles(tray: Rect, rows: string[]): Rect[][] {
  return splitIntoRows(tray, rows.length, 1.2).map((row) =>
    splitIntoColumns(row, rows[0].length, 1.2),
  );
}

export function drawLetter(
  letter: string,
  tile: Rect,
  fill: Colour,
): SceneNode {
  return drawLabel(letter.toUpperCase(), getCenter(tile), {
    font: FONT,
    size: tile.width * 0.84,
    fill,
  });
}

export function drawTray(
  bounds: Rect,
  tray: Rect,
  rows: string[],
): SceneNode[] {
  const tiles = listTiles(tray, rows).flat();
  const letters = rows.join("");
  const createTilePath = (dy: number) =>
    tiles.map((tile) => createRectPath(offsetRect(tile, 0, dy), 2)).join("");
  return [
    drawLitGround(bounds, "#1B3A47", "#08161D"),
    fillPath(createTilePath(0.9), "#030A0E"),
    fillPath(createTilePath(-0.45), "#4C7686"),
    fillPath(
      createTilePath(0),
      createDiagonalGradient(tray, ["#27505F", "#15303B"]),
    ),
    ...tiles.map((tile, index) => drawLetter(letters[index], tile, "#4A7484")),
  ];
}

export function drawLitTiles(word: string, tiles: Rect[]): SceneNode[] {
  const path = tiles.map((tile) => createRectPath(tile, 2)).join("");
  return [
    fillPath(path, createVerticalGradient(tiles[0], ["#FFFBEA", "#FFD67E"]), [
      createShadow("#FFB63DA0", 5),
    ]),
    ...tiles.map((tile, index) => drawLetter(word[index], tile, INK)),
  ];
}
