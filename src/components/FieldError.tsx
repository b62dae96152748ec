import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText } from "./AppText";

export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText role="alert" variant="bodySmall" tone="error">
      {message}
    </AppText>
  ) : null;
}
