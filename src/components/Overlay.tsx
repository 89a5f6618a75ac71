import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { createContext, useContext, useId, type ReactNode } from "react";

interface OverlayProps {
  children: ReactNode;
}

const IsInOverlayContext = createContext(false);

/**
 * Renders its children above the navigator while their screen is focused. It replaces the system modal, which ignores
 * night mode. The children see the providers of App.tsx but none from inside the screen.
 */
export function Overlay({ children }: OverlayProps): ReactNode {
  const isFocused = useIsFocused();
  // The portal host renders its entries as a list without adding keys.
  const key = useId();
  if (useContext(IsInOverlayContext)) return children;
  return (
    isFocused && (
      <Portal>
        <IsInOverlayContext key={key} value>
          {children}
        </IsInOverlayContext>
      </Portal>
    )
  );
}
