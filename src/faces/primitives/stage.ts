/** A stage lets a face draw in fixed units of its own, scaled to fit any size and centred in it. */
import { memoizeLatest } from "../../core/cache/memoizeLatest";
import type { FontName } from "../fonts";
import { getTabularFont } from "../getTabularFont";
import type {
  Colour,
  Layer,
  Point,
  Rect,
  SceneNode,
  SecondsText,
  Size,
} from "../scene";
import {
  createPoint,
  createRect,
  getBottom,
  getRight,
  insetRect,
  ORIGIN,
} from "./geometry";
import { translateNodes } from "./nodes";
import { roundCoordinate } from "./paths";

/** `rotation.pivot` and `clip` are in stage units. */
export type LayerOptions = Omit<Layer, "key" | "frame" | "draw">;

export interface SpriteOptions extends LayerOptions {
  /** Room around the frame for shadows and glow. */
  padding?: number;
}

export interface SecondsStyle {
  font: FontName;
  size: number;
  colour: Colour;
}

/** `key` must name every value that `draw` reads, other than the size, the variant and the frame. */
export interface Stage {
  /** The stage's own box, from (0, 0). It is always fully visible. */
  frame: Rect;
  /** The whole scene in stage units. It extends beyond `frame` on one axis. */
  bounds: Rect;
  /** Points per stage unit. */
  scale: number;
  /** An opaque layer that covers the scene. `draw` must fill `bounds`. */
  createBackground(
    key: string,
    draw: () => SceneNode[],
    options?: LayerOptions,
  ): Layer;
  /** A layer that draws in stage coordinates. Anything outside `frame` is cut off. */
  createLayer(
    key: string,
    frame: Rect,
    draw: () => SceneNode[],
    options?: LayerOptions,
  ): Layer;
  /** A layer whose one image can be shown at many positions. `draw` receives `frame` moved to (0, 0). */
  createSprite(
    key: string,
    frame: Rect,
    draw: (localFrame: Rect) => SceneNode[],
    options?: SpriteOptions,
  ): Layer;
  createSeconds(frame: Rect, style: SecondsStyle): SecondsText;
}

const ANDROID_FAMILIES: [pattern: RegExp, family: string][] = [
  [/^(Anton|Barlow|Oswald)/, "sans-serif-condensed"],
  [/^(Bodoni|Cinzel|EBGaramond|Fraunces|Zilla)/, "serif"],
  [/^(DSEG|IBMPlexMono|SpecialElite)/, "monospace"],
  [/Light$/, "sans-serif-light"],
];

const NO_OPTIONS: SpriteOptions = {};

function getAndroidFamily(font: FontName): string {
  return (
    ANDROID_FAMILIES.find(([pattern]) => pattern.test(font))?.[1] ??
    "sans-serif-medium"
  );
}

/** Grows `rect` to whole points, so that its image lands on the pixel grid. */
function snapOutwards(rect: Rect): Rect {
  const x = Math.floor(rect.x);
  const y = Math.floor(rect.y);
  return createRect(
    x,
    y,
    Math.ceil(getRight(rect)) - x,
    Math.ceil(getBottom(rect)) - y,
  );
}

function cropToSize(rect: Rect, size: Size): Rect {
  const x = Math.max(0, rect.x);
  const y = Math.max(0, rect.y);
  return createRect(
    x,
    y,
    Math.min(size.width, getRight(rect)) - x,
    Math.min(size.height, getBottom(rect)) - y,
  );
}

function buildStage(size: Size, width: number, height: number): Stage {
  const scale = Math.min(size.width / width, size.height / height);
  const origin = createPoint(
    (size.width - width * scale) / 2,
    (size.height - height * scale) / 2,
  );
  const bounds = createRect(
    -origin.x / scale,
    -origin.y / scale,
    size.width / scale,
    size.height / scale,
  );
  const stageKey = `${width}x${height}`;

  function toScenePoint({ x, y }: Point): Point {
    return createPoint(
      roundCoordinate(origin.x + x * scale),
      roundCoordinate(origin.y + y * scale),
    );
  }

  function toSceneRect(rect: Rect): Rect {
    return createRect(
      roundCoordinate(origin.x + rect.x * scale),
      roundCoordinate(origin.y + rect.y * scale),
      roundCoordinate(rect.width * scale),
      roundCoordinate(rect.height * scale),
    );
  }

  /** `drawingOrigin` is where the nodes' (0, 0) lies in the layer, in points. */
  function assembleLayer(
    key: string,
    frame: Rect,
    drawingOrigin: Point,
    draw: () => SceneNode[],
    options: LayerOptions,
  ): Layer {
    const { rotation, clip } = options;
    return {
      key: [
        key,
        stageKey,
        frame.width,
        frame.height,
        drawingOrigin.x,
        drawingOrigin.y,
      ].join("@"),
      frame,
      draw: () => [translateNodes(drawingOrigin, draw(), scale)],
      opaque: options.opaque,
      rasterScale: options.rasterScale,
      motion: options.motion,
      opacity: options.opacity,
      blendMode: options.blendMode,
      rotation: rotation && {
        degrees: roundCoordinate(rotation.degrees),
        pivot: toScenePoint(rotation.pivot),
      },
      clip: clip && toSceneRect(clip),
    };
  }

  function createLayer(
    key: string,
    frame: Rect,
    draw: () => SceneNode[],
    options: LayerOptions = NO_OPTIONS,
  ): Layer {
    const snappedFrame = snapOutwards(toSceneRect(frame));
    const sceneFrame = options.rotation
      ? snappedFrame
      : cropToSize(snappedFrame, size);
    const drawingOrigin = createPoint(
      roundCoordinate(origin.x - sceneFrame.x),
      roundCoordinate(origin.y - sceneFrame.y),
    );
    return assembleLayer(key, sceneFrame, drawingOrigin, draw, options);
  }

  return {
    frame: createRect(0, 0, width, height),
    bounds,
    scale,
    createLayer,
    createBackground: (key, draw, options) =>
      createLayer(key, bounds, draw, { ...options, opaque: true }),
    createSprite: (key, frame, draw, options = NO_OPTIONS) => {
      const { padding = 0 } = options;
      const inset = roundCoordinate(padding * scale);
      const drawLocally = () => draw({ ...frame, ...ORIGIN });
      return assembleLayer(
        key,
        toSceneRect(insetRect(frame, -padding)),
        createPoint(inset, inset),
        drawLocally,
        options,
      );
    },
    createSeconds: (frame, style) => ({
      ...style,
      frame: toSceneRect(frame),
      size: roundCoordinate(style.size * scale),
      androidFamily: getAndroidFamily(style.font),
      iosFont: getTabularFont(style.font),
    }),
  };
}

export const createStage = memoizeLatest(buildStage);
