import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { describeEventVisibility, listContactRows } from "@/core/planning/events/eventTimes";
import { describeEvent, SOLAR_ECLIPSE_WARNING } from "@/core/planning/events/eventWording";
import type { SkyEvent } from "@/core/planning/events/types";
import { formatTimeOfDay, formatDate, roundToMinute } from "@/core/time/formatTime";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { useIsRowNarrow } from "@/hooks/useIsRowNarrow";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { CardAction } from "./CardAction";
import { ContactTable } from "./ContactTable";
import { EMBLEM_SIZE, EventEmblem } from "./EventEmblem";
import { useAddToCalendar } from "./useAddToCalendar";

interface EventCardProps {
  event: SkyEvent;
  onShow(event: SkyEvent): void;
}

export const EventCard = memo(function EventCard({ event, onShow }: EventCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsRowNarrow();
  const { site, timeZone } = useActiveLocation();
  const timeFormat = useTimeFormat();
  const addToCalendar = useAddToCalendar();
  const { title, summary } = describeEvent(event, site);
  const { verdict, detail } = describeEventVisibility(event, timeFormat);
  const contactRows = listContactRows(event, timeFormat);
  const isVisible = event.visibility.status === "visible";
  const utcMs = roundToMinute(event.utcMs, timeZone);

  return (
    <View style={[styles.card, isVisible && contactRows.length > 0 && styles.highlighted]} testID="event">
      <View style={styles.content}>
        <View style={styles.header}>
          {!isNarrow && (
            <View style={styles.emblem}>
              <AfterFirstPaint>
                <EventEmblem event={event} />
              </AfterFirstPaint>
            </View>
          )}
          <View accessible style={styles.text}>
            <AppText variant="tag" color="accent">
              {formatDate(utcMs, timeZone)} · {formatTimeOfDay(utcMs, timeFormat)}{" "}
              {getZoneAbbreviation(utcMs, timeZone)}
            </AppText>
            <AppText variant="rowTitle" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption">{summary}</AppText>
          </View>
        </View>
        <View accessible style={styles.note}>
          <Icon
            name={isVisible ? "eye-outline" : "eye-off-outline"}
            size={17}
            color={isVisible ? "success" : "textSecondary"}
          />
          <View style={styles.text}>
            <AppText variant="label" color={isVisible ? "textPrimary" : "textSecondary"}>
              {verdict}
            </AppText>
            <AppText variant="caption">{detail}</AppText>
          </View>
        </View>
        {contactRows.length > 0 && <ContactTable rows={contactRows} />}
        {event.kind === "solarEclipse" && (
          <View style={[styles.note, styles.warning]}>
            <Icon name="warning-outline" size={17} color="danger" />
            <AppText variant="caption" color="textPrimary" style={styles.text}>
              {SOLAR_ECLIPSE_WARNING}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.actions}>
        <CardAction label="Show in sky" subject={title} icon="locate-outline" onPress={() => onShow(event)} />
        <CardAction
          label="Add to calendar"
          subject={title}
          icon="calendar-outline"
          onPress={() => void addToCalendar(event)}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.glass, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.fill },
  highlighted: { borderColor: colors.accent },
  content: { gap: 10, padding: SPACING.md, paddingBottom: SPACING.betweenCards },
  header: { flexDirection: "row", gap: SPACING.betweenCards },
  emblem: { width: EMBLEM_SIZE, height: EMBLEM_SIZE },
  title: { fontSize: 17, lineHeight: 22 },
  text: { flex: 1, gap: 1 },
  note: { flexDirection: "row", gap: SPACING.sm },
  warning: {
    padding: 10,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
    backgroundColor: colors.dangerFill,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", borderTopWidth: 1, borderTopColor: colors.divider },
}));
