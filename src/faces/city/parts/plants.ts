import type { Season } from "../../../core/astronomy/season";
import { lightenColour, mixColours } from "../../primitives/colours";
import {
  clamp,
  createRange,
  getPolarPoint,
  interpolate,
  offsetPoint,
  ORIGIN,
} from "../../primitives/geometry";
import { fillPath, ROUND_STROKE, strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Random } from "../../primitives/random";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { createProfilePath } from "./architecture";
import { createCornerShading, shadeColour, SNOW } from "./shading";

/** The crown's colour in each season. Null is a bare tree. */
export type Foliage = Record<Season, Colour | null>;

export const FOLIAGE = {
  broadleaf: {
    spring: "#9CC85A",
    summer: "#3F8A48",
    autumn: "#DD9230",
    winter: null,
  },
  cherry: {
    spring: "#F5B3C8",
    summer: "#4A9150",
    autumn: "#D2602F",
    winter: null,
  },
  maple: {
    spring: "#A6CC62",
    summer: "#37814A",
    autumn: "#CC3B2A",
    winter: null,
  },
  ginkgo: {
    spring: "#B2D468",
    summer: "#56A04C",
    autumn: "#F0C22E",
    winter: null,
  },
  jacaranda: {
    spring: "#9D7FDB",
    summer: "#4C9A55",
    autumn: "#A9A844",
    winter: null,
  },
  flameTree: {
    spring: "#F0B93A",
    summer: "#E5502E",
    autumn: "#3D8B4D",
    winter: "#8A9A58",
  },
  evergreen: {
    spring: "#5FA653",
    summer: "#2F7D48",
    autumn: "#55803F",
    winter: "#44705A",
  },
} satisfies Record<string, Foliage>;

const GRASS_COLOURS: Record<Season, Colour> = {
  spring: "#8FC260",
  summer: "#5DA24C",
  autumn: "#B3A04E",
  winter: "#8C9C7E",
};
const BARK = "#54402F";

export function getGrassColour({ season, isSnowy }: ArtContext): Colour {
  return isSnowy ? SNOW : GRASS_COLOURS[season];
}

function createSeededRandom({ x, y }: Point): Random {
  return createRandom(x * 131 + y * 17);
}

/** Returns an ellipse whose edge is a ring of small, uneven lobes. */
function createScallopedPath(
  center: Point,
  radiusX: number,
  radiusY: number,
  lobeSize: number,
  random: Random,
): string {
  const lobeCount = clamp(
    Math.round((Math.PI * (radiusX + radiusY)) / lobeSize),
    6,
    44,
  );
  const phase = random(0, 360);
  const points = createRange(lobeCount).map((index) => {
    const degrees = phase + (360 * (index + random(-0.25, 0.25))) / lobeCount;
    const offset = getPolarPoint(ORIGIN, random(0.82, 1.04), degrees);
    return offsetPoint(center, offset.x * radiusX, offset.y * radiusY);
  });
  const lobes = points.map((from, index) => {
    const to = points[(index + 1) % lobeCount];
    const radius = 0.56 * Math.hypot(to.x - from.x, to.y - from.y);
    return formatPath`A${radius} ${radius} 0 0 1 ${to}`;
  });
  return formatPath`M${points[0]}${lobes.join("")}Z`;
}

/** A leafy mass in three tones, lit from the upper left. Use it for crowns, shrubs and woods. */
export function drawLeafMass(
  center: Point,
  radiusX: number,
  radiusY: number,
  colour: Colour,
): SceneNode[] {
  const random = createSeededRandom(center);
  const minorRadius = Math.min(radiusX, radiusY);
  const clumpRadius = minorRadius * (minorRadius > 9 ? 0.46 : 0.7);
  const clumpCount = clamp(
    Math.round((1.15 * radiusX * radiusY) / clumpRadius ** 2),
    1,
    14,
  );
  const lobeSize = Math.max(2.4, clumpRadius * 0.46);
  const clumpCenters = createRange(clumpCount).map((index) => {
    // The golden angle spreads clumps evenly over the ellipse.
    const offset = getPolarPoint(
      ORIGIN,
      Math.sqrt((index + 0.5) / clumpCount),
      index * 137.5 + random(0, 30),
    );
    return offsetPoint(
      center,
      offset.x * (radiusX - clumpRadius * 0.7),
      offset.y * (radiusY - clumpRadius * 0.7) - minorRadius * 0.08,
    );
  });
  const createClumpPath = (size: number, shift: number) =>
    clumpCenters
      .map((point) =>
        createScallopedPath(
          offsetPoint(point, -shift * clumpRadius, -shift * clumpRadius),
          clumpRadius * size * 1.1,
          clumpRadius * size * 0.76,
          lobeSize * size,
          random,
        ),
      )
      .join("");
  return [
    fillPath(
      createScallopedPath(
        center,
        radiusX * 0.96,
        radiusY * 0.94,
        lobeSize * 1.2,
        random,
      ),
      shadeColour(colour, 0.34),
    ),
    fillPath(createClumpPath(1, 0.1), colour),
    fillPath(createClumpPath(0.56, 0.36), mixColours(colour, "#FFF8D8", 0.28)),
  ];
}

