export interface MeteorShower {
  id: string;
  name: string;
  parentName: string;
  /** The Sun's longitude, for equinox J2000, through the period of activity. */
  solarLongitudeDeg: { start: number; peak: number; end: number };
  /** The J2000 position at the peak, and its drift in degrees per degree of solar longitude. */
  radiant: { raDeg: number; decDeg: number; raDrift: number; decDrift: number };
  /** The factor by which the number of meteors grows with each fainter magnitude. */
  populationIndex: number;
  /** Meteors an hour at the peak, with the radiant overhead and a limiting magnitude of 6.5. */
  zenithalHourlyRate: number;
}

/**
 * The major showers of the International Meteor Organization's working list for 2026. Drifts are rounded means. The
 * rates are those of the present day, without outbursts.
 */
export const ANNUAL_SHOWERS: readonly MeteorShower[] = [
  {
    id: "lyrids",
    name: "Lyrids",
    parentName: "Comet Thatcher",
    solarLongitudeDeg: { start: 24, peak: 32.32, end: 40 },
    radiant: { raDeg: 271, decDeg: 34, raDrift: 1.1, decDrift: 0 },
    populationIndex: 2.1,
    zenithalHourlyRate: 18,
  },
  {
    id: "eta-aquariids",
    name: "Eta Aquariids",
    parentName: "Halley’s Comet",
    solarLongitudeDeg: { start: 29, peak: 45.5, end: 67 },
    radiant: { raDeg: 338, decDeg: -1, raDrift: 0.9, decDrift: 0.4 },
    populationIndex: 2.4,
    zenithalHourlyRate: 50,
  },
  {
    id: "southern-delta-aquariids",
    name: "Southern Delta Aquariids",
    parentName: "Comet 96P/Machholz",
    solarLongitudeDeg: { start: 109.5, peak: 128, end: 150 },
    radiant: { raDeg: 340, decDeg: -16, raDrift: 0.8, decDrift: 0.2 },
    populationIndex: 2.5,
    zenithalHourlyRate: 25,
  },
  {
    id: "perseids",
    name: "Perseids",
    parentName: "Comet Swift–Tuttle",
    solarLongitudeDeg: { start: 114, peak: 140, end: 151 },
    radiant: { raDeg: 48, decDeg: 58, raDrift: 1.4, decDrift: 0.2 },
    populationIndex: 2.2,
    zenithalHourlyRate: 100,
  },
  {
    id: "draconids",
    name: "Draconids",
    parentName: "Comet Giacobini–Zinner",
    solarLongitudeDeg: { start: 192.5, peak: 195.4, end: 197 },
    radiant: { raDeg: 262, decDeg: 54, raDrift: 0, decDrift: 0 },
    populationIndex: 2.6,
    zenithalHourlyRate: 5,
  },
  {
    id: "orionids",
    name: "Orionids",
    parentName: "Halley’s Comet",
    solarLongitudeDeg: { start: 188.5, peak: 208, end: 225 },
    radiant: { raDeg: 95, decDeg: 16, raDrift: 0.7, decDrift: 0.1 },
    populationIndex: 2.5,
    zenithalHourlyRate: 20,
  },
  {
    id: "southern-taurids",
    name: "Southern Taurids",
    parentName: "Comet Encke",
    solarLongitudeDeg: { start: 177, peak: 223, end: 238 },
    radiant: { raDeg: 52, decDeg: 15, raDrift: 0.8, decDrift: 0.2 },
    populationIndex: 2.3,
    zenithalHourlyRate: 7,
  },
  {
    id: "northern-taurids",
    name: "Northern Taurids",
    parentName: "Comet Encke",
    solarLongitudeDeg: { start: 206, peak: 230, end: 258 },
    radiant: { raDeg: 58, decDeg: 22, raDrift: 0.8, decDrift: 0.15 },
    populationIndex: 2.3,
    zenithalHourlyRate: 5,
  },
  {
    id: "leonids",
    name: "Leonids",
    parentName: "Comet Tempel–Tuttle",
    solarLongitudeDeg: { start: 223, peak: 235.27, end: 248 },
    radiant: { raDeg: 152, decDeg: 22, raDrift: 0.6, decDrift: -0.3 },
    populationIndex: 2.5,
    zenithalHourlyRate: 15,
  },
  {
    id: "geminids",
    name: "Geminids",
    parentName: "the asteroid Phaethon",
    solarLongitudeDeg: { start: 251.5, peak: 262.2, end: 268.5 },
    radiant: { raDeg: 112, decDeg: 33, raDrift: 1, decDrift: -0.1 },
    populationIndex: 2.6,
    zenithalHourlyRate: 150,
  },
  {
    id: "ursids",
    name: "Ursids",
    parentName: "Comet Tuttle",
    solarLongitudeDeg: { start: 265, peak: 270.7, end: 274.5 },
    radiant: { raDeg: 217, decDeg: 76, raDrift: 0, decDrift: -0.3 },
    populationIndex: 2.8,
    zenithalHourlyRate: 10,
  },
  {
    id: "quadrantids",
    name: "Quadrantids",
    parentName: "the asteroid 2003 EH1",
    solarLongitudeDeg: { start: 276, peak: 283.15, end: 292 },
    radiant: { raDeg: 230, decDeg: 49, raDrift: 0.6, decDrift: -0.2 },
    populationIndex: 2.1,
    zenithalHourlyRate: 80,
  },
];
