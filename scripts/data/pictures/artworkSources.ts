import { createDirection, type Vector } from "@/core/math/vector";
import type { ArtworkOrigin } from "@/core/scene/patches/artworkRecord";

import type { BuildContext } from "../buildContext";
import { readD3Features, readStellariumText, type Feature, type LonLat } from "../catalog/sources/textSources";
import type { ImageAnchor } from "./imageProjection";

export interface ArtworkSource {
  origin: ArtworkOrigin;
  constellations: readonly string[];
  filePath: string;
  anchors: readonly ImageAnchor[];
}

interface SkyCulture {
  origin: ArtworkOrigin;
  directory: string;
  /** The figures whose id is not simply their one constellation. An empty list omits the figure. */
  constellationsByFigureId: Record<string, readonly string[] | undefined>;
}

const SKY_CULTURES: readonly SkyCulture[] = [
  {
    origin: "sufi",
    directory: "skycultures/arabic_al-sufi",
    constellationsByFigureId: {
      Arg: ["Car", "Pup", "Vel"],
      Can: ["Cnc"],
      Cen: ["Cen", "Lup"],
      Oph: ["Oph", "Ser"],
      SFA: [],
      SFB: [],
      SHr: [],
    },
  },
  {
    origin: "meuris",
    directory: "skycultures/western",
    constellationsByFigureId: { Car: ["Car", "Pup", "Vel"], Oph: ["Oph", "Ser"] },
  },
];

function readStarDirections(context: BuildContext): Map<number, Vector<"j2000">> {
  const stars = readD3Features<Feature<number, unknown, LonLat>>(context, "stars.14.json");
  return new Map(stars.map((star) => [star.id, createDirection(...star.geometry.coordinates)]));
}

/** Reads each constellationsart.fab, whose lines are `id file x1 y1 HIP1 x2 y2 HIP2 x3 y3 HIP3`. */
export function readArtworkSources(context: BuildContext): ArtworkSource[] {
  const starDirections = readStarDirections(context);
  const sources = SKY_CULTURES.flatMap(({ origin, directory, constellationsByFigureId }) => {
    const lines = readStellariumText(context, `${directory}/constellationsart.fab`).trim().split("\n");
    return lines.map((line) => {
      const [figureId, fileName, ...fields] = line.trim().split(/\s+/);
      const anchors = [0, 3, 6].map((offset) => {
        const [x, y, hipNumber] = fields.slice(offset).map(Number);
        const direction = starDirections.get(hipNumber);
        if (!direction) throw new Error(`Anchor star HIP ${hipNumber} of ${fileName} is not in the star catalogue.`);
        return { x, y, direction };
      });
      const filePath = context.getSourcePath("stellarium", `${directory}/${fileName}`);
      return { origin, constellations: constellationsByFigureId[figureId] ?? [figureId], filePath, anchors };
    });
  });
  return sources.filter((source) => source.constellations.length > 0);
}
