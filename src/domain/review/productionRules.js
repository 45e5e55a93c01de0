import { weakMapMemoize } from 'reselect';

import { compareStrings, groupBy } from '../collections';
import { normalizeText } from '../text';
import { compareDays } from '../times/shootOrder';

const groupProductionsByTitle = weakMapMemoize((daysByProductionId) =>
  groupBy(
    [...daysByProductionId.values()].map(([day]) => day.production),
    ({ title }) => normalizeText(title),
  ),
);

/**
 * Finds productions with one title, as when one device renames a production while another books the
 * new title. The fix keeps the lowest id, so that two devices never merge in opposite directions.
 */
export function findDuplicateTitle({ title }, { daysByProductionId }) {
  const productions = groupProductionsByTitle(daysByProductionId).get(normalizeText(title)) ?? [];
  if (productions.length < 2) {
    return null;
  }
  const [targetId, ...sourceIds] = productions.map(({ id }) => id).sort(compareStrings);
  return sourceIds.map((sourceId) => ({
    ruleId: 'duplicate_production',
    days: [targetId, sourceId].map((id) => daysByProductionId.get(id)[0]).sort(compareDays),
    facts: { targetId, sourceId },
    fixes: [{ action: 'mergeProductions', parameters: [sourceId, targetId] }],
  }));
}
