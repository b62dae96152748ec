/** Hong Kong from Kowloon: a red-sailed junk crosses Victoria Harbour under the towers of Central and the Peak. */
import type { Season } from "../../core/astronomy/season";
import { WHITE } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, SceneNode } from "../scene";
import {
  createDomePath,
  createProfilePath,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import {
  drawCurtainWall,
  drawLaserBeams,
  drawSkyline,
} from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawLanternString } from "./parts/lanterns";
import { drawPalm, drawTree } from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./parts/shading";
import { drawHills, drawMountainRange } from "./parts/terrain";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 146;
const SAIL_RED = "#DC3626";
const PEAK_COLOURS: Record<Season, Colour> = {
  spring: "#6FAE78",
  summer: "#2F8458",
  autumn: "#7E944E",
  winter: "#7C927E",
};
/** Cotton tree, monsoon green, fading leaves and bauhinia. */
const TREE_FOLIAGE = {
  spring: "#F2862E",
  summer: "#3F9A50",
  autumn: "#D9B035",
  winter: "#DC6CB4",
};

function drawBankOfChina(): SceneNode[] {
  const bracing =
    "M-12 0V-66L0-78V-102L12-114V0M0-78V0M-12-66 12-42-12-18 6 0M12-66-12-42 12-18-6 0M0-78 12-66M0-78 12-90 0-102";
  return [
    strokePath("M7-109v-21M10.5-112v-18", "#EEF2F6", 0.6),
    ...drawCurtainWall(createRect(-12, -114, 24, 114), {
      colour: "#5C9CCC",
      outline: "M-12 0V-66L0-78V-102L12-114V0Z",
      cornerRatio: 0.5,
      lightColour: "#9CC4F0",
    }),
    fillPath(
      "M0-102 12-114V-90ZM-12-66 0-78V-54ZM-12-42 0-30-12-18Z",
      "#DDF2FFA0",
    ),
    fillPath("M0-78 12-90V-66ZM0-54 12-66V-42ZM0-30 12-42V-18Z", "#12285A50"),
    strokePath(bracing, "#F6FAFF", 0.9, ROUND_STROKE),
    markEmissive([
      strokePath(bracing, "#BFE4FF40", 3, ROUND_STROKE),
      strokePath(bracing, WHITE, 0.9, ROUND_STROKE),
    ]),
  ];
}

function drawFinanceCentre(): SceneNode[] {
  const outline = createProfilePath(0, [
    [6.4, -124],
    [8, -116],
    [8.2, -108],
    [9.2, -108],
    [9.4, -92],
    [10.4, -92],
    [10.4, -66],
    [11.4, -66],
    [11.4, 0],
  ]);
  const crown =
    "M-6.4-123q0-5 1.6-8M-3.8-123l.6-8M-1.3-123v-8.400M1.3-123v-8.400M3.8-123l-.6-8M6.4-123q0-5-1.6-8";
  return [
    ...drawCurtainWall(createRect(-12, -124, 24, 124), {
      colour: "#B4C8D8",
      outline,
      lightColour: "#F4F0D8",
    }),
    strokePath("M-4.5-122V0M3-122V0", "#FFFFFF90", 0.6),
    strokePath(
      "M-9.4-90H9.400M-10.4-64h20.800M-11.4-34h22.8",
      "#4A608470",
      1.4,
    ),
    strokePath(crown, "#E8EEF4", 1),
    markEmissive([
      drawLightPool(createPoint(0, -124), 15, WHITE, 0.7),
      strokePath(crown, WHITE, 1),
    ]),
  ];
}

function drawCentralPlaza(): SceneNode[] {
  return [
    strokePath("M0-106v20", "#E6D8B0", 0.8),
    ...drawCurtainWall(createRect(-9, -90, 18, 90), {
      colour: "#C8B48A",
      outline: "M-9 0v-74h2v-6l7-10 7 10v6h2V0Z",
    }),
    markEmissive([
      strokePath("M-4-72v50M0-72v50M4-72v50", "#FFC84A", 0.7, {
        dash: [10, 4],
      }),
      strokePath("M-7-80l7-10 7 10ZM0-92v-9", "#FF6CB0", 1),
    ]),
  ];
}

