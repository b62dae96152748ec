import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { themePreferenceAtom } from "../atoms/preferenceAtoms";
import { darkTheme, lightTheme } from "./theme";

export function AppThemeProvider({ children }: PropsWithChildren) {
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme();
  const isDark =
    (preference === "system" ? systemScheme : preference) === "dark";

  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      {children}
    </PaperProvider>
  );
}
