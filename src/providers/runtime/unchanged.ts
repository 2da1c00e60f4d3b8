import isEqual from 'react-fast-compare';

import type { Reading } from '@/config/model';

// Each of these gives back the earlier object for whatever has not changed, so that React can skip it.

type Keep<T> = (before: T | undefined, next: T) => T;

export function keepValue<T>(before: T | undefined, next: T): T {
  return isEqual(before, next) ? before! : next;
}

export function keepMap<T>(
  before: ReadonlyMap<string, T> | undefined,
  next: Map<string, T>,
  keep: Keep<T>,
): ReadonlyMap<string, T> {
  if (!before) return next;
  let changed = before.size !== next.size;
  for (const [key, value] of next) {
    const kept = keep(before.get(key), value);
    next.set(key, kept);
    changed ||= kept !== before.get(key);
  }
  return changed ? next : before;
}

/** `computedAt` and `sourceAgeHours` move with every tick and are never shown, so they make no difference. */
function readsTheSame(before: Reading, next: Reading): boolean {
  return (
    before.date === next.date &&
    before.level === next.level &&
    before.score === next.score &&
    before.datedAt === next.datedAt &&
    isEqual(before.reasons, next.reasons)
  );
}

export function keepOutlook(before: Reading[] | undefined, next: Reading[]): Reading[] {
  if (!before || before === next) return next;
  const kept = next.map((reading, day) => (readsTheSame(before[day]!, reading) ? before[day]! : reading));
  return kept.every((reading, day) => reading === before[day]) ? before : kept;
}
