/** The picker returns `pickedText`, or is cancelled when there is none. */
export function createFakeDocuments(pickedText) {
  return {
    saveDocument: jest.fn(async () => "sheetShown"),
    pickDocument: jest.fn(async () =>
      pickedText === undefined ? { status: "cancelled" } : { status: "picked", text: pickedText },
    ),
  };
}
