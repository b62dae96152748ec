/** Brass orbits and the outer planets. */
import { createPoint, ORIGIN } from "../../primitives/geometry";
import { createLinearGradient } from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import { METALS } from "../../primitives/metals";
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import {
  createArcPath,
  createEllipsePath,
  createLinePath,
} from "../../primitives/paths";
import type { SceneNode } from "../../scene";
import {
  createDomeGradient,
  drawDisc,
  drawMoulding,
  drawRing,
  drawSphere,
  getDialPoint,
  moveNodes,
  turnNodes,
} from "./dialShapes";

export function drawOrbit(radius: number, width: number): SceneNode[] {
  return [
    moveNodes(1.5, 3, [drawRing(radius, "#00000070", width + 1)]),
    ...drawMoulding(radius, width, METALS.brass),
  ];
}

function drawSaturn(radius: number): SceneNode[] {
  const drawRings = (fromDegrees: number) =>
    turnNodes(-20, [
      translateNodes(
        ORIGIN,
        [
          strokePath(
            createArcPath(
              ORIGIN,
              radius * 1.48,
              fromDegrees,
              fromDegrees + 180,
            ),
            "#B99659",
            radius * 0.27,
          ),
          strokePath(
            createArcPath(
              ORIGIN,
              radius * 1.86,
              fromDegrees,
              fromDegrees + 180,
            ),
            "#EDD9A6",
            radius * 0.37,
          ),
        ],
        1,
        0.3,
      ),
    ]);
  return [
    drawRings(-90),
    drawSphere(
      ORIGIN,
      radius,
      { highlight: "#FFF3D0", base: "#DDB570", shade: "#5E3E14" },
      5,
    ),
    drawRings(90),
  ];
}

function drawJupiter(radius: number): SceneNode[] {
  return [
    drawDisc(
      radius,
      createLinearGradient(createPoint(-4, -radius), createPoint(4, radius), [
        "#B9865A",
        "#F3DFC0",
        "#B5603A",
        "#FAEBD2",
        "#F3DFC0",
        "#A9522F",
        "#EBCFA6",
        "#9A6C48",
      ]),
      createDropShadows(6, 0.6),
    ),
    fillPath(
      createEllipsePath(
        createPoint(radius * 0.25, radius * 0.42),
        radius * 0.2,
        radius * 0.12,
      ),
      "#B53A22",
    ),
    drawDisc(
      radius,
      createDomeGradient(radius, [
        "#FFFFFF55",
        [0.4, "#00000000"],
        "#000000D0",
      ]),
    ),
  ];
}

/** The outer planets, on the side of the sun that `degrees` names. */
export function drawOuterPlanets(degrees: number): SceneNode[] {
  const planets: [radius: number, offsetDegrees: number, nodes: SceneNode[]][] =
    [
      [
        142,
        -26,
        [
          drawSphere(
            ORIGIN,
            10,
            { highlight: "#FFC9A0", base: "#D0532B", shade: "#4F1608" },
            4,
          ),
        ],
      ],
      [192, 17, drawJupiter(26)],
      [250, -12, drawSaturn(21)],
      [
        310,
        10,
        [
          drawSphere(
            ORIGIN,
            14,
            { highlight: "#E6FFFC", base: "#6FCFD0", shade: "#17505E" },
            4,
          ),
        ],
      ],
    ];
  return [
    ...planets.flatMap(([radius]) => drawOrbit(radius, 2.4)),
    ...planets.map(([radius, offsetDegrees]) =>
      strokePath(
        createLinePath(
          getDialPoint(106, degrees + offsetDegrees),
          getDialPoint(radius, degrees + offsetDegrees),
        ),
        METALS.brass.base,
        2.4,
        { shadows: createDropShadows(4, 0.6) },
      ),
    ),
    ...planets.map(([radius, offsetDegrees, nodes]) =>
      translateNodes(getDialPoint(radius, degrees + offsetDegrees), nodes),
    ),
  ];
}
