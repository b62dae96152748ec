/** Copenhagen's harbour: Nyhavn's painted fronts, wooden ships and memorial anchor, with Our Saviour's spiral spire. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import {
  fillCircle,
  fillPath,
  groupNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import { drawWindows } from "./parts/architecture";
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
import { applyHaze, createCornerShading } from "./parts/shading";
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
/** The gap between houses, which separates them in the lock screen's silhouette. */
const HOUSE_GAP = 2;
const NYHAVN_HOUSES: Townhouse[] = [
  [22, 38, "dormered", "#E8823A"],
  [21, 54, "gable", "#F6C62E"],
  [28, 42, "dormered", "#5AA4DC"],
  [21, 58, "scrolled", "#CC3A2C"],
  [26, 44, "dormered", "#F4BC48"],
  [21, 54, "gable", "#EE9E8E"],
  [22, 46, "dormered", "#4E9A86"],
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
    fillPath("M236 102h34v-7h130v49H236Z", "#4A3A3C"),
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
  const style = { roofColour: "#B8482E", bayWidth: 7.4, storeyHeight: 10 };
  const houses = NYHAVN_HOUSES.flatMap((house, index) => {
    const x = NYHAVN_HOUSES.slice(0, index).reduce(
      (sum, [width]) => sum + width + HOUSE_GAP,
      0,
    );
    return drawTerrace(createPoint(x, 0), [house], style, context);
  });
  return [
    groupNodes([markFloodlit(houses)], {
      transform: [1.08, -0.06, 0, 1.06, 218, 143],
    }),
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
      fillPath("M-32 0h66l-4 4h-58Z", "#14284450"),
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

function drawMemorialAnchor(): SceneNode {
  return translateNodes(createPoint(92, 187), [
    fillPath("M-14 0v-3h28v3Z", "#807A7E"),
    strokePath(
      "M0-4v-24m-2-2a2 2 0 1 0 4 0a2 2 0 1 0-4 0M-11-12Q-8-4 0-4t11-8m-22 3v-3l3 1M11-9v-3l-3 1",
      "#262A34",
      1.9,
      ROUND_STROKE,
    ),
    strokePath("M-9-24H9", SPAR, 2.6),
  ]);
}

function drawCanalBoat(): SceneNode {
  return translateNodes(
    createPoint(262, 176),
    [
      fillPath("M-34 0h68l-5 5h-58Z", "#14284450"),
      markFloodlit([
        strokePath("M-22-6H17", "#D2202F", 5, {
          cap: "round",
          dash: [0.01, 12.9],
        }),
        strokePath("M-15.5-6H17", "#F6C62E", 5, {
          cap: "round",
          dash: [0.01, 12.9],
        }),
        strokePath("M-22-10H17", "#E8B48E", 2.8, {
          cap: "round",
          dash: [0.01, 6.45],
        }),
        fillPath("M-38-6H22v-7h9l2 7h3l-2 7h-64Z", "#FBF5E6"),
        strokePath("M-32-1.4H34M24-10h6", "#1E4C8C", 2.2),
      ]),
    ],
    1.3,
  );
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    drawSailboat(createPoint(66, 156), 0.8, "#D2202F"),
    drawCanalBoat(),

    ...drawPaving(
      "M-2 168q90 0 136 24H-2Z",
      createRect(0, 168, 134, 22),
      "#BCB0A0",
      context,
    ),
    ...drawTree(createPoint(16, 180), 62, FOLIAGE.cherry, context),
    drawBicycle(createPoint(50, 186), "#D2202F", 1.7),
    drawMemorialAnchor(),
    drawBirds(createRect(250, 42, 44, 18), 4, WHITE, 7),
  ];
}

export const copenhagenFace = defineCity({
  focusX: 252,
  horizonY: 126,
  groundY: WATER_Y,
  waterColour: "#2678A8",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit(drawSpiralSpire()),
    ...drawNyhavn(context),
    ...drawTree(createPoint(268, 143), 30, FOLIAGE.cherry, context),
    drawKetch(createPoint(174, 152), -1.05, "#1E3454", context),
  ],
  drawForeground,
});
