/** London from the South Bank: Parliament and the Elizabeth Tower, the Eye, and a bus on Westminster Bridge. */
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getPolarPoint,
  offsetPoint,
} from "../primitives/geometry";
import {
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createCirclePath,
  createEllipsePath,
  createPolygonPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import type { Rect, SceneNode } from "../scene";
import type { ArchBridge } from "./parts/archBridge";
import {
  createBridgeArchPath,
  drawArchBridge,
  getBridgeSection,
} from "./parts/archBridge";
import {
  drawLampGlow,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import { drawBirds, drawFigures } from "./parts/figures";
import {
  createSteps,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { applyHaze, createCornerShading, SNOW } from "./parts/shading";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 146;
const LIMESTONE = "#E2C184";
const RECESS = "#7C6446";
const SLATE = "#56657C";
const GILT = "#E9B840";
const BRIDGE: ArchBridge = {
  left: { x: -6, deckY: 143, waterY: 150 },
  right: { x: 430, deckY: 138, waterY: 186 },
  pierPositions: [-6, 16, 43, 75, 112, 155, 206, 266, 338, 430],
  colour: "#5E9B72",
  pierColour: "#CFC8B6",
};

function drawBackdrop(context: ArtContext): SceneNode[] {
  const far = applyHaze("#8E9CB4", 0.5);
  return [
    drawSquareTower(386, "0.4,74 1.4,82 2,76 10,146", far),
    drawRoundTower(22, "0,84 0.5,89 1.6,90 1.6,96 11,110 12,110 12,130", far),
    ...drawRibbedDome(createPoint(22, 109), 11, 14, far),
    ...drawRoofscape(
      {
        from: createPoint(-4, 124),
        to: createPoint(400, 126),
        houseWidth: 15,
        wallHeight: 23,
        haze: 0.4,
      },
      {
        wallColours: ["#E4DAC6", "#B9806A", "#D3CDC2"],
        roofColour: SLATE,
        roofPitch: 0.25,
      },
      context,
    ),
    ...[290, 366, 392].flatMap((x) =>
      drawTree(createPoint(x, 147), 30, FOLIAGE.cherry, context),
    ),
  ];
}

function drawLondonEye(): SceneNode[] {
  const hub = createPoint(334, 76);
  const steel = "#F3F6FA";
  const rim = createCirclePath(hub, 51);
  const truss = createPolygonPath(
    createRange(64).map((index) =>
      getPolarPoint(hub, index % 2 ? 51 : 47.4, index * 5.625),
    ),
  );
  const capsules = createRange(32)
    .map(
      (index) =>
        formatPath`M${offsetPoint(getPolarPoint(hub, 54, index * 11.25), -1.2, 0)}h2.4`,
    )
    .join("");
  return [
    strokePath(
      createTickPath(hub, 2, 48, { count: 32 }),
      withAlpha(steel, 0.7),
      0.25,
    ),
    strokePath(truss + createCirclePath(hub, 47.4), steel, 0.5),
    strokePath(rim, steel, 1),
    markEmissive([
      strokePath(rim, "#FF5FA838", 7),
      strokePath(rim + createCirclePath(hub, 47.4), "#FF7DB8", 1.1),
    ]),
    strokePath(capsules, steel, 3, ROUND_STROKE),
    strokePath(capsules, "#4F7FA6", 1.5, ROUND_STROKE),
    markEmissive([strokePath(capsules, "#CDE8FF", 1.5, ROUND_STROKE)]),
    strokePath("M318 146 334 76l20 70", steel, 2),
    fillCircle(hub, 3, steel),
  ];
}

/** Perpendicular Gothic panelling: tall windows between buttresses. */
function drawPanelling(
  frame: Rect,
  columns: number,
  rows: number,
): SceneNode[] {
  return drawLitArcade(frame, {
    columns,
    rows,
    shape: "pointed",
    heightRatio: 0.74,
    colour: RECESS,
  });
}

function drawPavilion(x: number): SceneNode[] {
  return [
    drawSquareTower(x, "3,95 6,103", SLATE, 2),
    drawSquareTower(x, "7.5,102 7.5,146", LIMESTONE, 4),
    drawPinnacles([x - 7, x + 3.6, x + 7], 103, 1.8, 11, LIMESTONE),
    ...drawPanelling(createRect(x - 6.4, 105, 10, 36), 3, 4),
  ];
}

function drawPalace({ isSnowy }: ArtContext): SceneNode[] {
  return [
    drawSquareTower(180, "8,58 8,62", SLATE),
    strokePath("M180 60V40", WHITE, 0.6),
    fillPath("M180 40h8v4.6h-8Z", "#27408B"),
    strokePath("M180 42.3h8M184 40v4.6M180 40l8 4.6m0-4.6-8 4.6", WHITE, 0.8),
    strokePath("M180 42.3h8M184 40v4.6", "#D22F2F", 0.7),
    drawSquareTower(180, "11.5,62 11.5,120", LIMESTONE, 6),
    drawPinnacles([169, 186, 191], 66, 3, 17, LIMESTONE),
    ...drawPanelling(createRect(171, 68, 14, 42), 3, 2),
    ...drawPanelling(createRect(171, 63, 14, 5), 6, 1),
    ...drawCornices(180, "12,68 12,89", LIMESTONE),
    drawRoundTower(118, "0,80 2,95 3.4,96 3.6,102 6,105 6,116", LIMESTONE),
    fillPath("M40 118l4-8H252v8Z", isSnowy ? SNOW : SLATE),
    fillPath("M40 117H254v29H40Z", LIMESTONE),
    drawPinnacles(createSteps(42, 250, 41), 118, 1.2, 7, LIMESTONE),
    ...drawPanelling(createRect(42, 119, 208, 22), 40, 2),
    ...drawCornices(146, "106,118 106,130", LIMESTONE, 0.7),
    ...[46, 88, 146, 208, 230].flatMap(drawPavilion),
  ];
}

function drawElizabethTower(): SceneNode[] {
  const x = 264;
  return [
    strokePath("M264 6v8M262.5 9h3", GILT, 0.6),
    drawSquareTower(x, "0.3,11 2,20 5.4,27", SLATE, 1.4),
    drawSquareTower(x, "5.6,26.5 5,28 5,33", GILT, 2.6),
    drawOpenings(
      createRect(259.4, 27.5, 9, 5.5),
      { columns: 5, shape: "pointed", heightRatio: 0.8 },
      "#3A3A48",
    ),
    markEmissive([fillPath("M260 28.5h8v3.5h-8Z", "#B8F2B0C0")]),
    drawSquareTower(x, "5.8,33 7.6,40 11.4,46", SLATE, 4),
    drawPinnacles([259, 262, 265], 43.5, 1.2, 3, GILT),
    drawPinnacles([260.6, 263.6], 38.5, 1.1, 2.6, GILT),
    drawSquareTower(
      x,
      "11,46 11,52 12.6,53 12.6,73 10.4,76 10.4,146",
      LIMESTONE,
      6.4,
    ),
    drawPinnacles([252, 270.4, 276], 54, 1.6, 14, LIMESTONE),
    drawOpenings(
      createRect(253.6, 46.5, 16, 6),
      { columns: 7, shape: "pointed", heightRatio: 0.8 },
      "#4A4038",
    ),
    ...drawTowerClock(createPoint(261, 63), 7, GILT),
    fillPath(createEllipsePath(createPoint(273.6, 63), 1.8, 6.8), "#C9C7C8"),
    drawOpenings(
      createRect(255, 77, 14.4, 64),
      {
        columns: 6,
        rows: 4,
        shape: "pointed",
        widthRatio: 0.4,
        heightRatio: 0.86,
      },
      "#A5844F",
    ),
    drawOpenings(
      createRect(271, 77, 3, 64),
      { columns: 2, rows: 4, widthRatio: 0.35, heightRatio: 0.86 },
      RECESS,
    ),
    ...drawCornices(
      x,
      "11.8,46 13.2,53 13.2,73 10.9,93 10.9,109 10.9,125",
      LIMESTONE,
    ),
  ];
}

function drawBus(): SceneNode {
  const red = "#D8262C";
  const glazing = {
    colour: "#2C3A4E",
    widthRatio: 0.8,
    heightRatio: 1,
    litRatio: 1,
  };
  return translateNodes(createPoint(292, 140), [
    markFloodlit([
      fillPath("M0-3v-10l1.5-1 .5-11q.4-3.5 4-3.5H44q4 0 4 4V-3Z", red),
      fillPath("M3-27q1-1.5 3-1.5H44q2.4 0 3.3 1.5Z", "#F0635A"),
      strokePath("M1-15.6H48", "#F6E7C4", 0.8),
      fillPath("M13-19.8h24v3H13Z", "#F6E7C4"),
      strokePath("M15-18.3h20", "#27408B", 1, { dash: [4, 1, 2, 1] }),
      fillPath("M41.5-14h5v10h-5Z", "#3A2228"),
      strokePath("M44-14v10", WHITE, 0.5),
    ]),
    ...drawWindows(createRect(3, -25.4, 43, 4.4), { ...glazing, columns: 6 }),
    ...drawWindows(createRect(2, -14, 38, 4.6), { ...glazing, columns: 5 }),
    strokePath("M8-4h.01M35-4h.01", "#20222A", 8, ROUND_STROKE),
    strokePath("M8-4h.01M35-4h.01", red, 3.4, ROUND_STROKE),
    drawLampGlow(createPoint(0, -7), 0.9),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const embankment = "M0 190V166q70 2 128 24Z";
  return [
    ...drawTree(createPoint(192, 146), 30, FOLIAGE.cherry, context),
    drawBus(),
    ...drawFigures([218, 222, 243, 354, 359, 384], 142, 10, context),
    ...drawArchBridge(BRIDGE),
    markEmissive([
      strokePath(createBridgeArchPath(BRIDGE), "#5FE0A040", 3.4),
      strokePath(createBridgeArchPath(BRIDGE), "#9CF0C0", 0.6),
    ]),
    ...BRIDGE.pierPositions.slice(1, -1).flatMap((x) => {
      const { top, height } = getBridgeSection(BRIDGE, x);
      return x === 338 ? [] : drawStreetLamp(top, height * 0.72, "#25483A");
    }),
    ...drawStreetLamp(createPoint(372, 139), 29, "#25483A"),
    strokePath(embankment, "#8F8A84", 5),
    fillPath(embankment, context.isSnowy ? SNOW : "#C4BBAA"),
    ...drawTree(createPoint(18, 184), 74, FOLIAGE.broadleaf, context),
    fillPath("M52 186v-20q5-4 10 0v20Z", createCornerShading("#D8262C", 60)),
    ...drawWindows(createRect(53, 169, 6.4, 13), {
      columns: 2,
      rows: 5,
      widthRatio: 0.75,
      heightRatio: 0.75,
      colour: "#DCE8EE",
      litRatio: 1,
    }),
    strokePath("M53.5 167.2h5.5", WHITE, 1),
    ...drawStreetLamp(createPoint(84, 184), 34),
    ...drawFigures([70, 40], 188, 17, context),
    drawBirds(createRect(196, 62, 42, 18), 4, WHITE),
  ];
}

export const londonFace = defineCity({
  focusX: 272,
  horizonY: 122,
  groundY: WATER_Y,
  waterColour: "#3F7690",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawLondonEye(),
    markFloodlit([...drawPalace(context), ...drawElizabethTower()]),
  ],
  drawForeground,
});
