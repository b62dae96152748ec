/** Launch: a floodlit rocket on its pad, beside an amber mission board. It lifts off on the day. */
import type { Page, PageRegions } from "../composition/page";
import {
  drawFitted,
  getBand,
  getFittedRect,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_SECONDARY_COLOUR } from "../composition/pageVariants";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  insetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createGlow,
  drawGlassReflection,
} from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillPathWithHoles,
  fillRect,
  rotateNodes,
} from "../primitives/nodes";
import { createCirclePath, createRectPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import type { GoalStatus, GoalText } from "./parts/goalStatus";
import { AMBER, drawLaunchPad, PAD_SIZE } from "./parts/launchPad";
import type { ReadoutFrames } from "./parts/readoutLayout";
import {
  layOutCountColumn,
  layOutReadout,
  splitElongatedPage,
} from "./parts/readoutLayout";

const MONO = "IBMPlexMono-SemiBold";
const STATUS_TEXT = {
  active: "T MINUS",
  today: "LIFT-OFF",
  done: "IN ORBIT",
  unset: "STANDBY",
};
const LAMP_COUNT = 10;

function drawRange(
  bounds: Rect,
  pad: Rect,
  state: GoalStatus["state"],
): SceneNode[] {
  const groundY = pad.y + (pad.height * 157) / PAD_SIZE.height;
  const sky = getTopStrip(bounds, groundY - bounds.y);
  return [
    fillRect(
      bounds,
      createVerticalGradient(sky, [
        "#060B22",
        [0.65, "#16306B"],
        [0.92, "#3F6A9E"],
        "#D99A7A",
      ]),
    ),
    drawSpeckles(getBand(sky, 0, 0.7), {
      colour: "#FFFFFF99",
      count: 70,
      width: 0.7,
      seed: 7,
    }),
    fillRect(trimRect(bounds, sky.height), "#0B1020"),
    drawFitted(pad, PAD_SIZE.width, PAD_SIZE.height, drawLaunchPad(state)),
  ];
}

function drawBoard(board: Rect, { state, progress }: GoalStatus): SceneNode[] {
  const lamps = splitIntoColumns(
    createRect(board.x + 7, getBottom(board) - 10, board.width - 14, 4.5),
    LAMP_COUNT,
    1.6,
  );
  const outline = createRectPath(board, 6);
  return [
    fillRect(
      insetRect(board, -2),
      createDiagonalGradient(board, ["#7B8598", "#262B38"]),
      8,
      createDropShadows(2.5, 0.6),
    ),
    fillRect(board, "#0A0B0F", 6),
    drawGlassReflection(outline, board, 0.1),
    fillCircle(
      createPoint(board.x + 9.5, board.y + 11),
      2.4,
      state === "unset" ? "#6B7280" : "#5BE58A",
    ),
    drawLabel(STATUS_TEXT[state], createPoint(board.x + 16, board.y + 11), {
      font: MONO,
      size: 10,
      fill: "#B9C4D8",
      align: "left",
    }),
    fillRect(
      createRect(board.x + 7, board.y + 20, board.width - 14, 0.5),
      "#FFFFFF38",
    ),
    ...lamps.map((lamp, index) =>
      fillRect(lamp, index < progress * LAMP_COUNT ? AMBER : "#FFB63826", 1),
    ),
  ];
}

function getRegions(page: Page): PageRegions {
  const { layout, frame } = page;
  if (layout === "wide" || layout === "tall") {
    const { art, panel } = splitElongatedPage(page, 0.56);
    return { art, panel: trimRect(panel, 22, 7, 15, 7) };
  }
  const artWidth = frame.width * (layout === "small" ? 0.4 : 0.5);
  const margin = layout === "small" ? 9 : 22;
  return {
    art: createRect(
      artWidth - frame.width * (layout === "small" ? 0.485 : 0.53),
      0,
      frame.width * 0.56,
      frame.height,
    ),
    panel: trimRect(
      frame,
      margin + 25,
      margin * 0.5 + 12,
      margin + 19,
      artWidth + 7,
    ),
  };
}

function getReadoutFrames({ panel }: GoalPage, text: GoalText): ReadoutFrames {
  const title = getTopStrip(panel, panel.height * 0.3);
  return panel.height > panel.width
    ? { ...layOutCountColumn(trimRect(panel, title.height + 7)), title }
    : layOutReadout(panel, text.title);
}

function drawPage(page: GoalPage): SceneNode[] {
  const pad = getFittedRect(
    trimRect(page.art, 6, 0, 2, 4),
    PAD_SIZE.width,
    PAD_SIZE.height,
    1,
  );
  return [
    ...drawRange(page.frame, pad, page.state),
    ...drawBoard(trimRect(page.panel, -24, -7, -18, -7), page),
  ];
}

export const launchFace = defineGoalFace({
  background: "#0D1738",
  getRegions,
  getReadoutFrames,
  getReadoutStyle: () => ({
    valueFont: MONO,
    textFont: "BarlowCondensed-SemiBold",
    textScale: 1.08,
    ink: "#F1F4FA",
    valueColour: AMBER,
    valueShadows: createGlow("#FF8A1E", 6, 0.5),
    accent: AMBER,
  }),
  drawPage,
  drawEmblem: () => [
    rotateNodes(createPoint(30, 30), 40, [
      fillPathWithHoles(
        `M30 0C40 10 41 26 38 42H22C19 26 20 10 30 0Z${createCirclePath(createPoint(30, 20), 4.2)}`,
        WHITE,
      ),
      fillPath(
        "M19.5 28L12 40V49L20.5 43ZM40.5 28L48 40V49L39.5 43ZM25 45H35Q35 54 30 62 25 54 25 45Z",
        LOCK_SECONDARY_COLOUR,
      ),
    ]),
  ],
  drawWallpaper: (bounds) =>
    drawRange(bounds, createRect(34, 180, 128, 227), "today"),
});
