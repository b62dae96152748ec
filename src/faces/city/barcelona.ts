/** Barcelona from Park Güell: the Sagrada Família above the Eixample, behind the mosaic bench. */
import {
  createPoint,
  createRange,
  createRect,
  insetRect,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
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
  createLinePath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, SceneNode } from "../scene";
import {
  createDomePath,
  createOpeningPath,
  drawLampGlow,
} from "./parts/architecture";
import { drawBirds } from "./parts/figures";
import { drawCypress } from "./parts/mediterraneanTrees";
import {
  createSteps,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawSquareTower,
} from "./parts/monuments";
import { drawPalm, drawTree, FOLIAGE } from "./parts/plants";
import type { RoofscapeStyle } from "./parts/roofscape";
import { drawRoofscape } from "./parts/roofscape";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
} from "./parts/shading";
import { drawBlossoms, drawStringLights } from "./parts/streetLife";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 146;
const SANDSTONE = "#D9A86C";
const NEW_STONE = "#EBD6B0";
const RECESS = "#5E4034";
const TILE_COLOURS = ["#1F6FC0", "#F2B92E", "#2FA58A", "#E2582F", "#7CC4E8"];
const ROOFSCAPE: RoofscapeStyle = {
  wallColours: ["#F2D6AE", "#E4A57E", "#F6EAD6"],
  roofColour: "#C9714C",
  roofPitch: 0.1,
};

/** A parabolic bell tower with louvres and a mosaic finial. */
function drawBellTower(
  x: number,
  height: number,
  colour: Colour,
  finialColour: Colour,
): SceneNode {
  const outline = "M-6.4 0C-6.6-44-5.4-66-1.2-88h2.4C5.4-66 6.6-44 6.4 0Z";
  return translateNodes(
    createPoint(x, GROUND_Y),
    [
      fillPath(outline, createRoundShading(colour, 0, 6)),
      strokePath(
        "M-3.8-40Q-3.4-62-1.4-78M0-40V-80M3.8-40Q3.4-62 1.4-78",
        RECESS,
        1.1,
        { dash: [1.3, 0.9] },
      ),
      strokePath("M-3.6-37v16M0-37v16M3.6-37v16", RECESS, 1, {
        dash: [6, 2.4],
      }),
      drawSquareTower(0, "0.6,-98 1,-94 1.9,-92 1.1,-90 1.6,-86", finialColour),
      strokePath("M-1.7-98.5h3.4M0-100.2v3.4", "#FFF8E6", 1.2, ROUND_STROKE),
      fillCircle(createPoint(0, -98.5), 1.3, "#F2B92E"),
    ],
    1,
    height / 100,
  );
}

function drawPortal(x: number, halfWidth: number, height: number): SceneNode[] {
  const gable = formatPath`M${x - halfWidth} ${GROUND_Y}v${-height * 0.42}Q${x - halfWidth * 0.3} ${GROUND_Y - height * 0.7} ${x} ${GROUND_Y - height}Q${x + halfWidth * 0.3} ${GROUND_Y - height * 0.7} ${x + halfWidth} ${GROUND_Y - height * 0.42}V${GROUND_Y}Z`;
  const doorway = createRect(
    x - halfWidth * 0.5,
    GROUND_Y - height * 0.56,
    halfWidth,
    height * 0.56,
  );
  return [
    fillPath(gable, createCornerShading("#B98552", x + halfWidth * 0.4, 0.2)),
    strokePath(gable, "#E8C08A", 1.7, { cap: "round", dash: [0.3, 1.9] }),
    clipNodes(
      gable,
      drawBlossoms(
        createRect(x - halfWidth, GROUND_Y - height, halfWidth * 2, height),
        ["#7E5638", "#EBC794"],
        1.1,
      ),
    ),
    fillPath(createOpeningPath(doorway, "pointed"), RECESS),
    markEmissive([
      fillPath(
        createOpeningPath(insetRect(doorway, 1.4), "pointed"),
        "#FFB14A",
      ),
    ]),
  ];
}

