/** Shanghai from the Bund: the Oriental Pearl and Pudong's three towers across the Huangpu, beside the Custom House. */
import { createPoint, createRect, ORIGIN } from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createCirclePath,
  createEllipsePath,
  formatPath,
} from "../primitives/paths";
import type { SceneNode } from "../scene";
import {
  createProfilePath,
  drawStreetLamp,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawTree, FOLIAGE } from "./parts/plants";
import {
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./parts/shading";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 150;
const CONCRETE = "#ECE6E2";
const PEARL_PINK = "#D8447E";
/** Magnolia blossom, summer green, ginkgo gold and plum blossom. */
const TREE_FOLIAGE = {
  spring: "#FBE6EC",
  summer: "#4A9150",
  autumn: "#F0B42E",
  winter: "#D8607C",
};

function drawSphere(y: number, radius: number): SceneNode[] {
  const center = createPoint(0, y);
  const outline = createCirclePath(center, radius);
  const band = createRect(
    -radius,
    y - radius * 0.42,
    2 * radius,
    radius * 0.84,
  );
  const meridians = [0.35, 0.72]
    .map((ratio) => createEllipsePath(center, radius * ratio, radius))
    .join("");
  return [
    markEmissive([drawLightPool(center, radius * 2.4, "#C83CFF", 0.6)]),
    fillPath(outline, "#EEE8EE"),
    clipNodes(outline, [
      fillRect(band, PEARL_PINK),
      drawStripes(band, "horizontal", "#7A1F5490", 0.4, radius * 0.21),
      markEmissive([
        drawLightPool(center, radius * 2, "#FFE4F6", 1),
        fillRect(band, "#E8208C"),
        drawStripes(band, "horizontal", "#FFD0F0", 0.5, radius * 0.21),
      ]),
      strokePath(meridians, "#7A4A7860", 0.35),
      fillPath(
        outline,
        createRadialGradient(
          createPoint(-radius * 0.35, y - radius * 0.35),
          radius * 1.45,
          [
            "#FFFFFF70",
            [0.3, "#FFFFFF00"],
            [0.72, "#2C2F5E00"],
            [0.73, "#2C2F5E48"],
          ],
        ),
      ),
    ]),
  ];
}

function drawPearlTower(): SceneNode[] {
  const columns = "M-3.6 0v-90M3.6 0v-90";
  return [
    fillPath(
      createProfilePath(0, [
        [0.25, -143],
        [0.7, -128],
        [1.2, -128],
        [1.3, -116],
        [2.2, -110],
        [2.4, -98],
      ]),
      createCornerShading(CONCRETE, 0.4),
    ),
    strokePath("M0 0v-90", shadeColour(CONCRETE, 0.4), 2.4),
    strokePath(
      "M-4-34-22 1M4-34 22 1",
      createCornerShading(CONCRETE, 0, 0.2),
      4,
    ),
    strokePath(columns, createCornerShading(CONCRETE, 0, 0.2), 2.8),
    strokePath("M0-50v-34", CONCRETE, 8, { dash: [1.1, 5.9] }),
    markEmissive([
      strokePath(`${columns}M-4-34-22 1M4-34 22 1M0-100v-38`, "#E4D4FF", 1.8),
    ]),
    fillPath(
      [-54, -61, -68, -75]
        .map((y) => createCirclePath(createPoint(0, y), 2.1))
        .join("") +
        createCirclePath(createPoint(-13, -17), 3.4) +
        createCirclePath(createPoint(13, -17), 3.4),
      "#D9B8CC",
    ),
    ...drawSphere(-37, 14),
    ...drawSphere(-91, 11.5),
    ...drawSphere(-115, 4.2),
  ];
}

function drawJinMao(): SceneNode[] {
  const tierTops = [-92, -89, -86, -82, -77, -71, -64, -55, -44, -31, -16];
  const profile = tierTops.flatMap((y, index): [number, number][] => {
    const halfWidth = Math.min(1.6 + index * 1.5, 5 + index * 0.45);
    return [
      [halfWidth + 0.9, y],
      [halfWidth, tierTops[index + 1] ?? 0],
    ];
  });
  const ledges = profile
    .filter((_, index) => index % 2 === 0)
    .map(([halfWidth, y]) => formatPath`M${-halfWidth} ${y}h${2 * halfWidth}`)
    .join("");
  return [
    strokePath("M0-103v12", "#D8DCE0", 0.8),
    ...drawCurtainWall(createRect(-11, -92, 22, 92), {
      colour: "#B4B4B0",
      outline: createProfilePath(0, profile),
    }),
    strokePath("M0-84V0", "#4E5A6C80", 1.8),
    markFloodlit([strokePath(ledges, "#F4F0E4", 0.8)]),
    markEmissive([drawLightPool(createPoint(0, -88), 10, LAMPLIGHT, 0.9)]),
  ];
}

function drawFinancialCentre(): SceneNode[] {
  // The aperture winds against the outline, so the nonzero rule leaves it open.
  const outline =
    "M-11 0Q-11-70-9.5-116h19Q11-70 11 0ZM-6.2-112l1.4 10h9.600l1.4-10Z";
  return [
    ...drawCurtainWall(createRect(-11, -116, 22, 116), {
      colour: "#5C8CBE",
      outline,
      cornerRatio: 1,
      lightColour: "#CFE6FF",
    }),
    fillPath("M-9.5-116Q-7-66 0-22V0h-11Q-11-70-9.5-116Z", "#E8F4FF80"),
    fillPath("M9.5-116Q7-66 0-22V0h11Q11-70 9.5-116Z", "#1E275A68"),
    strokePath("M-6.2-112l1.4 10h9.600l1.4-10ZM-9.5-116h19", "#E4EEF8", 0.6),
    markEmissive([
      strokePath(
        "M0-22Q-7-66-9.5-116h19Q7-66 0-22M-6.2-112l1.4 10h9.600l1.4-10Z",
        "#6CB8FF",
        0.9,
      ),
    ]),
  ];
}

function drawShanghaiTower(): SceneNode[] {
  const outline = "M-14 0Q-13.5-70-8-135q6-7 15-7Q9-70 14 0Z";
  const seam = "M5-141C6-100-10-70-9 0";
  return [
    ...drawCurtainWall(createRect(-14, -142, 28, 142), {
      colour: "#86BCD0",
      outline,
      cornerRatio: 1,
      lightColour: "#DFF4FF",
    }),
    clipNodes(outline, [
      fillPath(`${seam}H16V-142Z`, "#1E3F7A58"),
      drawStripes(
        createRect(-14, -130, 28, 130),
        "horizontal",
        "#27507F60",
        1.2,
        15,
      ),
      markEmissive([
        fillRect(
          createRect(-14, -142, 28, 13),
          createVerticalGradient(createRect(0, -142, 0, 13), [
            "#FFE08A",
            "#FF7A5A00",
          ]),
        ),
      ]),
    ]),
    strokePath(seam, "#EAF8FC", 0.9),
    markEmissive([strokePath(seam, "#8FF0FF", 0.9)]),
  ];
}

function drawConventionCentre(): SceneNode[] {
  const drawGlobe = (x: number, radius: number) => [
    fillCircle(
      createPoint(x, 140),
      radius,
      createRoundShading("#6FB4D4", x, radius),
    ),
    strokePath(
      createEllipsePath(createPoint(x, 140), radius * 0.5, radius) +
        createEllipsePath(createPoint(x, 140), radius, radius * 0.4),
      "#FFFFFF80",
      0.35,
    ),
  ];
  return [
    fillRect(createRect(158, 138, 34, 12), "#F0ECE2"),
    strokePath("M160 143h31", "#5E7898", 6, { dash: [1.2, 1.2] }),
    ...drawGlobe(156, 9),
    ...drawGlobe(193, 7),
  ];
}

function drawBund(): SceneNode[] {
  const windowColour = "#5A5060";
  return [
    fillPath(
      "M62 164v-42h10v-10h20v10h12v42Z",
      createCornerShading("#CDBFA8", 94),
    ),
    fillPath("M72 112l10-20 10 20Z", createCornerShading("#3F9C84", 84)),
    strokePath("M82 93v-5M71 112.500h22M61 122.500h44", "#EFE4CE", 1),
    ...drawWindows(createRect(64, 125, 38, 36), {
      columns: 8,
      rows: 6,
      colour: windowColour,
    }),
    ...drawWindows(createRect(74, 114, 16, 7), {
      columns: 3,
      colour: windowColour,
    }),
    fillPath(
      "M0 170v-42h16v-12h5V96h3v-7h4v-5h6v5h4v7h3v20h5v12h18v42Z",
      createCornerShading("#E2CFAC", 56),
    ),
    fillPath("M34 84v5h4v7h3v20h5v12h-7v-12h-2V96h-3Z", "#2C2F5E40"),
    strokePath(
      "M20 96.500h22M15 116.500h32M0 128.500h65M0 137h64M0 159h64",
      "#F8EDD6",
      1.1,
    ),
    fillCircle(createPoint(29.5, 105), 5.6, "#6A5A4C"),
    fillCircle(createPoint(29.5, 105), 4.8, "#FFFBEC"),
    strokePath("M29.5 101.200v3.800l2.6 1.4", "#33303C", 0.6, ROUND_STROKE),
    ...drawWindows(createRect(18, 118, 22, 9), {
      columns: 4,
      colour: windowColour,
    }),
    ...drawWindows(createRect(1, 130, 62, 6), {
      columns: 12,
      colour: windowColour,
    }),
    ...drawWindows(createRect(1, 138, 62, 20), {
      columns: 9,
      heightRatio: 0.9,
      colour: windowColour,
    }),
  ];
}

function drawBackdrop(): SceneNode[] {
  return [
    ...drawSkyline(createRect(96, 98, 306, 52), "#B8C4DC", 12),
    ...drawCurtainWall(createRect(242, 92, 14, 58), {
      colour: "#8FB0CC",
      outline: "M242 150V98l14-6v58Z",
    }),
    ...drawCurtainWall(createRect(358, 84, 16, 66), {
      colour: "#8AA6C8",
      outline: "M358 150V84l16 8v58Z",
    }),
    ...drawCurtainWall(createRect(378, 104, 19, 46), {
      colour: "#D8B064",
      outline: "M378 150v-40q10-10 19-4v44Z",
    }),
    ...drawCurtainWall(createRect(168, 100, 15, 50), {
      colour: "#9CB8C8",
      outline: "M168 150v-43h3l4.5-7 4.5 7h3v43Z",
    }),
    ...drawSkyline(createRect(100, 124, 302, 26), "#9FB0C8", 15),
  ];
}

function drawCruiseBoat(): SceneNode {
  return translateNodes(createPoint(280, 168), [
    strokePath("M-30 1.200h66M20 3h26", "#FFFFFFA0", 0.7, ROUND_STROKE),
    markFloodlit([
      fillPath("M-22-4l4-4h5l3-4h26v4h7v4Z", "#FBF6EC"),
      fillPath("M-30-4.500h58L25 1h-50Z", "#B8322C"),
    ]),
    ...drawWindows(createRect(-11, -12, 27, 8), {
      columns: 9,
      rows: 2,
      widthRatio: 0.7,
      colour: "#35505C",
      litRatio: 1,
    }),
    fillPath("M-13-12q4-1 5-3h21q1 2 6 3Z", "#E0A22E"),
    markEmissive([strokePath("M-30-4.500h58M-13-12h32", "#6CF0E0", 0.7)]),
  ]);
}

function drawBarge(): SceneNode {
  return translateNodes(createPoint(364, 182), [
    strokePath("M-30 1h62", "#FFFFFF90", 0.7, ROUND_STROKE),
    fillPath("M-22-3l7-5 6 3 7-4 8 6Z", "#C8A468"),
    fillPath("M12-3v-8h9v3h3v5Z", createCornerShading("#F4F0E6", 20)),
    fillPath("M-29-4.6-24-3h51L25 1h-49Z", "#28384C"),
    ...drawWindows(createRect(12.5, -10.5, 8, 3.5), {
      columns: 3,
      colour: "#35505C",
      litRatio: 1,
    }),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const edge = "M0 162Q150 162 256 194";

  return [
    ...[
      [254, 28],
      [290, 20],
      [356, 34],
      [386, 26],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 150), height, TREE_FOLIAGE, context),
    ),
    ...drawTreeLine(
      createRect(246, 146, 154, 1),
      5,
      FOLIAGE.evergreen[context.season],
    ),
    strokePath("M100 150.500H400", "#D6D0C8", 1.4),
    markEmissive([
      strokePath("M100 150H400", LAMPLIGHT, 1.1, {
        cap: "round",
        dash: [0.01, 4],
      }),
    ]),
    drawCruiseBoat(),
    drawBarge(),
    markFloodlit(drawBund()),
    fillPath(`${edge}H0Z`, "#BFA898"),
    translateNodes(createPoint(0, -2.4), [
      strokePath(edge, "#6A6070", 4.8, { dash: [0.6, 2.4] }),
    ]),
    translateNodes(createPoint(0, -5), [strokePath(edge, "#F0E6D6", 1)]),
    strokePath(edge, "#F0E6D6", 1.4),
    strokePath("M0 171q120 0 196 21M0 181q80 0 124 10", "#8C7468", 0.5),
    markEmissive([
      translateNodes(
        createPoint(122, 180),
        [drawLightPool(ORIGIN, 70, LAMPLIGHT, 0.4)],
        1,
        0.18,
      ),
    ]),
    ...drawStreetLamp(createPoint(122, 176), 34),
    ...drawStreetLamp(createPoint(190, 188), 40),
    ...drawFigures([74, 92, 100, 146, 160], 184, 14, context),
    ...drawTree(createPoint(24, 198), 48, TREE_FOLIAGE, context),
  ];
}

export const shanghaiFace = defineCity({
  focusX: 278,
  horizonY: 128,
  groundY: WATER_Y,
  waterColour: "#4F8C9E",
  drawBackdrop,
  drawLandmarks: () => [
    translateNodes(createPoint(304, WATER_Y), drawFinancialCentre()),
    translateNodes(createPoint(276, WATER_Y), drawJinMao()),
    translateNodes(createPoint(336, WATER_Y), drawShanghaiTower()),
    markFloodlit(drawConventionCentre()),
    translateNodes(createPoint(222, WATER_Y), drawPearlTower()),
  ],
  drawForeground,
});
