import { clickButton } from '../flows/auth';
import { expectDecodedImage } from '../flows/files';
import { expect } from '../support';

export const filesScreens = [
  {
    name: 'files',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/files');
      await expect(page.getByRole('heading', { name: 'Files', exact: true })).toBeVisible();
    },
  },
  {
    name: 'files-attach-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await clickButton(page, 'Attach a file');
      await expect(page.getByRole('heading', { name: 'Attach a file', exact: true })).toBeVisible();
    },
  },
  {
    name: 'files-camera-denied',
    accounts: ['new'],
    device: { permissions: { camera: 'denied' } },
    async open({ page }) {
      await page.goto('/files');
      await clickButton(page, 'Attach a file');
      await expect(page.getByText('The camera is off')).toBeVisible();
    },
  },
  {
    name: 'file-pdf',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await clickButton(page, /^Call sheet, day 12/);
      await expect(page.getByText('PDF document')).toBeVisible();
    },
  },
  {
    name: 'file-photo',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await clickButton(page, /^Parking receipt/);
      await expect(page.getByText('Backed up')).toBeVisible();
    },
  },
  {
    name: 'file-photo-full-screen',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await clickButton(page, /^Parking receipt/);
      await clickButton(page, 'View full screen');
      await expectDecodedImage(page, 'Parking receipt');
    },
  },
  {
    name: 'file-edit-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await clickButton(page, /^Parking receipt/);
      await clickButton(page, 'Edit file');
      await expect(page.getByRole('heading', { name: 'Edit file', exact: true })).toBeVisible();
    },
  },
  {
    name: 'file-link-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await clickButton(page, /^Parking receipt/);
      await clickButton(page, 'Change shoot');
      await expect(
        page.getByRole('heading', { name: 'Link to a shoot', exact: true }),
      ).toBeVisible();
    },
  },
];
