import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's own probe would call a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Only a cue to try the server: NetInfo can be wrong either way. Returns the way to stop listening. */
export function onConnectionChange(listener: () => void): () => void {
  let wasConnected: boolean | null | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (wasConnected !== undefined && isConnected !== wasConnected) listener();
    wasConnected = isConnected;
  });
}

/** Runs `work` once what has been rendered is on screen. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Ignores the brief inactive spell under a system dialog. Returns the way to stop listening. */
export function onForeground(listener: () => void): () => void {
  let away = !isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'inactive') return;
    if (state === 'active' && away) listener();
    away = state !== 'active';
  });
  return () => subscription.remove();
}
