import {
  expect,
  fillField,
  getButton,
  getHeading,
  getVisibleText,
  pressButton,
  test,
} from './support';
import { buildContact } from '../tests/support/factories';

const DUPLICATE_TITLE = 'Possible duplicate';

async function saveContact(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await fillField(page, name, value);
  }
  await pressButton(page, 'Save contact');
}

async function saveEmailInTwoCases(page) {
  await page.goto('/contacts');
  await pressButton(page, 'Add contact');
  await saveContact(page, { Name: 'Dana Whitfield', Email: 'dana@example.com' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Add contact');
  await saveContact(page, { Name: 'Dana W', Email: 'DANA@Example.com', Phone: '310-555-0142' });
}

test('saving an email that differs only in case shows a banner that offers a merge', async ({
  page,
  account: _account,
}) => {
  await saveEmailInTwoCases(page);

  await expect(getVisibleText(page, DUPLICATE_TITLE)).toBeVisible();
  await expect(getButton(page, 'Merge')).toBeVisible();
});

test('merging duplicates leaves one contact with the values of both', async ({ page, account }) => {
  await saveEmailInTwoCases(page);

  await pressButton(page, 'Merge');
  await pressButton(page, 'Merge into one contact');

  await expect(getHeading(page, 'Dana Whitfield')).toBeVisible();
  await expect
    .poll(() => account.fetchRecords('contacts'))
    .toMatchObject([
      {
        name: 'Dana Whitfield',
        email: 'dana@example.com',
        phone: '310-555-0142',
        notes: 'Other name: Dana W',
      },
    ]);
});

test('Keep both dismisses a duplicate on a second device', async ({
  page,
  account,
  openDevice,
}) => {
  await account.pushRecords({ contacts: [buildContact({ phone: '(310) 555-0142' })] });
  await page.goto('/contacts');
  const secondPage = await openDevice({ account });
  await secondPage.goto('/contact/new');
  await saveContact(secondPage, { Name: 'Front desk', Phone: '+1 310.555.0142' });
  await expect(secondPage.getByText(DUPLICATE_TITLE)).toBeVisible();

  await pressButton(page, 'Keep both');

  await expect(secondPage.getByText(DUPLICATE_TITLE)).toBeHidden();
});
