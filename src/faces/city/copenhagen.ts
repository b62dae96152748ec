/** Copenhagen's harbour: Nyhavn's painted fronts and wooden ships, the Little Mermaid and Our Saviour's spiral spire. */
import { lightenColour, WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  fillCircle,
  fillPath,
  groupNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createEllipsePath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import { drawStreetLamp, drawWindows } from "./parts/architecture";
import { drawBicycle } from "./parts/bicycle";
import { drawSailboat } from "./parts/boats";
import { drawBirds, drawStatue } from "./parts/figures";
import {
  createSteps,
  drawCornices,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawNordicFlag, NORDIC_FLAGS } from "./parts/nordicFlag";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawPaving } from "./parts/stonework";
import { drawStringLights } from "./parts/streetLife";
import type { Townhouse } from "./parts/townhouses";
import { drawTerrace } from "./parts/townhouses";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 146;
const COPPER = "#62B49C";
const GILT = "#F0C040";
const SPAR = "#5A3424";
const NYHAVN_HOUSES: Townhouse[] = [
  [24, 46, "dormered", "#E8823A"],
  [22, 54, "gable", "#F6C62E"],
  [30, 50, "dormered", "#5AA4DC"],
  [22, 56, "gable", "#CC3A2C"],
  [28, 52, "dormered", "#F4BC48"],
  [22, 48, "gable", "#EE9E8E"],
  [30, 56, "dormered", "#4E9A86"],
];

function drawBackdrop(context: ArtContext): SceneNode[] {
  const stone = applyHaze("#E4DAC4", 0.25);
  const blades = [14, 34].map(
    (x) =>
      createTickPath(createPoint(x, 112), 0, 9, { count: 3, startDegrees: x }) +
      `M${x} 112v34`,
  );
  return [
    strokePath(blades.join(""), "#F2F6FA", 0.8),
    fillPath("M0 138H400v8H0Z", applyHaze(getGrassColour(context), 0.45)),
    markFloodlit([
      drawRoundTower(104, "0,80 0.6,85 2.4,87 2.4,94", GILT),
      ...drawRibbedDome(
        createPoint(104, 112),
        16,
        20,
        applyHaze(COPPER, 0.2),
        GILT,
      ),
      drawRoundTower(104, "17,112 17,140", stone),
      drawOpenings(
        createRect(88, 114, 32, 10),
        { columns: 7, shape: "round" },
        "#74809A",
      ),
    ]),
    ...drawRoofscape(
      {
        from: createPoint(48, 133),
        to: createPoint(226, 128),
        houseWidth: 14,
        wallHeight: 15,
        haze: 0.3,
      },
      {
        wallColours: ["#F0D08A", "#F4EEE0", "#C87A5E"],
        roofColour: "#C0583C",
        roofPitch: 0.36,
      },
      context,
    ),
  ];
}

function drawSpiralSpire(): SceneNode[] {
  const x = 226;
  const ramp = createRange(5).map((turn) => {
    const halfWidth = 2 + turn * 1.25;
    return formatPath`M${x - halfWidth - 0.8} ${31 + turn * 8}q${halfWidth} 0 ${2 * halfWidth + 0.8} -5`;
  });
  return [
    drawStatue(createPoint(x, 18), 7, GILT),
    fillCircle(createPoint(x, 19.5), 2.2, GILT),
    drawRoundTower(x, "0.8,21 7,64", "#44383C"),
    strokePath(ramp.join(""), GILT, 1.8, ROUND_STROKE),
    drawSquareTower(x, "7,64 7,78", COPPER, 3),
    drawOpenings(
      createRect(220, 66, 12, 10),
      { columns: 3, shape: "round", heightRatio: 0.8 },
      "#33384A",
    ),
    drawSquareTower(x, "9,78 9,140", "#B0644A", 4),
    ...drawCornices(x, "8,64 10,78 10,94", GILT),
    ...drawTowerClock(createPoint(224, 86), 3, "#44383C"),
  ];
}

/** The row is sheared and stretched about the quay, so that it rises towards the viewer. */
function drawNyhavn(context: ArtContext): SceneNode[] {
  const awnings = "M222 134H400";
  return [
    groupNodes(
      [
        markFloodlit(
          drawTerrace(
            ORIGIN,
            NYHAVN_HOUSES,
            { roofColour: "#B8482E", bayWidth: 7.4, storeyHeight: 10 },
            context,
          ),
        ),
      ],
      { transform: [1.08, -0.06, 0, 1.06, 218, 143] },
    ),
    fillPath("M218 143 400 132v11Z", "#4A3A3C"),
    markEmissive([fillPath("M218 143 400 132v11Z", "#E89A48")]),
    fillPath(
      createSteps(224, 384, 9)
        .map(
          (x) =>
            formatPath`M${x - 4} 136l12-${4 + (x - 224) / 24} 12 ${4 + (x - 224) / 24}Z`,
        )
        .join(""),
      context.season === "winter" ? "#B02A2E" : "#FBF5E6",
    ),
    drawStringLights(awnings, 4, 1.1),
    fillPath("M212 142H400v5H212Z", "#5E5250"),
  ];
}

