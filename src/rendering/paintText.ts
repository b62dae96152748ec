import type {
  SkCanvas,
  SkPaint,
  SkParagraph,
  SkTypefaceFontProvider,
} from "@shopify/react-native-skia";

import { getCapHeight } from "../faces/fonts";
import type { TextNode } from "../faces/scene";
import { paintStyle } from "./paintStyle";
import type { SkiaApi } from "./skiaConstants";
import { TEXT_ALIGNMENTS } from "./skiaConstants";
import { withResource } from "./withResource";

export interface PaintContext {
  skia: SkiaApi;
  fontProvider: SkTypefaceFontProvider;
  /** Tried after a node's font and before the system's fonts. */
  fallbackFamilies: string[];
}

const SHRINK_STEP = 0.05;
const ALIGNMENT_FRACTIONS = {
  left: 0,
  top: 0,
  center: 0.5,
  middle: 0.5,
  right: 1,
  bottom: 1,
};
const FIGURE_FEATURES = [
  { name: "lnum", value: 1 },
  { name: "tnum", value: 1 },
];

/** Skia rounds the layout width down and text widths up, which would wrap text that fits exactly. */
function getLayoutWidth(node: TextNode): number {
  return Math.ceil(node.frame.width) + 1;
}

/** With a `paint` the paragraph is for drawing, and is truncated to the node's line limit. */
function layOutParagraph(
  context: PaintContext,
  node: TextNode,
  scale: number,
  paint?: SkPaint,
): SkParagraph {
  const builder = context.skia.ParagraphBuilder.Make(
    {
      textAlign: TEXT_ALIGNMENTS[node.align ?? "center"],
      disableHinting: true,
      ...(paint && { maxLines: node.maxLines ?? 1, ellipsis: "…" }),
    },
    context.fontProvider,
  );
  const textStyle = {
    fontFamilies: [node.font, ...context.fallbackFamilies],
    fontSize: node.size * scale,
    fontFeatures: FIGURE_FEATURES,
    letterSpacing: (node.letterSpacing ?? 0) * scale,
    heightMultiplier: node.lineHeight ?? 1.2,
  };
  const paragraph = withResource(builder, () =>
    builder.pushStyle(textStyle, paint).addText(node.text).build(),
  );
  paragraph.layout(getLayoutWidth(node));
  return paragraph;
}

function measureBlock(paragraph: SkParagraph, node: TextNode, scale: number) {
  const baselines = paragraph.getLineMetrics().map(({ baseline }) => baseline);
  const capHeight = getCapHeight(node.font, node.size * scale);
  const firstBaseline = baselines[0] ?? 0;
  const lastBaseline = baselines[baselines.length - 1] ?? 0;
  return {
    lineCount: baselines.length,
    // Skia draws each line on a whole-number baseline.
    top: Math.round(firstBaseline) - capHeight,
    height: capHeight + lastBaseline - firstBaseline,
  };
}

function fitsFrame(
  paragraph: SkParagraph,
  node: TextNode,
  scale: number,
): boolean {
  const { lineCount, height } = measureBlock(paragraph, node, scale);
  if (lineCount <= 1) {
    return true;
  }
  const breaksWord = paragraph.getMinIntrinsicWidth() > getLayoutWidth(node);
  return (
    !breaksWord &&
    lineCount <= (node.maxLines ?? 1) &&
    height <= node.frame.height
  );
}

function findFittingScale(context: PaintContext, node: TextNode): number {
  const minScale = node.minScale ?? 0.5;
  // No glyph is wider than 1.5 em, so short labels need no measuring.
  if (
    node.text.length * (1.5 * node.size + (node.letterSpacing ?? 0)) <=
    node.frame.width
  ) {
    return 1;
  }
  for (let scale = 1; scale > minScale; scale -= SHRINK_STEP) {
    if (
      withResource(layOutParagraph(context, node, scale), (paragraph) =>
        fitsFrame(paragraph, node, scale),
      )
    ) {
      return scale;
    }
  }
  return minScale;
}

export function paintText(
  context: PaintContext,
  canvas: SkCanvas,
  node: TextNode,
): void {
  const { frame, align = "center", verticalAlign = "middle" } = node;
  const scale = findFittingScale(context, node);
  paintStyle(context.skia, canvas, node, (paint) =>
    withResource(layOutParagraph(context, node, scale, paint), (paragraph) => {
      const block = measureBlock(paragraph, node, scale);
      const x =
        frame.x +
        (frame.width - getLayoutWidth(node)) * ALIGNMENT_FRACTIONS[align];
      const y =
        frame.y +
        (frame.height - block.height) * ALIGNMENT_FRACTIONS[verticalAlign];
      paragraph.paint(canvas, x, y - block.top);
    }),
  );
}
