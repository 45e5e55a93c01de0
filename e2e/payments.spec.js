import {
  expect,
  fillField,
  getButton,
  getRelativeDate,
  getVisibleText,
  goOffline,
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

test('an overdue paycheck lists a follow-up and becomes paid with a received amount', async ({
  page,
  account,
}) => {
  await seedOverdueShoot(account);
  await page.goto('/payments');
  await getPaymentRow(page).click();

  await pressButton(page, 'Log one');
  await fillField(page, 'Note', 'Left a message.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Record this check');
  await fillField(page, 'Amount received', '1,301.18');
  await pressButton(page, 'Save check');

  await expect(getButton(page, /Called payroll/)).toContainText('Left a message.');
  await pressButton(page, 'Back');
  await expect(getPaymentRow(page)).toContainText('Paid');
  await expect
    .poll(() => account.fetchRecords('payments'))
    .toMatchObject([{ receivedDate: getRelativeDate(0), receivedCents: 130118 }]);
});

test('a stub without the overtime marks the check short and drafts an email', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot({ payment: { receivedCents: 75000 } });
  await page.goto(`/paycheck/${shoot.id}`);

  await pressButton(page, 'Edit');
  await fillField(page, 'Gross on the stub', '1000');
  await pressButton(page, 'Save check');
  await expect(getVisibleText(page, 'That matches your overtime.')).toBeVisible();
  await pressButton(page, 'Email payroll');

  await expect(page.getByRole('dialog', { name: 'Log this email?' })).toBeVisible();
  expect((await readDeviceState(page)).openedLinks).toMatchObject([
    { type: 'mail', body: expect.stringContaining('$750.00 less than the $1,750.00') },
  ]);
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

test('a payment saved offline cancels the alert', async ({ page, account }) => {
  const { paycheck } = await account.seedShoot({ paycheck: {} });
  await page.goto(`/paycheck/${paycheck.id}`);
  await expect.poll(() => readNotifications(page)).toHaveLength(1);
  await goOffline(page);
  await page.reload();

  await pressButton(page, 'Record this check');
  await pressButton(page, 'Save check');

  await expect.poll(() => readNotifications(page)).toEqual([]);
});
