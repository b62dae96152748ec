/** Edinburgh from Princes Street Gardens: the castle on its rock, the Scott Monument, the Old Town and a piper. */
import { lightenColour, WHITE } from "../primitives/colours";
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
  fillPathWithHoles,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createEllipsePath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import {
  createOpeningPath,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import { drawFigures } from "./parts/figures";
import { drawFlowerBorder } from "./parts/flowerBorder";
import {
  CAST_SHADOW,
  drawCornices,
  drawOpenings,
  drawPinnacles,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawPiper } from "./parts/piper";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { drawRossFountain } from "./parts/rossFountain";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawStoneCourses } from "./parts/stonework";
import {
  drawBlossoms,
  drawFestiveTree,
  drawMarketStall,
} from "./parts/streetLife";
import { drawMountainRange } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const SANDSTONE = "#C2A884";
const SOOT = "#4C3E38";
const SLATE = "#505A70";
const RECESS = "#3C3848";
const ROCK_OUTLINE =
  "M128 160l20-30 8-18 9-13 12-3 14 5 14-4 13-7 14 3 15-4 14 7 17-2 14 5 18-1 3 12-1 14 3 14 6 22";

function drawBackdrop(context: ArtContext): SceneNode[] {
  const spire = applyHaze(SOOT, 0.25);
  const style = {
    wallColours: ["#B9A488", "#978672", "#D2C0A0"],
    roofColour: SLATE,
    roofPitch: 0.45,
  };
  return [
    ...drawMountainRange(
      [
        [0, 102],
        [22, 90],
        [36, 83],
        [48, 88],
        [62, 100],
        [110, 102],
        [170, 120],
        [400, 122],
      ],
      {
        baseY: 150,
        colour: applyHaze(
          context.season === "autumn" ? "#8E6A96" : getGrassColour(context),
          0.36,
        ),
        roughness: 0.6,
      },
    ),

    markFloodlit([
      drawSquareTower(136, "0,80 3.4,104 4.4,104 4.4,134", spire, 1),
      drawPinnacles([132, 140], 106, 1.4, 10, spire),
      drawSquareTower(96, "6,108 6,134", spire, 2),
      strokePath("M90.6 108q0-7 5.4-9q5.4 2 5.4 9M96 108V96", spire, 1.2),
      drawPinnacles([90.6, 101.4], 109, 1.4, 8, spire),
      drawPinnacles([96], 100, 2, 8, spire),
    ]),
    ...drawRoofscape(
      {
        from: createPoint(-4, 130),
        to: createPoint(180, 112),
        houseWidth: 12,
        wallHeight: 40,
        haze: 0.22,
      },
      style,
      context,
    ),
    ...drawRoofscape(
      {
        from: createPoint(-2, 142),
        to: createPoint(160, 132),
        houseWidth: 14,
        wallHeight: 30,
      },
      style,
      context,
    ),
    ...drawRoofscape(
      {
        from: createPoint(310, 128),
        to: createPoint(400, 126),
        houseWidth: 16,
        wallHeight: 36,
        haze: 0.5,
      },
      style,
      context,
    ),
  ];
}

function drawBarracks(frame: Rect, { isSnowy }: ArtContext): SceneNode[] {
  const { x, y, width, height } = frame;
  return [
    strokePath(
      formatPath`M${x + 2} ${y}v-9m${width - 4} 0v9`,
      shadeColour(SANDSTONE),
      2.2,
    ),
    fillPath(
      formatPath`M${x} ${y}l2-6h${width - 4}l2 6Z`,
      isSnowy ? SNOW : SLATE,
    ),
    fillRect(frame, createCornerShading(SANDSTONE, x + width * 0.8)),
    fillPath(
      formatPath`M${x + width * 0.4 - 5} ${y + 1}v-3h1.5v-2h1.5v-2h1v-2h2v2h1v2h1.5v2h1.5v3Z`,
      lightenColour(SANDSTONE, 0.15),
    ),
    ...drawWindows(createRect(x + 1, y + 1, width - 2, height - 6), {
      columns: Math.round(width / 5),
      rows: Math.round(height / 8),
      widthRatio: 0.34,
      heightRatio: 0.5,
      colour: RECESS,
    }),
  ];
}

