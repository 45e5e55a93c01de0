// `clock` is `{ today, now }`. The results keep their identity from minute to minute.
import { lruMemoize } from 'reselect';

import { selectRates } from './accountSelectors';
import { selectDaysNeedingTimes, selectWorkedPredicate } from './clockSelectors';
import { createSelector, selectToday } from './createSelector';
import { selectDatedPayments, selectDays, selectDaysByProductionId } from './daySelectors';
import { selectLedger } from './paymentSelectors';
import { isPaidDay, isRecentPayment } from '../../domain/payments/checkStatus';
import { listReviewItems } from '../../domain/review/reviewItems';

/** `(state, clock)`: the ReviewContext. */
export const selectReviewContext = createSelector(
  [
    selectToday,
    selectRates,
    selectLedger,
    selectDays,
    selectDaysByProductionId,
    selectWorkedPredicate,
    selectDaysNeedingTimes,
    selectDatedPayments,
  ],
  (today, rates, ledger, days, daysByProductionId, isWorked, daysNeedingTimes, payments) => ({
    today,
    rates,
    ledger,
    days,
    daysByProductionId,
    isWorked,
    daysNeedingTimes: new Set(daysNeedingTimes),
    payments,
  }),
);

function listProductions(days) {
  return [...new Set(days.map(({ production }) => production))];
}

/** Returns the ReviewItems of unpaid days, and of the last 12 months' payments and their days. */
export const listCurrentReviewItems = lruMemoize((context) => {
  const isRecent = (payment) => isRecentPayment(payment, context.today);
  const days = context.days.filter((day) => !isPaidDay(day) || isRecent(day.payments.at(-1)));
  const checks = context.payments.filter(isRecent).map(context.ledger.getCheck);
  return listReviewItems({ days, checks, productions: listProductions(days) }, context);
});

export function selectReviewItems(state, clock) {
  return listCurrentReviewItems(selectReviewContext(state, clock));
}

/** Returns the ReceivedCheck of `payment`, and the recent ones that share its production. */
function listRelatedChecks(payment, { ledger, payments, daysByProductionId, today }) {
  const productionId = ledger.getCheck(payment).production?.id ?? null;
  const dayPayments = (daysByProductionId.get(productionId) ?? []).flatMap((day) => day.payments);
  const otherPayments = [
    ...dayPayments,
    ...payments.filter((other) => other.productionId === productionId),
  ].filter((other) => isRecentPayment(other, today));
  return [...new Set([payment, ...otherPayments])].map(ledger.getCheck);
}

/** Returns a new list of the ReviewItems of the saved shoots and payment with these ids, however old. */
export function listRecordReviewItems(context, { shootIds = [], paymentId }) {
  const payment = context.payments.find(({ id }) => id === paymentId);
  const checks = payment ? listRelatedChecks(payment, context) : [];
  const days = context.ledger.listDays(shootIds);
  return listReviewItems({ days, checks, productions: listProductions(days) }, context).filter(
    (item) => item.payment === null || item.payment === payment || item.otherPayment === payment,
  );
}
