import { C_AUDAY, JupiterMoons, MakeTime } from "astronomy-engine";

import moonSeries from "@assets/ephemeris/moon.json";
import planetSeries from "@assets/ephemeris/planets.json";
import plutoTable from "@assets/ephemeris/pluto.json";

import { addVectors, getCrossProduct, getLength, scaleVector, subtractVectors, type Vector } from "@/core/math/vector";
import { applyRotation, type Rotation } from "@/core/math/rotation";

import { createInterpolator, memoizeByNumber } from "./interpolation";
import { evaluateOrbit, evaluatePolynomial } from "./series";
import { DAYS_PER_YEAR } from "./timeScales";
import type { BodyId, JupiterMoonId, PlanetId } from "./types";

/** A geometric position in astronomical units, as a function of days of Terrestrial Time since J2000. */
type Trajectory = (ttDays: number) => Vector<"j2000">;

const DAYS_PER_CENTURY = 100 * DAYS_PER_YEAR;

/** From the dynamical ecliptic of VSOP87 (Bretagnon and Francou 1988). */
export const ECLIPTIC_TO_J2000: Rotation<"ecliptic", "j2000"> = [
  [1, 0.00000044036, -0.000000190919],
  [-0.000000479966, 0.917482137087, -0.397776982902],
  [0, 0.397776982902, 0.917482137087],
];

/** Laskar's polynomials in centuries. 2·(Q, P, 0) is the rotation vector from the J2000 ecliptic to that of date. */
const ECLIPTIC_PRECESSION_P = [0, 0.10180391e-4, 0.47020439e-6, -0.5417367e-9];
const ECLIPTIC_PRECESSION_Q = [0, -0.113469002e-3, 0.12372674e-6, 0.1265417e-8];

function createPlanetTrajectory(planetId: PlanetId | "earth", stepDays: number): Trajectory {
  return createInterpolator(
    (ttDays) => applyRotation(ECLIPTIC_TO_J2000, evaluateOrbit(planetSeries[planetId], ttDays / DAYS_PER_CENTURY)),
    stepDays,
  );
}

function computeGeocentricMoon(ttDays: number): Vector<"j2000"> {
  const centuries = ttDays / DAYS_PER_CENTURY;
  // ELP refers to the ecliptic of date, which is tilted by under 100″: a first-order rotation suffices.
  const position = evaluateOrbit(moonSeries, centuries);
  const tilt: Vector<"ecliptic"> = [
    2 * evaluatePolynomial(ECLIPTIC_PRECESSION_Q, centuries),
    2 * evaluatePolynomial(ECLIPTIC_PRECESSION_P, centuries),
    0,
  ];
  return applyRotation(ECLIPTIC_TO_J2000, addVectors(position, getCrossProduct(tilt, position)));
}

function readPlutoNode(ttDays: number): Vector<"j2000"> {
  const position = plutoTable.positionsAu[(ttDays - plutoTable.firstTtDays) / plutoTable.stepDays];
  if (!position) throw new RangeError(`ttDays ${ttDays} is outside the table of Pluto's positions.`);
  return [position[0], position[1], position[2]];
}

const getJupiterMoonStates = memoizeByNumber((ttDays) => {
  // AstroTime.FromTerrestrialTime iterates without a bound, toward a tolerance finer than a double resolves.
  const deltaTDays = MakeTime(ttDays).tt - ttDays;
  return JupiterMoons(ttDays - deltaTDays);
});

function createSatelliteTrajectory(getPlanet: Trajectory, computeOffset: Trajectory, stepDays: number): Trajectory {
  const getOffset = createInterpolator(computeOffset, stepDays);
  return (ttDays) => addVectors(getPlanet(ttDays), getOffset(ttDays));
}

function createJupiterMoonTrajectory(moonId: JupiterMoonId): Trajectory {
  const computeOffset: Trajectory = (ttDays) => {
    const { x, y, z } = getJupiterMoonStates(ttDays)[moonId];
    return [x, y, z];
  };
  return createSatelliteTrajectory(getJupiterPosition, computeOffset, 1 / 16);
}

// All trajectories are heliocentric. Each step, in days, keeps the interpolation error near or under 0.1″.
export const getEarthPosition = createPlanetTrajectory("earth", 2);
const getJupiterPosition = createPlanetTrajectory("jupiter", 32);

const TRAJECTORIES: Record<BodyId, Trajectory> = {
  sun: () => [0, 0, 0],
  moon: createSatelliteTrajectory(getEarthPosition, computeGeocentricMoon, 1 / 4),
  mercury: createPlanetTrajectory("mercury", 1 / 2),
  venus: createPlanetTrajectory("venus", 2),
  mars: createPlanetTrajectory("mars", 4),
  jupiter: getJupiterPosition,
  saturn: createPlanetTrajectory("saturn", 32),
  uranus: createPlanetTrajectory("uranus", 64),
  neptune: createPlanetTrajectory("neptune", 64),
  pluto: createInterpolator(readPlutoNode, plutoTable.stepDays),
  io: createJupiterMoonTrajectory("io"),
  europa: createJupiterMoonTrajectory("europa"),
  ganymede: createJupiterMoonTrajectory("ganymede"),
  callisto: createJupiterMoonTrajectory("callisto"),
};

/** In astronomical units per day. The Sun's motion about the barycentre, worth 0.01″ of aberration, is ignored. */
export function getEarthVelocity(ttDays: number): Vector<"j2000"> {
  const halfStepDays = 0.01;
  const displacement = subtractVectors(
    getEarthPosition(ttDays + halfStepDays),
    getEarthPosition(ttDays - halfStepDays),
  );
  return scaleVector(displacement, 1 / (2 * halfStepDays));
}

/** Returns the vector from the heliocentric `observerAu` to where the body was when the light now arriving left it. */
export function getAstrometricPosition(bodyId: BodyId, observerAu: Vector<"j2000">, ttDays: number): Vector<"j2000"> {
  const getPosition = TRAJECTORIES[bodyId];
  const lightTimeDays = getLength(subtractVectors(getPosition(ttDays), observerAu)) / C_AUDAY;
  return subtractVectors(getPosition(ttDays - lightTimeDays), observerAu);
}
