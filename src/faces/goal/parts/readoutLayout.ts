/** Where a countdown's title, count and remaining hours and minutes go. */
import type { Page, PageRegions } from "../../composition/page";
import { splitPage } from "../../composition/page";
import {
  getBottomStrip,
  getLeftStrip,
  getTopStrip,
  trimRect,
} from "../../composition/pageRegions";
import {
  clamp,
  createCenteredRect,
  createRect,
  getCenter,
  insetRect,
  offsetRect,
  splitIntoColumns,
  splitIntoRows,
} from "../../primitives/geometry";
import type { Rect, TextNode } from "../../scene";
import type { GoalText } from "./goalStatus";

export type TextAlign = NonNullable<TextNode["align"]>;

export interface ReadoutFrames {
  title: Rect;
  count: Rect;
  /** Without it, the unit follows the count on its baseline. */
  unit?: Rect;
  detail: Rect;
  /** Default: the room of the count and the detail together. */
  prompt?: Rect;
  /** Each defaults to `align`. */
  titleAlign?: TextAlign;
  countAlign?: TextAlign;
  /** Default "left". */
  align?: TextAlign;
}

export const MIN_TEXT_SIZE = 10;
export const TITLE_LINE_HEIGHT = 1.14;

/** Counts the Chinese, Japanese and Korean characters, each of which is one em wide and tall. */
export function countFullWidthCharacters(text: string): number {
  return text.match(/[\u2E80-\uD7AF\uFF00-\uFF60]/g)?.length ?? 0;
}

/** Returns the height that the full-width characters of `title` need at the smallest size. */
function getMinTitleHeight(title: string, width: number): number {
  const charactersPerLine = Math.floor(width / MIN_TEXT_SIZE);
  return (
    Math.ceil(countFullWidthCharacters(title) / charactersPerLine) *
    MIN_TEXT_SIZE *
    TITLE_LINE_HEIGHT
  );
}

/** The count on the left of the panel's centre line, and its unit over the detail on the right. */
function layOutLowReadout(panel: Rect): ReadoutFrames {
  const title = getTopStrip(panel, Math.max(20, panel.height * 0.3));
  const row = trimRect(
    panel,
    title.height + panel.height * 0.11,
    0,
    panel.height * 0.04,
  );
  const [count, captions] = splitIntoColumns(row, 2, row.height * 0.26);
  const [unit, detail] = splitIntoRows(
    insetRect(captions, 0, row.height * 0.05),
    2,
    row.height * 0.34,
  );
  return {
    title,
    count,
    unit,
    detail,
    titleAlign: "center",
    countAlign: "right",
  };
}

/** The count, its unit and the detail one above the other, for a narrow panel. */
export function layOutCountColumn(frame: Rect): Omit<ReadoutFrames, "title"> {
  const lineHeight = clamp(frame.width * 0.115, 8, 14);
  const countHeight = Math.min(
    frame.height - lineHeight * 3.7,
    frame.width * 0.62,
  );
  const block = createCenteredRect(
    getCenter(frame),
    frame.width,
    countHeight + lineHeight * 3.7,
  );
  const detail = getBottomStrip(block, lineHeight);
  return {
    count: getTopStrip(block, countHeight),
    unit: offsetRect(detail, 0, -lineHeight * 1.85),
    detail,
  };
}

/** Stacks the title, the count and the detail in the middle of `panel`. */
export function layOutReadout(
  panel: Rect,
  title: string,
  align: TextAlign = "left",
): ReadoutFrames {
  if (panel.width > panel.height * 2.1) {
    return layOutLowReadout(panel);
  }
  const gap = clamp(panel.height * 0.085, 6, 13);
  const detailHeight = clamp(panel.height * 0.1, 8, 12);
  const titleHeight = Math.max(
    clamp(panel.height * 0.25, 21, 34),
    Math.min(getMinTitleHeight(title, panel.width), panel.height * 0.4),
  );
  const countHeight = Math.min(
    panel.height - titleHeight - detailHeight - 2 * gap,
    panel.width * 0.4,
  );
  const block = createCenteredRect(
    getCenter(panel),
    panel.width,
    titleHeight + countHeight + detailHeight + 2 * gap,
  );
  return {
    title: getTopStrip(block, titleHeight),
    count: trimRect(block, titleHeight + gap, 0, detailHeight + gap),
    detail: getBottomStrip(block, detailHeight),
    align,
  };
}

/** Splits a wide or tall page, whose art is one upright object. */
export function splitElongatedPage(
  page: Page,
  tallArtShare: number,
): PageRegions {
  return splitPage(page, {
    small: 0,
    large: 0,
    wide: 0.42,
    tall: tallArtShare,
  });
}

/** Like `splitPage`, but a square page has its art at the lower left, which suits an upright object on a table. */
export function splitBesideUprightArt(page: Page): PageRegions {
  const { layout, frame } = page;
  if (layout === "wide" || layout === "tall") {
    const { art, panel } = splitElongatedPage(page, 0.6);
    return {
      art,
      panel: layout === "wide" ? trimRect(panel, -4, 0, 12) : panel,
    };
  }
  const body = trimRect(
    frame,
    frame.height * (layout === "small" ? 0.19 : 0.15),
  );
  const art = getLeftStrip(body, frame.width * 0.52);
  return {
    art,
    panel: trimRect(body, 8, 10, frame.height * 0.13, art.width + 2),
  };
}

/** Goes with `splitBesideUprightArt`: a square page has its title across the top. */
export function layOutBesideUprightArt(
  { layout, frame, art, panel }: Page & PageRegions,
  { title }: GoalText,
): ReadoutFrames {
  if (layout === "wide" || layout === "tall") {
    return layOutReadout(panel, title, layout === "tall" ? "center" : "left");
  }
  return {
    ...layOutCountColumn(panel),
    title: createRect(14, art.y * 0.36, frame.width - 28, art.y * 0.66),
    align: "center",
  };
}
