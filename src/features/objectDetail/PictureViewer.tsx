import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { useModalLayerProps } from "@/components/modal/modalStack";
import { useDialogFocus } from "@/components/modal/useDialogFocus";
import { RoundButton } from "@/components/RoundButton";
import { formatCredit } from "@/core/format/formatCredit";
import type { ObjectPicture } from "@/features/objects/objectPicture";
import { PictureImage } from "@/features/objects/PictureImage";
import { useCloseOnBack } from "@/hooks/useCloseOnBack";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface PictureViewerProps {
  picture: ObjectPicture;
  name: string;
  onClose(): void;
}

/** Shows a whole picture over the entire app. */
export function PictureViewer({ picture, name, onClose }: PictureViewerProps): ReactElement {
  const styles = useStyles();
  const dialogRef = useRef<View>(null);
  const layerProps = useModalLayerProps(true);
  useDialogFocus(dialogRef, true);
  useCloseOnBack(onClose);
  return (
    <View ref={dialogRef} {...layerProps} aria-modal role="dialog" aria-label={name} style={styles.viewer}>
      <SafeAreaView style={styles.fill}>
        <View style={styles.header}>
          <AppText variant="cardTitle" style={styles.fill}>
            {name}
          </AppText>
          <RoundButton label="Close" icon="close" onPress={onClose} />
        </View>
        <View accessible role="img" aria-label={`Picture of ${name}`} style={styles.fill}>
          <PictureImage picture={picture} contentFit="contain" />
        </View>
        <AppText variant="caption" style={styles.credit}>
          {formatCredit(picture.credit)}
        </AppText>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.mediaBackground,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.gutter, paddingVertical: 6 },
  credit: { padding: SPACING.gutter, textAlign: "center" },
}));
