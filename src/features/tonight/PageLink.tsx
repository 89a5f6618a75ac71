import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { MIN_TARGET_SIZE, RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface PageLinkProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  icon: IconName;
  onPress(): void;
}

/** A labelled button in a page's navigation row. */
export function PageLink({ label, accessibleName, icon, onPress }: PageLinkProps): ReactElement {
  return (
    <Touchable aria-label={accessibleName ?? label} onPress={onPress} style={useStyles().link}>
      <Icon name={icon} size={17} />
      <AppText variant="label" color="accentLight">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.glassThin,
  },
}));
