/** Amsterdam on the Prinsengracht: gabled houses and the Westertoren behind an arched bridge with bicycles. */
import type { Season } from "../../core/astronomy/season";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getCenter,
  splitIntoRows,
} from "../primitives/geometry";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createCirclePath, formatPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import type { ArchBridge } from "./parts/archBridge";
import { createBridgeArchPath, drawArchBridge } from "./parts/archBridge";
import {
  createDomePath,
  createOpeningPath,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import { drawBicycle } from "./parts/bicycle";
import { drawBirds } from "./parts/figures";
import { drawFlowerBorder } from "./parts/flowerBorder";
import {
  CAST_SHADOW,
  drawCornices,
  drawOpenings,
  drawPinnacles,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import { createCornerShading, createRoundShading, SNOW } from "./parts/shading";
import { drawPaving } from "./parts/stonework";
import { drawStringLights } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

type Gable = "step" | "neck" | "bell" | "spout";
type CanalHouse = [x: number, eavesY: number, gable: Gable, colour: Colour];

const WATER_Y = 152;
/** Leaves a gap between houses, which separates them in the lock screen's silhouette. */
const HOUSE_WIDTH_RATIO = 0.93;
const TRIM = "#FBF5E6";
const IRON = "#1E2A2C";
/** Each outline is 26 units wide and starts at the left end of the eaves. */
const GABLE_PATHS: Record<Gable, string> = {
  step: "M-13 0v-4h2.6v-4.5h2.6V-13h2.6v-4.5h2.6V-23h5.2v5.5h2.6V-13h2.6v4.5h2.6V-4H13V0",
  neck: "M-13 0v-3q6-1 7-9v-7h-1.5L0-24l7.5 5H6v7q1 8 7 9V0",
  bell: "M-13 0v-2q6-2 6.5-11q0-5 2-6q4.5-5 9 0q2 1 2 6Q7-4 13-2V0",
  spout: "M-13 0-3-18v-4h6v4L13 0",
};
const FLOWER_COLOURS: Record<Season, Colour[]> = {
  spring: ["#E8302E", "#F8D030"],
  summer: ["#F060A8", "#FDF2F6"],
  autumn: ["#E8862A", "#A8382E"],
  winter: [SNOW],
};
const BRIDGE: ArchBridge = {
  left: { x: -8, deckY: 149, waterY: 163 },
  right: { x: 410, deckY: 146, waterY: 182 },
  pierPositions: [-8, 36, 90, 154, 228, 314, 410],
  colour: "#8E4A3A",
  pierColour: "#C9B8A2",
};

function drawCanalHouse(
  [x, eavesY, gable, colour]: CanalHouse,
  scale: number,
  { isSnowy }: ArtContext,
): SceneNode {
  const height = (WATER_Y - eavesY) / scale;
  const rows = Math.round((height - 12) / 13);
  const frame = createRect(-11.5, 1, 23, height - 13);
  const grid = { columns: 3, rows, widthRatio: 0.56, heightRatio: 0.64 };
  const transoms = splitIntoRows(frame, rows)
    .map((row) => formatPath`M-10 ${getCenter(row).y - 1}h20`)
    .join("");
  const shutterColour = gable === "step" ? "#D2352B" : colour;
  return translateNodes(
    createPoint(x, eavesY),
    [
      fillPath(formatPath`${GABLE_PATHS[gable]}V${height}H-13Z`, colour),
      fillRect(createRect(11.4, 0, 1.6, height), CAST_SHADOW),
      markFloodlit([
        strokePath(
          GABLE_PATHS[gable],
          isSnowy ? SNOW : TRIM,
          isSnowy ? 2.2 : 1.3,
          { join: "round" },
        ),
      ]),
      fillPath("M-5.4-10.5h10.8v7.5h-10.8Z", shutterColour),
      fillPath(
        createOpeningPath(createRect(-3, -12, 6, 9.6)) +
          createCirclePath(createPoint(0, -16.4), 1.4),
        TRIM,
      ),
      ...drawWindows(createRect(-2, -11, 4, 7.8), {
        columns: 1,
        widthRatio: 1,
        heightRatio: 1,
        shape: "round",
        colour: "#33475A",
      }),
      drawOpenings(
        frame,
        { ...grid, widthRatio: 0.78, heightRatio: 0.77 },
        TRIM,
      ),
      ...drawWindows(
        { ...frame, x: frame.x + (x % 7) / 100 },
        { ...grid, colour: "#33475A", litRatio: 0.6 },
      ),
      strokePath(
        transoms +
          formatPath`M-7.67 3V${height - 14}M0 3V${height - 14}M7.67 3V${height - 14}`,
        TRIM,
        0.35,
      ),
      fillRect(createRect(-13, height - 11.5, 26, 1.1), TRIM),
      ...drawWindows(createRect(-11.5, height - 10, 23, 10), {
        columns: 3,
        widthRatio: 0.66,
        heightRatio: 0.8,
        colour: "#22403C",
      }),
    ],
    scale * HOUSE_WIDTH_RATIO,
    scale,
  );
}

function drawWestertoren(): SceneNode[] {
  const x = 186;
  const stone = "#DAD4C6";
  return [
    strokePath("M186 12v9M184.5 15h3", "#E9B840", 0.7),
    fillPath(
      createDomePath(createPoint(x, 28), 2.6, 8, 2.6),
      createRoundShading("#2F68C8", x, 4),
    ),
    drawSquareTower(x, "3,27 3,29", "#E9B840"),
    drawSquareTower(x, "3.6,29 3.6,41 5.4,41 5.4,57", "#AEB8C2", 2),
    drawSquareTower(x, "7.2,57 7.2,75", stone, 3.4),
    drawSquareTower(x, "9,75 9.4,152", "#A8644A", 4.6),
    drawPinnacles([181, 191], 41, 1.2, 5, stone),
    drawPinnacles([179, 193], 57, 1.4, 6, stone),
    drawPinnacles([177.4, 194.6], 75, 1.6, 7, stone),
    fillPath(
      createOpeningPath(createRect(183.8, 31.5, 3, 8)) +
        createOpeningPath(createRect(182, 61, 4.6, 12)),
      "#3A4258",
    ),
    ...drawTowerClock(createPoint(184.6, 49), 2.7, "#C8352B"),
    drawOpenings(
      createRect(178.4, 79, 11, 38),
      { columns: 2, rows: 2, shape: "round", heightRatio: 0.7 },
      "#46343A",
    ),
    ...drawCornices(x, "4.6,30 6.4,41 8.4,57 10.2,75 9.8,98", stone),
  ];
}

function drawCanalFront(context: ArtContext): SceneNode[] {
  const farHouses: CanalHouse[] = [
    [8, 104, "bell", "#8A4A3A"],
    [28, 110, "spout", "#3A4454"],
    [48, 102, "step", "#B9683F"],
    [68, 108, "neck", "#D9C49C"],
    [88, 101, "bell", "#4A3A3C"],
    [108, 106, "step", "#9E4636"],
    [128, 100, "neck", "#5A6A72"],
    [148, 105, "spout", "#C98A4A"],
    [168, 104, "bell", "#7A3A34"],
    [188, 112, "neck", "#3A4454"],
  ];
  const nearHouses: CanalHouse[] = [
    [214, 84, "bell", "#C97A3E"],
    [246, 68, "step", "#A63E30"],
    [278, 60, "neck", "#2C3444"],
    [310, 72, "bell", "#DDB45E"],
    [342, 62, "spout", "#6A3630"],
    [374, 74, "step", "#2F5A56"],
    [406, 66, "neck", "#B9583A"],
  ];
  return [
    markFloodlit(drawWestertoren()),
    ...farHouses.map((house) => drawCanalHouse(house, 0.77, context)),
    ...nearHouses.map((house) => drawCanalHouse(house, 1.23, context)),
  ];
}

function drawFlowerBox(x: number, { season }: ArtContext): SceneNode[] {
  return [
    fillRect(createRect(x - 8, 141, 16, 4), IRON),
    strokePath(formatPath`M${x - 7} 139.4h15`, "#2F6E44", 5.6, {
      cap: "round",
      dash: [0.01, 3.5],
    }),
    ...FLOWER_COLOURS[season].map((colour, index) =>
      strokePath(
        formatPath`M${x - 8 + index * 2} ${138 + index}q8-5 16 0`,
        colour,
        2.4,
        { cap: "round", dash: [0.01, 3.6] },
      ),
    ),
  ];
}

function drawHouseboat(): SceneNode {
  return translateNodes(createPoint(96, 186), [
    fillPath("M-28-6v-10h48v10Z", createCornerShading("#2F7A68", 14)),
    strokePath("M-30-16.4h52", TRIM, 1.6),
    ...drawWindows(createRect(-27, -15, 40, 8), {
      columns: 5,
      widthRatio: 0.6,
      colour: "#DCEAF0",
      litRatio: 1,
    }),
    fillPath("M-38-8q36 4 74-2q0 9-8 11h-60q-6-2-6-9Z", "#1E2230"),
    strokePath("M-37.6-7q36 4 73.4-2", "#D2452F", 1.2),
  ]);
}

function drawNearQuay(context: ArtContext): SceneNode[] {
  const quay = "M214 192q18-15 62-16H402v16Z";
  return [
    ...drawPaving(quay, createRect(214, 176, 186, 14), "#B9A090", context),
    strokePath("M250 185v-8m22 6v-8", "#5A2A26", 2.2, { cap: "round" }),
    markFloodlit([drawBicycle(createPoint(314, 187), "#FFF6E2", -2.3)]),
    ...(context.isSnowy
      ? []
      : drawFlowerBorder(
          createRect(350, 172, 50, 6),
          "cup",
          FLOWER_COLOURS[context.season],
        )),
    fillPath("M347 181h53v8h-51Z", "#22403C"),
    strokePath("M346 181h54", context.isSnowy ? SNOW : TRIM, 1.2),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    fillPath("M0 151H400v5H0Z", "#6A4A42"),
    ...[
      [30, 46],
      [118, 44],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 152), height, FOLIAGE.broadleaf, context),
    ),
    ...drawTree(
      createPoint(190, 152),
      50,
      { ...FOLIAGE.ginkgo, spring: "#F5C0D0" },
      context,
    ),
    ...drawArchBridge(BRIDGE),
    drawStringLights(createBridgeArchPath(BRIDGE), 4.4, 1.3),
    strokePath("M0 143 402 137M0 146 402 142", IRON, 0.7),
    strokePath("M0 146 402 141.6", IRON, 8, { dash: [0.9, 11] }),
    ...[254, 290, 372].flatMap((x) => drawFlowerBox(x, context)),
    drawBicycle(createPoint(196, 147.6), "#F58A1F", 1.1),
    ...[90, 228, 314].flatMap((x) =>
      drawStreetLamp(createPoint(x, 148), 18 + x * 0.06, IRON),
    ),
    drawHouseboat(),
    ...drawNearQuay(context),
    drawBirds(createRect(204, 30, 44, 14), 4, WHITE),
  ];
}

export const amsterdamFace = defineCity({
  focusX: 266,
  horizonY: 104,
  groundY: WATER_Y,
  waterColour: "#2E6A78",
  hasSnow: true,
  drawBackdrop: () => [fillPath("M0 112H200V86h46V74H400v78H0Z", "#3E343C")],
  drawLandmarks: drawCanalFront,
  drawForeground,
});
