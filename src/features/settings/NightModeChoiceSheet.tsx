import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";

interface NightModeChoiceSheetProps {
  title: string;
  message: string;
  /** The verb of both buttons, such as "Apply". */
  actionLabel: string;
  onChoose(nightMode: boolean): void;
  onCancel(): void;
}

/** Asks before an action turns night mode off as a side effect, since eyes take half an hour to adapt to the dark again. */
export function NightModeChoiceSheet(props: NightModeChoiceSheetProps): ReactElement {
  const { title, message, actionLabel, onChoose, onCancel } = props;
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText>{message} Leaving night mode makes the screen bright again.</AppText>
      <Button
        variant="primary"
        icon="moon-outline"
        label={`${actionLabel} and keep night mode`}
        onPress={() => onChoose(true)}
      />
      <Button variant="text" label={`${actionLabel} and leave night mode`} onPress={() => onChoose(false)} />
    </Sheet>
  );
}
