import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppMark } from "@/components/AppMark";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/theme/metrics";

interface AppSignatureProps {
  markSize: number;
}

/** The mark over the app's name and version. */
export function AppSignature({ markSize }: AppSignatureProps): ReactElement {
  return (
    <View accessible style={styles.signature}>
      <AppMark size={markSize} />
      <AppText variant="wordmark" style={styles.name}>
        Alidade
      </AppText>
      <AppText variant="caption">Version {Constants.expoConfig?.version}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  signature: { alignItems: "center", paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.xs },
});
