/** Wellington from Kelburn: the red cable car climbs above the Beehive, with the harbour and its hills beyond. */
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  toRadians,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import { drawBrushMarks } from "../primitives/textures";
import type { SceneNode } from "../scene";
import { drawLampGlow } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawCityLights } from "./parts/cityLights";
import { drawSkyline } from "./parts/curtainWalls";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawBirds } from "./parts/figures";
import { drawFloweringShrub } from "./parts/floweringShrub";
import {
  createSteps,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { FOLIAGE, getGrassColour } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { createRoundShading, shadeColour } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawHills, drawMountainRange } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 112;
const CABLE_CAR_RED = "#DA2A2A";
const TRACK_SLOPE = -0.3;
const CONCRETE = "#E8DCC4";

function drawBeehive(): SceneNode {
  const tiers = createRange(7).flatMap((level) => {
    const radius = 31 - level * 2.3;
    const y = -17 - level * 6.4;
    const createRingPath = (ringRadius: number, ringY: number) =>
      formatPath`M${-ringRadius} ${ringY}q${ringRadius} 3 ${2 * ringRadius} 0`;
    const fins = createSteps(-84, 84, 19).map(
      (degrees) =>
        formatPath`M${(radius - 1) * Math.sin(toRadians(degrees))} ${y - 5}v6.4`,
    );
    return [
      strokePath(createRingPath(radius - 1.4, y - 3), "#34384A", 6),
      markEmissive([
        strokePath(createRingPath(radius - 1.4, y - 3), "#A84E1E", 6),
      ]),
      strokePath(fins.join(""), createRoundShading(CONCRETE, 0, radius), 0.8),
      strokePath(
        createRingPath(radius, y),
        createRoundShading(CONCRETE, 0, radius),
        2,
      ),
    ];
  });
  return translateNodes(
    createPoint(212, 156),
    [
      strokePath("M0-68v-20", "#E8ECF0", 0.6),
      fillPath("M0-88h13v7H0Z", "#1F3A8A"),
      strokePath("M0-88l6 3.6M6-88 0-84.4M3-88v3.6M0-86.2h6", WHITE, 0.6),
      strokePath(
        "M9.6-86.6h.01M8-84.6h.01M11.4-85h.01M9.6-82.4h.01",
        "#F04A4A",
        1,
        ROUND_STROKE,
      ),
      drawRoundTower(0, "8,-70 9,-66 15,-65 17.6,-59", "#8A7058"),
      drawRoundTower(0, "33,-16 33,-4 38,-4 38,6", CONCRETE),
      ...drawLitArcade(createRect(-32, -15, 64, 12), {
        columns: 15,
        widthRatio: 0.62,
        heightRatio: 0.8,
        colour: "#34384A",
      }),
      ...tiers,
    ],
    1.1,
  );
}

function drawParliamentHouse(): SceneNode[] {
  const marble = "#D8D6D2";
  return [
    drawSquareTower(142, "32,134 32,162", marble, 28),
    fillRect(createRect(114, 139, 54, 15), "#565A70"),
    ...drawColumns(createRect(114, 139, 54, 15), 11, 2, "#F4F2EA"),
    ...drawCornices(142, "33,134 33,138 33,155", marble),
  ];
}

/** The compartments stay level, so they step up along the slope of the track. */
function drawCableCar(): SceneNode {
  const glass =
    createRange(5)
      .map(
        (index) =>
          formatPath`M${3 + index * 14} ${-35 - index * 4.2}h10.4v15h-10.4Z`,
      )
      .join("") + "M-22-36l9 1v17l-9-1.4ZM-11.4-35l9 1v17l-9-1Z";
  return translateNodes(createPoint(294, 158), [
    fillPath("M-22-2 0 2 72-20v-6L-22-8Z", "#22242E"),
    markFloodlit([
      fillPath("M0-38 73-60v36L0-2Z", shadeColour(CABLE_CAR_RED, 0.14)),
      fillPath("M-24-40 0-38V-2L-21-4q-3-1-3-5Z", "#EE3A32"),
      fillPath("M-26-39q1-5 7-6.4L50-66l20 1q4 1 5 5L0-37Z", "#F4F0E8"),
      fillPath("M0-37q0-4 3-6l67-22q4 1 5 5Z", "#C8C8D0"),
      strokePath("M-24-15.6 0-13.4 73-35.3", "#F7DC9A", 1.1),
      strokePath(
        [1, 2, 3, 4]
          .map(
            (index) => formatPath`M${1.2 + index * 14} ${-37 - index * 4.2}v34`,
          )
          .join(""),
        "#7A1820",
        0.5,
      ),
      strokePath("M22-14.6 52-23.6", "#F7DC9A", 2.2, {
        dash: [1.6, 0.7, 1, 0.7],
      }),
    ]),
    fillPath(glass, "#2C5470"),
    markEmissive([fillPath(glass, "#FFCE78")]),
    fillPath("M-22-36l8 .8-8 11Z", "#FFFFFF40"),
    fillPath(
      [0, 2, 3]
        .map(
          (index) =>
            formatPath`M${5 + index * 14} ${-20 - index * 4.2}q0-4 3.2-4a2 2 0 1 1 .1 0q3.1 0 3.1 4Z`,
        )
        .join(""),
      "#1E2438",
    ),
    strokePath(glass, "#F7DC9A", 0.6),
    ...[createPoint(-19, -10), createPoint(-5, -8.6)].flatMap((lamp) => [
      fillCircle(lamp, 1.8, "#FFFBEA"),
      drawLampGlow(lamp, 1.6),
    ]),
  ]);
}

