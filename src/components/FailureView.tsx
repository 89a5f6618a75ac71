import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";

import { ErrorState } from "./ErrorState";

interface FailureViewProps {
  title: string;
  onRetry(): void;
}

/** Fills the screen with a failure message and a retry. */
export function FailureView({ title, onRetry }: FailureViewProps): ReactElement {
  return (
    <View role="alert" style={useStyles().container}>
      <ErrorState title={title} message="Your places, favourites and settings are safe." onRetry={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: "center", backgroundColor: colors.background },
}));
