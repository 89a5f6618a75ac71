import { Component, type ReactNode } from "react";

import { FailureView } from "./FailureView";

interface RenderErrorBoundaryProps {
  /** Says what failed, in the user's words. */
  title: string;
  children: ReactNode;
}

/** Replaces children that throw while rendering with a message and a retry. */
export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureView title={this.props.title} onRetry={() => this.setState({ hasError: false })} />;
  }
}
