import { expect, getHeading, getRelativeDate, goOffline, pressButton } from '../support';

const YESTERDAY = new Date(getRelativeDate(-1)).toISOString();
const DUE_PLAN = {
  plan: 'monthly',
  renewingPlan: 'monthly',
  currentPeriodEnd: YESTERDAY,
  proEndsAt: YESTERDAY,
};

/** Builds the entry of the plan sheet for an account with the given subscription `fields`. */
function buildMembershipScreen({ name, fields, expectedText }) {
  return {
    name,
    accounts: ['new'],
    async open({ page, context, account }) {
      const json = await account.fetchJson('/account');
      Object.assign(json.subscription, fields);
      await context.route(`${process.env.E2E_API_URL}/account`, (route) => route.fulfill({ json }));
      await page.goto('/plans');
      await expect(page.getByRole('dialog')).toContainText(expectedText);
    },
  };
}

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
    name: 'plans-pending',
    accounts: ['new'],
    device: { billingOutcome: 'canceled' },
    async open({ page }) {
      await page.goto('/plans');
      await pressButton(page, 'Continue with Annual');
      await pressButton(page, 'Check again');
      await expect(page.getByText('No payment yet')).toBeVisible();
    },
  },
  buildMembershipScreen({
    name: 'plans-renewal-pending',
    fields: { ...DUE_PLAN, status: 'expired' },
    expectedText: 'Confirming your',
  }),
  buildMembershipScreen({
    name: 'plans-payment-failed',
    fields: { ...DUE_PLAN, status: 'past_due' },
    expectedText: 'Payment failed',
  }),
  buildMembershipScreen({
    name: 'plans-lifetime',
    fields: { plan: 'lifetime', renewingPlan: 'monthly', status: 'active', proEndsAt: null },
    expectedText: 'Cancel your Monthly plan',
  }),
  {
    name: 'referrals-code-sheet',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/referrals');
      await pressButton(page, /^Enter a friend’s code/);
      await expect(getHeading(page, 'Enter a friend’s code')).toBeVisible();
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
