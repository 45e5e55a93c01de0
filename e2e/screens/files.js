import { expect, expectDecodedImage, getHeading, PHOTO, pickFile, pressButton } from '../support';

const PAGES = ['DAY_12', 'DAY_13'].map((day) => ({
  ...PHOTO,
  name: `HARBOR_LIGHTS_S02_E204_CALL_SHEET_REVISED_${day}.png`,
}));

/** Attaches `files` on the Files screen. Their uploads get no response. */
async function startUploads(page, files) {
  await page.route(`${process.env.E2E_API_URL}/files`, () => {});
  await page.goto('/files');
  await pressButton(page, 'Attach a file');
  await pickFile(page, 'Browse files', files);
  await expect(page.getByText(/DAY_13/)).toBeVisible();
}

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
    name: 'file-pdf-full-screen',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, /^Call sheet, day 12/);
      await pressButton(page, 'Open PDF');
      await expect(page.getByTitle('Call sheet, day 12.pdf')).toBeVisible();
    },
  },
  {
    name: 'files-partly-rejected',
    accounts: ['new'],
    async open({ page }) {
      await startUploads(page, [...PAGES, { ...PHOTO, buffer: Buffer.alloc(0) }]);
      await expect(page.getByText('The other 2 files were added.')).toBeVisible();
    },
  },
  {
    name: 'files-uploading',
    accounts: ['new'],
    open: ({ page }) => startUploads(page, PAGES),
  },
  {
    name: 'file-uploading',
    accounts: ['new'],
    async open({ page }) {
      await startUploads(page, PAGES);
      await page.reload();
      await pressButton(page, /DAY_13/);
      await expect(page.getByText('Cancel upload')).toBeVisible();
    },
  },
  {
    name: 'backup-uploading',
    accounts: ['new'],
    async open({ page }) {
      await startUploads(page, PAGES);
      await page.goto('/backup');
      await pressButton(page, /^Cancel upload of .*DAY_12/);
      await expect(page.getByText('You canceled the upload')).toBeVisible();
    },
  },
  {
    name: 'file-stub-details',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, /^Night Desk stub/);
      await pressButton(page, 'Details');
      await expect(page.getByText('Backup address')).toBeVisible();
    },
  },
  {
    name: 'file-check-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, /^Night Desk stub/);
      await pressButton(page, 'Change check');
      await expect(getHeading(page, 'Link to a check')).toBeVisible();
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
      await pressButton(page, /^Peacoat fitting/);
      await pressButton(page, 'Change shoot');
      await expect(getHeading(page, 'Link to a shoot')).toBeVisible();
    },
  },
];
