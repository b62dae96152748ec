/** Timeline: the day as a steel rail under a strip of sky, with enamel sleeves for events and a rider for now. */
import type { CalendarDate } from "../../core/time/calendarDate";
import { countDaysBetween } from "../../core/time/calendarDate";
import { MINUTES_PER_DAY } from "../../core/time/constants";
import type { TimeOfDay } from "../../core/time/zonedTime";
import type { FaceEvent, FaceInput } from "../FaceInput";
import { getSizeForCapHeight, measureText } from "../fonts";
import { darkenColour, lightenColour, WHITE } from "../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoRows,
} from "../primitives/geometry";
import type { Stops } from "../primitives/gradients";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  drawInnerShadow,
  drawLightPool,
} from "../primitives/lighting";
import { createMoonPhasePath } from "../primitives/moon";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import type { Page, PageRegions } from "../primitives/page";
import { splitAboveFooter } from "../primitives/page";
import { drawMatteGround } from "../primitives/pageGrounds";
import {
  drawFittedText,
  getBottomStrip,
  getLeftStrip,
  trimRect,
} from "../primitives/pageRegions";
import { LOCK_SECONDARY_COLOUR } from "../primitives/pageVariants";
import {
  createLinePath,
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Layer, Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import type { EventListStyle } from "./parts/eventList";
import { drawEventText } from "./parts/eventList";

const INK = "#14263B";
const RED = "#C92F22";
const FONT = "BarlowCondensed-SemiBold";
const SLEEVE_COLOURS = ["#0B6E74", "#9A4A00", "#6B3FA8"];

function getDayFraction({ hour, minute }: TimeOfDay): number {
  return (hour * 60 + minute) / MINUTES_PER_DAY;
}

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

function getRailFrame(sky: Rect): Rect {
  return createRect(sky.x, getBottom(sky) + 5, sky.width, 7);
}

/** An elliptical glow that rises from the bottom edge of `sky`. Its sizes are fractions of that frame. */
function drawHorizonGlow(
  sky: Rect,
  fractionX: number,
  widthFraction: number,
  heightFraction: number,
  stops: Stops,
): SceneNode {
  return translateNodes(
    getRectPoint(sky, fractionX, 1),
    [fillCircle(ORIGIN, 100, createRadialGradient(ORIGIN, 100, stops))],
    (sky.width * widthFraction) / 100,
    (sky.height * heightFraction) / 100,
  );
}

/** The whole day as one landscape: night at both ends, and a dome of daylight between dawn and dusk. */
function drawPanorama(sky: Rect): SceneNode[] {
  const sun = getRectPoint(sky, 0.5, 0.3);
  const radius = clamp(sky.height * 0.11, 4, 10);
  const rise = Math.min(sky.height * 0.17, sky.width * 0.06);
  const createHills = (scale: number, phase: number) =>
    createPolygonPath([
      getRectPoint(sky, 0, 1),
      ...createRange(61).map((index) =>
        offsetPoint(
          getRectPoint(sky, index / 60, 1),
          0,
          -rise *
            scale *
            (1.3 +
              Math.sin(index * 0.27 + phase) * 0.45 +
              Math.sin(index * 0.62) * 0.15),
        ),
      ),
      getRectPoint(sky, 1, 1),
    ]);
  return [
    fillRect(sky, createVerticalGradient(sky, ["#0D1436", "#2B2F70"])),
    drawSpeckles(sky, {
      colour: "#FFFFFFCC",
      count: Math.round(sky.width / 2.4),
      width: 0.75,
      seed: 4,
    }),
    drawHorizonGlow(sky, 0.51, 0.42, 2, [
      "#D5F0FF",
      [0.4, "#79C2F2"],
      [0.62, "#4C8FD8F0"],
      "#3B4FA000",
    ]),
    drawHorizonGlow(sky, 0.25, 0.18, 1, [
      "#FFE3A8",
      [0.35, "#FF9E8AC0"],
      "#C86BA800",
    ]),
    drawHorizonGlow(sky, 0.78, 0.19, 1.05, [
      "#FFD36B",
      [0.35, "#FF7E4FC8"],
      "#B4458E00",
    ]),
    strokePath(
      formatPath`M${getRectPoint(sky, 0.25, 1)}Q${getRectPoint(sky, 0.49, -0.4)} ${getRectPoint(sky, 0.78, 1)}`,
      "#FFFFFFB0",
      0.7,
      { dash: [1.5, 2] },
    ),
    drawLightPool(sun, radius * 3.5, WHITE, 0.7),
    fillCircle(sun, radius, "#FFF3B8"),
    fillPath(
      createMoonPhasePath(getRectPoint(sky, 0.07, 0.32), radius * 0.75, 24),
      "#F5EEDC",
    ),
    fillPath(
      createHills(1.1, 0),
      createHorizontalGradient(sky, [
        "#1A2050",
        "#7A5C86",
        "#6FA58E",
        "#7A4E6E",
        "#1A2050",
      ]),
    ),
    fillPath(
      createHills(0.6, 2.4),
      createHorizontalGradient(sky, [
        "#0B1030",
        "#33355C",
        "#35785A",
        "#3A2C4C",
        "#0B1030",
      ]),
    ),
  ];
}

function drawSkyStrip(sky: Rect): SceneNode {
  const outline = createRectPath(sky, 6);
  return clipNodes(outline, [
    ...drawPanorama(sky),
    drawInnerShadow(outline, sky, 1.6),
  ]);
}

function drawRail(rail: Rect): SceneNode[] {
  const ticks = createRange(25)
    .map(
      (hour) =>
        formatPath`M${getRectPoint(rail, hour / 24, 1)}m0 2v${hour % 6 ? 2.5 : 5}`,
    )
    .join("");
  return [
    fillRect(
      insetRect(rail, -3, 1),
      createVerticalGradient(rail, [
        "#8B939C",
        [0.3, WHITE],
        [0.6, "#9AA2AB"],
        "#4A5058",
      ]),
      2.5,
      createDropShadows(1.2, 0.35),
    ),
    strokePath(ticks, INK, 0.6),
  ];
}

function drawHeader(
  { dayText, weekdayName, monthName }: CalendarText,
  frame: Rect,
): SceneNode[] {
  const numeralWidth =
    measureText(dayText, FONT, getSizeForCapHeight(FONT, frame.height)) + 2;
  const names = trimRect(frame, 0, 0, 0, numeralWidth + 6);
  const isOneLine = frame.width > 290 || frame.height < 20;
  const style = {
    font: FONT,
    fill: INK,
    align: "left",
    letterSpacing: 0.6,
  } as const;
  const [firstLine, secondLine] = splitIntoRows(names, 2, frame.height * 0.22);
  return [
    drawFittedText(dayText, frame, { font: FONT, fill: RED, align: "left" }),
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

/** Returns the fractions of today that `event` covers, or nothing for an all-day event or a later day's. */
function getSleeveSpan(event: FaceEvent, today: CalendarDate): number[] {
  if (event.allDay || event.daysUntil > 0) {
    return [];
  }
  return [event.start, event.end].map((time) =>
    clamp(countDaysBetween(today, time) + getDayFraction(time), 0, 1),
  );
}

function drawSleeves(spans: number[][], rail: Rect): SceneNode[] {
  return spans.flatMap(([from, to], index) => {
    if (spans[index].length === 0) {
      return [];
    }
    const colour = SLEEVE_COLOURS[index];
    const sleeve = createRect(
      rail.x + rail.width * from,
      rail.y - 1.5,
      Math.max(5, rail.width * (to - from)),
      rail.height + 3,
    );
    return [
      fillRect(
        sleeve,
        createVerticalGradient(sleeve, [
          colour,
          [0.25, lightenColour(colour, 0.5)],
          [0.55, colour],
          darkenColour(colour, 0.3),
        ]),
        2.5,
      ),
    ];
  });
}

function drawRider(frame: Rect): SceneNode[] {
  const knob = getRectPoint(frame, 0.5, 1);
  return [
    strokePath(createLinePath(getRectPoint(frame, 0.5, 0), knob), WHITE, 2.6, {
      ...ROUND_STROKE,
      shadows: createDropShadows(1, 0.4),
    }),
    strokePath(
      createLinePath(getRectPoint(frame, 0.5, 0), knob),
      RED,
      1.3,
      ROUND_STROKE,
    ),
    fillCircle(
      knob,
      4.6,
      createRadialGradient(offsetPoint(knob, -1.5, -1.8), 6, [
        "#FF8F7E",
        RED,
        "#7E150D",
      ]),
      createDropShadows(1, 0.5),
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
    rail.x + rail.width * getDayFraction(input.localDateTime) - 5,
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
