import { groupBy } from '../collections';

export const EARNINGS_GROUPINGS = ['payer', 'production', 'state', 'month'];

/**
 * Groups `shares` by the `key` from `identifyGroup`. Each group has the identity of its latest share
 * and the amounts from `summarizeShares`.
 */
export function listGroups(shares, identifyGroup, summarizeShares) {
  const sharesByKey = groupBy(shares, (share) => identifyGroup(share).key);
  return [...sharesByKey.values()].map((group) => ({
    ...identifyGroup(group.at(-1)),
    ...summarizeShares(group),
  }));
}

export function sortByGrossDescending(groups) {
  return groups.sort((first, second) => second.grossCents - first.grossCents);
}

export function identifyProduction({ check, day }) {
  const { production } = day ?? check;
  return { key: String(production?.id ?? null), name: production?.title ?? null };
}

export function identifyValue(value) {
  return { key: String(value), name: value };
}
