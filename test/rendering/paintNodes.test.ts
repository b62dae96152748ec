import { createNodeRenderer } from "../../scripts/lib/createNodeRenderer";
import { getCapHeight } from "../../src/faces/fonts";
import { createPoint, createRect } from "../../src/faces/primitives/geometry";
import { createConicGradient } from "../../src/faces/primitives/gradients";
import { drawSoftShape } from "../../src/faces/primitives/lighting";
import {
  fillPath,
  fillPathWithHoles,
  fillRect,
  groupNodes,
} from "../../src/faces/primitives/nodes";
import { drawText } from "../../src/faces/primitives/text";
import { getInkBounds, paintPixels } from "../support/pixels";

const FRAME = createRect(0, 0, 100, 100);
const TEXT_STYLE = { font: "Inter-Bold", size: 40, fill: "#000000" };
let paint;

beforeAll(async () => {
  const renderer = await createNodeRenderer();
  paint = (...nodes) => paintPixels(renderer, nodes);
});

test("a conic gradient starts at 12 o'clock and runs clockwise", () => {
  const gradient = createConicGradient(createPoint(50, 50), [
    [0.25, "#FF0000"],
    [0.25, "#0000FF"],
  ]);
  const { getPixel } = paint(fillRect(FRAME, gradient));
  expect([getPixel(75, 25), getPixel(25, 25)]).toEqual([
    [255, 0, 0, 255],
    [0, 0, 255, 255],
  ]);
});

test("the even-odd rule leaves a hole", () => {
  expect(
    paint(
      fillPathWithHoles("M0 0h100v100H0ZM25 25h50v50H25Z", "#000000"),
    ).getPixel(50, 50)[3],
  ).toBe(0);
});

test("a transparent shape still casts its shadow", () => {
  expect(
    paint(drawSoftShape("M20 20h60v60H20Z", "#000000", 4)).getPixel(50, 50)[3],
  ).toBe(255);
});

test("a group's clip follows its transform", () => {
  const group = groupNodes([fillRect(FRAME, "#000000")], {
    transform: [2, 0, 0, 1, 10, 5],
    clip: "M0 0h10v10H0Z",
  });
  expect(getInkBounds(paint(group))).toEqual({
    left: 10,
    right: 30,
    top: 5,
    bottom: 15,
  });
});

test("a group's opacity applies once where its children overlap", () => {
  const group = groupNodes(
    [fillRect(FRAME, "#000000"), fillRect(FRAME, "#000000")],
    { opacity: 0.5 },
  );
  expect(paint(group).getPixel(50, 50)[3]).toBe(128);
});

test("invalid path data is reported", () => {
  expect(() => paint(fillPath("M0 0Lx", "#000000"))).toThrow(
    'Invalid SVG path data "M0 0Lx"',
  );
});

test("text is centred on its capitals", () => {
  const { top, bottom } = getInkBounds(
    paint(drawText("HE", FRAME, TEXT_STYLE)),
  );
  const halfHeight = getCapHeight(TEXT_STYLE.font, TEXT_STYLE.size) / 2;
  expect(
    Math.max(
      Math.abs(top - (50 - halfHeight)),
      Math.abs(bottom - (50 + halfHeight)),
    ),
  ).toBeLessThanOrEqual(1);
});

test.each([
  ["Latin", "Grandmother’s ninetieth birthday in town"],
  ["Japanese", "東京で友達と夕食、それから夜の散歩と花火大会"],
  ["Arabic", "اجتماع الفريق الأسبوعي لمراجعة المشروع"],
  ["emoji", "🎂🎉🎈🎁🎂🎉🎈🎁🎂🎉🎈🎁"],
])("long %s text stays inside its frame", (_, text) => {
  const { left, right } = getInkBounds(
    paint(
      drawText(text, createRect(15, 20, 70, 60), {
        ...TEXT_STYLE,
        size: 20,
        maxLines: 2,
      }),
    ),
  );
  expect(left).toBeGreaterThanOrEqual(14);
  expect(right).toBeLessThanOrEqual(86);
  expect(right - left).toBeGreaterThan(30);
});

test("Zilla Slab draws digit-only text with lining figures", () => {
  const font = "ZillaSlab-Bold";
  const { top, bottom } = getInkBounds(
    paint(drawText("0", FRAME, { ...TEXT_STYLE, font })),
  );
  expect(Math.abs(bottom - top - getCapHeight(font, 40))).toBeLessThan(2);
});
