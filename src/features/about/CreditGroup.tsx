import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Group } from "@/components/Group";

import type { CreditSection } from "./creditSections";

/** A section with more credits than this starts collapsed. */
const MAX_EXPANDED_ROW_COUNT = 10;
const COLLAPSED_ROW_COUNT = 3;

export function CreditGroup({ title, credits, isAuthorFirst }: CreditSection): ReactElement {
  const isCollapsible = credits.length > MAX_EXPANDED_ROW_COUNT;
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);
  const shownCredits = isCollapsed ? credits.slice(0, COLLAPSED_ROW_COUNT) : credits;
  return (
    <Group title={title}>
      {shownCredits.map(({ subject, author, license }) => (
        <View key={subject} accessible style={styles.row}>
          <AppText variant="rowTitle">{isAuthorFirst ? author : subject}</AppText>
          <AppText variant="caption">{isAuthorFirst ? subject : author}</AppText>
          <AppText variant="tag" color="accent">
            {license}
          </AppText>
        </View>
      ))}
      {isCollapsible && (
        <Button
          variant="text"
          label={isCollapsed ? `Show all ${credits.length}` : "Show fewer"}
          onPress={() => setIsCollapsed(!isCollapsed)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
});
