import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../../app/spacing";

interface ToolsLayout {
  /** The instrument is beside its controls. */
  isWide: boolean;
  /** The window is short, so controls take their smaller size. */
  isCompact: boolean;
  dialSize: number;
  /** The height that is left over once the dial has reached its largest size. */
  spareHeight: number;
}

const DIAL_SIZE_RANGE = { min: 200, max: 460 };
const COMPACT_HEIGHT = 680;
/** The height that the tabs, the tool switch, the controls and the desk clock card leave unavailable to the dial. */
const RESERVED_HEIGHTS = { wide: 132, compact: 330, regular: 480 };

export function useToolsLayout(): ToolsLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const safeHeight = height - insets.top - insets.bottom;
  const isWide = width > height;
  const isCompact = safeHeight < COMPACT_HEIGHT;
  const tallReservedHeight =
    RESERVED_HEIGHTS[isCompact ? "compact" : "regular"];
  const availableHeight =
    safeHeight - (isWide ? RESERVED_HEIGHTS.wide : tallReservedHeight);
  const availableSize = Math.min(
    (isWide ? safeWidth / 2 : safeWidth) - 2 * spacing.page,
    availableHeight,
    DIAL_SIZE_RANGE.max,
  );
  return {
    isWide,
    isCompact,
    spareHeight: Math.max(0, availableHeight - availableSize),
    dialSize: Math.max(DIAL_SIZE_RANGE.min, availableSize),
  };
}
