import { getDayPay } from '../../src/domain/pay/dayPay';
import { selectDay } from '../../src/store/selectors';

/**
 * Books a day without times at `rateCents` under each contract and role of the client's cached
 * rates. Resolves with each day's gross in cents.
 */
export async function bookDayPerRateRow({ store, actions, services }, rateCents) {
  const grossCents = [];
  for (const { contractType, roleType } of store.getState().rates.rateTable) {
    const [shoot] = await actions.bookDays(services.createId(), {
      dates: ['2027-03-02'],
      production: { title: `${contractType} ${roleType}` },
      contractType,
      roleType,
      timeZone: 'America/Los_Angeles',
      rateCents,
      rateUnit: 'daily',
    });
    grossCents.push(getDayPay(selectDay(store.getState(), shoot.id)).grossCents);
  }
  return grossCents;
}
