import { weakMapMemoize } from 'reselect';

import { compareStrings, groupBy } from '../collections';
import { normalizeText } from '../text';
import { compareShoots } from '../times/shootOrder';

const groupProductionsByTitle = weakMapMemoize((daysByProductionId) =>
  groupBy(
    [...daysByProductionId.values()].map(([day]) => day.production),
    ({ title }) => normalizeText(title),
  ),
);

/**
 * One device can rename a production while another books the new title. The fix keeps the lowest
 * id, so that two devices never merge in opposite directions.
 */
function findDuplicateTitle({ title }, { daysByProductionId }) {
  const productions = groupProductionsByTitle(daysByProductionId).get(normalizeText(title)) ?? [];
  if (productions.length < 2) {
    return null;
  }
  const [targetId, ...sourceIds] = productions.map(({ id }) => id).sort(compareStrings);
  return sourceIds.map((sourceId) => ({
    ruleId: 'duplicate_production',
    days: [targetId, sourceId]
      .map((id) => daysByProductionId.get(id)[0])
      .sort((first, second) => compareShoots(first.shoot, second.shoot)),
    facts: { targetId, sourceId },
    fixes: [{ action: 'mergeProductions', parameters: [sourceId, targetId] }],
  }));
}

/** Each rule takes `(production, context)`: see reviewItems.js. */
export const PRODUCTION_RULES = [findDuplicateTitle];
