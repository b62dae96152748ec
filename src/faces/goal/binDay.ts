/** Bin Day: the due wheelie bins in their own colours against a sunlit fence, each with its label. */
import {
  drawFittedText,
  getBand,
  getBottomStrip,
  getLeftStrip,
  getSizeForLongestWord,
  getTopStrip,
  splitIntoCells,
  trimRect,
} from "../composition/pageRegions";
import {
  clamp,
  createCenteredRect,
  createRect,
  getBottom,
  getCenter,
  insetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import { createDropShadows } from "../primitives/lighting";
import { fillRect } from "../primitives/nodes";
import { drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { BinPage } from "./parts/defineBinFace";
import { defineBinFace, drawSchedulePrompt } from "./parts/defineBinFace";
import type { FaceBin } from "./parts/wheelieBin";
import {
  drawBinLegend,
  drawBinSilhouette,
  drawWheelieBin,
} from "./parts/wheelieBin";
import { drawHollyhocks, drawYard } from "./parts/yard";

const INK = "#22302B";
const HEADING_FONT = "Nunito-Black";
const TEXT_FONT = "Nunito-SemiBold";
const MIN_BIN_PITCH = 47;
/** The least room for a bin and its label where they stand in several rows. */
const GRID_CELL = { width: 68, height: 58 };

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
  const allLabels = bins.map(({ label }) => label).join(" ");
  const size = getSizeForLongestWord(
    allLabels,
    HEADING_FONT,
    cells[0].width - 2,
    cells[0].width > 80 ? 14 : 12,
    10,
  );
  return bins.flatMap(({ colour, label }, index) => {
    const cell = cells[index];

    return [
      drawWheelieBin(
        colour,
        trimRect(cell, 3, cell.width * 0.07, 25, cell.width * 0.07),
      ),
      drawText(label, insetRect(getBottomStrip(cell, 20), 1, 0), {
        font: HEADING_FONT,
        size,
        fill: INK,
        maxLines: label.includes(" ") ? 2 : 1,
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
      drawSchedulePrompt(frame, { font: HEADING_FONT, size: 21, fill: INK }),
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

function drawLineUp(bins: FaceBin[], frame: Rect): SceneNode[] {
  return splitIntoColumns(frame, bins.length, 1).map((cell, index) =>
    drawWheelieBin(bins[index].colour, cell),
  );
}

/** A wide page with many bins lines them up under the heading, and lists them on a notice beside it. */
function drawCrowdedWidePage(page: BinPage, bins: FaceBin[]): SceneNode[] {
  const { frame, hasClock } = page;
  const notice = trimRect(
    frame,
    hasClock ? 33 : 11,
    11,
    11,
    frame.width * 0.44,
  );
  const column = trimRect(getLeftStrip(frame, notice.x), 14, 8, 14, 14);
  return [
    ...drawYard(frame, getBottom(column) - 8),
    ...drawHeading(page, getBand(column, 0, 0.42)),
    ...drawLineUp(bins, getBand(column, 0.5, 1)),
    fillRect(notice, "#FFFDF6", 11, createDropShadows(1.6, 0.3)),
    ...drawBinLegend(bins, insetRect(notice, 9, 7), TEXT_FONT, INK),
  ];
}

function drawPage(page: BinPage): SceneNode[] {
  const { heading, yard } = getRegions(page);
  const bins = page.next?.bins ?? [];
  const drawScene = (groundY: number, nodes: SceneNode[]) => {
    const flowerHeight = groundY - getBottom(heading) - 10;
    return [
      ...drawYard(page.frame, groundY),
      ...(flowerHeight > 100
        ? drawHollyhocks(page.frame, groundY, flowerHeight)
        : []),
      ...drawHeading(page, heading),
      ...nodes,
    ];
  };
  if (bins.length === 0) {
    return drawScene(getBottom(yard) - 36, [
      drawWheelieBin("#C9C4B6", trimRect(yard, 4, 0, 22)),
    ]);
  }
  if (bins.length * MIN_BIN_PITCH <= yard.width) {
    return drawScene(getBottom(yard) - 36, drawLabelledBins(bins, yard, 1));
  }
  if (page.layout === "wide") {
    return drawCrowdedWidePage(page, bins);
  }
  const rowCount = Math.ceil(
    bins.length / Math.max(1, Math.floor(yard.width / GRID_CELL.width)),
  );
  if (yard.height / rowCount >= GRID_CELL.height) {
    return drawScene(
      yard.y + yard.height / rowCount - 34,
      drawLabelledBins(bins, yard, rowCount),
    );
  }
  const legendHeight = Math.ceil(bins.length / 2) * 14;
  const lineUp = getTopStrip(
    yard,
    Math.min(yard.height - legendHeight - 5, (yard.width / bins.length) * 1.6),
  );
  return drawScene(getBottom(lineUp) - 3, [
    ...drawLineUp(bins, lineUp),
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
    ...drawHollyhocks(bounds, 352, 176),
    ...["#2F6FB5", "#3F8A4B", "#C2412D"].map((colour, index) =>
      drawWheelieBin(colour, createRect(12 + index * 60, 270, 56, 96)),
    ),
  ],
});
