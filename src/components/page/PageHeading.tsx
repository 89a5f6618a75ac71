import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppText } from "../AppText";

export interface PageHeadingProps {
  kicker: string;
  title: string;
  titleTestID?: string;
}

export function PageHeading({ kicker, title, titleTestID }: PageHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="kicker" maxFontSizeMultiplier={1.4}>
        {kicker}
      </AppText>
      <AppText variant="pageTitle" role="heading" aria-level={1} maxFontSizeMultiplier={1.4} testID={titleTestID}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginBottom: SPACING.xs },
});