/** Forks `depth` times, thinning with each fork. */
function drawBranches(
  base: Point,
  height: number,
  depth: number,
  colour: Colour,
): SceneNode[] {
  const random = createSeededRandom(base);
  let tips = [{ point: base, degrees: 0 }];
  return createRange(depth + 1).map((level) => {
    const forkAngles =
      level === 0 ? [0] : level === 1 ? [-34, 0, 34] : [-21, 21];
    let path = "";
    tips = tips.flatMap((tip) =>
      forkAngles.map((angle) => {
        const degrees =
          tip.degrees + angle + random(-9, 9) * Math.min(1, level);
        const point = getPolarPoint(
          tip.point,
          height * 0.32 * 0.76 ** level * random(0.8, 1.15),
          degrees,
        );
        path += formatPath`M${tip.point}L${point}`;
        return { point, degrees };
      }),
    );
    return strokePath(
      path,
      colour,
      Math.max(0.25, height * 0.048 * 0.58 ** level),
      ROUND_STROKE,
    );
  });
}

export function drawTree(
  base: Point,
  height: number,
  foliage: Foliage,
  context: ArtContext,
): SceneNode[] {
  const colour = foliage[context.season];
  if (colour === null) {
    return drawBranches(
      base,
      height,
      height > 24 ? 5 : 3,
      lightenColour(BARK, context.isSnowy ? 0 : 0.12),
    );
  }
  return [
    ...drawBranches(base, height, 1, BARK),
    ...drawLeafMass(
      offsetPoint(base, 0, -height * 0.69),
      height * 0.45,
      height * 0.31,
      colour,
    ),
  ];
}

export function drawConifer(
  { x, y }: Point,
  height: number,
  { isSnowy }: ArtContext,
  colour: Colour = "#2C6150",
): SceneNode[] {
  const tierCount = 5;
  return createRange(tierCount).flatMap((index) => {
    const halfWidth = height * interpolate(0.25, 0.08, index / (tierCount - 1));
    const footY = y - height * index * 0.17;
    const topY = footY - height * 0.32;
    const tier = fillPath(
      createProfilePath(x, [
        [0, topY],
        [halfWidth, footY],
      ]),
      createCornerShading(colour, x),
    );
    const snowCap = fillPath(
      createProfilePath(x, [
        [0, topY],
        [halfWidth * 0.78, footY - height * 0.07],
        [0, footY - height * 0.11],
      ]),
      createCornerShading(SNOW, x, 0.18),
    );
    return isSnowy ? [tier, snowCap] : [tier];
  });
}

/** `lean` is the crown's horizontal offset from `base`. */
export function drawPalm(
  base: Point,
  height: number,
  lean: number,
  colour: Colour = "#2F7D4F",
  frondLength = height * 0.36,
): SceneNode[] {
  const crown = offsetPoint(base, lean, -height);
  const createFrond = (degrees: number) => {
    const reach = getPolarPoint(crown, frondLength, degrees);
    const tip = offsetPoint(reach, 0, frondLength * 0.32);
    const bend = getPolarPoint(crown, frondLength * 0.62, degrees);
    return formatPath`M${crown}Q${offsetPoint(bend, 0, -frondLength * 0.3)} ${tip}Q${offsetPoint(bend, 0, frondLength * 0.04)} ${crown}Z`;
  };
  return [
    strokePath(
      formatPath`M${base}Q${offsetPoint(base, lean * 0.1, -height * 0.55)} ${crown}`,
      "#7A5F44",
      frondLength * 0.11,
      ROUND_STROKE,
    ),
    fillPath(
      [-128, -78, -22, 48, 98, 138].map(createFrond).join(""),
      shadeColour(colour, 0.32),
    ),
    fillPath([-104, -52, 18, 72, 118].map(createFrond).join(""), colour),
  ];
}
