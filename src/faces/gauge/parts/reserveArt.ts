/** Reserve's enamel, tank, fuel and plate. */
import { withAlpha } from "../../primitives/colours";
import {
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawGlassReflection,
  drawLitGround,
} from "../../primitives/lighting";
import { drawScrew, METALS } from "../../primitives/metals";
import { fillPath, fillRect, strokePath } from "../../primitives/nodes";
import {
  createCirclePath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { TextStyle } from "../../primitives/text";
import type { Rect, SceneNode } from "../../scene";
import { createLinearTickPath, drawLinearLabels, drawSurround } from "./panel";

export const FONT = "Oswald-Medium";
export const CREAM = "#F8EFD8";
const RED = "#B3241C";

export function drawEnamel(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#D9382B", "#74110E"),
    drawGlassReflection(createRectPath(bounds), bounds, 0.14),
  ];
}

function drawCap(cap: Rect): SceneNode[] {
  const { highlight, base, shade } = METALS.brass;
  const turned = createHorizontalGradient(cap, [
    shade,
    [0.22, highlight],
    [0.5, base],
    [0.85, shade],
    base,
  ]);
  return [
    fillRect(cap, turned, 2.5, createDropShadows(1.6, 0.6)),
    strokePath(
      createLinearTickPath(insetRect(cap, 2.5, 3), Math.round(cap.width / 2.6)),
      withAlpha(shade, 0.6),
      0.7,
    ),
    drawBevel(createRectPath(cap, 2.5), cap, 0.7, 0.5),
  ];
}

export function drawEmptyTank(tank: Rect, bounds: Rect): SceneNode[] {
  const { highlight, base, shade } = METALS.copper;
  const pipe = createRect(getCenter(tank).x - 6, bounds.y, 12, bounds.height);
  return [
    fillRect(
      pipe,
      createHorizontalGradient(pipe, [
        shade,
        [0.3, highlight],
        [0.6, base],
        shade,
      ]),
      0,
      createDropShadows(2.5, 0.5),
    ),
    fillRect(
      tank,
      createHorizontalGradient(tank, ["#1A0706", [0.35, "#47201A"], "#140504"]),
      0,
      createDropShadows(5, 0.6),
    ),
  ];
}

export function drawFuel(column: Rect): SceneNode[] {
  const random = createRandom(3);
  const bubbles = createRange(Math.round(column.width / 3)).map(() =>
    createCirclePath(
      getRectPoint(column, random(0.08, 0.92), random(0.05, 0.9)),
      random(0.4, 1.4),
    ),
  );
  return [
    fillRect(
      column,
      createHorizontalGradient(column, [
        "#A64A04",
        [0.3, "#FFC53A"],
        [0.6, "#F59D12"],
        "#8F3C03",
      ]),
    ),
    fillRect(
      column,
      createVerticalGradient(column, [
        "#FFE9A080",
        [0.15, "#FFE9A000"],
        [0.4, "#7A2A0000"],
        "#7A2A0070",
      ]),
    ),
    strokePath(bubbles.join(""), "#FFF3C4A0", 0.45),
    fillRect({ ...column, height: 1.8 }, "#FFF1B8"),
  ];
}

function createTankTickPath(tank: Rect, majorLength: number): string {
  return createRange(23)
    .map(
      (index) =>
        formatPath`M${getRectPoint(tank, 1, (index + 1) / 24)}h${-majorLength * ((index + 1) % 6 === 0 ? 1 : 0.45)}`,
    )
    .join("");
}

/** One tick is an hour. */
export function drawTankGlass(tank: Rect): SceneNode[] {
  const tickLength = Math.min(18, tank.width * 0.28);
  const size = Math.min(15, tank.width * 0.27);
  const labelArea = insetRect(tank, tickLength + size * 0.7, size * 0.75);
  const style: TextStyle = {
    font: FONT,
    size,
    fill: CREAM,
    shadows: [createShadow("#2A0E00", 1.5)],
  };
  return [
    fillRect(
      tank,
      createHorizontalGradient(tank, [
        "#FFFFFF66",
        [0.05, "#FFFFFF00"],
        [0.12, "#FFFFFF0D"],
        [0.14, "#FFFFFF8C"],
        [0.22, "#FFFFFF33"],
        [0.26, "#FFFFFF00"],
        [0.9, "#FFFFFF00"],
        "#FFFFFF4D",
      ]),
    ),
    strokePath(createTankTickPath(tank, tickLength), CREAM, 0.9),
    ...drawLinearLabels(
      ["F", "½", "E"],
      getRectPoint(labelArea, 1, 0),
      getRectPoint(labelArea, 1, 1),
      style,
    ),
    ...[tank.y - 12, getBottom(tank)].flatMap((y) =>
      drawCap(createRect(tank.x - 4, y, tank.width + 8, 12)),
    ),
  ];
}

export function drawPlate(plate: Rect, band: Rect): SceneNode[] {
  return [
    ...drawSurround(plate, 8, 2.2, METALS.brass),
    fillRect(plate, createDiagonalGradient(plate, ["#FFFAEA", "#E8DAB8"]), 8),
    fillPath(createRectPath(band, [0, 0, 8, 8]), "#1F1A17"),
    fillRect({ ...band, y: band.y - 2.4, height: 1 }, RED),
    drawGlassReflection(createRectPath(plate, 8), plate, 0.25),
    ...[6, plate.width - 6].flatMap((dx) =>
      drawScrew(offsetPoint(plate, dx, 6), 2, METALS.brass, dx),
    ),
  ];
}
