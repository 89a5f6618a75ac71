import { expect, getButton } from "./fixtures";
import { BACKUP_PATH, USER_RECORDS } from "./storedRecords";

/** What must be stored at launch for every overlay to be reachable. */
export const OVERLAY_RECORDS = {
  ...USER_RECORDS,
  displaySettings: { nightMode: true },
  presets: [{ id: "daytime", name: "Daytime", settings: { nightMode: false } }],
};

const EMPTY_FILE = { name: "empty.json", mimeType: "application/json", buffer: Buffer.from("") };

const fillField = (name) => (page) => page.getByRole("textbox", { name, exact: true }).fill("Orion");
const tapFirstRow = (testId) => (page) => page.getByTestId(testId).first().click();
const pressEscape = (page) => page.keyboard.press("Escape");
const chooseFile = (file) => async (page) => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), getButton(page, "Choose a backup").click()]);
  await chooser.setFiles(file);
};

/** Each of `steps` is the name of a button to press or a function of the page. */
const defineDialog = (name, ...steps) => ({ role: "dialog", name, steps });
const definePanel = (name, ...steps) => ({ role: "region", name, steps });

/**
 * Every sheet, dialog and panel, by the name of the route that it opens from. The steps of each start where the one
 * before it ends, so that a route is launched once.
 */
export const OVERLAYS_BY_ROUTE = {
  Sky: [
    defineDialog("Layers", "Layers"),
    defineDialog("Time Control", "Time"),
    defineDialog("Date and time", /^Set date and time/),
    defineDialog("Telescope tools", pressEscape, "Time", "Telescope tools"),
    definePanel("Measure", "Measure"),
    defineDialog("Measure to", "To: search", fillField("Search the sky")),
    definePanel("Push-to", pressEscape, "Close", "Telescope tools", "Push-to"),
  ],
  Search: [definePanel("Align the compass", "Point-to-sky", "Align")],
  ObjectDetail: [
    defineDialog("What the words mean", "What the words mean"),
    defineDialog("Pleiades", pressEscape, tapFirstRow("object-image")),
    definePanel("Star hop", pressEscape, "Star hop to it"),
    defineDialog("Your finder", "Choose finder"),
  ],
  Locations: [
    defineDialog("Sky conditions", "Sky conditions"),
    defineDialog("Delete this place?", pressEscape, "Delete Garden"),
    defineDialog("New place", "Cancel", "Add place", fillField("Name"), "Save"),
    defineDialog("Discard your changes?", pressEscape),
    defineDialog("Time zone", "Keep editing", /^Automatic/),
  ],
  Tours: [
    defineDialog("Remove this download?", /^Download: Orion/, /^Remove.*: Orion/),
    definePanel("Finding north", "Cancel", /^Show all/, /^Finding north/),
  ],
  Settings: [
    defineDialog("Apply “Daytime”?", /^Daytime/),
    defineDialog("Delete “Daytime”?", pressEscape, "Delete Daytime"),
    defineDialog("Reset to defaults?", "Cancel", "Reset to defaults"),
    defineDialog("Save preset", pressEscape, "Save as preset", "Save"),
    defineDialog("Discard this preset?", fillField("Name"), "Close"),
  ],
  Tonight: [defineDialog("Choose a night", /choose a night$/)],
  Log: [
    defineDialog("Orion Nebula", tapFirstRow("log-entry")),
    defineDialog("Discard your changes?", fillField("Notes"), "Close"),
  ],
  Equipment: [
    defineDialog("New telescope", "Add telescope", "Save"),
    defineDialog("Delete telescope?", "Close", "Delete Dobsonian 200"),
    definePanel("Eyepiece view", "Cancel", "Eyepiece view"),
  ],
  Backup: [
    defineDialog("Nothing was restored", chooseFile(EMPTY_FILE)),
    defineDialog("Restore this backup?", "Close", chooseFile(BACKUP_PATH)),
    defineDialog("Nothing new to restore", "Restore", chooseFile(BACKUP_PATH)),
  ],
};

export async function openOverlay(page, { role, name, steps }) {
  for (const step of steps) await (typeof step === "function" ? step(page) : getButton(page, step).click());
  await expect(page.getByRole(role, { name })).toBeVisible();
}
