import type { BodyId } from "@/core/astro/types";
import { createDirection, getDotProduct, type Vector } from "@/core/math/vector";

import type { BodyPalette } from "../scenePalette";
import type { FaceShape } from "./discShapes";

/** A fully lit globe, north up, as seen from above one point. The data build renders it. */
export interface FaceImage {
  imageId: string;
  observerDirection: Vector<"body">;
}

function listFaceImages(bodyId: BodyId, lonsDeg: readonly number[], latsDeg: readonly number[]): FaceImage[] {
  return latsDeg
    .flatMap((latDeg) => lonsDeg.map((lonDeg) => createDirection<"body">(lonDeg, latDeg)))
    .map((observerDirection, index) => ({ imageId: `${bodyId}_face_${index}`, observerDirection }));
}

export const FACE_IMAGES: Partial<Record<BodyId, readonly FaceImage[]>> = {
  moon: listFaceImages("moon", [0], [0]),
  mars: listFaceImages("mars", [0, 30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330], [-20, 0, 20]),
  // The Great Red Spot drifts unpredictably in longitude, so the sky shows the hemisphere without it.
  jupiter: listFaceImages("jupiter", [125], [0]),
  saturn: listFaceImages("saturn", [0], [-24, -12, 0, 12, 24]),
};

/** Returns the image whose viewpoint is nearest to `observerDirection`, or undefined for a body that has none. */
export function findFaceShape(
  bodyId: BodyId,
  observerDirection: Vector<"body">,
  palette: BodyPalette,
): FaceShape | undefined {
  const getAlignment = (face: FaceImage): number => getDotProduct(face.observerDirection, observerDirection);
  const nearest = FACE_IMAGES[bodyId]?.reduce((best, face) => (getAlignment(face) > getAlignment(best) ? face : best));
  return nearest && { kind: "face", key: "face", imageId: nearest.imageId + (palette.usesNightImages ? "_night" : "") };
}
