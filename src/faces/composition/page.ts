/** A page is a stage that takes the scene's own proportions, for faces that lay out text beside their art. */
import { clamp } from "../primitives/geometry";
import type { Layout } from "../primitives/layout";
import { isSpacious, selectLayout } from "../primitives/layout";
import type { Stage } from "../primitives/stage";
import { createStage } from "../primitives/stage";
import type { Rect, Size } from "../scene";
import { getLeftStrip, getTopStrip, trimRect } from "./pageRegions";

export interface Page {
  layout: Layout;
  stage: Stage;
  frame: Rect;
}

export interface PageRegions {
  art: Rect;
  /** Holds the text. */
  panel: Rect;
}

/** Returns the page's short side in stage units. A low strip has fewer units, so that its text stays legible. */
function getShortSide(size: Size, layout: Layout): number {
  if (layout === "small" || layout === "large") {
    return layout === "small" ? 170 : 300;
  }
  if (isSpacious(size)) {
    return 200;
  }
  const aspectRatio = Math.max(
    size.width / size.height,
    size.height / size.width,
  );
  return clamp((layout === "wide" ? 440 : 310) / aspectRatio, 120, 170);
}

export function createPage(size: Size): Page {
  const layout = selectLayout(size);
  const scale = Math.min(size.width, size.height) / getShortSide(size, layout);
  const stage = createStage(size, size.width / scale, size.height / scale);
  return { layout, stage, frame: stage.frame };
}

/** Gives `artShares[layout]` of the page to the art: its left on a wide page, otherwise its top. */
export function splitPage(
  { layout, frame }: Page,
  artShares: Record<Layout, number>,
  margin = 16,
): PageRegions {
  if (layout === "wide") {
    const width = frame.width * artShares.wide;
    return {
      art: getLeftStrip(frame, width),
      panel: trimRect(frame, margin - 2, margin, margin - 2, width + 6),
    };
  }
  const height = frame.height * artShares[layout];
  const bottomMargin = layout === "small" ? margin - 6 : margin - 2;
  return {
    art: getTopStrip(frame, height),
    panel: trimRect(frame, height, margin, bottomMargin, margin),
  };
}

/** Like `splitPage`, but the art spans the top of a wide page too. */
export function splitAboveFooter(
  page: Page,
  artShares: Record<Layout, number>,
): PageRegions {
  return splitPage(
    { ...page, layout: page.layout === "wide" ? "small" : page.layout },
    page.layout === "wide"
      ? { ...artShares, small: artShares.wide }
      : artShares,
  );
}