function drawTrack(context: ArtContext): SceneNode[] {
  const createRailPath = (y: number) =>
    formatPath`M160 ${y}l244 ${244 * TRACK_SLOPE}`;
  return [
    fillPath("M130 190 400 110v80Z", getGrassColour(context)),
    strokePath(createRailPath(195), "#A89C94", 15),
    strokePath(createRailPath(195), "#5E4638", 11, { dash: [1.6, 2.6] }),
    strokePath(createRailPath(191.4) + createRailPath(199), "#E4E6EA", 1.1),
    strokePath(createRailPath(208), WHITE, 6, { dash: [0.8, 3.4] }),
    strokePath(createRailPath(205), WHITE, 0.9),
  ];
}

function drawWindTurbine(x: number, y: number): SceneNode {
  const hub = createPoint(x, y - 16);
  return strokePath(
    formatPath`M${x} ${y}V${hub.y}${createTickPath(hub, 0, 8, { count: 3, startDegrees: x * 7 })}`,
    WHITE,
    0.8,
    ROUND_STROKE,
  );
}

function drawRanges({ season }: ArtContext): SceneNode[] {
  return drawMountainRange(
    [
      [0, 94],
      [36, 84],
      [80, 92],
      [124, 82],
      [160, 88],
      [196, 70],
      [236, 78],
      [274, 62],
      [320, 74],
      [400, 60],
    ],
    {
      baseY: WATER_Y,
      colour: "#5C7CA4",
      snowLineY: season === "winter" ? 76 : undefined,
    },
  );
}

function drawHarbour(context: ArtContext): SceneNode[] {
  return [
    ...drawRanges(context),
    drawHills(
      [
        [0, 104],
        [50, 96],
        [110, 108],
        [170, 96],
        [260, 108],
        [400, 100],
      ],
      WATER_Y,
      "#6C9C94",
    ),
    drawCityLights(createRect(0, 108, 260, 3.6), 90),
    fillRect(
      createRect(0, WATER_Y, 400, 52),
      createVerticalGradient(createRect(0, WATER_Y, 0, 40), [
        "#6CC0DC",
        "#1F84B8",
      ]),
    ),
    drawBrushMarks(createRect(0, WATER_Y + 2, 260, 30), {
      colour: "#FFFFFF60",
      count: 50,
      width: 0.5,
      seed: 3,
    }),
  ];
}

function drawMountVictoria(context: ArtContext): SceneNode[] {
  const style = {
    wallColours: ["#FBF6EA", "#F4D890", "#B8D8E4", "#FBF6EA"],
    roofColour: "#B8483A",
    roofPitch: 0.4,
  };
  const rows = [
    [330, 74, 62],
    [304, 88, 76],
    [280, 102, 90],
    [260, 116, 104],
  ];
  return [
    drawWindTurbine(338, 58),
    drawWindTurbine(362, 47),
    fillPath(
      "M236 164V130Q290 92 320 66t80-22v120Z",
      shadeColour(FOLIAGE.evergreen[context.season], 0.1),
    ),
    ...rows.flatMap(([x, leftY, rightY]) => [
      ...drawRoofscape(
        {
          from: createPoint(x, leftY),
          to: createPoint(400, rightY),
          houseWidth: 10,
          wallHeight: 8,
          haze: 0.12,
        },
        style,
        context,
      ),
      strokePath(
        formatPath`M${x} ${leftY + 9}L400 ${rightY + 9}`,
        "#3A7450",
        5,
        { cap: "round", dash: [0.01, 3.4, 1, 4] },
      ),
    ]),
  ];
}

function drawFerry(): SceneNode {
  return translateNodes(createPoint(74, 123), [
    strokePath("M-40 .6h24", "#FFFFFF90", 0.8),
    fillPath("M-10-8l-1-5h4l2 5Z", "#1F8A78"),
    fillPath("M-18-4v-2h3v-2.6H10L14-4h8l-4 4H-18Z", WHITE),
    strokePath("M-13-6.6H10M-15-3.6H14", "#27507F", 0.9, { dash: [1.2, 0.6] }),
    strokePath("M-18-.4H18", "#27507F", 1.1),
    drawStringLights("M-13-6.6H10M-15-3.6H14", 2.4, 0.7),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  const blossomColour = {
    spring: "#F7CE2A",
    summer: "#E0242E",
    autumn: "#E8902E",
    winter: "#F4B4CC",
  }[season];
  const fern = { frondLength: 25, colour: "#62B048" };
  return [
    drawFerry(),
    drawSailboat(createPoint(140, 122), 0.6, "#E2573F"),
    ...drawTreeLine(createRect(0, 162, 250, 14), 9, FOLIAGE.evergreen[season]),
    ...drawTrack(context),
    ...drawFloweringShrub(createPoint(256, 141), 13, 12, blossomColour),
    drawCableCar(),
    ...drawFloweringShrub(createPoint(84, 184), 36, 11, blossomColour),
    ...drawFeatherPalm(createPoint(24, 192), 44, { ...fern, lean: 4 }),
    ...drawFloweringShrub(createPoint(326, 181), 38, 13, blossomColour),
    ...drawFeatherPalm(createPoint(384, 192), 40, { ...fern, lean: -3 }),
    drawBirds(createRect(236, 40, 50, 16), 4, WHITE),
  ];
}

export const wellingtonFace = defineCity({
  focusX: 268,
  horizonY: 92,
  groundY: 162,
  drawBackdrop: (context) => [
    ...drawHarbour(context),
    ...drawMountVictoria(context),
    fillPath("M0 162H250l14-36H400v64H0Z", "#2E6448"),
  ],
  drawLandmarks: () => [
    ...drawSkyline(createRect(-2, 130, 112, 36), "#DCE0E4", 12),
    markFloodlit([...drawParliamentHouse(), drawBeehive()]),
  ],
  drawForeground,
});
