import { clickButton, fillField, submitSignIn, submitSignUp } from '../flows/auth';
import { createEmail, expect, goOffline, PASSWORD } from '../support';

function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

async function openVerifyScreen({ page }) {
  await page.goto('/sign-up');
  await submitSignUp(page, { email: createEmail() });
  await expectHeading(page, 'Check your email');
}

export const authScreens = [
  {
    name: 'sign-in',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-in');
      await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
    },
  },
  {
    name: 'sign-in-errors',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-in');
      await clickButton(page, 'Sign in');
      await expect(page.getByText('Enter your email.')).toBeVisible();
    },
  },
  {
    name: 'sign-in-offline',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-in');
      await expectHeading(page, 'Welcome back');
      await goOffline(page);
      await submitSignIn(page, { email: createEmail(), password: PASSWORD });
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    },
  },
  {
    name: 'sign-up',
    accounts: ['none'],
    async open({ page }) {
      await page.goto('/sign-up');
      await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
    },
  },
  { name: 'verify', accounts: ['none'], open: openVerifyScreen },
  {
    name: 'change-email',
    accounts: ['none'],
    async open({ page }) {
      await openVerifyScreen({ page });
      await clickButton(page, 'Change email');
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
      await clickButton(page, 'Send code');
      await expectHeading(page, 'Set a new password');
    },
  },
  {
    name: 'sign-out',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/profile');
      await clickButton(page, /^Sign out/);
      await expectHeading(page, 'Sign out?');
    },
  },
  {
    name: 'delete-account',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/profile');
      await clickButton(page, 'Delete account');
      await expectHeading(page, 'Delete your account?');
    },
  },
];
