import { useEffect, useState, type RefObject } from "react";

/** Makes Tab and Shift+Tab wrap round inside `dialog`. */
function wrapTabFocus(event: KeyboardEvent, dialog: HTMLElement): void {
  const tabStops = [...dialog.querySelectorAll<HTMLElement>(":not(:disabled)")].filter(({ tabIndex }) => tabIndex >= 0);
  if (event.shiftKey) tabStops.reverse();
  const isInside = event.target !== dialog && dialog.contains(document.activeElement);
  if (isInside && event.target !== tabStops.at(-1)) return;
  event.preventDefault();
  tabStops[0]?.focus();
}

/** Moves keyboard focus into the dialog, keeps it there if `isModal`, and returns it when the dialog unmounts. */
export function useDialogFocus(dialogRef: RefObject<HTMLElement | null>, isModal: boolean): void {
  // Read during the first render, before a field of the dialog can take focus.
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const dialog = dialogRef.current;
    if (!dialog) return;
    dialog.tabIndex = -1;
    if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
    return () => {
      // The opener is inert until the next render.
      requestAnimationFrame(() => {
        const isFocusLost = document.activeElement === document.body;
        if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
      });
    };
  }, [dialogRef, opener]);

  useEffect(() => {
    if (!isModal) return;
    function handleKeyDown(event: KeyboardEvent): void {
      const dialog = dialogRef.current;
      if (event.key === "Tab" && dialog && !dialog.inert) wrapTabFocus(event, dialog);
    }
    // Captured, because react-native-web stops the propagation of key events from text inputs.
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, [dialogRef, isModal]);
}
