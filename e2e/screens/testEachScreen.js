import { isDeepStrictEqual } from 'node:util';

import { authScreens } from './auth';
import { bookedWeekScreens } from './bookedWeek';
import { budgetScreens } from './budget';
import { clockScreens } from './clock';
import { contactsScreens } from './contacts';
import { dealScreens } from './deals';
import { earningsScreens } from './earnings';
import { editorScreens } from './editor';
import { filesScreens } from './files';
import { forecastScreens } from './forecast';
import { homeScreens } from './home';
import { importScreens } from './import';
import { incomeScreens } from './income';
import { longContentScreens } from './longContent';
import { payScreens } from './pay';
import { paymentsScreens } from './payments';
import { profileScreens } from './profile';
import { reviewScreens } from './review';
import { shootsScreens } from './shoots';
import { shootSectionsScreens } from './shootSections';
import { subscriptionScreens } from './subscription';
import { syncScreens } from './sync';
import { zoneScreens } from './zone';
import { EXPENSE_IDS } from '../../dev/demo/buildExpenses';
import { PAYMENT_IDS } from '../../dev/demo/buildPayments';
import { SHOOT_IDS } from '../../dev/demo/schedule';
import { getTimestamp } from '../../src/domain/dates';
import { createAccount, getRelativeDate, test, TIME_ZONE } from '../support';

// The demo account's shoot is in overtime at this time of day.
const CLOCK_TIME = '17:42';

const SCREENS = [
  ...authScreens,
  ...homeScreens,
  ...clockScreens,
  ...shootsScreens,
  ...editorScreens,
  ...dealScreens,
  ...shootSectionsScreens,
  ...zoneScreens,
  ...payScreens,
  ...paymentsScreens,
  ...reviewScreens,
  ...forecastScreens,
  ...budgetScreens,
  ...bookedWeekScreens,
  ...earningsScreens,
  ...contactsScreens,
  ...filesScreens,
  ...importScreens,
  ...incomeScreens,
  ...profileScreens,
  ...subscriptionScreens,
  ...syncScreens,
  ...longContentScreens,
];

/** This worker's accounts with the demo records, by kind. Seeding one is a fifth of a test's time. */
const demoAccounts = new Map();

async function seedDemoAccount(accountKind, now) {
  const account = await createAccount();
  await account.seedDemoRecords(now);
  if (accountKind === 'lapsed') {
    await account.expireTrial();
  }
  const records = await account.pullRecords();
  const firstIds = Object.entries(records).map(([collection, [record]]) => [
    collection,
    record?.id,
  ]);
  const ids = { ...SHOOT_IDS, ...PAYMENT_IDS, ...EXPENSE_IDS, ...Object.fromEntries(firstIds) };
  return { account, ids, records };
}

/** Reuses the previous test's account, in a new session, unless that test changed a record. */
async function prepareDemoAccount(accountKind, now) {
  const previous = demoAccounts.get(accountKind);
  if (previous) {
    const account = await createAccount(previous.account.email);
    if (isDeepStrictEqual(await account.pullRecords(), previous.records)) {
      return { account, ids: previous.ids };
    }
  }
  demoAccounts.set(accountKind, await seedDemoAccount(accountKind, now));
  return demoAccounts.get(accountKind);
}

/** @param {'none' | 'new' | 'demo' | 'lapsed'} accountKind A lapsed account has the demo records. */
async function prepareAccount(accountKind, now) {
  if (accountKind === 'none') {
    return {};
  }
  if (accountKind === 'new') {
    return { account: await createAccount() };
  }
  return prepareDemoAccount(accountKind, now);
}

/**
 * Declares one test for each screen and account kind. It opens the screen, then calls
 * `inspectScreen(page, screenName)`.
 */
export function testEachScreen(expectation, inspectScreen) {
  for (const { name, accounts, device, open: openScreen } of SCREENS) {
    for (const accountKind of accounts) {
      test(`${name} with account ${accountKind} ${expectation}`, async ({ openDevice }) => {
        const now = getTimestamp(getRelativeDate(0), CLOCK_TIME, TIME_ZONE);
        const { account, ids } = await prepareAccount(accountKind, now);
        const page = await openDevice({ account, deviceState: device, reducedMotion: 'reduce' });
        await page.clock.setSystemTime(now);

        await openScreen({ page, context: page.context(), account, ids });

        await inspectScreen(page, `${name}-${accountKind}`);
      });
    }
  }
}
