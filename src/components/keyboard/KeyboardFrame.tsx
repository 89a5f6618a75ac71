import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

interface KeyboardFrameProps {
  children: ReactNode;
}

/** Shrinks the whole app to the space above the keyboard, so that no page or sheet has to. */
export function KeyboardFrame({ children }: KeyboardFrameProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
