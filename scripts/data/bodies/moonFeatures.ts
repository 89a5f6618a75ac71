import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import Papa from "papaparse";

import type { MoonFeatureRecord } from "@/core/scene/bodies/moonFeatureRecord";

import type { BuildContext } from "../buildContext";

/** The features that observers learn first get their labels first. Size alone would favour worn, obscure basins. */
// prettier-ignore
const FEATURE_TIERS = [
  {
    minMoonRadius: 140,
    names: [
      "Mare Imbrium", "Mare Serenitatis", "Mare Tranquillitatis", "Mare Crisium", "Oceanus Procellarum", "Mare Nubium",
      "Tycho", "Copernicus",
    ],
  },
  {
    minMoonRadius: 230,
    names: [
      "Mare Fecunditatis", "Mare Nectaris", "Mare Humorum", "Mare Frigoris", "Sinus Iridum", "Plato", "Kepler",
      "Aristarchus", "Clavius", "Grimaldi", "Langrenus", "Theophilus", "Ptolemaeus",
    ],
  },
  {
    minMoonRadius: 370,
    names: [
      "Mare Vaporum", "Mare Cognitum", "Montes Apenninus", "Montes Alpes", "Montes Caucasus", "Archimedes",
      "Eratosthenes", "Aristoteles", "Eudoxus", "Posidonius", "Gassendi", "Petavius", "Alphonsus", "Arzachel",
      "Albategnius", "Schickard", "Maurolycus", "Atlas", "Endymion", "Cleomedes", "Proclus", "Bullialdus",
      "Longomontanus", "Piccolomini", "Manilius", "Fracastorius",
    ],
  },
  {
    minMoonRadius: 600,
    names: [
      "Mare Insularum", "Mare Marginis", "Mare Smythii", "Mare Humboldtianum", "Mare Australe", "Mare Orientale",
      "Mare Undarum", "Mare Spumans", "Sinus Medii", "Sinus Aestuum", "Sinus Roris", "Lacus Somniorum", "Lacus Mortis",
      "Palus Somni", "Palus Putredinis", "Montes Carpatus", "Montes Jura", "Montes Haemus", "Montes Riphaeus",
      "Rupes Recta", "Rupes Altai", "Vallis Alpes", "Vallis Rheita", "Reiner Gamma", "Aristillus", "Autolycus",
      "Cassini", "Hercules", "Cyrillus", "Catharina", "Hipparchus", "Maginus", "Moretus", "Stöfler", "Walther",
      "Purbach", "Pitatus", "Schiller", "Janssen", "Furnerius", "Stevinus", "Vendelinus", "Messier", "Taruntius",
      "Macrobius", "Plinius", "Menelaus", "Julius Caesar", "Agrippa", "Timocharis", "Lambert", "Reinhold", "Lansberg",
      "Fra Mauro", "Billy", "Mersenius", "Riccioli", "Hevelius", "Marius", "Pythagoras", "Anaxagoras", "Harpalus",
      "Byrgius", "Wilhelm", "Werner", "Delambre", "Geminus",
    ],
  },
];

/** Reads the selected features from the IAU gazetteer, in ascending order of `minMoonRadius`. */
export function readMoonFeatures(context: BuildContext): MoonFeatureRecord[] {
  const text = gunzipSync(readFileSync(context.getSourcePath("stellarium", "data/nomenclature.dat"))).toString();
  const rows = Papa.parse<string[]>(text, { delimiter: "\t", comments: "#" }).data.filter(([body]) => body === "Moon");
  return FEATURE_TIERS.flatMap(({ minMoonRadius, names }) =>
    names.map((name): MoonFeatureRecord => {
      const row = rows.find(([, , nameField]) => nameField.startsWith(`_("${name}"`));
      if (!row) throw new Error(`The gazetteer has no lunar feature named "${name}".`);
      const [latDeg, lonDeg, diameterKm] = row.slice(4).map((field) => Number(Number(field).toFixed(2)));
      return { name, kind: row[3] === "AA" ? "crater" : "area", lonDeg, latDeg, diameterKm, minMoonRadius };
    }),
  );
}
