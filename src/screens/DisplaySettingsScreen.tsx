import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LinkRow } from "@/components/LinkRow";
import { Page } from "@/components/page/Page";
import { DISPLAY_OPTIONS } from "@/core/records/displaySettings";
import { AppSignature } from "@/features/about/AppSignature";
import { OptionGroup } from "@/features/settings/OptionGroup";
import { PresetList } from "@/features/settings/PresetList";
import { ResetButton } from "@/features/settings/ResetButton";
import { SettingsLinks } from "@/features/settings/SettingsLinks";
import type { ScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/metrics";

const SECTIONS = [...new Set(Object.values(DISPLAY_OPTIONS).map((option) => option.section))];

export function DisplaySettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  return (
    <Page kicker="Your sky" title="Display Settings">
      <SettingsLinks />
      <OptionGroup section="nightMode" />
      <PresetList />
      {SECTIONS.filter((section) => section !== "nightMode").map((section) => (
        <OptionGroup key={section} section={section} />
      ))}
      <View style={styles.footer}>
        <ResetButton />
        <LinkRow
          title="About"
          caption="Credits and privacy"
          icon="information-outline"
          onPress={() => navigation.navigate("About")}
        />
        <AppSignature markSize={72} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.betweenCards, marginTop: SPACING.betweenCards },
});
