import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_READING_WIDTH, spacing } from "../app/spacing";

/** Returns padding that centres a scrolling screen's content at reading width and clears the home bar. */
export function useContentPadding() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const spareWidth = width - insets.left - insets.right - MAX_READING_WIDTH;
  return {
    paddingHorizontal: Math.max(spacing.page, spareWidth / 2),
    paddingTop: spacing.page,
    paddingBottom: insets.bottom + spacing.lg,
  };
}
