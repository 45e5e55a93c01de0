import { expect, getHeading, pressButton } from '../support';

function buildSheetScreen({ name, buttonName, title }) {
  return {
    name,
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, buttonName);
      await expect(page.getByRole('dialog', { name: title })).toBeVisible();
    },
  };
}

export const profileScreens = [
  {
    name: 'profile',
    accounts: ['demo', 'new', 'lapsed'],
    async open({ page }) {
      await page.goto('/profile');
      await expect(getHeading(page, 'Profile')).toBeVisible();
    },
  },
  {
    name: 'backup',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/backup');
      await expect(getHeading(page, 'Everything is backed up')).toBeVisible();
    },
  },
  buildSheetScreen({
    name: 'profile-edit-sheet',
    buttonName: 'Edit profile',
    title: 'Edit profile',
  }),
  buildSheetScreen({
    name: 'profile-photo-sheet',
    buttonName: 'Change photo',
    title: 'Profile photo',
  }),
  buildSheetScreen({ name: 'profile-tax-sheet', buttonName: /^Tax rate/, title: 'Tax rate' }),
  buildSheetScreen({
    name: 'profile-rates-sheet',
    buttonName: /^Default rates/,
    title: 'Default rates',
  }),
  {
    name: 'profile-rate-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, /^Default rates/);
      await pressButton(page, /^Principal/);
      await expect(getHeading(page, 'Principal rate')).toBeVisible();
    },
  },
  buildSheetScreen({
    name: 'profile-permissions-sheet',
    buttonName: /^Permissions/,
    title: 'Permissions',
  }),
  buildSheetScreen({
    name: 'profile-credits-sheet',
    buttonName: 'Data credits',
    title: 'Data credits',
  }),
];
