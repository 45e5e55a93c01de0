import { buildMessage } from './buildMessage';
import { planBookingUpdate } from '../../../src/domain/shoots/bookingUpdate';
import { buildDay } from '../../support/factories';
import { RATES } from '../../support/rates';

const TODAY = '2027-01-19';
const TOMORROW = '2027-01-20';
const NEW_CALL = { dates: [TOMORROW], callTime: '06:30' };

function buildBookedDay(shoot, title = 'Night Desk') {
  return buildDay({
    shoot: {
      date: TOMORROW,
      callTime: '07:00',
      notes: 'See you there',
      productionId: title,
      ...shoot,
    },
    production: { title },
  });
}

function planUpdate(fields, days = [buildBookedDay()]) {
  return planBookingUpdate(buildMessage(fields), { days, rates: RATES, today: TODAY });
}

describe('planBookingUpdate', () => {
  test.each([
    { name: 'its title and date', fields: { ...NEW_CALL, title: 'night desk' } },
    { name: 'only its date', fields: NEW_CALL },
    { name: 'only the call', fields: { callTime: '06:30' } },
  ])('moves the call of tomorrow’s shoot for a message with $name', ({ fields }) => {
    expect(planUpdate(fields).updates[0].changes).toEqual({ callTime: '06:30' });
  });

  test.each([
    { name: 'another title', fields: { ...NEW_CALL, title: 'Paper Moons' } },
    { name: 'an availability check without a title', fields: { ...NEW_CALL, isTentative: true } },
    { name: 'a canceled day', fields: NEW_CALL, days: [buildBookedDay({ isCanceled: true })] },
    {
      name: 'no title on a date with two productions',
      fields: NEW_CALL,
      days: [buildBookedDay(), buildBookedDay({}, 'Paper Moons')],
    },
  ])('returns null for $name', ({ fields, days }) => {
    expect(planUpdate(fields, days)).toBeNull();
  });

  test('books a hold', () => {
    const plan = planUpdate({ dates: [TOMORROW] }, [buildBookedDay({ isTentative: true })]);

    expect(plan.updates[0].changes).toEqual({ isTentative: false });
  });

  test('keeps the notes of the day before the message', () => {
    const plan = planUpdate({ dates: [TOMORROW] }, [buildBookedDay({ notes: 'Gate 3' })]);

    expect(plan.updates[0].changes).toEqual({ notes: 'Gate 3\n\nSee you there' });
  });

  test('changes union rules together with a non-union quote', () => {
    const quote = { rateCents: 18700, rateUnit: 'daily', guaranteedHours: 10 };

    const plan = planUpdate({ dates: [TOMORROW], ...quote }, [
      buildBookedDay({ contractType: 'sag_aftra' }),
    ]);

    expect(plan.updates[0].changes).toEqual({
      rateCents: 18700,
      guaranteedHours: 10,
      contractType: 'non_union',
    });
  });

  test('keeps a day’s share of the job fee that the message repeats', () => {
    const day = buildBookedDay({ rateUnit: 'flat', rateCents: 30000, jobFeeCents: 90000 });

    const plan = planUpdate({ dates: [TOMORROW], rateCents: 90000, rateUnit: 'flat' }, [day]);

    expect(plan.updates[0].changes).toEqual({});
  });

  test('removes the pin of a replaced address', () => {
    const day = buildBookedDay({ locationLabel: 'Oxnard', lat: 34.17, lng: -119.11 });

    const plan = planUpdate({ dates: [TOMORROW], address: '88 Tannery Wharf' }, [day]);

    expect(plan.updates[0].changes).toEqual({
      locationLabel: '88 Tannery Wharf',
      lat: null,
      lng: null,
    });
  });

  test('adds the other dates with the same rate and no call', () => {
    const plan = planUpdate({ ...NEW_CALL, dates: [TOMORROW, '2027-01-21'] });

    expect(plan.addedShoots).toMatchObject([
      { date: '2027-01-21', callTime: null, rateCents: 100000 },
    ]);
  });

  test('reports a call that leaves a meal outside the day', () => {
    const mealBreaks = [{ id: 'meal', start: '13:00', end: '13:30' }];
    const day = buildBookedDay({ wrapTime: '19:00', mealBreaks });

    expect(planUpdate({ ...NEW_CALL, callTime: '15:00' }, [day]).hasInvalidTimes).toBe(true);
  });
});
