import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { i18n } from '../../src/i18n';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const KEY_PATTERN = /\b(?:t|translateOptions)\(\s*'([^']+)'\s*[,)]/g;

function listLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap((source) => [...source.matchAll(KEY_PATTERN)].map(([, key]) => key));
}

describe('i18n', () => {
  test('defines every literal key that src/ translates', () => {
    const keys = listLiteralKeys();

    // With a count, the lookup also finds a key that has only plural forms.
    const missingKeys = keys.filter((key) => !i18n.exists(key, { count: 2 }));

    expect(keys).toContain('common.save');
    expect(missingKeys).toEqual([]);
  });
});
