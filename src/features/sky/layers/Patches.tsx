import { StyleSheet, View } from "react-native";

import type { ImagePatch } from "@/core/scene/types";

import { Patch } from "./Patch";

interface PatchesProps {
  patches: readonly ImagePatch[];
  tintColor?: string;
}

export function Patches({ patches, tintColor }: PatchesProps) {
  return (
    <View style={styles.container} aria-hidden>
      {patches.map((patch) => (
        <Patch key={patch.imageId} patch={patch} tintColor={tintColor} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
});
