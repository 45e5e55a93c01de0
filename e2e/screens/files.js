import { expect, expectDecodedImage, getHeading, pressButton } from '../support';

export const filesScreens = [
  {
    name: 'files',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/files');
      await expect(getHeading(page, 'Files')).toBeVisible();
    },
  },
  {
    name: 'files-attach-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, 'Attach a file');
      await expect(getHeading(page, 'Attach a file')).toBeVisible();
    },
  },
  {
    name: 'files-camera-denied',
    accounts: ['new'],
    device: { permissions: { camera: 'denied' } },
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, 'Attach a file');
      await expect(page.getByText('The camera is off')).toBeVisible();
    },
  },
  {
    name: 'file-pdf',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, /^Call sheet, day 12/);
      await expect(page.getByText('PDF document')).toBeVisible();
    },
  },
  {
    name: 'file-photo',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, /^Parking receipt/);
      await expect(page.getByText('Backed up')).toBeVisible();
    },
  },
  {
    name: 'file-photo-full-screen',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, /^Parking receipt/);
      await pressButton(page, 'View full screen');
      await expectDecodedImage(page, 'Parking receipt');
    },
  },
  {
    name: 'file-edit-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, /^Parking receipt/);
      await pressButton(page, 'Edit file');
      await expect(getHeading(page, 'Edit file')).toBeVisible();
    },
  },
  {
    name: 'file-link-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, /^Parking receipt/);
      await pressButton(page, 'Change shoot');
      await expect(getHeading(page, 'Link to a shoot')).toBeVisible();
    },
  },
];
