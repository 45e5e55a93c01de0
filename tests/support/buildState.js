import { TEST_USER_ID } from './accounts';
import { buildProfile } from './factories';
import { RATES } from './rates';
import { createEmptyState } from '../../src/store/state';

/** Noon on Tuesday, January 19, 2027, in Los Angeles. */
export const DEFAULT_CLOCK = { today: '2027-01-19', now: Date.parse('2027-01-19T20:00:00Z') };

/** Returns a store state for selectors, from `records` by collection and fields of the profile. */
export function buildState(records, profile) {
  const profiles = [buildProfile({ ...profile, id: TEST_USER_ID })];
  const tables = Object.entries({ ...records, profiles }).map(([collection, items]) => [
    collection,
    Object.fromEntries(items.map((record) => [record.id, record])),
  ]);
  return { ...createEmptyState(TEST_USER_ID), ...Object.fromEntries(tables), rates: RATES };
}
