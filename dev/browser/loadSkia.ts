import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasmUrl from "canvaskit-wasm/bin/full/canvaskit.wasm?url";

/** Must resolve before any module imports Skia. */
export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl });
}
