import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import type { ObservingSession } from "@/core/planning/targets/evaluateTargets";
import { useFavourites } from "@/state/useFavourites";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { BestTargets } from "./BestTargets";
import { FavouritesPlan } from "./FavouritesPlan";

interface TargetTabsProps {
  session: ObservingSession;
}

/** The lists are tabs rather than sections, so that adding a target to the plan does not move the page. */
export function TargetTabs({ session }: TargetTabsProps): ReactElement {
  const styles = useStyles();
  const favouriteCount = useFavourites().favourites.length;
  const [selectedTab, setSelectedTab] = useState<"targets" | "plan">("targets");
  const tabs = [
    { name: "targets", label: "Best targets" },
    { name: "plan", label: favouriteCount > 0 ? `My plan · ${favouriteCount}` : "My plan" },
  ] as const;

  return (
    <>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label }) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === selectedTab}
            onPress={() => setSelectedTab(name)}
            style={[styles.tab, name === selectedTab && styles.selectedTab]}
          >
            <AppText
              variant="sectionLabel"
              maxFontSizeMultiplier={1.3}
              color={name === selectedTab ? "accentLight" : "textSecondary"}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      {selectedTab === "targets" ? <BestTargets session={session} /> : <FavouritesPlan session={session} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: "row", marginTop: SPACING.xs },
  tab: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
