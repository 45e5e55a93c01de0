import { randomUUID } from 'node:crypto';

import {
  expect,
  expectDecodedImage,
  getButton,
  goOffline,
  goOnline,
  PHOTO,
  pickFile,
  pressButton,
  test,
} from './support';
import { buildAttachment } from '../tests/support/factories';

const UPLOAD_URL = `${process.env.E2E_API_URL}/files`;

async function attachFile(page, file) {
  await pressButton(page, 'Attach a file');
  await pickFile(page, 'Browse files', file);
}

test('a call sheet photographed offline is pending, then done with its remote URL', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot();
  await page.goto(`/shoot/${shoot.id}`);
  await pressButton(page, 'Add a photo or file');
  await goOffline(page);
  await pickFile(page, 'Take a photo');
  const fileRow = getButton(page, /^Call sheet, /);
  await expect(fileRow).toContainText('Pending');

  await goOnline(page);

  await expect(fileRow).toContainText('Done');
  await fileRow.click();
  await pressButton(page, 'Details');
  await expect(page.getByText(`${UPLOAD_URL}/`)).toHaveText(/\/files\/[\da-f-]{36}$/);
});

test('a file attached offline is still pending after a restart', async ({
  page,
  account: _account,
}) => {
  await page.goto('/files');
  await expect(page.getByText('No files yet')).toBeVisible();
  await goOffline(page);
  await attachFile(page);
  await expect(page.getByText('Pending')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Pending')).toBeVisible();
});

test('a second device waits for the upload, then shows the photo', async ({
  page,
  account,
  openDevice,
}) => {
  const uploadRoute = new Promise((resolve) => page.route(UPLOAD_URL, resolve));
  await page.goto('/files');
  await attachFile(page);
  const secondPage = await openDevice({ account });
  await secondPage.goto('/files');
  await pressButton(secondPage, /^Voucher/);
  await expect(secondPage.getByText('Still on the other device')).toBeVisible();

  await (await uploadRoute).continue();

  await pressButton(secondPage, 'View full screen');
  await expectDecodedImage(secondPage, PHOTO.name);
});

test('a text file named as a photo is rejected with the accepted types', async ({
  page,
  account: _account,
}) => {
  await page.goto('/files');

  await attachFile(page, { ...PHOTO, buffer: Buffer.from('Plain text, not a photo') });

  await expect(page.getByText(/JPEG, PNG, HEIC and WebP/)).toBeVisible();
});

test('a captive portal’s page is not kept as the photo', async ({ page, account }) => {
  const id = randomUUID();
  const storedFile = await account.uploadFile(id, PHOTO.buffer);
  await account.pushRecords({
    attachments: [buildAttachment({ ...storedFile, id, name: PHOTO.name })],
  });
  await page.route(`${UPLOAD_URL}/*`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Accept the terms</h1>' }),
  );
  await page.goto(`/file/${id}`);
  await expect(page.getByText('That didn’t download')).toBeVisible();

  await page.unroute(`${UPLOAD_URL}/*`);

  await pressButton(page, 'View full screen');
  await expectDecodedImage(page, PHOTO.name);
});
