import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { ACTION_BAR_HEIGHT } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { ErrorState } from "./ErrorState";
import { useScrollProps } from "./useScrollProps";

interface FailureViewProps {
  title: string;
  onRetry(): void;
}

/** Fills the screen with a failure message and a retry. */
export function FailureView({ title, onRetry }: FailureViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.container}>
      <ScrollView {...useScrollProps()} contentContainerStyle={styles.content}>
        <ErrorState title={title} message="Your places, favourites and settings are safe." onRetry={onRetry} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", paddingVertical: ACTION_BAR_HEIGHT },
}));
