import { randomUUID } from 'node:crypto';

import { DEVICE_STORAGE_KEY } from '../../dev/fakes/deviceStore';
import {
  createAccount,
  createEmail,
  expect,
  fillField,
  getButton,
  getHeading,
  goOffline,
  PASSWORD,
  pressButton,
  submitSignIn,
  submitSignUp,
} from '../support';

function expectHeading(page, name) {
  return expect(getHeading(page, name)).toBeVisible();
}

async function openVerifyScreen({ page }) {
  await page.goto('/sign-up');
  await submitSignUp(page, { email: createEmail() });
  await expectHeading(page, 'Check your email');
}

/** Leaves an unsent change on a device whose session a password reset ended. */
async function openEndedSession({ page, context }) {
  await page.goto('/profile');
  await pressButton(page, /^Tax rate/);
  await fillField(page, 'Percent withheld', '22.5');
  await context.route(`${process.env.E2E_API_URL}/**`, (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'invalid_token', detail: 'refreshToken is revoked', reason: 'password_reset' },
    }),
  );
  await pressButton(page, 'Save');
  await expect(page.getByText('You were signed out')).toBeVisible();
}

/** Signs in to a new account on a device that holds the same address's data of an earlier epoch. */
async function openLostAccount({ page, context, account }) {
  const syncEpoch = randomUUID();
  await account.seedShoot({ payment: {} });
  await context.route(`${process.env.E2E_API_URL}/sync?*`, async (route) => {
    const url = new URL(route.request().url());
    url.searchParams.delete('syncEpoch');
    const response = await route.fetch({ url: url.href });
    await route.fulfill({ response, json: { ...(await response.json()), syncEpoch } });
  });
  await openEndedSession({ page, context });
  await context.unrouteAll({ behavior: 'ignoreErrors' });

  const newAccount = await createAccount();
  await page.evaluate(
    ([key, oldEmail, newEmail]) =>
      localStorage.setItem(key, localStorage.getItem(key).replaceAll(oldEmail, newEmail)),
    [DEVICE_STORAGE_KEY, account.email, newAccount.email],
  );
  await page.goto('/sign-in');
  await submitSignIn(page, newAccount);
  await expect(getButton(page, 'Bring them back')).toBeVisible();
}

export const authScreens = [
  {
    name: 'sign-in',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-in');
      await expect(getButton(page, 'Continue with Apple')).toBeVisible();
    },
  },
  {
    name: 'sign-in-errors',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-in');
      await pressButton(page, 'Sign in');
      await expect(page.getByText('Enter your email.')).toBeVisible();
    },
  },
  {
    name: 'sign-in-offline',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-in');
      await expectHeading(page, 'Sign in to Callwrap');
      await goOffline(page);
      await submitSignIn(page, { email: createEmail(), password: PASSWORD });
      await expect(getButton(page, 'Retry')).toBeVisible();
    },
  },
  {
    name: 'sign-in-referral',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-in');
      await pressButton(page, 'Have a referral code?');
      await fillField(page, 'Referral code (optional)', 'K7M2QX');
    },
  },
  { name: 'sign-in-ended', accounts: ['new'], open: openEndedSession },
  {
    name: 'sign-in-remove-data',
    accounts: ['new'],
    async open({ page, context }) {
      await openEndedSession({ page, context });
      await pressButton(page, 'Remove from this device');
      await expect(getButton(page, 'Remove anyway')).toBeVisible();
    },
  },
  { name: 'lost-account', accounts: ['new'], open: openLostAccount },
  {
    name: 'lost-account-sheet',
    accounts: ['new'],
    async open(options) {
      await openLostAccount(options);
      await pressButton(options.page, 'Bring them back');
      await expectHeading(options.page, 'Bring them back?');
    },
  },
  {
    name: 'sign-up',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-up');
      await expect(getButton(page, 'Continue with Apple')).toBeVisible();
    },
  },
  { name: 'verify', accounts: ['none'], open: openVerifyScreen },
  {
    name: 'change-email',
    accounts: ['none'],
    async open({ page }) {
      await openVerifyScreen({ page });
      await pressButton(page, 'Change email');
      await expectHeading(page, 'Change email');
    },
  },
  {
    name: 'forgot-password',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/forgot-password');
      await expectHeading(page, 'Reset your password');
    },
  },
  {
    name: 'new-password',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/forgot-password');
      await fillField(page, 'Email', createEmail());
      await pressButton(page, 'Send code');
      await expectHeading(page, 'Set a new password');
    },
  },
  {
    name: 'sign-out',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, /^Sign out/);
      await expectHeading(page, 'Sign out?');
    },
  },
  {
    name: 'delete-account',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, 'Delete account');
      await expectHeading(page, 'Delete your account?');
    },
  },
];
