import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from '../../src/services/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];

function createPrintedFile() {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(new Uint8Array(PDF_SIGNATURE));
  printToFileAsync.mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file;
}

describe('printer.createPdf', () => {
  test('returns the bytes of the printed file', async () => {
    createPrintedFile();

    expect([...(await printer.createPdf('<p>Pay</p>'))]).toEqual(PDF_SIGNATURE);
  });

  test('leaves no copy in the cache', async () => {
    const file = createPrintedFile();

    await printer.createPdf('<p>Pay</p>');

    expect(file.exists).toBe(false);
  });
});
