/** Assembles a bin design: a scene painted once a day, and the time on the desk clock. */
import { parseIsoDate } from "../../../core/time/calendarDate";
import { formatDayAndMonth } from "../../../core/time/formatting";
import type { Page } from "../../composition/page";
import { createPage } from "../../composition/page";
import { createClockLayers } from "../../composition/pageClock";
import type { PageDefinition } from "../../composition/pageVariants";
import {
  createLockPage,
  definePageFace,
  drawEmblemInFrame,
  LOCK_SECONDARY_COLOUR,
} from "../../composition/pageVariants";
import type { Face } from "../../defineFace";
import type { FaceBinCollection, FaceInput } from "../../FaceInput";
import { FACE_TEXT, formatCount } from "../../faceText";
import type { FontName } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import { createRect } from "../../primitives/geometry";
import type { TextStyle } from "../../primitives/text";
import { drawText } from "../../primitives/text";
import type { Colour, Composition, Rect, SceneNode, Size } from "../../scene";

export interface BinPage extends Page {
  next?: FaceBinCollection;
  following?: FaceBinCollection;
  /** The next collection's date, such as "16 July". Empty without a schedule. */
  dateText: string;
  /** True on the desk clock. */
  hasClock: boolean;
}

export interface BinDefinition extends PageDefinition {
  headingFont: FontName;
  textFont: FontName;
  ink: Colour;
  getClockFrame: (page: Page) => Rect;
  drawPage: (page: BinPage) => SceneNode[];
  /** Draws the motif for the lock screen in a box of 60 by 60. */
  drawEmblem: (binCount: number) => SceneNode[];
}

const MAX_LISTED_LABEL_COUNT = 3;

/** Returns "Recycling, Garden", with the count in front of a longer list. */
export function formatBinLabels({ bins }: FaceBinCollection): string {
  const labels = bins.map(({ label }) => label).join(", ");
  return bins.length > MAX_LISTED_LABEL_COUNT
    ? `${formatCount(bins.length, "bin")}: ${labels}`
    : labels;
}

/** Like `formatBinLabels`, but a longer list gives only its count. */
function formatShortBinLabels(collection: FaceBinCollection): string {
  const binCount = collection.bins.length;
  return binCount > MAX_LISTED_LABEL_COUNT
    ? formatCount(binCount, "bin")
    : formatBinLabels(collection);
}

/** Asks for a schedule, on as many lines as `frame` holds. */
export function drawSchedulePrompt(frame: Rect, style: TextStyle): SceneNode {
  return drawText(FACE_TEXT.noBinSchedule, frame, {
    align: "left",
    maxLines: 3,
    lineHeight: 1.1,
    ...style,
  });
}

function getCollectionsKey(input: FaceInput): string {
  return JSON.stringify([
    input.nextBinCollection ?? "",
    input.followingBinCollection ?? "",
    input.locale,
    input.canAnimate,
  ]);
}

function composeColour(
  definition: BinDefinition,
  input: FaceInput,
  size: Size,
): Composition {
  const page = createPage(size);
  const {
    nextBinCollection: next,
    followingBinCollection: following,
    canAnimate: hasClock,
  } = input;
  const drawPage = () =>
    definition.drawPage({
      ...page,
      next,
      following,
      hasClock,
      dateText: next
        ? formatDayAndMonth(parseIsoDate(next.date), input.locale)
        : "",
    });
  return {
    layers: [
      page.stage.createBackground(`page-${getCollectionsKey(input)}`, drawPage),
      ...createClockLayers(
        page.stage,
        input,
        hasClock ? definition.getClockFrame(page) : undefined,
        { font: definition.textFont, fill: definition.ink },
      ),
    ],
  };
}

function composeLock(
  { headingFont, textFont, drawEmblem }: BinDefinition,
  input: FaceInput,
  size: Size,
): Composition {
  const { layout, stage, frame } = createLockPage(size);
  const next = input.nextBinCollection;
  const drawBins = (emblemFrame: Rect) =>
    drawEmblemInFrame(emblemFrame, drawEmblem(next?.bins.length ?? 0));
  const labelStyle: TextStyle = {
    font: textFont,
    size: 13,
    fill: WHITE,
    align: "left",
    maxLines: 3,
    minScale: 0.8,
    lineHeight: 1.1,
  };
  const drawCircular = () => [
    drawBins(createRect(23, 4, 30, 30)),
    drawText(next?.dayText ?? "Choose", createRect(7, 38, 62, 10), {
      font: headingFont,
      size: 13,
      fill: WHITE,
    }),
    drawText(
      next ? formatShortBinLabels(next) : "bins",
      createRect(12, 52, 52, 9),
      {
        font: textFont,
        size: 10,
        fill: LOCK_SECONDARY_COLOUR,
        minScale: 1,
      },
    ),
  ];
  const drawRectangular = () => [
    drawBins(createRect(4, 12, 52, 52)),
    ...(next
      ? [
          drawText(next.dayText, createRect(62, 13, 106, 15), {
            font: headingFont,
            size: 20,
            fill: WHITE,
            align: "left",
          }),
          drawText(formatBinLabels(next), createRect(62, 37, 104, 32), {
            ...labelStyle,
            verticalAlign: "top",
          }),
        ]
      : [
          drawText(FACE_TEXT.noBinSchedule, createRect(62, 10, 108, 56), {
            ...labelStyle,
            size: 15,
          }),
        ]),
  ];
  return {
    layers: [
      stage.createLayer(
        `lock-${getCollectionsKey(input)}`,
        frame,
        layout === "wide" ? drawRectangular : drawCircular,
      ),
    ],
  };
}

export function defineBinFace(definition: BinDefinition): Face {
  return definePageFace(definition, composeColour, composeLock);
}
