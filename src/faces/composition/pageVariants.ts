/** The lock-screen, wallpaper and fallback forms of a page. */
import type { Face } from "../defineFace";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { isLightColour } from "../primitives/colours";
import { selectLayout } from "../primitives/layout";
import type {
  Colour,
  Composition,
  FallbackColours,
  Rect,
  SceneNode,
  Size,
} from "../scene";
import { createLockStage } from "./lockStage";
import type { Page } from "./page";
import { drawFitted } from "./pageRegions";
import { composeWallpaper } from "./wallpaper";

export const LOCK_SECONDARY_COLOUR = "#FFFFFFC4";
export const LOCK_FAINT_COLOUR = "#FFFFFF47";

const EMBLEM_SIDE = 60;

export function createLockPage(size: Size): Page {
  const layout = selectLayout(size);
  const stage = createLockStage(size);
  return { layout, stage, frame: stage.frame };
}

/** Scales a lock-screen emblem, drawn in a box of 60 by 60, to fit `frame`. */
export function drawEmblemInFrame(frame: Rect, nodes: SceneNode[]): SceneNode {
  return drawFitted(frame, EMBLEM_SIDE, EMBLEM_SIDE, nodes);
}

export function getFallbackColours(background: Colour): FallbackColours {
  return {
    background,
    foreground: isLightColour(background) ? "#1C1915" : "#F6F1E7",
  };
}

export interface PageDefinition {
  background: Colour;
  drawWallpaper: (bounds: Rect) => SceneNode[];
}

type PageComposer<Definition> = (
  definition: Definition,
  input: FaceInput,
  size: Size,
) => Composition;

/** Defines a face from a design's `definition` and the composers that its kind of design shares. */
export function definePageFace<Definition extends PageDefinition>(
  definition: Definition,
  composeColour: PageComposer<Definition>,
  composeLock: PageComposer<Definition>,
): Face {
  return defineFace({
    fallbackColours: getFallbackColours(definition.background),
    composeColour: (input, size) => composeColour(definition, input, size),
    composeLock: (input, size) => composeLock(definition, input, size),
    composeWallpaper: (_input, size) =>
      composeWallpaper(size, definition.drawWallpaper),
  });
}