function drawKetch(
  position: Point,
  scale: number,
  hullColour: Colour,
  { season }: ArtContext,
): SceneNode {
  const stays = "M-54-17-12-92 22-68 38-13";
  return translateNodes(
    position,
    [
      fillPath("M-32 0h66l-6 7h-54Z", "#14284450"),
      strokePath(
        `${stays}M-12-74-38-13M-12-74l-8 64m8-64 8 64M22-56l-6 46m6-46 6 46`,
        "#2A2630",
        0.5,
      ),
      strokePath(
        "M-12-8v-86M22-8v-62M-36-12l-19-5M-24-82h24M-28-70h32",
        SPAR,
        1.9,
      ),
      strokePath(
        "M-10-21l26-2M24-20l18-2",
        season === "summer" ? "#FBF5E6" : "#B8583A",
        3,
        ROUND_STROKE,
      ),
      ...(season === "winter"
        ? []
        : [
            markFloodlit([
              fillPath(
                "M-52-18-24-68Q-26-40-20-20Z",
                createCornerShading("#FBF1DC", -28, 0.14),
              ),
            ]),
          ]),
      fillPath("M-2-9v-7h17v7Z", createCornerShading("#FBF5E6", 11)),
      ...drawWindows(createRect(-1, -15, 12, 4), {
        columns: 3,
        colour: "#36495E",
        litRatio: 1,
      }),
      fillPath("M-39-14Q0-6 38-12Q38-3 32 1h-62Q-37-4-39-14Z", hullColour),
      strokePath("M-39-13.4Q0-5.4 38-11.4", "#FBF5E6", 1.6),
      strokePath("M-36-7Q0-1 36-6", "#00000030", 0.6),
      strokePath("M-31 .4h64", "#B8382C", 1.6),
      drawStringLights(stays, 4, 1),
      drawNordicFlag(createPoint(-12, -106), 14, NORDIC_FLAGS.denmark, 1.1),
    ],
    scale,
  );
}

function drawLittleMermaid({ isSnowy }: ArtContext): SceneNode {
  const bronze = "#4C8476";
  return translateNodes(
    createPoint(194, 141),
    [
      strokePath("M-38 35h22M8 36h30", "#FFFFFF90", 1, ROUND_STROKE),
      fillPath(
        "M-34 34q0-13 14-14q12 0 14 14ZM2 35q2-15 17-14q13 2 13 14Z",
        "#666470",
      ),
      fillPath("M-18 35q-2-14 15-15q17 0 17 15Z", "#807A7E"),
      markFloodlit([
        fillPath(
          "M-19 12Q-20-1-6-1H8Q20 1 20 14Q16 25 0 24Q-17 24-19 12Z",
          createRoundShading("#B09C88", 0, 20),
        ),
        ...(isSnowy
          ? [strokePath("M-18 6Q-15-1-6 0H8q8 1 10 7", SNOW, 2.6, ROUND_STROKE)]
          : []),
        fillPath(
          "M-3-28.5l.2 2.5q-4 .6-4.6 3q-2 3-.2 4.6L-5.4-12Q-5-10-7-9Q-15-7-17-3q-1 4 4 4.4L6 3q7 1 10 7l1-4 5 1Q18 1 10-1.4Q12-6 7-11Q4-14 5.4-20Q6-25 1.4-26.4L1-30Z",
          createCornerShading(bronze, 2.5),
        ),
        strokePath(
          "M-6.4-23l-3.6 9-3 13",
          shadeColour(bronze, 0.2),
          2.3,
          ROUND_STROKE,
        ),
        strokePath(
          "M3.4-23 2-13.6-7-8.4",
          lightenColour(bronze, 0.2),
          2.3,
          ROUND_STROKE,
        ),
        strokePath("M-14-1.6Q-4-3 9-.6", shadeColour(bronze, 0.5), 0.6),
        fillPath(
          createEllipsePath(createPoint(-2.2, -31.6), 3, 3.7),
          lightenColour(bronze, 0.2),
        ),
        fillPath(
          "M-5.4-33q1-4 5-2.6q4 2 2.6 6q2 3 1.4 6Q-1-26-1-31Z",
          shadeColour(bronze, 0.35),
        ),
      ]),
    ],
    1.36,
  );
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    drawSailboat(createPoint(122, 158), 1, "#D2202F"),

    ...drawPaving(
      "M-2 168q70 2 124 24H-2Z",
      createRect(0, 168, 122, 22),
      "#BCB0A0",
      context,
    ),
    ...drawTree(createPoint(16, 180), 62, FOLIAGE.cherry, context),
    drawBicycle(createPoint(58, 186), "#D2202F", 1.7),
    ...drawStreetLamp(createPoint(86, 186), 40),
    drawBirds(createRect(170, 60, 40, 22), 4, WHITE, 7),
  ];
}

export const copenhagenFace = defineCity({
  focusX: 260,
  horizonY: 126,
  groundY: WATER_Y,
  waterColour: "#2678A8",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit(drawSpiralSpire()),
    ...drawNyhavn(context),
    ...[150, 230].flatMap((x) =>
      drawTree(createPoint(x, 146), 32, FOLIAGE.cherry, context),
    ),
    drawKetch(createPoint(332, 172), 1.42, "#1E3454", context),
    drawLittleMermaid(context),
  ],
  drawForeground,
});
