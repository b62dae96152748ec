/** Kerbside: a brick terrace with the due bins out on the pavement, and the following collection on the road. */
import type { PageRegions } from "../composition/page";
import {
  drawFittedText,
  getBottomStrip,
  getLeftStrip,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import type { FaceBinCollection } from "../FaceInput";
import { WHITE } from "../primitives/colours";
import {
  clamp,
  createRange,
  createRect,
  getBottom,
  offsetRect,
  splitIntoRows,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { BinPage } from "./parts/defineBinFace";
import {
  defineBinFace,
  drawSchedulePrompt,
  formatBinLabels,
} from "./parts/defineBinFace";
import { drawRoad, drawSign, drawStreet } from "./parts/street";
import { drawBinLegend, drawBinSilhouette } from "./parts/wheelieBin";

const INK = "#FAF6EC";
const YELLOW = "#FFD45E";
const ROAD = "#262B33";
const HEADING_FONT = "Jost-Bold";
const TEXT_FONT = "Jost-Medium";
const MAX_INLINE_BIN_COUNT = 4;

function drawFollowing(following: FaceBinCollection, frame: Rect): SceneNode[] {
  return [
    fillRect(offsetRect(getTopStrip(frame, 0.6), 0, -4), "#FFD45E80"),
    drawText(
      `Then ${following.dayText}: ${formatBinLabels(following)}`,
      frame,
      {
        font: TEXT_FONT,
        size: 11,
        fill: "#D5D9E0",
        align: "left",
        minScale: 0.95,
        maxLines: frame.height > 20 ? 2 : 1,
        lineHeight: 1.1,
      },
    ),
  ];
}

function drawNotice(
  { next, following, layout, dateText }: BinPage,
  frame: Rect,
): SceneNode[] {
  if (!next) {
    return [
      drawSchedulePrompt(frame, { font: HEADING_FONT, size: 18, fill: INK }),
    ];
  }
  const isCrowded = next.bins.length > MAX_INLINE_BIN_COUNT;
  const headingHeight =
    layout === "small" || frame.height < 70 || isCrowded ? 13 : 19;
  const footerHeight =
    frame.width < 220 && frame.height > 110 && !isCrowded ? 26 : 12;
  const hasDateLine =
    next.daysUntil < 7 && frame.height - 23 * next.bins.length > 74;
  const legend = trimRect(
    frame,
    headingHeight * 1.4 + (hasDateLine ? 17 : 0),
    0,
    footerHeight + 6,
  );
  return [
    drawFittedText(next.dayText, getTopStrip(frame, headingHeight), {
      font: HEADING_FONT,
      fill: YELLOW,
      align: "left",
    }),
    ...(hasDateLine
      ? [
          drawText(
            dateText,
            createRect(frame.x, legend.y - 16, frame.width, 10),
            { font: TEXT_FONT, size: 12, fill: "#D5D9E0", align: "left" },
          ),
        ]
      : []),
    ...drawBinLegend(next.bins, legend, TEXT_FONT, INK),
    ...(following
      ? drawFollowing(following, getBottomStrip(frame, footerHeight))
      : []),
  ];
}

/** The notice takes more of the page as the bins grow in number. */
function getRegions({ frame, layout, next, hasClock }: BinPage): PageRegions {
  const binCount = next?.bins.length ?? 0;
  const clockHeight = hasClock ? 24 : 0;
  if (layout === "wide") {
    const art = getLeftStrip(
      frame,
      frame.width * (binCount > MAX_INLINE_BIN_COUNT ? 0.38 : 0.54),
    );
    return {
      art,
      panel: trimRect(frame, 20, 20, 24 + clockHeight, art.width + 11),
    };
  }

  const columnCount = layout === "tall" && frame.height > 400 ? 1 : 2;
  const baseHeight = {
    small: 54,
    large: binCount > MAX_INLINE_BIN_COUNT ? 64 : 84,
    tall: 104,
  }[layout];
  const art = trimRect(
    frame,
    0,
    0,
    baseHeight +
      clockHeight +
      13.2 * Math.max(1, Math.ceil(binCount / columnCount)),
  );
  return {
    art,
    panel: trimRect(
      frame,
      art.height + (layout === "small" ? 7 : 14),
      14,
      10 + clockHeight,
      14,
    ),
  };
}

function drawPage(page: BinPage): SceneNode[] {
  const { frame, layout, next } = page;
  const { art, panel } = getRegions(page);
  const isWide = layout === "wide";
  const street = isWide ? trimRect(frame, 0, 0, 7) : art;
  const scale = clamp(
    Math.min(street.height / 100, art.width / 132),
    0.45,
    1.6,
  );
  return [
    ...drawRoad(frame),
    drawStreet(street, art.width, next?.bins ?? [], scale),
    strokePath(
      formatPath`M0 ${getBottom(street) + 3}h${street.width}`,
      YELLOW,
      1.2,
    ),
    ...(isWide
      ? drawSign(trimRect(frame, 9, 9, 17, art.width), getBottom(street) - 5)
      : []),
    ...drawNotice(page, panel),
  ];
}

/** The terrace at dusk, under its slate roofs and chimneys. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const street = createRect(bounds.x, 226, bounds.width, 164);
  const roof = createRect(bounds.x, 200, bounds.width, 26);
  const chimneys = createRange(Math.ceil(bounds.width / 116) + 1)
    .map(
      (index) =>
        formatPath`M${bounds.x + 102 + (index - 1) * 116} 201v-14h-2v-3h5v-6h5v6h6v-6h5v6h5v3h-2v14Z`,
    )
    .join("");
  return [
    ...drawRoad(bounds),
    fillRect(
      getTopStrip(bounds, street.y - bounds.y),
      createVerticalGradient(createRect(0, 0, 1, 205), [
        "#18224A",
        [0.6, "#4E5590"],
        "#F2B28C",
      ]),
    ),
    drawStreet(
      street,
      bounds.width,
      [{ colour: "#2F6FB5" }, { colour: "#3F8A4B" }],
      0.88,
    ),
    fillPath(chimneys, "#6E382C"),
    fillRect(
      roof,
      createVerticalGradient(roof, ["#525A72", "#2E3446"]),
      0,
      createDropShadows(2, 0.6),
    ),
    ...splitIntoRows(roof, 5).map((row, index) =>
      strokePath(
        formatPath`M${row.x - index * 4} ${row.y + 2.6}h${row.width + 20}`,
        "#FFFFFF12",
        4.4,
        { dash: [7.4, 0.6] },
      ),
    ),
    strokePath(
      formatPath`M${bounds.x} 394h${bounds.width}m0 4h${-bounds.width}`,
      YELLOW,
      1.4,
    ),
  ];
}

export const kerbsideFace = defineBinFace({
  background: ROAD,
  headingFont: HEADING_FONT,
  textFont: TEXT_FONT,
  ink: INK,
  getClockFrame: ({ frame, layout }) =>
    createRect(
      frame.width - 108,
      frame.height - (layout === "wide" ? 44 : 31),
      88,
      20,
    ),
  drawPage,
  drawEmblem: () => [
    strokePath(
      "M1 26L22 7 43 26M6 22V55M38 22V27M1 56H59M15 55V36H25V55",
      WHITE,
      2.4,
      ROUND_STROKE,
    ),
    drawBinSilhouette(createRect(35, 28, 22, 26)),
  ],
  drawWallpaper,
});
