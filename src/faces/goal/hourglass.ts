/** Hourglass: blown glass between turned walnut posts, whose sand levels follow the progress. */
import {
  drawFitted,
  getFittedRect,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { TRANSPARENT, WHITE } from "../primitives/colours";
import { createPoint, createRect, getBottom } from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawMatteGround, drawWoodBoard } from "../primitives/grounds";
import { drawLightPool, drawSoftShape } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import {
  layOutBesideUprightArt,
  splitBesideUprightArt,
} from "./parts/readoutLayout";

const GLASS =
  "M24 16C20 30 17 46 28 62 36 73 47.5 78 47.5 85S36 97 28 108C17 124 20 140 24 154H76C80 140 83 124 72 108 64 97 52.5 92 52.5 85S64 73 72 62C83 46 80 30 76 16Z";
const GLASS_BOX = { x: 18, y: 16, width: 64, height: 138 };
const WALNUT = "#7A4724";

/** The sand that is left above the neck, and the heap below it. */
function createSandPath(progress: number): string {
  const topY = 85 - 52 * (1 - progress) ** 0.55;
  const peakY = 154 - 46 * progress ** 0.62;
  const upper = formatPath`M10 ${topY - 2}Q38 ${topY - 2} 50 ${topY + 3}Q62 ${topY - 2} 90 ${topY - 2}V85H10Z`;
  const lower = formatPath`M10 ${peakY + 21}Q36 ${peakY + 12} 47 ${peakY + 1}Q50 ${peakY - 1} 53 ${peakY + 1}Q64 ${peakY + 12} 90 ${peakY + 21}V180H10Z`;
  return (progress < 1 ? upper : "") + (progress > 0 ? lower : "");
}

function drawPost(x: number): SceneNode {
  const profile =
    "M-2.5 0C-6 4-4 8-1.8 10-5 12-5 15-1.8 17-4.5 34-3 50-1.6 62-5.5 65-5.5 73-1.6 76-3 88-4.5 104-1.8 121-5 123-5 126-1.8 128-4 130-6 134-2.5 138H2.5C6 134 4 130 1.8 128 5 126 5 123 1.8 121 4.5 104 3 88 1.6 76 5.5 73 5.5 65 1.6 62 3 50 4.5 34 1.8 17 5 15 5 12 1.8 10 4 8 6 4 2.5 0Z";
  return translateNodes(createPoint(x, 16), [
    fillPath(
      profile,
      createHorizontalGradient(createRect(-4, 0, 8, 1), [
        "#6B4A17",
        [0.3, "#FBEBB5"],
        [0.55, "#C79B45"],
        "#4A300C",
      ]),
    ),
  ]);
}

function drawEndPlate(y: number, collarY: number): SceneNode[] {
  const plate = createRect(1, y, 98, 10);
  return [
    fillRect(
      createRect(20, collarY, 60, 5),
      createHorizontalGradient(GLASS_BOX, [
        "#6B4A17",
        [0.25, "#FBEBB5"],
        "#C79B45",
        "#4A300C",
      ]),
      1.5,
    ),
    drawWoodBoard(plate, WALNUT, 4.5, y),
    fillRect(
      plate,
      createVerticalGradient(plate, [
        "#FFE2B855",
        [0.35, "#FFE2B800"],
        [0.5, TRANSPARENT],
        "#00000080",
      ]),
      4.5,
    ),
  ];
}

function drawHourglass(progress: number, isRunning: boolean): SceneNode[] {
  const sand = createSandPath(progress);
  return [
    drawLightPool(createPoint(50, 90), 95, "#5FBF9A", 0.22),
    drawSoftShape("M2 160H106L124 168H8Z", "#000000C0", 5),
    fillPath(
      GLASS,
      createHorizontalGradient(GLASS_BOX, [
        "#D9FFF240",
        "#D9FFF210",
        "#D9FFF208",
        "#D9FFF230",
      ]),
    ),
    clipNodes(GLASS, [
      fillPath(
        sand,
        createHorizontalGradient(GLASS_BOX, [
          "#E5B565",
          [0.3, "#FBDD9B"],
          "#D9A04C",
          "#96601F",
        ]),
      ),
      clipNodes(
        sand,
        ["#7A4A1466", "#FFF6D999"].map((colour, seed) =>
          drawSpeckles(GLASS_BOX, { colour, count: 800, width: 0.5, seed }),
        ),
      ),
      ...(isRunning
        ? [
            strokePath("M50 84V153", "#F6D48B", 1.1, {
              dash: [16, 0.8, 5, 0.8],
            }),
          ]
        : []),
    ]),
    strokePath(
      GLASS,
      createHorizontalGradient(GLASS_BOX, [
        "#FFFFFFCC",
        "#FFFFFF70",
        "#FFFFFF55",
      ]),
      0.9,
    ),
    fillPath(
      "M28 22C24 36 24 50 34 63 28 50 28 36 32 22ZM34 107C25 119 24 134 28 148H31C28 134 28 120 34 107Z",
      "#FFFFFFA8",
    ),
    strokePath(
      "M73 26C76 38 75 48 70 57M71 115C76 124 76 136 73 146",
      "#FFFFFF50",
      1.1,
      ROUND_STROKE,
    ),
    drawPost(9),
    drawPost(91),
    ...drawEndPlate(6, 15),
    ...drawEndPlate(154, 150),
  ];
}

function drawStudy(bounds: Rect, tableY: number): SceneNode[] {
  const table = trimRect(bounds, tableY - bounds.y);
  return [
    ...drawMatteGround(bounds, "#1B4A3E", "#081E1A", 0.6),
    fillRect(table, createVerticalGradient(table, ["#17100B", "#2D1C11"])),
    fillRect(getTopStrip(table, 0.6), "#C79B4566"),
  ];
}

function drawPage({ frame, art, progress, state }: GoalPage): SceneNode[] {
  const box = getFittedRect(trimRect(art, 7, 2, 8, 10), 100, 168, 1);
  return [
    ...drawStudy(frame, getBottom(box) - box.height * 0.07),
    drawFitted(box, 100, 168, drawHourglass(progress, state === "active")),
  ];
}

export const hourglassFace = defineGoalFace({
  background: "#12342C",
  getRegions: splitBesideUprightArt,
  getReadoutFrames: layOutBesideUprightArt,
  getReadoutStyle: () => ({
    valueFont: "Fraunces-SemiBold",
    textFont: "Fraunces-Regular",
    ink: "#F8F1E0",
    accent: "#F0CD85",
  }),
  drawPage,
  drawEmblem: ({ progress }) => [
    drawFitted(createRect(0, 0, 60, 60), 100, 168, [
      clipNodes(GLASS, [
        fillRect(GLASS_BOX, "#FFFFFF26"),
        fillPath(createSandPath(progress), WHITE),
      ]),
      strokePath(GLASS, WHITE, 4),
      strokePath("M10 9H90M10 161H90", WHITE, 9, ROUND_STROKE),
    ]),
  ],
  drawWallpaper: (bounds) => [
    ...drawStudy(bounds, 372),
    drawFitted(
      createRect(30, 182, 140, 208),
      100,
      168,
      drawHourglass(0.45, true),
    ),
  ],
});
