/** A train on an elevated railway that spans the panorama. */
import {
  createPoint,
  createRange,
  createRect,
} from "../../primitives/geometry";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createLinePath,
  createPolygonPath,
  formatPath,
} from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";
import { markEmissive, markFloodlit } from "../scene/grading";
import { drawLampGlow, drawWindows, LAMPLIGHT } from "./architecture";

export const RIVER_Y = 160;
const BRIDGE_RED = "#8A3430";

/** Projects a point `height` above the river at `x` onto the railway, which recedes to the left. */
function getTrackPoint(x: number, height: number): Point {
  return createPoint(x, RIVER_Y - (height * (x + 130)) / 430);
}

function createTrackBandPath(
  left: number,
  right: number,
  bottom: number,
  top: number,
): string {
  return createPolygonPath([
    getTrackPoint(left, bottom),
    getTrackPoint(left, top),
    getTrackPoint(right, top),
    getTrackPoint(right, bottom),
  ]);
}

function drawRailway(): SceneNode[] {
  const getPostX = (index: number) => -4 + index * 5 + index ** 2 * 0.19;
  const lattice = createRange(36).map((index) =>
    createLinePath(
      getTrackPoint(getPostX(index), 12),
      getTrackPoint(getPostX(index), 22),
      getTrackPoint(getPostX(index + 1), 12),
      getTrackPoint(getPostX(index), 12),
      getTrackPoint(getPostX(index + 1), 22),
    ),
  );
  const piers = [60, 150, 252, 376].map(
    (x) =>
      formatPath`M${getTrackPoint(x - 12, 12)}Q${getTrackPoint(x - 2, 11)} ${x - 2} ${RIVER_Y + 2}h4Q${getTrackPoint(x + 2, 11)} ${getTrackPoint(x + 12, 12)}Z`,
  );
  return [
    fillPath(createTrackBandPath(0, 400, 12, 22), "#2A1C2CB0"),
    markFloodlit([
      strokePath(lattice.join(""), "#B8503E", 0.9),
      fillPath(
        createTrackBandPath(0, 400, 21, 24) +
          createTrackBandPath(0, 400, 10.5, 13),
        BRIDGE_RED,
      ),
      fillPath(piers.join(""), BRIDGE_RED),
    ]),
  ];
}

function drawTrainCar(left: number, right: number): SceneNode[] {
  const step = (right - left) / 8;
  const windows = createRange(8)
    .map((index) =>
      createTrackBandPath(
        left + step * (index + 0.16),
        left + step * (index + 0.84),
        index % 4 === 1 ? 34 : 37,
        44,
      ),
    )
    .join("");
  return [
    fillPath(
      [1, 6]
        .map((index) =>
          createTrackBandPath(
            left + step * index - 2,
            left + step * (index + 1) + 2,
            24,
            28,
          ),
        )
        .join(""),
      "#22242E",
    ),
    fillPath(createTrackBandPath(left, right, 27, 48), "#D4DAE2"),
    fillPath(createTrackBandPath(left, right, 46.5, 49.5), "#98A2B4"),
    fillPath(createTrackBandPath(left, right, 33.5, 35), "#2A6CC0"),
    fillPath(createTrackBandPath(left, right, 32, 33.2), "#D8302E"),
    fillPath(
      createTrackBandPath(left, right, 28.5, 29) +
        createTrackBandPath(left, right, 30, 30.5),
      "#98A2B4",
    ),
    fillPath(windows, "#26384E"),
    markEmissive([fillPath(windows, LAMPLIGHT)]),
  ];
}

function drawTrainCab(): SceneNode[] {
  return [
    fillPath("M0-3v-22q11-3.5 22 0v22Z", "#B4BECE"),
    fillPath("M3-3h16v3H3Z", "#22242E"),
    ...drawWindows(createRect(1, -22, 20, 11), {
      columns: 3,
      widthRatio: 0.76,
      heightRatio: 0.7,
      colour: "#1E2E44",
      litRatio: 1,
    }),
    strokePath("M0-10.4h22", "#2A6CC0", 1.5),
    strokePath("M0-8.7h22", "#D8302E", 1.2),
    strokePath("M8-22.5h6v19H8Z", "#77829A", 0.5),
    strokePath("M8.5-24h5", "#F2A030", 1.6),
    strokePath("M4-6h.01M18-6h.01", "#FFF8DC", 2.2, ROUND_STROKE),
    drawLampGlow(createPoint(4, -6), 1.2),
    drawLampGlow(createPoint(18, -6), 1.2),
  ];
}

export function drawElevatedTrain(): SceneNode[] {
  return [
    ...drawRailway(),
    ...drawTrainCar(132, 170),
    ...drawTrainCar(172, 224),
    ...drawTrainCar(226, 300),
    translateNodes(createPoint(300, 136), drawTrainCab()),
  ];
}
