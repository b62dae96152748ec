/** Istanbul from a tea garden: the Blue Mosque, Galata Tower, Hagia Sophia and a Bosphorus ferry. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { SceneNode } from "../scene";
import { drawBirds } from "./parts/figures";
import { drawFlowerBorder } from "./parts/flowerBorder";
import { drawCypress } from "./parts/mediterraneanTrees";
import {
  CAST_SHADOW,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import type { Foliage } from "./parts/plants";
import { drawTree, getGrassColour } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawSteamer } from "./parts/steamer";
import { drawStoneCourses } from "./parts/stonework";
import { drawStringLights } from "./parts/streetLife";
import { drawTeaTable } from "./parts/teaTable";
import { drawHills } from "./parts/terrain";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const WATER_Y = 142;
const STONE = "#EADCC4";
const LEAD = "#7F95B2";
const GILT = "#EDBB45";
const RECESS = "#55577A";
const FLAG_RED = "#DE2630";
const JUDAS_TREE: Foliage = {
  spring: "#DE6FB4",
  summer: "#3F8A48",
  autumn: "#E0A030",
  winter: null,
};

function drawMinaret(x: number, baseY: number, height: number): SceneNode {
  return translateNodes(
    createPoint(x, baseY),
    [
      strokePath("M0-96v-5", GILT, 0.7),
      drawSquareTower(0, "0.1,-98 2.1,-80", shadeColour(LEAD, 0.2)),
      drawSquareTower(
        0,
        "1.7,-80 1.7,-72 3.3,-72 3.3,-69.6 1.9,-66.6 1.9,-59 3.5,-59 3.5,-56.6 2.1,-53.6 2.1,-46 3.7,-46 3.7,-43.6 2.3,-40.6 2.4,-18 3.4,-13 3.4,0",
        STONE,
        0.5,
      ),
      strokePath("M-2.9-69.2h5.8M-3.1-56.2h6.2M-3.3-43.2h6.6", CAST_SHADOW, 1),
      drawStringLights("M-3-72h7M-3-59h7M-3-46h7", 2, 1.2, "#FFF4D0"),
    ],
    height / 100,
  );
}

/** A shallow lead dome on a windowed drum whose top is at `y`. */
function drawDome(
  x: number,
  y: number,
  radius: number,
  { isSnowy }: ArtContext,
  wallColour = STONE,
): SceneNode[] {
  const drum = createRect(
    x - radius - 0.8,
    y,
    2 * radius + 1.6,
    3 + radius * 0.22,
  );
  return [
    strokePath(formatPath`M${x} ${y}v${-radius * 1.22}`, GILT, 0.9),
    ...drawRibbedDome(
      createPoint(x, y),
      radius,
      radius * 0.84,
      isSnowy ? "#B8C8E0" : LEAD,
      "#FFFFFF40",
    ),
    fillRect(
      { ...drum, height: drum.height + 9 },
      createRoundShading(wallColour, x, radius),
    ),
    strokePath(
      formatPath`M${drum.x - 0.4} ${y}h${drum.width + 0.8}`,
      shadeColour(LEAD),
      0.7,
    ),
    strokePath(
      formatPath`M${drum.x + 1.4} ${y + drum.height * 0.56}h${drum.width - 2}`,
      RECESS,
      drum.height * 0.5,
      { dash: [1.4, 2] },
    ),
  ];
}

function drawBlueMosque(context: ArtContext): SceneNode {
  return translateNodes(createPoint(298, 126), [
    ...[-43, 43].map((x) => drawMinaret(x, 0, 103)),
    ...drawDome(0, -59, 23, context),
    drawSquareTower(
      0,
      "12,-51 12,-49 18,-49 18,-46 23,-46 23,-43 34,-43 34,-34 42,-32 42,-15",
      STONE,
      24,
    ),
    ...[-29, 29].flatMap((x) => drawDome(x, -51, 4.6, context)),
    ...drawDome(0, -35, 19, context),
    ...[-43, 43].flatMap((x) => drawDome(x, -26, 9.5, context)),
    ...[-21, 21, 0].flatMap((x) => drawDome(x, -21, 9.5, context)),
    drawSquareTower(0, "74,-14 74,6", STONE, 58),
    ...drawCornices(0, "75,-14", STONE),
    ...drawLitArcade(createRect(-56, -12, 112, 13), {
      columns: 13,
      shape: "pointed",
      widthRatio: 0.62,
      heightRatio: 0.8,
      colour: RECESS,
    }),
    ...[-59, 59].map((x) => drawMinaret(x, 4, 120)),
    ...[-75, 75].map((x) => drawMinaret(x, 4, 88)),
  ]);
}

