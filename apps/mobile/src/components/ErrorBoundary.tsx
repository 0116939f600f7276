import { Screen } from "@luxkontor/ui";
import { Component, type PropsWithChildren, type ReactNode } from "react";

import { ErrorState } from "./ErrorState";

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces children that fail to render with an error state. Retrying mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren<{ onError?: () => void }>, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}
