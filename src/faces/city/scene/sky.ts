import type { Season } from "../../../core/astronomy/season";
import type { Hemisphere } from "../../../models/City";
import { mixColours, WHITE, withAlpha } from "../../primitives/colours";
import {
  clamp,
  createPoint,
  createRange,
  createRect,
  getRectPoint,
  offsetPoint,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { drawLightPool } from "../../primitives/lighting";
import { createMoonPhasePath } from "../../primitives/moon";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
} from "../../primitives/nodes";
import { createCirclePath, formatPath } from "../../primitives/paths";
import type { Random } from "../../primitives/random";
import { createRandom } from "../../primitives/random";
import { drawSpeckles } from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import type { Lighting } from "./grading";

/** From the zenith to the horizon. The first two stay dark enough for white text at 4.5:1. */
type SkyColours = [
  zenith: Colour,
  upper: Colour,
  lower: Colour,
  horizon: Colour,
];

const DAY_SKIES: Record<Season, SkyColours> = {
  spring: ["#2569B4", "#3577BD", "#93CBEA", "#F1F0E2"],
  summer: ["#125BB5", "#1F74CA", "#6FC3EE", "#D9F3F4"],
  autumn: ["#2A6198", "#3F78A6", "#A5C6D0", "#FAE3B8"],
  winter: ["#28569E", "#3F71B8", "#A3CAEE", "#F6EEF1"],
};
/** By the sun's altitude in degrees, ascending. */
const LOW_SUN_SKIES: [altitude: number, colours: SkyColours][] = [
  [-16, ["#060B22", "#0B1533", "#16264F", "#2B3B69"]],
  [-9, ["#0B1440", "#172664", "#35418A", "#7B5F9C"]],
  [-4, ["#1A2160", "#3C3A85", "#A85C98", "#F79373"]],
  [0, ["#2F3A82", "#6A5299", "#EE8480", "#FFC070"]],
  [5, ["#35589F", "#646CA8", "#F0B08F", "#FFDF9A"]],
];
const FULL_DAY_ALTITUDE = 13;
/** However high the horizon, the sky behind the caption stays dark. */
const MIN_PALE_SKY_Y = 130;
const CLOUD_COLOURS: Record<Lighting, [top: Colour, base: Colour]> = {
  day: ["#FFFFFF", "#CFE0F0"],
  golden: ["#FFD9B0", "#E88D8A"],
  night: ["#3A4878", "#1F2A55"],
};
/** Count, length and puffiness: heaped in the warm months, long and flat in the cold. */
const CLOUD_FORMS: Record<
  Season,
  [count: number, length: number, puffiness: number]
> = {
  spring: [3, 58, 0.18],
  summer: [2, 74, 0.24],
  autumn: [3, 80, 0.1],
  winter: [4, 96, 0.045],
};

/** Rounds the altitude to the steps at which the sky is repainted. */
export function getSkyStep(sunAltitudeDegrees: number): number {
  return Math.round(
    clamp(sunAltitudeDegrees, LOW_SUN_SKIES[0][0], FULL_DAY_ALTITUDE),
  );
}

function getSkyColours(skyStep: number, season: Season): Colour[] {
  const skies = [
    ...LOW_SUN_SKIES,
    [FULL_DAY_ALTITUDE, DAY_SKIES[season]] as const,
  ];
  const upperIndex = Math.max(
    1,
    skies.findIndex(([altitude]) => altitude >= skyStep),
  );
  const [lowAltitude, lowColours] = skies[upperIndex - 1];
  const [highAltitude, highColours] = skies[upperIndex];
  const fraction = (skyStep - lowAltitude) / (highAltitude - lowAltitude);
  return lowColours.map((colour, index) =>
    mixColours(colour, highColours[index], fraction),
  );
}

export function drawSky(
  bounds: Rect,
  horizonY: number,
  skyStep: number,
  season: Season,
): SceneNode[] {
  const [zenith, upper, lower, horizon] = getSkyColours(skyStep, season);
  const skyFrame = {
    ...bounds,
    height: Math.max(horizonY, MIN_PALE_SKY_Y) - bounds.y,
  };
  return [
    fillRect(
      bounds,
      createVerticalGradient(skyFrame, [
        zenith,
        [0.52, upper],
        [0.82, lower],
        horizon,
      ]),
    ),
  ];
}

export function drawStars(frame: Rect): SceneNode[] {
  const count = Math.round((frame.width * frame.height) / 420);
  return [
    drawSpeckles(frame, { colour: "#C9D6FF80", count, width: 0.55, seed: 1 }),
    drawSpeckles(
      { ...frame, height: frame.height * 0.8 },
      { colour: "#FFF6E2E0", count: Math.round(count / 5), width: 1, seed: 2 },
    ),
  ];
}

