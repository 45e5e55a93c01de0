// Usage: jiti scripts/checkBundles.js <directory written by `expo export --source-maps`>
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
// Source map paths start at the project root.
const ENTRY_MODULE = '/index.js';
const DEV_MODULE_PREFIX = '/dev/';

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(exportDirectory, platform) {
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));
  const { sources } = readJson(path.join(exportDirectory, `${fileMetadata[platform].bundle}.map`));

  // A change in the path format would otherwise make the check below pass for any bundle.
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}`);
  }
  const devModules = sources.filter((source) => source.startsWith(DEV_MODULE_PREFIX));
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle contains dev/ modules: ${devModules.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

for (const platform of PLATFORMS) {
  checkBundle(process.argv[2], platform);
}
