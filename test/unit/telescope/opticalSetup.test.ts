import { equipmentRecord } from "@/core/records/equipment";
import { describeSetup, formatField } from "@/core/telescope/equipmentWording";
import { getChoiceForItem } from "@/core/telescope/opticalSetup";

import {
  BINOCULARS,
  CAMERA,
  createChoice,
  createSetup,
  DOBSONIAN,
  EYEPIECE_10,
  EYEPIECE_25,
} from "./telescopeTestSupport";

test("1200 mm with a 25 mm, 52° eyepiece gives 48× and 1.08°", () => {
  expect(formatField(createSetup([DOBSONIAN, EYEPIECE_25]).field)).toBe("48× · 1.08°");
});

test("a 50 mm lens on a full-frame sensor covers 39.6° by 27°", () => {
  expect(formatField(createSetup([CAMERA]).field)).toBe("39.6° × 27°");
});

test("a camera on a telescope uses the focal length of the telescope, not of its lens", () => {
  expect(formatField(createSetup([DOBSONIAN, CAMERA]).field)).toBe("1.72° × 1.15°");
});

test.each([
  ["Dobsonian 200 with 25 mm, 48×", [DOBSONIAN, EYEPIECE_25]],
  ["Dobsonian 200 with Full frame", [DOBSONIAN, CAMERA]],
  ["Dobsonian 200", [DOBSONIAN]],
  ["10×50 binoculars", [BINOCULARS, EYEPIECE_25]],
])("a setup is described as %s", (expected, equipment) => {
  expect(describeSetup(createSetup(equipment))).toBe(expected);
});

test("eyepieces alone make no setup", () => {
  expect(createSetup([EYEPIECE_25])).toBeNull();
});

test("the lowest power replaces a deleted eyepiece", () => {
  expect(createSetup([DOBSONIAN, EYEPIECE_10, EYEPIECE_25], { attachmentId: "deleted" }).attachment).toBe(EYEPIECE_25);
});

test("choosing an eyepiece switches from binoculars to a telescope", () => {
  const choice = getChoiceForItem(
    EYEPIECE_10,
    [BINOCULARS, DOBSONIAN, EYEPIECE_10],
    createChoice({ instrumentId: BINOCULARS.id }),
  );
  expect(choice).toMatchObject({ instrumentId: DOBSONIAN.id, attachmentId: EYEPIECE_10.id });
});

test("a stored item with an impossible size is dropped and the others are kept", () => {
  const validItems = [DOBSONIAN, EYEPIECE_25, BINOCULARS, CAMERA];
  const decoded = equipmentRecord.parseData([...validItems, { ...EYEPIECE_10, focalLengthMm: 0 }]);
  expect(decoded).toEqual({ value: validItems, isIntact: false });
});
