import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";

import type { CreditSection } from "./creditSections";

export function CreditGroup({ title, credits, isAuthorFirst }: CreditSection): ReactElement {
  return (
    <Group title={title}>
      {credits.map(({ subject, author, license }) => (
        <View key={subject} accessible style={styles.row}>
          <AppText variant="rowTitle">{isAuthorFirst ? author : subject}</AppText>
          <AppText variant="caption">{isAuthorFirst ? subject : author}</AppText>
          <AppText variant="tag" color="accent">
            {license}
          </AppText>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
});
