import { lightenColour } from "../../primitives/colours";
import {
  createPoint,
  interpolate,
  offsetPoint,
} from "../../primitives/geometry";
import { clipNodes, fillPath, strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { shadeColour } from "./shading";

export interface BridgeEnd {
  x: number;
  /** The top of the parapet. */
  deckY: number;
  waterY: number;
}

/** A bridge in perspective: everything scales with the distance from its deck to the water. */
export interface ArchBridge {
  left: BridgeEnd;
  right: BridgeEnd;
  /** Ascending, and including both ends. */
  pierPositions: number[];
  colour: Colour;
  pierColour: Colour;
}

/** Returns the point on the parapet at `x`, and its height above the water. */
export function getBridgeSection(
  { left, right }: ArchBridge,
  x: number,
): { top: Point; height: number } {
  const fraction = (x - left.x) / (right.x - left.x);
  const deckY = interpolate(left.deckY, right.deckY, fraction);
  return {
    top: createPoint(x, deckY),
    height: interpolate(left.waterY, right.waterY, fraction) - deckY,
  };
}

function listArches(
  bridge: ArchBridge,
  shift: number,
): { start: Point; curve: string }[] {
  const piers = bridge.pierPositions.map((x) => getBridgeSection(bridge, x));
  const rise = 0.88 - shift / 3;
  return piers.slice(1).map(({ top, height }, index) => {
    const previous = piers[index];
    const start = offsetPoint(
      previous.top,
      previous.height * 0.14,
      previous.height,
    );
    const end = offsetPoint(top, -height * (0.14 + shift), height);
    return {
      start,
      curve: formatPath`C${offsetPoint(start, 0, -previous.height * rise)} ${offsetPoint(end, 0, -height * rise)} ${end}`,
    };
  });
}

/** Returns the edges of the arches as open curves. */
export function createBridgeArchPath(bridge: ArchBridge): string {
  return listArches(bridge, 0)
    .map(({ start, curve }) => formatPath`M${start}${curve}`)
    .join("");
}

export function drawArchBridge(bridge: ArchBridge): SceneNode[] {
  const { colour, pierColour } = bridge;
  const piers = bridge.pierPositions.map((x) => getBridgeSection(bridge, x));
  const [first, last] = [piers[0], piers[piers.length - 1]];
  const createBandPath = (from: number, to: number) =>
    formatPath`M${offsetPoint(first.top, 0, first.height * from)}L${offsetPoint(last.top, 0, last.height * from)}v${last.height * (to - from)}L${offsetPoint(first.top, 0, first.height * to)}Z`;
  /** `shift` moves each arch's right foot to the left, which reveals the vault. */
  const createWallPath = (shift: number) =>
    formatPath`M${last.top}L${first.top}v${first.height}` +
    listArches(bridge, shift)
      .map(({ start, curve }) => formatPath`L${start}${curve}`)
      .join("") +
    formatPath`H${last.top.x}Z`;
  const archPath = createBridgeArchPath(bridge);
  const wall = createWallPath(0);
  const createPierPath = (from: number) =>
    piers
      .map(
        ({ top, height }) =>
          formatPath`M${offsetPoint(top, height * from, -height * 0.04)}H${top.x + height * 0.1}v${height * 0.62}l${height * 0.06} ${height * 0.1}v${height * 0.36}H${top.x + height * from * 1.6}v${-height * 0.36}L${offsetPoint(top, height * from, height * 0.58)}Z`,
      )
      .join("");
  return [
    fillPath(createBandPath(0.98, 1.3), "#16284030"),
    fillPath(archPath, "#16284066"),
    fillPath(createWallPath(0.26), shadeColour(colour, 0.62)),
    fillPath(wall, colour),
    clipNodes(wall, [
      strokePath(
        [0.4, 0.52, 0.64, 0.76, 0.88]
          .map((depth) => createBandPath(depth, depth))
          .join(""),
        shadeColour(colour, 0.16),
        0.4,
      ),
      strokePath(archPath, lightenColour(colour, 0.3), 2.6),
    ]),
    fillPath(createBandPath(0.17, 0.24), shadeColour(colour, 0.36)),
    fillPath(
      createBandPath(0, 0.04) + createBandPath(0.14, 0.18),
      lightenColour(colour, 0.35),
    ),
    fillPath(createPierPath(-0.1), pierColour),
    fillPath(createPierPath(0.02), shadeColour(pierColour)),
  ];
}
