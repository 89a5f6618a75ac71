import type { ReactElement } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardSheetProps {
  title?: string;
  /** Says what would be lost. */
  message: string;
  onDiscard(): void;
  onCancel(): void;
}

/** Asks before a form with unsaved changes closes. */
export function DiscardSheet({
  title = "Discard your changes?",
  message,
  onDiscard,
  onCancel,
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
