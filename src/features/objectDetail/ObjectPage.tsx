import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Page } from "@/components/page/Page";
import { Tag } from "@/components/Tag";
import { hasFigure } from "@/core/catalog/hasFigure";
import type { SkyObject } from "@/core/catalog/types";
import { findHostConstellation, formatTypeAndConstellation, listOtherNames } from "@/core/facts/objectSummary";
import { MS_PER_HOUR } from "@/core/time/units";
import { LogObservationButton } from "@/features/log/LogObservationButton";
import { getObjectPicture } from "@/features/objects/objectPicture";
import { StarHopButton } from "@/features/telescope/StarHopButton";
import { PlayTourButton } from "@/features/tours/PlayTourButton";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useCatalog } from "@/state/catalog";
import { useSky } from "@/state/clock/useSkyTime";
import { useTrack } from "@/state/location/useTrack";
import { SPACING } from "@/theme/metrics";

import { AboutSection } from "./AboutSection";
import { AltitudeSection } from "./AltitudeSection";
import { FactGroups } from "./FactGroups";
import { FavouriteButton } from "./FavouriteButton";
import { FinderChart } from "./FinderChart";
import { GlossaryButton } from "./GlossaryButton";
import { PictureCard } from "./PictureCard";
import { PositionPane } from "./PositionPane";
import { RelatedObjects } from "./RelatedObjects";
import { ShareButton } from "./ShareButton";
import { SunWarning } from "./SunWarning";

interface ObjectPageProps {
  object: SkyObject;
}

/** Each section subscribes to the sky's time at the resolution that it needs, so the page itself rarely re-renders. */
export const ObjectPage = memo(function ObjectPage({ object }: ObjectPageProps): ReactElement {
  const sky = useSky(MS_PER_HOUR);
  const track = useTrack(object.target);
  const showInSky = useShowInSky();
  const constellation = findHostConstellation(object, sky, useCatalog().constellations);
  const picture = getObjectPicture(object);
  const otherNames = listOtherNames(object);

  return (
    <Page
      kicker={formatTypeAndConstellation(object, constellation)}
      title={object.name}
      titleTestID="object-name"
      actions={
        <>
          <GlossaryButton />
          <ShareButton object={object} />
          <FavouriteButton objectId={object.id} />
        </>
      }
    >
      {otherNames.length > 0 && (
        <View style={styles.names}>
          {otherNames.map((name) => (
            <Tag key={name} label={name} />
          ))}
        </View>
      )}
      {object.type === "sun" && <SunWarning />}
      <Columns
        first={
          <>
            {picture ? <PictureCard picture={picture} name={object.name} /> : <FinderChart object={object} />}
            <View style={styles.buttons}>
              <Button
                variant="primary"
                icon="locate-outline"
                label="Centre in sky"
                onPress={() => showInSky({ object })}
                style={styles.button}
              />
              <PlayTourButton object={object} style={styles.button} />
            </View>
          </>
        }
        second={
          <>
            <PositionPane track={track} isFigure={hasFigure(object)} />
            <LogObservationButton object={object} />
            <StarHopButton object={object} />
          </>
        }
      />
      {/* On a phone these start below the first screen, which does not wait for them. */}
      <AfterFirstPaint>
        <AboutSection object={object} constellation={constellation} />
        <AltitudeSection track={track} />
        <FactGroups object={object} />
        <RelatedObjects object={object} constellation={constellation} />
      </AfterFirstPaint>
    </Page>
  );
});

const styles = StyleSheet.create({
  names: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: -SPACING.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
