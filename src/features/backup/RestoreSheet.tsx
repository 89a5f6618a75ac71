import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Sheet } from "@/components/Sheet";
import type { RestorePlan } from "@/core/backup/planRestore";
import { SPACING } from "@/theme/metrics";

import { ItemCountGroup } from "./ItemCountGroup";

interface RestoreSheetProps {
  plan: RestorePlan;
  backupDate: string;
  onConfirm(): void;
  onClose(): void;
}

export function RestoreSheet({ plan, backupDate, onConfirm, onClose }: RestoreSheetProps): ReactElement {
  const caption = `Saved on ${backupDate}`;
  if (plan.changes.length === 0) {
    return (
      <Sheet title="Nothing new to restore" caption={caption} onClose={onClose}>
        <AppText>Everything in this backup is already on this device.</AppText>
        <Button label="Done" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Restore this backup?"
      caption={caption}
      onClose={onClose}
      footer={<Button variant="primary" label="Restore" onPress={onConfirm} />}
    >
      {plan.additions.length > 0 && <ItemCountGroup title="It will add" counts={plan.additions} />}
      {plan.remarks.map((remark, index) => (
        <View key={index} style={styles.remark}>
          <Icon name="information-circle-outline" />
          <AppText style={styles.remarkText}>{remark}</AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: "row", gap: SPACING.sm, marginHorizontal: SPACING.xs },
  remarkText: { flex: 1 },
});
