import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** Returns the interpreter of the server's virtual environment, or throws if there is none. */
export function getPythonPath() {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    throw new Error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt',
    );
  }
  return pythonPath;
}
