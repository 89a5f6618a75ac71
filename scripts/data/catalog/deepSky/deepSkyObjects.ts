import type { DeepSkyKind, DeepSkyObject } from "@/core/catalog/types";
import { createDirection } from "@/core/math/vector";
import { createNameKey, splitNameWords } from "@/core/search/nameWords";

import type { BuildContext } from "../../buildContext";
import { DEEP_SKY_CORRECTIONS } from "../corrections";
import { groupBy } from "../groupBy";
import { readOpenNgc } from "../sources/openNgc";
import { readAttestedNames, readStellariumDeepSky, type StellariumDeepSkyObject } from "../sources/stellariumDeepSky";
import { getDeepSkyKind, getTypeLabel, isCrossReference, UNDRAWN_TYPE_LABELS } from "./classification";
import { COMMON_NAMES } from "./commonNames";
import { mergeDuplicates, type MergedEntry } from "./mergeDuplicates";

type StellariumCatalog = Map<string, StellariumDeepSkyObject>;

/** The median B − V of the NGC galaxies, between OpenNGC and Steinicke's Revised NGC. */
const GALAXY_COLOR_INDEX = 0.9;
const MAX_COLOR_INDEX_DEVIATION = 0.5;

/** The famous objects that NGC and IC lack. */
const ADDITIONAL_OBJECTS: [id: string, designation: string, stellariumDesignation: string, kind: DeepSkyKind][] = [
  ["lmc", "LMC", "PGC 17223", "galaxy"],
  ["hyades", "Mel 25", "Mel 25", "openCluster"],
  ["mel20", "Mel 20", "Mel 20", "openCluster"],
  ["mel111", "Mel 111", "Mel 111", "openCluster"],
  ["cr399", "Cr 399", "Cr 399", "starGroup"],
  ["sh2-155", "Sh2-155", "Sh2 155", "nebula"],
  ["sh2-276", "Sh2-276", "Sh2 276", "nebula"],
  ["coalsack", "Caldwell 99", "C 99", "darkNebula"],
  ["b33", "Barnard 33", "B 33", "darkNebula"],
  ["b72", "Barnard 72", "B 72", "darkNebula"],
  ["b78", "Barnard 78", "B 78", "darkNebula"],
  ["b86", "Barnard 86", "B 86", "darkNebula"],
  ["b142", "Barnard 142", "B 142", "darkNebula"],
];

/** The sources list it only as the star HIP 60936. The distance is from Astronomy Now, "Seek out 3C 273" (2019). */
const QUASAR_3C273: DeepSkyObject = {
  id: "3c273",
  type: "deepSky",
  name: "3C 273",
  designation: "3C 273",
  aliases: [],
  kind: "galaxy",
  typeLabel: "Quasar",
  messierNumber: null,
  caldwellNumber: null,
  target: { kind: "fixed", direction: createDirection(187.2779, 2.0524) },
  magnitude: 12.9,
  distanceLy: 2.4e9,
  majorAxisArcmin: null,
  minorAxisArcmin: null,
  positionAngleDeg: null,
  maxFovDeg: Infinity,
};

function createObjectId(designation: string): string {
  return designation === "NGC 292" ? "smc" : designation.toLowerCase().replaceAll(" ", "");
}

function getCaldwellNumber(source: StellariumDeepSkyObject | undefined): number | null {
  return Number(source?.designations.find((designation) => designation.startsWith("C "))?.slice(2)) || null;
}

/** Stellarium's V is often that of a galaxy's nucleus, so it must agree with OpenNGC's B to be used. */
function getGalaxyMagnitude(blueMagnitude: number | null, visualMagnitude: number | null): number | null {
  if (blueMagnitude === null) return visualMagnitude;
  const estimate = blueMagnitude - GALAXY_COLOR_INDEX;
  const isConsistent = visualMagnitude !== null && Math.abs(visualMagnitude - estimate) <= MAX_COLOR_INDEX_DEVIATION;
  return isConsistent ? visualMagnitude : estimate;
}

