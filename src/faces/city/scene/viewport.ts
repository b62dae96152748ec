import { memoizeLatest } from "../../../core/cache/memoizeLatest";
import { clamp, createPoint, createRect } from "../../primitives/geometry";
import { selectLayout } from "../../primitives/layout";
import type { Point, Rect, Size } from "../../scene";
import { PANORAMA } from "./CityArt";

/** The part of the panorama that a size shows. All values are in panorama units. */
export interface Viewport {
  /** It extends above the panorama for a tall sky, and to its left on a very wide widget. */
  frame: Rect;
  /** The sun, the moon and the clouds stay in this area, clear of the text. */
  skyArea: Rect;
  captionStyle: "banner" | "corner" | "centered";
  /** The caption's anchor and its size relative to the medium widget's. */
  captionAnchor: Point;
  captionScale: number;
}

const MAX_WIDE_CROP_HEIGHT = 22;

function cropAroundFocus(size: Size, width: number, focusX: number): Rect {
  const height = (width * size.height) / size.width;
  return createRect(
    clamp(focusX - width / 2, 0, PANORAMA.width - width),
    PANORAMA.height - height,
    width,
    height,
  );
}

/** Beyond the panorama's own proportions, the foreground is cropped and then a panel is added at the left. */
function getWideViewport(size: Size): Viewport {
  const aspectRatio = size.width / size.height;
  const height = Math.max(
    PANORAMA.width / aspectRatio,
    PANORAMA.height - MAX_WIDE_CROP_HEIGHT,
  );
  const width = height * aspectRatio;
  const frame = createRect(
    PANORAMA.width - width,
    Math.min(0, PANORAMA.height - height),
    width,
    height,
  );
  const panelWidth = -frame.x;
  const captionScale = clamp(panelWidth / 150, 1, 1.7);
  return {
    frame,
    skyArea: createRect(172, frame.y + 8, 222, 72 - frame.y),
    captionStyle: "corner",
    captionAnchor: createPoint(
      frame.x + 18 * captionScale,
      panelWidth > 120 ? height / 2 - 28 * captionScale : frame.y + 16,
    ),
    captionScale,
  };
}

function computeViewport(size: Size, focusX: number): Viewport {
  const layout = selectLayout(size);
  const aspectRatio = size.width / size.height;
  if (layout === "wide" || (layout === "large" && aspectRatio > 1.15)) {
    return getWideViewport(size);
  }
  if (layout === "small") {
    const frame = cropAroundFocus(size, Math.max(1, aspectRatio) * 186, focusX);
    const skyArea = createRect(
      frame.x + 4,
      frame.y + 6,
      frame.width - 8,
      74 - frame.y,
    );
    return {
      frame,
      skyArea,
      captionStyle: "banner",
      captionAnchor: createPoint(frame.x + 15, 140),
      captionScale: 0.88,
    };
  }
  const frame = cropAroundFocus(
    size,
    layout === "tall" ? 224 : 262 * Math.max(1, aspectRatio / 0.95),
    focusX,
  );
  const captionScale = layout === "tall" ? 1.45 : 1.05;
  const captionY = frame.y + Math.max(14, -frame.y * 0.2);
  const skyTop = captionY + 66 * captionScale;
  return {
    frame,
    skyArea: createRect(frame.x + 4, skyTop, frame.width - 8, 80 - skyTop),
    captionStyle: "centered",
    captionAnchor: createPoint(frame.x + frame.width / 2, captionY),
    captionScale,
  };
}

export const getViewport = memoizeLatest(computeViewport);
