import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { LinkRow } from "@/components/LinkRow";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";
import { sessionRecord, type AutoFix } from "@/core/records/session";
import { formatDate } from "@/core/time/formatTime";
import { useOpenAppSettings } from "@/hooks/useOpenAppSettings";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useAutoLocator } from "@/state/location/AutoLocationProvider";
import type { AutoLocationStatus } from "@/state/location/autoLocator";
import { useLocationActions } from "@/state/location/useLocationActions";
import { useRecordField, useRecordPatch } from "@/state/records/useRecord";
import { useStoreValue } from "@/state/store";
import { SPACING } from "@/theme/metrics";

import { AUTO_LOCATION_PROBLEMS } from "./autoLocationProblems";
import { SiteConditionsFields } from "./SiteConditionsFields";

interface AutoLocationRowProps {
  isSelected: boolean;
}

/** At the default text size. With less room, the button moves under the text. */
const MIN_PROBLEM_WIDTH = 150;

function formatCaption(status: AutoLocationStatus, fix: AutoFix | null): string {
  if (status === "locating") return "Finding your position…";
  if (!fix) return "Follows you as you travel";
  return status === "located" ? fix.name : `${fix.name}, found ${formatDate(Date.parse(fix.at), fix.timeZone)}`;
}

export function AutoLocationRow({ isSelected }: AutoLocationRowProps): ReactElement {
  const openSettings = useOpenAppSettings("location");
  const { selectAutoLocation } = useLocationActions();
  const activeLocation = useActiveLocation();
  const status = useStoreValue(useAutoLocator());
  const fix = useRecordField(sessionRecord, "lastAutoFix");
  const conditions = useRecordField(sessionRecord, "autoConditions");
  const patchSession = useRecordPatch(sessionRecord);
  const [isEditing, setIsEditing] = useState(false);
  const { fontScale } = useWindowDimensions();
  const problem = AUTO_LOCATION_PROBLEMS[status];

  return (
    <>
      <LinkRow
        title="Use my location"
        caption={formatCaption(status, fix)}
        icon="navigate-outline"
        isSelected={isSelected}
        onPress={selectAutoLocation}
        actions={
          <RoundButton
            label="Sky conditions"
            icon="options-outline"
            variant="plain"
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {isSelected && problem !== undefined && (
        <View style={styles.problem}>
          <AppText
            role="status"
            variant="caption"
            color="warning"
            style={[styles.problemText, { flexBasis: MIN_PROBLEM_WIDTH * fontScale }]}
          >
            {problem} Using “{activeLocation.name}” for now.
          </AppText>
          {status === "blocked" ? (
            <Button variant="text" label="Open settings" onPress={openSettings} />
          ) : (
            <Button variant="text" label="Retry" onPress={selectAutoLocation} />
          )}
        </View>
      )}
      {isEditing && (
        <Sheet title="Sky conditions" caption="Used with “Use my location”" onClose={() => setIsEditing(false)}>
          <SiteConditionsFields
            conditions={conditions}
            onChange={(autoConditions) => patchSession({ autoConditions })}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    paddingLeft: SPACING.xs,
  },
  problemText: { flexGrow: 1, flexShrink: 1 },
});
