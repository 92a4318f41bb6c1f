import { Component } from "react";
import type { ReactNode } from "react";
import { getErrorMessage } from "../../services/requestError";
import { i18n } from "../../translations/i18n";
import { Screen } from "../layout/Screen";
import type { ScreenProps } from "../layout/Screen";
import { StateMessage } from "./StateMessage";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Confines a rendering error to one screen, so that the others stay usable. */
export class ErrorBoundary extends Component<
  Pick<ScreenProps, "header" | "children">,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={this.props.header}>
        <StateMessage
          icon="error-outline"
          title={getErrorMessage(null)}
          action={{
            label: i18n.t("common.retry"),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
