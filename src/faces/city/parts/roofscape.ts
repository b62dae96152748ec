import { interpolate } from "../../primitives/geometry";
import { fillPath, strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { markEmissive } from "../scene/grading";
import { LAMPLIGHT } from "./architecture";
import { applyHaze, shadeColour, SNOW } from "./shading";

export interface RoofscapeStyle {
  wallColours: Colour[];
  roofColour: Colour;
  /** The roof's height as a share of the house's width. */
  roofPitch: number;
}

export interface RoofscapeRow {
  /** The ends of the line that the eaves follow. */
  from: Point;
  to: Point;
  houseWidth: number;
  wallHeight: number;
  haze?: number;
}

interface House {
  x: number;
  y: number;
  width: number;
  height: number;
}

function layOutHouses({
  from,
  to,
  houseWidth,
  wallHeight,
}: RoofscapeRow): House[] {
  const random = createRandom(from.x * 7 + from.y * 53);
  const houses: House[] = [];
  for (let x = from.x; x < to.x;) {
    const width = Math.round(houseWidth * random(0.75, 1.3));
    const rise = houseWidth * random(-0.2, 0.2);
    const y = interpolate(from.y, to.y, (x - from.x) / (to.x - from.x));
    houses.push({
      x,
      y: Math.round(y - rise),
      width,
      height: Math.round(wallHeight + rise),
    });
    x += width;
  }
  return houses;
}

/** Returns a vertical line for each column of windows. A dash pattern cuts it into storeys. */
function listWindowColumns(
  { x, y, width, height }: House,
  spacing: number,
): string[] {
  const count = Math.max(1, Math.round((width * 0.72) / spacing));
  return Array.from(
    { length: count },
    (_, index) =>
      formatPath`M${x + (width * 0.74 * (index + 0.5)) / count} ${y + spacing * 0.55}v${height - spacing}`,
  );
}

/** A row of old-town houses with hipped roofs. Overlap several rows to fill a hillside. */
export function drawRoofscape(
  row: RoofscapeRow,
  { wallColours, roofColour, roofPitch }: RoofscapeStyle,
  { isSnowy }: ArtContext,
): SceneNode[] {
  const houses = layOutHouses(row);
  const fade = (colour: Colour) => applyHaze(colour, row.haze ?? 0);
  const joinPaths = (createPath: (house: House) => string) =>
    houses.map(createPath).join("");
  const roof = fade(isSnowy ? SNOW : roofColour);
  const spacing = 1.4 + row.houseWidth * 0.14;
  const windowColumns = houses.flatMap((house) =>
    listWindowColumns(house, spacing),
  );
  const [paneHeight, gap] = [spacing * 0.62, spacing * 0.68];
  return [
    ...wallColours.map((colour, colourIndex) =>
      fillPath(
        houses
          .filter(
            (_, index) =>
              (index + Math.round(row.from.y)) % wallColours.length ===
              colourIndex,
          )
          .map(
            ({ x, y, width, height }) =>
              formatPath`M${x} ${y}h${width}v${height}H${x}Z`,
          )
          .join(""),
        fade(colour),
      ),
    ),
    fillPath(
      joinPaths(
        ({ x, y, width, height }) =>
          formatPath`M${x} ${y}h${width}v${height}h${-width * 0.26}V${y + spacing * 0.25}H${x}Z`,
      ),
      fade(shadeColour(wallColours[0], 0.8)) + "48",
    ),
    strokePath(windowColumns.join(""), fade("#56566A"), spacing * 0.36, {
      dash: [paneHeight, gap],
    }),
    markEmissive([
      strokePath(
        windowColumns.filter((_, index) => index % 5 === 0).join(""),
        LAMPLIGHT,
        spacing * 0.36,
        { dash: [paneHeight, gap * 2 + paneHeight] },
      ),
      strokePath(
        windowColumns.filter((_, index) => index % 3 === 1).join(""),
        "#F5B65E",
        spacing * 0.36,
        { dash: [0, paneHeight + gap, paneHeight, gap] },
      ),
    ]),
    fillPath(
      joinPaths(
        ({ x, y, width }) =>
          formatPath`M${x - 0.5} ${y}l${width * 0.2} ${-width * roofPitch}h${width * 0.12}v-1.4h1v1.4H${x + width * 0.76}L${x + width + 0.5} ${y}Z`,
      ),
      roof,
    ),
    fillPath(
      joinPaths(
        ({ x, y, width }) =>
          formatPath`M${x + width * 0.72} ${y}l${width * 0.04} ${-width * roofPitch}L${x + width + 0.5} ${y}Z`,
      ),
      shadeColour(roof, 0.24),
    ),
  ];
}
