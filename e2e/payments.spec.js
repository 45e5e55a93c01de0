import {
  expect,
  fillField,
  getButton,
  getRelativeDate,
  pickDateTime,
  pressButton,
  readDeviceState,
  test,
  TIME_ZONE,
} from './support';
import { getTimestamp } from '../src/domain/dates';

function seedOverdueShoot(account) {
  return account.seedShoot({
    date: getRelativeDate(-27),
    paycheck: { expectedDate: getRelativeDate(-20), dueDays: 14 },
  });
}

function getPaymentRow(page) {
  return getButton(page, /Harbor Lights/);
}

async function readNotifications(page) {
  const { notifications } = await readDeviceState(page);
  return notifications.filter(({ id }) => !id.startsWith('reminder_'));
}

function getAlertTimestamp(dayOffset) {
  return getTimestamp(getRelativeDate(dayOffset), '09:00', TIME_ZONE);
}

test('a check expected 20 days ago is overdue and delivers one notification', async ({
  page,
  account,
}) => {
  const { paycheck } = await seedOverdueShoot(account);
  await page.goto('/payments');
  await expect(getPaymentRow(page)).toContainText('Overdue');
  await expect.poll(() => readNotifications(page)).toMatchObject([{ id: paycheck.id }]);
  const [notification] = await readNotifications(page);
  expect(notification.deliveryTimestamp).toBeLessThanOrEqual(await page.evaluate(() => Date.now()));
});

test('a delivered notification is not repeated after a restart and a sync', async ({
  page,
  account,
}) => {
  await seedOverdueShoot(account);
  await page.goto('/payments');
  await expect.poll(() => readNotifications(page)).toHaveLength(1);
  const [notification] = await readNotifications(page);

  await page.reload();
  // The second paycheck's pending alert shows that the reconciler has run again.
  const { shoot } = await account.seedShoot({ paycheck: {} });

  await expect.poll(() => readNotifications(page)).toMatchObject([notification, { id: shoot.id }]);
});

test.describe('an overdue check with a follow-up and a received amount', () => {
  test.beforeEach(async ({ page, account }) => {
    await seedOverdueShoot(account);
    await page.goto('/payments');
    await getPaymentRow(page).click();
    await pressButton(page, 'Log one');
    await fillField(page, 'Note', 'Left a message.');
    await pressButton(page, 'Save');
    await pressButton(page, 'Record this check');
    await fillField(page, 'Amount received', '1,301.18');
    await pressButton(page, 'Save check');
    await expect
      .poll(() => account.fetchRecords('payments'))
      .toMatchObject([{ receivedDate: getRelativeDate(0), receivedCents: 130118 }]);
  });

  test('lists the follow-up', async ({ page }) => {
    await expect(getButton(page, /Called payroll/)).toContainText('Left a message.');
  });

  test('is paid', async ({ page }) => {
    await pressButton(page, 'Back');

    await expect(getPaymentRow(page)).toContainText('Paid');
  });
});

test('an expected date changed on another device moves the alert', async ({
  page,
  account,
  openDevice,
}) => {
  const { paycheck } = await account.seedShoot({ paycheck: { expectedDate: getRelativeDate(7) } });
  await page.goto('/payments');
  await expect
    .poll(() => readNotifications(page))
    .toMatchObject([{ deliveryTimestamp: getAlertTimestamp(22) }]);
  const otherPage = await openDevice({ account });
  await otherPage.goto(`/paycheck/${paycheck.id}`);

  await pressButton(otherPage, 'Edit');
  await pickDateTime(otherPage, 'Expected date', getRelativeDate(10));
  await pressButton(otherPage, 'Save');

  await expect
    .poll(() => readNotifications(page))
    .toMatchObject([{ deliveryTimestamp: getAlertTimestamp(25) }]);
});
