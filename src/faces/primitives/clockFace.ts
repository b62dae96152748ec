/** Defines a clock whose layouts share standard stages: 170×170, 364×170 and 170×360, and 76×76 or 172×76 on the lock screen. */
import type { TimeParts } from "../../core/time/formatting";
import { getTimeParts } from "../../core/time/formatting";
import type { Face } from "../defineFace";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import type {
  Composition,
  FallbackColours,
  Layer,
  Rect,
  SceneNode,
  Size,
} from "../scene";
import { insetRect } from "./geometry";
import { isSpacious, selectLayout } from "./layout";
import { clipNodes } from "./nodes";
import { createRectPath } from "./paths";
import type { Stage } from "./stage";
import { createStage } from "./stage";

export type ClockLayout = "small" | "wide" | "tall";

export interface ClockContext extends TimeParts {
  input: FaceInput;
  stage: Stage;
  /** Large squares use the small layout, with `isDetailed` set. */
  layout: ClockLayout;
  isDetailed: boolean;
  /** The font size of secondary text, in stage units. It is at least 10 pt in a standard widget. */
  captionSize: number;
}

export type CompositionPart = Layer | Layer[] | Composition;

export type ComposeClock = (context: ClockContext) => CompositionPart[];

interface ClockDefinition {
  fallbackColours: FallbackColours;
  composeClock?: ComposeClock;
  composeLock: ComposeClock;
  /** Draws on a 200×420 stage, and must fill `bounds`. */
  drawWallpaper: (bounds: Rect) => SceneNode[];
}

type StageSizes = Record<ClockLayout, [width: number, height: number]>;

const CLOCK_STAGE_SIZES: StageSizes = {
  small: [170, 170],
  wide: [364, 170],
  tall: [170, 360],
};
const LOCK_STAGE_SIZES: StageSizes = {
  small: [76, 76],
  wide: [172, 76],
  tall: [76, 76],
};

function mergeParts(parts: CompositionPart[]): Composition {
  const merged: Composition = { layers: [] };
  for (const part of parts) {
    if (Array.isArray(part)) {
      merged.layers.push(...part);
    } else if ("layers" in part) {
      merged.layers.push(...part.layers);
      merged.seconds ??= part.seconds;
    } else {
      merged.layers.push(part);
    }
  }
  return merged;
}

function composeOnStage(
  compose: ComposeClock,
  stageSizes: StageSizes,
  input: FaceInput,
  size: Size,
): Composition {
  const sizeLayout = selectLayout(size);
  const layout = sizeLayout === "large" ? "small" : sizeLayout;
  const isDetailed = isSpacious(size);
  const parts = compose({
    ...getTimeParts(input.localDateTime, input.hour24),
    input,
    stage: createStage(size, ...stageSizes[layout]),
    layout,
    isDetailed,
    captionSize: isDetailed ? 8 : 10.5,
  });
  return mergeParts(parts);
}

export function defineClockFace({
  fallbackColours,
  composeClock,
  composeLock,
  drawWallpaper,
}: ClockDefinition): Face {
  return defineFace({
    fallbackColours,
    composeColour:
      composeClock &&
      ((input, size) =>
        composeOnStage(composeClock, CLOCK_STAGE_SIZES, input, size)),
    composeLock: (input, size) =>
      composeOnStage(composeLock, LOCK_STAGE_SIZES, input, size),
    composeWallpaper: (_input, size) => {
      const stage = createStage(size, 200, 420);
      return {
        layers: [
          stage.createBackground("wallpaper", () => [
            clipNodes(
              createRectPath(insetRect(stage.bounds, -2)),
              drawWallpaper(stage.bounds),
            ),
          ]),
        ],
      };
    },
  });
}