function drawHongkongBank(): SceneNode[] {
  const trusses = [-54, -41, -27, -12]
    .map((y) => formatPath`M-10 ${y + 4}l5-4 5 4 5-4 5 4Z`)
    .join("");
  return [
    ...drawCurtainWall(createRect(-10, -58, 20, 58), {
      colour: "#76869C",
      outline: "M-10 0v-50h3v-8H7v8h3V0Z",
    }),
    strokePath(`${trusses}M-5-61V0M5-61V0`, "#EEF0F2", 0.9),
    markEmissive([strokePath(trusses, "#FF4A4A", 0.9)]),
  ];
}

function drawJardineHouse(): SceneNode[] {
  const portholes = createRange(6)
    .map((index) => formatPath`M${-7 + index * 2.8} -45V0`)
    .join("");
  return [
    fillPath("M-9 0v-48l2-3H7l2 3V0Z", createCornerShading("#E6E6E4", 5, 0.2)),
    strokePath(portholes, "#4C6284", 1.6, { cap: "round", dash: [0.01, 2.9] }),
    markEmissive([
      strokePath(portholes, LAMPLIGHT, 1.6, {
        cap: "round",
        dash: [0.01, 5.8],
      }),
    ]),
  ];
}

function drawConventionCentre(): SceneNode[] {
  return [
    ...drawCurtainWall(createRect(-28, -14, 56, 14), {
      colour: "#5FA0B4",
      cornerRatio: 0.8,
    }),
    markFloodlit([
      fillPath("M-36-10q16-8 34-5 20-3 38 5-18-3-36-1-18-3-36 1Z", "#DDE2E6"),
      fillPath("M-26-17Q-4-19 4-24q12 0 24 8-26-2-54-1Z", "#F6F6F2"),
    ]),
  ];
}

function drawBackdrop({ season }: ArtContext): SceneNode[] {
  return [
    drawHills(
      [
        [0, 104],
        [50, 86],
        [110, 100],
        [170, 78],
        [230, 92],
      ],
      WATER_Y,
      applyHaze(PEAK_COLOURS[season], 0.6),
    ),
    ...drawMountainRange(
      [
        [0, 122],
        [70, 102],
        [120, 106],
        [176, 84],
        [218, 64],
        [262, 78],
        [296, 52],
        [318, 46],
        [362, 62],
        [400, 82],
      ],
      {
        baseY: WATER_Y,
        colour: applyHaze(PEAK_COLOURS[season], 0.1),
        roughness: 0.7,
      },
    ),
    strokePath("M314 47v-7M318 46v-9", "#D8DEE6", 0.5),
    ...[createRect(286, 66, 76, 14), createRect(196, 80, 190, 20)].flatMap(
      (slope) =>
        [
          shadeColour(PEAK_COLOURS[season], 0.25),
          applyHaze(TREE_FOLIAGE[season], 0.2),
        ].map((colour, seed) =>
          drawSpeckles(slope, {
            colour,
            count: slope.width / 2,
            width: 2.6 - seed * 0.7,
            seed,
          }),
        ),
    ),
    drawLaserBeams(createPoint(240, 36), [190, 214, 290], "#7CFFC0"),
    drawLaserBeams(createPoint(186, 60), [168, 226], "#8CC8FF"),
    markEmissive([
      strokePath("M200 88q24-14 50-2t60-18 66 12", LAMPLIGHT, 0.8, {
        cap: "round",
        dash: [0.01, 3, 0.01, 7],
      }),
    ]),
    ...drawSkyline(createRect(150, 88, 252, 58), "#DCD4D4", 6),
    ...drawSkyline(createRect(-2, 104, 154, 42), "#C6CCDA", 7),
    ...drawSkyline(createRect(-3, 112, 404, 34), "#8FA8C4", 13),
    ...drawCurtainWall(createRect(370, 76, 15, 70), {
      colour: "#6C8CB4",
      outline: "M370 146V86l7-6 .5-12 .5 12 7 6v60Z",
      lightColour: "#E08CFF",
    }),
    markEmissive(
      ["#FF4A6A", "#4AE0FF", "#FFD04A"].map((colour, index) =>
        strokePath(
          formatPath`M${8 + index * 19} ${126 + index * 4}H400`,
          colour,
          2,
          { dash: [8, 47 + index * 9] },
        ),
      ),
    ),
    fillRect(createRect(0, 144, 400, 2), "#C8C4BC"),
  ];
}

