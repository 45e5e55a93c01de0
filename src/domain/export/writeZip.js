import { Zip, ZipPassThrough } from 'fflate';

// fflate writes no ZIP64 records, so an archive must stay below 4 GiB.
export const MAX_ZIP_CONTENT_BYTES = 4_000_000_000;

/**
 * Streams an archive to `writeBytes`, holding one entry in memory at a time. Nothing is compressed:
 * photos and PDFs already are.
 * @param {{ path: string, readBytes: () => Promise<Uint8Array> }[]} entries
 * @param {(entryIndex: number) => void} onEntry Called before each entry. Throwing stops the write.
 */
export async function writeZip(entries, writeBytes, onEntry) {
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    writeBytes(chunk);
  });
  for (const [entryIndex, { path, readBytes }] of entries.entries()) {
    onEntry(entryIndex);
    const file = new ZipPassThrough(path);
    zip.add(file);
    file.push(await readBytes(), true);
  }
  zip.end();
}
