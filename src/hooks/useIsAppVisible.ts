import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Returns false in the background. An "inactive" iOS app is still on screen. */
export function useIsAppVisible(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background",
  );
}
