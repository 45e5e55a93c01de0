import { createAccount, expect, test } from './support';
import { SHOOT_IDS } from '../dev/demo/schedule';
import { MS_PER_DAY } from '../src/domain/dates';
import { buildPaycheck, buildPayment } from '../tests/support/factories';

const LATER_DAY_COUNT = 40;

async function createSeededAccount() {
  const account = await createAccount();
  await account.seedDemoRecords();
  return account;
}

async function fetchIds(account, collection) {
  const records = await account.fetchRecords(collection);
  return records.map(({ id }) => id).sort();
}

test.describe('seeding the demo account again', () => {
  test('on a later date duplicates no shoot', async () => {
    const account = await createSeededAccount();
    const expectedIds = await fetchIds(account, 'shoots');

    await account.seedDemoRecords(Date.now() + LATER_DAY_COUNT * MS_PER_DAY);

    expect(await fetchIds(account, 'shoots')).toEqual(expectedIds);
  });

  test('deletes a paycheck saved for the shoot in progress', async () => {
    const account = await createSeededAccount();
    await account.pushRecords({ paychecks: [buildPaycheck({ id: SHOOT_IDS.today })] });

    await account.seedDemoRecords();

    expect(await fetchIds(account, 'paychecks')).not.toContain(SHOOT_IDS.today);
  });

  test('deletes a check recorded for the overdue week', async () => {
    const account = await createSeededAccount();
    const payment = buildPayment({ shootIds: [SHOOT_IDS.overdueWeek] });
    await account.pushRecords({ payments: [payment] });

    await account.seedDemoRecords();

    expect(await fetchIds(account, 'payments')).not.toContain(payment.id);
  });

  test('resets a record whose updatedAt is in the future', async () => {
    const account = await createSeededAccount();
    const [profile] = await account.fetchRecords('profiles');
    const updatedAt = new Date(Date.now() + MS_PER_DAY).toISOString();
    await account.pushRecords({ profiles: [{ ...profile, taxRatePct: 40, updatedAt }] });

    await account.seedDemoRecords();

    expect(await account.fetchRecords('profiles')).toMatchObject([{ taxRatePct: 25 }]);
  });
});