function createNgcObject(entry: MergedEntry, stellarium: StellariumCatalog): DeepSkyObject {
  const { messierNumber, typeCode } = entry;
  const numbers = [entry.designation, ...entry.duplicateDesignations].filter((number) => !number.startsWith("M "));
  const isFamiliar = (number: string) =>
    COMMON_NAMES[createObjectId(number)] ?? getCaldwellNumber(stellarium.get(number));
  const designation = messierNumber ? `M${messierNumber}` : (numbers.find(isFamiliar) ?? numbers[0]);
  const id = createObjectId(designation);
  const source = stellarium.get(messierNumber ? `M ${messierNumber}` : designation);
  const kind = DEEP_SKY_CORRECTIONS[id]?.kind ?? getDeepSkyKind(typeCode);
  const undrawnLabel = kind === "starGroup" ? UNDRAWN_TYPE_LABELS[typeCode] : undefined;
  const isDrawn = !undrawnLabel || messierNumber !== null;
  const caldwellNumber = getCaldwellNumber(source?.designations[0] === designation ? source : undefined);
  const visualMagnitude = (isDrawn && source?.visualMagnitude) || null;
  // Outside the reviewed objects, Stellarium's distances agree with published tables only for galaxies.
  const hasReliableDistance =
    kind === "galaxy" || messierNumber !== null || caldwellNumber !== null || id in COMMON_NAMES;
  const needsMagnitudeCheck = kind === "galaxy" && !messierNumber && !caldwellNumber;
  // OpenNGC gives the diameter of a cluster's core; Stellarium gives the whole cluster, as observing guides do.
  const prefersStellariumSize = kind === "openCluster" || kind === "globularCluster" || !entry.majorAxisArcmin;
  const shape = isDrawn && prefersStellariumSize && source?.majorAxisArcmin ? source : entry;
  const crossReferences = (source?.designations ?? []).filter(isCrossReference);
  return {
    id,
    type: "deepSky",
    name: designation,
    designation,
    aliases: [...numbers, ...crossReferences.map((number) => number.replace("Sh2 ", "Sh2-"))],
    kind,
    typeLabel: undrawnLabel ?? getTypeLabel(kind, source?.morphology ?? ""),
    messierNumber,
    caldwellNumber,
    target: { kind: "fixed", direction: entry.direction },
    magnitude: needsMagnitudeCheck
      ? getGalaxyMagnitude(entry.magnitude, visualMagnitude)
      : (visualMagnitude ?? entry.magnitude),
    distanceLy: (hasReliableDistance && source?.distanceLy) || null,
    majorAxisArcmin: shape.majorAxisArcmin,
    minorAxisArcmin: kind === "globularCluster" ? null : shape.minorAxisArcmin,
    positionAngleDeg: shape.positionAngleDeg,
    maxFovDeg: isDrawn ? Infinity : 0,
  };
}

function createAdditionalObjects(stellarium: StellariumCatalog): DeepSkyObject[] {
  return ADDITIONAL_OBJECTS.map(([id, designation, stellariumDesignation, kind]) => {
    const source = stellarium.get(stellariumDesignation);
    if (!source) throw new Error(`Stellarium's catalog.dat has no object "${stellariumDesignation}".`);
    const { direction, distanceLy, majorAxisArcmin, minorAxisArcmin, positionAngleDeg } = source;
    return {
      id,
      type: "deepSky",
      name: designation,
      designation,
      aliases: [],
      kind,
      typeLabel: getTypeLabel(kind, source.morphology),
      messierNumber: null,
      caldwellNumber: getCaldwellNumber(source),
      target: { kind: "fixed", direction },
      // For a dark nebula the magnitude column holds an opacity class.
      magnitude: kind === "darkNebula" ? null : source.visualMagnitude,
      distanceLy,
      majorAxisArcmin,
      minorAxisArcmin,
      positionAngleDeg,
      maxFovDeg: Infinity,
    };
  });
}

function addNames(object: DeepSkyObject, attestedNames: Map<string, { name: string }[]>): DeepSkyObject {
  const { id, designation, aliases: numbers, caldwellNumber } = object;
  const [commonName, ...otherCommonNames] = COMMON_NAMES[id] ?? [];
  const nicknames = object.maxFovDeg === 0 ? [] : numbers.flatMap((number) => attestedNames.get(number) ?? []);
  const allNames = [
    commonName ?? designation,
    designation,
    ...otherCommonNames,
    ...numbers,
    ...(caldwellNumber ? [`Caldwell ${caldwellNumber}`] : []),
    ...nicknames.map((nickname) => nickname.name.replaceAll("'", "’")),
  ];
  const spellingsByKey = groupBy(allNames, (spelling) => createNameKey(splitNameWords(spelling)));
  const [name, ...aliases] = [...spellingsByKey.values()].map(([firstSpelling]) => firstSpelling);
  return { ...object, name, aliases };
}

/** Returns every deep-sky object, corrected and named. `maxFovDeg` is 0 or Infinity until `assignMaxFov` sets it. */
export async function readDeepSkyObjects(context: BuildContext): Promise<DeepSkyObject[]> {
  const stellarium = readStellariumDeepSky(context);
  const attestedNames = groupBy(readAttestedNames(context), ({ designation }) => designation);
  const ngcObjects = mergeDuplicates(await readOpenNgc(context)).map((entry) => createNgcObject(entry, stellarium));
  const objects = [...ngcObjects, ...createAdditionalObjects(stellarium), QUASAR_3C273];

  const ids = new Set(objects.map(({ id }) => id));
  const unknownIds = Object.keys({ ...COMMON_NAMES, ...DEEP_SKY_CORRECTIONS }).filter((id) => !ids.has(id));
  if (unknownIds.length > 0) throw new Error(`Names or corrections refer to unknown ids: ${unknownIds.join(", ")}.`);

  return objects.map((object) => addNames({ ...object, ...DEEP_SKY_CORRECTIONS[object.id] }, attestedNames));
}
