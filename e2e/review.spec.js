import {
  expect,
  getButton,
  getHeading,
  getVisibleText,
  pressButton,
  readDeviceState,
  test,
} from './support';
import { seedShortRest } from './support/review';

function getForcedCallButton(container, name) {
  return container.getByRole('group', { name: /^Forced call\?/ }).getByRole('button', { name });
}

test('a forced call is dismissed, reopened, and added before payroll is emailed', async ({
  page,
  account,
}) => {
  const { shoot } = await seedShortRest(account);
  await page.goto('/');
  await pressButton(page, /needs? a look.*may add \$/);

  await getForcedCallButton(page, 'Not owed').click();
  await expect(getVisibleText(page, /You chose “Not owed”/)).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, '+$900.00')).toBeVisible();

  await page.goto(`/paycheck/${shoot.id}`);
  await pressButton(page, 'Email payroll');
  await getForcedCallButton(page.getByRole('dialog'), 'Add it').dblclick();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await pressButton(page, /^(Write the email|Email it as it is)$/);

  await expect(getHeading(page, 'Log this email?')).toBeVisible();
  const [{ body }] = (await readDeviceState(page)).openedLinks;
  expect(body).toMatch(/Forced call.*\$900\.00/);
});