function drawSagradaFamilia(): SceneNode[] {
  const naveGables = [222, 231, 240, 304, 313, 322];
  return [
    fillPath(
      "M261 120C261 60 266 40 270.4 18h3.2C278 40 283 60 283 120Z",
      createRoundShading(NEW_STONE, 272, 10),
    ),
    strokePath("M272 26v70M269.6 32 266 96M274.4 32 278 96", "#9C8672", 0.9, {
      dash: [3.4, 1.4],
    }),
    strokePath("M272 7v12M268 11.4h8", "#FDFCF6", 2.2),
    drawLampGlow(createPoint(272, 11.4), 1.4),
    drawBellTower(309, 100, NEW_STONE, "#9FC6E0"),
    drawLampGlow(createPoint(309, 47.5), 1.8, "#CFE6FF"),
    drawBellTower(234, 88, NEW_STONE, "#E8D9B8"),
    drawSquareTower(272, "55,114 55,146", "#DDBB88", 30),
    drawPinnacles(naveGables, 116, 9, 16, "#E6C898"),
    strokePath(
      naveGables
        .slice(0, 3)
        .map((x) => `M${x} 99h.01`)
        .join(""),
      "#E2582F",
      2.8,
      ROUND_STROKE,
    ),
    strokePath(
      naveGables
        .slice(3)
        .map((x) => `M${x} 99h.01`)
        .join(""),
      "#8DBB3E",
      2.8,
      ROUND_STROKE,
    ),
    ...drawLitArcade(createRect(218, 109, 108, 32), {
      columns: 12,
      rows: 2,
      shape: "pointed",
      widthRatio: 0.42,
      heightRatio: 0.76,
      colour: RECESS,
    }),
    drawBellTower(248, 102, SANDSTONE, "#D8452F"),
    drawBellTower(296, 102, SANDSTONE, "#D8452F"),
    drawBellTower(262, 116, SANDSTONE, "#E2702F"),
    drawBellTower(282, 116, SANDSTONE, "#E2702F"),
    strokePath("M266 86h12", SANDSTONE, 2),
    ...drawPortal(251, 10, 42),
    ...drawPortal(293, 10, 42),
    ...drawPortal(272, 14, 60),
    drawCypress(createPoint(272, 89), 15, "#3F9A5E"),
  ];
}

/** The park's gatehouse, with its white ceramic roof and chequered spire. */
function drawGatehouse(): SceneNode {
  const spire = "M14-28q3-14 2.6-26q-2-3 1.4-6q3.4 3 1.4 6Q19-42 22-28Z";
  const roof = "M-27-20q2-7 8-8q1-9 9-10q4-9 10-9t9 9q8 2 9 10q7 1 9 8Z";
  return translateNodes(createPoint(96, 158), [
    fillPath(spire, "#FBF8F0"),
    clipNodes(spire, [
      strokePath("M15-60v34M19-60v34", "#2A78C8", 2, { dash: [2, 2] }),
      strokePath("M17-58v34M21-58v34", "#2A78C8", 2, { dash: [2, 2] }),
    ]),
    strokePath("M18-59v-7M15.5-63.5h5", "#FBF8F0", 1.4, ROUND_STROKE),
    fillPath(roof, createRoundShading("#F6F0E4", 0, 25)),
    clipNodes(
      roof,
      drawBlossoms(createRect(-26, -46, 52, 26), ["#7CB4D8", "#E8B45A"], 1.1),
    ),
    fillPath(createDomePath(createPoint(0, -46), 3.6, 5), "#D8452F"),
    fillPath(
      "M-25 10v-31q7 2 12-3q6-1 8-8q5-6 10 0q2 7 8 8q5 5 12 3v31Z",
      createCornerShading("#B57A48", 14),
    ),
    strokePath(
      "M-25-21q7 2 12-3q6-1 8-8q5-6 10 0q2 7 8 8q5 5 12 3",
      "#FFFDF6",
      3,
      { cap: "round", dash: [1, 2] },
    ),
    drawOpenings(
      createRect(-22, -18, 44, 14),
      { columns: 3, shape: "round", widthRatio: 0.6, heightRatio: 0.86 },
      "#FBF6EA",
    ),
    ...drawLitArcade(createRect(-22, -17, 44, 13), {
      columns: 3,
      shape: "round",
      widthRatio: 0.36,
      colour: "#2F6E78",
    }),
    fillCircle(createPoint(0, -26), 2.4, "#FBF6EA"),
  ]);
}

function getBenchY(x: number): number {
  return 160 - x * 0.03 + 6 * Math.sin(x / 17);
}

