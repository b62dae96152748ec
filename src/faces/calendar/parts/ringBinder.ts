/** The sheets, rings, tabs and ribbon of a ring binder. */
import { splitIntoCells } from "../../composition/pageRegions";
import {
  createPoint,
  createRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetRect,
  splitIntoRows,
} from "../../primitives/geometry";
import {
  createHorizontalGradient,
  createLinearGradient,
} from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import type { CornerRadii } from "../../primitives/paths";
import {
  createCirclePath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import type { GradientStop, Rect, SceneNode } from "../../scene";

const TAB_COLOURS = ["#E9B44C", "#7FB59A", "#E58F86", "#86A8D6"];

export function drawBoundSheet(
  sheet: Rect,
  isBoundAtLeft: boolean,
): SceneNode[] {
  const shades = ["#D9CFB8", "#FBF6E8", "#FFFCF2", "#FAF4E4"];
  const stops: GradientStop[] = [0, 0.09, 0.5, 1].map((offset, index) => [
    offset,
    shades[index],
  ]);
  const [from, to] = isBoundAtLeft ? [0, 1] : [1, 0];
  const radii: CornerRadii = isBoundAtLeft ? [2, 13, 13, 2] : [13, 2, 2, 13];
  const dots = splitIntoCells(
    insetRect(sheet, 5),
    Math.round(sheet.width / 9),
    Math.round(sheet.height / 9),
  )
    .map((cell) => formatPath`M${getCenter(cell)}h.01`)
    .join("");
  return [
    fillPath(
      createRectPath(offsetRect(sheet, to - 0.5, 1.6), radii),
      "#D8CDB4",
      createDropShadows(1.6, 0.6),
    ),
    fillPath(
      createRectPath(sheet, radii),
      createLinearGradient(
        getRectPoint(sheet, from, 0),
        getRectPoint(sheet, to, 0),
        stops,
      ),
    ),
    strokePath(dots, "#7A8BA640", 0.7, ROUND_STROKE),
  ];
}

export function drawRings(x: number, sheet: Rect): SceneNode[] {
  const ringCount = sheet.height > 230 ? 8 : 6;
  const rows = splitIntoRows(insetRect(sheet, 0, 8), ringCount).map(
    (row, index) => getCenter(row).y + (index < ringCount / 2 ? -3 : 3),
  );
  const createArcs = (dy: number, rise: number) =>
    rows.map((y) => formatPath`M${x - 8} ${y + dy}q8 ${-rise} 16 0`).join("");
  return [
    fillPath(
      rows
        .flatMap((y) =>
          [-8, 8].map((dx) => createCirclePath(createPoint(x + dx, y), 2.3)),
        )
        .join(""),
      "#3A1A14",
    ),
    strokePath(createArcs(1.4, -3), "#00000040", 2.6, ROUND_STROKE),
    strokePath(createArcs(0, 5), "#6B4A17", 3, ROUND_STROKE),
    strokePath(createArcs(-0.3, 5), "#D9B25E", 2, ROUND_STROKE),
    strokePath(createArcs(-0.8, 5), "#FFF6D2", 0.6, ROUND_STROKE),
  ];
}

export function drawTabs(sheet: Rect): SceneNode[] {
  return splitIntoRows(
    createRect(getRight(sheet) - 4, sheet.y + 16, 10, sheet.height - 32),
    4,
    2,
  ).map((tab, index) =>
    fillRect(tab, TAB_COLOURS[index], 3, createDropShadows(0.8, 0.5)),
  );
}

export function drawRibbon(x: number, length: number): SceneNode {
  return fillPath(
    formatPath`M${x} 0h9v${length}l-4.5-5-4.5 5Z`,
    createHorizontalGradient(createRect(x, 0, 9, 1), [
      "#B98A2E",
      "#F0CF7A",
      "#B07E25",
    ]),
    createDropShadows(1, 0.4),
  );
}
