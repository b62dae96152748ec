/** Honolulu from Waikiki: an outrigger and a surfer ride the break below Diamond Head. */
import type { Season } from "../../core/astronomy/season";
import { mixColours, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getPolarPoint,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createArcPath,
  createCirclePath,
  createEllipsePath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, SceneNode } from "../scene";
import {
  createOpeningPath,
  drawLampGlow,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawTowerRow } from "./parts/highRises";
import { drawLitArcade, drawSquareTower } from "./parts/monuments";
import { drawLeafMass, drawPalm, drawTree } from "./parts/plants";
import { createCornerShading } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawOutrigger, drawSurfBreak } from "./parts/surfCraft";
import { drawMountainRange } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markDaylit, markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 126;

/** The crater is green after the winter rains and brown by autumn. */
const CRATER_COLOURS: Record<Season, Colour> = {
  spring: "#8CAC50",
  summer: "#C4A058",
  autumn: "#BC8450",
  winter: "#54A058",
};
const HIBISCUS_COLOURS: Record<Season, Colour> = {
  spring: "#F878B0",
  summer: "#E8342E",
  autumn: "#FF8A2A",
  winter: "#FAD030",
};
const SHOWER_TREE = {
  spring: "#F8D040",
  summer: "#F8907C",
  autumn: "#7CA848",
  winter: "#3C9450",
};

function drawDiamondHead({ season }: ArtContext): SceneNode[] {
  const colour = CRATER_COLOURS[season];
  const outline =
    "M120 126q30-10 52-32l14-6 12 2 16-3 14 2 18-5 14 1 16-7 12-2 12-10 8-2 9-9 7-2 6 7 6 3 7 14 10 10q16 24 47 33v6Z";
  const gullies = [
    [186, 88, -16],
    [214, 87, -14],
    [232, 88, -9],
    [246, 84, -12],
    [262, 84, -10],
    [276, 78, -14],
    [290, 75, -10],
    [302, 65, -14],
    [317, 55, -10],
    [334, 64, 10],
  ].map(([x, y, drift]) => {
    const drop = 122 - y;
    return formatPath`M${x} ${y}l${drift * 0.2 + 1} ${drop * 0.25} ${drift * 0.3 - 2} ${drop * 0.2} ${drift * 0.5} ${drop * 0.55} ${8 - drift * 0.5} ${-drop * 0.4} ${-drift * 0.2 - 1} ${-drop * 0.3}Z`;
  });
  return [
    fillPath(
      outline,
      createVerticalGradient(createRect(0, 52, 0, 74), [
        mixColours(colour, "#B87C54", 0.6),
        [0.5, colour],
        mixColours(colour, "#4C9458", 0.6),
      ]),
    ),
    clipNodes(outline, [
      strokePath(
        "M250 90q40-6 70-26l26 14M200 98q70-2 120-24l36 14",
        "#FFF0C830",
        1.4,
      ),
      fillPath(
        gullies.join("") + "M324 50l2 16-3 10 8 14-2 10 12 26h60V50Z",
        "#3A2C5E50",
      ),
    ]),
    markEmissive([
      fillPath(
        outline,
        createVerticalGradient(createRect(0, 52, 0, 60), [
          "#B8C4F060",
          "#B8C4F000",
        ]),
      ),
    ]),
  ];
}

function drawRainbow(): SceneNode[] {
  return ["#FF5A5A", "#FFB03C", "#FFF05A", "#5AE07C", "#5AA0FF", "#A070F0"].map(
    (colour, index) =>
      strokePath(
        createArcPath(createPoint(262, 132), 104 - index * 2, -86, 40),
        createHorizontalGradient(createRect(160, 0, 166, 0), [
          withAlpha(colour, 0.55),
          withAlpha(colour, 0.4),
          withAlpha(colour, 0),
        ]),
        2,
      ),
  );
}

function drawPinkHotel(): SceneNode[] {
  return [
    markFloodlit([
      drawSquareTower(
        0,
        "0,-37 3,-34 3,-30 5.5,-30 5.5,-20 26,-20 26,0",
        "#F8A0A8",
        3,
      ),
      fillPath("M5.5-20H20V0H3v-20Z", "#F8A0A8"),
      strokePath("M-27-20H-5M5-20h22M-6.5-30h13", "#C85A48", 1.4),
    ]),
    ...drawWindows(createRect(-25, -18, 50, 11), {
      columns: 12,
      rows: 2,
      colour: "#7C4460",
    }),
    ...drawLitArcade(createRect(-25, -7, 50, 7), {
      columns: 8,
      shape: "round",
      heightRatio: 0.85,
      colour: "#7C4460",
    }),
    fillPath(createOpeningPath(createRect(-2.5, -28, 3, 6)), "#7C4460"),
  ];
}

function drawWaikiki(context: ArtContext): SceneNode[] {
  return [
    ...drawMountainRange(
      [
        [0, 92],
        [34, 84],
        [70, 98],
        [104, 90],
        [170, 112],
      ],
      { baseY: WATER_Y, colour: "#68A89C" },
    ),
    ...drawTowerRow(
      [
        [4, 94, 15, "#F0ECE0"],
        [24, 102, 17, "#E8DCC8"],
        [48, 90, 14, "#E4ECEC"],
        [66, 104, 16, "#F0E4D0"],
      ],
      WATER_Y,
      "glass",
    ),
    ...(context.season === "winter" || context.season === "spring"
      ? [markDaylit(drawRainbow())]
      : []),
  ];
}

