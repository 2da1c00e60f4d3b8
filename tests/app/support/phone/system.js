import { AppState, Platform } from 'react-native';

const { device } = global;

export const IS_IOS = Platform.OS === 'ios';

export function setAppState(state) {
  AppState.currentState = device.appState = state;
  for (const [event, listener] of AppState.addEventListener.mock.calls)
    if (event === 'change') listener(state);
}

/** On Android a system dialog is another activity, so the app goes to the background under it. */
export function showDialog(name) {
  device.dialogs.push(name);
  setAppState(IS_IOS ? 'inactive' : 'background');
  setAppState('active');
}

export function permission(name, isPossible = true) {
  if (device.unasked.has(name)) return { status: 'undetermined', granted: false, canAskAgain: true };
  const granted = isPossible && !device.refused.has(name);
  return { status: granted ? 'granted' : 'denied', granted, canAskAgain: granted };
}

export function prompt(name) {
  if (device.unasked.delete(name)) showDialog(name);
}

export function failIfTold(call) {
  if (device.failing.has(call)) throw new Error(`${call} failed.`);
}
