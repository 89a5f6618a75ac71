import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useModalLayerProps } from "./modalStack";

interface ModalBackgroundProps {
  children: ReactNode;
}

/** Hides its children from screen readers and keyboard focus while a modal sheet is open. */
export function ModalBackground({ children }: ModalBackgroundProps): ReactElement {
  return (
    // A flattened view would be created when it is first hidden, which reparents every native view inside it.
    <View collapsable={false} {...useModalLayerProps(false)} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
