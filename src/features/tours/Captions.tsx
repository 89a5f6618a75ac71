import { useCallback, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Hint } from "@/components/Hint";
import { Pane } from "@/components/Pane";
import { getCaptionText, parseCaptions } from "@/core/tours/captions";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useServices } from "@/state/services";

interface CaptionsProps {
  captionsUrl: string;
  /** Set when the tour is downloaded. */
  localPath: string | undefined;
  positionSec: number;
}

/** The captions go under the video, because on a phone they would cover most of it. */
export function Captions({ captionsUrl, localPath, positionSec }: CaptionsProps): ReactElement {
  const { files, fetchCaptions } = useServices().tours;
  const captions = useAsyncValue(
    useCallback(
      () => (files && localPath ? files.readCaptions(localPath) : fetchCaptions(captionsUrl)).then(parseCaptions),
      [files, localPath, fetchCaptions, captionsUrl],
    ),
  );

  if (captions.status === "failed") {
    return <Hint message="The captions could not be loaded" action={{ label: "Retry", onPress: captions.retry }} />;
  }
  return (
    <Pane style={styles.pane}>
      <AppText color="textPrimary" style={styles.text} testID="captions">
        {getCaptionText(captions.value ?? [], positionSec)}
      </AppText>
    </Pane>
  );
}

const styles = StyleSheet.create({
  // Four lines, so that the buttons below stay still from cue to cue.
  pane: { minHeight: 114, justifyContent: "center" },
  text: { textAlign: "center" },
});
