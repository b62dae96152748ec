/** Checks that a face's scenes keep the contract in src/faces/scene.ts. */
import { MINUTE_MS } from "../../src/core/time/constants";
import { createFaceInput } from "../../src/faces/createFaceInput";
import type { Face } from "../../src/faces/defineFace";
import { getSurfaceVariant } from "../../src/faces/getSurfaceVariant";
import {
  createRect,
  getBottom,
  getCenter,
  getRight,
  insetRect,
} from "../../src/faces/primitives/geometry";
import type {
  Layer,
  Point,
  Rect,
  Scene,
  SceneNode,
  Size,
  Variant,
} from "../../src/faces/scene";
import type { Design } from "../../src/models/Design";
import type { Surface } from "../../src/models/Surface";
import { SURFACE_SIZES } from "../../src/models/Surface";
import { CIRCULAR_LOCK_SIZE, PHONE_SIZE } from "./renderSample";
import type { SampleOptions } from "./sampleSnapshot";
import { createSampleSnapshot, SAMPLE_STATES } from "./sampleSnapshot";

export interface Shape {
  surface: Surface;
  size: Size;
  variant: Variant;
}

const EDGE_TIMESTAMPS = [
  "2027-07-15T10:09:00Z",
  "2027-07-15T22:09:00Z",
  "2027-01-01T00:00:00Z",
  "2028-02-29T12:59:00Z",
  "2027-09-29T23:58:00Z",
  "2027-05-31T01:11:00Z",
  "2028-05-31T06:30:00Z",
];
const COLOUR_PATTERN = /^#([0-9a-f]{6}|[0-9a-f]{8})$/i;

/** Returns every surface of `design`, the extremes of a resizable widget, and the wallpaper. */
export function listShapes(design: Design): Shape[] {
  const extraSizes: [Surface, Size][] = [
    ["lock", CIRCULAR_LOCK_SIZE],
    ["desk", PHONE_SIZE],
    ["widget_s", { width: 130, height: 260 }],
    ["widget_m", { width: 400, height: 100 }],
  ];
  const standardSizes = design.surfaces.map((surface): [Surface, Size] => [
    surface,
    SURFACE_SIZES[surface],
  ]);
  return [
    ...[...standardSizes, ...extraSizes]
      .filter(([surface]) => design.surfaces.includes(surface))
      .map(([surface, size]) => ({
        surface,
        size,
        variant: getSurfaceVariant(surface),
      })),
    { surface: design.surfaces[0], size: PHONE_SIZE, variant: "wallpaper" },
  ];
}

/** Returns each edge time under two opposite sets of options. */
export function listEdgeSamples(): SampleOptions[] {
  return EDGE_TIMESTAMPS.flatMap((timestamp, index) =>
    [0, 1].map((parity) => ({
      nowMs: Date.parse(timestamp),
      timeZone: "UTC",
      hour24: parity === 0,
      showSeconds: (index + parity) % 2 === 0,
      state: SAMPLE_STATES[(index + 2 * parity) % SAMPLE_STATES.length],
    })),
  );
}

function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return (
    x >= rect.x && x <= getRight(rect) && y >= rect.y && y <= getBottom(rect)
  );
}

/** Returns the anchor of each unclipped text node, in the coordinates of `nodes`. */
function listTextAnchors(nodes: SceneNode[]): (Point & { text: string })[] {
  return nodes.flatMap((node) => {
    if (node.type === "text" && node.text.trim()) {
      const center = getCenter(node.frame);
      const x = {
        left: node.frame.x,
        center: center.x,
        right: getRight(node.frame),
      }[node.align ?? "center"];
      return [{ x, y: center.y, text: node.text }];
    }
    if (node.type !== "group" || node.clip) {
      return [];
    }
    const [a, b, c, d, tx, ty] = node.transform ?? [1, 0, 0, 1, 0, 0];
    return listTextAnchors(node.children).map(({ x, y, text }) => ({
      x: a * x + c * y + tx,
      y: b * x + d * y + ty,
      text,
    }));
  });
}

