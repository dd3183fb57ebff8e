import { logError } from "@berapa/client/diagnostics/log-error";
import { RenderErrorView } from "@berapa/ui/recovery/recovery-views";
import { Component, type ComponentProps, type ReactNode } from "react";
import { AppUiProvider } from "./app-ui-provider";

type BoundaryState = { hasError: boolean };

export class RenderErrorBoundary extends Component<
  ComponentProps<typeof AppUiProvider>,
  BoundaryState
> {
  override state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    logError("Render failed", error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <AppUiProvider language={this.props.language} appearance={this.props.appearance}>
        <RenderErrorView onRetry={() => this.setState({ hasError: false })} />
      </AppUiProvider>
    );
  }
}
