import { collectPaidShootIds } from './matching';
import { sumBy } from '../../collections';
import { getDayPay } from '../../pay/dayPay';
import { groupWeeklyPeriods } from '../../pay/weeklyPeriods';
import { allocatePayment } from '../../payments/allocation';
import { isWorkedShoot } from '../../shoots/shootStatus';
import { compareShoots } from '../../times/shootOrder';

/** Totals a Plan's records. `grossCents` excludes holds and includes income without a day. */
export async function summarizeRecords(records, { account, clock, mapInChunks }) {
  const { shoots, paychecks, payments, wardrobeItems = [] } = records;
  const paychecksById = new Map(paychecks.map((paycheck) => [paycheck.id, paycheck]));
  const fittingShootIds = new Set(
    wardrobeItems.filter((item) => item.fitting).map((item) => item.shootId),
  );
  const periodsByShootId = groupWeeklyPeriods(
    shoots.filter((shoot) => shoot.rateUnit === 'weekly').sort(compareShoots),
  );
  const paidShootIds = collectPaidShootIds([...Object.values(account.payments), ...payments]);

  function getStatus(shoot) {
    if (paidShootIds.has(shoot.id)) {
      return 'paid';
    }
    return isWorkedShoot(shoot, clock) ? 'owed' : 'booked';
  }

  const days = await mapInChunks(
    shoots.filter((shoot) => !shoot.isTentative),
    (shoot) => {
      const { grossCents } = getDayPay({
        shoot,
        paycheck: paychecksById.get(shoot.id),
        hasFitting: fittingShootIds.has(shoot.id),
        periodShoots: periodsByShootId.get(shoot.id),
      });
      return { grossCents, status: getStatus(shoot) };
    },
  );
  const sumGrossCents = (status) =>
    sumBy(days, (day) => (day.status === status ? day.grossCents : 0));
  const income = payments.filter(
    ({ receivedDate, shootIds }) => receivedDate && shootIds.length === 0,
  );
  const incomeCents = sumBy(income, (payment) => allocatePayment(payment, []).grossCents);
  const dates = [
    ...shoots.map(({ date }) => date),
    ...income.map(({ receivedDate }) => receivedDate),
  ].sort();

  return {
    dayCount: shoots.length,
    paymentCount: payments.length,
    grossCents: sumBy(days, (day) => day.grossCents) + incomeCents,
    paidCents: sumGrossCents('paid') + incomeCents,
    owedCents: sumGrossCents('owed'),
    bookedCents: sumGrossCents('booked'),
    startDate: dates[0] ?? null,
    endDate: dates.at(-1) ?? null,
  };
}
