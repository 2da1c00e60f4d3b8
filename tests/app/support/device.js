/** A new phone: what the stand-ins in jest-setup.js and phone/ read and record. */
export function resetDevice(changes = {}) {
  return Object.assign(global.device, {
    storage: {},
    /** Awaited before each read, to make storage slow or failing. */
    beforeRead: async () => undefined,
    position: null,
    /** Of `notifications`, `location` and `backgroundLocation`. With no position, location is refused too. */
    refused: new Set(),
    /** Of the same three: those that the user has yet to be asked for. */
    unasked: new Set(),
    approximate: false,
    locationOn: true,
    /** Whether asking for a position `works`, `fails` or `hangs`. */
    fix: 'works',
    /** What a fix says, where that differs from `position` and the clock. */
    fixOverrides: {},
    /** The names of native calls that throw. */
    failing: new Set(),
    dialogs: [],
    appState: 'active',
    /** What runs of the app: `nothing`, its `native` part alone, or its `script` too. */
    running: 'script',
    /** Loads the bundle, when the system starts the app. */
    startScript: () => undefined,
    /** Whether iOS runs the script when it starts the app for a geofence, which no device has shown yet. */
    connectsScene: true,
    task: null,
    heldEvents: [],
    taskErrors: [],
    busy: 0,
    /** The task manager's saved list, and what the system really watches. */
    savedRegions: null,
    geofences: [],
    regionStates: new Map(),
    registrations: 0,
    channelBlocked: false,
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
