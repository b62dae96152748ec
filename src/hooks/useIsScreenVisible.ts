import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** An "inactive" iOS app is still on screen. */
function isAppVisible(): boolean {
  return AppState.currentState !== "background";
}

/** Returns true while the enclosing screen is focused and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isAppVisible) && isFocused;
}
