import { createRange } from "../../primitives/geometry";
import { fillPath, translateNodes } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";

const CLOTHING_COLOURS = [
  "#D6452F",
  "#27507F",
  "#F0B93A",
  "#F4EFE4",
  "#2E7D6B",
  "#8A3F6B",
];
const HEAD_PATH = "M-.8-9.2a.8.85 0 1 1 1.6 0a.8.85 0 1 1-1.6 0";

/** A walking person with their feet at `base`. The coat is long in autumn and winter. */
function drawFigure(
  base: Point,
  height: number,
  colour: Colour,
  { season }: ArtContext,
): SceneNode {
  const hasLongCoat = season === "autumn" || season === "winter";
  return translateNodes(
    base,
    [
      fillPath(`M-1-5h2l.6 5h-.8L0-3.6-.9 0h-.8Z${HEAD_PATH}`, "#33303C"),
      fillPath(
        hasLongCoat
          ? "M-1.2-7.8q1.2-.9 2.4 0l.6 5.2h-3.6Z"
          : "M-1.2-7.8q1.2-.9 2.4 0l.3 3.4h-3Z",
        colour,
      ),
    ],
    height / 10,
  );
}

/** People in varied clothes, one at each of `xPositions`, standing on `groundY`. */
export function drawFigures(
  xPositions: number[],
  groundY: number,
  height: number,
  context: ArtContext,
): SceneNode[] {
  return xPositions.map((x, index) =>
    drawFigure(
      { x, y: groundY },
      height * (index % 2 === 0 ? 1 : 0.9),
      CLOTHING_COLOURS[index % CLOTHING_COLOURS.length],
      context,
    ),
  );
}

/** A statue on a plinth. `height` includes the plinth. */
export function drawStatue(
  base: Point,
  height: number,
  colour: Colour,
  plinthColour = colour,
): SceneNode {
  return translateNodes(
    base,
    [
      fillPath("M-1.9 0v-.7h.4v-2h-.3v-.6h3.6v.6h-.3v2h.4V0Z", plinthColour),
      fillPath(
        `M-1.3-3.3q.5-2 .2-3.2L-2.2-8.6l.4-.3 1 1.1q.8-.9 1.7 0l.7 1.9-.6.4.3 2.2Z${HEAD_PATH}`,
        colour,
      ),
    ],
    height / 10,
  );
}

/** A flock in flight, scattered over `area`. Birds are part of the land, so they darken at night. */
export function drawBirds(
  area: Rect,
  count: number,
  colour: Colour = "#34405A",
  wingspan = 5,
): SceneNode {
  const random = createRandom(area.x * 13 + area.y);
  const paths = createRange(count).map((index) => {
    const x = area.x + (area.width * (index + random())) / count;
    const y = area.y + random(0, area.height);
    const span = (wingspan / 2) * random(0.65, 1.1);
    const lift = span * random(0.15, 0.6);
    return formatPath`M${x - span} ${y - lift}Q${x - span * 0.3} ${y - span * 0.65} ${x} ${y - span * 0.12}Q${x + span * 0.3} ${y - span * 0.75} ${x + span} ${y - lift * 1.2}Q${x + span * 0.35} ${y - span * 0.4} ${x} ${y + span * 0.2}Q${x - span * 0.35} ${y - span * 0.3} ${x - span} ${y - lift}Z`;
  });
  return fillPath(paths.join(""), colour);
}