/** Two curtains of fine vertical rays. */
export function drawAurora(frame: Rect): SceneNode[] {
  const rayCount = 150;
  return ["#4DF2B0", "#59D6E8"].flatMap((colour, curtainIndex) => {
    const random = createRandom(curtainIndex);
    return createRange(rayCount).map((index) => {
      const fraction = index / rayCount;
      const foot = getRectPoint(
        frame,
        fraction,
        0.8 -
          0.25 * fraction -
          curtainIndex * 0.14 +
          0.13 * Math.sin(fraction * 9 + curtainIndex * 2.4),
      );
      const height = frame.height * random(0.25, 0.4);
      const ray = createRect(
        foot.x,
        foot.y - height,
        (2.2 * frame.width) / rayCount,
        height,
      );
      const alpha =
        0.42 * Math.sin(Math.PI * fraction) * (1 - curtainIndex * 0.5);
      return fillRect(
        ray,
        createVerticalGradient(ray, [
          "#A566F000",
          [0.85, withAlpha(colour, alpha)],
          withAlpha(colour, 0),
        ]),
      );
    });
  });
}

/** A flat base that tapers to both ends, under a row of uneven billows. */
function createCloudPath(
  base: Point,
  length: number,
  puffiness: number,
  random: Random,
): string {
  const billowCount = 7;
  const peak = random(0.7, 1.4);
  const getOutlinePoint = (index: number) => {
    const fraction = (index + random(-0.2, 0.2)) / billowCount;
    const rise = Math.sin(Math.PI * Math.abs(fraction) ** peak) ** 2;
    return offsetPoint(
      base,
      (fraction - 0.5) * length * 0.78,
      -0.8 - rise * length * puffiness * 0.8,
    );
  };
  const points = createRange(billowCount + 1).map(getOutlinePoint);
  const billows = points.slice(1).map((to, index) => {
    const radius =
      Math.hypot(to.x - points[index].x, to.y - points[index].y) *
      (0.52 + 0.025 / puffiness);
    return formatPath`A${radius} ${radius} 0 0 1 ${to}`;
  });
  return formatPath`M${offsetPoint(base, -length / 2, 0)}L${points[0]}${billows.join("")}L${offsetPoint(base, length / 2, 0)}Q${offsetPoint(base, 0, 1.6)} ${offsetPoint(base, -length / 2, 0)}Z`;
}

export function drawClouds(
  frame: Rect,
  lighting: Lighting,
  season: Season,
  seed: number,
): SceneNode[] {
  const random = createRandom(seed);
  const [count, maxLength, puffiness] = CLOUD_FORMS[season];
  const [top, base] = CLOUD_COLOURS[lighting];
  return createRange(count).map((index) => {
    const length = maxLength * random(0.6, 1);
    const height = length * puffiness + 4;
    const x =
      frame.x +
      length / 2 +
      ((frame.width - length) * (index + random(0.1, 0.9))) / count;
    const y =
      frame.y +
      height +
      (frame.height - height) * (((index % 2) + random(0, 1)) / 2);
    const paint = createVerticalGradient(
      createRect(x, y - height, length, height),
      [[0.3, top], withAlpha(base, 0.85)],
    );
    return fillPath(
      createCloudPath(createPoint(x, y), length, puffiness, random),
      paint,
    );
  });
}

export function drawSun(
  center: Point,
  radius: number,
  lighting: Lighting,
): SceneNode[] {
  const [disc, halo] =
    lighting === "day" ? ["#FFFBE6", "#FFF3C2"] : ["#FFF0BE", "#FFB866"];
  return [
    drawLightPool(center, radius * 4, halo, 0.75),
    fillCircle(center, radius * 1.45, withAlpha(disc, 0.2)),
    fillCircle(center, radius, disc),
  ];
}

export function drawMoon(
  center: Point,
  radius: number,
  ageDays: number,
  hemisphere: Hemisphere,
): SceneNode[] {
  const litPath = createMoonPhasePath(center, radius, ageDays, hemisphere);
  const direction = hemisphere === "N" ? radius : -radius;
  const maria = [
    [-0.3, -0.35, 0.26],
    [0.22, -0.3, 0.2],
    [0.42, 0.05, 0.16],
    [-0.42, 0.15, 0.2],
    [-0.1, 0.42, 0.12],
  ]
    .map(([x, y, size]) =>
      createCirclePath(
        offsetPoint(center, x * direction, y * direction),
        size * radius,
      ),
    )
    .join("");
  return [
    drawLightPool(center, radius * 3.4, "#C4D2FF", 0.26),
    fillCircle(center, radius, "#26325F"),
    strokePath(createCirclePath(center, radius), withAlpha(WHITE, 0.14), 0.4),
    clipNodes(litPath, [
      fillCircle(center, radius, "#FBF4DC"),
      fillPath(maria, "#DDD6C2"),
    ]),
  ];
}
