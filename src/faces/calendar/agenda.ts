/** Agenda: a large date on a yellow file divider, beside a dark list of colour-tabbed events. */
import { splitPage } from "../composition/page";
import {
  drawFittedText,
  getBand,
  getBottomStrip,
  getLeftStrip,
  getRightStrip,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import type { FaceEvent } from "../FaceInput";
import { darkenColour, lightenColour, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRight,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawSurfaceGrain } from "../primitives/grounds";
import {
  createDropShadows,
  createShadow,
  drawLitGround,
} from "../primitives/lighting";
import { clipNodes, fillPath, fillRect } from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import type { Colour, Rect, SceneNode } from "../scene";
import type { CalendarPage } from "./parts/defineCalendarFace";
import {
  abbreviateInCapitals,
  defineCalendarFace,
} from "./parts/defineCalendarFace";
import { drawEventText } from "./parts/eventList";
import type { EventListStyle } from "./parts/EventListStyle";

const YELLOW = "#FFC928";
const INK = "#17171B";
const TAB_COLOURS = ["#FF9A7E", "#7BDCC0", "#B4B8FF"];

function getListStyle(): EventListStyle {
  const style: EventListStyle = {
    titleFont: "Jost-Medium",
    titleSize: 15,
    captionFont: "Jost-Bold",
    gridFont: "Jost-Medium",
    ink: "#F7F5EE",
    accent: YELLOW,
  };
  const drawEvent = (event: FaceEvent, row: Rect, index: number) => {
    const card = createCenteredRect(
      getCenter(row),
      row.width,
      Math.min(row.height - 3, 54),
    );
    return [
      clipNodes(createRectPath(card, 6), [
        fillRect(card, "#FFFFFF12"),
        fillRect(getLeftStrip(card, 3.5), TAB_COLOURS[index]),
      ]),
      ...drawEventText(event, trimRect(card, -1, 5, 1, 11), {
        ...style,
        accent: TAB_COLOURS[index],
      }),
    ];
  };
  return { ...style, drawEvent };
}

/** A card that runs off the page, with an index tab on its free edge. */
function drawDivider(
  art: Rect,
  isTabAtRight: boolean,
  colour: Colour,
): SceneNode {
  const right = getRight(art);
  const bottom = getBottom(art);
  const outline = isTabAtRight
    ? formatPath`M${art.x} ${art.y}H${right}V${art.height * 0.36}c0 8-10 6-10 14V${bottom}H${art.x}Z`
    : formatPath`M${art.x} ${art.y}H${right}V${bottom}H${art.x + art.width * 0.62}c-8 0-6-8-14-8H${art.x}Z`;
  return fillPath(
    outline,
    createDiagonalGradient(art, [
      lightenColour(colour, 0.2),
      colour,
      darkenColour(colour, 0.08),
    ]),
    createDropShadows(2.5, 0.55),
  );
}

function drawDate({
  art,
  layout,
  dayText,
  weekdayName,
  monthName,
  date,
}: CalendarPage): SceneNode[] {
  const style = { font: "Jost-Bold", fill: INK, align: "left" } as const;
  if (layout === "wide" || layout === "tall") {
    const block = trimRect(art, 20, 20, layout === "wide" ? 20 : 28, 17);
    return [
      drawFittedText(weekdayName, getTopStrip(block, 13), style),
      drawFittedText(dayText, getBand(block, 0.22, 0.78), style),
      drawFittedText(`${monthName} ${date.year}`, getBottomStrip(block, 11), {
        ...style,
        font: "Jost-Medium",
      }),
    ];
  }
  const block = trimRect(art, art.height * 0.18, 14, art.height * 0.24, 16);
  const names = trimRect(block, 0, 0, 0, block.width * 0.63);
  const lineHeight = block.height * 0.17;
  return [
    drawFittedText(dayText, getLeftStrip(block, block.width * 0.6), style),
    drawFittedText(
      abbreviateInCapitals(weekdayName),
      getTopStrip(trimRect(names, lineHeight * 0.4), lineHeight * 1.5),
      { ...style, align: "right" },
    ),
    drawFittedText(
      abbreviateInCapitals(monthName),
      getBottomStrip(trimRect(names, 0, 0, lineHeight * 0.4), lineHeight * 1.5),
      { ...style, font: "Jost-Light", align: "right" },
    ),
    fillRect(
      getRightStrip(
        createCenteredRect(getCenter(names), names.width, 1.4),
        names.width * 0.85,
      ),
      INK,
    ),
  ];
}

export const agendaFace = defineCalendarFace({
  background: INK,
  getRegions: (page) => {
    const { art, panel } = splitPage(
      page,
      { small: 0.54, wide: 0.4, large: 0.44, tall: 0.48 },
      13,
    );
    return {
      art,
      panel:
        page.layout === "wide"
          ? trimRect(panel, 0, 0, 0, 3)
          : trimRect(panel, 5),
    };
  },
  drawPage: (page) => [
    drawLitGround(page.frame, "#2A2A31", "#121215"),
    drawDivider(page.art, page.layout === "wide", YELLOW),
    ...drawSurfaceGrain(page.art, 0.6),
    ...drawDate(page),
  ],
  getListStyle,
  drawEmblem: ({ dayText, weekdayName }) => [
    fillRect(createRect(2, 4, 4, 52), WHITE, 2),
    drawLabel(abbreviateInCapitals(weekdayName), createPoint(12, 11), {
      font: "Jost-Medium",
      size: 14,
      letterSpacing: 1,
      fill: WHITE,
      align: "left",
    }),
    drawFittedText(dayText, createRect(10, 23, 50, 31), {
      font: "Jost-Bold",
      fill: WHITE,
      align: "left",
    }),
  ],
  drawWallpaper: (bounds) => [
    drawLitGround(bounds, "#2A2A31", "#121215"),
    ...[...TAB_COLOURS]
      .reverse()
      .concat(YELLOW)
      .map((colour, index) => {
        const top = 246 + index * 36;
        const tabX = 12 + index * 40;
        return fillPath(
          formatPath`M${bounds.x} ${top}H${tabX}c8 0 6-14 14-14h30c8 0 6 14 14 14H${getRight(bounds)}V${getBottom(bounds)}H${bounds.x}Z`,
          createVerticalGradient(createRect(0, top - 14, 1, 90), [
            lightenColour(colour, 0.15),
            darkenColour(colour, 0.1),
          ]),
          [createShadow("#00000070", 9, 0, -1)],
        );
      }),
    ...drawSurfaceGrain(bounds),
  ],
});
