import type {
  GroupNode,
  Paint,
  PathNode,
  Point,
  Rect,
  SceneNode,
  Shadow,
  Stroke,
} from "../scene";
import { toRadians } from "./geometry";
import { createCirclePath, createRectPath } from "./paths";

export function fillPath(
  path: string,
  fill: Paint,
  shadows?: Shadow[],
): PathNode {
  return { type: "path", path, fill, shadows };
}

/** Fills with the even-odd rule, so that inner subpaths become holes. */
export function fillPathWithHoles(
  path: string,
  fill: Paint,
  shadows?: Shadow[],
): PathNode {
  return { ...fillPath(path, fill, shadows), fillRule: "evenodd" };
}

export function fillRect(
  rect: Rect,
  fill: Paint,
  radius = 0,
  shadows?: Shadow[],
): PathNode {
  return fillPath(createRectPath(rect, radius), fill, shadows);
}

export function fillCircle(
  center: Point,
  radius: number,
  fill: Paint,
  shadows?: Shadow[],
): PathNode {
  return fillPath(createCirclePath(center, radius), fill, shadows);
}

export type StrokeOptions = Omit<Stroke, "paint" | "width"> & {
  shadows?: Shadow[];
};

export const ROUND_STROKE: StrokeOptions = { cap: "round", join: "round" };

export function strokePath(
  path: string,
  paint: Paint,
  width: number,
  options: StrokeOptions = {},
): PathNode {
  const { shadows, ...strokeOptions } = options;
  return {
    type: "path",
    path,
    stroke: { paint, width, ...strokeOptions },
    shadows,
  };
}

export function strokeCircle(
  center: Point,
  radius: number,
  paint: Paint,
  width: number,
  options?: StrokeOptions,
): PathNode {
  return strokePath(createCirclePath(center, radius), paint, width, options);
}

export function groupNodes(
  children: SceneNode[],
  options: Omit<GroupNode, "type" | "children">,
): GroupNode {
  return { type: "group", children, ...options };
}

export function clipNodes(clip: string, children: SceneNode[]): GroupNode {
  return groupNodes(children, { clip });
}

/** Scales `children` about their origin, and moves that origin to `position`. A negative `scaleX` mirrors. */
export function translateNodes(
  position: Point,
  children: SceneNode[],
  scaleX = 1,
  scaleY = Math.abs(scaleX),
): GroupNode {
  return groupNodes(children, {
    transform: [scaleX, 0, 0, scaleY, position.x, position.y],
  });
}

export function rotateNodes(
  pivot: Point,
  degrees: number,
  children: SceneNode[],
): GroupNode {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  const { x, y } = pivot;
  return groupNodes(children, {
    transform: [
      cos,
      sin,
      -sin,
      cos,
      x - x * cos + y * sin,
      y - x * sin - y * cos,
    ],
  });
}
