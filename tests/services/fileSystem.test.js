import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';

import { fileSystem } from '../../src/services/fileSystem';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary-name' }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const PATH = 'user-1/files/voucher.pdf';
const REQUEST = {
  url: 'https://api.example.com/files',
  headers: { Authorization: 'Bearer token' },
  path: PATH,
  isValidFile: async (uri) => (await new File(uri).text()) === 'downloaded',
};

async function importVoucher(content = 'voucher') {
  const source = new File(Paths.cache, 'picked.pdf');
  source.write(content);
  await fileSystem.importFile(source.uri, PATH);
}

async function readVoucher() {
  return new File(await fileSystem.getUri(PATH)).text();
}

afterEach(() => fileSystem.deleteDirectory('user-1'));

describe('fileSystem.importFile', () => {
  test('copies a file into a new directory', async () => {
    await importVoucher();

    expect(await readVoucher()).toBe('voucher');
  });

  test('replaces an existing file', async () => {
    await importVoucher('first');

    await importVoucher('second');

    expect(await readVoucher()).toBe('second');
  });
});

describe.each([
  { methodName: 'deleteFile', path: PATH },
  { methodName: 'deleteDirectory', path: 'user-1' },
])('fileSystem.$methodName', ({ methodName, path }) => {
  test('removes the file', async () => {
    await importVoucher();

    await fileSystem[methodName](path);

    expect(await fileSystem.getUri(PATH)).toBeNull();
  });

  test('ignores a missing path', async () => {
    await expect(fileSystem[methodName](path)).resolves.toBeUndefined();
  });
});

describe('fileSystem.deleteCachedCopies', () => {
  test.each([
    { path: 'ImagePicker/voucher.jpg', isKept: false },
    { path: 'DocumentPicker/voucher.pdf', isKept: false },
    { path: 'exports/pay.csv', isKept: false },
    { path: 'downloads/partial', isKept: false },
    { path: 'ExponentAsset-font.ttf', isKept: true },
  ])('gives isKept=$isKept for $path', async ({ path, isKept }) => {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true });

    await fileSystem.deleteCachedCopies();

    expect(file.exists).toBe(isKept);
  });
});

describe('fileSystem.writeExportFile', () => {
  test('appends the chunks in order', async () => {
    const uri = await fileSystem.writeExportFile('year.zip', async (writeBytes) => {
      writeBytes(Uint8Array.of(1, 2));
      writeBytes(Uint8Array.of(3));
    });

    expect([...(await fileSystem.readBytes(uri))]).toEqual([1, 2, 3]);
  });

  test('leaves no partial file when writeContent rejects', async () => {
    const write = fileSystem.writeExportFile('year.zip', async (writeBytes) => {
      writeBytes(Uint8Array.of(1, 2));
      throw new Error('ENOSPC');
    });

    await expect(write).rejects.toThrow('ENOSPC');
    expect(new File(Paths.cache, 'exports/year.zip').exists).toBe(false);
  });
});

test('fileSystem.inspectFile returns the type and size of the content', async () => {
  await importVoucher(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0));

  const content = await fileSystem.inspectFile(await fileSystem.getUri(PATH));

  expect(content).toEqual({ mimeType: 'image/jpeg', sizeBytes: 5 });
});

test('fileSystem.copyExportFile copies a file under the given name', async () => {
  await importVoucher();

  const uri = await fileSystem.copyExportFile(await fileSystem.getUri(PATH), 'Day #12.pdf');

  const copy = new File(uri);
  expect([copy.name, await copy.text()]).toEqual(['Day #12.pdf', 'voucher']);
});

describeOnPlatform('android', () => {
  test('fileSystem.openExportFile grants a viewer read access to a content URI', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://voucher');

    await fileSystem.openExportFile('file:///exports/Voucher.pdf', 'application/pdf');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://voucher',
      type: 'application/pdf',
      flags: 1,
    });
  });
});

describe('fileSystem.uploadFile', () => {
  const upload = jest.spyOn(File.prototype, 'upload');

  beforeEach(() => upload.mockResolvedValue({ status: 200, body: '', headers: {} }));

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    await fileSystem.uploadFile({ ...REQUEST, onProgress });
    const [, options] = upload.mock.lastCall;

    options.onProgress({ bytesSent: 50, totalBytes: 200 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('fileSystem.downloadFile', () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  test('stores the response at the path', async () => {
    download.mockImplementation(async (_url, file) => {
      file.write('downloaded');
      return file;
    });

    expect(await fileSystem.downloadFile(REQUEST)).toEqual({ status: 200 });
    expect(await readVoucher()).toBe('downloaded');
  });

  test.each(['response has status 404', 'response has status: 404'])(
    'resolves the status in the error "%s"',
    async (reason) => {
      download.mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

      expect(await fileSystem.downloadFile(REQUEST)).toEqual({ status: 404 });
    },
  );

  test('stores no response that isValidFile rejects', async () => {
    download.mockImplementation(async (_url, file) => {
      file.write('<html>');
      return file;
    });

    await expect(fileSystem.downloadFile(REQUEST)).rejects.toThrow('unexpected size or type');

    expect(await fileSystem.getUri(PATH)).toBeNull();
  });

  test('leaves no partial file after a network failure', async () => {
    download.mockImplementation(async (_url, file) => {
      file.write('partial');
      throw new Error('Connection reset');
    });

    await expect(fileSystem.downloadFile(REQUEST)).rejects.toThrow('Connection reset');

    const [, temporaryFile] = download.mock.lastCall;
    expect(temporaryFile.exists).toBe(false);
    expect(await fileSystem.getUri(PATH)).toBeNull();
  });
});