/** A battened lugsail, 60 units tall at `scale` 1, with the foot of its mast at `base`. */
function drawSail(base: Point, scale: number): SceneNode {
  const outline =
    "M-9-6-8-44 12-62q2 8 9 13-1 7 5 12-3 6 2 11-3 5 0 10-3 4-2 10Z";
  const battens =
    "M-8-44 12-62M-8-37 21-49M-8.4-29 26-37M-8.6-21 28-26M-8.8-13 28-16M-9-6H26";
  return translateNodes(
    base,
    [
      fillPath(
        outline,
        createHorizontalGradient(createRect(-9, 0, 37, 0), [
          "#F0583A",
          SAIL_RED,
          "#A82226",
        ]),
      ),
      markEmissive([
        fillPath(
          outline,
          createVerticalGradient(createRect(0, -62, 0, 56), [
            "#C41E24",
            "#FF5A34",
          ]),
        ),
      ]),
      fillPath(
        "M-8-37 21-49l.6 4ZM-8.4-29 26-37l-.6 4ZM-8.6-21 28-26l-1 4ZM-8.8-13 28-16l-1.4 4Z",
        "#5A101C40",
      ),
      strokePath(battens, "#4E1A1C", 0.7, ROUND_STROKE),
      strokePath("M0 2v-64", "#3A221E", 1),
      fillPath("M0-62l7 1.5-7 1.500Z", "#F2C230"),
    ],
    scale,
  );
}

function drawJunk({ season }: ArtContext): SceneNode {
  const hull = "M-50-15Q-20-6 18-11l3-6 27-4-7 21Q0 3-38 0Z";
  return translateNodes(createPoint(296, 168), [
    fillPath("M-38 0h80l-8 9h-62Z", "#0C2C4050"),
    strokePath("M-14 7h34M-6 11h22M0 15h10", "#D8443480", 1.3, ROUND_STROKE),
    strokePath("M-50-15-6-80 32-52 48-21", "#3A221E90", 0.25),
    drawSail(createPoint(33, -17), 0.6),
    drawSail(createPoint(-6, -11), 1.14),
    drawSail(createPoint(-35, -11), 0.74),
    markFloodlit([
      fillPath("M-4-9v-7h24v7Z", "#B0733C"),
      strokePath("M-6-16.500h27", "#3A221E", 1.2),
      fillPath(
        hull,
        createVerticalGradient(createRect(0, -20, 0, 22), [
          "#8A4E2A",
          "#3E221E",
        ]),
      ),
      strokePath("M-48-13Q-20-4 19-9l27-5M-43-6Q0-1 43-6", "#DDA648", 0.7),
    ]),
    ...drawWindows(createRect(24, -18, 20, 4.5), {
      columns: 5,
      colour: "#2A1A1C",
      litRatio: 1,
    }),
    ...drawLanternString(
      { from: createPoint(-48, -17), to: createPoint(18, -17), sag: 2 },
      season === "autumn" ? 11 : 4,
      1.2,
      ["#F2B030"],
    ),
    strokePath(
      "M-46 1q8 2 16 0t18 1 22 0 30-1h22",
      "#FFFFFFB0",
      0.9,
      ROUND_STROKE,
    ),
  ]);
}

function drawStarFerry(): SceneNode {
  return translateNodes(createPoint(128, 170), [
    strokePath("M-40 1h74M-30 3.500h30", "#FFFFFFA0", 0.8, ROUND_STROKE),
    fillPath(
      "M-3-16v-8h6v8ZM-27-8v-7q27-2 54 0v7Z",
      createCornerShading("#F8F4E8", 20, 0.15),
    ),
    fillPath("M-3-24h6v2h-6Z", "#22262E"),
    fillPath("M-30-8.500h60v4l4-.500L30 1h-60l-4-6 4 .500Z", "#1C6B48"),
    strokePath("M-29-15.400q29-2 58 0M-32-2.400h64", "#123E30", 1),
    ...drawWindows(createRect(-26, -15.5, 52, 13), {
      columns: 13,
      rows: 2,
      widthRatio: 0.7,
      heightRatio: 0.48,
      colour: "#24383E",
      litRatio: 1,
    }),
  ]);
}

