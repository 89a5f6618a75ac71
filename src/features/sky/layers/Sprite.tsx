import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

export interface SpriteProps {
  left: number;
  top: number;
  /** A memoised component. */
  children: ReactElement;
}

/** Moves a child that seldom changes. A transform needs no layout, and a phone's GPU applies it. */
export function Sprite({ left, top, children }: SpriteProps): ReactElement {
  return <View style={[styles.sprite, { transform: [{ translateX: left }, { translateY: top }] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  sprite: { position: "absolute", left: 0, top: 0 },
});
