import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RATINGS, type Rating } from "@/core/records/log";
import { MIN_TARGET_SIZE } from "@/theme/metrics";

interface RatingFieldProps {
  rating: Rating | null;
  onChange(rating: Rating | null): void;
}

const STAR_SIZE = 26;

/** Pressing the chosen star again clears the rating. */
export function RatingField({ rating, onChange }: RatingFieldProps): ReactElement {
  return (
    <View>
      <AppText variant="label" color="textBody">
        How was the view?
      </AppText>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {RATINGS.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={`${value} of ${RATINGS.length}`}
            aria-checked={value === rating}
            onPress={() => onChange(value === rating ? null : value)}
            style={styles.star}
          >
            <Icon name={value <= (rating ?? 0) ? "star" : "star-outline"} size={STAR_SIZE} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row", marginLeft: (STAR_SIZE - MIN_TARGET_SIZE) / 2 },
  star: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
});
