import { expect, goOffline, pressButton } from '../support';

export const subscriptionScreens = [
  {
    name: 'plans',
    accounts: ['new', 'lapsed'],
    async open({ page }) {
      await page.goto('/plans');
      await expect(page.getByRole('radio', { name: 'Annual' })).toBeVisible();
    },
  },
  {
    name: 'plans-unavailable',
    accounts: ['lapsed'],
    device: { billingOutcome: 'unavailable' },
    async open({ page }) {
      await page.goto('/plans');
      await expect(page.getByText('Purchases aren’t available')).toBeVisible();
    },
  },
  {
    name: 'plans-failure',
    accounts: ['lapsed'],
    device: { billingOutcome: 'failure' },
    async open({ page }) {
      await page.goto('/plans');
      await pressButton(page, 'Continue with Annual');
      await expect(page.getByText('That purchase didn’t go through')).toBeVisible();
    },
  },
  {
    name: 'plans-offline',
    accounts: ['lapsed'],
    async open({ page }) {
      await page.goto('/profile');
      await expect(page.getByText('Free plan')).toBeVisible();
      await goOffline(page);
      await pressButton(page, /^Free plan/);
      await expect(page.getByRole('dialog')).toContainText('Unavailable offline');
    },
  },
  {
    name: 'referrals',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/referrals');
      await expect(page.getByText('Your referral code')).toBeVisible();
    },
  },
];
