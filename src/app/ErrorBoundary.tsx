import type { PropsWithChildren } from "react";
import { Component } from "react";

import { i18n } from "../core/i18n";
import { FailureScreen } from "./FailureScreen";

export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <FailureScreen
        title={i18n.t("crash.title")}
        message={i18n.t("crash.message")}
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
