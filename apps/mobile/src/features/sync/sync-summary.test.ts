import type { SyncStatus } from '@grain/sync';

import { summariseSync } from './sync-summary';

const NOW = Date.UTC(2026, 9, 12);
const CALM: SyncStatus = {
  access: 'member',
  online: true,
  downloading: false,
  waiting: 0,
  mustUpdate: null,
  syncedAt: NOW,
  error: null,
};
const NO_PHOTOS = { waiting: 0, error: null };

test('says what waits and when the device last synced', () => {
  const offline = { ...CALM, online: false, waiting: 3, syncedAt: NOW - 2 * 3_600_000 };
  expect(summariseSync(offline, { waiting: 1, error: null }, 0, NOW)).toEqual({
    state: 'offline',
    headline: 'Offline, 3 changes and 1 photo waiting',
    lastSynced: 'synced 2 hours ago',
  });
});

test('says "All saved" only when nothing waits or has failed', () => {
  const stateOf = (status: Partial<SyncStatus>, photos = {}, refused = 0) =>
    summariseSync({ ...CALM, ...status }, { ...NO_PHOTOS, ...photos }, refused, NOW).state;
  expect(stateOf({})).toBe('synced');
  expect(stateOf({ waiting: 1 })).toBe('sending');
  expect(stateOf({}, { waiting: 1 })).toBe('sending');
  expect(stateOf({ downloading: true })).toBe('downloading');
  expect(stateOf({ error: 'The disk is full' })).toBe('attention');
  expect(stateOf({}, { error: 'Too large' })).toBe('attention');
  expect(stateOf({ online: false }, {}, 1)).toBe('attention');
});
