import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { spawnExpo } from '../../dev/expoCli';

/** Exports the dev entry for the browser to `outputDirectory`. */
export async function exportWebBuild(outputDirectory) {
  const expoProcess = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    {
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  const [errorOutput, [exitCode]] = await Promise.all([
    text(expoProcess.stderr),
    once(expoProcess, 'exit'),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}:\n${errorOutput}`);
  }
}
