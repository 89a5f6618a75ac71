import { applyRotation } from "@/core/math/rotation";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { normalizeVector } from "@/core/math/vector";
import { formatArrow, getViewCenter, offsetPoint } from "@/core/scene/overlayShapes";
import { formatCircle, formatPolygon, formatSegment } from "@/core/scene/pathData";
import type { LabelCandidate, LayerContent, SceneContext, SceneLayer } from "@/core/scene/types";
import type { ScreenPoint, ViewProjection } from "@/core/scene/viewProjection";

import { formatField } from "./equipmentWording";
import type { OpticalField } from "./opticalSetup";

interface FieldOutline {
  /** Runs clockwise. */
  pathData: string;
  /** Returns the distance from the centre to the outline, at an angle clockwise from the x axis. */
  getRadius(angleRad: number): number;
}

const TELRAD_DIAMETERS_DEG = [0.5, 2, 4];
const MASK_OPACITY = 0.82;
/** The label of a smaller outline would lie on the selection marker and the Telrad rings. */
const MIN_LABELLED_RADIUS = 24;
/** The sides of a wide camera frame are curved on the map. These positions along a side sample the curve. */
const FRAME_SIDE_POSITIONS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75];

/** Returns half the length on screen of a span of `spanDeg` centred in the view. */
function getHalfSpan(spanDeg: number, { focalLength }: ViewProjection): number {
  return focalLength * Math.tan((spanDeg * RAD_PER_DEG) / 4);
}

function getFrameOutline(widthDeg: number, heightDeg: number, projection: ViewProjection): FieldOutline {
  const [right, top] = [widthDeg, heightDeg].map((spanDeg) => Math.tan((spanDeg * RAD_PER_DEG) / 2));
  const sensorPoints = [
    ...FRAME_SIDE_POSITIONS.map((position) => [position * right, top]),
    ...FRAME_SIDE_POSITIONS.map((position) => [right, -position * top]),
    ...FRAME_SIDE_POSITIONS.map((position) => [-position * right, -top]),
    ...FRAME_SIDE_POSITIONS.map((position) => [-right, position * top]),
  ];
  const directions = sensorPoints.map(([x, y]) => normalizeVector([x, y, -1]));
  return {
    pathData: formatPolygon(directions.map(([x, y, z]) => projection.projectView(x, y, z))),
    getRadius: (angleRad) =>
      Math.min(
        getHalfSpan(widthDeg, projection) / Math.abs(Math.cos(angleRad)),
        getHalfSpan(heightDeg, projection) / Math.abs(Math.sin(angleRad)),
      ),
  };
}

function getFieldOutline(field: OpticalField, projection: ViewProjection): FieldOutline {
  if (field.shape === "frame") return getFrameOutline(field.widthDeg, field.heightDeg, projection);
  const radius = getHalfSpan(field.diameterDeg, projection);
  return { pathData: formatCircle(getViewCenter(projection), radius), getRadius: () => radius };
}

function createAnnotation(key: string, text: string, point: ScreenPoint): LabelCandidate {
  return { ...point, key, text, kind: "annotation", clearance: 0, rank: -50 };
}

/** Outlines `field` at the centre of the view and labels it. */
export function createFieldLayer(field: OpticalField): SceneLayer {
  return ({ projection, palette }) => {
    const { pathData, getRadius } = getFieldOutline(field, projection);
    const upRad = -Math.PI / 2;
    const labelPoint = offsetPoint(getViewCenter(projection), upRad, getRadius(upRad) + 12);
    return {
      paths: [{ key: "fieldOutline", pathData, stroke: palette.annotation, strokeWidth: 1.25 }],
      labels:
        getRadius(upRad) < MIN_LABELLED_RADIUS ? [] : [createAnnotation("fieldSize", formatField(field), labelPoint)],
    };
  };
}

export function buildTelradRings({ projection, palette }: SceneContext): LayerContent {
  const pathData = TELRAD_DIAMETERS_DEG.filter((diameterDeg) => diameterDeg / 2 < projection.horizonRegion.radiusDeg)
    .map((diameterDeg) => formatCircle(getViewCenter(projection), getHalfSpan(diameterDeg, projection)))
    .join("");
  return { paths: [{ key: "telradRings", pathData, stroke: palette.annotation, strokeWidth: 1, dashLength: 4 }] };
}

/** Returns the screen angles of celestial north and of the diurnal drift, which is westward, at the view's centre. */
function getCelestialAngles({ projection, sky }: SceneContext): { northRad: number; driftRad: number } {
  const [poleRight, poleUp] = applyRotation(projection.j2000ToView, sky.j2000ToOfDate[2]);
  const handedness = projection.camera.isMirrored ? -1 : 1;
  const northRad = Math.atan2(-poleUp, handedness * poleRight);
  return { northRad, driftRad: northRad + (handedness * Math.PI) / 2 };
}

/** Dims the sky outside `field`, and marks north and the direction of drift inside its edge. */
export function createEyepieceLayer(field: OpticalField): SceneLayer {
  return (context) => {
    const { projection, palette } = context;
    const { width, height } = projection.viewport;
    const outline = getFieldOutline(field, projection);
    const { northRad, driftRad } = getCelestialAngles(context);
    const getEdgePoint = (angleRad: number, inset: number): ScreenPoint =>
      offsetPoint(getViewCenter(projection), angleRad, outline.getRadius(angleRad) - inset);

    // Anticlockwise, so that the clockwise outline cuts a hole in it.
    const viewportPathData = formatPolygon([
      { x: 0, y: 0 },
      { x: 0, y: height },
      { x: width, y: height },
      { x: width, y: 0 },
    ]);
    const marks =
      formatSegment(getEdgePoint(northRad, 0), getEdgePoint(northRad, 10)) +
      formatArrow(getEdgePoint(driftRad, 24), getEdgePoint(driftRad, 5));
    return {
      paths: [
        {
          key: "eyepieceMask",
          pathData: viewportPathData + outline.pathData,
          fill: palette.labelShadow,
          opacity: MASK_OPACITY,
        },
        {
          key: "eyepieceMarkShadow",
          pathData: marks,
          stroke: palette.labelShadow,
          strokeWidth: 4,
          lineCap: "round",
          opacity: 0.6,
        },
        { key: "eyepieceOutline", pathData: outline.pathData + marks, stroke: palette.annotation, strokeWidth: 1.25 },
      ],
      labels: [
        createAnnotation("eyepieceNorth", "N", getEdgePoint(northRad, 21)),
        createAnnotation("eyepieceDrift", "drift", getEdgePoint(driftRad, 42)),
      ],
      coversRect(rect) {
        const offsetX = rect.left + (rect.width - width) / 2;
        const offsetY = rect.top + (rect.height - height) / 2;
        return Math.hypot(offsetX, offsetY) > outline.getRadius(Math.atan2(offsetY, offsetX));
      },
    };
  };
}
