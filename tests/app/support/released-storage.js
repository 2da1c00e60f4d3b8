const fetchedAt = '2026-08-10T07:30:00.000Z';
const source = { fetchedAt, stale: false };
const flag = { id: 'seen', beachId: 'cala-bona', type: 'FLAG_RED', createdAt: fetchedAt };

/** A phone's storage as version 1 of each format wrote it. Never edit this: add the next version beside it. */
export const VERSION_1 = {
  prefs: {
    version: 1,
    state: {
      language: 'en',
      onboarded: true,
      notifyOnArrival: false,
      arrivalBlock: 'notifications',
      lastNotifiedDate: '2026-08-09',
      usefulDays: ['2026-08-09', '2026-08-10'],
      ratingAsked: true,
    },
  },
  forecast: {
    version: 1,
    state: {
      held: {
        days: ['2026-08-09', '2026-08-10'].map((date) => ({
          cellId: 'c959342',
          date,
          windSpeedMaxKmh: 14,
          windDirDominantDeg: 90,
          waveHeightMaxM: 0.6,
          waveDirDominantDeg: 100,
          fetchedAt,
        })),
        sightings: [
          {
            id: 'sample',
            lat: 39.6,
            lon: 3.39,
            observedOn: '2026-08-09',
            taxon: 'Pelagia noctiluca',
            verified: true,
          },
        ],
        sources: { wind: source, waves: source, sightings: source },
        sample: true,
        checkedAt: fetchedAt,
      },
    },
  },
  reports: {
    version: 1,
    state: {
      feed: { reports: [flag], checkedAt: fetchedAt },
      lists: { 'cala-bona': { reports: [flag], checkedAt: fetchedAt } },
    },
  },
  outbox: {
    version: 1,
    state: {
      own: ['es-trenc', 'albercutx'].map((beachId, index) => ({
        id: `00000000-0000-4000-8000-00000000000${index}`,
        beachId,
        type: 'JELLYFISH_SEEN',
        createdAt: fetchedAt,
        status: 'QUEUED',
        deleteSecretHash: '0'.repeat(64),
        deleteSecret: null,
        mayBeOnServer: false,
      })),
    },
  },
};

/** Version 2 of `reports` and `outbox`, beside the first `clock` and the fields that `prefs` has gained. */
export const VERSION_2 = {
  prefs: { version: 1, state: { ...VERSION_1.prefs.state, savedBeachIds: ['es-trenc'], placeName: 'Alaró' } },
  clock: { version: 1, state: { correctionMs: -150_000 } },
  reports: {
    version: 2,
    state: {
      feed: { reports: [flag], checkedAt: fetchedAt },
      lists: { 'cala-bona': { reports: [flag], checkedAt: null } },
      recent: { marks: [{ beachId: 'cala-bona', date: '2026-08-09' }], checkedAt: fetchedAt },
    },
  },
  outbox: {
    version: 2,
    state: {
      own: [
        'UNANSWERED',
        'SENT',
        'UNDO_OWED',
        'CANCEL_OWED',
        'UNDONE',
        'UNDO_REFUSED',
        'REFUSED',
        'EXPIRED',
      ].map((status, index) => ({
        id: `00000000-0000-4000-8000-00000000000${index}`,
        beachId: 'es-trenc',
        type: 'JELLYFISH_SEEN',
        createdAt: fetchedAt,
        status,
        movedAt: fetchedAt,
        untold: status === 'EXPIRED',
        deleteSecretHash: '0'.repeat(64),
        deleteSecret: 'secret',
      })),
    },
  },
};

export const asStorage = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