function drawShore(): SceneNode[] {
  return [
    ...drawTowerRow(
      [
        [168, 106, 12, "#F8F4E8"],
        [184, 110, 14, "#F0E4D0"],
        [300, 113, 12, "#F8F4E8"],
        [318, 110, 9, "#F0E4D0"],
      ],
      WATER_Y,
      "glass",
    ),
    ...drawTreeLine(createRect(150, 120, 250, 2), 6, "#2C7C50"),
    translateNodes(createPoint(122, WATER_Y - 1), drawPinkHotel()),
    ...[88, 220, 340].flatMap((x, index) =>
      drawPalm(
        createPoint(x, WATER_Y),
        15 + (index % 3) * 3,
        index % 2 ? 2 : -2,
      ),
    ),
    ...[
      [356, 36, -5],
      [370, 46, 3],
      [150, 34, -3],
    ].flatMap(([x, height, lean]) =>
      drawFeatherPalm(createPoint(x, WATER_Y), height, { lean }),
    ),
    strokePath("M0 125.5H400", "#F8E8C0", 1.6),
    drawStringLights("M4 124H390", 7, 0.9, "#FFB85A"),
  ];
}

function drawSeaTurtle(): SceneNode[] {
  return [
    fillPath(
      "M-4-2q2-8 10-8-5 3-5 8ZM-4 2q2 8 10 7-5-2-5-7ZM6-2l6-2-3 4 3 4-6-2Z" +
        createEllipsePath(createPoint(-9.5, 0), 2.8, 1.8),
      "#7CC098",
    ),
    fillPath(createEllipsePath(ORIGIN, 8, 4.4), "#3C6C50"),
    strokePath("M-7 0h14M-3-4l1.5 4-1.5 4M3-4 1.5 0 3 4", "#9CCC94", 0.5),
  ];
}

function drawHibiscus(center: Point, colour: Colour): SceneNode[] {
  const petals = createRange(5).map((index) =>
    createCirclePath(getPolarPoint(center, 3.8, index * 72 + center.x), 3.4),
  );
  return [
    fillPath(petals.join(""), colour),
    strokePath(
      createTickPath(center, 0, 3.6, { count: 5, startDegrees: center.x }),
      "#A01838",
      1,
      ROUND_STROKE,
    ),
    strokePath(formatPath`M${center}l3.5-4.5`, "#FFF0A0", 0.9, ROUND_STROKE),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    markEmissive([
      drawSpeckles(createRect(160, 114, 196, 10), {
        colour: LAMPLIGHT,
        count: 60,
        width: 1.1,
        seed: 4,
      }),
    ]),
    ...[206, 232, 322].flatMap((x) =>
      drawTree(createPoint(x, WATER_Y), 16, SHOWER_TREE, context),
    ),
    strokePath(
      "M10 136q30 3 60 0t70 1M210 134q40 3 80 0t96 1M120 146q24 3 50 0",
      "#FFFFFFB0",
      1,
      ROUND_STROKE,
    ),
    translateNodes(
      createPoint(190, 172),
      drawSurfBreak(),
      context.season === "summer" ? 1.2 : 1,
    ),
    strokePath(
      "M256 166q20-6 40-3t44-3M274 175q18-5 40-2",
      "#FFFFFF90",
      1.2,
      ROUND_STROKE,
    ),
    translateNodes(createPoint(312, 173), drawSeaTurtle()),
    translateNodes(createPoint(272, 148), drawOutrigger(), 0.92),
    fillPath("M0 158q40 0 70 14t90 18H0Z", "#FFFFFFB0"),
    fillPath("M0 162q38 0 66 13t70 15H0ZM310 190q40-14 90-16v16Z", "#F8E2B0"),
    ...["#F2502E", "#FAD030", "#2CB4C8"].map((colour, index) =>
      translateNodes(
        createPoint(44 + index * 11, 186),
        [
          fillPath(
            "M-3 0q-4-24 3-38 7 14 3 38Z",
            createCornerShading(colour, 2, 0.15),
          ),
          strokePath("M0 0v-36", "#FFFBEE", 1),
        ],
        1 - index * 0.08,
      ),
    ),
    ...drawFeatherPalm(createPoint(14, 186), 84, { lean: 12, frondLength: 26 }),
    ...drawFeatherPalm(createPoint(398, 190), 156, {
      lean: -16,
      frondLength: 38,
    }),
    strokePath("M88 188v-20M350 186v-20", "#6A4028", 1),
    ...[createPoint(88, 166), createPoint(350, 164)].flatMap((flame) => [
      fillPath(formatPath`M${flame}m-2 0h4l-2 6Z`, "#8A5A34"),
      drawLampGlow(offsetPoint(flame, 0, -2), 1.8, "#FF9A3C"),
    ]),
    ...drawLeafMass(createPoint(380, 184), 28, 12, "#1E7048"),
    ...[
      createPoint(364, 182),
      createPoint(380, 174),
      createPoint(392, 185),
    ].flatMap((center) =>
      drawHibiscus(center, HIBISCUS_COLOURS[context.season]),
    ),
  ];
}

export const honoluluFace = defineCity({
  focusX: 290,
  horizonY: 112,
  groundY: WATER_Y,
  waterColour: "#14B4C4",
  drawBackdrop: drawWaikiki,
  drawLandmarks: (context) => [...drawDiamondHead(context), ...drawShore()],
  drawForeground,
});
