import type { FixedTarget } from "@/core/astro/types";
import type { Asterism, Constellation, Figure } from "@/core/catalog/types";
import { clampNumber } from "@/core/math/scalar";
import { createDirection } from "@/core/math/vector";
import { foldText } from "@/core/search/foldText";

import type { BuildContext } from "../buildContext";
import { CONSTELLATION_CORRECTIONS } from "./corrections";
import { createNeighborIndex, getEnclosingCone } from "./geometry";
import { groupBy } from "./groupBy";
import { readD3Features, readStellariumText, type Feature, type LonLat } from "./sources/textSources";
import type { HipparcosStar } from "./stars/mainStars";

type ConstellationFeature = Feature<string, { name: string; gen: string; en: string; rank: string }, LonLat>;
type AsterismFeature = Feature<string, { n: string; loc: LonLat; p: number }, LonLat[][]>;

/** Wide enough that a vertex on the faint star of a pair moves to the bright one. */
const VERTEX_MATCH_RADIUS_ARCSEC = 60;
/** Covers the proper motion of every figure star over 1800–2200. */
const BOUNDS_MARGIN_DEG = 0.3;
const MINOR_ASTERISM_PRIORITY = 4;
const GUIDE_LINE_PRIORITY = 6;

/** Display name and aliases, by the source's name. The id derives from the display name, so that must not change. */
const ASTERISM_NAMES: Record<string, string[] | undefined> = {
  "Big Dipper": ["Big Dipper", "Plough", "Saucepan", "Charles’s Wain"],
  "Northern Pointer": ["Northern Pointers", "Pointers"],
  "Southern Pointer": ["Southern Pointers"],
  "South Pole": ["Line to the South Pole"],
  "The Queen's 'W'": ["W of Cassiopeia", "Cassiopeia’s W"],
  Belt: ["Orion’s Belt", "Belt of Orion", "Three Kings"],
  Sword: ["Orion’s Sword", "Sword of Orion"],
  "'The Leash'": ["Leash"],
  "Winter Hexagon": ["Winter Hexagon", "Winter Circle"],
  "The Sickle": ["Sickle", "Sickle of Leo"],
  "Pegasus Square": ["Great Square of Pegasus", "Square of Pegasus"],
  "The Kids": ["Kids"],
};

function createFigureBuilder(stars: readonly HipparcosStar[]) {
  const { findNeighbors } = createNeighborIndex(stars);

  function createVertex(position: LonLat): FixedTarget {
    const direction = createDirection<"j2000">(...position);
    const [star] = findNeighbors(direction, VERTEX_MATCH_RADIUS_ARCSEC).sort((a, b) => a.magnitude - b.magnitude);
    return { kind: "fixed", direction: star?.direction ?? direction, properMotion: star?.properMotion };
  }

  return function buildFigure(polylines: LonLat[][], labels: Figure["labels"]): Pick<Asterism, "figure" | "target"> {
    const positionsByKey = new Map(polylines.flat().map((position) => [position.join(), position]));
    const getVertexIndex = (position: LonLat) => [...positionsByKey.keys()].indexOf(position.join());
    const vertices = [...positionsByKey.values()].map(createVertex);
    const segments = polylines.flatMap((polyline) =>
      polyline.slice(1).map((end, index) => [getVertexIndex(polyline[index]), getVertexIndex(end)] as const),
    );
    const { center, radiusDeg } = getEnclosingCone([...vertices, ...labels].map(({ direction }) => direction));
    return {
      figure: { vertices, segments, labels, bounds: { center, radiusDeg: radiusDeg + BOUNDS_MARGIN_DEG } },
      target: { kind: "fixed", direction: center },
    };
  };
}

