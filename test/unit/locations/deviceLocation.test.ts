import { getCurrentPositionAsync, getForegroundPermissionsAsync } from "expo-location";

import { location } from "@/services/device/location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
}));

test.each([
  [{ status: "granted", granted: false, canAskAgain: true }, "granted"],
  [{ status: "denied", granted: false, canAskAgain: true }, "denied"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("permission response %j is %s", async (response, expected) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermission()).toBe(expected);
});

test.each([
  [{ altitude: 45.6, altitudeAccuracy: 10 }, 46],
  [{ altitude: null, altitudeAccuracy: null }, 0],
  [{ altitude: 300, altitudeAccuracy: -1 }, 0],
  [{ altitude: 11_000, altitudeAccuracy: 10 }, 9000],
])("coordinates with %j give an elevation of %d m", async (coords, expected) => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, ...coords }, timestamp: 3 });
  expect(await location.getCurrentFix()).toEqual({ latDeg: 1, lonDeg: 2, elevationM: expected, utcMs: 3 });
});
