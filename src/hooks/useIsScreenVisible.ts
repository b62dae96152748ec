import { useIsFocused } from "@react-navigation/native";

import { useIsAppVisible } from "./useIsAppVisible";

/** Returns true while the enclosing screen is focused and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppVisible() && isFocused;
}