export function readConstellations(context: BuildContext, stars: readonly HipparcosStar[]): Constellation[] {
  const buildFigure = createFigureBuilder(stars);
  const features = readD3Features<ConstellationFeature>(context, "constellations.json");
  const lineFeatures = readD3Features<Feature<string, object, LonLat[][]>>(context, "constellations.lines.json");

  // Serpens has two features with one id, one for each of its parts.
  return [...groupBy(features, (feature) => feature.id)].map(([abbreviation, parts]) => {
    const { properties } = parts[0];
    const correction = CONSTELLATION_CORRECTIONS[abbreviation];
    const name = correction?.name ?? properties.name;
    const labels = parts.map((part) => ({
      text: parts.length > 1 ? part.properties.name : name,
      direction: createDirection<"j2000">(...part.geometry.coordinates),
    }));
    const polylines = lineFeatures
      .filter(({ id }) => id === abbreviation)
      .flatMap(({ geometry }) => geometry.coordinates);
    return {
      id: `con-${abbreviation.toLowerCase()}`,
      type: "constellation",
      name,
      aliases: correction?.aliases ?? [properties.en],
      typeLabel: "Constellation",
      magnitude: null,
      distanceLy: null,
      abbreviation,
      genitive: correction?.genitive ?? properties.gen,
      rank: Number(properties.rank),
      ...buildFigure(polylines, labels),
    };
  });
}

/** The source names a guide line by the constellations at its ends, as in "UMa-Vir". */
function getAsterismNames(sourceName: string, constellations: readonly Constellation[]): string[] {
  const getEndName = (end: string) => constellations.find(({ abbreviation }) => abbreviation === end)?.name ?? end;
  const name = sourceName.replace("-Spring", "-the Equinox").split("-").map(getEndName).join(" to ");
  return ASTERISM_NAMES[sourceName] ?? [name.replaceAll("'", "’")];
}

/** Stellarium's row is an id, a type and a segment count, then the RA in hours and the Dec of each segment's ends. */
function readKemblesCascade(context: BuildContext): AsterismFeature {
  const row = /^TA1 .*/m.exec(readStellariumText(context, "skycultures/western/asterism_lines.fab"));
  if (!row) throw new Error(`Stellarium's asterism_lines.fab has no row "TA1".`);
  const ends = [...row[0].matchAll(/(\d+\.\d+) (\d+\.\d+)/g)].map(([, raHours, decDeg]): LonLat => [
    Number(raHours) * 15,
    Number(decDeg),
  ]);
  const segments = Array.from({ length: ends.length / 2 }, (_, index) => ends.slice(2 * index, 2 * index + 2));
  return {
    id: "TA1",
    properties: { n: "Kemble's Cascade", loc: [0, 0], p: MINOR_ASTERISM_PRIORITY },
    geometry: { coordinates: segments },
  };
}

export function readAsterisms(
  context: BuildContext,
  stars: readonly HipparcosStar[],
  constellations: readonly Constellation[],
): Asterism[] {
  const buildFigure = createFigureBuilder(stars);
  const features = [...readD3Features<AsterismFeature>(context, "asterisms.json"), readKemblesCascade(context)];

  return [...groupBy(features, (feature) => feature.properties.n)].map(([sourceName, parts]) => {
    const [name, ...aliases] = getAsterismNames(sourceName, constellations);
    const priority = Math.min(...parts.map(({ properties }) => properties.p));
    const polylines = parts.flatMap(({ geometry }) => geometry.coordinates);
    // The source marks a missing label position as [0, 0].
    const labelPosition = parts.map(({ properties }) => properties.loc).find((position) => position.some(Boolean));
    const direction = labelPosition
      ? createDirection<"j2000">(...labelPosition)
      : buildFigure(polylines, []).target.direction;
    return {
      id: `ast-${foldText(name).replaceAll(" ", "-")}`,
      type: "asterism",
      name,
      aliases,
      typeLabel: priority === GUIDE_LINE_PRIORITY ? "Guide line" : "Asterism",
      magnitude: null,
      distanceLy: null,
      rank: clampNumber(priority - 1, 1, 3),
      ...buildFigure(polylines, [{ text: name, direction }]),
    };
  });
}
