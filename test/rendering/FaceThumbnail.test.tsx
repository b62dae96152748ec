import { screen } from "@testing-library/react-native";
import { Image } from "react-native";

import { SURFACE_SIZES } from "../../src/models/Surface";
import { FaceThumbnail } from "../../src/rendering/FaceThumbnail";
import { createInput } from "../support/faceInputs";
import { renderFace, runTimers } from "../support/renderFace";

jest.unmock("../../src/rendering/FaceThumbnail");

beforeEach(() => jest.useFakeTimers());

function createThumbnail({
  designId = "flip-classic",
  time = "09:09",
  surface = "widget_s",
} = {}) {
  return (
    <FaceThumbnail
      input={createInput(designId, `2027-07-15T${time}:00Z`, { surface })}
      size={SURFACE_SIZES[surface]}
      variant={surface === "lock" ? "lock" : "colour"}
      displayWidth={40}
    />
  );
}

function getUri() {
  return screen.UNSAFE_queryByType(Image)?.props.source.uri;
}

function showThumbnail(options) {
  const view = renderFace(createThumbnail(options));
  runTimers();
  return view;
}

test("has its label before its image is drawn", () => {
  renderFace(createThumbnail());
  expect(screen.getByRole("image", { name: /10:09/ })).toBeOnTheScreen();
  expect(getUri()).toBeUndefined();
});

test.each([
  ["flip-classic", "widget_s", "jpeg"],
  ["flip-hinge", "lock", "png"],
])("%s on %s is a %s", (designId, surface, format) => {
  showThumbnail({ designId, surface });
  expect(getUri()).toMatch(`data:image/${format};base64,`);
});

test("keeps the previous minute's image until the next is drawn", () => {
  showThumbnail();
  const previousUri = getUri();
  screen.rerender(createThumbnail({ time: "09:10" }));
  expect(getUri()).toBe(previousUri);
  runTimers();
  expect(getUri()).toMatch("data:image/");
  expect(getUri()).not.toBe(previousUri);
});

test("a recycled cell does not show its previous design", () => {
  showThumbnail();
  screen.rerender(createThumbnail({ designId: "gauge-redline" }));
  expect(getUri()).toBeUndefined();
});

test("shows a cached image at once, without drawing", () => {
  const { renderer } = showThumbnail();
  const uri = getUri();
  screen.unmount();
  const enqueueJob = jest.spyOn(renderer.paintQueue, "enqueueJob");
  renderFace(createThumbnail(), renderer);
  expect(getUri()).toBe(uri);
  expect(enqueueJob).not.toHaveBeenCalled();
});

test("is not drawn if it leaves the screen first", () => {
  const { renderer } = renderFace(createThumbnail());
  screen.unmount();
  runTimers();
  expect(renderer.imageCache.byteCount).toBe(0);
});

test("caches only the latest image of a design", () => {
  const { renderer } = showThumbnail();
  screen.rerender(createThumbnail({ time: "09:10" }));
  runTimers();
  expect(renderer.thumbnailCache.size).toBe(1);
});
