import { createStore } from "@/state/store";

/** The focused field, as the night keyboard sees it. */
export interface KeyboardTarget {
  id: string;
  isNumeric: boolean;
  isCapitalExpected: boolean;
  returnLabel: string;
  onInsert(text: string): void;
  onDelete(): void;
  onReturn(): void;
  onHide(): void;
}

/** Null while the night keyboard is hidden. */
export const keyboardTargetStore = createStore<KeyboardTarget | null>(null);

/** True from a press of the "System keyboard" key until that keyboard closes. */
export const systemKeyboardRequestStore = createStore(false);
