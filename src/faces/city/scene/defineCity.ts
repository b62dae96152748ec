import type { Face } from "../../defineFace";
import { defineFace } from "../../defineFace";
import { WHITE, withAlpha } from "../../primitives/colours";
import {
  clamp,
  createPoint,
  createRect,
  getRight,
  offsetPoint,
} from "../../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { selectLayout } from "../../primitives/layout";
import {
  clipNodes,
  fillRect,
  groupNodes,
  translateNodes,
} from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import { createStage } from "../../primitives/stage";
import type { Composition, Layer, Paint, Rect, Size } from "../../scene";
import { createAlmanacLayer } from "./almanac";
import { createNameLayer, createTimeLayers } from "./caption";
import type { CityArt } from "./CityArt";
import type { CityInput } from "./CityInput";
import { toCityInput } from "./CityInput";
import { toSilhouette } from "./grading";
import { createArtContext } from "./land";
import { createSceneryLayers } from "./sceneryLayers";
import type { Viewport } from "./viewport";
import { getViewport } from "./viewport";

const INK = "#101A3A";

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

function createCaptionLayers(
  stage: Stage,
  input: CityInput,
  { frame, captionAnchor, captionStyle, captionScale: scale }: Viewport,
): Layer[] {
  const anchor = offsetPoint(captionAnchor, -frame.x, -frame.y);
  const style = {
    align: captionStyle === "centered" ? "center" : "left",
    hasShadow: true,
  } as const;
  const nameWidth = captionStyle === "corner" ? 140 * scale : frame.width - 30;
  const timeStyle = { ...style, size: 38 * scale };
  if (captionStyle === "banner") {
    return [
      ...createTimeLayers(stage, input, anchor, timeStyle),
      createNameLayer(stage, input, offsetPoint(anchor, 1, 30), nameWidth, {
        ...style,
        size: 11,
      }),
    ];
  }
  // Aims for 10 pt, within what the caption has room for.
  const almanacSize = clamp(10 / stage.scale, 8 * scale, 9.8 * scale);
  return [
    createNameLayer(stage, input, anchor, nameWidth, {
      ...style,
      size: 11 * scale,
    }),
    ...createTimeLayers(
      stage,
      input,
      offsetPoint(anchor, 0, 15 * scale),
      timeStyle,
    ),
    createAlmanacLayer(stage, input, offsetPoint(anchor, 0, 47.5 * scale), {
      ...style,
      size: almanacSize,
    }),
  ];
}

function composePoster(
  art: CityArt,
  input: CityInput,
  size: Size,
  hasCaption: boolean,
): Composition {
  const viewport = getViewport(size, art.focusX);
  const stage = createStage(size, viewport.frame.width, viewport.frame.height);
  const scenery = createSceneryLayers(stage, input, art, viewport);
  return {
    layers: hasCaption
      ? [
          ...scenery,
          ...createScrimLayers(stage, viewport),
          ...createCaptionLayers(stage, input, viewport),
        ]
      : scenery,
  };
}

/** The landmarks' silhouette, scaled to stand on the bottom edge of `frame`. */
function createSkylineLayer(
  stage: Stage,
  art: CityArt,
  frame: Rect,
  isWide: boolean,
): Layer {
  const scale = frame.height / art.groundY;
  const x = isWide
    ? getRight(frame) - Math.min(400, art.focusX + 115) * scale
    : frame.x + frame.width / 2 - art.focusX * scale;
  return stage.createLayer("skyline", frame, () => {
    const skyline = translateNodes(
      createPoint(x, frame.y),
      toSilhouette(art.drawLandmarks(createArtContext(art, "summer"))),
      scale,
    );
    return [
      groupNodes([clipNodes(createRectPath(frame), [skyline])], {
        opacity: 0.8,
      }),
      fillRect(
        createRect(frame.x, frame.y + frame.height - 1, frame.width, 1),
        WHITE,
      ),
    ];
  });
}

function composeLock(art: CityArt, input: CityInput, size: Size): Composition {
  if (selectLayout(size) !== "wide") {
    const stage = createStage(size, 76, 76);
    const skyline = createSkylineLayer(
      stage,
      art,
      createRect(6, 5, 64, 42),
      false,
    );
    return {
      layers: [
        skyline,
        ...createTimeLayers(stage, input, createPoint(38, 51.5), {
          size: input.hour24 ? 18 : 15.5,
          align: "center",
          hasShadow: false,
        }),
      ],
    };
  }
  const stage = createStage(size, 172, 76);
  const style = { align: "left", hasShadow: false } as const;
  return {
    layers: [
      createSkylineLayer(stage, art, createRect(2, 2, 168, 58), true),
      ...createTimeLayers(stage, input, createPoint(3, 7), {
        ...style,
        size: input.hour24 ? 27 : 23,
      }),
      createNameLayer(stage, input, createPoint(4, 65), 164, {
        ...style,
        size: 10.5,
      }),
    ],
  };
}

export function defineCity(art: CityArt): Face {
  return defineFace({
    fallbackColours: { background: INK, foreground: WHITE },
    composeColour: (input, size) =>
      composePoster(art, toCityInput(input), size, true),
    composeLock: (input, size) => composeLock(art, toCityInput(input), size),
    composeWallpaper: (input, size) =>
      composePoster(art, toCityInput(input), size, false),
  });
}
