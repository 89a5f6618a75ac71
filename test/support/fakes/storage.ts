export function createFakeStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: jest.fn(async (key) => void entries.delete(key)),
    getAllKeys: jest.fn(async () => [...entries.keys()]),
  };
}
