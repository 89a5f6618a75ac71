import { DEG_PER_RAD, RAD_PER_DEG } from "@/core/math/scalar";
import { getDotProduct, type Vector } from "@/core/math/vector";

import type { GuideStar } from "./guideStars";

/** Both ends of a hop then fit in the field together, with a margin. */
const MAX_HOP_FIELDS = 0.9;

// A cost stands for the risk of getting lost. A typical hop costs about 1.
const HOP_BASE_COST = 0.5;
const HOP_LENGTH_WEIGHT = 0.9;
/** The target may be invisible in the finder, so the last hop is made by estimate and should be short. */
const FINAL_HOP_LENGTH_WEIGHT = 2.5;
const GUIDE_FAINTNESS = { thresholdMag: 4.5, weight: 0.12 };
const START_FAINTNESS = { thresholdMag: 2, weight: 0.5 };
/** The cost of covering one field in hops of the most economical length. */
const MIN_COST_PER_FIELD = 2 * Math.sqrt(HOP_BASE_COST * HOP_LENGTH_WEIGHT);

interface RouteNode {
  star: GuideStar;
  /** The cost of the best known route from `star` to the target. */
  cost: number;
  /** The A* heuristic, computed when the node is first reached. */
  minRemainingCost: number;
  next?: RouteNode;
  isSettled: boolean;
}

function getFaintnessCost({ magnitude }: GuideStar, { thresholdMag, weight }: typeof START_FAINTNESS): number {
  return weight * Math.max(0, magnitude - thresholdMag) ** 2;
}

function convertCosineToFields(cosAngle: number, fieldDeg: number): number {
  return (Math.acos(Math.min(1, cosAngle)) * DEG_PER_RAD) / fieldDeg;
}

/** Returns a lower bound on the cost of reaching `star` from any of `starts`. */
function getMinApproachCost(star: GuideStar, starts: readonly GuideStar[], fieldDeg: number): number {
  const costs = starts.map((start) => {
    const distanceFields = convertCosineToFields(getDotProduct(start.direction, star.direction), fieldDeg);
    const guideCost = start === star ? 0 : getFaintnessCost(star, GUIDE_FAINTNESS);
    return getFaintnessCost(start, START_FAINTNESS) + MIN_COST_PER_FIELD * distanceFields + guideCost;
  });
  return Math.min(...costs);
}

function removeCheapestNode(frontier: Set<RouteNode>): RouteNode | undefined {
  let cheapest: RouteNode | undefined;
  for (const node of frontier) {
    if (!cheapest || node.cost + node.minRemainingCost < cheapest.cost + cheapest.minRemainingCost) cheapest = node;
  }
  if (cheapest) frontier.delete(cheapest);
  return cheapest;
}

function listRouteStars(node: RouteNode | undefined): GuideStar[] {
  return node ? [node.star, ...listRouteStars(node.next)] : [];
}

/**
 * Returns the stars of the cheapest route to `target`, start first, or none if there is no route. It runs an A*
 * search outward from the target until no other start can be cheaper.
 */
export function searchRoute(stars: readonly GuideStar[], target: Vector<"j2000">, fieldDeg: number): GuideStar[] {
  const minCosHop = Math.cos(MAX_HOP_FIELDS * fieldDeg * RAD_PER_DEG);
  const nodes = stars.map((star): RouteNode => ({ star, cost: Infinity, minRemainingCost: 0, isSettled: false }));
  const starts = stars.filter((star) => star.canStartRoute);
  const frontier = new Set<RouteNode>();

  /** Offers each star in range a hop to `next`, or to the target if that is undefined. */
  function relaxHops(next: RouteNode | undefined): void {
    const direction = next?.star.direction ?? target;
    const arrivalCost = next ? next.cost + HOP_BASE_COST + getFaintnessCost(next.star, GUIDE_FAINTNESS) : 0;
    const lengthWeight = next ? HOP_LENGTH_WEIGHT : FINAL_HOP_LENGTH_WEIGHT;
    for (const node of nodes) {
      if (node.isSettled) continue;
      const cosHop = getDotProduct(node.star.direction, direction);
      if (cosHop < minCosHop) continue;
      const cost = arrivalCost + lengthWeight * convertCosineToFields(cosHop, fieldDeg) ** 2;
      if (cost >= node.cost) continue;
      if (node.cost === Infinity) node.minRemainingCost = getMinApproachCost(node.star, starts, fieldDeg);
      node.cost = cost;
      node.next = next;
      frontier.add(node);
    }
  }

  let best: { start?: RouteNode; cost: number } = { cost: Infinity };
  relaxHops(undefined);
  for (let node = removeCheapestNode(frontier); node; node = removeCheapestNode(frontier)) {
    if (node.cost + node.minRemainingCost >= best.cost) break;
    node.isSettled = true;
    const cost = node.cost + getFaintnessCost(node.star, START_FAINTNESS);
    if (node.star.canStartRoute && cost < best.cost) best = { start: node, cost };
    relaxHops(node);
  }
  return listRouteStars(best.start);
}
