import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { Page } from "@/components/page/Page";
import { AppSignature } from "@/features/about/AppSignature";
import { CreditGroup } from "@/features/about/CreditGroup";
import { CREDIT_SECTIONS } from "@/features/about/creditSections";
import { SPACING } from "@/theme/metrics";

export function AboutScreen(): ReactElement {
  return (
    <Page kicker="Credits and privacy" title="About">
      <AppSignature markSize={148} />
      <AppText variant="prose" style={styles.introduction}>
        An alidade is the brass sighting rule of an astrolabe. You point it at a star.
      </AppText>
      <Group title="Privacy">
        <AppText style={styles.privacy}>
          There are no accounts, adverts or tracking. Alidade never uploads your location or your records, and goes
          online only for video tours.
        </AppText>
      </Group>
      {CREDIT_SECTIONS.map((section) => (
        <CreditGroup key={section.title} {...section} />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.md, textAlign: "center" },
  privacy: { paddingVertical: 10 },
});
