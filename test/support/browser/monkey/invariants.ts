import { tourCacheRecord } from "@/core/records/tours";

import { decodeStorage } from "../storedRecords";

const BROKEN_TEXT =
  /.*(NaN|undefined|Infinity|\bnull\b|\[object |Invalid date|could not be (shown|drawn|loaded|read|saved)).*/g;
const DELETING_CONTROL = /^(Delete|Remove|Undo)/;

/** Waits for a frame, and returns what can be seen or heard and what is stored. */
async function readPageState() {
  await new Promise(requestAnimationFrame);
  const labels = [...document.querySelectorAll("[aria-label]")].map((element) => element.ariaLabel);
  return { text: [document.body.innerText, ...labels].join("\n"), storage: { ...localStorage } };
}

function reportClickedControls() {
  addEventListener(
    "click",
    ({ target }) => {
      const control = target.closest("[role]");
      // An icon is a character of the private use area.
      if (control) window.reportClick(control.ariaLabel ?? control.textContent.replace(/\p{Co}/gu, ""));
    },
    { capture: true },
  );
}

function listItemIds(records) {
  return records
    .filter(({ key, value }) => Array.isArray(value) && key !== tourCacheRecord.key)
    .flatMap(({ key, value }) => value.map((item) => `${key}/${item.id ?? item.objectId}`));
}

/** Call before the first launch. Returns a function that lists what is wrong on screen or in storage. */
export async function createInvariantChecker(page) {
  let previousItemIds = [];
  let lastControlName = "";
  await page.exposeFunction("reportClick", (controlName) => (lastControlName = controlName));
  await page.addInitScript(reportClickedControls);

  return async function findViolations() {
    const { text, storage } = await page.evaluate(readPageState);
    const records = decodeStorage(storage);
    const itemIds = listItemIds(records);
    const missingIds = previousItemIds.filter((id) => !itemIds.includes(id));
    const isDeletion = missingIds.length === 1 && DELETING_CONTROL.test(lastControlName);
    previousItemIds = itemIds;

    return [
      ...(text.trim() === "" ? ["The screen is blank"] : []),
      ...(text.match(BROKEN_TEXT) ?? []).map((line) => `The screen shows "${line}"`),
      ...records.filter(({ isIntact }) => !isIntact).map(({ key }) => `Record ${key} does not decode intact`),
      ...Object.keys(storage)
        .filter((key) => key.startsWith("corrupt."))
        .map((key) => `Quarantine key ${key} exists`),
      ...(isDeletion ? [] : missingIds).map((id) => `Item ${id} was lost after a tap on "${lastControlName}"`),
    ];
  };
}
