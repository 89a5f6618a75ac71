import type { ReactElement } from "react";
import { View } from "react-native";

import { AppMark } from "@/components/AppMark";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

export function LaunchScreen(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading the sky" style={useStyles().screen}>
      <AppMark size={96} />
      <AppText variant="wordmark">Alidade</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
