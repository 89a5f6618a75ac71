import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { SectionHeading } from "@/components/SectionHeading";
import { describeObject } from "@/core/catalog/descriptions/describeObject";
import type { Constellation, SkyObject } from "@/core/catalog/types";
import { SPACING } from "@/theme/metrics";

interface AboutSectionProps {
  object: SkyObject;
  /** The constellation that contains `object`. */
  constellation: Constellation | undefined;
}

export const AboutSection = memo(function AboutSection({ object, constellation }: AboutSectionProps): ReactElement {
  return (
    <>
      <SectionHeading title="About" />
      <AppText variant="prose" style={styles.description}>
        {describeObject(object, constellation?.name)}
      </AppText>
    </>
  );
});

const styles = StyleSheet.create({
  description: { marginHorizontal: SPACING.xs },
});
