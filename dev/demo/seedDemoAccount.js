import { buildExpenses } from './buildExpenses';
import { buildFollowUps } from './buildFollowUps';
import { buildJobs } from './buildJobs';
import { buildMonthlyRecords } from './buildMonthlyRecords';
import { buildPayments } from './buildPayments';
import { CONTACTS } from './contacts';
import { uploadAttachments } from './files/uploadAttachments';
import { buildProductions } from './productions';
import { PROFILE_FIELDS } from './profile';
import { WARDROBE_ITEMS } from './wardrobeItems';
import { getDateInZone, MS_PER_DAY } from '../../src/domain/dates';
import { RECORD_DEFAULTS } from '../../src/domain/recordDefaults';
import { createDevUser } from '../backend/createDevUser';

export const DEMO_USER = {
  email: 'demo@example.com',
  password: 'callwrap-demo',
  displayName: PROFILE_FIELDS.displayName,
};

const TRIAL_DAYS = 30;

/** Appends a tombstone for each of `savedRecords` that is not one of `seededRecords`. */
function appendTombstones(seededRecords, savedRecords) {
  const seededIds = new Set(seededRecords.map(({ id }) => id));
  const tombstones = savedRecords
    .filter(({ id }) => !seededIds.has(id))
    .map((record) => ({ ...record, deletedAt: new Date().toISOString() }));
  return [...seededRecords, ...tombstones];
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
  const jobs = buildJobs(await user.fetchJson('/rates'), clock);
  const days = jobs.flatMap((job) => job.days);
  const shootIds = new Set(days.map(({ shoot }) => shoot.id));
  const savedRecords = await user.pullRecords();
  // What was saved in the app on a demo shoot would contradict the shoot once that is reset.
  const savedPaychecks = savedRecords.paychecks.filter(({ id }) => shootIds.has(id));
  const savedPayments = savedRecords.payments.filter((payment) =>
    payment.shootIds.some((id) => shootIds.has(id)),
  );
  const recordsByCollection = {
    profiles: [{ id: user.session.account.id, ...PROFILE_FIELDS }],
    productions: buildProductions(clock.today),
    shoots: days.map(({ shoot }) => shoot),
    paychecks: appendTombstones(
      days.flatMap(({ paycheck }) => paycheck ?? []),
      savedPaychecks,
    ),
    payments: appendTombstones(buildPayments(jobs, clock.today), savedPayments),
    expenses: buildExpenses(jobs, clock.today),
    followUps: buildFollowUps(clock),
    wardrobeItems: WARDROBE_ITEMS,
    contacts: CONTACTS,
    attachments: await uploadAttachments(user, now),
    ...buildMonthlyRecords(days, clock.today),
  };

  const updatedAt = getNextUpdatedAt(savedRecords);
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    const defaults = { ...RECORD_DEFAULTS[collection], deletedAt: null };
    await user.pushRecords({
      [collection]: records.map((record) => ({ ...defaults, ...record, updatedAt })),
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
