import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";

import { useStoreValue } from "@/state/store";

import { keyboardTargetStore, systemKeyboardRequestStore } from "./keyboardStores";
import { NightKeyboard } from "./NightKeyboard";

interface KeyboardFrameProps {
  children: ReactNode;
}

/** Shrinks the whole app to the space above the system keyboard or the night keyboard, so that no page or sheet has to. */
export function KeyboardFrame({ children }: KeyboardFrameProps): ReactElement {
  const target = useStoreValue(keyboardTargetStore);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () => systemKeyboardRequestStore.setValue(false));
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {/* If this view were flattened, VoiceOver would ignore the keys as siblings of a modal sheet. */}
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
      {target && <NightKeyboard key={target.id} target={target} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
