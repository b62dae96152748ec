import { screen } from "@testing-library/react-native";

import { LiveFace } from "../../src/rendering/LiveFace";
import { createInput } from "../support/faceInputs";
import { getDifferenceRatio, readPixels } from "../support/pixels";
import { renderFace, runTimers } from "../support/renderFace";

jest.unmock("../../src/rendering/LiveFace");

const SIZE = { width: 364, height: 170 };
const DISPLAY_WIDTH = 182;

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse("2027-07-15T09:09:00Z") }),
);

function createFace({
  designId = "flip-classic",
  time = "09:09",
  showSeconds = false,
  ...props
} = {}) {
  return (
    <LiveFace
      input={createInput(designId, `2027-07-15T${time}:00Z`, {
        assignment: { showSeconds },
      })}
      size={SIZE}
      displayWidth={DISPLAY_WIDTH}
      variant="colour"
      isRunning
      clockOffsetMs={0}
      {...props}
    />
  );
}

function getPicture() {
  return screen.UNSAFE_root.find(({ props }) => props.picture).props.picture
    .value;
}

function readFrame(renderer) {
  return readPixels(
    renderer.createImage(DISPLAY_WIDTH, 85, (canvas) =>
      canvas.drawPicture(getPicture()),
    ),
  );
}

function showFace(options) {
  const view = renderFace(createFace(options));
  runTimers();
  return view;
}

function sumChannel({ bytes }, channelIndex) {
  return bytes.reduce(
    (sum, value, index) => sum + (index % 4 === channelIndex ? value : 0),
    0,
  );
}

test("shows an opaque placeholder until its first paint", () => {
  const { renderer } = renderFace(createFace());
  const placeholder = readFrame(renderer);
  runTimers();
  expect(placeholder.getPixel(90, 40)[3]).toBe(255);
  expect(getDifferenceRatio(placeholder, readFrame(renderer))).toBeGreaterThan(
    0.02,
  );
});

test("ticks its seconds without a React commit", () => {
  const { renderer, onCommit } = showFace({ showSeconds: true });
  const firstFrame = readFrame(renderer);
  onCommit.mockClear();
  runTimers(3000);
  expect(getDifferenceRatio(firstFrame, readFrame(renderer))).toBeGreaterThan(
    0,
  );
  expect(onCommit).not.toHaveBeenCalled();
});

test("animates to the next minute and then rests", () => {
  const { renderer } = showFace();
  screen.rerender(createFace({ time: "09:10" }));
  runTimers(300);
  const movingFrame = readFrame(renderer);
  runTimers(2000);
  expect(getDifferenceRatio(movingFrame, readFrame(renderer))).toBeGreaterThan(
    0,
  );
  expect(jest.getTimerCount()).toBe(0);
});

test("leaves no timer or animation running when it is stopped", () => {
  showFace({ showSeconds: true });
  screen.rerender(createFace({ showSeconds: true, isRunning: false }));
  runTimers(1000);
  expect(jest.getTimerCount()).toBe(0);
});

test("disposes of a picture after replacing it", () => {
  showFace({ showSeconds: true });
  const dispose = jest.spyOn(getPicture(), "dispose");
  runTimers(2000);
  expect(dispose).toHaveBeenCalledTimes(1);
});

test("releases every scene that it painted when it unmounts", () => {
  const { renderer } = renderFace(createFace());
  const addImage = jest.spyOn(renderer.imageCache, "addImage");
  for (const time of ["09:10", "09:11", "09:12"]) {
    screen.rerender(createFace({ time }));
    runTimers();
  }
  const disposals = addImage.mock.calls.map(([, image]) =>
    jest.spyOn(image, "dispose"),
  );
  screen.unmount();
  runTimers(1000);
  const oversizedImage = { width: () => 10_000, height: () => 10_000 };
  renderer.imageCache.addImage("evicts the rest", oversizedImage);
  expect(new Set(disposals.map(({ mock }) => mock.calls.length))).toEqual(
    new Set([1]),
  );
});

describe("red mode", () => {
  test("leaves no green or blue", () => {
    const frame = readFrame(showFace({ isRedMode: true }).renderer);
    expect(sumChannel(frame, 0)).toBeGreaterThan(0);
    expect(sumChannel(frame, 1) + sumChannel(frame, 2)).toBe(0);
  });

  test("turns a light face dark", () => {
    const designId = "calendar-letterpress";
    const plain = readFrame(showFace({ designId }).renderer);
    const red = readFrame(showFace({ designId, isRedMode: true }).renderer);
    expect(sumChannel(red, 0)).toBeLessThan(sumChannel(plain, 0) / 2);
  });
});
