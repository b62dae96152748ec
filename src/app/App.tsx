import "../core/i18n";

import { createStore, Provider as StoreProvider } from "jotai";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { providedServicesAtom } from "../atoms/servicesAtom";
import { SheetHost } from "../components/SheetHost";
import { ToastHost } from "../components/ToastHost";
import type { Services } from "../core/platform/types";
import { RootNavigator } from "../navigation/RootNavigator";
import { AppRuntime } from "./AppRuntime";
import { AppThemeProvider } from "./AppThemeProvider";
import { ErrorBoundary } from "./ErrorBoundary";
import { StartupGate } from "./StartupGate";

export function App({ services }: { services: Services }) {
  const [store] = useState(() => {
    const newStore = createStore();
    newStore.set(providedServicesAtom, services);
    return newStore;
  });

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <AppThemeProvider>
            <ErrorBoundary>
              <StartupGate>
                <AppRuntime />
                <SheetHost>
                  <RootNavigator />
                </SheetHost>
              </StartupGate>
            </ErrorBoundary>
            <ToastHost />
          </AppThemeProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
