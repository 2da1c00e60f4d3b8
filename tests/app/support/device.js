/** A new phone: what the stand-ins in jest-setup.js read and record. */
export function resetDevice(changes = {}) {
  return Object.assign(global.device, {
    storage: {},
    /** Awaited before each read, to make storage slow or failing. */
    beforeRead: async () => undefined,
    position: null,
    /** Of `notifications`, `location` and `backgroundLocation`. With no position, location is refused too. */
    refused: new Set(),
    geofences: [],
    notifications: [],
    tapListeners: new Set(),
    launchingTap: null,
    connectionListeners: new Set(),
    onReview: jest.fn(),
    inFlight: 0,
    ...changes,
  });
}

const stored = (state) => JSON.stringify({ version: 1, state });
export const storageWith = (prefs = {}) => ({ prefs: stored({ onboarded: true, ...prefs }) });
export const savedState = (key) => JSON.parse(global.device.storage[key]).state;
