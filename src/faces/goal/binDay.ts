/** Bin Day: the due wheelie bins in their own colours against a sunlit fence, each with its label. */
import { FACE_TEXT } from "../faceText";
import {
  clamp,
  createCenteredRect,
  createRange,
  createRect,
  getBottom,
  getCenter,
  insetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLitGround } from "../primitives/lighting";
import {
  fillRect,
  groupNodes,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { drawSurfaceGrain } from "../primitives/page";
import {
  drawFittedText,
  getBottomStrip,
  getTopStrip,
  splitIntoCells,
  trimRect,
} from "../primitives/pageRegions";
import { formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { BinPage } from "./parts/defineBinFace";
import { defineBinFace } from "./parts/defineBinFace";
import type { FaceBin } from "./parts/wheelieBin";
import {
  drawBinLegend,
  drawBinSilhouette,
  drawWheelieBin,
} from "./parts/wheelieBin";

const INK = "#22302B";
const HEADING_FONT = "Nunito-Black";
const TEXT_FONT = "Nunito-SemiBold";
const MIN_BIN_PITCH = 47;

/** A painted fence above a pavement that starts at `groundY`. */
function drawYard(bounds: Rect, groundY: number, boardWidth = 21): SceneNode[] {
  const fence = getTopStrip(bounds, groundY - bounds.y);
  const pavement = trimRect(bounds, fence.height);
  const createJoints = (offset: number) =>
    createRange(Math.ceil(bounds.width / boardWidth))
      .map(
        (index) =>
          formatPath`M${bounds.x + 9 + offset + index * boardWidth} ${bounds.y}V${groundY}`,
      )
      .join("");
  const random = createRandom(4);
  const grass = createRange(Math.round(bounds.width / 2.2))
    .map(() => {
      const x = bounds.x + random(0, bounds.width);
      const height = random(2, 5) + 5 * Math.max(0, Math.sin(x / 13));
      return formatPath`M${x} ${groundY + 0.5}q0 ${-height * 0.6} ${random(-3, 3)} ${-height}`;
    })
    .join("");
  return [
    drawLitGround(bounds, "#FFF3CF", "#F0CE85"),
    strokePath(createJoints(0), "#8A621F26", 1),
    strokePath(createJoints(1), "#FFFFFF55", 1),
    fillRect(
      fence,
      createVerticalGradient(fence, [[0.75, "#8A621F00"], "#8A621F30"]),
    ),
    fillRect(
      pavement,
      createVerticalGradient(pavement, [
        "#CFC8B8",
        [0.35, "#E9E4D8"],
        "#F1EDE3",
      ]),
    ),
    ...drawSurfaceGrain(pavement, 1.6),
    strokePath(grass, "#6C9448", 0.9, ROUND_STROKE),
  ];
}

/** Stands each bin above its label in one row, or in several rows where the bins are many. */
function drawLabelledBins(
  bins: FaceBin[],
  frame: Rect,
  rowCount: number,
): SceneNode[] {
  const columnCount = Math.ceil(bins.length / rowCount);
  const width = Math.min(
    frame.width,
    columnCount * Math.max(74, frame.height * 0.62),
  );
  const cells = splitIntoCells(
    createCenteredRect(getCenter(frame), width, frame.height),
    columnCount,
    rowCount,
  );
  return bins.flatMap(({ colour, label }, index) => {
    const cell = cells[index];
    const size = cell.width > 80 ? 14 : 12;
    return [
      drawWheelieBin(colour, trimRect(cell, 1, 3, 25, 3)),
      drawText(label, insetRect(getBottomStrip(cell, 20), 1, 0), {
        font: HEADING_FONT,
        size,
        fill: INK,
        maxLines: 2,
        minScale: 10 / size,
        lineHeight: 1.05,
      }),
    ];
  });
}

function drawHeading(
  { next, dateText, layout }: BinPage,
  frame: Rect,
): SceneNode[] {
  if (!next) {
    return [
      drawText(FACE_TEXT.noBinSchedule, frame, {
        font: HEADING_FONT,
        size: 21,
        fill: INK,
        align: "left",
        maxLines: 3,
        lineHeight: 1.1,
      }),
    ];
  }
  const dayHeight = layout === "small" ? 17 : clamp(frame.height - 20, 17, 28);
  const block = createCenteredRect(
    getCenter(frame),
    frame.width,
    dayHeight + 14,
  );
  return [
    drawText(`BIN DAY · ${dateText.toUpperCase()}`, getTopStrip(block, 8), {
      font: HEADING_FONT,
      size: layout === "large" ? 11 : 10,
      letterSpacing: 0.5,
      fill: "#7A4A0C",
      align: "left",
    }),
    drawFittedText(next.dayText, getBottomStrip(block, dayHeight), {
      font: HEADING_FONT,
      fill: next.daysUntil === 0 ? "#A92E17" : INK,
      align: "left",
    }),
  ];
}

function getRegions({ layout, frame, hasClock }: BinPage): {
  heading: Rect;
  yard: Rect;
} {
  if (layout === "wide") {
    const width = frame.width * 0.43;
    return {
      heading: createRect(18, 16, width - 22, frame.height - 66),
      yard: trimRect(frame, hasClock ? 30 : 16, 12, 6, width),
    };
  }
  const height = { small: 34, large: 54, tall: 70 }[layout];
  const top = layout === "tall" && hasClock ? 44 : 13;
  return {
    heading: createRect(16, top, frame.width - 32, height),
    yard: trimRect(
      frame,
      top + height + 6,
      10,
      layout === "small" ? 5 : 12,
      10,
    ),
  };
}

function drawPage(page: BinPage): SceneNode[] {
  const { heading, yard } = getRegions(page);
  const bins = page.next?.bins ?? [];
  const rowCount = Math.ceil(
    bins.length /
      Math.max(
        1,
        Math.floor(yard.width / (bins.length > 3 ? 62 : MIN_BIN_PITCH)),
      ),
  );
  const groundY = getBottom(yard) - 36;
  const drawScene = (sceneGroundY: number, nodes: SceneNode[]) => [
    ...drawYard(page.frame, sceneGroundY),
    ...drawHeading(page, heading),
    ...nodes,
  ];
  if (bins.length === 0) {
    return drawScene(groundY, [
      groupNodes([drawWheelieBin("#C9C4B6", trimRect(yard, 4, 0, 22))], {
        opacity: 0.85,
      }),
    ]);
  }
  if (rowCount === 1) {
    return drawScene(groundY, drawLabelledBins(bins, yard, 1));
  }
  if (yard.height / rowCount >= 58) {
    return drawScene(
      yard.y + yard.height / rowCount - 34,
      drawLabelledBins(bins, yard, rowCount),
    );
  }
  const lineUp = getTopStrip(
    yard,
    Math.min(yard.height * 0.24, (yard.width / bins.length) * 1.6),
  );
  return drawScene(getBottom(lineUp) - 3, [
    ...splitIntoColumns(lineUp, bins.length, 1).map((cell, index) =>
      drawWheelieBin(bins[index].colour, cell),
    ),
    ...drawBinLegend(
      bins,
      trimRect(yard, lineUp.height + 3, 0, 2, 5),
      TEXT_FONT,
      INK,
    ),
  ]);
}

export const binDayFace = defineBinFace({
  background: "#F8E2AB",
  headingFont: HEADING_FONT,
  textFont: TEXT_FONT,
  ink: INK,
  getClockFrame: ({ frame }) => createRect(frame.width - 106, 9, 88, 20),
  drawPage,
  drawEmblem: (binCount) =>
    splitIntoColumns(
      createRect(0, binCount > 1 ? -6 : 0, 60, 60),
      clamp(binCount, 1, 2),
      2,
    ).map(drawBinSilhouette),
  drawWallpaper: (bounds) => [
    ...drawYard(bounds, 352, 24),
    ...["#2F6FB5", "#3F8A4B", "#C2412D"].map((colour, index) =>
      drawWheelieBin(colour, createRect(12 + index * 60, 270, 56, 96)),
    ),
  ],
});
