import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_READING_WIDTH, spacing } from "../app/spacing";
import { useContentWidth } from "./useContentWidth";

/** Returns padding that centres a scrolling screen's content at reading width and clears the home bar. */
export function useContentPadding() {
  const spareWidth = useContentWidth() - MAX_READING_WIDTH;
  return {
    paddingHorizontal: Math.max(spacing.page, spareWidth / 2),
    paddingTop: spacing.page,
    paddingBottom: useSafeAreaInsets().bottom + spacing.lg,
  };
}