function drawGalataTower({ isSnowy }: ArtContext): SceneNode[] {
  const x = 199;
  const stone = "#D2B48A";
  return [
    strokePath("M199 33v9", GILT, 0.8),
    drawRoundTower(x, "0.2,39 10.6,62", isSnowy ? SNOW : "#566682"),
    drawRoundTower(x, "9.6,62 9.6,69 12.4,69 12.4,71 11.2,72 11.6,132", stone),
    drawStoneCourses("M188 82h22v48h-22Z", createRect(188, 82, 22, 48), 1.8),
    ...drawLitArcade(createRect(190, 63, 18, 5), {
      columns: 6,
      shape: "round",
      heightRatio: 0.8,
      colour: RECESS,
    }),
    ...drawLitArcade(createRect(188.5, 73, 21, 9), {
      columns: 5,
      shape: "round",
      widthRatio: 0.66,
      heightRatio: 0.85,
      colour: RECESS,
    }),
    strokePath("M186.6 68H211.4", "#33384A", 2, { dash: [0.3, 0.8] }),
    ...drawCornices(x, "12.8,70 11.8,83 11.8,92", stone),
    drawOpenings(
      createRect(190, 84, 18, 24),
      {
        columns: 3,
        rows: 3,
        shape: "round",
        widthRatio: 0.26,
        heightRatio: 0.42,
      },
      RECESS,
    ),
  ];
}

function drawHagiaSophia(context: ArtContext): SceneNode {
  const rose = "#E0917A";
  return translateNodes(
    createPoint(128, 128),
    [
      ...[-42, -33, 33, 42].map((x) => drawMinaret(x, 0, 58)),
      ...[-21, 21].flatMap((x) => drawDome(x, -15, 10, context, rose)),
      ...drawDome(0, -33, 17, context, "#E6C4A4"),
      drawSquareTower(0, "19,-27 19,0", rose, 18),
      fillPath("M-11-8v-5a11 11 0 0 1 22 0v5Z", "#C0634F"),
      strokePath("M-6-18H7M-9-12.6H10", RECESS, 3, { dash: [1.4, 1.4] }),
      ...[-16, 16].map((x) =>
        drawSquareTower(x, "2,-27 4.4,-24 4.4,0", "#EDB79C", 2),
      ),
    ],
    0.82,
  );
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const cables = "M-4 120 12 101Q46 134 80 101L98 120";
  return [
    drawHills(
      [
        [0, 122],
        [60, 126],
        [130, 114],
        [300, 108],
        [400, 104],
      ],
      WATER_Y,
      applyHaze(getGrassColour(context), 0.55),
    ),
    strokePath(`${cables}H-4`, "#E4E8F0", 0.7),
    strokePath("M12 100v42M80 100v42M0 121h112", "#E4E8F0", 1.6),
    drawStringLights(`${cables}H-4`, 2.4, 0.9, "#FF5A6A"),
  ];
}

