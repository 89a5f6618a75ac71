import type { Site } from "@/core/astro/types";
import { formatNumber, formatPercent, formatSignificant } from "@/core/format/formatNumber";

import { MOON } from "./eventObjects";
import type { LunarEclipseEvent, MeteorShowerEvent, SeasonEvent, SkyEvent, SolarEclipseEvent } from "./types";

interface EventText {
  title: string;
  summary: string;
}

export const SOLAR_ECLIPSE_WARNING =
  "Never look at the Sun without certified eclipse glasses, or through binoculars or a telescope without a solar filter on the front. It can blind you. Sunglasses are not safe for your eyes.";

const MOON_PHASE_TEXTS = {
  new: { title: "New Moon", summary: "The darkest nights of the month." },
  firstQuarter: { title: "First quarter Moon", summary: "An evening half Moon, best for craters." },
  full: { title: "Full Moon", summary: "Its light washes out faint objects." },
  lastQuarter: { title: "Last quarter Moon", summary: "A morning half Moon: evenings are dark." },
};

const SEASON_TITLES = {
  marchEquinox: "March equinox",
  juneSolstice: "June solstice",
  septemberEquinox: "September equinox",
  decemberSolstice: "December solstice",
};

const ECLIPSE_TYPE_NAMES = {
  penumbral: "Penumbral",
  partial: "Partial",
  annular: "Annular",
  total: "Total",
  hybrid: "Hybrid",
};

const MAX_NAKED_EYE_PLANET_MAG = 4;
const MAX_BINOCULAR_PLANET_MAG = 8.5;
const MIN_NOTICEABLE_PENUMBRAL_MAGNITUDE = 0.6;

/** Never rounds a partial eclipse to none or to a total one. */
function formatCover(fraction: number): string {
  if (fraction < 0.01) return "under 1%";
  return fraction > 0.99 ? "over 99%" : formatPercent(fraction);
}

function describeSolarEclipse({ globalType, local }: SolarEclipseEvent): EventText {
  const title = `${ECLIPSE_TYPE_NAMES[local?.visibleCover.type ?? globalType]} solar eclipse`;
  if (!local) return { title, summary: "From part of the world, the Moon is seen to cross the Sun." };

  const { type, obscuration } = local.visibleCover;
  if (type === "total") return { title, summary: "From here the Moon covers 100% of the Sun." };
  const cover = `From here the Moon covers ${formatCover(obscuration)} of the Sun`;
  if (type === "annular") return { title, summary: `${cover}, leaving a ring.` };
  const elsewhere =
    globalType === "partial" ? "" : ` The eclipse is ${globalType === "annular" ? "annular" : "total"} elsewhere.`;
  return { title, summary: `${cover}.${elsewhere}` };
}

function describeLunarEclipse({ type, visibleType, magnitude, obscuration }: LunarEclipseEvent): EventText {
  const dimming = magnitude < MIN_NOTICEABLE_PENUMBRAL_MAGNITUDE ? "too little to notice" : "only slightly";
  const appearance = {
    penumbral: `The Moon crosses Earth’s outer shadow and dims ${dimming}.`,
    partial: `Earth’s shadow covers ${formatCover(obscuration)} of the Moon.`,
    total: "Earth’s shadow covers the whole Moon and turns it copper.",
  }[type];
  const limitation = visibleType && visibleType !== type ? ` From here only the ${visibleType} stage is seen.` : "";
  return { title: `${ECLIPSE_TYPE_NAMES[type]} lunar eclipse`, summary: appearance + limitation };
}

function describeMeteorShower(event: MeteorShowerEvent): EventText {
  const { name, zenithalHourlyRate, parentName } = event.shower;
  const moon = `The Moon, ${formatPercent(event.moonIlluminatedFraction)} lit,`;
  const interference = {
    none: " The Moon does not interfere.",
    moderate: ` ${moon} hides the fainter ones while it is up.`,
    strong: ` ${moon} hides all but the bright ones.`,
  }[event.moonInterference];
  const rate = `Dust from ${parentName}: up to ${zenithalHourlyRate} meteors an hour under a perfect sky.`;
  return {
    title: `${name} meteor shower`,
    summary: event.visibility.status === "visible" ? rate + interference : rate,
  };
}

function describeSeason({ season }: SeasonEvent, site: Site): EventText {
  const title = SEASON_TITLES[season];
  const isNorthern = site.latDeg >= 0;
  if (season === "marchEquinox" || season === "septemberEquinox") {
    const seasonName = (season === "marchEquinox") === isNorthern ? "spring" : "autumn";
    return { title, summary: `The Sun crosses the equator, and ${seasonName} begins in this hemisphere.` };
  }
  const nightLength = (season === "juneSolstice") === isNorthern ? "shortest" : "longest";
  return { title, summary: `The ${nightLength} night of the year in this hemisphere.` };
}

export function describeEvent(event: SkyEvent, site: Site): EventText {
  switch (event.kind) {
    case "moonPhase":
      return MOON_PHASE_TEXTS[event.phase];
    case "solarEclipse":
      return describeSolarEclipse(event);
    case "lunarEclipse":
      return describeLunarEclipse(event);
    case "meteorShower":
      return describeMeteorShower(event);
    case "season":
      return describeSeason(event, site);
    case "occultation":
      return {
        title: `Occultation of ${event.object.name}`,
        summary: `The Moon, ${formatPercent(event.moonIlluminatedFraction)} lit, passes in front of ${event.object.name}.`,
      };
    case "opposition": {
      const instrument = event.magnitude > MAX_BINOCULAR_PLANET_MAG ? "a large telescope" : "binoculars or a telescope";
      const advice = event.magnitude > MAX_NAKED_EYE_PLANET_MAG ? ` It needs ${instrument}.` : "";
      return {
        title: `${event.object.name} at opposition`,
        summary: `Opposite the Sun and at its brightest, magnitude ${formatNumber(event.magnitude, 1)}.${advice}`,
      };
    }
    case "elongation":
      return {
        title: `${event.object.name} at greatest elongation`,
        summary: `At its farthest from the Sun, ${formatNumber(event.elongationDeg)}° ${event.side}, in the ${event.side === "east" ? "evening" : "morning"} sky.`,
      };
    case "conjunction": {
      const [first, second] = event.objects;
      const isVisible = event.visibility.status === "visible";
      const separation = formatSignificant(isVisible ? event.viewSeparationDeg : event.separationDeg, 2);
      return {
        title: `${first === MOON ? "The Moon" : first.name} near ${second.name}`,
        summary: `A conjunction: ${separation}° apart ${isVisible ? "when best seen" : "at their closest"}.`,
      };
    }
  }
}
