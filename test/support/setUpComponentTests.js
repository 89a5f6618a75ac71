/* global afterEach, beforeEach, expect, jest */
// These libraries have a native half that is absent under Node.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-video", () => require("./fakes/expoVideo"));

// The automatic cleanup yields to the event loop before it unmounts, so the sky could draw a frame outside act().
require("@testing-library/react-native/dont-cleanup-after-each");
const { cleanupAsync, configure } = require("@testing-library/react-native");

require("react-native-reanimated").setUpTests();
configure({ asyncUtilTimeout: 20_000 });

const consoleSpies = ["error", "warn"].map((level) => jest.spyOn(console, level));

beforeEach(() => consoleSpies.forEach((spy) => spy.mockClear()));
afterEach(async () => {
  await cleanupAsync();
  consoleSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});
