import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { describeScene } from "@/core/scene/describeScene";
import { useSceneSample } from "@/state/useSceneSample";

const UPDATE_INTERVAL_MS = 1000;

/** The drawing as a screen reader meets it. */
export function SkyDescription(): ReactElement {
  const description = useSceneSample(describeScene, UPDATE_INTERVAL_MS);
  return <View accessible role="img" aria-label={description ?? "Sky"} style={StyleSheet.absoluteFill} />;
}
