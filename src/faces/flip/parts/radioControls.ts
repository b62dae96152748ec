/** The scale, knobs, lamp and speaker cloth of a radio. */
import {
  createPoint,
  createRect,
  getCenter,
  insetRect,
  offsetPoint,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../../primitives/gradients";
import { createRulingPath } from "../../primitives/grids";
import {
  createDropShadows,
  drawGlassReflection,
  drawInnerShadow,
  drawLightPool,
} from "../../primitives/lighting";
import {
  createPolishedGradient,
  createTurnedGradient,
  METALS,
} from "../../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
} from "../../primitives/nodes";
import { createRectPath, createTickPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import type { Point, Rect, SceneNode } from "../../scene";

const AMBER = "#FFB23E";

export function drawTuningScale(scale: Rect): SceneNode[] {
  const outline = createRectPath(scale, 3);
  const track = createRect(
    scale.x + 7,
    scale.y + scale.height * 0.56,
    scale.width - 14,
    scale.height * 0.16,
  );
  const stations = ["88", "94", "100", "104", "108"];
  return [
    fillPath(
      outline,
      createRadialGradient(getCenter(scale), scale.width * 0.6, [
        "#FFE6A8",
        "#E9982E",
      ]),
    ),
    strokePath(
      createRulingPath(track, track.width / 32.01, "vertical"),
      "#4A2508",
      0.45,
    ),
    strokePath(
      createRulingPath(
        insetRect(track, 0, -2),
        track.width / 4.001,
        "vertical",
      ),
      "#4A2508",
      0.8,
    ),
    ...stations.map((station, index) =>
      drawLabel(
        station,
        createPoint(
          track.x + 1 + ((track.width - 3) * index) / 4,
          scale.y + scale.height * 0.3,
        ),
        { font: "Jost-Medium", size: 6.5, fill: "#3B1C05" },
      ),
    ),
    fillRect(
      createRect(scale.x + scale.width * 0.62, scale.y, 1.3, scale.height),
      "#D11D12",
      0,
      createDropShadows(1),
    ),
    drawInnerShadow(outline, scale, 2),
    drawGlassReflection(outline, scale, 0.3),
    strokePath(outline, createPolishedGradient(scale, METALS.chrome), 1.4),
  ];
}

export function drawKnob(center: Point, radius: number): SceneNode[] {
  return [
    fillCircle(
      center,
      radius,
      "#17130F",
      createDropShadows(radius * 0.25, 0.7),
    ),
    strokePath(
      createTickPath(center, radius * 0.8, radius, { count: 36 }),
      "#8C8780",
      0.5,
    ),
    fillCircle(
      center,
      radius * 0.76,
      createTurnedGradient(center, METALS.chrome),
    ),
    strokePath(
      createTickPath(center, radius * 0.3, radius * 0.74, {
        count: 1,
        startDegrees: 40,
      }),
      "#1B1712",
      1,
    ),
  ];
}

export function drawPilotLamp(center: Point): SceneNode[] {
  return [
    drawLightPool(center, 15, AMBER, 0.6),
    fillCircle(center, 4, createTurnedGradient(center, METALS.chrome)),
    fillCircle(
      center,
      3,
      createRadialGradient(offsetPoint(center, -0.6, -0.6), 3.6, [
        "#FFF8DA",
        AMBER,
        "#C25A00",
      ]),
    ),
  ];
}

export function drawSpeakerCloth(cloth: Rect): SceneNode[] {
  const outline = createRectPath(cloth, 3);
  return [
    fillPath(outline, createDiagonalGradient(cloth, ["#D4BC88", "#9B8050"])),
    clipNodes(outline, [
      strokePath(createRulingPath(cloth, 1.6, "vertical"), "#3A2A1266", 0.6),
      strokePath(createRulingPath(cloth, 2.4, "horizontal"), "#2A1C0A88", 1, {
        dash: [1.6, 1.6],
      }),
    ]),
    drawInnerShadow(outline, cloth, 2.4),
  ];
}
