import { AppState, Platform } from 'react-native';

import { lastKnownPosition, measurePosition } from '../location';
import { hasGeofences, onCrossing, removeGeofences, restoreGeofences, setGeofences } from './geofences';
import { NOTHING_KNOWN, recall, remember } from './memory';
import type { ArrivalNotifier } from './types';
import { ARRIVAL_RULES, type Crossing, type Region } from '@/config/arrival';
import { BEACHES } from '@/config/beaches';
import type { Point } from '@/config/model';
import { FIX_TIMEOUT_MS } from '@/config/whereabouts';
import { type FencePlan, planFences } from '@/utils/arrival/fence-plan';
import { circlesAround, newsAmong, presenceAfter } from '@/utils/arrival/presence';

const WIDE_ID = 'wide-region';
const CIRCLE_COUNT = ARRIVAL_RULES.circles[Platform.OS === 'ios' ? 'ios' : 'android'];

/** A start in the background never calls `register`. */
let beaches = BEACHES;
let lastWide: Region | undefined;
let hasFixSinceOpening = false;
const unread: Crossing[] = [];
let lastTurn: Promise<unknown> = Promise.resolve();

/** Crossings come twenty at once, and in the midst of registering. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

const isOpen = (): boolean => AppState.currentState === 'active' || AppState.currentState === 'inactive';

async function place({ circles, wide }: FencePlan, inside: readonly string[]): Promise<void> {
  await setGeofences([{ ...wide, id: WIDE_ID }, ...circles]);
  lastWide = wide;
  await remember({
    inside: circles.map(({ id }) => id).filter((id) => inside.includes(id)),
    inWideRegion: true,
  });
}

async function followPhone(fix: Point | null, inside: readonly string[]): Promise<void> {
  const position = fix ?? (await lastKnownPosition(ARRIVAL_RULES.lastKnownMaxAgeMs));
  if (!position) return;
  const plan = planFences(beaches, position, CIRCLE_COUNT);
  // A system that puts the phone elsewhere would answer the same region with the same Exit, without end.
  if (plan.wide.lat !== lastWide?.lat || plan.wide.lon !== lastWide.lon) await place(plan, inside);
}

/** Judges all the crossings that have come by one fix. Gives the beach that the phone has arrived at, if any. */
async function readCrossings(): Promise<string | null> {
  if (unread.length === 0) return null;
  const before = await recall();
  if (before.inWideRegion && newsAmong(unread, [WIDE_ID, ...before.inside]).length === 0) {
    unread.length = 0;
    return null;
  }

  const fix = await measurePosition(ARRIVAL_RULES.fixWaitMs);
  const crossings = unread.splice(0);
  const ofBeaches = crossings.filter(({ id }) => id !== WIDE_ID);
  const inWideRegion = crossings.findLast(({ id }) => id === WIDE_ID)?.entered ?? before.inWideRegion;
  const { inside, arrivedAt } = presenceAfter(before.inside, ofBeaches, fix, beaches);
  // Opening the app sets off these crossings before it can register, and being there then is no arrival.
  const isOpening = isOpen() && !hasFixSinceOpening;
  hasFixSinceOpening ||= fix !== null;

  // A crossing can come after `clear`, and must bring nothing back.
  if (await hasGeofences()) {
    await remember({ inside, inWideRegion });
    // After a failure, the next crossing or start tries again.
    if (!inWideRegion) await followPhone(fix, inside).catch(() => undefined);
  }
  return isOpening ? null : arrivedAt;
}

export const arrivalNotifier: ArrivalNotifier = {
  register: (wanted) =>
    inTurn(async () => {
      beaches = wanted;
      const fix = await measurePosition(FIX_TIMEOUT_MS);
      hasFixSinceOpening = fix !== null;
      if (!fix) return restoreGeofences();
      const plan = planFences(beaches, fix, CIRCLE_COUNT);
      await place(plan, circlesAround(plan.circles, fix));
    }),

  clear: () =>
    inTurn(async () => {
      await remember(NOTHING_KNOWN);
      await removeGeofences();
    }),

  onEnter(listener) {
    onCrossing(async (crossing) => {
      unread.push(crossing);
      const beachId = await inTurn(readCrossings);
      if (beachId) await listener(beachId);
    });
  },
};
