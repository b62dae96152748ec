/** A brass-bound mahogany box and its gimbals. */
import { BLACK, withAlpha } from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
} from "../../primitives/geometry";
import {
  createLinearGradient,
  createRadialGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawInnerShadow,
} from "../../primitives/lighting";
import {
  createPolishedGradient,
  createTurnedGradient,
  METALS,
} from "../../primitives/metals";
import { clipNodes, fillPath, fillRect } from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import type { Colour, Rect, SceneNode } from "../../scene";
import { drawTicks } from "./dialMarks";
import {
  drawDisc,
  drawMoulding,
  drawRing,
  drawSphere,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./dialShapes";
import { drawGrain, drawTimber, listGridCells } from "./grounds";

const BOX_FRAME = { x: -110, y: -110, width: 220, height: 220 };

export function drawBrassFitting(frame: Rect, radius = 1.5): SceneNode {
  return fillRect(
    frame,
    createPolishedGradient(frame, METALS.brass),
    radius,
    createDropShadows(1.5, 0.5),
  );
}

export function drawMahoganyBox(liningColour: Colour): SceneNode[] {
  const well = insetRect(BOX_FRAME, 11);
  const outline = createRectPath(BOX_FRAME, 20);
  return [
    fillPath(outline, BLACK, createDropShadows(3, 0.7)),
    clipNodes(outline, [
      drawTimber(BOX_FRAME, "#A0482A", "#4F1A0F", 7),
      ...repeatAround(4, () => [
        fillPath(
          "M-110 -110h42v5l-6 6H-99V-74l-6 6h-5Z",
          createLinearGradient(createPoint(-110, -68), createPoint(-68, -110), [
            METALS.brass.base,
            METALS.brass.highlight,
            METALS.brass.base,
          ]),
        ),
      ]),
    ]),
    drawBevel(outline, BOX_FRAME, 1.2, 0.4),
    fillRect(well, liningColour, 10),
    ...drawGrain(insetRect(well, 3), 0.18, 1, 400),
    drawInnerShadow(createRectPath(well, 10), well, 7, withAlpha(BLACK, 0.8)),
  ];
}

export function drawGimbals(): SceneNode[] {
  return [
    drawRing(94, BLACK, 4, { shadows: createDropShadows(5, 0.7) }),
    ...drawMoulding(94, 4.4, METALS.brass),
    ...[-106, 90].map((x) => drawBrassFitting(createRect(x, -7, 16, 14))),
    ...[-99, 83].map((y) => drawBrassFitting(createRect(-5, y, 10, 16))),
    turnNodes(135, [
      drawBrassFitting(createRect(-3, -118, 6, 34)),
      moveNodes(0, -116, [
        drawDisc(
          8,
          createTurnedGradient(ORIGIN, METALS.brass),
          createDropShadows(2),
        ),
        drawTicks(28, 6, 8, METALS.brass.shade, 0.6),
      ]),
    ]),
    turnNodes(45, [
      drawBrassFitting(createRect(-14, -117, 28, 8), 4),
      drawSphere(createPoint(0, -113), 6, METALS.brass, 1.5),
    ]),
  ];
}

export function drawButtonedLining(): SceneNode {
  const pitch = 33;
  const cushion = createCenteredRect(ORIGIN, pitch);
  const tuft = [
    fillRect(
      cushion,
      createRadialGradient(createPoint(-6, 0), pitch * 0.75, [
        "#2F7354",
        "#1A4532",
        "#091E15",
      ]),
    ),
    drawSphere(createPoint(-pitch / 2, -pitch / 2), 2.6, METALS.brass),
  ];
  const well = insetRect(BOX_FRAME, 11);
  return clipNodes(createRectPath(well, 10), [
    turnNodes(
      45,
      listGridCells(createCenteredRect(ORIGIN, 8.5 * pitch), pitch).map(
        ({ x, y }) => moveNodes(x, y, tuft),
      ),
    ),
    drawInnerShadow(createRectPath(well, 10), well, 7, withAlpha(BLACK, 0.8)),
  ]);
}
