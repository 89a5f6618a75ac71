/** The catalogue's files other than the star tiers. See lineTable.ts and sectionFile.ts for those two formats. */
export const CATALOG_ASSET_PATHS = {
  /** JSON: `LaunchData`. */
  launch: "catalog/launch.bin",
  /** JSON: `Asterism[]`. */
  asterisms: "catalog/asterisms.bin",
  /** JSON: `Boundary[]`. */
  boundaries: "catalog/boundaries.bin",
  /** JSON: `CollectionIds`. */
  collections: "catalog/collections.bin",
  /** Section file: `StarIndex`. */
  starIndex: "catalog/star_index.bin",
  /** Line table from object id to `StarFactsRow`. */
  starFacts: "catalog/star_facts.bin",
  /** Text: one spectral type a line. */
  spectralTypes: "catalog/spectral_types.bin",
  /** Line table from object id to `DeepSkyRow`, for the objects that are not in the launch data. */
  deepSkyRows: "catalog/deep_sky_rows.bin",
  /** Section file: for each deep-sky tier, the first row of each tile, then each row's line offset in `deepSkyRows`. */
  deepSkyTiles: "catalog/deep_sky_tiles.bin",
  /** Line table from name key to object id. */
  searchNames: "catalog/search_names.bin",
  /** JSON: `WordIndex`. */
  searchWords: "catalog/search_words.bin",
} as const;
