import { Skia } from "@shopify/react-native-skia";
import { act, render } from "@testing-library/react-native";
import { readFileSync } from "fs";
import { Profiler } from "react";

import { FONT_NAMES } from "../../src/faces/fonts";
import { createRenderer } from "../../src/rendering/createRenderer";
import { RendererContext } from "../../src/rendering/RendererContext";

function createSkiaRenderer() {
  return createRenderer(
    Skia,
    FONT_NAMES.map((family) => ({
      family,
      data: Skia.Data.fromBytes(readFileSync(`assets/fonts/${family}.ttf`)),
    })),
  );
}

export function runTimers(durationMs = 50) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Mounts `element` over a real renderer. `onCommit` is called for each React commit. */
export function renderFace(element, renderer = createSkiaRenderer()) {
  const onCommit = jest.fn();
  const wrapper = ({ children }) => (
    <RendererContext.Provider value={renderer}>
      <Profiler id="face" onRender={onCommit}>
        {children}
      </Profiler>
    </RendererContext.Provider>
  );
  render(element, { wrapper });
  return { renderer, onCommit };
}
