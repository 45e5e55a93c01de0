import { expect, PASSWORD, readCode } from '../support';

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function fillField(scope, name, text) {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function submitSignIn(page, { email, password }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

export async function submitSignUp(page, { email, referralCode = '' }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await fillField(page, 'Referral code (optional)', referralCode);
  await clickButton(page, 'Create account');
}

export async function enterMailedCode(page, email) {
  await fillField(page, '6-digit code', await readCode(email));
}

export function expectSignedIn(page) {
  return expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
}
