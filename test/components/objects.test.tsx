import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Share } from "react-native";

import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";
import { linkSharing } from "@/services/device/linkSharing";

import { fileAssetReader } from "../../scripts/support/fileAssetReader";
import { createFakeStorage } from "../support/fakes/storage";
import { renderApp } from "../support/renderApp";

// Jest has no app manifest from which expo-linking could read the scheme.
jest.mock("expo-linking", () => ({ createURL: (path) => `alidade://${path}` }));

const LONDON_EVENING = "lat=51.5074&lon=-0.1278&time=2027-01-15T21:00:00Z";

function waitForObjectPage(name) {
  return waitFor(() => expect(screen.getByTestId("object-name")).toHaveTextContent(name));
}

test("a search result leads to the label card and on to Object Detail", async () => {
  await renderApp({ link: `search?${LONDON_EVENING}&q=m42` });
  fireEvent.press(await screen.findByText("Orion Nebula"));
  fireEvent.press(await screen.findByHintText("Opens its details"));
  await waitForObjectPage("Orion Nebula");
});

test("submitting an exact name shows that object in the sky", async () => {
  await renderApp({ link: `search?${LONDON_EVENING}&q=m%2042` });
  fireEvent(await screen.findByLabelText("Search the sky"), "submitEditing");
  expect(await screen.findByTestId("selection")).toHaveTextContent(/Orion Nebula/);
});

test("closing the label card clears the selection", async () => {
  await renderApp({ link: `sky?${LONDON_EVENING}&select=Saturn` });
  fireEvent.press(within(await screen.findByTestId("selection")).getByLabelText("Close"));
  expect(screen.queryByTestId("selection")).toBeNull();
});

test("the Sun's page warns against looking at it", async () => {
  await renderApp({ link: `object/Sun?${LONDON_EVENING}` });
  expect(await screen.findByText("Never look directly at the Sun")).toBeTruthy();
});

test("a 10,000-character query is refused with the limit", async () => {
  await renderApp({ link: `search?${LONDON_EVENING}&q=${"x".repeat(10_000)}` });
  expect(await screen.findByText("A search can have at most 100 characters")).toBeTruthy();
});

test("Back from a linked object returns to the first one", async () => {
  await renderApp({ link: `object/Mizar?${LONDON_EVENING}` });
  fireEvent.press(await screen.findByText("Mizar B"));
  await waitForObjectPage("Mizar B");
  fireEvent.press(screen.getByLabelText("Back"));
  await waitForObjectPage("Mizar");
});

test("Share hands the system a link without the location", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderApp({ link: `object/M42?${LONDON_EVENING}`, linkSharing });
  fireEvent.press(await screen.findByLabelText("Share"));
  expect(share.mock.calls[0][0].message).toBe("Orion Nebula in Alidade\nalidade://object/m42");
});

test("a failed share shows a notice", async () => {
  const services = await renderApp({ link: `object/M42?${LONDON_EVENING}` });
  services.linkSharing.shareLink.mockRejectedValue(new Error("No activity handles the intent."));
  fireEvent.press(await screen.findByLabelText("Share"));
  expect(await screen.findByText("The link could not be shared")).toBeTruthy();
});

test("a favourite that is no longer in the catalogue can be removed", async () => {
  const data = [{ objectId: "ngc99999", addedAt: "2027-01-01T00:00:00.000Z" }];
  const storage = createFakeStorage({ "alidade.favourites": JSON.stringify({ schemaVersion: 1, data }) });
  await renderApp({ link: `search?${LONDON_EVENING}`, storage });
  fireEvent.press(await screen.findByText("Favourites"));
  await screen.findByText("“ngc99999” is no longer in the catalogue");
  fireEvent.press(screen.getByText("Remove"));
  expect(await screen.findByText("No favourites yet")).toBeTruthy();
});

test("a search whose index cannot be read succeeds on retry", async () => {
  const failingPaths = new Set([CATALOG_ASSET_PATHS.searchWords]);
  const readText = (path) =>
    failingPaths.has(path) ? Promise.reject(new Error("Read failed.")) : fileAssetReader.readText(path);
  await renderApp({ link: `search?${LONDON_EVENING}&q=m42`, assets: { ...fileAssetReader, readText } });
  await screen.findByText("The search could not be run");
  failingPaths.clear();
  fireEvent.press(screen.getByLabelText("Retry"));
  expect(await screen.findByText("Orion Nebula")).toBeTruthy();
});
