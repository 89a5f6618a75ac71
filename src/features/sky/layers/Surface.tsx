import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface SurfaceProps {
  backgroundColor: string;
  children: ReactNode;
}

/** Holds the layers of a drawing. It fills its parent, takes no touches and is hidden from screen readers. */
export function Surface({ backgroundColor, children }: SurfaceProps): ReactElement {
  return (
    <View aria-hidden style={[styles.surface, { backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
});
