import { expect, getButton, getHeading, pressButton } from '../support';

async function openContact(page) {
  await page.goto('/contacts');
  await pressButton(page, /^Priya Raman/);
  await expect(getHeading(page, 'Priya Raman')).toBeVisible();
}

export const contactsScreens = [
  {
    name: 'contacts',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/contacts');
      await expect(getHeading(page, 'Contacts')).toBeVisible();
    },
  },
  { name: 'contact', accounts: ['demo'], open: ({ page }) => openContact(page) },
  {
    name: 'contact-editor',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/contact/new');
      await pressButton(page, 'Save contact');
      await expect(page.getByText('Enter a name.')).toBeVisible();
    },
  },
  {
    name: 'contact-productions-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await openContact(page);
      await pressButton(page, 'Add or remove productions');
      await expect(page.getByRole('dialog', { name: 'Productions' })).toBeVisible();
    },
  },
  {
    name: 'contact-merge-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/contacts');
      await pressButton(page, 'Merge');
      await expect(getHeading(page, 'After merging')).toBeVisible();
    },
  },
  {
    name: 'contact-no-dialer-sheet',
    accounts: ['demo'],
    device: { hasDialer: false },
    async open({ page }) {
      await page.goto('/contacts');
      await pressButton(page, 'Call Dana Whitfield');
      await expect(getButton(page, 'Copy number')).toBeVisible();
    },
  },
  {
    name: 'shoot-contacts-sheet',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.today}`);
      await pressButton(page, 'Add or remove contacts');
      await expect(page.getByRole('dialog', { name: 'Contacts' })).toBeVisible();
    },
  },
];
