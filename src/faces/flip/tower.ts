/** Tower: the hours above the minutes on a steel post, lamplit against the dusk. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  listCorners,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawDots } from "../primitives/grids";
import {
  createGlow,
  drawBevel,
  drawGlassReflection,
  drawInnerShadow,
  drawLightPool,
} from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import {
  createEllipsePath,
  createLinePath,
  createPolygonPath,
  createRectPath,
  createSectorPath,
  formatPath,
} from "../primitives/paths";
import type { Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace, getHingeFrame } from "./parts/defineFlipFace";
import {
  createRodGradient,
  drawAxlePins,
  drawFallenCards,
  drawFlapShading,
  splitLockCard,
} from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";
import { drawCables, drawSky } from "./parts/towerSky";

const FONT = "Inter-Bold";
const LAMPLIGHT = "#FFE3AE";
/** The offset from the front of the housing to its back, as seen from below and to the left. */
const DEPTH = { x: -7, y: 4 };
const SIGN_COLOUR = "#C8321E";

const PLANS: PanelPlans = {
  square: {
    hours: [79, 23, 79, 61],
    minutes: [79, 92],
    caption: [11, 52, 45, 56],
  },
  wide: {
    hours: [78, 23, 116, 62],
    minutes: [78, 93],
    caption: [222, 36, 100, 60],
  },
  tall: {
    hours: [30, 40, 118, 99],
    minutes: [30, 148],
    caption: [22, 270, 120, 18],
  },
  banner: {
    hours: [124, 17, 90, 48],
    minutes: [124, 71],
    caption: [246, 26, 120, 70],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 3);
}

/** Two legs braced by a zigzag lattice. */
function drawPost(post: Rect): SceneNode[] {
  const braces = createRange(Math.ceil(post.height / post.width) + 1).map(
    (index) =>
      createPoint(
        post.x + (index % 2) * post.width,
        post.y + index * post.width,
      ),
  );
  const legs = [post.x, getRight(post)].map((x) =>
    createRect(x - 2, post.y, 4, post.height),
  );
  return [
    strokePath(createLinePath(...braces), "#252B42", 2),
    ...legs.map((leg) =>
      fillRect(
        leg,
        createRodGradient(
          leg,
          { highlight: "#FFCFA0", base: "#6A6C88", shade: "#1C2038" },
          "vertical",
        ),
      ),
    ),
  ];
}

function drawSignArm(arm: Rect, direction: number): SceneNode[] {
  const createArm = (rect: Rect) =>
    formatPath`M${rect}H${getRight(rect)}l${direction > 0 ? rect.height * 0.3 : 0} ${rect.height / 2}L${getRectPoint(rect, 1, 1)}H${rect.x}Z`;
  const outline = createArm(arm);
  return [
    fillPath(
      createArm(offsetRect(arm, -1.8, 1.2)),
      createVerticalGradient(arm, ["#FF9A66", "#6E1410"]),
    ),
    fillPath(outline, createDiagonalGradient(arm, ["#D23A22", "#85150F"])),
    strokePath(createArm(insetRect(arm, 2)), "#FFF1DC", 0.9),
    drawGlassReflection(outline, arm, 0.14),
    drawBevel(outline, arm, 0.8, 0.5),
  ];
}

/** A riveted steel box, whose left side catches the sunset. */
function drawHousing(housing: Rect): SceneNode[] {
  const [topLeft, , bottomRight, bottomLeft] = listCorners(housing);
  const toBack = (corner: Point) => offsetPoint(corner, DEPTH.x, DEPTH.y);
  const louvres = createRange(Math.floor(housing.height / 5) - 5).map(
    (index) =>
      formatPath`M${offsetPoint(topLeft, -1.6, 15 + index * 5)}l-3.8 2.2`,
  );
  return [
    fillPath(
      createPolygonPath([
        bottomLeft,
        bottomRight,
        toBack(bottomRight),
        toBack(bottomLeft),
      ]),
      "#0D0F1E",
    ),
    fillPath(
      createPolygonPath([
        topLeft,
        bottomLeft,
        toBack(bottomLeft),
        toBack(topLeft),
      ]),
      createVerticalGradient(housing, ["#6B6590", [0.6, "#D08E78"], "#F6B57C"]),
    ),
    strokePath(louvres.join(""), "#2A1E34A0", 1.1),
    fillRect(
      housing,
      createVerticalGradient(housing, ["#77705F", [0.2, "#3A3E4E"], "#171A2B"]),
      0.8,
    ),
    drawBevel(createRectPath(insetRect(housing, 0.5), 0.8), housing, 1, 0.7),
    drawDots(listCorners(insetRect(housing, 2.8)), "#C9C2B4", 1.9),
  ];
}

