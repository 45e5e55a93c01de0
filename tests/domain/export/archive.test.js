import { unzipSync } from 'fflate';

import { writeZip } from '../../../src/domain/export/archive';

const COMPRESSION_METHOD_OFFSET = 8;
const DEFLATE_METHOD = 8;

async function buildArchive(bytes) {
  const chunks = [];
  const entries = [{ path: 'receipt.jpg', readBytes: async () => bytes }];
  await writeZip(entries, (chunk) => chunks.push(chunk), jest.fn());
  return Buffer.concat(chunks);
}

describe('writeZip', () => {
  test('marks an entry as deflated, which a streaming reader needs to find its end', async () => {
    const archive = await buildArchive(new Uint8Array([1, 2, 3]));

    expect(archive.readUInt16LE(COMPRESSION_METHOD_OFFSET)).toBe(DEFLATE_METHOD);
  });

  test('keeps the bytes of an entry that spans several deflate blocks', async () => {
    const bytes = Uint8Array.from({ length: 300_000 }, (_item, index) => index % 251);

    const files = unzipSync(await buildArchive(bytes));

    expect(Buffer.compare(files['receipt.jpg'], bytes)).toBe(0);
  });
});
