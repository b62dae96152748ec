/** Field: an olive service watch on a webbing strap, with its issue tag, on canvas. */
import { createRowsPath } from "../primitives/alignedGrids";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawLitGround,
} from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createPolishedGradient } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawBrushMarks } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import {
  drawEngraving,
  drawNumerals,
  drawTicks,
  HOUR_LABELS,
} from "./parts/dialMarks";
import {
  createDomeGradient,
  createLitGradient,
  drawCrystal,
  drawDisc,
  drawRimShadow,
  drawRing,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./parts/dialShapes";
import { positionCompanion } from "./parts/dialView";
import { drawWeave, getBand } from "./parts/grounds";
import { createCathedralShape, createSyringeShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";
import { drawCrown, drawLugs } from "./parts/watchCase";

const PRINT = "#F3EEDA";
const LUME = "#E6C886";
const BLASTED_STEEL: Metal = {
  highlight: "#C9CAC3",
  base: "#8C8E87",
  shade: "#484A45",
};
const AFTERNOON_LABELS = [
  "24",
  "13",
  "14",
  "15",
  "16",
  "17",
  "18",
  "19",
  "20",
  "21",
  "22",
  "23",
];

function drawCanvas(bounds: Rect, seamY: number): SceneNode[] {
  const seam = getBand(bounds, seamY, seamY + 15);
  return [
    drawLitGround(bounds, "#C4B086", "#8B7850"),
    fillRect(
      insetRect(seam, -10, 0),
      "#AE9A6F",
      0,
      createDropShadows(1.2, 0.4),
    ),
    ...drawWeave(bounds, 2.4, 0.13),
    strokePath(
      formatPath`M${seam.x} ${seamY + 3.5}h${seam.width}M${seam.x} ${seamY + 11.5}h${seam.width}`,
      "#5D4E2E",
      1.1,
      { dash: [5, 2.4] },
    ),
  ];
}

function drawWebbing(length: number): SceneNode[] {
  const frame = createCenteredRect(ORIGIN, 100, 2 * length);
  const drawKeeper = (y: number) => {
    const keeper = createRect(-54, y, 108, 7);
    return fillRect(
      keeper,
      createVerticalGradient(keeper, Object.values(BLASTED_STEEL)),
      3.5,
      createDropShadows(2),
    );
  };
  return [
    fillRect(frame, "#3E452C", 0, createDropShadows(3, 0.5)),
    fillRect(insetRect(frame, 38, 0), "#8E4328"),
    fillRect(insetRect(frame, 43, 0), "#C8B787"),
    strokePath(createRowsPath(frame, 2.4), withAlpha(BLACK, 0.3), 0.9, {
      dash: [3, 1],
    }),
    drawKeeper(142),
    drawKeeper(-150),
  ];
}

function drawTag(lines: string[]): SceneNode {
  const frame = createRect(-88, -48, 176, 96);
  const outline = createRectPath(frame, 34);
  const beads =
    "M-71 0C-104 -30 -70 -84 -10 -78S130 -90 220 -190M-71 0C-84 -40 -40 -62 20 -62S160 -70 260 -180";
  return turnNodes(-7, [
    fillPath(
      outline,
      createPolishedGradient(frame, {
        highlight: "#F2F2EE",
        base: "#CFD0CB",
        shade: "#A9ABA5",
      }),
      createDropShadows(3, 0.5),
    ),
    drawBrushMarks(insetRect(frame, 12), {
      colour: withAlpha(WHITE, 0.3),
      count: 80,
      width: 0.4,
      seed: 5,
    }),
    drawBevel(outline, frame, 1.6, 0.6),
    drawBevel(createRectPath(insetRect(frame, 4), 30), frame, 1.2, -0.45),
    fillCircle(createPoint(-71, 0), 5.5, "#5D4E2E"),
    strokePath(beads, "#55574F", 4.6, {
      dash: [0.01, 5.6],
      cap: "round",
      shadows: createDropShadows(1.2),
    }),
    moveNodes(-0.5, -0.6, [
      strokePath(beads, "#E6E7E1", 2.8, { dash: [0.01, 5.6], cap: "round" }),
    ]),
    moveNodes(
      9,
      0,
      lines.flatMap((line, index) =>
        drawEngraving(
          line,
          (index - 1) * 24,
          {
            font: "IBMPlexMono-SemiBold",
            size: index === 1 ? 27 : 17,
            letterSpacing: 2,
            fill: "#34362F",
          },
          0.9,
        ),
      ),
    ),
  ]);
}

function drawWatch(): SceneNode[] {
  return [
    ...drawLugs(BLASTED_STEEL),
    turnNodes(90, drawCrown(101, 26, 10, BLASTED_STEEL)),
    drawDisc(
      101,
      createLitGradient(101, Object.values(BLASTED_STEEL)),
      createDropShadows(4, 0.5),
    ),
    drawDisc(93, createLitGradient(93, ["#45473F", "#D3D4CC"])),
    drawDisc(90, createDomeGradient(90, ["#4E5836", "#2A311C"])),
    drawTicks(60, 82, 87.5, PRINT, 0.9, 5),
    ...repeatAround(12, () => [fillPath("M-4 -88H4L0 -79.5Z", LUME)]),
    ...drawNumerals(HOUR_LABELS, 66, {
      font: "BarlowCondensed-SemiBold",
      size: 25,
      fill: PRINT,
    }),
    drawRing(52, withAlpha(PRINT, 0.3), 0.4),
    ...drawNumerals(AFTERNOON_LABELS, 44, {
      font: "BarlowCondensed-SemiBold",
      size: 10.5,
      fill: LUME,
    }),
    drawRimShadow(90, 6, 0.55),
    drawCrystal(89, 0.13),
  ];
}

export const fieldFace = defineAnalogFace({
  fallbackColours: { background: "#39422A", foreground: PRINT },
  font: "BarlowCondensed-SemiBold",
  seconds: {
    font: "BarlowCondensed-SemiBold",
    digitColour: PRINT,
    groundColour: "#1B2012",
    rimColour: "#9A9C96",
    handColour: "#E0683A",
    handLength: 84,
  },
  largeDate: { center: { x: 0, y: 24 }, hasWindow: true },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createCathedralShape(58, 8),
      createSyringeShape(84, 4),
      {
        facets: [WHITE, "#D9D5C3"],
        edge: "#1B2012",
        edgeWidth: 1.8,
        inlay: "#E5B95E",
        pin: "#484A45",
      },
    ),
  drawBackground: (view) => [
    ...drawCanvas(view.bounds, 80),
    ...drawWebbing(400),
    ...positionCompanion(
      view,
      () => [
        drawTag([
          view.date.weekdayName.toUpperCase(),
          view.date.dayAndMonthCode,
          String(view.date.year),
        ]),
      ],
      232,
      250,
    ),
    ...drawWatch(),
  ],
  drawLockDial: () => [
    ...repeatAround(12, () => [fillPath("M-6 -101H6L0 -90Z", LOCK_MEDIUM)]),
    ...drawNumerals(HOUR_LABELS, 71, {
      font: "BarlowCondensed-SemiBold",
      size: 34,
      fill: WHITE,
    }),
  ],
  drawWallpaper: (bounds) => [
    ...drawCanvas(bounds, -70),
    moveNodes(0, 90, [turnNodes(62, drawWebbing(300))], 0.8),
    moveNodes(0, 40, [drawTag(["MANTEL", "FIELD", "ISSUE"])], 0.9),
  ],
});
