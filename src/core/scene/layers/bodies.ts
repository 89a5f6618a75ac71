import { getSeparationDeg } from "@/core/math/vector";

import { buildBodyLabels, buildPickTarget } from "../bodies/bodyTargets";
import { getBodyView } from "../bodies/bodyView";
import type { BodyDisc } from "../bodies/discShapes";
import { enlargeBody, enlargeMoonWithSun, getDrawnRadius, getMaxEnlargement } from "../bodies/enlargement";
import { createLightPoint } from "../bodies/glowShapes";
import { buildMoonDisc } from "../bodies/moonDisc";
import { buildMoonFeatureLabels } from "../bodies/moonFeatureLabels";
import { findNeighborStars } from "../bodies/moonNeighbors";
import { placePlanets, placeSunAndMoon, type PlacedBody } from "../bodies/placeBodies";
import { buildPlanetDiscs, buildTransitDisc, createRoundDisc, getPlanetExtent } from "../bodies/planetDiscs";
import { buildSunDiscs } from "../bodies/sunDiscs";
import type { LabelCandidate, LayerContent, PickTarget, SceneContext } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";
import type { Atmosphere } from "./atmosphere";

export type { BodyDisc };

const NEIGHBOR_STAR_RADIUS = 1.5;

/** Returns how far the planet's centre is inside the true limb of `cover`, in layout points. Negative is outside. */
function getDepthInsideLimb(planet: PlacedBody, cover: PlacedBody): number {
  const { direction, diameterDeg } = cover.state;
  return cover.trueRadius * (1 - getSeparationDeg(planet.state.direction, direction) / (diameterDeg / 2));
}

function isOcculted(planet: PlacedBody, cover: PlacedBody): boolean {
  return (
    planet.state.distanceAu > cover.state.distanceAu && getDepthInsideLimb(planet, cover) > getPlanetExtent(planet)
  );
}

function isInTransit(planet: PlacedBody, sun: PlacedBody): boolean {
  return planet.state.distanceAu < sun.state.distanceAu && getDepthInsideLimb(planet, sun) > -planet.trueRadius;
}

/** Draws the Moon, and over it those of `neighborStars` that only its enlargement covers. */
function buildMoon(
  moon: PlacedBody,
  neighborStars: readonly ScreenPoint[],
  atmosphere: Atmosphere,
  context: SceneContext,
): { discs: BodyDisc[]; labels: LabelCandidate[] } {
  const { starWhite } = context.palette;
  const view = getBodyView(moon.state, context.sky);
  const disc = buildMoonDisc(moon, view, atmosphere, context);
  const starDiscs = neighborStars
    .filter((star) => getScreenDistance(star, moon) < getDrawnRadius(moon))
    .map((star, index) =>
      createRoundDisc(`neighborStar${index}`, star, NEIGHBOR_STAR_RADIUS, createLightPoint(starWhite, starWhite, 1)),
    );
  return { discs: [disc, ...starDiscs], labels: buildMoonFeatureLabels(moon, view, disc.transform, context) };
}

export function buildBodies(
  context: SceneContext,
  atmosphere: Atmosphere,
): LayerContent & { discs: BodyDisc[]; pickTargets: PickTarget[] } {
  const maxEnlargement = getMaxEnlargement(context);
  const isWideField = maxEnlargement > 1;
  const { sun: trueSun, moon: trueMoon } = placeSunAndMoon(context);
  const planets = placePlanets(context).filter(
    (planet) => ![trueSun, trueMoon].some((cover) => cover && isOcculted(planet, cover)),
  );
  const neighborStars = trueMoon && isWideField ? findNeighborStars(trueMoon, context) : [];
  const sunNeighbors = planets.filter((planet) => !(trueSun && isInTransit(planet, trueSun)));
  const sun = trueSun && enlargeBody(trueSun, maxEnlargement, sunNeighbors);
  const newMoon = trueMoon && sun && enlargeMoonWithSun(trueMoon, sun);
  const moon = newMoon ?? (trueMoon && enlargeBody(trueMoon, maxEnlargement, [...planets, ...neighborStars]));

  // At true size, nearer bodies cover farther ones. An enlarged disc goes underneath, so that it covers no planet falsely.
  const bodies = [sun, moon, ...planets].filter((body) => body !== undefined);
  if (!isWideField) bodies.sort((a, b) => b.state.distanceAu - a.state.distanceAu);

  const sunContent = sun && buildSunDiscs(sun, context);
  const moonContent = moon && buildMoon(moon, newMoon ? [] : neighborStars, atmosphere, context);
  const discs = bodies.flatMap((body) => {
    if (sunContent && body === sun) return sunContent.disc;
    if (moonContent && body === moon) return moonContent.discs;
    if (sun && isInTransit(body, sun)) return buildTransitDisc(body, sun, context.palette.bodies);
    return buildPlanetDiscs(body, atmosphere, context);
  });
  const labels = bodies.flatMap((body) => buildBodyLabels(body, bodies, context));

  return {
    discs: sunContent ? [...discs, sunContent.glare] : discs,
    labels: moonContent ? [...labels, ...moonContent.labels] : labels,
    pickTargets: bodies.map((body) => buildPickTarget(body, context)),
  };
}
