import { useCallback, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Hint } from "@/components/Hint";
import { Spinner } from "@/components/Spinner";
import type { Sky } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { CHART_ASPECT_RATIO, getChartView } from "@/core/facts/chartView";
import { loadFinderChart } from "@/core/facts/finderChart";
import { formatCredit } from "@/core/format/formatCredit";
import { formatSignificant } from "@/core/format/formatNumber";
import { displaySettingsRecord } from "@/core/records/displaySettings";
import type { ArtworkStyle } from "@/core/scene/patches/artworkRecord";
import { MS_PER_HOUR } from "@/core/time/units";
import { getArtworkCredit } from "@/features/pictures/artworkCredit";
import { SceneDrawing } from "@/features/sky/SceneDrawing";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useLatestLoadedValue } from "@/hooks/useLatestLoadedValue";
import { useLayoutWidth } from "@/hooks/useLayoutWidth";
import { useCatalog } from "@/state/catalog";
import { useSky } from "@/state/clock/useSkyTime";
import { useRecordField } from "@/state/records/useRecord";
import { useTheme } from "@/theme/theme";

import { MediaCard } from "./MediaCard";

interface FinderChartProps {
  object: SkyObject;
}

interface ChartDrawingProps extends FinderChartProps {
  sky: Sky;
  artworkStyle: ArtworkStyle;
  width: number;
}

function ChartDrawing({ object, sky, artworkStyle, width }: ChartDrawingProps): ReactElement {
  const catalog = useCatalog();
  const palette = useTheme().sky;
  const request = useAsyncValue(
    useCallback(() => {
      const viewport = { width, height: width / CHART_ASPECT_RATIO };
      return loadFinderChart(object, { sky, catalog, palette, viewport, artworkStyle });
    }, [object, sky, catalog, palette, width, artworkStyle]),
  );
  const scene = useLatestLoadedValue(request);

  if (request.status === "failed") {
    return <Hint message="The chart could not be drawn" action={{ label: "Retry", onPress: request.retry }} />;
  }
  // A chart in the other palette is withheld, so that night mode never shows colour.
  if (scene?.context.palette !== palette) return <Spinner label="Drawing the chart" isLabelHidden />;
  return (
    <View accessible role="img" aria-label={`Star chart of ${object.name}`} style={styles.fill}>
      <SceneDrawing scene={scene} />
    </View>
  );
}

/** A constellation's figure with its artwork, or the stars round any other object. */
export function FinderChart({ object }: FinderChartProps): ReactElement {
  const sky = useSky(MS_PER_HOUR);
  const artworkStyle = useRecordField(displaySettingsRecord, "artworkStyle");
  const [width, handleLayout] = useLayoutWidth();
  const caption =
    object.type === "constellation"
      ? formatCredit(getArtworkCredit(object.abbreviation, artworkStyle))
      : `Finder chart · ${formatSignificant(getChartView(object, sky, artworkStyle).fovDeg, 2)}° wide · north is up`;
  return (
    <MediaCard caption={caption}>
      <View onLayout={handleLayout} style={styles.fill}>
        {width > 0 && <ChartDrawing object={object} sky={sky} artworkStyle={artworkStyle} width={width} />}
      </View>
    </MediaCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: "center" },
});
