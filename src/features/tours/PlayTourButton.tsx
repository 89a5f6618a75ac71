import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/Button";
import type { SkyObject } from "@/core/catalog/types";
import { findObjectTour } from "@/core/tours/findObjectTour";
import { useTours } from "@/state/tours/useTours";

interface PlayTourButtonProps {
  object: SkyObject;
  style: StyleProp<ViewStyle>;
}

/** Renders nothing when `object` has no tour. */
export function PlayTourButton({ object, style }: PlayTourButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const { tours } = useTours();
  const tour = useMemo(() => findObjectTour(tours, object), [tours, object]);
  if (!tour) return null;
  return (
    <Button
      label="Play tour"
      icon="play-circle-outline"
      onPress={() => navigation.navigate("TourPlayer", { tourId: tour.id })}
      style={style}
    />
  );
}
