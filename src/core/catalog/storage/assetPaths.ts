/** The catalogue's files other than the star tiers. docs/catalog.md describes each format. */
export const CATALOG_ASSET_PATHS = {
  launch: "catalog/launch.bin",
  asterisms: "catalog/asterisms.bin",
  boundaries: "catalog/boundaries.bin",
  collections: "catalog/collections.bin",
  starIndex: "catalog/star_index.bin",
  starFacts: "catalog/star_facts.bin",
  spectralTypes: "catalog/spectral_types.bin",
  deepSkyRows: "catalog/deep_sky_rows.bin",
  deepSkyTiles: "catalog/deep_sky_tiles.bin",
  searchNames: "catalog/search_names.bin",
  searchHdNumbers: "catalog/search_hd_numbers.bin",
  searchWords: "catalog/search_words.bin",
} as const;
