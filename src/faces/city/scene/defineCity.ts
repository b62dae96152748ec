import { createLockStage, isLockRectangle } from "../../composition/lockStage";
import type { Face } from "../../defineFace";
import { defineFace } from "../../defineFace";
import { WHITE } from "../../primitives/colours";
import { createPoint, createRect, getRight } from "../../primitives/geometry";
import {
  clipNodes,
  fillRect,
  groupNodes,
  translateNodes,
} from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import { createStage } from "../../primitives/stage";
import type { Composition, Layer, Rect, Size } from "../../scene";
import { createNameLayer, createTimeLayers } from "./caption";
import type { CityArt } from "./CityArt";
import type { CityInput } from "./CityInput";
import { toCityInput } from "./CityInput";
import { toSilhouette } from "./grading";
import { createArtContext } from "./land";
import { createCaptionLayers, INK } from "./posterCaption";
import { createSceneryLayers } from "./sceneryLayers";
import { getViewport } from "./viewport";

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
      ? scenery.concat(createCaptionLayers(stage, input, viewport))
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
  const stage = createLockStage(size);
  if (!isLockRectangle(stage)) {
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
  const style = { align: "left", hasShadow: false } as const;
  return {
    layers: [
      createSkylineLayer(stage, art, createRect(2, 2, 168, 58), true),
      ...createTimeLayers(stage, input, createPoint(3, 7), {
        ...style,
        size: input.hour24 ? 27 : 23,
      }),
      createNameLayer(stage, input.city.name, createPoint(4, 65), 164, {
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
