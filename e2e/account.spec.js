import {
  createAccount,
  createEmail,
  enterMailedCode,
  expect,
  expectSignedIn,
  fillField,
  getHeading,
  pressButton,
  submitSignIn,
  test,
} from './support';

const NEW_PASSWORD = 'new-e2e-password';
const SHOOT = { production: { title: 'Night Desk' } };

async function signInWithProvider(openDevice, providerName, identityEmail) {
  const page = await openDevice({ deviceState: { identityEmail } });
  await page.goto('/');
  await pressButton(page, `Continue with ${providerName}`);
  await expectSignedIn(page);
  return page;
}

async function resetPassword(page, email) {
  await page.goto('/');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await enterMailedCode(page, email);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password and sign in');
  await expectSignedIn(page);
}

async function listStoredKeys(page, userId) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const stores = origins.flatMap(({ indexedDB }) => indexedDB).flatMap(({ stores }) => stores);
  const keys = stores.flatMap(({ records }) => records).map(({ key }) => key);
  return keys.filter((key) => key.includes(userId));
}

for (const providerName of ['Apple', 'Google']) {
  test(`${providerName} sign-in creates an account with the provider's name`, async ({
    openDevice,
  }) => {
    const page = await signInWithProvider(openDevice, providerName, createEmail());

    await page.getByRole('tab', { name: 'Profile' }).click();

    await expect(page.getByText('Jordan Vale')).toBeVisible();
  });
}

test('provider sign-in opens the existing account with that address', async ({ openDevice }) => {
  const account = await createAccount();
  await account.seedShoot(SHOOT);
  const page = await signInWithProvider(openDevice, 'Apple', account.email);

  await page.goto('/shoots');

  await expect(page.getByText('Night Desk')).toBeVisible();
});

test('a reset password signs in on another device', async ({ page, openDevice }) => {
  const { email } = await createAccount();
  await resetPassword(page, email);
  const otherPage = await openDevice();
  await otherPage.goto('/');

  await submitSignIn(otherPage, { email, password: NEW_PASSWORD });

  await expectSignedIn(otherPage);
});

test('another device says after a restart that a password reset signed it out', async ({
  page,
  account,
  openDevice,
}) => {
  await page.goto('/');
  await expectSignedIn(page);
  await resetPassword(await openDevice(), account.email);
  await expect(page.getByText('You were signed out')).toBeVisible();

  await page.reload();

  await expect(page.getByText(/^Your password was reset.*still on this device/)).toBeVisible();
});

test("sign-out removes the account's records from the device", async ({ page, account }) => {
  await account.seedShoot(SHOOT);
  await page.goto('/profile');
  await pressButton(page, /^Sign out/);
  expect(await listStoredKeys(page, account.id)).not.toEqual([]);

  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getHeading(page, 'Sign in to Callwrap')).toBeVisible();
  await expect.poll(() => listStoredKeys(page, account.id)).toEqual([]);
});

test.describe('a deleted account', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.seedShoot(SHOOT);
    await page.goto('/profile');
    await pressButton(page, 'Delete account');
    await pressButton(page, 'Delete everything');
    await expect(page.getByRole('status')).toContainText('Your account was deleted.');
  });

  test('cannot sign in with its password', async ({ page, account }) => {
    await submitSignIn(page, account);

    await expect(page.getByRole('alert')).toContainText('don’t match');
  });
});
