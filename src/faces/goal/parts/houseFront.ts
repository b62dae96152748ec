/** A brick terrace, drawn upwards from the pavement at y = 0. One house is HOUSE_WIDTH wide and 100 tall. */
import { darkenColour, lightenColour } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getRectPoint,
  insetRect,
  offsetRect,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createDropShadows, drawLightPool } from "../../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createCirclePath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import { drawSpeckles } from "../../primitives/textures";
import type { Colour, Rect, SceneNode } from "../../scene";

const HOUSE_WIDTH = 132;
const TRIM = "#F7F1E3";
const DOOR_COLOURS = ["#F0B429", "#1F6B72", "#B3362B"];
const BRICK_COLOURS = ["#A9573D", "#BC7A55", "#96493A"];

function drawSashWindow(frame: Rect): SceneNode[] {
  const { x, y, width, height } = frame;
  const curtains = formatPath`M${x} ${y}h${width * 0.36}q0 ${height * 0.5} ${-width * 0.24} ${height * 0.68}V${y + height}H${x}ZM${x + width} ${y}h${-width * 0.36}q0 ${height * 0.5} ${width * 0.24} ${height * 0.68}V${y + height}H${x + width}Z`;
  return [
    fillRect(insetRect(frame, -2), TRIM),
    fillRect(frame, createVerticalGradient(frame, ["#F6B95A", "#FFE7A8"])),
    fillPath(curtains, "#C9713E90"),
    strokePath(
      formatPath`M${x} ${y + height / 2}h${width}M${x + width / 3} ${y}v${height}M${x + (2 * width) / 3} ${y}v${height}`,
      TRIM,
      1.1,
    ),
    fillRect(createRect(x - 4, y - 6.5, width + 8, 4.5), "#DCCDB0"),
    fillRect(
      createRect(x - 4, y + height + 1, width + 8, 3),
      TRIM,
      0,
      createDropShadows(1, 0.5),
    ),
  ];
}

function drawFrontDoor(colour: Colour): SceneNode[] {
  const door = createRect(14, -58, 26, 53);
  return [
    fillPath(
      createRectPath(createRect(10, -77, 34, 72), [17, 17, 0, 0]),
      TRIM,
      createDropShadows(0.8, 0.4),
    ),
    fillPath("M14-60a13 13 0 0 1 26 0Z", "#FFDF94"),
    strokePath("M27-60V-73M27-60l-9-9M27-60l9-9", TRIM, 1),
    fillRect(
      door,
      createDiagonalGradient(door, [
        lightenColour(colour, 0.1),
        darkenColour(colour, 0.2),
      ]),
    ),
    strokePath(
      "M17.5-54h7.5v19h-7.5ZM29-54h7.5v19H29ZM17.5-25h7.5v16h-7.5ZM29-25h7.5v16H29Z",
      "#00000045",
      0.8,
    ),
    fillPath(
      `M22.5-31.5h9v2.8h-9Z${createCirclePath(createPoint(37.5, -30), 1.3)}`,
      "#4A3410",
    ),
    fillRect(
      createRect(7, -5, 40, 5),
      createVerticalGradient(createRect(0, -5, 1, 5), ["#E5DECD", "#9E9788"]),
    ),
    drawLightPool(createPoint(54, -60), 24, "#FFDF94", 0.6),
    {
      ...strokePath("M50.5-64h7l-1.4 8h-4.2ZM54-67l3.5 3h-7Z", "#22252B", 0.9),
      fill: "#FFF0BE",
    },
  ];
}

function drawWindowBox(): SceneNode[] {
  const foliage = createRect(68, -36, 46, 5);
  return [
    drawSpeckles(foliage, {
      colour: "#3F7040",
      count: 46,
      width: 4.2,
      seed: 2,
    }),
    drawSpeckles(offsetRect(foliage, 0, -1.5), {
      colour: "#FF8FA3",
      count: 18,
      width: 2.3,
      seed: 5,
    }),
    fillRect(createRect(67, -31, 48, 5), "#2B3138", 1),
  ];
}

function drawHouse(index: number): SceneNode {
  const wall = createRect(0, -220, HOUSE_WIDTH, 220);
  const colourIndex = (index + 30) % 3;
  const random = createRandom(index + 9);
  const courses = createRange(44)
    .map(
      (row) =>
        formatPath`M${-(row % 2) * 6} ${-2.5 - row * 5}h${HOUSE_WIDTH + 6}`,
    )
    .join("");
  const darkBricks = createRange(50)
    .map(() => {
      const row = Math.floor(random(0, 44));
      return formatPath`M${Math.floor(random(1, 10)) * 12 - (row % 2) * 6} ${-2.5 - row * 5}h11.3`;
    })
    .join("");
  return translateNodes(createPoint(index * HOUSE_WIDTH, 0), [
    clipNodes(createRectPath(insetRect(wall, -0.3)), [
      fillRect(insetRect(wall, -1), "#C9A98E"),
      strokePath(courses, BRICK_COLOURS[colourIndex], 4.4, {
        dash: [11.3, 0.7],
      }),
      strokePath(darkBricks, "#3A140A30", 4.4),
    ]),
    fillRect(
      createRect(0, -92, HOUSE_WIDTH, 4),
      "#DCCDB0",
      0,
      createDropShadows(0.8, 0.4),
    ),
    fillRect(createRect(HOUSE_WIDTH - 5, -220, 3, 220), "#2B3138"),
    ...drawFrontDoor(DOOR_COLOURS[colourIndex]),
    ...[
      createRect(71, -72, 40, 40),
      createRect(76, -152, 30, 42),
      createRect(12, -152, 30, 42),
    ].flatMap(drawSashWindow),
    ...drawWindowBox(),
  ]);
}

/** Fills the width of `frame` with houses that stand on its bottom edge, `scale` units to one of theirs. */
export function drawTerrace(frame: Rect, scale: number): SceneNode {
  const houseCount = Math.ceil(frame.width / (HOUSE_WIDTH * scale));
  return translateNodes(
    getRectPoint(frame, 0, 1),
    createRange(houseCount).map(drawHouse),
    scale,
  );
}
