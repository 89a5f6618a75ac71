import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";

interface SectionHeadingProps {
  title: string;
}

export function SectionHeading({ title }: SectionHeadingProps): ReactElement {
  return (
    <AppText variant="sectionLabel" role="heading" aria-level={2} style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.betweenCards, marginHorizontal: SPACING.xs },
});
