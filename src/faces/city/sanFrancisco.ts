/** San Francisco: the Golden Gate in fog before the pyramid tower, with a cable car on a hill. */
import type { Season } from "../../core/astronomy/season";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import {
  drawLampGlow,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawBirds, drawFigures } from "./parts/figures";
import { drawUmbrellaPine } from "./parts/mediterraneanTrees";
import { createSteps, drawSquareTower } from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { applyHaze, createCornerShading, shadeColour } from "./parts/shading";
import { drawBlossoms, drawStringLights } from "./parts/streetLife";
import { drawSuspensionSpan } from "./parts/suspensionSpan";
import { drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const WATER_Y = 140;
const ORANGE = "#E04A2A";
const HEADLAND_COLOURS: Record<Season, Colour> = {
  spring: "#7CB852",
  summer: "#D2B05A",
  autumn: "#B8844A",
  winter: "#4E9460",
};

/** Poppies and lupins, yarrow, ice plant and calla lilies. */
const FLOWER_COLOURS: Record<Season, Colour[]> = {
  spring: ["#FF9A1E", "#8A6AD8"],
  summer: ["#FFF0B0"],
  autumn: ["#C8382E", "#E8A030"],
  winter: ["#FFFFFF"],
};
const FOG_OPACITY: Record<Season, number> = {
  spring: 0.9,
  summer: 1,
  autumn: 0.7,
  winter: 0.85,
};

/** 160 units tall, with the deck at y = -52. */
function drawBridgeTower(): SceneNode[] {
  const struts = [
    [-156, 8],
    [-133, 7],
    [-109, 8],
    [-83, 9],
  ];
  const portals = struts.map(
    ([y, height]) =>
      formatPath`M-11 ${y - 3}l3 3H8l3-3V${y + height + 4}l-2-2.5-3-1.5H-6l-3 1.5-2 2.5Z`,
  );
  const flutes = struts.map(([y, height]) =>
    createSteps(-6, 6, 6)
      .map((x) => formatPath`M${x} ${y + 1.5}v${height - 3}`)
      .join(""),
  );
  return [
    markFloodlit([
      strokePath(
        "M-12-46 12-26-12-6M12-46-12-26 12-6M-12-26h24",
        shadeColour(ORANGE, 0.2),
        2.2,
      ),
      fillPath(portals.join(""), shadeColour(ORANGE, 0.08)),
      strokePath(flutes.join(""), "#8E2A24", 0.6),
      ...[-13, 13].map((x) =>
        drawSquareTower(
          x,
          "1.6,-161 2.4,-158 2.4,-133 2.9,-133 2.9,-109 3.4,-109 3.4,-83 3.9,-83 3.9,-50 4.6,-50 4.6,-4",
          ORANGE,
          1,
        ),
      ),
      strokePath("M-14-156V-5M12-156V-5", "#FF8A58", 0.6),
      fillPath("M-22 3v-8h44v8Z", createCornerShading("#CDBBA4", 12)),
    ]),
    ...[-13, 13].map((x) => drawLampGlow(createPoint(x, -162), 0.9, "#FF4A3A")),
  ];
}

function drawGoldenGate(): SceneNode[] {
  const getDeckPoint = (x: number) => createPoint(x, 127 - (x - 60) * 0.03);
  const drawSpan = (
    from: Point,
    to: Point,
    sag: number,
    hangerCount: number,
    width: number,
  ) =>
    drawSuspensionSpan(
      { from, to, sag },
      { from: getDeckPoint(from.x), to: getDeckPoint(to.x), sag: 0 },
      hangerCount,
      ORANGE,
      width,
    );
  const truss = createRange(43).map((index) => {
    const x = 60 + index * 8;
    return formatPath`M${getDeckPoint(x)}l4 ${2 + index * 0.11}L${getDeckPoint(x + 8)}`;
  });
  return [
    markFloodlit([
      ...drawSpan(createPoint(70, 126), createPoint(128, 84), 4, 12, 0.7),
      ...drawSpan(createPoint(128, 84), createPoint(301, 13), 56, 34, 1.1),
      ...drawSpan(createPoint(301, 13), createPoint(402, 100), 12, 15, 1.2),
    ]),
    translateNodes(createPoint(133, 146), drawBridgeTower(), 0.4),
    translateNodes(createPoint(314, 172), drawBridgeTower()),
    markFloodlit([
      fillPath("M60 127 402 116.7v7L60 129Z", "#7E2826"),
      strokePath(truss.join(""), ORANGE, 0.8),
      strokePath("M60 127 402 116.7M60 129 402 123.7", "#F0603A", 1.4),
      ...drawSpan(createPoint(138, 84), createPoint(327, 13), 54, 26, 1.3),
      ...drawSpan(createPoint(327, 13), createPoint(402, 78), 7, 10, 1.6),
    ]),
    drawStringLights("M64 125 400 114.5", 9, 1.4, "#FFB84A"),
  ];
}

/** The wooded headland on which the deck lands, with the anchorage and Fort Point. */
function drawPresidio({ season }: ArtContext): SceneNode[] {
  return [
    fillPath("M0 118q36-6 62 6l14 8 10 9 26 3v3H0Z", "#8A6C58"),
    fillPath("M0 118q36-6 62 6l10 7q-30 10-72 9Z", HEADLAND_COLOURS[season]),
    markFloodlit([
      drawSquareTower(71, "3,119 3,122 4.4,122 5,143", "#E0D0B8", 2),
      fillPath("M80 145v-10h24v10Z", createCornerShading("#B8664C", 99)),
      strokePath("M82 138h20M82 142h20", "#4C3038", 1.6, { dash: [1.4, 2] }),
    ]),
    ...drawTreeLine(createRect(0, 118, 58, 7), 5, "#3C7458"),
  ];
}

function drawPyramid(): SceneNode[] {
  const outline = "M0-96 13 0h-26Z";
  return [
    markFloodlit([
      fillPath("M-5.6-66h11.2v26H-5.6Z", createCornerShading("#E8E4DC", 2)),
      fillPath(outline, "#FAF6EC"),
      clipNodes(outline, [
        drawStripes(
          createRect(-13, -74, 26, 74),
          "horizontal",
          "#8490AC",
          0.8,
          2.2,
        ),
        fillPath("M0-96 13 0H4Z", "#2C2F5E48"),
      ]),
    ]),
    drawLampGlow(createPoint(0, -95), 1),
  ];
}

function drawCity(context: ArtContext): SceneNode[] {
  return [
    strokePath(
      "M35 106l3.5-15-1.5-10M45 106l-3.5-15 1.5-10M40 106V80M36 85h8M38 91h4M37 97h6",
      "#C8584C",
      0.8,
    ),
    drawHills(
      [
        [0, 112],
        [40, 92],
        [84, 112],
        [150, 104],
        [240, 118],
        [340, 96],
        [400, 106],
      ],
      WATER_Y,
      applyHaze(HEADLAND_COLOURS[context.season], 0.6),
    ),

    ...drawCurtainWall(createRect(170, 72, 14, 68), {
      colour: "#A8C4DC",
      outline: "M170 140V100q0-20 3.5-27 3.5-2 7 0 3.5 7 3.5 27v40Z",
    }),
    ...drawSkyline(createRect(150, 96, 130, 44), "#C8D0E0", 9),
    ...[124, 131].flatMap((y) =>
      drawRoofscape(
        {
          from: createPoint(60, y - 5),
          to: createPoint(400, y + 2),
          houseWidth: 11,
          wallHeight: 16,
          haze: 0.25,
        },
        {
          wallColours: ["#FBF2E2", "#F2C8B8", "#F6E2A8"],
          roofColour: "#C8B8B0",
          roofPitch: 0.12,
        },
        context,
      ),
    ),
  ];
}

/** A bank of fog that spans 200 units right of `left` and fades downwards. */
function drawFogBank(left: Point, opacity: number): SceneNode {
  return translateNodes(left, [
    fillPath(
      "M-18 18Q-12 6 0 6q8-7 20-5 6-9 20-6 10-8 24-2 14-5 22 2 14-7 28-1 12-6 24 1 14-3 22 4 22-3 40 7q12 2 18 12Z",
      createVerticalGradient(createRect(0, -10, 0, 28), [
        withAlpha(WHITE, opacity),
        [0.4, withAlpha("#EEF2FA", opacity * 0.9)],
        "#E0E8F600",
      ]),
    ),
  ]);
}

function drawCableCar(): SceneNode[] {
  return [
    markFloodlit([
      fillPath("M-16-25v-3.5h32v3.5Z", "#F2E2B8"),
      fillPath("M-4-23h27v12H-4Z", "#F6E8C4"),
      strokePath("M-22-23v14M-16-23v14M-10-23v14", "#F6E8C4", 0.9),
      fillPath("M-24-11h48v8h-48Z", "#A82830"),
      strokePath("M-2-8.5h23v3H-2ZM-22-8.5h17v3h-17Z", "#EEC45A", 0.5),
      strokePath("M-24-11h48", "#5E9CC4", 1.4),
    ]),
    strokePath("M-26-24q26-2 52 0M-17-29h34", "#5A3230", 1.7, ROUND_STROKE),
    ...drawWindows(createRect(-3, -23, 25, 11), {
      columns: 5,
      shape: "round",
      widthRatio: 0.72,
      heightRatio: 0.75,
      colour: "#34465E",
      litRatio: 1,
    }),
    strokePath(
      "M-15-2h.01M-9-2h.01M10-2h.01M16-2h.01",
      "#2A2830",
      4.4,
      ROUND_STROKE,
    ),
    strokePath("M-26-3h52", "#2A2830", 1),
    drawLampGlow(createPoint(-24, -8), 1.2),
  ];
}

function drawCableCarHill(context: ArtContext): SceneNode[] {
  return [
    fillPath("M0 156 150 190H0Z", "#77727E"),
    strokePath("M0 156 150 190", "#E4D8C4", 1.6),
    strokePath("M0 163 120 190M0 167 102 190", "#C8C4C4", 0.6),
    translateNodes(
      createPoint(54, 177),
      [
        rotateNodes(ORIGIN, 12.6, [
          ...drawCableCar(),
          ...drawFigures([-19, -13], -3, 16, context),
        ]),
      ],
      1.25,
    ),
    ...drawStreetLamp(createPoint(108, 181), 26),
    ...drawTree(createPoint(8, 158), 36, FOLIAGE.cherry, context),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  return [
    ...[createPoint(124, 136), createPoint(236, 144)].map((left) =>
      drawFogBank(left, FOG_OPACITY[season]),
    ),
    drawSailboat(createPoint(196, 174), 1.1, "#F2C230"),
    drawSailboat(createPoint(236, 166), -0.7),
    drawBirds(createRect(180, 24, 40, 16), 3, WHITE),
    fillPath("M250 190l22-9 30-3 34-12 22-16 42-12v52Z", "#7A5648"),
    fillPath("M272 190l34-8 32-13 22-18 40-13v52Z", HEADLAND_COLOURS[season]),
    fillPath(
      "M320 190q40-6 80-30v30Z",
      shadeColour(HEADLAND_COLOURS[season], 0.2),
    ),
    ...[
      createRect(340, 170, 60, 20),
      createRect(364, 154, 36, 16),
      createRect(308, 182, 32, 8),
    ].flatMap((area) => drawBlossoms(area, FLOWER_COLOURS[season], 1.8)),
    drawUmbrellaPine(createPoint(386, 150), 52, "#2E6A4C", -1),
    ...drawTree(createPoint(358, 160), 32, FOLIAGE.cherry, context),
    ...drawCableCarHill(context),
  ];
}

export const sanFranciscoFace = defineCity({
  focusX: 278,
  horizonY: 110,
  groundY: WATER_Y,
  waterColour: "#22789A",
  drawBackdrop: drawCity,
  drawLandmarks: (context) => [
    translateNodes(createPoint(212, WATER_Y), drawPyramid(), 1.06),
    ...drawGoldenGate(),
    ...drawPresidio(context),
  ],
  drawForeground,
});
