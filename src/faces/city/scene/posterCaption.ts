/** The name, time and almanac of a city's poster, over a scrim where they need one. */
import { memoizeLatest } from "../../../core/cache/memoizeLatest";
import { withAlpha } from "../../primitives/colours";
import { clamp, createRect, offsetPoint } from "../../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { fillRect } from "../../primitives/nodes";
import type { Stage } from "../../primitives/stage";
import type { Layer, Paint, Point, Rect } from "../../scene";
import type { Almanac } from "./almanac";
import { createAlmanacLayer, getAlmanac } from "./almanac";
import type { CaptionStyle } from "./caption";
import { createNameLayer, createTimeLayers } from "./caption";
import type { CityInput } from "./CityInput";
import type { Viewport } from "./viewport";

export const INK = "#101A3A";

/** Darkens the foreground under the small widget's caption, or covers the area left of the panorama. */
function createScrimLayers(
  stage: Stage,
  { frame, captionStyle }: Viewport,
): Layer[] {
  const createScrim = (area: Rect, createPaint: () => Paint) => [
    stage.createLayer("scrim", area, () => [fillRect(area, createPaint())], {
      rasterScale: 0.3,
    }),
  ];
  if (captionStyle === "banner") {
    const area = createRect(0, frame.height - 72, frame.width, 72);
    return createScrim(area, () =>
      createVerticalGradient(area, [
        withAlpha(INK, 0),
        [0.2, withAlpha(INK, 0.16)],
        [0.42, withAlpha(INK, 0.7)],
        withAlpha(INK, 0.88),
      ]),
    );
  }
  if (frame.x < -0.5) {
    const area = createRect(0, 0, 70 - frame.x, frame.height);
    return createScrim(area, () =>
      createHorizontalGradient(area, [
        INK,
        [(1 - frame.x) / area.width, INK],
        withAlpha(INK, 0),
      ]),
    );
  }
  return [];
}

/** The parts of the caption that stay the same from minute to minute. */
interface CaptionPlan {
  /** Behind and in front of the time. */
  rearLayers: Layer[];
  frontLayers: Layer[];
  timeAnchor: Point;
  timeStyle: CaptionStyle;
}

function createCaptionPlan(
  stage: Stage,
  viewport: Viewport,
  cityName: string,
  almanac: Almanac,
): CaptionPlan {
  const { frame, captionAnchor, captionStyle, captionScale: scale } = viewport;
  const scrimLayers = createScrimLayers(stage, viewport);
  const anchor = offsetPoint(captionAnchor, -frame.x, -frame.y);
  const style = {
    align: captionStyle === "centered" ? "center" : "left",
    hasShadow: true,
  } as const;
  const nameWidth = captionStyle === "corner" ? 140 * scale : frame.width - 30;
  const timeStyle = { ...style, size: 38 * scale };
  if (captionStyle === "banner") {
    const nameLayer = createNameLayer(
      stage,
      cityName,
      offsetPoint(anchor, 1, 30),
      nameWidth,
      { ...style, size: 11 },
    );
    return {
      rearLayers: scrimLayers,
      frontLayers: [nameLayer],
      timeAnchor: anchor,
      timeStyle,
    };
  }
  // Aims for 10 pt, within what the caption has room for.
  const almanacSize = clamp(10 / stage.scale, 8 * scale, 9.8 * scale);
  return {
    rearLayers: [
      ...scrimLayers,
      createNameLayer(stage, cityName, anchor, nameWidth, {
        ...style,
        size: 11 * scale,
      }),
    ],
    frontLayers: [
      createAlmanacLayer(stage, almanac, offsetPoint(anchor, 0, 47.5 * scale), {
        ...style,
        size: almanacSize,
      }),
    ],
    timeAnchor: offsetPoint(anchor, 0, 15 * scale),
    timeStyle,
  };
}

const getCaptionPlan = memoizeLatest(createCaptionPlan);

export function createCaptionLayers(
  stage: Stage,
  input: CityInput,
  viewport: Viewport,
): Layer[] {
  const { rearLayers, frontLayers, timeAnchor, timeStyle } = getCaptionPlan(
    stage,
    viewport,
    input.city.name,
    getAlmanac(input),
  );
  return rearLayers.concat(
    createTimeLayers(stage, input, timeAnchor, timeStyle),
    frontLayers,
  );
}
