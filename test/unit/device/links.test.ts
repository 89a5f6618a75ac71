import { links } from "@/services/device/links";

// Android keeps the URL in a static field, which outlives the activity.
jest.mock("expo-linking", () => {
  let initialUrl = "alidade://sky?time=2030-01-01T12:00Z";
  return {
    getLinkingURL: () => initialUrl,
    clearInitialURL: () => (initialUrl = null),
    addEventListener: () => ({ remove() {} }),
  };
});

test("the launch link is not returned again after the app has unmounted", () => {
  const unsubscribe = links.subscribe(() => {});
  expect(links.getInitialUrl()).not.toBeNull();
  unsubscribe();
  expect(links.getInitialUrl()).toBeNull();
});