function drawCastle(context: ArtContext): SceneNode[] {
  const parapet = "M166 89l12-7h24l8-7h40l8 4h26l10 8h14";
  const rampart = `${parapet}v20H166Z`;
  return [
    strokePath("M236 44V20", "#ECE8E0", 0.6),
    fillPath("M236 20h15v9.6h-15Z", "#1464C0"),
    strokePath("M236.4 20.4l14.2 8.8m0-8.8-14.2 8.8", WHITE, 1.5),
    ...drawBarracks(createRect(274, 64, 26, 24), context),
    ...drawBarracks(createRect(245, 54, 24, 26), context),
    ...drawBarracks(createRect(200, 56, 26, 26), context),
    drawRoundTower(200, "0,38 4,49 3,49 3,72", SANDSTONE),
    drawRoundTower(200, "0,37 4.2,49", SLATE),
    drawRoundTower(236, "5,36 5,40 4,41 4,78", SANDSTONE),
    strokePath("M231 35.2h10", SANDSTONE, 2, { dash: [1.5, 1.33] }),
    strokePath("M235 48v22", RECESS, 1.4, { dash: [3, 5] }),
    fillPath(rampart, "#A68E70"),
    strokePath(parapet, "#A68E70", 4, { dash: [2.6, 1.6] }),
    fillPath("M250 75l8 4v28h-8ZM284 79l10 8v20h-10Z", CAST_SHADOW),
    drawStoneCourses(rampart, createRect(166, 74, 144, 34), 1.8),
    fillPath(
      "M178 70q18-4 37 0l2 36h-42Z",
      createRoundShading(SANDSTONE, 196, 21),
    ),
    strokePath("M178 76q18-4 37 0", CAST_SHADOW, 0.8),
    strokePath("M181 72.4q15-3.2 32 0", RECESS, 2, { dash: [2, 3.6] }),
    ...[258, 307].flatMap((x) => [
      drawRoundTower(x, "2.4,77 2.4,84 0.6,88", SANDSTONE),
      drawRoundTower(x, "0,71 3,77", SLATE),
    ]),
  ];
}

function drawCastleRock(context: ArtContext): SceneNode[] {
  const outline = `${ROCK_OUTLINE}Z`;
  const random = createRandom(5);
  const createFissurePath = () =>
    createRange(46)
      .map(
        () =>
          formatPath`M${random(150, 316)} ${random(88, 130)}l${random(1, 3)} 4-1.6 ${random(4, 10)}-1.6-5Z`,
      )
      .join("");
  return [
    fillPath(
      outline,
      createVerticalGradient(createRect(0, 90, 1, 60), ["#80766F", "#57566A"]),
    ),
    fillPath(
      "M177 96l6 14-5 12 3 18 9-16 1-23ZM218 90l3 13-6 12 2 25 9-17 1-14 5-16ZM247 89l5 16-4 10 5 26 8-20-2-10 2-15ZM278 94l2 16-5 12 6 22 9-22 2-23ZM310 98l-6 16 3 14-3 24h15l-4-14-3-14 1-14Z",
      "#484860",
    ),
    fillPath(
      "M165 100l7-1-3 14-9 12ZM205 98l9-4-4 16-8 14 1-14ZM235 95l9-3-1 14-7 18 1-16ZM266 98l8-1-3 14-6 10ZM296 101l8-1-5 18Z",
      "#A99A88",
    ),
    clipNodes(outline, [
      fillPath(createFissurePath(), "#2E304890"),
      fillPath(createFissurePath(), "#C4B49C70"),
    ]),
    markEmissive([
      fillPath(
        outline,
        createVerticalGradient(createRect(0, 90, 1, 42), [
          "#FFB86060",
          "#FFB86000",
        ]),
      ),
    ]),
    fillPath(
      "M146 132q12-14 28-9l-8 5q16-2 26 3q12-12 24-7l-6 5q20-5 34 3q14-8 30-2q22 4 44 14l12 18H126Z",
      shadeColour(getGrassColour(context), 0.16),
    ),
    ...(context.season === "spring"
      ? drawBlossoms(createRect(190, 134, 90, 8), ["#F8D838"], 1.7)
      : []),
  ];
}

function drawScottMonument(): SceneNode {
  const lit = "#8C7358";
  const tiers = [
    [-2.2, -120, 4.4, 10],
    [-3.6, -101, 7.2, 15],
    [-5.4, -77, 10.8, 22],
  ];
  return translateNodes(createPoint(338, 162), [
    fillPathWithHoles(
      "M0-155l2.6 27h1.6l.4 21h2l.2 24h2.4l.4 32H13L14 0H-14l1-51h3.8l.4-32h2.4l.2-24h2l.4-21h1.6Z" +
        createOpeningPath(createRect(-8.6, -40, 17.2, 39.9), "pointed"),
      createCornerShading(lit, 2, 0.42),
    ),
    ...tiers.map(([x, y, width, height]) =>
      drawOpenings(
        createRect(x, y, width, height),
        { columns: 2, shape: "pointed", widthRatio: 0.62, heightRatio: 1 },
        "#2A2838",
      ),
    ),
    ...[-1, 1].map((side) =>
      translateNodes(
        ORIGIN,
        [
          strokePath(
            "M23-30Q16-34 12-48M13-56Q10-60 8-70M23-17q-5-12-10 0",
            side < 0 ? lit : SOOT,
            2,
          ),
          drawPinnacles([23], 0, 6.4, 62, side < 0 ? lit : SOOT),
          ...[
            [20, -26, 18],
            [26, -26, 18],
            [13, -48, 34],
            [9, -80, 22],
            [6.2, -105, 15],
            [3.8, -126, 10],
          ].map(([x, y, height]) =>
            drawPinnacles(
              [x],
              y,
              1 + height * 0.06,
              height,
              side < 0 ? lit : SOOT,
            ),
          ),
          strokePath("M23-26v20", "#2A2838", 1.8, { dash: [8, 4] }),
        ],
        side,
      ),
    ),
    strokePath("M-10-32 0-49l10 17", SANDSTONE, 0.9),
    ...drawCornices(0, "4.6,-127 7,-106 10,-82 14,-51", "#9A8872", 1.3),
    fillPath(
      "M-5-2v-7h1l1-7 1.6-1.4a1.8 2 0 1 1 2.8 0L3-16l1 7h1v7Z",
      "#FBF8F0",
    ),
    fillPath("M-28-2h56v2h3v3h-62V0h3Z", SANDSTONE),
  ]);
}

