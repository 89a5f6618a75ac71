import { useState, type ReactElement } from "react";
import { StyleSheet, View, type ListRenderItemInfo } from "react-native";

import { ListPage } from "@/components/page/ListPage";
import { SectionHeading } from "@/components/SectionHeading";
import type { SkyEvent } from "@/core/planning/events/types";
import { formatDate, formatMonth, roundToMinute } from "@/core/time/formatTime";
import { EventCard } from "@/features/events/EventCard";
import { EventFilters, type EventFilter } from "@/features/events/EventFilters";
import { FeedFooter } from "@/features/events/FeedFooter";
import { useEventFeed } from "@/features/events/useEventFeed";
import { useEventNavigation } from "@/features/events/useEventNavigation";
import { LocationLink } from "@/features/locations/LocationLink";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

export function EventsScreen(): ReactElement {
  const { timeZone } = useActiveLocation();
  const [filter, setFilter] = useState<EventFilter>({ isVisibleOnly: false });
  const { startUtcMs, showEvent } = useEventNavigation();
  const feedState = useEventFeed({ startUtcMs, ...filter });
  const events = feedState.feed?.events ?? [];

  function renderEvent({ item: event, index }: ListRenderItemInfo<SkyEvent>): ReactElement {
    const getMonth = ({ utcMs }: SkyEvent) => formatMonth(roundToMinute(utcMs, timeZone), timeZone);
    const startsMonth = index === 0 || getMonth(events[index - 1]) !== getMonth(event);
    return (
      <View style={styles.row}>
        {startsMonth && <SectionHeading title={getMonth(event)} />}
        <EventCard event={event} onShow={showEvent} />
      </View>
    );
  }

  return (
    <ListPage
      // A new start date returns the list to its top.
      key={startUtcMs}
      kicker="Coming up"
      title="Events"
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={renderEvent}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      // After an empty page the end is still in view, so continuing unasked could search for centuries.
      onEndReached={feedState.isLastPageEmpty ? undefined : feedState.loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={<FeedFooter {...feedState} />}
    >
      <LocationLink detail={`from ${formatDate(startUtcMs, timeZone)}`} />
      <EventFilters filter={filter} onChange={setFilter} />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10 },
});
