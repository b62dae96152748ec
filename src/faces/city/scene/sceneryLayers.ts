import type { Season } from "../../../core/astronomy/season";
import { memoizeLatest } from "../../../core/cache/memoizeLatest";
import type { City } from "../../../models/City";
import {
  clamp,
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  interpolate,
  offsetRect,
  toRadians,
} from "../../primitives/geometry";
import { translateNodes } from "../../primitives/nodes";
import type { Stage } from "../../primitives/stage";
import type { Layer, Rect, SceneNode } from "../../scene";
import type { CityArt } from "./CityArt";
import { PANORAMA } from "./CityArt";
import type { CityInput } from "./CityInput";
import type { Lighting } from "./grading";
import { getLighting } from "./grading";
import { drawLand } from "./land";
import {
  drawAurora,
  drawClouds,
  drawMoon,
  drawSky,
  drawStars,
  drawSun,
  getSkyStep,
} from "./sky";
import type { Viewport } from "./viewport";

const SUN_RADIUS = 8;
const MOON_RADIUS = 8.5;
/** Stars begin to show at the first altitude of the sun, and are fully out at the second. */
const STARLIGHT_ALTITUDES = [-4, -12];

/** Returns the sun by day and the moon by night, in a frame in panorama units. */
function getLuminary(
  input: CityInput,
  art: CityArt,
  skyArea: Rect,
): { key: string; frame: Rect; draw: (frame: Rect) => SceneNode[] } {
  const { astronomy, city } = input;
  // The view faces the equator, so in the south both travel from right to left.
  const getTrackX = (progress: number) =>
    skyArea.x +
    interpolate(
      14,
      skyArea.width - 14,
      city.hemisphere === "N" ? progress : 1 - progress,
    );
  if (astronomy.isSunUp) {
    const lighting = getLighting(astronomy.sunAltitudeDegrees);
    const elevation =
      Math.sin(
        toRadians(clamp((astronomy.sunAltitudeDegrees + 1) * 1.5, 0, 90)),
      ) ** 0.6;
    const center = createPoint(
      getTrackX(astronomy.sunProgress),
      interpolate(art.horizonY, skyArea.y + 14, elevation),
    );
    return {
      key: `sun-${lighting}`,
      frame: createCenteredRect(center, 8 * SUN_RADIUS),
      draw: (frame) => drawSun(getCenter(frame), SUN_RADIUS, lighting),
    };
  }
  const nightProgress = (astronomy.solarDayFraction + 0.5) % 1;
  const ageDays = Math.round(astronomy.moonAgeDays * 2) / 2;
  const center = createPoint(
    getTrackX(clamp((nightProgress - 0.2) / 0.6, 0, 1)),
    skyArea.y + 14 + 130 * (nightProgress - 0.5) ** 2,
  );
  return {
    key: `moon-${ageDays}`,
    frame: createCenteredRect(center, 7 * MOON_RADIUS),
    draw: (frame) =>
      drawMoon(getCenter(frame), MOON_RADIUS, ageDays, city.hemisphere),
  };
}

/** Returns the layers that change in steps of several minutes. */
function createSteppedLayers(
  stage: Stage,
  art: CityArt,
  { frame, skyArea }: Viewport,
  city: City,
  season: Season,
  lighting: Lighting,
  skyStep: number,
): { skyLayers: Layer[]; landLayer: Layer } {
  const toStageRect = (rect: Rect) => offsetRect(rect, -frame.x, -frame.y);
  const shiftToStage = (draw: () => SceneNode[]) => () => [
    translateNodes(createPoint(-frame.x, -frame.y), draw()),
  ];

  const [firstStarAltitude, fullStarAltitude] = STARLIGHT_ALTITUDES;
  const opacity = clamp(
    (skyStep - firstStarAltitude) / (fullStarAltitude - firstStarAltitude),
    0,
    1,
  );
  const starFrame = { ...frame, height: 95 - frame.y };
  const auroraFrame = createRect(
    skyArea.x - 30,
    skyArea.y - 8,
    skyArea.width + 36,
    getBottom(skyArea) + 30 - skyArea.y,
  );
  const nightLayers = [
    stage.createLayer(
      "stars",
      toStageRect(starFrame),
      shiftToStage(() => drawStars(starFrame)),
      { opacity },
    ),
    ...(art.hasAurora
      ? [
          stage.createLayer(
            "aurora",
            toStageRect(auroraFrame),
            shiftToStage(() => drawAurora(auroraFrame)),
            { opacity, rasterScale: 0.35 },
          ),
        ]
      : []),
  ];
  const cloudSeed = Math.round(city.lat * city.lon);

  const skyLayers = [
    stage.createBackground(
      `sky-${skyStep}-${season}`,
      shiftToStage(() => drawSky(frame, art.horizonY, skyStep, season)),
      { rasterScale: 0.2 },
    ),
    ...(opacity > 0 ? nightLayers : []),
    stage.createLayer(
      `clouds-${lighting}-${season}`,
      toStageRect(skyArea),
      shiftToStage(() => drawClouds(skyArea, lighting, season, cloudSeed)),
      { rasterScale: 0.75 },
    ),
  ];
  const landLayer = stage.createLayer(
    `land-${lighting}-${season}`,
    toStageRect(PANORAMA),
    shiftToStage(() => drawLand(art, lighting, season)),
  );
  return { skyLayers, landLayer };
}

const getSteppedLayers = memoizeLatest(createSteppedLayers);

/** Returns the sky, stars, clouds, sun or moon, and land. `stage` spans `viewport.frame`. */
export function createSceneryLayers(
  stage: Stage,
  input: CityInput,
  art: CityArt,
  viewport: Viewport,
): Layer[] {
  const { sunAltitudeDegrees, season } = input.astronomy;
  const { skyLayers, landLayer } = getSteppedLayers(
    stage,
    art,
    viewport,
    input.city,
    season,
    getLighting(sunAltitudeDegrees),
    getSkyStep(sunAltitudeDegrees),
  );
  const { key, frame, draw } = getLuminary(input, art, viewport.skyArea);
  return skyLayers.concat(
    stage.createSprite(
      key,
      offsetRect(frame, -viewport.frame.x, -viewport.frame.y),
      draw,
    ),
    landLayer,
  );
}
