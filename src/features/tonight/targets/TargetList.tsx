import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { ErrorState } from "@/components/ErrorState";
import { Spinner } from "@/components/Spinner";
import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface TargetListProps {
  /** The completed fraction of the computation under way, during which the previous cards stay, dimmed. */
  progress: number | null;
  hasFailed: boolean;
  onRetry(): void;
  children: ReactNode;
}

const PROGRESS_LABEL = "Working out the night";

export function TargetList({ progress, hasFailed, onRetry, children }: TargetListProps): ReactElement {
  const styles = useStyles();
  if (hasFailed) {
    return (
      <ErrorState
        title="The targets could not be loaded"
        message="The catalogue could not be read. Try again."
        onRetry={onRetry}
      />
    );
  }
  if (progress !== null && Children.toArray(children).length === 0) {
    return <Spinner label={PROGRESS_LABEL} style={styles.cards} />;
  }
  return (
    <View>
      {progress !== null && (
        <View accessible role="progressbar" aria-label={PROGRESS_LABEL} style={styles.track}>
          <View style={[styles.progress, { width: `${100 * progress}%` }]} />
        </View>
      )}
      <View style={[styles.cards, progress !== null && styles.stale]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { position: "absolute", top: -7, left: RADII.row, right: RADII.row, backgroundColor: colors.track },
  progress: { height: 2, backgroundColor: colors.accent },
  // The minimum height keeps the page from scrolling when a short or pending list replaces a long one.
  cards: { minHeight: 420, gap: 10 },
  stale: { opacity: 0.5, pointerEvents: "none" },
}));
