import { Skia } from "@shopify/react-native-skia";
import { createRoot } from "react-dom/client";

import { createRenderer } from "../../src/rendering/createRenderer";
import { RendererContext } from "../../src/rendering/RendererContext";
import { loadFonts, registerInterfaceFonts } from "../browser/fonts";
import { openDevice } from "../browser/openDevice";
import { DevicePage } from "./DevicePage";

export async function mountDevicePage(container: Element): Promise<void> {
  registerInterfaceFonts();
  const renderer = createRenderer(Skia, await loadFonts());
  createRoot(container).render(
    <RendererContext.Provider value={renderer}>
      <DevicePage device={openDevice()} />
    </RendererContext.Provider>,
  );
}
