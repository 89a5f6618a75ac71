import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { addAlphaChannel } from "@/core/scene/color";
import { getLabelStyle } from "@/core/scene/labels/labelStyles";
import type { PlacedLabel } from "@/core/scene/labels/placeLabels";
import type { ScenePalette } from "@/core/scene/scenePalette";
import { FONT_FAMILIES } from "@/theme/typography";

import { Sprite } from "./Sprite";

interface LabelsProps {
  labels: readonly PlacedLabel[];
  palette: ScenePalette;
  isBacked: boolean;
}

type LabelTextProps = Pick<PlacedLabel, "text" | "kind" | "size" | "side" | "width"> & Omit<LabelsProps, "labels">;

/** Extra width beyond the estimate, so that a wider font is not truncated. */
const OVERFLOW_WIDTH = 40;

const BACKING_OPACITY = 0.6;

const LabelText = memo(function LabelText({
  text,
  kind,
  size,
  side,
  width,
  palette,
  isBacked,
}: LabelTextProps): ReactElement {
  const { isDisplayFace, ...font } = getLabelStyle(kind, size);
  const alignment = side === "right" ? styles.alignStart : side === "left" ? styles.alignEnd : styles.alignCenter;
  return (
    <View style={[alignment, { width: width + OVERFLOW_WIDTH }]}>
      <Text
        allowFontScaling={false}
        style={[
          styles.text,
          font,
          isDisplayFace && styles.displayFace,
          isBacked && [styles.backed, { backgroundColor: addAlphaChannel(palette.labelShadow, BACKING_OPACITY) }],
          { color: palette.labels[kind], textShadowColor: palette.labelShadow },
        ]}
      >
        {text}
      </Text>
    </View>
  );
});

export function Labels({ labels, palette, isBacked }: LabelsProps): ReactElement[] {
  return labels.map(({ key, left, top, text, kind, size, side, width }) => (
    <Sprite key={key} left={left} top={top}>
      <LabelText text={text} kind={kind} size={size} side={side} width={width} palette={palette} isBacked={isBacked} />
    </Sprite>
  ));
}

const styles = StyleSheet.create({
  alignStart: { alignItems: "flex-start" },
  alignCenter: { alignItems: "center", marginLeft: -OVERFLOW_WIDTH / 2 },
  alignEnd: { alignItems: "flex-end", marginLeft: -OVERFLOW_WIDTH },
  // iOS draws a text shadow only when it has an offset.
  text: { textShadowRadius: 3, textShadowOffset: { width: 0, height: 0 }, userSelect: "none" },
  backed: { borderRadius: 4, paddingHorizontal: 3, marginHorizontal: -3, overflow: "hidden" },
  displayFace: { fontFamily: FONT_FAMILIES.display, textTransform: "uppercase" },
});
