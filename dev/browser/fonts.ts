import emojiUrl from "@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf?url";
import sansUrl from "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf?url";
import arabicUrl from "@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf?url";
import japaneseUrl from "@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf?url";
import iconsUrl from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url";
import { Skia } from "@shopify/react-native-skia";

import type { FontFile } from "../../src/core/platform/types";

const BUNDLED_FONT_URLS = Object.fromEntries(
  Object.entries(
    import.meta.glob<string>("../../assets/fonts/*.ttf", {
      eager: true,
      query: "?url",
      import: "default",
    }),
  ).map(([path, url]) => [path.replace(/^.*\/|\.ttf$/g, ""), url]),
);

/** CanvasKit has no system fonts, so these stand in for the phone's fallback. */
const FALLBACK_FONT_URLS = {
  NotoSans: sansUrl,
  NotoSansArabic: arabicUrl,
  NotoSansJP: japaneseUrl,
  NotoEmoji: emojiUrl,
};

/** Declares the fonts that a phone installs with the app. The browser fetches each on first use. */
export function registerInterfaceFonts(): void {
  const urls = { ...BUNDLED_FONT_URLS, MaterialDesignIcons: iconsUrl };
  for (const [family, url] of Object.entries(urls)) {
    document.fonts.add(new FontFace(family, `url(${url})`));
  }
}

export function loadFonts(): Promise<FontFile[]> {
  return Promise.all(
    Object.entries({ ...BUNDLED_FONT_URLS, ...FALLBACK_FONT_URLS }).map(
      async ([family, url]) => {
        const buffer = await (await fetch(url)).arrayBuffer();
        return { family, data: Skia.Data.fromBytes(new Uint8Array(buffer)) };
      },
    ),
  );
}
