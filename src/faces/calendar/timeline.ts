/** Timeline: the day as a steel rail under a strip of sky, with enamel sleeves for events and a rider for now. */
import { isMonthFirstLocale } from "../../core/time/localeConventions";
import { getFractionOfDay } from "../../core/time/timeOfDay";
import type { Page, PageRegions } from "../composition/page";
import { splitAboveFooter } from "../composition/page";
import {
  drawFittedText,
  getBottomStrip,
  getLeftStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_SECONDARY_COLOUR } from "../composition/pageVariants";
import type { FaceEvent, FaceInput } from "../FaceInput";
import { getSizeForCapHeight, measureText } from "../fonts";
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  offsetPoint,
  splitIntoRows,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawMatteGround } from "../primitives/grounds";
import { fillRect, ROUND_STROKE, strokePath } from "../primitives/nodes";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Layer, Rect, SceneNode } from "../scene";
import {
  drawRail,
  drawRider,
  drawSleeves,
  getRailFrame,
  getSleeveSpan,
  SLEEVE_COLOURS,
} from "./parts/dayRail";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import { drawEventText } from "./parts/eventList";
import type { EventListStyle } from "./parts/EventListStyle";
import { drawPanorama, drawSkyStrip } from "./parts/panorama";

const INK = "#14263B";
const RED = "#C92F22";
const FONT = "BarlowCondensed-SemiBold";

function getHeaderFrame({ art, layout }: Page & PageRegions): Rect {
  return createRect(
    16,
    art.height < 100 ? 10 : 16,
    art.width - 32,
    { small: 27, wide: art.height < 100 ? 14 : 22, large: 48, tall: 36 }[
      layout
    ],
  );
}

function getSkyFrame(page: Page & PageRegions): Rect {
  return trimRect(page.art, getBottom(getHeaderFrame(page)) + 11, 14, 33, 14);
}

function drawHeader(
  { dayText, weekdayName, monthName, locale }: CalendarText,
  frame: Rect,
): SceneNode[] {
  const numeralWidth =
    measureText(dayText, FONT, getSizeForCapHeight(FONT, frame.height)) + 2;
  const isOneLine = frame.width > 290 || frame.height < 20;
  const monthWidth =
    measureText(
      monthName.toUpperCase(),
      FONT,
      getSizeForCapHeight(FONT, frame.height),
    ) +
    monthName.length * 0.6;
  const isMonthFirst = isOneLine && isMonthFirstLocale(locale);
  const numeral = isMonthFirst
    ? trimRect(frame, 0, 0, 0, monthWidth + 6)
    : frame;
  const names = isMonthFirst
    ? frame
    : trimRect(frame, 0, 0, 0, numeralWidth + 6);
  const style = {
    font: FONT,
    fill: INK,
    align: "left",
    letterSpacing: 0.6,
  } as const;
  const [firstLine, secondLine] = splitIntoRows(names, 2, frame.height * 0.22);
  return [
    drawFittedText(dayText, numeral, { font: FONT, fill: RED, align: "left" }),
    drawFittedText(
      monthName.toUpperCase(),
      isOneLine ? names : firstLine,
      style,
    ),
    drawFittedText(
      weekdayName.toUpperCase(),
      isOneLine ? getBottomStrip(names, 11) : secondLine,
      {
        ...style,
        font: "BarlowCondensed-Regular",
        align: isOneLine ? "right" : "left",
      },
    ),
  ];
}

function createLiveLayers(page: CalendarPage, input: FaceInput): Layer[] {
  const sky = getSkyFrame(page);
  const rail = getRailFrame(sky);
  const spans = (input.events ?? []).map((event) =>
    getSleeveSpan(event, page.date),
  );
  const hourLabels = input.hour24
    ? ["06", "12", "18"]
    : ["6 AM", "NOON", "6 PM"];
  const rider = createRect(
    rail.x + rail.width * getFractionOfDay(input.localDateTime) - 5,
    sky.y - 2,
    10,
    getCenter(rail).y - sky.y + 2,
  );
  return [
    page.stage.createLayer(
      `sleeves-${JSON.stringify(spans)}-${input.hour24}`,
      trimRect(rail, -3, -6, -20, -3),
      () => [
        ...drawSleeves(spans, rail),
        ...hourLabels.map((label, index) =>
          drawLabel(
            label,
            offsetPoint(getRectPoint(rail, (index + 1) / 4, 1), 0, 13),
            { font: FONT, size: 10, fill: INK },
          ),
        ),
      ],
    ),
    page.stage.createSprite("rider", rider, drawRider, {
      padding: 8,
      motion: { type: "slide", id: "rider" },
    }),
  ];
}

function getListStyle(): EventListStyle {
  const style: EventListStyle = {
    titleFont: "Inter-Medium",
    titleSize: 13,
    captionFont: FONT,
    ink: INK,
    accent: RED,
    ruleColour: "#14263B2B",
  };
  const drawEvent = (event: FaceEvent, row: Rect, index: number) => [
    fillRect(
      getLeftStrip(
        createCenteredRect(getCenter(row), row.width, Math.min(22, row.height)),
        3,
      ),
      SLEEVE_COLOURS[index],
      1.5,
    ),
    ...drawEventText(event, trimRect(row, 0, 0, 0, 8), {
      ...style,
      accent: SLEEVE_COLOURS[index],
    }),
  ];
  return { ...style, drawEvent };
}

export const timelineFace = defineCalendarFace({
  background: "#E9EFF4",
  getRegions: (page) =>
    splitAboveFooter(page, { small: 0.76, wide: 0.76, large: 0.6, tall: 0.52 }),
  drawPage: (page) => [
    ...drawMatteGround(page.frame, "#F8FBFD", "#D9E2EA", 0.4),
    ...drawHeader(page, getHeaderFrame(page)),
    drawSkyStrip(getSkyFrame(page)),
    ...drawRail(getRailFrame(getSkyFrame(page))),
  ],
  getListStyle,
  createLiveLayers,
  drawEmblem: ({ dayText }) => [
    strokePath("M4 46A26 38 0 0 1 56 46", LOCK_SECONDARY_COLOUR, 1.4, {
      cap: "round",
      dash: [0.1, 4],
    }),
    drawFittedText(dayText, createRect(12, 19, 36, 24), {
      font: FONT,
      fill: WHITE,
    }),
    strokePath(
      "M2 50H58M9 54v2M23 54v2M37 54v2M51 54v2",
      WHITE,
      2,
      ROUND_STROKE,
    ),
  ],
  drawWallpaper: (bounds) => {
    const sky = createRect(bounds.x, 284, bounds.width, 76);
    return [
      fillRect(
        bounds,
        createVerticalGradient(createRect(0, 0, 1, sky.y), [
          "#070B24",
          "#0D1436",
        ]),
      ),
      drawSpeckles(bounds, {
        colour: "#FFFFFF80",
        count: 90,
        width: 0.6,
        seed: 2,
      }),
      ...drawPanorama(sky),
      fillRect(trimRect(bounds, getBottom(sky) - bounds.y), "#0B1030"),
      ...drawRail(getRailFrame(sky)),
      ...drawSleeves(
        [
          [0.3, 0.38],
          [0.5, 0.56],
          [0.7, 0.84],
        ],
        getRailFrame(sky),
      ),
    ];
  },
});
