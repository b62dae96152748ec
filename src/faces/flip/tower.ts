/** Tower: the hours above the minutes on a steel post, against an open sky. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  listCorners,
  offsetPoint,
  offsetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRulingPath, drawDots } from "../primitives/grids";
import {
  createDropShadows,
  drawBevel,
  drawLightPool,
} from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import {
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createLinePath,
  createRectPath,
  createSectorPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../scene";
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

const FONT = "Inter-Bold";
const SIGN_COLOUR = "#C8321E";

const PLANS: PanelPlans = {
  square: {
    hours: [74, 15, 83, 65],
    minutes: [74, 89],
    caption: [12, 57, 46, 56],
  },
  wide: {
    hours: [70, 12, 124, 69],
    minutes: [70, 88],
    caption: [222, 36, 100, 60],
  },
  tall: {
    hours: [24, 34, 122, 102],
    minutes: [24, 146],
    caption: [22, 270, 120, 18],
  },
  banner: {
    hours: [120, 5, 96, 57],
    minutes: [120, 67],
    caption: [246, 26, 120, 70],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 3);
}

function drawCloud(base: Point, scale: number): SceneNode {
  const box = createRect(-40, -26, 80, 26);
  return translateNodes(
    base,
    [
      fillPath(
        "M-40 0a9 9 0 0 1 9-9a12 12 0 0 1 16-8a15 15 0 0 1 28 1a10 10 0 0 1 15 7a9 9 0 0 1 12 9Z",
        createVerticalGradient(box, ["#FFFFFFF2", "#E3F0FA99"]),
      ),
    ],
    scale,
  );
}

function drawSkyline(
  bounds: Rect,
  maxHeight: number,
  colour: Colour,
  seed: number,
): SceneNode[] {
  const random = createRandom(seed);
  const blocks = splitIntoColumns(bounds, Math.round(bounds.width / 15)).map(
    (column) => {
      const height = maxHeight * random(0.35, 1);
      return createRect(
        column.x,
        getBottom(bounds) - height,
        column.width + 0.3,
        height,
      );
    },
  );
  const roofs = blocks
    .filter((_, index) => index % 3 === 1)
    .map((block) => formatPath`M${block.x + 3} ${block.y}v-3h4l.5-7 .5 7h4v3Z`);
  return [
    fillPath(
      blocks.map((block) => createRectPath(block)).join("") + roofs.join(""),
      colour,
    ),
    strokePath(
      blocks
        .map((block) =>
          createRulingPath(insetRect(block, 3, 3), 4, "horizontal"),
        )
        .join(""),
      "#FFFFFF55",
      1.4,
      { dash: [1.8, 1.8] },
    ),
  ];
}

function drawSky(bounds: Rect, skylineHeight: number): SceneNode[] {
  return [
    fillRect(
      bounds,
      createVerticalGradient(bounds, ["#2476CC", [0.6, "#8CC6F0"], "#F3EBD8"]),
    ),
    drawLightPool(
      offsetPoint(getRectPoint(bounds, 0.06, 1), 0, -skylineHeight * 1.5),
      skylineHeight * 2.2,
      "#FFF6D6",
      0.8,
    ),
    drawCloud(
      offsetPoint(getRectPoint(bounds, 0.1, 1), 0, -skylineHeight * 2.7),
      0.8,
    ),
    drawCloud(
      offsetPoint(getRectPoint(bounds, 0.94, 1), 0, -skylineHeight * 1.2),
      1.2,
    ),
    drawCloud(
      offsetPoint(getRectPoint(bounds, 0.05, 1), 0, -skylineHeight * 0.7),
      1.1,
    ),
    ...drawSkyline(bounds, skylineHeight, "#9BBAD6", 2),
    ...drawSkyline(
      offsetRect(insetRect(bounds, -5, 0), 0, 4),
      skylineHeight * 0.62,
      "#5C84AC",
      5,
    ),
  ];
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
    strokePath(createLinePath(...braces), "#46505B", 2),
    ...legs.map((leg) =>
      fillRect(
        leg,
        createRodGradient(
          leg,
          { ...METALS.steel, shade: "#3C444E" },
          "vertical",
        ),
      ),
    ),
  ];
}

/** Two sagging cables that leave each side of the post at `anchor`, with birds on the upper one. */
function drawCables(anchor: Point, span: number): SceneNode[] {
  const sag = 18;
  const cables = [-1, 1].flatMap((side) =>
    [0, 7].map(
      (drop) =>
        formatPath`M${anchor.x} ${anchor.y + drop}q${(side * span) / 2} ${2 * sag} ${side * span} 0`,
    ),
  );
  const birds = [-0.36, -0.42, 0.5, 0.56, 0.7].map((fraction) => {
    const perch = offsetPoint(
      anchor,
      span * fraction,
      4 * sag * Math.abs(fraction) * (1 - Math.abs(fraction)),
    );
    return formatPath`M${perch}l-3.4 3 1.2-4q0-3 2.2-4a1.5 1.5 0 0 1 3-.6l1.4.5-1.4.6q.6 3.5-3 4.5Z`;
  });
  return [
    strokePath(cables.join(""), "#28364A", 0.5),
    fillPath(birds.join(""), "#1E2A3A"),
  ];
}

function drawSignArm(arm: Rect, direction: number): SceneNode[] {
  const createArm = (rect: Rect) =>
    formatPath`M${rect}H${getRight(rect)}l${direction > 0 ? rect.height * 0.3 : 0} ${rect.height / 2}L${getRectPoint(rect, 1, 1)}H${rect.x}Z`;
  return [
    fillPath(
      createArm(arm),
      createVerticalGradient(arm, [SIGN_COLOUR, "#A32413"]),
      createDropShadows(1.4, 0.35),
    ),
    strokePath(createArm(insetRect(arm, 2)), WHITE, 0.9),
  ];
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
    ...brackets.map((bracket) => strokePath(bracket, "#3C444E", 3.4)),
    ...drawSignArm(insetRect(caption, -4, -5), shape === "square" ? 0 : 1),
    fillRect(
      housing,
      createDiagonalGradient(housing, ["#5A6571", "#232931"]),
      6,
      createDropShadows(2, 0.35),
    ),
    drawBevel(createRectPath(insetRect(housing, 0.6), 5.5), housing, 1.2, 0.6),
    drawDots(listCorners(insetRect(housing, 3.2)), "#C9D0D7", 2),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#D5D9DD").slice(1),
    ),
  ];
}

function drawCard(card: Rect, { digits }: CardContent): SceneNode[] {
  return [
    fillPath(createOutline(card), "#FBFCFD"),
    drawNumerals(card, digits, {
      font: FONT,
      fill: "#12161C",
      heightFraction: 0.7,
      widthFraction: 0.86,
    }),
    drawFlapShading(createOutline(card), card, "#39424D"),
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
    fillRect(createRect(125, 210, 32, 6), "#3C444E", 1.5),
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
  backgroundColour: "#2F6FB5",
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
