import { getYear } from '../../src/domain/dates';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getRelativeDate,
  pressButton,
  selectRadio,
} from '../support';

// In January the current year is nearly empty.
const PREVIOUS_YEAR = String(getYear(getRelativeDate(0)) - 1);

async function openPreviousYear(page, path) {
  await page.goto(path);
  await selectRadio(page, PREVIOUS_YEAR);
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