function drawShore(context: ArtContext): SceneNode[] {
  const style = {
    wallColours: ["#F2D9A8", "#C8574A", "#F6EEDC", "#E0A070", "#8FB0B4"],
    roofColour: "#C8603C",
    roofPitch: 0.2,
  };
  return [
    ...drawRoofscape(
      {
        from: createPoint(160, 124),
        to: createPoint(214, 116),
        houseWidth: 11,
        wallHeight: 18,
        haze: 0.1,
      },
      style,
      context,
    ),
    ...[232, 272, 326].flatMap((x) =>
      drawTree(createPoint(x, 141), 24, JUDAS_TREE, context),
    ),
    ...[220, 253, 346, 388].map((x) => drawCypress(createPoint(x, 138), 27)),
    ...drawRoofscape(
      {
        from: createPoint(92, 132),
        to: createPoint(400, 135),
        houseWidth: 15,
        wallHeight: 9,
      },
      style,
      context,
    ),
    fillPath("M88 140H400v3H88Z", "#B9A88E"),
  ];
}

function drawMaidensTower(): SceneNode {
  return translateNodes(createPoint(52, 168), [
    fillPath("M-27 1l3-4h48l4 4Z", "#6E6870"),
    markFloodlit([
      strokePath("M-6-38v-9", GILT, 0.6),
      ...drawRibbedDome(createPoint(-6, -34), 4.2, 5.4, LEAD),
      drawSquareTower(-6, "4,-34 4,-26 7,-26 7,-24 5.6,-23 5.6,-3", STONE, 2),
      fillPath("M-20-11H20v8h-40Z", createCornerShading(STONE, 13)),
      fillPath("M0-11l3-4h14l4 4Z", "#C8603C"),
      strokePath("M-8.6-30h6M-8.6-19h5M-17-7h34", RECESS, 3.4, {
        dash: [1.4, 2],
      }),
    ]),
  ]);
}

/** A planted parapet with a frieze of İznik tiles. */
function drawGardenWall({ season, isSnowy }: ArtContext): SceneNode[] {
  const flowerColours = {
    spring: [FLAG_RED, "#F8D030", "#F58AB8"],
    summer: ["#F060A8"],
    autumn: ["#E8862A"],
    winter: [],
  }[season];
  return [
    ...(isSnowy
      ? []
      : drawFlowerBorder(
          createRect(196, 172, 66, 2),
          season === "spring" ? "cup" : "tuft",
          flowerColours,
        )),
    fillPath("M192 174.6h73l-2 7h-69Z", "#B8583A"),
    strokePath("M191 175h75", isSnowy ? SNOW : "#D8784E", 1.6),
    strokePath("M0 186H400", "#F6F2E8", 9),
    strokePath("M0 186.6H400", "#1E56A8", 5.4, {
      cap: "round",
      dash: [0.01, 7.99],
    }),
    strokePath("M0 186.6H400", "#4CC8C8", 2.4, {
      cap: "round",
      dash: [0.01, 3.99],
    }),
    strokePath("M0 181.6H400", isSnowy ? SNOW : "#D8C4A0", 2.6),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...drawShore(context),
    drawMaidensTower(),
    drawSteamer(createPoint(264, 162), 1.12, {
      hullColour: WHITE,
      funnelColour: WHITE,
      stripeColour: "#EDA818",
    }),
    translateNodes(createPoint(307, 138), [
      strokePath("M0 0v19", STONE, 0.6),
      markFloodlit([
        fillPath("M0 0q4-1.4 7.5 0T15 0v10q-4 1.4-7.5 0T0 10Z", FLAG_RED),
        fillPath(
          "M7.6 3a3 3 0 1 0 0 3.8a2.3 2.3 0 1 1 0-3.8ZM8 4.9l2.9-1-1.8 2.4v-2.9l1.8 2.4Z",
          WHITE,
        ),
      ]),
    ]),
    ...drawGardenWall(context),
    drawTeaTable(createPoint(352, 184)),
    drawBirds(createRect(120, 146, 70, 20), 4, WHITE, 10),
    drawBirds(createRect(208, 22, 26, 18), 3, WHITE),
  ];
}

export const istanbulFace = defineCity({
  focusX: 274,
  horizonY: 114,
  groundY: WATER_Y,
  waterColour: "#138CB0",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit([
      drawHagiaSophia(context),
      ...drawGalataTower(context),
      drawBlueMosque(context),
    ]),
    fillPath("M96 142v-15h304v15Z", "#8A8478"),
  ],
  drawForeground,
});