/** The festival's fireworks. */
function drawFireworks(): SceneNode {
  const bursts: [Point, number, Colour][] = [
    [createPoint(198, 28), 15, "#FF8AB8"],
    [createPoint(284, 28), 18, "#FFD98A"],
  ];
  return markEmissive(
    bursts.map(([center, radius, colour]) =>
      strokePath(
        createTickPath(center, 3, radius, { count: 18 }),
        colour,
        0.7,
        { cap: "round", dash: [5, 2, 1.4, 2] },
      ),
    ),
  );
}

function drawFloralClock([rimColour, dialColour]: Colour[]): SceneNode[] {
  const rim = createEllipsePath(createPoint(60, 175), 36, 10);
  const dial = createEllipsePath(createPoint(60, 175), 26, 6.6);
  return [
    fillPath(rim, "#2F6E44"),
    strokePath(rim, "#24543A", 5),
    strokePath(rim, rimColour, 3, { cap: "round", dash: [0.01, 3.4] }),
    strokePath(dial, dialColour, 2.6, { dash: [2.4, 6.9] }),
    strokePath("M48 172l12 3 17-4", "#FBF8F0", 1.5, ROUND_STROKE),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const flowerColours = {
    spring: ["#F8D838", WHITE],
    summer: ["#A850C8", "#D284E0"],
    autumn: ["#B0508E", "#E0902E"],
    winter: [],
  }[context.season];
  return [
    ...drawTreeLine(
      createRect(0, 153, 310, 2),
      9,
      shadeColour(FOLIAGE.evergreen[context.season], 0.1),
    ),
    fillPath("M0 160q150-8 400 0v30H0Z", getGrassColour(context)),
    strokePath(
      "M0 164q150-8 400 0M0 173q150-8 400 0M0 185q150-8 400 0",
      "#1E503018",
      4.4,
    ),
    ...[
      [16, 36],
      [120, 32],
      [172, 38],
      [296, 34],
      [390, 46],
    ].flatMap(([x, height], index) =>
      drawTree(
        createPoint(x, 163),
        height,
        index % 2 ? FOLIAGE.cherry : FOLIAGE.broadleaf,
        context,
      ),
    ),
    fillPath(
      "M110 190q40-16 110-19t100-6h38q-40 8-56 25Z",
      context.isSnowy ? "#D4DEEE" : "#DCC8A4",
    ),
    ...drawStreetLamp(createPoint(132, 180), 34),
    drawRossFountain(createPoint(258, 181), context),
    ...drawFigures([160, 167, 302], 182, 15, context),
    ...(context.isSnowy
      ? [
          drawMarketStall(createPoint(360, 186), 1.3, context),
          drawFestiveTree(40, 186, 1),
        ]
      : [
          ...drawFloralClock(flowerColours),
          ...drawFlowerBorder(
            createRect(326, 177, 74, 9),
            "tuft",
            flowerColours,
          ),
        ]),
    drawPiper(createPoint(204, 186)),
    ...(context.season === "summer" ? [drawFireworks()] : []),
  ];
}

export const edinburghFace = defineCity({
  focusX: 274,
  horizonY: 116,
  groundY: 158,
  hasSnow: true,
  drawBackdrop: (context) => [
    ...drawBackdrop(context),
    ...drawCastleRock(context),
  ],
  drawLandmarks: (context) => [
    clipNodes(`${ROCK_OUTLINE}V0H128Z`, [markFloodlit(drawCastle(context))]),
    // The opaque rock is in the backdrop, so that it is fainter than the castle in the silhouette.
    fillPath(
      `${ROCK_OUTLINE}Z`,
      createVerticalGradient(createRect(0, 90, 1, 68), [
        "#4A486078",
        "#4A486018",
      ]),
    ),
    markFloodlit([drawScottMonument()]),
  ],
  drawForeground,
});
