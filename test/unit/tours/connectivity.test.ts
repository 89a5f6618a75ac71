import { addNetworkStateListener } from "expo-network";

import { connectivity } from "@/services/device/connectivity";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));

test("reports the initial state when the platform sends no event", async () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  await new Promise(setImmediate);
  expect(listener.mock.calls).toEqual([[false]]);
});

test("an initial state that arrives late does not replace a newer event", async () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  emitState({ isConnected: true });
  await new Promise(setImmediate);
  expect(listener.mock.calls).toEqual([[true]]);
});
