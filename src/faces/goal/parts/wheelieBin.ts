/** A wheelie bin seen from the front, and the lists that label bins. */
import {
  drawFitted,
  getTopStrip,
  splitIntoCells,
  trimRect,
} from "../../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../../composition/pageVariants";
import type { FaceBinCollection } from "../../FaceInput";
import type { FontName } from "../../fonts";
import {
  darkenColour,
  isLightColour,
  lightenColour,
  TRANSPARENT,
  WHITE,
  withAlpha,
} from "../../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createPoint,
  createRect,
  getRectPoint,
  offsetPoint,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { drawBevel } from "../../primitives/lighting";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import { createEllipsePath } from "../../primitives/paths";
import { drawText } from "../../primitives/text";
import type { Colour, Rect, SceneNode } from "../../scene";

export type FaceBin = FaceBinCollection["bins"][number];

const BIN_SIZE = { width: 64, height: 100 };

const BODY = "M5 17H59L53.5 92Q53.2 96 49 96H15Q10.8 96 10.5 92Z";
const LID =
  "M2 14Q2 10 6 9L13 4.5Q15 3.5 18 3.5H46Q49 3.5 51 4.5L58 9Q62 10 62 14Z";
const RIM = "M1.5 14.5H62.5V18Q62.5 21.5 58.6 22H5.4Q1.5 21.5 1.5 18Z";
const WHEELS =
  "M3.5 82q0-3 3-3h5v21h-5q-3 0-3-3ZM60.5 82q0-3-3-3h-5v21h5q3 0 3-3Z";
const HANDLE = "M17 4V1.2H47V4";
const PANEL = "M15 30H49L46.3 84Q46.2 87 43 87H21Q17.8 87 17.7 84Z";

/** Stands the bin on the bottom edge of `frame`. Highlights and an outline keep black and white bins distinct on any ground. */
export function drawWheelieBin(colour: Colour, frame: Rect): SceneNode {
  const box = createRect(0, 0, BIN_SIZE.width, BIN_SIZE.height);
  const light = lightenColour(colour, 0.3);
  const shade = darkenColour(colour, 0.32);
  const markColour = isLightColour(colour) ? "#00000070" : "#FFFFFFB8";
  return drawFitted(
    frame,
    box.width,
    box.height,
    [
      fillPath(createEllipsePath(createPoint(37, 99), 36, 3.6), "#0000001F"),
      fillPath(createEllipsePath(createPoint(33, 99), 30, 2.2), "#00000047"),
      fillPath(
        WHEELS,
        createVerticalGradient(createRect(0, 79, 1, 21), [
          "#1B1C1E",
          [0.3, "#55585C"],
          "#0C0C0D",
        ]),
      ),
      strokePath(HANDLE, shade, 2.4, ROUND_STROKE),
      strokePath(
        BODY + LID + RIM,
        withAlpha(darkenColour(colour, 0.6), 0.6),
        1.2,
        ROUND_STROKE,
      ),
      fillPath(
        BODY,
        createHorizontalGradient(box, [
          [0.08, colour],
          [0.2, light],
          [0.32, colour],
          [0.74, darkenColour(colour, 0.1)],
          [0.93, shade],
        ]),
      ),
      fillPath(PANEL, createDiagonalGradient(box, ["#0000002B", "#00000005"])),
      drawBevel(PANEL, createRect(0, 30, 64, 57), 1.1, -0.4),
      fillPath(
        BODY,
        createVerticalGradient(box, [
          [0.21, "#00000066"],
          [0.3, TRANSPARENT],
          [0.8, TRANSPARENT],
          "#00000040",
        ]),
      ),
      strokePath("M25 68v13M32 68v13M39 68v13", "#00000030", 1.8, ROUND_STROKE),
      strokePath(
        "M25.7 68.5v13M32.7 68.5v13M39.7 68.5v13",
        "#FFFFFF26",
        0.7,
        ROUND_STROKE,
      ),
      strokePath(
        "M22.5 48.5L32 39.5l9.5 9M25.5 46.5v10h13v-10M30.2 56.3v-5.5h3.6v5.5",
        markColour,
        1.8,
        ROUND_STROKE,
      ),
      fillPath(
        RIM,
        createHorizontalGradient(box, [light, [0.3, colour], shade]),
      ),
      fillPath(
        LID,
        createVerticalGradient(createRect(0, 3, 1, 11), [
          lightenColour(colour, 0.42),
          [0.55, lightenColour(colour, 0.14)],
          darkenColour(colour, 0.12),
        ]),
      ),
      strokePath("M2 14.3H62", "#00000080", 0.9),
      strokePath("M6 9.6H44M14 5.2H32", "#FFFFFF73", 0.8, ROUND_STROKE),
      fillRect(createRect(24, 11.5, 16, 4.5), shade, 1.6),
    ],
    1,
  );
}

/** Draws a white bin for the lock screen, standing on the bottom edge of `frame`. */
export function drawBinSilhouette(frame: Rect): SceneNode {
  return drawFitted(
    frame,
    BIN_SIZE.width,
    BIN_SIZE.height,
    [
      fillPath(LID + WHEELS, WHITE),
      fillPath(BODY, LOCK_FAINT_COLOUR),
      strokePath(
        `${BODY}${HANDLE}M24 34l1 46M40 34l-1 46`,
        WHITE,
        3.5,
        ROUND_STROKE,
      ),
    ],
    1,
  );
}

/** Lists every bin with its label, in as many columns as `frame` needs. */
export function drawBinLegend(
  bins: FaceBin[],
  frame: Rect,
  font: FontName,
  ink: Colour,
): SceneNode[] {
  const rowPitch = frame.width > 160 ? 17 : 13;
  const columnCount = Math.max(
    Math.ceil(bins.length / Math.max(1, Math.floor(frame.height / 13))),
    Math.min(2, Math.ceil((bins.length * rowPitch) / frame.height)),
  );
  const rowCount = Math.ceil(bins.length / columnCount);
  const cells = splitIntoCells(
    getTopStrip(frame, Math.min(frame.height, rowCount * 23)),
    columnCount,
    rowCount,
  );
  return bins.flatMap(({ label, colour }, index) => {
    const cell = cells[index];
    const size = clamp(Math.min(cell.height * 0.66, cell.width / 7), 10, 14);
    const swatch = createCenteredRect(
      offsetPoint(getRectPoint(cell, 0, 0.5), size * 0.42, 0),
      size * 0.84,
      size,
    );
    const outline = "M0 1h10v2H9l-1 9H2L1 3H0Z";
    return [
      drawFitted(swatch, 10, 12, [
        strokePath(outline, withAlpha(ink, 0.7), 1.4, ROUND_STROKE),
        fillPath(outline, colour),
      ]),
      drawText(label, trimRect(cell, 0, 2, 0, size + 2), {
        font,
        size,
        fill: ink,
        align: "left",
        minScale: 10 / size,
      }),
    ];
  });
}
