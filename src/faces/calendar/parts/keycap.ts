/** A dished keycap that stands `elevation` above its console. */
import { trimRect } from "../../composition/pageRegions";
import { darkenColour, lightenColour } from "../../primitives/colours";
import { insetRect } from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import { fillRect } from "../../primitives/nodes";
import type { Colour, Rect, SceneNode } from "../../scene";

export function drawKey(
  frame: Rect,
  colour: Colour,
  elevation: number,
): SceneNode[] {
  const radius = Math.min(9, frame.width * 0.28);
  const cap = trimRect(frame, 0, 0, elevation);
  const dish = insetRect(cap, Math.min(3, frame.width * 0.1));
  return [
    fillRect(
      frame,
      darkenColour(colour, 0.3),
      radius,
      createDropShadows(elevation * 0.7, 0.42, "#10251B"),
    ),
    fillRect(
      cap,
      createDiagonalGradient(cap, [
        lightenColour(colour, 0.22),
        darkenColour(colour, 0.04),
      ]),
      radius,
    ),
    fillRect(
      dish,
      createVerticalGradient(dish, [
        darkenColour(colour, 0.07),
        lightenColour(colour, 0.08),
      ]),
      radius * 0.75,
    ),
  ];
}
