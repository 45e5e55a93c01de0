import {
  createAccount,
  createEmail,
  enterMailedCode,
  expect,
  expectSignedIn,
  fillField,
  getHeading,
  goOffline,
  goOnline,
  pressButton,
  readCode,
  submitSignIn,
  submitSignUp,
  test,
} from './support';

const SIGN_IN_ATTEMPT_LIMIT = 10;

async function createUnverifiedAccount(page) {
  const email = createEmail();
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await expect(getHeading(page, 'Create your account')).toBeVisible();
  await submitSignUp(page, { email });
  await expect(page.getByText('Unverified')).toBeVisible();
  return email;
}

test('a new account is unverified until its code is entered, then has an empty Home', async ({
  page,
}) => {
  const email = await createUnverifiedAccount(page);

  await page.keyboard.type(await readCode(email));

  await expectSignedIn(page);
  await expect(page.getByText('No shoots yet')).toBeVisible();
  await expect(page.getByText('No checks to wait for')).toBeVisible();
});

test('a wrong code leaves the account unverified', async ({ page }) => {
  const code = await readCode(await createUnverifiedAccount(page));

  await fillField(page, '6-digit code', code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.goto('/shoots');
  await expect(page.getByText('Unverified')).toBeVisible();
});

test('the code is still accepted after a restart', async ({ page }) => {
  const email = await createUnverifiedAccount(page);

  await page.goto('/');
  await enterMailedCode(page, email);

  await expectSignedIn(page);
});

test('a resent code verifies the account', async ({ page }) => {
  const email = await createUnverifiedAccount(page);
  await readCode(email);

  await pressButton(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterMailedCode(page, email);

  await expectSignedIn(page);
});

test('a corrected address receives the code', async ({ page }) => {
  await createUnverifiedAccount(page);
  const correctedEmail = createEmail();

  await pressButton(page, 'Change email');
  await fillField(page, 'Email', correctedEmail);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('dialog')).toBeHidden();
  await enterMailedCode(page, correctedEmail);

  await expectSignedIn(page);
});

test('sign-in ignores the case of the email and spaces around it', async ({ page }) => {
  const { email, password } = await createAccount();
  await page.goto('/');

  await submitSignIn(page, { email: ` ${email.toUpperCase()} `, password });

  await expectSignedIn(page);
});

test('Retry completes a sign-in that failed offline', async ({ page }) => {
  const account = await createAccount();
  await page.goto('/');
  await expect(getHeading(page, 'Sign in to Callwrap')).toBeVisible();
  await goOffline(page);
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toContainText('Can’t reach Callwrap');

  await goOnline(page);
  await pressButton(page, 'Retry');

  await expectSignedIn(page);
});

test('sign-in past the rate limit shows the wait', async ({ page }) => {
  const credentials = { email: createEmail(), password: 'wrong-password' };
  await page.goto('/');
  for (let attempt = 0; attempt < SIGN_IN_ATTEMPT_LIMIT; attempt += 1) {
    await submitSignIn(page, credentials);
    await expect(page.getByRole('alert')).toContainText('don’t match');
  }

  await submitSignIn(page, credentials);

  await expect(page.getByText(/Try again in 1\d minutes/)).toBeVisible();
});
