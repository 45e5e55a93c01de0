import {
  createEmail,
  enterMailedCode,
  expect,
  expectSignedIn,
  getHeading,
  goOffline,
  pressButton,
  readDeviceState,
  selectRadio,
  submitSignUp,
  test,
} from './support';

async function fetchCreditedMonths(account) {
  const { subscription } = await account.fetchJson('/account');
  return subscription.creditedMonths;
}

async function purchasePlan(page, planName) {
  await selectRadio(page, new RegExp(`^${planName}`));
  await pressButton(page, `Continue with ${planName}`);
  await pressButton(page.getByRole('dialog', { name: 'You’re on Pro' }), 'Done');
}

async function shareReferralCode(page) {
  await page.goto('/profile');
  await pressButton(page, /^Invite friends/);
  await pressButton(page, 'Share');
  const { sharedTexts } = await readDeviceState(page);
  return sharedTexts[0].split(' ').at(-1);
}

test("a referred user's first payment credits the referrer one month", async ({
  page,
  account,
  openDevice,
}) => {
  const referralCode = await shareReferralCode(page);
  const referredEmail = createEmail();
  const referredPage = await openDevice();
  await referredPage.goto('/sign-up');
  await submitSignUp(referredPage, {
    email: referredEmail,
    referralCode: ` ${referralCode.toLowerCase()} `,
  });
  await enterMailedCode(referredPage, referredEmail);
  await expectSignedIn(referredPage);
  expect(await fetchCreditedMonths(account)).toBe(0);

  await referredPage.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(referredPage, /^Pro trial/);
  await purchasePlan(referredPage, 'Monthly');

  expect(await fetchCreditedMonths(account)).toBe(1);
  await pressButton(page, 'Back');
  await expect(page.getByText('1 free month earned')).toBeVisible();
});

test('after the trial Forecast opens the plan sheet', async ({ page, account }) => {
  await account.expireTrial();
  await page.goto('/');

  await pressButton(page, /^Forecast/);

  const planSheet = page.getByRole('dialog', { name: 'Keep going with Pro' });
  await expect(planSheet.getByRole('radio')).toHaveCount(4);
});

test('after the trial a shoot stays readable', async ({ page, account }) => {
  await account.seedShoot({ production: { title: 'Night Desk' } });
  await account.expireTrial();
  await page.goto('/shoots');

  await pressButton(page, /Night Desk/);

  await expect(getHeading(page, 'Night Desk')).toBeVisible();
});

test('a purchase unlocks the screen under the plan sheet', async ({ page, account }) => {
  await account.seedShoot({ paycheck: {} });
  await account.expireTrial();
  await page.goto('/forecast');

  await purchasePlan(page, 'Annual');

  await expect(page.getByText('Gross expected in the next 8 weeks')).toBeVisible();
});

test('a purchased plan is still shown after an offline restart', async ({ page, account }) => {
  await account.expireTrial();
  await page.goto('/profile');
  await pressButton(page, /^Free plan/);
  await purchasePlan(page, 'Lifetime');

  await goOffline(page);
  await page.goto('/profile');

  await expect(page.getByText('Pro Lifetime')).toBeVisible();
});