/** Two shaded lamps on goosenecks above `housing`. */
function drawLamps(housing: Rect): SceneNode[] {
  return [0.26, 0.74].flatMap((fractionX) => {
    const bulb = offsetPoint(getRectPoint(housing, fractionX, 0), 0, -2);
    const shade = createCenteredRect(bulb, 20, 12);
    return [
      strokePath(
        formatPath`M${offsetPoint(bulb, -8, 3)}v-8q0-5 4-5t4 4`,
        "#141829",
        1.3,
      ),
      drawLightPool(offsetPoint(bulb, 0, 3), 20, LAMPLIGHT, 0.75),
      fillPath(
        formatPath`M${offsetPoint(bulb, -10, 0)}q2-6.5 10-6.5t10 6.5Z`,
        createRodGradient(
          shade,
          { highlight: "#8FC4AE", base: "#24604F", shade: "#0E2A28" },
          "vertical",
        ),
      ),
      fillPath(
        createEllipsePath(bulb, 10, 1.7),
        "#FFF8E2",
        createGlow(LAMPLIGHT, 4, 1),
      ),
    ];
  });
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, display, panels, caption, shape } = stage;
  const housing = insetRect(offsetRect(display, 0, 1), -5, -6);
  const post = createRect(
    getCenter(display).x - 11,
    bounds.y - 4,
    22,
    bounds.height + 8,
  );
  const brackets =
    shape === "tall"
      ? []
      : [0.2, 0.8].map((fractionY) =>
          createLinePath(
            getRectPoint(caption, 0.5, fractionY),
            createPoint(post.x, getRectPoint(caption, 0, fractionY).y),
          ),
        );
  return [
    ...drawSky(bounds, 46),
    ...drawCables(
      createPoint(getCenter(post).x, shape === "wide" ? 100 : 14),
      240,
    ),
    ...drawPost(post),
    ...brackets.map((bracket) => strokePath(bracket, "#1C2038", 3.4)),
    ...drawSignArm(insetRect(caption, -4, -5), shape === "square" ? 0 : 1),
    ...drawHousing(housing),
    ...drawLamps(housing),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#B9B2AC").slice(1),
    ),
  ];
}

function drawCard(card: Rect, { digits, index }: CardContent): SceneNode[] {
  // The lamps' light fades down the two cards.
  const paper = index === 0 ? ["#FFF6DA", "#EFE0C4"] : ["#EADCC6", "#BDB8C2"];
  return [
    fillPath(createOutline(card), createVerticalGradient(card, paper)),
    drawNumerals(card, digits, {
      font: FONT,
      fill: "#12161C",
      heightFraction: 0.7,
      widthFraction: 0.86,
    }),
    drawFlapShading(createOutline(card), card, "#2A2638", 0.2),
    drawInnerShadow(createOutline(card), card, 1.4),
  ];
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return [
    strokePath(
      "M1-2V62M9-2V62M1 0l8 7.5-8 7.5 8 7.5-8 7.5 8 7.5-8 7.5 8 7.5-8 7.5M9 4H74M9 56H74",
      withAlpha(WHITE, 0.85),
      1.3,
    ),
    splitLockCard(card, [
      drawLockNumerals(offsetRect(card, 5, 0), digits, FONT, 0.8),
    ]),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const lamp = createPoint(141, 206);
  return [
    ...drawSky(bounds, 64),
    ...drawCables(createPoint(141, 316), 200),
    ...drawPost(createRect(130, 214, 22, bounds.height)),
    fillRect(createRect(125, 210, 32, 6), "#1C2038", 1.5),
    drawLightPool(lamp, 30, "#FF5A3C", 0.7),
    fillPath(
      createSectorPath(offsetPoint(lamp, 0, 4), 0, 9, -90, 90),
      SIGN_COLOUR,
    ),
    ...[236, 272].map((y, index) =>
      rotateNodes(
        createPoint(141, y + 10),
        index * -24 + 180,
        drawSignArm(createRect(122, y, 96 - index * 14, 20), 1),
      ),
    ),
    drawDots([createPoint(141, 246), createPoint(141, 282)], "#232931", 7),
  ];
}

export const towerFace = defineFlipFace({
  backgroundColour: "#22366F",
  plans: PLANS,
  caption: { font: FONT, size: 11, colour: WHITE, letterSpacing: 0.4 },
  drawBackground,
  drawCard,
  hardware: {
    getFrame: getHingeFrame,
    draw: (card) => drawAxlePins(card, METALS.gunmetal, "#232931"),
  },
  drawLockCard,
  drawWallpaper,
});
