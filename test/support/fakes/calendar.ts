export function createFakeCalendar(outcome = "saved") {
  return { addEntry: jest.fn(async () => outcome) };
}
