import {
  createAccount,
  createEmail,
  enterMailedCode,
  expect,
  expectSignedIn,
  fillField,
  getButton,
  getHeading,
  goOffline,
  pressButton,
  readDeviceState,
  selectRadio,
  submitSignUp,
  test,
} from './support';
import { LATE_EVENT_DELAY_MS } from '../dev/fakes/billing';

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

test('a code entered just before the first payment credits the referrer', async ({
  page,
  account,
}) => {
  const referrer = await createAccount();
  await account.expireTrial();
  await page.goto('/plans');
  await pressButton(page, 'Have a referral code?');
  await fillField(page, 'Referral code', referrer.session.account.referral.code.toLowerCase());
  await pressButton(page, 'Add code');
  await expect(page.getByText('Referral code added')).toBeVisible();

  await purchasePlan(page, 'Monthly');

  expect(await fetchCreditedMonths(referrer)).toBe(1);
});

test('an unknown referral code is a field error', async ({ page }) => {
  await page.goto('/sign-up');

  await submitSignUp(page, { email: createEmail(), referralCode: 'AAAAAA' });

  await expect(page.getByRole('alert')).toContainText('We can’t find that code');
});

test('after the trial Forecast opens the plan sheet and shoots stay readable', async ({
  page,
  account,
}) => {
  await account.seedShoot({ production: { title: 'Night Desk' } });
  await account.expireTrial();
  await page.goto('/');

  await pressButton(page, /^Forecast/);

  const planSheet = page.getByRole('dialog', { name: 'Keep going with Pro' });
  await expect(planSheet.getByRole('radio')).toHaveCount(4);
  await pressButton(planSheet, 'Close');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Shoots' }).click();
  await pressButton(page, /Night Desk/);
  await expect(getHeading(page, 'Night Desk')).toBeVisible();
});

test('a purchase unlocks the screen under the plan sheet', async ({ page, account }) => {
  await account.seedShoot({ paycheck: {} });
  await account.expireTrial();
  await page.goto('/forecast');

  await purchasePlan(page, 'Annual');

  await expect(page.getByText('Expected in the next 8 weeks')).toBeVisible();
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

test.describe('with a late billing event', () => {
  test.use({ deviceState: { billingOutcome: 'late_event' } });

  test('a pending purchase completes by itself', async ({ page, account }) => {
    await account.expireTrial();
    await page.goto('/plans');
    await pressButton(page, 'Continue with Annual');
    await expect(getHeading(page, 'Purchase pending')).toBeVisible();

    await page.clock.fastForward(LATE_EVENT_DELAY_MS);

    await expect(getHeading(page, 'You’re on Pro')).toBeVisible();
  });
});

test.describe('with a failing checkout', () => {
  test.use({ deviceState: { billingOutcome: 'failure' } });

  test('Forecast stays locked', async ({ page, account }) => {
    await account.expireTrial();
    await page.goto('/forecast');

    await pressButton(page, 'Continue with Annual');

    await expect(page.getByRole('alert')).toContainText('didn’t go through');
    await pressButton(page, 'Close');
    await expect(getButton(page, 'See Pro plans')).toBeVisible();
  });
});
