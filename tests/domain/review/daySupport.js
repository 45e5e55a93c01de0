import { describeReviewItem } from '../../../src/common/review/describeReviewItem';
import { addDays } from '../../../src/domain/dates';
import { sumGrossCents } from '../../../src/domain/pay/dayPay';
import { selectDays, selectReviewItems } from '../../../src/store/selectors';
import { DEFAULT_CLOCK } from '../../support/buildState';
import { createTestClient } from '../../support/createTestClient';
import { buildPaycheck, buildProduction, buildShoot } from '../../support/factories';

export const PRODUCTION = buildProduction({ title: 'Harbor Lights' });
export const LATE_WRAP = { wrapTime: '23:30' };

/** Returns consecutive 5-hour union days at $1,283 from Monday, one for each of `overrides`. */
export function buildUnionShoots(overrides, startDate = '2027-01-04') {
  const terms = { contractType: 'sag_aftra', rateCents: 128300, wrapTime: '12:00' };
  return overrides.map((fields, index) =>
    buildShoot({ ...terms, date: addDays(startDate, index), ...fields }),
  );
}

/**
 * Resolves with a client whose `shoots` belong to PRODUCTION unless `records.productions` has theirs.
 * @param {object} [records.paychecks] Paycheck fields by shoot index.
 */
export async function createReviewClient(shoots, records = {}) {
  const { paychecks = {}, productions = [], ...otherRecords } = records;
  const hasProduction = (shoot) => productions.some(({ id }) => id === shoot.productionId);
  const client = await createTestClient({
    records: {
      ...otherRecords,
      productions: [PRODUCTION, ...productions],
      shoots: shoots.map((shoot) =>
        hasProduction(shoot) ? shoot : { ...shoot, productionId: PRODUCTION.id },
      ),
      paychecks: Object.entries(paychecks).map(([index, fields]) =>
        buildPaycheck({ id: shoots[index].id, ...fields }),
      ),
    },
  });
  const { today } = DEFAULT_CLOCK;
  // Only the items of day rules have both an amount and exactly one fix.
  const listItems = () =>
    selectReviewItems(client.store.getState(), DEFAULT_CLOCK).filter(
      ({ payment, amountCents, fixes }) => !payment && amountCents !== null && fixes.length === 1,
    );
  const findItem = (ruleId) => listItems().find((item) => !ruleId || item.ruleId === ruleId);
  return {
    ...client,
    listItems,
    listAmounts: () => listItems().map(({ ruleId, amountCents }) => [ruleId, amountCents]),
    getReason: () => describeReviewItem(listItems()[0], today).reason,
    getGrossCents: () => sumGrossCents(selectDays(client.store.getState())),
    fixItem: (ruleId) => client.actions.answerReviewItem(findItem(ruleId), { today, fixIndex: 0 }),
    dismissItem: () => client.actions.answerReviewItem(listItems()[0], { today }),
  };
}
