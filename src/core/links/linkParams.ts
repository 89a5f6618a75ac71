import type { Site } from "@/core/astro/types";
import { parseDecimal, type NumberRule } from "@/core/input/parseDecimal";
import { SITE_RULES } from "@/core/locations/siteRules";
import { MAX_FOV_DEG, MIN_FOV_DEG } from "@/core/scene/camera";
import { parseIsoTime } from "@/core/time/parseIsoTime";
import { isInSupportedRange, OUT_OF_RANGE_MESSAGE } from "@/core/time/supportedRange";

/** The query of a link. A repeated parameter has several values. */
export type LinkParams = Readonly<Record<string, string | string[] | null | undefined>>;

/** Receives the notice for each parameter that is ignored. */
type ProblemReporter = (message: string) => void;

interface LinkView {
  azDeg?: number;
  altDeg?: number;
  fovDeg?: number;
  objectName?: string;
}

/** Returns the last value of the parameter `name`. An empty value counts as absent. */
export function getLinkText(params: LinkParams, name: string): string | undefined {
  return [params[name]].flat().at(-1) || undefined;
}

export function formatIgnoredValue(reason: string): string {
  return `Ignored in the link: ${reason}`;
}

function parseNumberParam(
  params: LinkParams,
  name: string,
  rule: Omit<NumberRule, "label">,
  reportProblem: ProblemReporter,
): number | undefined {
  const text = getLinkText(params, name);
  if (text === undefined) return undefined;
  const result = parseDecimal(text, { ...rule, label: name });
  if (result.ok) return result.value;
  reportProblem(formatIgnoredValue(result.message));
  return undefined;
}

export function parseLinkSite(params: LinkParams, reportProblem: ProblemReporter): Site | undefined {
  const latDeg = parseNumberParam(params, "lat", SITE_RULES.latitude, reportProblem);
  const lonDeg = parseNumberParam(params, "lon", SITE_RULES.longitude, reportProblem);
  const elevationM = parseNumberParam(params, "elev", SITE_RULES.elevation, reportProblem);
  if (latDeg !== undefined && lonDeg !== undefined) return { latDeg, lonDeg, elevationM: elevationM ?? 0 };
  const hasValidPart = (latDeg ?? lonDeg ?? elevationM) !== undefined;
  const isIncomplete = getLinkText(params, "lat") === undefined || getLinkText(params, "lon") === undefined;
  if (hasValidPart && isIncomplete) reportProblem(formatIgnoredValue("a place needs both lat and lon"));
  return undefined;
}

/** A time with no offset is read in `timeZone`. */
export function parseLinkTime(
  params: LinkParams,
  timeZone: string,
  reportProblem: ProblemReporter,
): number | undefined {
  const text = getLinkText(params, "time");
  if (text === undefined) return undefined;
  const utcMs = parseIsoTime(text, timeZone);
  if (utcMs !== undefined && isInSupportedRange(utcMs, timeZone)) return utcMs;
  reportProblem(
    formatIgnoredValue(utcMs === undefined ? "time must look like 2027-08-02T10:05Z" : `time. ${OUT_OF_RANGE_MESSAGE}`),
  );
  return undefined;
}

export function parseLinkView(params: LinkParams, reportProblem: ProblemReporter): LinkView {
  return {
    azDeg: parseNumberParam(params, "az", { min: -360, max: 360 }, reportProblem),
    altDeg: parseNumberParam(params, "alt", { min: -90, max: 90 }, reportProblem),
    fovDeg: parseNumberParam(params, "fov", { min: MIN_FOV_DEG, max: MAX_FOV_DEG }, reportProblem),
    objectName: getLinkText(params, "select"),
  };
}
