/** A blue fountain pen with a gold nib, which points down from (0, 0). */
import { createPoint, createRect } from "../../primitives/geometry";
import { createHorizontalGradient } from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import { fillCircle, fillPath, strokePath } from "../../primitives/nodes";
import type { Colour, SceneNode } from "../../scene";

export function drawFountainPen(): SceneNode[] {
  const createBarrelGradient = (colours: Colour[]) =>
    createHorizontalGradient(createRect(-5.5, 0, 11, 1), colours);
  const gold = createBarrelGradient([
    "#B98A2E",
    "#FFF0BC",
    "#C79B45",
    "#6B4A17",
  ]);
  return [
    fillPath(
      "M-5 6Q-5 0 0 0T5 6L5.5 84L3.8 106H-3.8L-5.5 84Z",
      createBarrelGradient([
        "#0E1A3C",
        "#4A69B8",
        "#16275A",
        "#0B142E",
        "#060A18",
      ]),
      createDropShadows(4, 0.5),
    ),
    fillPath(
      "M-5.1 12h10.2v2H-5.1ZM-5.6 80H5.6v5H-5.6ZM-3 106H3L4.4 114Q1.6 120 0 129Q-1.6 120 -4.4 114Z",
      gold,
    ),
    strokePath("M0 114V128", "#4A3210", 0.5),
    fillCircle(createPoint(0, 114), 0.9, "#4A3210"),
  ];
}
