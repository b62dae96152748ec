/** The Colosseum, in the coordinates of Rome's panorama. */
import { lightenColour } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  toRadians,
} from "../../primitives/geometry";
import { createLinearGradient } from "../../primitives/gradients";
import {
  clipNodes,
  fillPath,
  groupNodes,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createLinePath,
  createPolygonPath,
  createRectPath,
} from "../../primitives/paths";
import { drawSpeckles } from "../../primitives/textures";
import type { Colour, Point, SceneNode } from "../../scene";
import { PANORAMA } from "../scene/CityArt";
import { markEmissive } from "../scene/grading";
import { createOpeningPath } from "./architecture";
import { CAST_SHADOW, createSteps } from "./monuments";
import { shadeColour } from "./shading";

export const COLOSSEUM_BASE_Y = 152;
const ARENA = { centerX: 296, radius: 88, bayDegrees: 7.5 };
const TRAVERTINE = "#EBC994";
const INTERIOR_PATH = "M208.5 152V92l40-8h58l4 22 73.5 8v38Z";
export const ROMAN_BRICK = "#C98A5E";

/** Projects a point of the curved wall. `degrees` is 0 where the wall is nearest to the viewer. */
function projectWallPoint(degrees: number, height: number): Point {
  const radians = toRadians(degrees);
  return createPoint(
    ARENA.centerX + ARENA.radius * Math.sin(radians),
    COLOSSEUM_BASE_Y - height * (0.8 + 0.2 * Math.cos(radians)),
  );
}

function listWallPoints(
  fromDegrees: number,
  toDegrees: number,
  height: number,
): Point[] {
  return createSteps(fromDegrees, toDegrees, 14).map((degrees) =>
    projectWallPoint(degrees, height),
  );
}

function listBayAngles(fromDegrees: number, toDegrees: number): number[] {
  return createRange(
    Math.floor((toDegrees - fromDegrees) / ARENA.bayDegrees),
  ).map((index) => fromDegrees + (index + 0.5) * ARENA.bayDegrees);
}

function createArcadePath(
  angles: number[],
  floorHeight: number,
  archHeight: number,
  halfDegrees = 2.3,
): string {
  return angles
    .map((degrees) => {
      const left = projectWallPoint(degrees - halfDegrees, floorHeight);
      const right = projectWallPoint(degrees + halfDegrees, floorHeight);
      const topY = projectWallPoint(degrees, floorHeight + archHeight).y;
      return createOpeningPath(
        createRect(left.x, topY, right.x - left.x, left.y - topY),
      );
    })
    .join("");
}

function drawArcade(
  fromDegrees: number,
  toDegrees: number,
  floorHeight: number,
): SceneNode[] {
  const angles = listBayAngles(fromDegrees, toDegrees);
  const arches = createArcadePath(angles, floorHeight + 1.5, 15);
  const columns = angles.map((degrees) =>
    createLinePath(
      projectWallPoint(degrees - 3.75, floorHeight),
      projectWallPoint(degrees - 3.75, floorHeight + 19),
    ),
  );
  return [
    fillPath(arches, "#A06C48"),
    markEmissive([fillPath(arches, "#F59A2E")]),
    strokePath(columns.join(""), "#FBE8C2A0", 1),
    strokePath(
      createLinePath(
        ...listWallPoints(fromDegrees, toDegrees, floorHeight + 19),
      ),
      CAST_SHADOW,
      1.6,
    ),
    strokePath(
      createLinePath(
        ...listWallPoints(fromDegrees, toDegrees, floorHeight + 20.5),
      ),
      "#F8E2B8",
      1.4,
    ),
  ];
}

export function drawColosseum(): SceneNode[] {
  const createWallPaint = (colour: Colour) =>
    createLinearGradient(createPoint(208, 0), createPoint(384, 0), [
      lightenColour(colour, 0.25),
      [0.45, colour],
      shadeColour(colour, 0.32),
    ]);
  const brokenEdge = [
    [2, 80],
    [5, 79],
    [8, 66],
    [13, 64],
    [16, 45],
    [21, 43],
    [30, 0],
  ].map(([degrees, height]) => projectWallPoint(degrees, height));
  const outerWall = createPolygonPath([
    projectWallPoint(-90, 0),
    ...listWallPoints(-90, 1, 86),
    ...brokenEdge,
  ]);
  const atticAngles = listBayAngles(-90, 0);
  return [
    fillPath(
      "M296 82l22 2 1 4 17 1 2 4 15 2 2 5 14 3 3 9v20h-76Z",
      shadeColour(ROMAN_BRICK, 0.25),
    ),
    strokePath("M312 92l52 13", "#54383A", 3.4, { dash: [2, 4.4] }),
    fillPath(
      createPolygonPath([
        projectWallPoint(0, 0),
        ...listWallPoints(0, 90, 0).map((point, index) =>
          createPoint(
            point.x,
            projectWallPoint(index * 7, 50 - (index % 3) * 1.6).y,
          ),
        ),
        projectWallPoint(90, 0),
      ]),
      createWallPaint("#DDA974"),
    ),
    ...[0, 21].flatMap((floorHeight) => drawArcade(15, 90, floorHeight)),
    translateNodes(createPoint(4, 0), [
      fillPath(
        createPolygonPath([projectWallPoint(0, 0), ...brokenEdge.slice(4)]),
        CAST_SHADOW,
      ),
    ]),
    fillPath(outerWall, createWallPaint(TRAVERTINE)),
    clipNodes(outerWall, [
      drawSpeckles(createRect(208, 66, 130, 86), {
        colour: "#9A704A50",
        count: 150,
        width: 0.9,
        seed: 5,
      }),
      ...drawArcade(-90, 23, 0),
      ...drawArcade(-90, 16, 21),
      ...drawArcade(-90, 8, 42),
      strokePath(
        atticAngles
          .map((degrees) =>
            createLinePath(
              projectWallPoint(degrees + 3.75, 64),
              projectWallPoint(degrees + 3.75, 84),
            ),
          )
          .join(""),
        "#C49E6A",
        0.8,
      ),
      fillPath(
        createArcadePath(
          atticAngles.filter((_, index) => index % 2 === 0),
          71,
          4.6,
          1.1,
        ),
        "#5E4440",
      ),
      strokePath(
        createLinePath(...listWallPoints(-90, 4, 80)),
        "#A8825A",
        1.2,
        { dash: [0.9, 1.7] },
      ),
      strokePath(
        createLinePath(...listWallPoints(-90, 4, 85.4)),
        "#FBE8C2",
        1.8,
      ),
    ]),
  ];
}

/** The arches are holes, so that they also show in the lock screen's silhouette. */
export function cutOutArches(nodes: SceneNode[]): SceneNode {
  const tiers = [
    [-90, 23, 0],
    [-90, 16, 21],
    [-90, 8, 42],
    [22.5, 90, 0],
    [22.5, 90, 21],
  ];
  const holes = tiers.map(([fromDegrees, toDegrees, floorHeight]) =>
    createArcadePath(
      listBayAngles(fromDegrees - 0.6, toDegrees),
      floorHeight + 1.5,
      13.4,
      1.7,
    ),
  );
  return groupNodes(nodes, {
    clip: createRectPath(PANORAMA) + holes.join(""),
    clipRule: "evenodd",
  });
}

/** The dark galleries that show through the holes of `cutOutArches`. */
export function drawColosseumInterior(): SceneNode[] {
  return [
    fillPath(INTERIOR_PATH, "#4E3638"),
    markEmissive([fillPath(INTERIOR_PATH, "#8E3A1C")]),
  ];
}
