import { expect } from '@playwright/test';

import { pressButton } from './interactions';
import { encodePng } from '../../dev/demo/files/encodePng';
import { RECEIPT_PICTURE } from '../../dev/demo/files/pictures';

export const PHOTO = {
  name: 'Voucher.png',
  mimeType: 'image/png',
  buffer: encodePng(RECEIPT_PICTURE),
};

/** Opens the camera or picker named `sourceName` in the open sheet and gives it `file`. */
export async function pickFile(page, sourceName, file = PHOTO) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, sourceName),
  ]);
  await fileChooser.setFiles(file);
}

export async function expectDecodedImage(page, name) {
  const image = page.getByRole('img', { name });
  await expect(image).toBeVisible();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}
