/** Outlines of hands that point up from a pivot at (0, 0). `width` is half the widest part. */
import { createPoint, createRect } from "../../primitives/geometry";
import { createCirclePath, formatPath } from "../../primitives/paths";
import type { Rect } from "../../scene";

export interface HandShape {
  /** Holes wind anticlockwise, so that the nonzero rule leaves them open. */
  outline: string;
  /** A luminous or painted insert. */
  inlay?: string;
  bounds: Rect;
}

export function createHandShape(
  outline: string,
  length: number,
  width: number,
  tailLength: number,
  inlay?: string,
): HandShape {
  return {
    outline,
    inlay,
    bounds: createRect(-width, -length, 2 * width, length + tailLength),
  };
}

/** An anticlockwise circle on the hand's axis, `distance` from the pivot. */
function createHolePath(distance: number, radius: number): string {
  return formatPath`M${-radius} ${-distance}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

export function createBreguetShape(length: number, width: number): HandShape {
  const ringY = -length * 0.72;
  const baseY = ringY + width * 0.9;
  const tipY = ringY - width * 0.9;
  const outline =
    formatPath`M-2.1 0L-1.2 ${baseY}H1.2L2.1 0ZM-1.7 ${tipY}L-.3 ${-length}H.3L1.7 ${tipY}Z` +
    createCirclePath(createPoint(0, ringY), width) +
    createHolePath(width * 0.1 - ringY, width * 0.64);
  return createHandShape(outline, length, width, 0);
}

export function createSpadeShape(length: number, width: number): HandShape {
  const neckY = -length + width * 4.2;
  const bulbY = neckY - width * 1.5;
  const outline = formatPath`M-1.6 12L-2.6 ${neckY * 0.4}L-1.2 ${neckY}C${-width * 1.2} ${neckY} ${-width * 1.2} ${bulbY} ${-width * 0.55} ${bulbY - width * 0.5}Q-.8 ${bulbY - width * 1.3} 0 ${-length}Q.8 ${bulbY - width * 1.3} ${width * 0.55} ${bulbY - width * 0.5}C${width * 1.2} ${bulbY} ${width * 1.2} ${neckY} 1.2 ${neckY}L2.6 ${neckY * 0.4}L1.6 12Z`;
  return createHandShape(outline, length, width, 12);
}

export function createLeafShape(length: number, width: number): HandShape {
  const outline = formatPath`M-1.2 10V-4C${-width * 1.9} ${-length * 0.42} ${-width * 0.5} ${-length * 0.7} -.3 ${-length}H.3C${width * 0.5} ${-length * 0.7} ${width * 1.9} ${-length * 0.42} 1.2 -4V10Z`;
  return createHandShape(outline, length, width, 10);
}

export function createDauphineShape(length: number, width: number): HandShape {
  return createHandShape(
    formatPath`M0 15L${-width} -3L-.3 ${-length}H.3L${width} -3Z`,
    length,
    width,
    15,
  );
}

export function createSwordShape(length: number, width: number): HandShape {
  const shoulderY = -length * 0.7;
  const outline = formatPath`M-2 12V-10L${-width} ${shoulderY}L0 ${-length}L${width} ${shoulderY}L2 -10V12Z`;
  const inlay = formatPath`M-.9 -16L${1.6 - width} ${shoulderY}L0 ${5 - length}L${width - 1.6} ${shoulderY}L.9 -16Z`;
  return createHandShape(outline, length, width, 12, inlay);
}

export function createSyringeShape(length: number, width: number): HandShape {
  const barrelY = 16 - length;
  const outline = formatPath`M-1.8 10V-8L${-width} -13V${barrelY}L-.7 ${barrelY - 5}V${-length}H.7V${barrelY - 5}L${width} ${barrelY}V-13L1.8 -8V10Z`;
  const inlay = formatPath`M${1.1 - width} -15V${barrelY + 1}H${width - 1.1}V-15Z`;
  return createHandShape(outline, length, width, 10, inlay);
}

export function createBatonShape(
  length: number,
  width: number,
  tailLength = 14,
): HandShape {
  const outline = formatPath`M${-width} ${tailLength}V${width - length}L0 ${-length}L${width} ${width - length}V${tailLength}Z`;
  const inlay = formatPath`M${-width * 0.5} -16V${width * 1.8 - length}H${width * 0.5}V-16Z`;
  return createHandShape(outline, length, width, tailLength, inlay);
}

export function createTaperShape(
  length: number,
  width: number,
  tailLength = 20,
): HandShape {
  const outline = formatPath`M${-width} ${tailLength}L${-width * 0.4} ${-length}H${width * 0.4}L${width} ${tailLength}Z`;
  return createHandShape(outline, length, width, tailLength);
}

export function createArrowShape(length: number, width: number): HandShape {
  const barbY = width * 2.2 - length;
  const outline = formatPath`M-3.4 12L-2.6 ${barbY}H${-width}L0 ${-length}L${width} ${barbY}H2.6L3.4 12Z`;
  const inlay = formatPath`M${2.8 - width} ${barbY - 1.8}L0 ${4.5 - length}L${width - 2.8} ${barbY - 1.8}ZM-1.4 -10V${barbY + 1}H1.4V-10Z`;
  return createHandShape(outline, length, width, 12, inlay);
}

export function createCathedralShape(length: number, width: number): HandShape {
  const baseY = -length * 0.46;
  const middleY = -length * 0.66;
  const paneWidth = width * 0.68;
  const outline = formatPath`M-2 12V${baseY}Q${-width * 1.7} ${middleY + 4} ${-width * 0.5} ${middleY - 10}L0 ${-length}L${width * 0.5} ${middleY - 10}Q${width * 1.7} ${middleY + 4} 2 ${baseY}V12Z`;
  const inlay = formatPath`M-.7 ${baseY - 3}Q${-paneWidth * 1.2} ${middleY + 5} ${-paneWidth} ${middleY}H-.7ZM.7 ${baseY - 3}Q${paneWidth * 1.2} ${middleY + 5} ${paneWidth} ${middleY}H.7ZM${-paneWidth} ${middleY - 1.5}L0 ${middleY - 13}L${paneWidth} ${middleY - 1.5}Z`;
  return createHandShape(outline, length, width, 12, inlay);
}

/** A hand with a three-lobed head. */
export function createTrefoilShape(length: number, width: number): HandShape {
  const headY = width * 2.9 - length;
  const lobeRadius = width * 0.52;
  const outline =
    formatPath`M-2.4 10L-1.3 ${headY - width}L0 ${-length}L1.3 ${headY - width}L2.4 10Z` +
    [
      createPoint(-width * 0.48, headY),
      createPoint(width * 0.48, headY),
      createPoint(0, headY - width * 0.8),
    ]
      .map((center) => createCirclePath(center, lobeRadius))
      .join("");
  return createHandShape(outline, length, width, 10);
}

export function createNeedleShape(length: number): HandShape {
  const tailLength = length * 0.26;
  const outline = formatPath`M-1.7 ${tailLength}L-.8 0L-.4 ${-length}H.4L.8 0L1.7 ${tailLength}Z`;
  return createHandShape(outline, length, 2, tailLength);
}
