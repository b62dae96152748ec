/** Tromsø across the sound: the Arctic Cathedral, the bridge and the fjord peaks, which dip on both sides for the midnight sun. */
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createLinePath, formatPath } from "../primitives/paths";
import type { SceneNode } from "../scene";
import { drawFlowerBorder } from "./parts/flowerBorder";
import { createSteps } from "./parts/monuments";
import { drawNordicFlag, NORDIC_FLAGS } from "./parts/nordicFlag";
import { drawConifer, drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { createCornerShading, shadeColour } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawHills, drawMountainRange } from "./parts/terrain";
import type { TimberHouse } from "./parts/timberHouses";
import { drawTimberHouse } from "./parts/timberHouses";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 146;
const PANEL = "#FAFCFF";
const BOATHOUSES: TimberHouse[] = [
  [338, 176, 1.05, "#E8A830", "#3A4254"],
  [372, 180, 1.3, "#B82E28", "#3A4254"],
];

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    ...drawMountainRange(
      [
        [0, 102],
        [18, 86],
        [34, 100],
        [56, 83],
        [72, 98],
        [92, 88],
        [118, 106],
        [134, 102],
        [166, 124],
        [200, 128],
        [350, 128],
        [384, 122],
        [400, 114],
      ],
      {
        baseY: WATER_Y,
        colour: "#4E6C9C",
        footHaze: 0.08,
        snowLineY: context.isSnowy ? 106 : 98,
      },
    ),
    ...drawFjordPeaks(context),
    fillPath("M226 143l30-78 30 78Z", "#2A4A80"),
  ];
}

/** The snow line stays above the cathedral, which needs dark rock behind its white gables. */
function drawFjordPeaks(context: ArtContext): SceneNode[] {
  const snowLineY = { spring: 56, summer: 40, autumn: 48, winter: 64 }[
    context.season
  ];
  const woodColour = {
    spring: "#5E9A58",
    summer: "#2F7650",
    autumn: "#C06C2A",
    winter: "#8CA4C8",
  }[context.season];
  return [
    ...drawMountainRange(
      [
        [160, 138],
        [196, 112],
        [208, 84],
        [222, 44],
        [238, 58],
        [256, 34],
        [266, 42],
        [286, 18],
        [304, 48],
        [316, 38],
        [330, 72],
        [344, 106],
        [380, 130],
      ],
      {
        baseY: WATER_Y,
        colour: "#44588A",
        snowLineY,
        roughness: 1.6,
        footHaze: 0.1,
      },
    ),
    drawHills(
      [
        [150, 146],
        [200, 126],
        [270, 96],
        [350, 120],
        [400, 130],
      ],
      WATER_Y,
      woodColour,
      0,
    ),
    ...[
      [190, 16],
      [198, 22],
      [222, 26],
      [358, 20],
      [368, 15],
    ].flatMap(([x, height]) =>
      drawConifer(createPoint(x, 140), height, context),
    ),
  ];
}

/** The gables shrink behind the west front, and then rise again over the altar. */
function drawArcticCathedral(): SceneNode {
  const ribHeights = [70, 61, 54, 48, 43, 40, 40, 43, 48, 54];
  const front = "M-25 0 0-66 25 0Z";
  const ribs = ribHeights.map((height, index) => {
    const x = index * 6.4;
    const footX = x + 29 - index * 1.5;
    const edge = formatPath`M${x} ${-height - 6}L${footX} 0`;
    return [
      fillPath(
        formatPath`${edge}h6L${x + 6} ${-height - 5}Z`,
        shadeColour(PANEL, 0.06),
      ),
      fillPath(formatPath`${edge}H${x - 24}Z`, PANEL),
      strokePath(
        formatPath`M${x + 6.6} ${-height - 3}L${footX + 6.4} 0`,
        "#4A6088",
        1,
      ),
    ];
  });
  return translateNodes(
    createPoint(256, 142.4),
    [
      // The clip excludes `front`, so that the glazing stays translucent in the silhouette.
      clipNodes(`M-40-80V2H100V-80Z${front}`, [
        markFloodlit([
          ...ribs.reverse().flat(),
          fillPath("M-30 0 0-76 30 0Z", PANEL),
        ]),
      ]),
      fillPath(
        front,
        createVerticalGradient(createRect(0, -66, 1, 66), [
          "#2C78D070",
          "#0C245870",
        ]),
      ),
      markEmissive([
        fillPath(
          front,
          createVerticalGradient(createRect(0, -66, 1, 66), [
            "#E8702A",
            "#FFC860",
          ]),
        ),
      ]),
      clipNodes(front, [
        strokePath("M-24.2-33H25", "#C8DAF0", 66, { dash: [0.4, 3.6] }),
        strokePath("M-25-10h50M-25-22h50", "#C8DAF0", 0.4),
      ]),
      strokePath("M0-66V0M-11-40h22", PANEL, 2.4),
      markEmissive([
        strokePath("M0-66V0M-11-40h22M-27 0 0-71 27 0", "#F2FAFF", 2.4),
      ]),
      fillPath("M-36 0H84v3H-36Z", "#B4BCC8"),
    ],
    1.14,
  );
}

