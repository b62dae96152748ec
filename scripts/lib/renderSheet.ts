import type { SkImage } from "@shopify/react-native-skia";

import type { Face } from "../../src/faces/defineFace";
import {
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRight,
} from "../../src/faces/primitives/geometry";
import { fillRect } from "../../src/faces/primitives/nodes";
import { drawLabel } from "../../src/faces/primitives/text";
import type { Rect } from "../../src/faces/scene";
import type { Renderer } from "../../src/rendering/createRenderer";
import { CLIP_INTERSECT } from "../../src/rendering/skiaConstants";
import { withResource } from "../../src/rendering/withResource";
import type { SampleRequest } from "./renderSample";
import { renderSample } from "./renderSample";

export interface SheetCell {
  face: Face;
  request: Omit<SampleRequest, "pixelScale">;
  /** In the sheet's pixels. */
  frame: Rect;
  label?: string;
}

export const SHEET_GAP = 16;
export const LABEL_HEIGHT = 26;

const SHEET_COLOUR = "#2A241D";
const LOCK_WALLPAPER_COLOUR = "#4F6580";
const WIDGET_CORNER_RADIUS = 22;

function getCornerRadius({ request, frame }: SheetCell): number {
  if (request.variant === "lock") {
    return frame.width === frame.height ? frame.width / 2 : 0;
  }
  return (WIDGET_CORNER_RADIUS * frame.width) / request.size.width;
}

function paintBackdrop(renderer: Renderer, cells: SheetCell[]): SkImage {
  const width =
    Math.ceil(Math.max(...cells.map(({ frame }) => getRight(frame)))) +
    SHEET_GAP;
  const height =
    Math.ceil(Math.max(...cells.map(({ frame }) => getBottom(frame)))) +
    LABEL_HEIGHT +
    SHEET_GAP / 2;
  const nodes = cells.flatMap((cell) => [
    fillRect(cell.frame, LOCK_WALLPAPER_COLOUR, getCornerRadius(cell)),
    drawLabel(
      cell.label ?? "",
      createPoint(getCenter(cell.frame).x, getBottom(cell.frame) + 16),
      { font: "Inter-Medium", size: 15, fill: "#F1E9DA" },
    ),
  ]);
  const background = fillRect(createRect(0, 0, width, height), SHEET_COLOUR);
  return renderer.paintLayer({
    width,
    height,
    pixelWidth: width,
    pixelHeight: height,
    opaque: true,
    nodes: [background, ...nodes],
  });
}

/** Draws each cell with a widget's rounded corners. The caller disposes of the image. */
export async function renderSheet(
  renderer: Renderer,
  cells: SheetCell[],
): Promise<SkImage> {
  const images: SkImage[] = [];
  for (const { face, request, frame } of cells) {
    images.push(
      await renderSample(renderer, face, {
        ...request,
        pixelScale: frame.width / request.size.width,
      }),
    );
  }
  return withResource(paintBackdrop(renderer, cells), (backdrop) =>
    renderer.createImage(backdrop.width(), backdrop.height(), (canvas) => {
      canvas.drawImage(backdrop, 0, 0);
      cells.forEach((cell, index) => {
        const radius = getCornerRadius(cell);
        canvas.save();
        canvas.clipRRect(
          { rect: cell.frame, rx: radius, ry: radius },
          CLIP_INTERSECT,
          true,
        );
        withResource(images[index], (image) =>
          canvas.drawImage(image, cell.frame.x, cell.frame.y),
        );
        canvas.restore();
      });
    }),
  );
}
