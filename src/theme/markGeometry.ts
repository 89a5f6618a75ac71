import { RAD_PER_DEG } from "@/core/math/scalar";

/** One path of the app's mark: an astrolabe whose alidade lies across the graduated ring, sighting a star. */
export interface MarkShape {
  pathData: string;
  color: "accent" | "accentLight";
  /** When this is absent the path is filled, by the even-odd rule. */
  strokeWidth?: number;
  opacity?: number;
  /** Clockwise about the pivot. */
  rotationDeg?: number;
}

/** The pivot is the origin, and y points down. */
export const MARK_VIEW_BOX = "-50 -54 100 100";

/** The mark's size in points on the native splash screen and on the launch screen that replaces it. */
export const LAUNCH_MARK_SIZE = 128;

const RULE_ALTITUDE_DEG = 40;
const OUTER_RADIUS = 37;
const INNER_RADIUS = 29.5;
const STAR_DISTANCE = 53.5;

/** The ring stops this far from the line of sight, so that the rule stands clear of it in a single colour. */
const RULE_CLEARANCE = 4.4;

function formatPoint(radius: number, angleDeg: number): string {
  const angleRad = angleDeg * RAD_PER_DEG;
  return `${(radius * Math.cos(angleRad)).toFixed(2)} ${(-radius * Math.sin(angleRad)).toFixed(2)}`;
}

function createCirclePath(x: number, y: number, radius: number): string {
  const halfTurn = `a${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0Z`;
}

/** The band between two radii, from one arm of a horizontal rule over the top to the other. */
function createBandPath(innerRadius: number, outerRadius: number): string {
  const outerDeg = Math.asin(RULE_CLEARANCE / outerRadius) / RAD_PER_DEG;
  const innerDeg = Math.asin(RULE_CLEARANCE / innerRadius) / RAD_PER_DEG;
  return [
    `M${formatPoint(outerRadius, outerDeg)}`,
    `A${outerRadius} ${outerRadius} 0 0 0 ${formatPoint(outerRadius, 180 - outerDeg)}`,
    `L${formatPoint(innerRadius, 180 - innerDeg)}`,
    `A${innerRadius} ${innerRadius} 0 0 1 ${formatPoint(innerRadius, innerDeg)}Z`,
  ].join("");
}

/** A graduation every 5°, longer at each 10°. Added to the path of a band, they are cut out of it. */
function createGraduationPath(): string {
  const anglesDeg = Array.from({ length: 31 }, (_, index) => 15 + 5 * index);
  const slots = anglesDeg.map((angleDeg) => {
    const [length, halfWidthDeg] = angleDeg % 10 === 0 ? [4.7, 0.62] : [2.5, 0.45];
    const startRadius = INNER_RADIUS + 1.2;
    const corners = [
      formatPoint(startRadius, angleDeg - halfWidthDeg),
      formatPoint(startRadius + length, angleDeg - halfWidthDeg),
      formatPoint(startRadius + length, angleDeg + halfWidthDeg),
      formatPoint(startRadius, angleDeg + halfWidthDeg),
    ];
    return `M${corners.join("L")}Z`;
  });
  return slots.join("");
}

/** Both ends of the instrument, from a shape drawn for the arm that lies along the positive x axis. */
function createOppositePair(shape: MarkShape): MarkShape[] {
  return [0, 180].map((turnDeg) => ({ ...shape, rotationDeg: turnDeg - RULE_ALTITUDE_DEG }));
}

/** The circles of equal altitude that are engraved on the plate, closing in on the zenith. */
const PLATE: MarkShape = {
  pathData: [26.8, 21.5, 16, 10.5].map((radius) => createCirclePath(0, (radius - 26.8) * 0.55, radius)).join(""),
  color: "accent",
  strokeWidth: 0.45,
  opacity: 0.5,
};

/** The bracket and ring by which an astrolabe hangs. */
const SUSPENSION: MarkShape[] = [
  { pathData: "M-13-34.4C-8-37.5-3-38-2.2-41.8H2.2C3-38 8-37.5 13-34.4Q0-38.4-13-34.4Z", color: "accent" },
  { pathData: createCirclePath(0, -45, 3.2), color: "accent", strokeWidth: 1.7 },
];

/** An arm swells round its pierced sight and ends in an ogee point. */
const ARM_PATH =
  "M4.5-3.6C7-2 11-1.7 14-1.7C16-1.7 16-4.1 19-4.1C22-4.1 22-2 24.5-2C28-2 31-2.9 35-2.9C39.5-2.9 40-.5 45 0" +
  "C40 .5 39.5 2.9 35 2.9C31 2.9 28 2 24.5 2C22 2 22 4.1 19 4.1C16 4.1 16 1.7 14 1.7C11 1.7 7 2 4.5 3.6Z";

const RULE: MarkShape[] = [
  ...createOppositePair({ pathData: ARM_PATH + createCirclePath(19, 0, 1.8), color: "accentLight" }),
  { pathData: [6.2, 3.5, 2.2].map((radius) => createCirclePath(0, 0, radius)).join(""), color: "accentLight" },
];

const STAR: MarkShape = {
  pathData: `M${formatPoint(STAR_DISTANCE, RULE_ALTITUDE_DEG)}m0-10l1.3 7.6 2.1-1-1 2.1 5.6 1.3-5.6 1.3 1 2.1-2.1-1-1.3 7.6-1.3-7.6-2.1 1 1-2.1-5.6-1.3 5.6-1.3-1-2.1 2.1 1Z`,
  color: "accentLight",
};

export const DETAILED_MARK: readonly MarkShape[] = [
  PLATE,
  ...SUSPENSION,
  ...createOppositePair({
    pathData: createBandPath(INNER_RADIUS, OUTER_RADIUS) + createGraduationPath(),
    color: "accent",
  }),
  ...RULE,
  STAR,
];

/** For sizes at which the engraving would blur. */
export const SMALL_MARK: readonly MarkShape[] = [
  ...SUSPENSION,
  ...createOppositePair({ pathData: createBandPath(INNER_RADIUS + 1, OUTER_RADIUS), color: "accent" }),
  ...RULE,
  STAR,
];
