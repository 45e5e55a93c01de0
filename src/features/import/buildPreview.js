import { sumBy } from '../../domain/collections';
import { countUpdates } from '../../domain/import/plan/planUpdates';
import { createChunkedMapper, planImport } from '../../domain/import/planImport';
import { getDayPay } from '../../domain/pay/dayPay';
import { isPaidDay, isShortCheck } from '../../domain/payments/checkStatus';
import { isWorkedShoot } from '../../domain/shoots/shootStatus';
import { selectDaysById, selectLedger } from '../../store/selectors';

/** Returns the state of `account` after `plan` is written. */
function applyPlan(account, { records, updates }) {
  const state = { ...account };
  for (const [collection, newRecords] of Object.entries(records)) {
    state[collection] = { ...account[collection] };
    newRecords.forEach((record) => (state[collection][record.id] = record));
  }
  for (const { collection, id, changes } of updates) {
    state[collection][id] = { ...state[collection][id], ...changes };
  }
  return state;
}

/**
 * Totals a Plan's new records with the ledger that Payments and Earnings will read. `grossCents` is
 * the pay of the days, without holds, plus income without a day. `lapsedCents` is the shortfall of
 * checks that are too old to count as owed.
 */
async function summarizePlan(plan, { account, clock, mapInChunks }) {
  const { shoots, payments } = plan.records;
  const state = applyPlan(account, plan);
  const daysById = selectDaysById(state);
  const days = await mapInChunks(
    shoots.filter((shoot) => !shoot.isTentative),
    (shoot) => {
      const day = daysById.get(shoot.id);
      const unpaidStatus = isWorkedShoot(shoot, clock) ? 'owed' : 'booked';
      return { ...getDayPay(day), status: isPaidDay(day) ? 'paid' : unpaidStatus };
    },
  );
  const checks = await mapInChunks(
    payments.filter(({ receivedDate }) => receivedDate),
    selectLedger(state).getCheck,
  );
  const sumGross = (items) => sumBy(items, ({ grossCents }) => grossCents);
  const sumStatus = (status) => sumGross(days.filter((day) => day.status === status));
  const sumShortfalls = (items) => sumBy(items, ({ shortfallCents }) => shortfallCents);
  const shortCents = sumShortfalls(checks.filter((check) => isShortCheck(check, clock.today)));
  const income = checks.filter((check) => check.days.length === 0);
  const dates = [
    ...shoots.map(({ date }) => date),
    ...income.map(({ payment }) => payment.receivedDate),
  ].sort();

  return {
    dayCount: shoots.length,
    paymentCount: payments.length,
    updateCount: countUpdates(plan.updates),
    grossCents: sumGross(days) + sumGross(income),
    paidCents: sumGross(checks),
    receivedCents: sumBy(checks, (check) => check.receivedCents),
    isReceivedEstimated: checks.some((check) => check.isReceivedEstimated),
    owedCents: sumStatus('owed') + shortCents,
    lapsedCents: sumShortfalls(checks) - shortCents,
    bookedCents: sumStatus('booked'),
    startDate: dates[0] ?? null,
    endDate: dates.at(-1) ?? null,
  };
}

/**
 * Resolves with the Plan of a result of `readImportFile`, and its totals. It writes nothing.
 * @param {object} options.account The result of `getImportAccount`.
 * @param {(fraction: number) => ?Promise} [options.reportProgress] Awaited before each chunk of work.
 */
export async function buildPreview(file, config, { account, clock, reportProgress = () => {} }) {
  const options = {
    account: { ...account, daysById: selectDaysById(account) },
    clock,
    mapInChunks: createChunkedMapper(reportProgress),
  };
  const plan = await planImport(file, config, options);
  return { ...plan, ...(await summarizePlan(plan, options)) };
}
