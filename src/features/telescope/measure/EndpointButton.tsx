import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { SkyObject } from "@/core/catalog/types";
import { MIN_TARGET_SIZE, RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface EndpointButtonProps {
  label: string;
  object: SkyObject | null;
  onPress(): void;
}

/** Names one end of the measurement, and opens a search for it. */
export function EndpointButton({ label, object, onPress }: EndpointButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${object?.name ?? "search"}`} onPress={onPress} style={styles.button}>
      <Icon name="search-outline" size={15} />
      <AppText variant="label" color={object ? "textPrimary" : "textSecondary"} numberOfLines={2} style={styles.name}>
        {object?.name ?? label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 9,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inputFill,
  },
  name: { flexShrink: 1 },
}));