function findValueProblem(json: string): string | undefined {
  // JSON.stringify writes NaN and Infinity as null.
  const invalidValue = /.{0,40}(NaN|Infinity|undefined|[:,[]null).{0,20}/;
  if (/NaN|Infinity|undefined|[:,[]null/.test(json)) {
    return `has an invalid value in ${invalidValue.exec(json)?.[0]}`;
  }
  const colours = [
    ...json.matchAll(
      /"(?:fill|paint|colour)":"([^"]*)"|\[[\d.e-]+,"([^"]*)"\]/g,
    ),
  ].map((match) => match[1] ?? match[2]);
  const invalidColour = colours.find((colour) => !COLOUR_PATTERN.test(colour));
  return invalidColour === undefined
    ? undefined
    : `has the invalid colour "${invalidColour}"`;
}

function findPlacementProblem(layer: Layer, size: Size): string | undefined {
  if (!(layer.frame.width > 0 && layer.frame.height > 0)) {
    return "has an empty frame";
  }
  const anchor = layer.rotation
    ? undefined
    : getCenter(layer.clip ?? layer.frame);
  if (
    anchor &&
    !containsPoint(createRect(0, 0, size.width, size.height), anchor)
  ) {
    return "is outside the scene";
  }
  return findValueProblem(JSON.stringify(layer));
}

function findNodeProblem(
  layer: Layer,
  nodes: SceneNode[],
  json: string,
): string | undefined {
  const localFrame = insetRect({ ...layer.frame, x: 0, y: 0 }, -1);
  const strayText = listTextAnchors(nodes).find(
    (anchor) => !containsPoint(localFrame, anchor),
  );
  return strayText
    ? `draws "${strayText.text}" outside its frame`
    : findValueProblem(json);
}

export function createSampleScene(
  face: Face,
  design: Design,
  shape: Shape,
  sample: SampleOptions,
  minuteOffset = 0,
): Scene {
  const snapshot = createSampleSnapshot(design.id, sample);
  const input = createFaceInput(
    snapshot,
    shape.surface,
    sample.nowMs + minuteOffset * MINUTE_MS,
    sample.timeZone,
  );
  return face(input, shape.size, shape.variant);
}

/** Returns a description of each invalid layer, and of each key that stands for two different drawings. */
export function findSceneProblems(
  face: Face,
  design: Design,
  shape: Shape,
  samples: SampleOptions[],
): string[] {
  const problems = new Set<string>();
  const drawings = new Map<string, string>();
  for (const sample of samples) {
    const scene = createSampleScene(face, design, shape, sample);
    if (shape.variant !== "lock" && !scene.layers[0]?.opaque) {
      problems.add("the first layer is not opaque");
    }
    for (const layer of scene.layers) {
      const nodes = layer.draw();
      const json = JSON.stringify(nodes);
      const knownJson = drawings.get(layer.key);
      const drawingProblem =
        knownJson === undefined
          ? findNodeProblem(layer, nodes, json)
          : knownJson !== json && "has different nodes under one key";
      const problem = findPlacementProblem(layer, shape.size) ?? drawingProblem;
      if (problem) {
        problems.add(`layer "${layer.key.split("@")[0]}" ${problem}`);
      }
      drawings.set(layer.key, json);
    }
  }
  return [...problems];
}

/** Returns a description of each way in which a clock fails to follow the minute or its options. */
export function findClockProblems(
  face: Face,
  design: Design,
  shape: Shape,
): string[] {
  if (
    shape.variant === "wallpaper" ||
    ["calendar", "goal"].includes(design.collection)
  ) {
    return [];
  }
  const [sample] = listEdgeSamples();
  const describeScene = (showSeconds: boolean, minuteOffset: number) => {
    const { layers, seconds } = createSampleScene(
      face,
      design,
      shape,
      { ...sample, showSeconds },
      minuteOffset,
    );
    return {
      signature: JSON.stringify(layers),
      seconds,
      isRotating: layers.some(({ motion }) => motion?.type === "rotate"),
    };
  };
  const withoutSeconds = describeScene(false, 0);
  const withSeconds = describeScene(true, 0);
  const needsSeconds =
    design.supportsSeconds && shape.size !== CIRCULAR_LOCK_SIZE;
  const failures = {
    "does not change from one minute to the next":
      withoutSeconds.signature === describeScene(false, 1).signature,
    "shows seconds when they are off": withoutSeconds.seconds !== undefined,
    "shows no seconds when they are on":
      needsSeconds && !withSeconds.seconds && !withSeconds.isRotating,
    "has continuous rotation in a widget":
      shape.surface !== "desk" && withSeconds.isRotating,
  };
  return Object.entries(failures).flatMap(([problem, hasFailed]) =>
    hasFailed ? [problem] : [],
  );
}
