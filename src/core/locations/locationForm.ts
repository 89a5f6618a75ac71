import type { Site } from "@/core/astro/types";
import { acceptInput, getErrorMessage, rejectInput, type FormResult, type InputResult } from "@/core/input/inputResult";
import { parseDecimal } from "@/core/input/parseDecimal";
import { validateName } from "@/core/input/validateName";

import { OTHER_AXIS, parseCoordinates, type Axis } from "./parseCoordinates";
import type { Position } from "./position";
import { MAX_LOCATION_NAME_LENGTH, SITE_RULES } from "./siteRules";

/** The text of each field, as typed. */
export type LocationForm = Record<"name" | Axis | "elevation", string>;

interface LocationFormValues extends Site {
  name: string;
}

function formatDegreesField(angleDeg: number): string {
  return String(Number(angleDeg.toFixed(6)));
}

/** Fills the form from a saved location or a town. */
export function createLocationForm({ name, latDeg, lonDeg, elevationM }: LocationFormValues): LocationForm {
  return {
    name,
    latitude: formatDegreesField(latDeg),
    longitude: formatDegreesField(lonDeg),
    elevation: String(elevationM),
  };
}

/** If the field for `axis` holds a valid pair, distributes it over both fields. Call it on blur, not per keystroke. */
export function distributeCoordinatePair(form: LocationForm, axis: Axis): LocationForm {
  const parsed = parseCoordinates(form[axis], axis);
  if (!parsed.ok || parsed.value.otherAxisDeg === undefined) return form;
  return {
    ...form,
    [axis]: formatDegreesField(parsed.value.angleDeg),
    [OTHER_AXIS[axis]]: formatDegreesField(parsed.value.otherAxisDeg),
  };
}

/** Reads `axis` from its own field or, if that is blank, from a pair in the other field. */
function readAxis(form: LocationForm, axis: Axis): InputResult<number> {
  const otherAxis = OTHER_AXIS[axis];
  const otherField = parseCoordinates(form[otherAxis], otherAxis);
  const pairedDeg = otherField.ok ? otherField.value.otherAxisDeg : undefined;
  if (pairedDeg !== undefined && form[axis].trim() === "") return acceptInput(pairedDeg);

  const ownField = parseCoordinates(form[axis], axis);
  if (!ownField.ok) return ownField;
  const { angleDeg } = ownField.value;
  if (pairedDeg !== undefined && formatDegreesField(pairedDeg) !== formatDegreesField(angleDeg)) {
    return rejectInput(
      `${SITE_RULES[otherAxis].label} holds a pair with a different ${axis}. Clear this field to use it`,
    );
  }
  return acceptInput(angleDeg);
}

/** Returns undefined unless both coordinates are valid. */
export function readFormPosition(form: LocationForm): Position | undefined {
  const latitude = readAxis(form, "latitude");
  const longitude = readAxis(form, "longitude");
  return latitude.ok && longitude.ok ? { latDeg: latitude.value, lonDeg: longitude.value } : undefined;
}

/** `otherNames` lists the saved locations, except the one being edited. A blank elevation is sea level. */
export function validateLocationForm(
  form: LocationForm,
  otherNames: readonly string[],
): FormResult<LocationFormValues, keyof LocationForm> {
  const name = validateName(form.name, MAX_LOCATION_NAME_LENGTH, otherNames);
  const latitude = readAxis(form, "latitude");
  const longitude = readAxis(form, "longitude");
  const elevation = parseDecimal(form.elevation.trim() || "0", SITE_RULES.elevation);

  if (name.ok && latitude.ok && longitude.ok && elevation.ok) {
    return {
      ok: true,
      value: { name: name.value, latDeg: latitude.value, lonDeg: longitude.value, elevationM: elevation.value },
    };
  }
  return {
    ok: false,
    errors: {
      name: getErrorMessage(name),
      latitude: getErrorMessage(latitude),
      longitude: getErrorMessage(longitude),
      elevation: getErrorMessage(elevation),
    },
  };
}
