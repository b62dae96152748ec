import { Skia } from "@shopify/react-native-skia";
import { useSetAtom } from "jotai";
import type { PropsWithChildren } from "react";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { NewerDatabaseError } from "../core/storage/migrateDatabase";
import { useServices } from "../hooks/useServices";
import { createRenderer } from "../rendering/createRenderer";
import { RendererContext } from "../rendering/RendererContext";
import { FailureScreen } from "./FailureScreen";
import { LaunchScreen } from "./LaunchScreen";
import { loadAppAtom } from "./loadAppAtom";

type StartupState =
  | { status: "loading" | "failed" | "newerDatabase" }
  | { status: "ready"; renderer: ReturnType<typeof createRenderer> };

/** Renders `children` once the stored data and the fonts have loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const services = useServices();
  const loadApp = useSetAtom(loadAppAtom);
  const [state, setState] = useState<StartupState>({ status: "loading" });

  const startApp = useCallback(async () => {
    setState({ status: "loading" });
    try {
      const [fontFiles] = await Promise.all([services.loadFonts(), loadApp()]);
      setState({ status: "ready", renderer: createRenderer(Skia, fontFiles) });
    } catch (error) {
      console.error("Start-up failed", error);
      const isNewer = error instanceof NewerDatabaseError;
      setState({ status: isNewer ? "newerDatabase" : "failed" });
    }
  }, [loadApp, services]);

  useEffect(() => {
    startApp();
  }, [startApp]);

  switch (state.status) {
    case "loading":
      return <LaunchScreen />;
    case "ready":
      return (
        <RendererContext.Provider value={state.renderer}>
          {children}
        </RendererContext.Provider>
      );
    default:
      return (
        <FailureScreen
          title={t(`startup.${state.status}.title`)}
          message={t(`startup.${state.status}.message`)}
          onRetry={startApp}
        />
      );
  }
}
