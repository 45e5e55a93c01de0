import {
  createEmail,
  enterMailedCode,
  expect,
  expectSignedIn,
  fillField,
  getHeading,
  pressButton,
  readCode,
  submitSignUp,
  test,
} from './support';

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

test('the code is still accepted after a restart', async ({ page }) => {
  const email = await createUnverifiedAccount(page);

  await page.goto('/');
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
