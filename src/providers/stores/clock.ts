import { create } from 'zustand';

export const useClock = create(() => ({ tickedAt: 0 }));

/** Makes every reading and age on screen catch up with the time. */
export function tick(): void {
  useClock.setState({ tickedAt: Date.now() });
}
