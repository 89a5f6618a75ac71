/**
 * Names by HIP number, the display name first. They give the IAU spelling where Stellarium has another, and add the
 * unofficial names that observers use.
 */
export const FAMILIAR_STAR_NAMES: Record<number, string[] | undefined> = {
  3179: ["Schedar"],
  3829: ["Van Maanen’s Star"],
  4427: ["Navi"],
  11767: ["Polaris", "North Star", "Pole Star"],
  23203: ["Hind’s Crimson Star"],
  24186: ["Kapteyn’s Star"],
  26221: ["Trapezium"],
  31646: ["Plaskett’s Star"],
  32349: ["Sirius", "Dog Star"],
  35210: ["Winter Albireo"],
  36208: ["Luyten’s Star"],
  39953: ["Regor"],
  54035: ["Lalande 21185"],
  57939: ["Groombridge 1830"],
  61932: ["Muhlifain"],
  69974: ["Khambalia"],
  70890: ["Proxima Centauri"],
  72622: ["Zubenelgenubi"],
  78322: ["Blaze Star"],
  91919: ["Double Double"],
  95951: ["Albireo B"],
  100044: ["P Cygni"],
  107259: ["Garnet Star", "Herschel’s Garnet Star"],
};
