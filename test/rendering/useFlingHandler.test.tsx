import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { useFlingHandler } from "../../src/rendering/useFlingHandler";
import { renderFace, runTimers } from "../support/renderFace";

function List() {
  return <ScrollView testID="list" onScroll={useFlingHandler()} />;
}

test.each([
  [20, 0],
  [100, 1],
])(
  "scrolling %d points in a frame pauses painting %d times",
  (distance, expectedCount) => {
    jest.useFakeTimers();
    const { renderer } = renderFace(<List />);
    const pauseFor = jest.spyOn(renderer.paintQueue, "pauseFor");
    for (const y of [0, distance]) {
      fireEvent.scroll(screen.getByTestId("list"), {
        nativeEvent: { contentOffset: { y } },
      });
      runTimers(16);
    }
    expect(pauseFor).toHaveBeenCalledTimes(expectedCount);
  },
);
