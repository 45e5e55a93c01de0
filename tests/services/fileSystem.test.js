import { File, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import { fileSystem } from '../../src/services/fileSystem';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary-name' }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing');

const PATH = 'user-1/files/voucher.pdf';
const REQUEST = {
  url: 'https://api.example.com/files',
  headers: { Authorization: 'Bearer token' },
  path: PATH,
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

describe('fileSystem.openFile', () => {
  beforeEach(() => importVoucher());

  describeOnPlatform('ios', () => {
    test('opens the share sheet', async () => {
      await fileSystem.openFile(PATH, 'application/pdf');

      expect(shareAsync).toHaveBeenCalledWith(await fileSystem.getUri(PATH), {
        mimeType: 'application/pdf',
      });
    });
  });

  describeOnPlatform('android', () => {
    test('grants a viewer read access to a content URI', async () => {
      jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://voucher');

      await fileSystem.openFile(PATH, 'application/pdf');

      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
        data: 'content://voucher',
        type: 'application/pdf',
        flags: 1,
      });
    });
  });
});

describe('fileSystem.uploadFile', () => {
  const upload = jest.spyOn(File.prototype, 'upload');

  beforeEach(() => upload.mockResolvedValue({ status: 413, body: 'too large', headers: {} }));

  test('sends a multipart request with the fields and headers', async () => {
    await fileSystem.uploadFile({ ...REQUEST, fields: { id: 'file-1' } });

    expect(upload).toHaveBeenLastCalledWith(
      REQUEST.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: { id: 'file-1' },
        headers: REQUEST.headers,
      }),
    );
  });

  test('resolves for an HTTP error status', async () => {
    expect(await fileSystem.uploadFile(REQUEST)).toEqual({ status: 413, body: 'too large' });
  });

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
