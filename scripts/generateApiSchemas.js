import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createClient } from '@hey-api/openapi-ts';
import { format, resolveConfig } from 'prettier';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const SCHEMAS_PATH = path.resolve(__dirname, '../src/api/schemas.js');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.';

async function writeOpenApiDocument() {
  const document = execFileSync(PYTHON_PATH, ['-m', 'callwrap.openapi'], { cwd: SERVER_DIRECTORY });
  await writeFile(OPENAPI_PATH, document);
}

/** The zod plugin names its output `.ts`, but the source has no type syntax. */
async function generateZodSource() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'callwrap-schemas-'));
  try {
    await createClient({
      input: OPENAPI_PATH,
      output: { path: outputDirectory, header: HEADER },
      logs: { level: 'silent', file: false },
      plugins: [{ name: 'zod', dates: { offset: true }, requests: false, responses: false }],
    });
    return await readFile(path.join(outputDirectory, 'zod.gen.ts'), 'utf8');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

async function writeSchemas() {
  const source = await generateZodSource();
  const prettierOptions = await resolveConfig(SCHEMAS_PATH);
  await writeFile(SCHEMAS_PATH, await format(source, { ...prettierOptions, parser: 'espree' }));
}

writeOpenApiDocument().then(writeSchemas);
