import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '../../src/services/sharing';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-sharing');

async function shareCsv(name, content = 'Café Niño,1750.00') {
  await sharing.shareFile({ name, mimeType: 'text/csv', content });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

describe('sharing', () => {
  test('shareFile shares a file with the given name and content', async () => {
    const file = await shareCsv('pay-2027.csv');

    expect(file.name).toBe('pay-2027.csv');
    expect(await file.text()).toBe('Café Niño,1750.00');
  });

  test('shareFile keeps a byte-order mark', async () => {
    const file = await shareCsv('pay-2027.csv', '\uFEFF');

    expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test('shareFile deletes the previous export', async () => {
    const previousFile = await shareCsv('pay-2026.csv');

    await shareCsv('pay-2027.csv');

    expect(previousFile.exists).toBe(false);
  });
});
