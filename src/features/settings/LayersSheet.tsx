import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import type { DisplayToggleKey } from "@/core/records/displaySettings";
import { usePanelLayout } from "@/hooks/usePanelLayout";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { getMaxSkyFontScale } from "@/theme/skyLayout";

import { OptionControl } from "./OptionControl";

interface LayersSheetProps {
  onClose(): void;
  onHeightChange(height: number): void;
}

/** The most used come first. The sheet shows two rows of them, so that the centre of the sky stays in view. */
const LAYER_KEYS: readonly DisplayToggleKey[] = [
  "showLines",
  "showArtwork",
  "showLabels",
  "altAzGrid",
  "eqGrid",
  "showPlanets",
  "showDeepSky",
  "showGround",
  "showMilkyWay",
  "realisticSky",
  "showAtmosphere",
  "showAsterisms",
  "showBoundaries",
  "showEcliptic",
  "showMeridian",
];

/** Large text takes more rows rather than leaving these out. */
const MIN_LAYER_COUNT = 8;

/** Fits the longest word of a label at the default text size. */
const MIN_TILE_WIDTH = 75;

/** The distance from the grid to each side of the sheet. */
const GRID_INSET = 4;

/** A window of this height has room for the slider and, beside the centre of the sky, for every layer. */
const MIN_TALL_WINDOW_HEIGHT = 720;

export function LayersSheet({ onClose, onHeightChange }: LayersSheetProps): ReactElement {
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const { isAtSide, width } = usePanelLayout();
  const gridWidth = width - 2 * GRID_INSET;
  const minTileWidth = MIN_TILE_WIDTH * Math.min(fontScale, getMaxSkyFontScale(height));
  const columnCount = Math.max(1, Math.floor(gridWidth / minTileWidth));
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;
  const rowCount = Math.max(2, Math.ceil(MIN_LAYER_COUNT / columnCount));
  const shownKeys = isAtSide && isTall ? LAYER_KEYS : LAYER_KEYS.slice(0, rowCount * columnCount);

  function openSettings(): void {
    onClose();
    navigation.navigate("Settings");
  }

  return (
    <Sheet
      title="Layers"
      isModal={false}
      headerAction={<Button variant="text" label="All settings" onPress={openSettings} style={styles.link} />}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      <View style={styles.grid}>
        {shownKeys.map((key) => (
          <View key={key} style={{ width: Math.floor(gridWidth / columnCount) }}>
            <OptionControl optionKey={key} isCompact />
          </View>
        ))}
      </View>
      {isTall && <OptionControl optionKey="limitingMag" isCompact />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginHorizontal: -SPACING.gutter },
});
