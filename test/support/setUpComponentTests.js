/* global jest */
// These libraries have a native half that is absent under Node.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-video", () => require("./fakes/expoVideo"));

require("react-native-reanimated").setUpTests();
require("@testing-library/react-native").configure({ asyncUtilTimeout: 20_000 });
