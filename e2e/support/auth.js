import { expect } from '@playwright/test';

import { PASSWORD } from './accounts';
import { fillField, pressButton } from './interactions';
import { readCode } from './mail';

export async function submitSignIn(page, { email, password }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function submitSignUp(page, { email, referralCode = '' }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await fillField(page, 'Referral code (optional)', referralCode);
  await pressButton(page, 'Create account');
}

export async function enterMailedCode(page, email) {
  await fillField(page, '6-digit code', await readCode(email));
}

export function expectSignedIn(page) {
  return expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
}
