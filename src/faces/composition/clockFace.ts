/** Defines a clock whose layouts share standard stages: 170×170, 364×170 and 170×360, and 76×76 or 172×76 on the lock screen. */
import type { TimeParts } from "../../core/time/formatting";
import { getTimeParts } from "../../core/time/formatting";
import type { Face } from "../defineFace";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { isSpacious, selectLayout } from "../primitives/layout";
import type { Stage } from "../primitives/stage";
import { createStage } from "../primitives/stage";
import type { SubStageOrigin } from "../primitives/subStage";
import { createSubStage } from "../primitives/subStage";
import type {
  Composition,
  FallbackColours,
  Layer,
  Rect,
  SceneNode,
  Size,
} from "../scene";
import { createLockStage } from "./lockStage";
import { composeWallpaper } from "./wallpaper";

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

const STAGE_SIZES: Record<ClockLayout, Size> = {
  small: { width: 170, height: 170 },
  wide: { width: 364, height: 170 },
  tall: { width: 170, height: 360 },
};

export function createSubContext(
  context: ClockContext,
  origin: SubStageOrigin,
): ClockContext {
  return { ...context, stage: createSubStage(context.stage, origin) };
}

function selectClockLayout(size: Size): ClockLayout {
  const layout = selectLayout(size);
  return layout === "large" ? "small" : layout;
}

function createClockStage(size: Size): Stage {
  const { width, height } = STAGE_SIZES[selectClockLayout(size)];
  return createStage(size, width, height);
}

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
  stage: Stage,
  input: FaceInput,
  size: Size,
): Composition {
  const isDetailed = isSpacious(size);
  const parts = compose({
    ...getTimeParts(input.localDateTime, input.hour24),
    input,
    stage,
    layout: selectClockLayout(size),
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
        composeOnStage(composeClock, createClockStage(size), input, size)),
    composeLock: (input, size) =>
      composeOnStage(composeLock, createLockStage(size), input, size),
    composeWallpaper: (_input, size) => composeWallpaper(size, drawWallpaper),
  });
}
