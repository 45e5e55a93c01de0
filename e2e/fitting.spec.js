import { expect, getButton, pressButton, selectRadio, test } from './support';
import { DATE } from './support/shootDay';
import { buildWardrobeItem } from '../tests/support/factories';

test('the fitting minimum follows a change from background to principal', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot({
    date: DATE,
    roleType: 'background',
    contractType: 'sag_aftra',
    wrapTime: '12:00',
  });
  await account.pushRecords({
    wardrobeItems: [buildWardrobeItem({ shootId: shoot.id, fitting: true })],
  });
  await page.goto(`/shoot/${shoot.id}`);
  await pressButton(page, 'Edit shoot');

  await selectRadio(page, 'Principal');
  await pressButton(page, 'Save shoot');
  await pressButton(page, 'View pay');

  await expect(getButton(page, /^Fitting 1\sh/)).toBeVisible();
});

test('a typed fitting time survives unflagging and flagging its item', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot({ date: DATE, wrapTime: '12:00', fittingMinutes: 150 });
  await account.pushRecords({
    wardrobeItems: [buildWardrobeItem({ shootId: shoot.id, fitting: true })],
  });
  async function toggleFitting() {
    await pressButton(page, /^Navy peacoat/);
    await page.getByRole('switch', { name: /^Fitting/ }).click();
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.goto(`/shoot/${shoot.id}`);

  await toggleFitting();
  await toggleFitting();
  await pressButton(page, 'View pay');

  await expect(getButton(page, /^Fitting.*\$312\.50/)).toBeVisible();
});
