import { createHash } from 'node:crypto';

/** Derives a UUID from `keys`, so that seeding again updates a record and does not duplicate it. */
export function createDemoId(...keys) {
  const digest = createHash('sha256').update(keys.join('/')).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
