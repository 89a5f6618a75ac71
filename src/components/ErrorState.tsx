import type { ReactElement } from "react";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  /** Says what failed. */
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