function drawBridge(): SceneNode[] {
  const concrete = "#EEF0F0";
  const getDeckY = (x: number) => 112 + 28 * ((x - 84) / 150) ** 2;
  const deck = createLinePath(
    ...createSteps(-6, 226, 21).map((x) => createPoint(x, getDeckY(x))),
  );
  const piers = [4, 18, 34, 58, 110, 134, 150, 165, 179, 192, 204].map(
    (x) =>
      formatPath`M${x - 1.4} ${getDeckY(x)}V${WATER_Y + 2}m2.8 0V${getDeckY(x)}m0 14h-2.8`,
  );
  return [
    markFloodlit([
      strokePath(piers.join(""), shadeColour(concrete, 0.12), 1.1),
      fillPath(
        "M34 115q12-2 24-2h52q12 0 24 2v1q-16-1-24 4q-26-11-52 0q-8-5-24-4Z",
        shadeColour(concrete, 0.16),
      ),
      strokePath(deck, concrete, 2.4),
    ]),
    translateNodes(createPoint(0, -3), [
      strokePath(deck, concrete, 4, { dash: [0.4, 9.6] }),
      drawStringLights(deck, 10, 1.5),
    ]),
  ];
}

function drawCoastalShip(): SceneNode {
  return translateNodes(createPoint(170, 177), [
    fillPath("M-42 0h80l-4 6h-70Z", "#14284450"),
    markFloodlit([
      fillPath("M14-23l2-8h7l1 8Z", "#1C2030"),
      strokePath("M19.4-27h.01", "#D8282C", 4, ROUND_STROKE),
      strokePath("M-14-24l1-9", PANEL, 0.8),
      fillPath(
        "M-32-10l7-11h4l1-4h14v2h38l7 13Z",
        createCornerShading(PANEL, 30, 0.16),
      ),
      fillPath("M-48-13l20 2h68l-1 11h-78Z", "#1C2030"),
      fillPath("M-48-13l20 2h68l-.4 4.4h-83Z", "#D8282C"),
    ]),
    strokePath("M-26-14H34M-22-18H31M-19-22.6h11", "#2E4660", 1.8, {
      dash: [1.8, 1.2],
    }),
    markEmissive([
      strokePath("M-26-14H34M-22-18H31M-28 3H34M-20 6H26", "#FFB84E", 1.6, {
        dash: [1.8, 1.2],
      }),
    ]),
    strokePath("M-43 .6H62", "#FFFFFFB0", 0.9, { dash: [16, 2, 6, 3] }),
  ]);
}

function drawReindeer(): SceneNode {
  const coat = "#8A6C54";
  return translateNodes(createPoint(56, 180), [
    markFloodlit([
      strokePath(
        "M-9-12l-2 6 .4 6M-6-12l.6 6L-6 0M5-12V0M7-12l2 6-.6 6",
        shadeColour(coat),
        1.6,
        ROUND_STROKE,
      ),
      fillPath(
        "M-12-16q0-4 6-4l10-.6 6-5 4 .4 5 3-.6 2-5 .4Q11-10 4-10H-7q-5-1-5-6Z",
        coat,
      ),
      fillPath(
        "M6-22l3.6-2.6 3 5Q12-13 8-11Q5-16 6-22ZM-12-18l-2 3 2 2Z",
        "#F2ECE0",
      ),
      strokePath(
        "M11-26Q3-31 7-41M7.4-30l5-3M6-34l5-3M6.4-38 3-41M12-26q3-3 6-2.6m-3 .4 1-3",
        "#E4D4B4",
        1,
        ROUND_STROKE,
      ),
    ]),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const village = {
    wallColours: ["#B82E28", "#FBF4E4", "#E8A830", "#FBF4E4"],
    roofColour: "#3A4254",
    roofPitch: 0.4,
  };
  return [
    ...drawRoofscape(
      {
        from: createPoint(350, 134),
        to: createPoint(400, 134),
        houseWidth: 9,
        wallHeight: 7,
      },
      village,
      context,
    ),
    ...drawRoofscape(
      {
        from: createPoint(346, 142),
        to: createPoint(400, 141),
        houseWidth: 10,
        wallHeight: 5,
      },
      village,
      context,
    ),
    ...[212, 350].flatMap((x) =>
      drawTree(createPoint(x, 146), 26, FOLIAGE.ginkgo, context),
    ),
    drawCoastalShip(),
    strokePath("M311 184h91", "#4A3A34", 14, { dash: [1.4, 5] }),
    strokePath("M309 177h53M356 181h46", "#8A6C54", 2.4),
    ...BOATHOUSES.map((house) => drawTimberHouse(house, context)),
    drawNordicFlag(createPoint(312, 152), 25, NORDIC_FLAGS.norway),
    fillPath("M0 172q50 2 84 8l32 10H0Z", "#4A4E62"),
    fillPath("M0 169q50 1 80 10l14 11H0Z", getGrassColour(context)),
    ...drawTree(createPoint(16, 182), 50, FOLIAGE.ginkgo, context),
    drawReindeer(),
    ...(context.season === "summer"
      ? drawFlowerBorder(createRect(0, 185, 84, 5), "spike", ["#E058A8"])
      : []),
  ];
}

export const tromsoFace = defineCity({
  focusX: 272,
  horizonY: 122,
  groundY: WATER_Y,
  waterColour: "#1A6088",
  hasSnow: true,
  hasAurora: true,
  drawBackdrop,
  drawLandmarks: () => [...drawBridge(), drawArcticCathedral()],
  drawForeground,
});
