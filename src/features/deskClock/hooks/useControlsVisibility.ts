import { useEffect, useState } from "react";

const HIDE_TIMEOUT_MS = 6000;

interface ControlsVisibility {
  isVisible: boolean;
  toggleVisibility(): void;
  /** Toggles without a timeout, which a screen-reader user could not meet. */
  toggleWithoutTimeout(): void;
  restartTimeout(): void;
}

/** The controls show on entry, and hide after a few seconds without a touch. */
export function useControlsVisibility(): ControlsVisibility {
  const [state, setState] = useState({ isVisible: true, hasTimeout: true });

  useEffect(() => {
    if (state.isVisible && state.hasTimeout) {
      const timeoutId = setTimeout(
        () => setState({ ...state, isVisible: false }),
        HIDE_TIMEOUT_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [state]);

  return {
    isVisible: state.isVisible,
    toggleVisibility: () =>
      setState({ isVisible: !state.isVisible, hasTimeout: true }),
    toggleWithoutTimeout: () =>
      setState({ isVisible: !state.isVisible, hasTimeout: false }),
    restartTimeout: () =>
      setState((current) => ({ ...current, isVisible: true })),
  };
}
