import { addDays, getWeekStart, getYear } from '../../src/domain/dates';
import { buildPayment } from '../../tests/support/factories';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getRelativeDate,
  getVisibleText,
  pressButton,
  selectRadio,
} from '../support';

// In January the current year is nearly empty.
const PREVIOUS_YEAR = String(getYear(getRelativeDate(0)) - 1);

async function openPreviousYear(page, path) {
  await page.goto(path);
  if (path === '/earnings') {
    await pressButton(page, /^Year, /);
  }
  await selectRadio(page, PREVIOUS_YEAR);
}

/** Seeds the last full week from Sunday with a residual and with days that need each kind of care. */
async function seedClaimWeek(account) {
  const sunday = addDays(getWeekStart(getRelativeDate(1)), -8);
  const production = { title: 'Canyon County', payrollCompany: 'Marquee Payroll' };
  const payment = { payStubGrossCents: 160000 };
  await account.seedShoot({ date: addDays(sunday, 1), production, payment });
  await account.seedShoot({
    date: addDays(sunday, 3),
    production: { title: 'Night Desk', payrollCompany: null },
  });
  await account.seedShoot({ date: addDays(sunday, 4), production, isTentative: true });
  const residual = { kind: 'residual', payStubGrossCents: 4317, receivedCents: 3500 };
  await account.pushRecords({
    payments: [buildPayment({ ...residual, receivedDate: addDays(sunday, 2) })],
  });
}

export const earningsScreens = [
  {
    name: 'earnings',
    accounts: ['demo'],
    async open({ page }) {
      await openPreviousYear(page, '/earnings');
      await expect(getButton(page, /^Health plan/)).toBeVisible();
    },
  },
  {
    name: 'earnings-worked',
    accounts: ['demo'],
    async open({ page }) {
      await openPreviousYear(page, '/earnings');
      await selectRadio(page, 'When worked');
      await selectRadio(page, /^March/);
      await expect(getVisibleText(page, /^Mar\s/).first()).toBeVisible();
    },
  },
  {
    name: 'earnings-days',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto(`/earnings/checks?year=${PREVIOUS_YEAR}&basis=worked&list=state&groupKey=CA`);
      await expect(getButton(page, /hours/).first()).toBeVisible();
    },
  },
  {
    name: 'earnings-one-month',
    accounts: ['new'],
    async open({ page, account }) {
      await account.seedShoot({ payment: { taxForm: '1099', receivedCents: 175000 } });
      await page.goto('/earnings');
      await expect(getButton(page, /set aside about/)).toBeVisible();
    },
  },
  {
    name: 'weeks',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/earnings/weeks');
      await expect(getButton(page, /paid or not$|^Add a shoot/)).toBeVisible();
    },
  },
  {
    name: 'weeks-notices',
    accounts: ['new'],
    async open({ page, account }) {
      await seedClaimWeek(account);
      await page.goto('/earnings/weeks');
      await expect(getButton(page, /Still on hold/)).toBeVisible();
    },
  },
  {
    name: 'weeks-employer-sheet',
    accounts: ['new'],
    async open({ page, account }) {
      await seedClaimWeek(account);
      await page.goto('/earnings/weeks');
      await pressButton(page, /^Employer not named/);
      await expect(getButton(page, 'Open the production')).toBeVisible();
    },
  },
  {
    name: 'weeks-locked',
    accounts: ['lapsed'],
    async open({ page }) {
      await page.goto('/earnings/weeks');
      await pressButton(page, 'Close');
      await expect(getButton(page, 'See Pro plans')).toBeVisible();
    },
  },
  {
    name: 'earnings-empty',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/earnings');
      await expect(getButton(page, 'Record a check')).toBeVisible();
    },
  },
  {
    name: 'earnings-locked',
    accounts: ['lapsed'],
    async open({ page }) {
      await page.goto('/earnings');
      await pressButton(page, 'Close');
      await expect(getButton(page, 'See Pro plans')).toBeVisible();
    },
  },
  {
    name: 'earnings-checks',
    accounts: ['demo'],
    async open({ page }) {
      await openPreviousYear(page, '/earnings');
      await getButton(page, /W-2/).first().click();
      await expect(getButton(page, /Worked/).first()).toBeVisible();
    },
  },
  {
    name: 'earnings-health-plan-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/earnings');
      await pressButton(page, /^Health plan/);
      await expect(getField(page, 'Earnings to qualify')).toBeVisible();
    },
  },
  {
    name: 'earnings-accountant-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await openPreviousYear(page, '/earnings');
      await pressButton(page, 'Send to my accountant');
      await expect(getButton(page, 'Create and share')).toBeVisible();
    },
  },
  {
    name: 'expenses',
    accounts: ['demo', 'lapsed'],
    async open({ page }) {
      await openPreviousYear(page, '/expenses');
      await expect(getButton(page, /^Mileage log/)).toBeVisible();
    },
  },
  {
    name: 'expenses-empty',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/expenses');
      await expect(getButton(page, 'Add an expense')).toBeVisible();
    },
  },
  {
    name: 'expenses-editor',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/expense/${ids.parkingExpense}/edit`);
      await expect(getHeading(page, 'Edit expense')).toBeVisible();
    },
  },
  {
    name: 'expenses-mileage',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto(`/mileage?year=${PREVIOUS_YEAR}`);
      await expect(getHeading(page, 'Mileage log')).toBeVisible();
    },
  },
  {
    name: 'expenses-trip-sheet',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/mileage');
      await pressButton(page, 'Log a trip');
      await expect(getField(page, 'Miles')).toBeVisible();
    },
  },
  {
    name: 'expenses-commission-offer',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/paycheck/${ids.paidStunt}`);
      await expect(getButton(page, /^Agent, 10%/)).toBeVisible();
    },
  },
  {
    name: 'expenses-commission-rates-sheet',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, /^Commissions/);
      await expect(getField(page, 'Agent’s percentage')).toBeVisible();
    },
  },
];
