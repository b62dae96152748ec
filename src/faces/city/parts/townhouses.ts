/** Plastered and brick town houses with white-framed windows. */
import {
  createPoint,
  createRange,
  createRect,
} from "../../primitives/geometry";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath, roundCoordinate } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { markEmissive } from "../scene/grading";
import { LAMPLIGHT } from "./architecture";
import { CAST_SHADOW } from "./monuments";
import { createCornerShading, shadeColour, SNOW } from "./shading";

export type TownhouseRoof = "dormered" | "gable" | "scrolled" | "parapet";

export type Townhouse = [
  width: number,
  height: number,
  roof: TownhouseRoof,
  colour: Colour,
];

export interface TerraceStyle {
  roofColour: Colour;
  /** The width of one column of windows. */
  bayWidth: number;
  storeyHeight: number;
}

const TRIM = "#FBF6EA";
const GLASS = "#36495E";

/** Each column of windows is one dashed line, which keeps the path data short. */
export function drawSashWindows(
  frame: Rect,
  columns: number,
  rows: number,
): SceneNode[] {
  const bayWidth = frame.width / columns;
  const storeyHeight = roundCoordinate(frame.height / rows);
  const paneWidth = roundCoordinate(bayWidth * 0.44);
  const paneHeight = storeyHeight * 0.56;
  const border = bayWidth * 0.08;
  const random = createRandom(frame.x * 17 + frame.height);
  const xPositions = createRange(columns).map(
    (index) => frame.x + bayWidth * (index + 0.5),
  );
  const strokeColumns = (
    colour: Colour,
    width: number,
    offset: number,
    length: number,
  ) =>
    strokePath(
      xPositions
        .map(
          (x) =>
            formatPath`M${x} ${frame.y + offset}v${storeyHeight * (rows - 1) + length}`,
        )
        .join(""),
      colour,
      roundCoordinate(width),
      { dash: [length, storeyHeight - length].map(roundCoordinate) },
    );
  const litPanes = xPositions.flatMap((x) =>
    createRange(rows)
      .filter(() => random() < 0.55)
      .map(
        (row) =>
          formatPath`M${x} ${frame.y + row * storeyHeight}v${paneHeight}`,
      ),
  );
  return [
    strokeColumns(
      TRIM,
      paneWidth + 2 * border,
      -border,
      paneHeight + 2 * border,
    ),
    strokeColumns(GLASS, paneWidth, 0, paneHeight),
    markEmissive([strokePath(litPanes.join(""), LAMPLIGHT, paneWidth)]),
    strokeColumns(TRIM, border * 0.7, 0, paneHeight),
    strokeColumns(TRIM, paneWidth, paneHeight * 0.38, border * 0.7),
  ];
}

/** Draws `count` windows, 5 units apart, centred on a roof that is 20 units wide. */
function drawAtticWindows(count: number, y: number): SceneNode[] {
  const createPanePath = (width: number) =>
    createRange(count)
      .map(
        (index) =>
          formatPath`M${10 + 5 * (index - (count - 1) / 2) - width / 2} ${y}h${width}`,
      )
      .join("");
  return [
    strokePath(createPanePath(3), TRIM, 3.6),
    strokePath(createPanePath(1.8), GLASS, 2.4),
  ];
}

function drawRoof(
  { x, y, width }: Rect,
  [, , roof, colour]: Townhouse,
  style: TerraceStyle,
  { isSnowy }: ArtContext,
): SceneNode[] {
  const roofColour = isSnowy ? SNOW : style.roofColour;
  const unit = width / 20;
  const drawGable = (outline: string) => [
    fillPath("M0 0v-6h20v6Z", shadeColour(roofColour, 0.2)),
    fillPath(`${outline}v1H0Z`, colour),
    strokePath(outline, isSnowy ? SNOW : TRIM, isSnowy ? 1.5 : 0.8),
    ...drawAtticWindows(2, -2.6),
    strokePath("M10-7.6h.01", GLASS, 1.8, ROUND_STROKE),
  ];
  const drawers: Record<TownhouseRoof, () => SceneNode[]> = {
    dormered: () => [
      strokePath("M4-12v4M16-11.5v4", "#8A5646", 1.8),
      fillPath("M-.4 0 1.4-9h17.2l1.8 9Z", roofColour),
      strokePath("M1-7h18M.6-5h18.8M.2-2.6h19.6", CAST_SHADOW, 0.25),
      ...drawAtticWindows(3, -3.4),
      strokePath("M-.4 0h20.8", TRIM, 0.9),
    ],
    gable: () => drawGable("M0 0 10-12.5 20 0"),
    scrolled: () =>
      drawGable(
        "M0 0v-2q3 0 3-4.4q3 0 3-4.6q2 0 2-3l2-2 2 2q0 3 2 3q0 4.6 3 4.6q0 4.4 3 4.4V0",
      ),
    parapet: () => [
      fillPath("M1 0l2-3h15l1 3Z", roofColour),
      fillPath("M0 0v-4.6h5V0Z", shadeColour(colour, 0.2)),
      strokePath("M.5-5.3h4.4", "#D9915A", 1.4, { dash: [0.7, 0.4] }),
      strokePath("M0 0h20", "#D9D2C2", 1),
    ],
  };
  return [translateNodes(createPoint(x, y), drawers[roof](), unit)];
}

/** Draws `houses` side by side, rightwards from `base`. */
export function drawTerrace(
  base: Point,
  houses: Townhouse[],
  style: TerraceStyle,
  context: ArtContext,
): SceneNode[] {
  let x = base.x;
  return houses.flatMap((house) => {
    const [width, height, , colour] = house;
    const wall = createRect(x, base.y - height, width, height);
    x += width;
    return [
      fillRect(wall, createCornerShading(colour, x - 1.2)),
      ...drawSashWindows(
        createRect(
          wall.x + 1,
          wall.y + style.storeyHeight * 0.3,
          width - 3,
          height - 2,
        ),
        Math.round(width / style.bayWidth),
        Math.round(height / style.storeyHeight),
      ),
      ...drawRoof(wall, house, style, context),
    ];
  });
}
