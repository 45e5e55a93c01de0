import { execFileSync } from 'node:child_process';

import { pressButton } from './interactions';
import { getPythonPath } from '../../dev/backend/serverPaths';

// Python's zipfile shares no code with the app's ZIP writer, and verifies each checksum.
const ZIP_TO_JSON_SCRIPT = `
import json, sys, zipfile
with zipfile.ZipFile(sys.argv[1]) as archive:
    json.dump({name: archive.read(name).hex() for name in archive.namelist()}, sys.stdout)
`;

/** Shares the archive from the open sheet, and returns a Buffer for each of its paths. */
export async function downloadArchive(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Create and share'),
  ]);
  const output = execFileSync(getPythonPath(), ['-c', ZIP_TO_JSON_SCRIPT, await download.path()]);
  return Object.fromEntries(
    Object.entries(JSON.parse(output)).map(([path, hex]) => [path, Buffer.from(hex, 'hex')]),
  );
}
