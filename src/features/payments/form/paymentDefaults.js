import { zPaymentKind } from '../../../api/schemas';
import { listOwedDays } from '../../../domain/payments/checkStatus';
import { earnsCommercialFees, isCommercialFee } from '../../../domain/payments/incomeKinds';
import { getDefaultPayer } from '../../../domain/payments/paymentDrafts';
import { RECORD_DEFAULTS } from '../../../domain/recordDefaults';
import {
  selectDatedPayments,
  selectDay,
  selectExpectedChecks,
  selectLedger,
  selectOwedCheck,
  selectProfile,
  selectShortChecks,
} from '../../../store/selectors';
import { createSelector, selectArgument } from '../../../store/selectors/createSelector';

/** `(state, clock)`: every expected check, the oldest first, and then every short one. */
export const selectOpenChecks = createSelector(
  [selectExpectedChecks, selectShortChecks],
  (expectedChecks, shortChecks) => [...expectedChecks, ...shortChecks],
);

/**
 * `(state, productionId)`: the kinds of income to offer. Holding and use fees need a commercial or
 * an earlier fee, of the production if `productionId` is set.
 */
export const selectOfferedKinds = createSelector(
  [(state) => state.shoots, (state) => state.payments, selectArgument],
  (shoots, payments, productionId) => {
    const listRecords = (records) =>
      Object.values(records).filter(
        (record) => !productionId || record.productionId === productionId,
      );
    const offersFees =
      listRecords(shoots).some(earnsCommercialFees) || listRecords(payments).some(isCommercialFee);
    return zPaymentKind.options.filter((kind) => offersFees || !isCommercialFee({ kind }));
  },
);

/** Returns the records from which `getDefaultPayer` derives a new payment's payer. */
export function selectPayerHistory(state) {
  return {
    datedPayments: selectDatedPayments(state),
    shootsById: state.shoots,
    productionsById: state.productions,
  };
}

/** Returns the check of `shootId`, or else the first open check, of `productionId` if it is set. */
export function selectInitialCheck(state, clock, { shootId, productionId }) {
  if (!shootId) {
    return selectOpenChecks(state, clock).find(
      ({ production }) => !productionId || production.id === productionId,
    );
  }
  const payment = selectDay(state, shootId)?.payments.at(-1);
  return payment ? selectLedger(state).getCheck(payment) : selectOwedCheck(state, clock, shootId);
}

/** Returns the initial fields of a payment for the owed days of `check`, which may be missing. */
export function selectNewPayment(state, { check, shootId, productionId, isReimbursement }) {
  const daylessKind = isReimbursement ? 'reimbursement' : 'residual';
  const fields = {
    kind: check || shootId ? 'wages' : daylessKind,
    productionId: (check?.production ?? state.productions[productionId])?.id ?? null,
    shootIds: check ? listOwedDays(check).map(({ shoot }) => shoot.id) : [],
    taxRatePct: selectProfile(state).taxRatePct,
  };
  const payer = getDefaultPayer(selectPayerHistory(state), fields);
  return { ...RECORD_DEFAULTS.payments, ...fields, ...payer };
}
