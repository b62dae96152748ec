import type { Season } from "../../../core/astronomy/season";
import { memoizeLatest } from "../../../core/cache/memoizeLatest";
import {
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../../primitives/colours";
import { createRange, createRect } from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { fillRect, groupNodes, strokePath } from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import { drawSpeckles } from "../../primitives/textures";
import type { Colour, Rect, SceneNode } from "../../scene";
import type { ArtContext, CityArt } from "./CityArt";
import { PANORAMA } from "./CityArt";
import type { Lighting } from "./grading";
import { gradeNodes } from "./grading";

/** Reflections are foreshortened by this factor. */
const REFLECTION_SCALE = 0.55;

export function createArtContext(art: CityArt, season: Season): ArtContext {
  return { season, isSnowy: season === "winter" && art.hasSnow === true };
}

function getWaterRect(groundY: number): Rect {
  return createRect(0, groundY, PANORAMA.width, PANORAMA.height - groundY);
}

function createWaterPaint(water: Rect, colour: Colour, alpha = 1) {
  const stops = [
    lightenColour(colour, 0.42),
    colour,
    darkenColour(colour, 0.3),
  ];
  return createVerticalGradient(
    water,
    stops.map((stop) => withAlpha(stop, alpha)),
  );
}

/** Ripples lengthen towards the viewer. */
function createRipplePath(water: Rect, count: number, seed: number): string {
  const random = createRandom(seed);
  return createRange(count)
    .map(() => {
      const depth = random(0.02, 1) ** 1.4;
      return formatPath`M${random(-10, water.width)} ${water.y + 1 + depth * water.height}h${random(3, 9) * (1 + 2 * depth)}`;
    })
    .join("");
}

const getRipplePaths = memoizeLatest((groundY: number) => {
  const water = getWaterRect(groundY);
  return [createRipplePath(water, 260, 1), createRipplePath(water, 46, 2)];
});

function drawWater(
  art: CityArt,
  colour: Colour,
  landmarks: SceneNode[],
  lighting: Lighting,
  season: Season,
): SceneNode[] {
  const water = getWaterRect(art.groundY);
  const [darkRipples, lightRipples] = getRipplePaths(art.groundY);
  const reflection = groupNodes(landmarks, {
    transform: [
      1,
      0,
      0,
      -REFLECTION_SCALE,
      0,
      art.groundY * (1 + REFLECTION_SCALE),
    ],
    clip: createRectPath({ ...PANORAMA, height: art.groundY }),
    opacity: lighting === "night" ? 0.42 : 0.32,
  });
  const sheen =
    lighting === "golden"
      ? [
          fillRect(
            water,
            createVerticalGradient(water, [
              "#FFC58AC0",
              [0.55, "#E9868440"],
              "#6A529940",
            ]),
          ),
        ]
      : [];
  const ripples = [
    strokePath(darkRipples, createWaterPaint(water, colour, 0.6), 0.7, {
      cap: "round",
    }),
    strokePath(lightRipples, withAlpha(WHITE, 0.4), 0.45, {
      cap: "round",
    }),
  ];
  return [
    ...gradeNodes(
      [fillRect(water, createWaterPaint(water, colour))],
      lighting,
      season,
    ),
    ...sheen,
    reflection,
    ...gradeNodes(ripples, lighting, season),
  ];
}

function drawSnowfall(): SceneNode[] {
  return [
    drawSpeckles(PANORAMA, {
      colour: withAlpha(WHITE, 0.55),
      count: 170,
      width: 0.8,
      seed: 3,
    }),
    drawSpeckles(PANORAMA, {
      colour: withAlpha(WHITE, 0.8),
      count: 50,
      width: 1.4,
      seed: 4,
    }),
  ];
}

/** A timeline grades the same art up to three times. */
const getDaylightArt = memoizeLatest((art: CityArt, season: Season) => {
  const context = createArtContext(art, season);
  return {
    backdrop: art.drawBackdrop(context),
    landmarks: art.drawLandmarks(context),
    foreground: art.drawForeground(context),
    weather: context.isSnowy ? drawSnowfall() : [],
  };
});

export function drawLand(
  art: CityArt,
  lighting: Lighting,
  season: Season,
): SceneNode[] {
  const daylightArt = getDaylightArt(art, season);
  const landmarks = gradeNodes(daylightArt.landmarks, lighting, season);
  return [
    ...gradeNodes(daylightArt.backdrop, lighting, season),
    ...(art.waterColour
      ? drawWater(art, art.waterColour, landmarks, lighting, season)
      : []),
    ...landmarks,
    ...gradeNodes(daylightArt.foreground, lighting, season),
    ...daylightArt.weather,
  ];
}
