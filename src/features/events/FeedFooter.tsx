import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Spinner } from "@/components/Spinner";
import { formatMonth } from "@/core/time/formatTime";
import { MAX_YEAR } from "@/core/time/supportedRange";
import { SPACING } from "@/theme/metrics";

import type { EventFeedState } from "./useEventFeed";

export function FeedFooter({ feed, status, loadMore, retry }: EventFeedState): ReactElement {
  if (status === "failed") {
    return (
      <ErrorState
        title="Events could not be worked out"
        message="The catalogue could not be read. Try again."
        onRetry={retry}
      />
    );
  }
  if (!feed) return <Spinner label="Searching…" />;
  const { timeZone } = feed.query;
  if (status === "searching") return <Spinner label={`Searching ${formatMonth(feed.endUtcMs, timeZone)}…`} />;
  if (status === "complete") {
    return (
      <EmptyState
        icon="flag-outline"
        title={feed.events.length > 0 ? "No more events" : "No events match"}
        message={`Alidade’s calendar ends on 31 December ${MAX_YEAR}. Choose an earlier date under Time to see more.`}
      />
    );
  }
  return (
    <View style={styles.footer}>
      <AppText variant="caption">
        {feed.events.length > 0 ? "Searched" : "Nothing matches up"} to the end of{" "}
        {formatMonth(feed.endUtcMs - 1, timeZone)}
      </AppText>
      <Button label="Search further ahead" onPress={loadMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", gap: SPACING.sm, paddingTop: SPACING.lg },
});
