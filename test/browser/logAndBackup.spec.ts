import { readFileSync, truncateSync, writeFileSync } from "node:fs";

import { expect, getButton, openApp, test } from "../support/browser/fixtures";

const BACKUP_PATH = "test/fixtures/backup_v1.json";
const LONDON = "lat=51.5074&lon=-0.1278";

async function chooseBackup(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a backup").click();
  await (await fileChooser).setFiles(file);
}

async function confirmRestore(page) {
  await getButton(page, "Restore").click();
  await expect(page.getByText("Backup restored")).toBeVisible();
}

async function openFixtureLog(page) {
  const pageText = JSON.stringify({ schemaVersion: 1, data: JSON.parse(readFileSync(BACKUP_PATH, "utf8")).log });
  await page.addInitScript((text) => (localStorage["alidade.log.0"] ??= text), pageText);
  await openApp(page, "/log");
}

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  return (await download).path();
}

async function logObservation(page) {
  await getButton(page, "Log observation").click();
  await expect(page.getByText("Added to your log")).toBeVisible();
}

test("an observation with its rating and notes survives a relaunch", async ({ page }) => {
  await openApp(page, `/object/M42?${LONDON}`);
  await logObservation(page);
  await page.getByRole("radio", { name: "4 of 5" }).click();
  await getButton(page, "Add notes").click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Wide wings");
  await getButton(page, "Save").click();
  await openApp(page, "/log");
  await expect(page.getByTestId("log-entry").getByRole("button")).toHaveAccessibleName(
    /Orion Nebula.*Rated 4 of 5 Wide wings/,
  );
});

test("a paused sky's time is used only on request", async ({ page }) => {
  await openApp(page, `/object/M42?${LONDON}&time=2020-01-15T21:00:00Z`);
  await logObservation(page);
  const skyTime = page.getByTestId("new-log-entry").getByRole("status").getByText("Wed 15 Jan 2020");
  await expect(skyTime).toBeHidden();
  await getButton(page, /^Use the sky’s time/).click();
  await expect(skyTime).toBeVisible();
});

test("entries made in two tabs are all kept", async ({ page, context }) => {
  await openApp(page, "/object/M42");
  await logObservation(page);
  const otherPage = await context.newPage();
  await openApp(otherPage, "/object/M31");
  await logObservation(otherPage);
  await otherPage.close();
  await getButton(page, "Log another observation").click();
  await getButton(page, "Open log").click();
  await expect(page.getByTestId("log-entry")).toHaveCount(3);
});

test("an entry found by search has its time edited in its own zone", async ({ page }) => {
  await openFixtureLog(page);
  await page.getByRole("textbox", { name: "Search the log" }).fill("pachon");
  await expect(page.getByTestId("log-entry")).toHaveCount(1);
  await page.getByTestId("log-entry").click();
  await getButton(page, /Date and time/).click();
  await page.getByRole("dialog", { name: "Date and time" }).getByText("10", { exact: true }).click();
  await getButton(page, "Use this time").click();
  await getButton(page, "Save").click();
  await expect(page.getByTestId("log-entry")).toContainText(/Fri 10 Apr 2026, (23:10|11:10 pm)/);
});

test("a deletion can be undone", async ({ page }) => {
  await openFixtureLog(page);
  await page.getByTestId("log-entry").first().click();
  await getButton(page, "Delete entry").click();
  await expect(page.getByTestId("log-entry")).toHaveCount(3);
  await getButton(page, "Undo").click();
  await expect(page.getByTestId("log-entry").first()).toContainText("Trapezium");
});

test("the Messier tab lists what is seen and what is still to see", async ({ page }) => {
  await openFixtureLog(page);
  await page.getByRole("tab", { name: "Messier 2 of 110" }).click();
  await expect(page.getByTestId("checklist-item").first()).toContainText("Crab Nebula");
  await page.getByRole("radio", { name: "Seen" }).click();
  await expect(page.getByTestId("checklist-item")).toHaveText([/M31/, /M42/]);
});

test("the downloaded CSV has a byte order mark, accents and an escaped formula", async ({ page }) => {
  await openFixtureLog(page);
  expect(readFileSync(await downloadFile(page, "Export CSV"), "utf8")).toMatch(/^\uFEFFLocal time.*"'=M32.*Pachón/s);
});

test("a backup saved after a restore holds the same data", async ({ page }) => {
  await openApp(page, "/backup");
  await chooseBackup(page, BACKUP_PATH);
  await expect(page.getByRole("dialog")).toContainText(/Log entries4Places2/);
  await confirmRestore(page);
  const { records, log } = JSON.parse(readFileSync(BACKUP_PATH, "utf8"));
  expect(JSON.parse(readFileSync(await downloadFile(page, "Save backup"), "utf8"))).toMatchObject({ records, log });
});

test("an over-large file is refused with its cause", async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath("large.json");
  writeFileSync(filePath, "");
  truncateSync(filePath, 65 * 1024 * 1024);
  await openApp(page, "/backup");
  await chooseBackup(page, filePath);
  await expect(page.getByRole("alert")).toContainText("This file is too large");
});