function drawMosaicBench(): SceneNode[] {
  const random = createRandom(11);
  const createEdge = (offsetY: number) =>
    createLinePath(
      ...createSteps(-4, 404, 69).map((x) =>
        createPoint(x, getBenchY(x) + offsetY),
      ),
    );
  const shards = createRange(400).map((index) => {
    const x = Math.floor(index / 4) * 4 + random(0, 1.4);
    const y = getBenchY(x + 1.5) + 2.6 + (index % 4) * 3.5;
    return formatPath`M${x} ${y}l${random(2.2, 3.4)} ${random(-0.6, 1)}l${random(-1, 0.4)} 2.4l-2.2 ${random(-1.4, 0.5)}Z`;
  });
  const medallions = createSteps(27, 348, 7)
    .map((x) => createCirclePath(createPoint(x, getBenchY(x) + 9), 4.4))
    .join("");
  return [
    fillPath(`${createEdge(0)}V190H-4Z`, "#FBF6EA"),
    markFloodlit([
      ...TILE_COLOURS.map((colour, colourIndex) =>
        fillPath(
          shards
            .filter(
              (_, index) =>
                (Math.floor(index / 36) + ((index * index) % 7 < 2 ? 2 : 0)) %
                  5 ===
                colourIndex,
            )
            .join(""),
          colour,
        ),
      ),
    ]),
    fillPath(medallions, "#F2B92E"),
    strokePath(medallions, "#FBF6EA", 3.4),
    strokePath(medallions, "#1F5FB0", 2, { dash: [1.8, 0.5] }),
    strokePath(createEdge(0.8), "#1E7F88", 3.4),
    strokePath(createEdge(-0.2), "#8FDAD0", 1.4, { dash: [4, 0.5] }),
    strokePath(createEdge(18.6), "#CFC8C8", 2.4),
    fillPath(`${createEdge(25)}V200H-4Z`, "#E0B882"),
    strokePath(createEdge(26.5), "#A88468", 3.4),
    drawStringLights(createEdge(19), 14, 1.4),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const sea = createRect(0, 112, 400, 20);
  return [
    fillRect(sea, createVerticalGradient(sea, ["#2F86C4", "#6FC0DC"])),
    fillPath("M352 122q14-18 48-21v24Z", applyHaze("#5E8A6A", 0.45)),
    fillPath(
      "M159 130v-24q0-16 5.5-17q5.5 1 5.5 17v24Z",
      createRoundShading("#86A2CC", 164.5, 5.5),
    ),
    markEmissive([
      fillPath(
        "M159 130v-24q0-16 5.5-17q5.5 1 5.5 17v24Z",
        createVerticalGradient(createRect(0, 89, 1, 36), [
          "#3F7BF0",
          "#E8456E",
        ]),
      ),
    ]),
    ...[
      [124, 10, 0.5],
      [133, 14, 0.3],
      [144, 20, 0.08],
    ].flatMap(([y, houseWidth, haze]) =>
      drawRoofscape(
        {
          from: createPoint(-4, y),
          to: createPoint(400, y),
          houseWidth,
          wallHeight: 26,
          haze,
        },
        ROOFSCAPE,
        context,
      ),
    ),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...drawTreeLine(
      createRect(196, 146, 150, 8),
      9,
      FOLIAGE.evergreen[context.season],
    ),
    ...drawTree(
      createPoint(202, 168),
      48,
      { ...FOLIAGE.broadleaf, spring: "#EE9CC4" },
      context,
    ),
    ...drawTree(createPoint(336, 164), 42, FOLIAGE.jacaranda, context),
    markFloodlit([drawGatehouse()]),
    ...drawPalm(createPoint(362, 166), 88, -8, "#2F8A50", 27),
    ...drawPalm(createPoint(388, 166), 62, 4, "#3E9A54", 24),
    ...drawPalm(createPoint(24, 170), 64, 6, "#2F8A50", 25),
    ...drawPalm(createPoint(48, 170), 42, -3, "#3E9A54", 18),
    ...drawMosaicBench(),
    drawBirds(createRect(182, 60, 36, 22), 4, "#7CD06A"),
  ];
}

export const barcelonaFace = defineCity({
  focusX: 272,
  horizonY: 112,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks: () => [markFloodlit(drawSagradaFamilia())],
  drawForeground,
});
