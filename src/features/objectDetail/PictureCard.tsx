import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Overlay } from "@/components/Overlay";
import { Touchable } from "@/components/Touchable";
import { formatCredit } from "@/core/format/formatCredit";
import type { ObjectPicture } from "@/features/objects/objectPicture";
import { PictureImage } from "@/features/objects/PictureImage";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { MediaCard } from "./MediaCard";
import { PictureViewer } from "./PictureViewer";

interface PictureCardProps {
  picture: ObjectPicture;
  name: string;
}

/** A picture with its credit. Pressing it opens it to full screen. */
export function PictureCard({ picture, name }: PictureCardProps): ReactElement {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <MediaCard caption={formatCredit(picture.credit)}>
      <Touchable
        aria-label={`Enlarge the picture of ${name}`}
        onPress={() => setIsViewerOpen(true)}
        style={styles.fill}
      >
        <PictureImage picture={picture} contentFit={picture.isGlobe ? "contain" : "cover"} />
        <View style={styles.badge}>
          <Icon name="expand-outline" size={16} />
        </View>
      </Touchable>
      {isViewerOpen && (
        <Overlay>
          <PictureViewer picture={picture} name={name} onClose={() => setIsViewerOpen(false)} />
        </Overlay>
      )}
    </MediaCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  badge: {
    position: "absolute",
    right: 12,
    bottom: 12,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.glassThin,
  },
}));
