import { fireEvent, screen } from "@testing-library/react-native";

import backupV1 from "../fixtures/backup_v1.json";
import storageV1 from "../fixtures/storage_v1.json";
import { createFakeDocuments } from "../support/fakes/documents";
import { createFakeStorage } from "../support/fakes/storage";
import { renderApp } from "../support/renderApp";

function createFixtureStorage() {
  const entries = Object.entries(storageV1).map(([key, envelope]) => [key, JSON.stringify(envelope)]);
  return createFakeStorage(Object.fromEntries(entries));
}

const readRecord = (storage, key) => JSON.parse(storage.entries.get(key)).data;

test("one tap logs the object with the place and equipment", async () => {
  const { storage } = await renderApp({ link: "object/M45", storage: createFixtureStorage() });
  fireEvent.press(await screen.findByLabelText("Log observation"));
  await screen.findByText("Added to your log");
  expect(readRecord(storage, "alidade.log.1").at(-1)).toMatchObject({
    objectId: "m45",
    placeName: "Garden",
    equipment: expect.stringContaining("Dobsonian 200"),
  });
});

test("an observation that could not be stored can be retried", async () => {
  const { storage } = await renderApp({ link: "object/M45?lat=51.5&lon=0" });
  const logButton = await screen.findByLabelText("Log observation");
  storage.setItem.mockRejectedValueOnce(new Error("disk full"));
  fireEvent.press(logButton);
  fireEvent.press(await screen.findByLabelText("Retry saving"));
  await screen.findByText("Added to your log");
  expect(readRecord(storage, "alidade.log.0")).toHaveLength(1);
});

test("closing an edited entry asks before discarding the text", async () => {
  await renderApp({ link: "log", storage: createFixtureStorage() });
  fireEvent.press(await screen.findByText("Orion Nebula · M42"));
  fireEvent.changeText(await screen.findByLabelText("Notes"), "Green tint");
  fireEvent.press(screen.getByLabelText("Close"));
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a backup chosen a second time has nothing to add", async () => {
  await renderApp({ link: "backup", documents: createFakeDocuments(JSON.stringify(backupV1)) });
  fireEvent.press(await screen.findByLabelText("Choose a backup"));
  fireEvent.press(await screen.findByLabelText("Restore"));
  await screen.findByText("Backup restored");
  fireEvent.press(screen.getByLabelText("Choose a backup"));
  expect(await screen.findByText("Nothing new to restore")).toBeOnTheScreen();
});
