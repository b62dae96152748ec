/** Perpetual: two maple date cubes over a month bar, in a walnut cradle on a shelf. */
import { padTwoDigits } from "../../core/time/formatting";
import { splitPage } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../composition/pageVariants";
import {
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  insetRect,
  offsetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawMatteGround, drawWoodBoard } from "../primitives/grounds";
import { drawSoftShape } from "../primitives/lighting";
import { fillRect, ROUND_STROKE, strokePath } from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawLabel, drawText } from "../primitives/text";
import type { Colour, PathNode, Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import {
  abbreviateInCapitals,
  defineCalendarFace,
} from "./parts/defineCalendarFace";

const MAPLE = "#EACB98";
const WALNUT = "#5E3A22";
const BURN = "#2E1A0D";
const FONT = "Jost-Bold";
const CRADLE_WIDTH = 156;
const CRADLE_HEIGHT = 116;

/** A block seen from above and to the right, `depth` deep. */
function drawBlock(
  face: Rect,
  colour: Colour,
  depth: number,
  seed: number,
): SceneNode[] {
  const { x, y, width, height } = face;
  const dx = depth * 0.7;
  const top = formatPath`M${x + 1} ${y + 1}l${dx} ${-depth}h${width - 2}l${-dx} ${depth}Z`;
  const side = formatPath`M${x + width - 1} ${y + 1}l${dx} ${-depth}v${height - 2}l${-dx} ${depth}Z`;
  const drawFacet = (path: string, paint: Colour): PathNode => ({
    ...strokePath(path, paint, 2, ROUND_STROKE),
    fill: paint,
  });
  const topGrain = [0.25, 0.45, 0.8]
    .map(
      (fraction) =>
        formatPath`M${x + 2 + dx * fraction} ${y - depth * fraction}h${width - 4}`,
    )
    .join("");
  return [
    drawFacet(side, darkenColour(colour, 0.36)),
    drawFacet(top, lightenColour(colour, 0.26)),
    strokePath(topGrain, withAlpha(darkenColour(colour, 0.5), 0.18), 0.4),
    drawWoodBoard(face, colour, 2.2, seed),
  ];
}

function drawCarvedText(
  text: string,
  frame: Rect,
  letterSpacing = 0,
): SceneNode[] {
  return [
    drawFittedText(text, offsetRect(frame, 0.5, 0.8), {
      font: FONT,
      letterSpacing,
      fill: "#FFF4DC",
    }),
    drawFittedText(text, frame, {
      font: FONT,
      letterSpacing,
      fill: createDiagonalGradient(frame, [BURN, "#54301A"]),
    }),
  ];
}

function drawCradle({
  date,
  monthName,
  weekdayName,
}: CalendarText): SceneNode[] {
  const monthBar = createRect(10, 81, 128, 21);
  const cubes = splitIntoColumns(createRect(10, 15, 128, 63), 2, 2.5);
  return [
    drawSoftShape("M6 116H150L170 104 166 22 30 10Z", "#3A120870", 9),
    ...drawBlock(createRect(0, 102, 148, 14), WALNUT, 11, 3),
    ...drawBlock(createRect(0, 52, 8, 51), WALNUT, 11, 4),
    ...drawBlock(monthBar, "#DDB57A", 10, 5),
    ...drawCarvedText(monthName.toUpperCase(), insetRect(monthBar, 8, 5.2), 2),
    fillRect(createRect(10, 76, 129, 4), "#2A1408B0"),
    ...[...padTwoDigits(date.day)].flatMap((digit, index) => [
      ...drawBlock(cubes[index], MAPLE, 11, 6 + index * 5),
      ...drawCarvedText(digit, insetRect(cubes[index], 8, 11)),
    ]),
    ...drawBlock(createRect(140, 52, 8, 51), WALNUT, 11, 9),
    fillRect(
      createRect(36, 103.6, 76, 11),
      createVerticalGradient(createRect(0, 103, 1, 12), ["#FBEBB5", "#D2A954"]),
      1.5,
    ),
    drawText(weekdayName.toUpperCase(), createRect(38, 104, 72, 10), {
      font: FONT,
      size: 10.5,
      letterSpacing: 0.6,
      fill: BURN,
    }),
  ];
}

function drawRoom(bounds: Rect, shelfY: number): SceneNode[] {
  const shelf = trimRect(bounds, shelfY - bounds.y);
  return [
    ...drawMatteGround(bounds, "#A84A29", "#6F2A15", 1),
    drawWoodBoard(trimRect(shelf, 0, -4, -4, -4), "#3C2416", 0, 12),
    fillRect(
      getTopStrip(shelf, 16),
      createVerticalGradient(getTopStrip(shelf, 16), ["#4C2D19", "#8A5B36"]),
    ),
    fillRect(createRect(bounds.x, shelfY + 16, bounds.width, 0.8), "#E0B07C99"),
  ];
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, layout } = page;
  const stand = trimRect(art, 10, 8, layout === "wide" ? 13 : 8, 12);
  const shelfY = getBottom(stand) - 12;
  return [
    ...drawRoom(frame, shelfY),
    drawFitted(stand, CRADLE_WIDTH, CRADLE_HEIGHT, drawCradle(page), 1),
  ];
}

export const perpetualFace = defineCalendarFace({
  background: "#9A4224",
  getRegions: (page) => {
    const { art, panel } = splitPage(page, {
      small: 0.77,
      wide: 0.54,
      large: 0.62,
      tall: 0.5,
    });
    return {
      art,
      panel: page.layout === "wide" ? trimRect(panel, -3, 0, 13) : panel,
    };
  },
  drawPage,
  getListStyle: () => ({
    titleFont: "Fraunces-Regular",
    captionFont: FONT,
    gridFont: "Jost-Medium",
    ink: "#FFF6E6",
    accent: "#FFE3B0",
    singleAlign: "center",
    ruleColour: "#FFFFFF30",
  }),
  drawEmblem: ({ date, monthName }) => [
    ...splitIntoColumns(createRect(1, 8, 58, 30), 2, 2).flatMap(
      (cube, index) => [
        fillRect(cube, LOCK_FAINT_COLOUR, 3),
        drawFittedText(padTwoDigits(date.day)[index], insetRect(cube, 2, 5), {
          font: FONT,
          fill: WHITE,
        }),
      ],
    ),
    strokePath(createRectPath(createRect(1.5, 41, 57, 14), 2.5), WHITE, 1.2),
    drawLabel(abbreviateInCapitals(monthName), createPoint(30, 48), {
      font: FONT,
      size: 12,
      letterSpacing: 2,
      fill: WHITE,
    }),
  ],
  drawWallpaper: (bounds) => [
    ...drawRoom(bounds, 362),
    drawSoftShape("M26 374H176L196 360V310L140 222H90Z", "#3A120870", 12),
    ...[
      [22, 328],
      [71, 328],
      [120, 328],
      [44, 281],
      [95, 281],
      [70, 234],
    ].flatMap(([x, y], index) =>
      drawBlock(
        createRect(x, y, 46, 46),
        [MAPLE, WALNUT, "#D5A463"][index % 3],
        9,
        index,
      ),
    ),
  ],
});
