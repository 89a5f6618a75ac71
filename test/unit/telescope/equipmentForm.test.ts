import fc from "fast-check";

import { equipmentRecord } from "@/core/records/equipment";
import { createEmptyDraft, createEquipmentDraft, validateEquipmentDraft } from "@/core/telescope/equipmentForm";
import { EQUIPMENT_FORM_TEXTS } from "@/core/telescope/equipmentFormTexts";

import { BINOCULARS, CAMERA, DOBSONIAN, EYEPIECE_25 } from "./telescopeTestSupport";

function validateTexts(kind, primary, secondary, otherNames = []) {
  return validateEquipmentDraft({ ...createEmptyDraft(kind), primary, secondary }, otherNames);
}

test.each([
  ["telescope", "200", "1200 mm", { apertureMm: 200, focalLengthMm: 1200, name: "200 mm f/6" }],
  ["telescope", "8in", "f/6", { apertureMm: 203.2, focalLengthMm: 1219.2 }],
  ["telescope", "8”", "1,200", { apertureMm: 203.2, focalLengthMm: 1200 }],
  ["telescope", "8-inch", "1.2 m", { apertureMm: 203.2, focalLengthMm: 1200 }],
  ["telescope", "D=130mm", "F=650mm", { apertureMm: 130, focalLengthMm: 650 }],
  ["eyepiece", "12,5mm", "68°", { focalLengthMm: 12.5, apparentFieldDeg: 68, name: "12.5 mm" }],
  ["eyepiece", "25", "", { apparentFieldDeg: 52 }],
  ["binoculars", "10x50", "", { magnification: 10, apertureMm: 50, fieldDeg: 6 }],
  ["binoculars", "10 X 50 mm", "114m/1000m", { apertureMm: 50, fieldDeg: 6.53 }],
  ["binoculars", "8×42", "393 ft at 1,000 yds", { magnification: 8, fieldDeg: 7.51 }],
  ["camera", "23.5 mm x 15.6 mm", "", { sensorWidthMm: 23.5, sensorHeightMm: 15.6, lensFocalLengthMm: null }],
])("%s: “%s” and “%s” are understood", (kind, primary, secondary, expected) => {
  expect(validateTexts(kind, primary, secondary).value).toMatchObject(expected);
});

test.each([
  ["telescope", "", "1200", "Aperture is required"],
  ["telescope", "8", "1200", "Aperture must be between 25 and 2000"],
  ["telescope", "1200", "200", "No telescope is f/0.17. Check the aperture and the focal length"],
  ["telescope", "", "f/6", "A focal ratio needs the aperture too"],
  ["eyepiece", "0", "", "Focal length must be between 1 and 70"],
  ["eyepiece", "1.25 in", "", "Focal length cannot be given in “in”"],
  ["eyepiece", "25", "360", "Apparent field must be between 20 and 120"],
  ["binoculars", "10", "", "Size must be two numbers, such as 10x50"],
  ["binoculars", "10-30x50", "", "For zoom binoculars, give one magnification, such as 10x50"],
  ["binoculars", "10x50", "65", "Field of view must be between 0.5 and 12"],
  ["camera", "6000x4000", "", "Each side must be between 1 and 100"],
])("%s: “%s” and “%s” are refused with “%s”", (kind, primary, secondary, expected) => {
  expect(Object.values(validateTexts(kind, primary, secondary).errors)).toContain(expected);
});

test("a second eyepiece of the same size needs a name of its own", () => {
  expect(validateTexts("eyepiece", "25", "68", ["25 mm"]).errors.name).toBe("The name “25 mm” is already in use");
});

test.each([DOBSONIAN, EYEPIECE_25, BINOCULARS, CAMERA])("saving $name unedited changes nothing", (item) => {
  expect({ ...validateEquipmentDraft(createEquipmentDraft(item), []).value, id: item.id }).toEqual(item);
});

test.each(Object.entries(EQUIPMENT_FORM_TEXTS))(
  "every %s suggestion can be saved as it is",
  (kind, { suggestions }) => {
    for (const values of Object.values(suggestions)) {
      expect(validateEquipmentDraft({ ...createEmptyDraft(kind), ...values }, []).ok).toBe(true);
    }
  },
);

test("the record accepts whatever the form accepts", () => {
  const number = fc.double({ min: -1, max: 5, noNaN: true }).map((exponent) => (10 ** exponent).toFixed(2));
  const text = fc.oneof(
    number,
    fc.constant(""),
    fc.string(),
    fc.tuple(number, number).map((pair) => pair.join("x")),
    number.map((ratio) => `f/${ratio}`),
  );
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(EQUIPMENT_FORM_TEXTS)), text, text, (kind, primary, secondary) => {
      const result = validateTexts(kind, primary, secondary);
      fc.pre(result.ok);
      expect(equipmentRecord.parseData([{ ...result.value, id: "id" }]).isIntact).toBe(true);
    }),
  );
});
