import { buildFollowUps } from './buildFollowUps';
import { buildMonthlyRecords } from './buildMonthlyRecords';
import { buildShootRecords, TAX_RATE_PCT } from './buildShootRecords';
import { CONTACTS } from './contacts';
import { uploadAttachments } from './files/uploadAttachments';
import { PRODUCTIONS } from './productions';
import { WARDROBE_ITEMS } from './wardrobeItems';
import { getDateInZone, getYear, MS_PER_DAY } from '../../src/domain/dates';
import { createDevUser } from '../backend/createDevUser';

export const DEMO_USER = {
  email: 'demo@example.com',
  password: 'callwrap-demo',
  displayName: 'Riley Park',
};

const TRIAL_DAYS = 30;

const PROFILE_FIELDS = {
  displayName: DEMO_USER.displayName,
  photoUrl: null,
  reelUrl: 'https://example.com/riley-park/reel',
  taxRatePct: TAX_RATE_PCT,
  theme: 'system',
  defaultRates: [{ roleType: 'principal', rateCents: 100000, rateUnit: 'daily' }],
  customStudioZone: null,
};

function buildProductions(today) {
  return Object.values(PRODUCTIONS).map(({ id, title, studio, payroll }) => ({
    id,
    title,
    studio,
    year: getYear(today),
    externalId: null,
    payrollCompany: payroll.name,
  }));
}

/**
 * Adds a tombstone for each record in `collection` that was saved in the app on a demo shoot, since
 * it would contradict the shoot once that is reset.
 */
function appendTombstones(shootRecords, savedRecords, collection) {
  const shootIds = new Set(shootRecords.shoots.map(({ id }) => id));
  const seededIds = new Set(shootRecords[collection].map(({ id }) => id));
  const tombstones = savedRecords[collection]
    .filter(({ id }) => shootIds.has(id) && !seededIds.has(id))
    .map((record) => ({ ...record, deletedAt: new Date().toISOString() }));
  return [...shootRecords[collection], ...tombstones];
}

/** An edit from a device whose clock was set ahead would otherwise win the conflict. */
function getNextUpdatedAt(savedRecords) {
  const timestamp = Object.values(savedRecords)
    .flat()
    .reduce((latest, record) => Math.max(latest, Date.parse(record.updatedAt) + 1), Date.now());
  return new Date(timestamp).toISOString();
}

/**
 * Writes the demo records, dated relative to `now` in `timeZone`, to the account of `user`.
 * @param user The result of `createDevUser`.
 */
export async function seedDemoRecords(user, { now, timeZone }) {
  const clock = { now, timeZone, today: getDateInZone(now, timeZone) };
  const shootRecords = buildShootRecords(await user.fetchJson('/rates'), clock);
  const savedRecords = await user.pullRecords();
  const recordsByCollection = {
    profiles: [{ id: user.session.account.id, ...PROFILE_FIELDS }],
    productions: buildProductions(clock.today),
    shoots: shootRecords.shoots,
    paychecks: appendTombstones(shootRecords, savedRecords, 'paychecks'),
    paycheckPayments: appendTombstones(shootRecords, savedRecords, 'paycheckPayments'),
    followUps: buildFollowUps(clock),
    wardrobeItems: WARDROBE_ITEMS,
    contacts: CONTACTS,
    attachments: await uploadAttachments(user, now),
    ...buildMonthlyRecords(shootRecords, clock.today),
  };

  const updatedAt = getNextUpdatedAt(savedRecords);
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    await user.pushRecords({
      [collection]: records.map((record) => ({ deletedAt: null, ...record, updatedAt })),
    });
  }
}

/** Creates or refreshes the demo account for this machine's date, and restarts its Pro trial. */
export async function seedDemoAccount(apiUrl) {
  const user = await createDevUser(apiUrl, DEMO_USER);
  const now = Date.now();
  await seedDemoRecords(user, { now, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  await user.setTrialEnd(new Date(now + TRIAL_DAYS * MS_PER_DAY));
}
