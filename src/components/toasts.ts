import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

function showToast(
  type: "success" | "error",
  message: string,
  visibilityTime: number,
) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showNotice(message: string): void {
  showToast("success", message, 3000);
}

export function showProblem(message: string): void {
  showToast("error", message, 6000);
}

/** Logs `error` and shows `message` to the user. */
export function reportFailure(message: string, error: unknown): void {
  console.error(message, error);
  showProblem(message);
}