function drawClockTower(): SceneNode[] {
  const quoins = "M-6.5 0v-58M6.5 0v-58";
  return [
    strokePath("M0-84v-8", "#EEE8DA", 0.5),
    fillPath(
      createDomePath(createPoint(0, -78), 4, 6),
      createRoundShading("#EEE8DA", 0, 4),
    ),
    fillPath(
      "M-8-58v-5h2.400v-8H-4v-7h8v7h1.600v8H8v5Z",
      createCornerShading("#EEE8DA", 2.4),
    ),
    fillRect(
      createRect(-7.5, -58, 15, 58),
      createCornerShading("#B8583C", 3.6),
    ),
    strokePath(quoins, createCornerShading("#EEE8DA", 3.6), 2.4, {
      dash: [2, 1],
    }),
    strokePath(
      "M-9-58H9M-8.4-43H8.400M-8.4-8H8.4",
      createCornerShading("#EEE8DA", 3.6),
      1.6,
    ),
    fillCircle(createPoint(-0.6, -50.5), 4.2, "#FFFBEC"),
    strokePath("M-.6-53.600v3.100l-2 1.4", "#33303C", 0.6),
    ...drawWindows(createRect(-3.6, -41, 6, 31), {
      columns: 1,
      rows: 3,
      colour: "#40303C",
      litRatio: 1,
    }),
    ...drawWindows(createRect(-4.4, -71, 8, 8), {
      columns: 2,
      shape: "round",
      colour: "#40303C",
    }),
  ];
}

function drawClockTowerPier(context: ArtContext): SceneNode[] {
  return [
    fillPath("M0 176h70l22 14H0Z", "#C4B4A0"),
    strokePath("M0 176h70l22 14", "#F0E8D8", 1.4),
    markFloodlit([
      translateNodes(createPoint(30, 180), drawClockTower(), 1.08),
    ]),
    ...drawPalm(createPoint(10, 186), 44, -2),
    ...drawTree(createPoint(58, 186), 40, TREE_FOLIAGE, context),
    ...drawFigures([42, 70, 76], 187, 10, context),
  ];
}

function drawDragonBoat(): SceneNode {
  return translateNodes(createPoint(206, 182), [
    strokePath("M-15-3.600h32", "#F4EFE4", 3, { dash: [1.6, 2] }),
    strokePath("M-14.2-6h31", "#33303C", 1.5, {
      cap: "round",
      dash: [0.01, 3.59],
    }),
    fillPath("M-20-2l-2-4-3 .5 1-3 4-.5 2.5 6.500h38l4-4-2 7h-40Z", "#F2B030"),
    strokePath("M-14-.500h32", "#C8302A", 3, { dash: [0.5, 3.1] }),
  ]);
}

export const hongKongFace = defineCity({
  focusX: 280,
  horizonY: 96,
  groundY: WATER_Y,
  waterColour: "#1C8494",
  drawBackdrop,
  drawLandmarks: (context) => [
    translateNodes(createPoint(186, WATER_Y), drawCentralPlaza()),
    translateNodes(createPoint(262, WATER_Y), drawHongkongBank()),
    translateNodes(createPoint(230, WATER_Y), drawBankOfChina()),
    translateNodes(createPoint(206, WATER_Y), drawJardineHouse()),
    translateNodes(createPoint(342, WATER_Y), drawFinanceCentre()),
    translateNodes(createPoint(146, WATER_Y), drawConventionCentre()),
    drawJunk(context),
  ],
  drawForeground: (context) => [
    drawStarFerry(),
    ...drawClockTowerPier(context),
    ...(context.season === "summer" ? [drawDragonBoat()] : []),
  ],
});
