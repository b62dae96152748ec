import { readFileSync } from "node:fs";

import { getSkiaExports } from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";

import { FONT_NAMES } from "../../src/faces/fonts";
import type { Renderer } from "../../src/rendering/createRenderer";
import { createRenderer } from "../../src/rendering/createRenderer";
import type { SkiaApi } from "../../src/rendering/skiaConstants";

/** CanvasKit has no system fonts, so these stand in for the phone's. */
const FALLBACK_FONT_PATHS = {
  NotoSans: "noto-sans/400Regular/NotoSans_400Regular.ttf",
  NotoSansArabic: "noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf",
  NotoSansJP: "noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf",
  NotoColorEmoji: "noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf",
};

/** Returns the app's renderer over Skia's headless build. */
export async function createNodeRenderer(): Promise<Renderer> {
  await LoadSkiaWeb();
  // The headless build declares its own copy of the same types.
  const skia = getSkiaExports().Skia as unknown as SkiaApi;
  const loadFont = (family: string, filePath: string) => ({
    family,
    data: skia.Data.fromBytes(readFileSync(filePath)),
  });
  return createRenderer(skia, [
    ...FONT_NAMES.map((family) =>
      loadFont(family, `assets/fonts/${family}.ttf`),
    ),
    ...Object.entries(FALLBACK_FONT_PATHS).map(([family, filePath]) =>
      loadFont(family, `node_modules/@expo-google-fonts/${filePath}`),
    ),
  ]);
}
