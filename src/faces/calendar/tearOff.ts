/** Tear-Off: a day pad with a red binding, torn stubs and a lifting corner, hung on a teal wall. */
import { getWeekday } from "../../core/time/calendarDate";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  interpolate,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createLinearGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows, createShadow } from "../primitives/lighting";
import { drawScrew, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillPathWithHoles,
  fillRect,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  drawMatteGround,
  drawSurfaceGrain,
  splitPage,
} from "../primitives/page";
import {
  drawFitted,
  drawFittedText,
  trimRect,
} from "../primitives/pageRegions";
import {
  createCirclePath,
  createPolygonPath,
  createRectPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";

const RED = "#C0291F";
const INK = "#1C1B1A";
const PAD_WIDTH = 120;
const PAD_HEIGHT = 128;
const TOP_SHEET = "M0 20H120V102L98 124H0Z";

function createTornEdgePath(
  y: number,
  fromX: number,
  toX: number,
  seed: number,
): string {
  const random = createRandom(seed);
  const points = createRange(25).map((index) =>
    createPoint(
      interpolate(fromX, toX, index / 24),
      y + random(-1.3, 1.3) + 2 * Math.sin(index / 4 + seed),
    ),
  );
  return createPolygonPath([
    createPoint(fromX, 10),
    ...points,
    createPoint(toX, 10),
  ]);
}

function drawPadBlock(): SceneNode[] {
  return [
    fillRect(
      createRect(0, 4, 122, 124),
      "#B9B09C",
      1.5,
      createDropShadows(5, 0.55, "#021416"),
    ),
    ...createRange(4).map((index) =>
      fillRect(
        createRect(0, 4, 121.6 - index * 0.5, 123.4 - index),
        index % 2 ? "#CFC7B4" : "#F5F0E3",
        1,
      ),
    ),
    fillRect(createRect(0, 20, 120, 104), "#ECE6D6"),
    fillPath(
      TOP_SHEET,
      createDiagonalGradient(createRect(0, 20, 120, 104), [
        "#FFFEF8",
        "#F3EEDF",
      ]),
      [createShadow("#00000055", 5, 1, 1.5)],
    ),
    ...drawSurfaceGrain(createRect(0, 20, 118, 100), 0.7),
  ];
}

function drawCurl(): SceneNode {
  return fillPath(
    "M120 102C116 106 108 106 101 103 104 111 103 119 98 124 108 119 116 111 120 102Z",
    createLinearGradient(createPoint(101, 103), createPoint(111, 115), [
      "#FFFFFF",
      [0.55, "#F1EBDC"],
      "#B5AC97",
    ]),
    [createShadow("#00000055", 3, -0.6, 0.8)],
  );
}

function drawBinding(): SceneNode[] {
  const binding = createRect(-1.5, 0, 124, 21);
  const stubShadow = [createShadow("#00000050", 1.6, 0.2, 0.9)];
  return [
    fillPath(createTornEdgePath(27, 0, 120, 2), "#F1EBDB", stubShadow),
    fillPath(createTornEdgePath(26, 0, 74, 7), "#FFFEF9", stubShadow),
    fillPath(createTornEdgePath(24.5, 52, 120, 11), "#FAF6EA", stubShadow),
    fillRect(
      binding,
      createVerticalGradient(binding, [
        "#EE6350",
        [0.18, "#CC3124"],
        [0.8, "#B0231A"],
        "#7C140E",
      ]),
      2.5,
      [createShadow("#00000070", 2.5, 0.3, 1.4)],
    ),
    ...[9, 112].flatMap((x) =>
      drawScrew(createPoint(x, 10.5), 3.4, METALS.brass, x),
    ),
  ];
}

function drawPad({
  dayText,
  weekdayName,
  monthName,
  date,
}: CalendarText): SceneNode[] {
  return [
    ...drawPadBlock(),
    drawFittedText(dayText, createRect(10, 38, 100, 60), {
      font: "Anton-Regular",
      fill: getWeekday(date) === 7 ? RED : INK,
    }),
    drawText(weekdayName.toUpperCase(), createRect(20, 106, 78, 10), {
      font: "Oswald-Medium",
      size: 12.5,
      letterSpacing: 1,
      fill: RED,
    }),
    strokePath("M9 66h14M9 69h14M97 66h14M97 69h14", RED, 0.7),
    drawCurl(),
    ...drawBinding(),
    drawText(monthName.toUpperCase(), createRect(17, 5, 87, 11), {
      font: "Oswald-Medium",
      size: 12.5,
      letterSpacing: 2,
      fill: "#FFF6E2",
    }),
  ];
}

function drawWall(bounds: Rect): SceneNode[] {
  const stripes = createRange(Math.ceil(bounds.width / 18))
    .map((index) =>
      createRectPath(
        createRect(bounds.x + 4 + index * 18, bounds.y, 9, bounds.height),
      ),
    )
    .join("");
  return [
    ...drawMatteGround(bounds, "#1C6668", "#0B373C"),
    fillPath(stripes, "#FFFFFF07"),
  ];
}

/** Torn sheets flutter down the wall. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const sheets = [
    [8, 196, -22],
    [116, 226, 17],
    [36, 282, 8],
    [122, 330, -14],
    [-8, 362, 26],
    [70, 386, -5],
  ];
  return [
    ...drawWall(bounds),
    ...sheets.map(([x, y, degrees], index) =>
      rotateNodes(createPoint(x + 36, y + 36), degrees, [
        translateNodes(
          createPoint(x, y),
          [
            fillPath(
              TOP_SHEET,
              createDiagonalGradient(createRect(0, 0, 120, 124), [
                "#FFFEF8",
                "#E4DDCA",
              ]),
              createDropShadows(8, 0.4, "#021416"),
            ),
            strokePath("M0 20H120", "#FFFEF8", 3, { dash: [3, 2] }),
            fillCircle(createPoint(60, 66), 24, index % 3 === 2 ? RED : INK),
            strokePath(
              "M12 64h14M12 68h14M94 64h14M94 68h14M36 105h48",
              RED,
              1.4,
            ),
            drawCurl(),
          ],
          0.6,
        ),
      ]),
    ),
  ];
}

export const tearOffFace = defineCalendarFace({
  background: "#135054",
  getRegions: (page) =>
    splitPage(page, { small: 0.79, wide: 0.45, large: 0.62, tall: 0.55 }),
  drawPage: (page) => [
    ...drawWall(page.frame),
    drawFitted(
      trimRect(
        page.art,
        page.layout === "small" ? 9 : 13,
        12,
        page.layout === "wide" ? 15 : 5,
        12,
      ),
      PAD_WIDTH,
      PAD_HEIGHT,
      drawPad(page),
    ),
  ],
  getListStyle: () => ({
    titleFont: "Inter-Medium",
    titleSize: 13.5,
    captionFont: "Oswald-Medium",
    gridFont: "Oswald-Medium",
    ink: "#FBF5E6",
    accent: "#FFCF8A",
    singleAlign: "center",
    ruleColour: "#FFFFFF2E",
  }),
  drawEmblem: ({ dayText }) => [
    fillPathWithHoles(
      `M6 1H54V12L50 14 45 11.5 39 14 33 12 27 14.5 20 12 13 14 6 12Z${createCirclePath(createPoint(13, 6), 2)}${createCirclePath(createPoint(47, 6), 2)}`,
      WHITE,
    ),
    fillPath("M6 17H54V48L43 59H6Z", "#FFFFFF33"),
    fillPath("M54 48H43V59Z", WHITE),
    drawFittedText(dayText, createRect(9, 22, 38, 28), {
      font: "Anton-Regular",
      fill: WHITE,
    }),
  ],
  drawWallpaper,
});
