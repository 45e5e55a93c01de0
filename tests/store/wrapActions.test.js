import { getDayPay } from '../../src/domain/pay/dayPay';
import { selectDay, selectOpenClockDays, selectReviewItems } from '../../src/store/selectors';
import { createTestClient } from '../support/createTestClient';
import { buildMealBreak, buildProduction, buildShoot } from '../support/factories';

const DATE = '2027-01-12';
const NEXT_DATE = '2027-01-13';
const PRODUCTION = buildProduction();
const STAND_IN = {
  roleType: 'stand_in',
  contractType: 'sag_aftra',
  rateCents: 27000,
  callTime: '06:48',
};
const NIGHT = { callTime: '18:00', mealBreaks: [buildMealBreak('00:00', '00:30')] };
const PLANNED_TIMES = {
  wrapTime: '19:00',
  isWrapPlanned: true,
  mealBreaks: [buildMealBreak('13:00', '13:30', { isPlanned: true })],
};

/** Creates a client with a shoot for each of `shootFields`. Its functions act on the first one. */
async function createClientOnSet(...shootFields) {
  const shoots = shootFields.map((fields) =>
    buildShoot({ productionId: PRODUCTION.id, date: DATE, ...fields }),
  );
  const client = await createTestClient({ records: { productions: [PRODUCTION], shoots } });
  const [{ id }] = shoots;
  const getDay = () => selectDay(client.store.getState(), id);
  function setTime(clockTime, today = DATE) {
    const now = Date.parse(`${today}T${clockTime}-08:00`);
    jest.setSystemTime(now);
    return { today, now };
  }
  function tap(name, clockTime, date) {
    setTime(clockTime, date);
    return client.actions.applyClockTap(id, name);
  }
  return {
    ...client,
    id,
    shoots,
    setTime,
    tap,
    getShoot: () => getDay().shoot,
    getPay: () => getDayPay(getDay()),
  };
}

describe('a stand-in who taps Wrap 13 hours after call, without a meal', () => {
  async function wrapStandIn() {
    const client = await createClientOnSet(STAND_IN);
    await client.tap('wrapShoot', '19:48');
    const clock = client.setTime('19:50');
    const findItem = () =>
      selectReviewItems(client.store.getState(), clock).find(
        ({ ruleId }) => ruleId === 'unanswered_meal',
      );
    return { ...client, findItem };
  }

  test('has an estimate without the penalties', async () => {
    const { getPay } = await wrapStandIn();

    expect(getPay()).toMatchObject({ basis: 'meal_unanswered', grossCents: 57375 });
  });

  test('has a review item for the $167.50 of penalties', async () => {
    const { findItem } = await wrapStandIn();

    expect(findItem()).toMatchObject({ amountCents: 16750 });
  });

  test.each([
    { answer: 'no meal', fixIndex: 0, grossCents: 74125 },
    { answer: 'the offered meal', fixIndex: 1, grossCents: 50625 },
  ])('earns $grossCents cents after answering $answer', async ({ fixIndex, grossCents }) => {
    const { actions, findItem, getPay } = await wrapStandIn();

    await actions.answerReviewItem(findItem(), { today: DATE, fixIndex });

    expect(getPay()).toMatchObject({ basis: 'actual', grossCents });
  });

  test('keeps the question after saving the paycheck', async () => {
    const { actions, id, getPay } = await wrapStandIn();

    await actions.savePaycheck(id);

    expect(getPay().basis).toBe('meal_unanswered');
  });

  test('keeps the question after correcting the wrap', async () => {
    const { actions, id, getPay } = await wrapStandIn();

    await actions.updateShoot(id, { wrapTime: '19:30' });

    expect(getPay().basis).toBe('meal_unanswered');
  });

  test('answers the question by typing a meal', async () => {
    const { actions, id, getPay } = await wrapStandIn();

    await actions.updateShoot(id, { mealBreaks: [buildMealBreak('14:00', '14:30')] });

    expect(getPay().basis).toBe('actual');
  });

  test('changes nothing with a second tap', async () => {
    const { tap, getShoot } = await wrapStandIn();

    expect(await tap('wrapShoot', '20:00')).toEqual({ errorCode: 'already_wrapped' });
    expect(getShoot().wrapTime).toBe('19:48');
  });
});

describe('"No meal" for the first of two mealless intervals', () => {
  async function answerFirstInterval() {
    const client = await createClientOnSet({
      ...STAND_IN,
      mealBreaks: [buildMealBreak('13:48', '14:18')],
    });
    await client.tap('wrapShoot', '21:18');
    await client.actions.saveWrapTimes(client.id, {}, [0]);
    const listItems = () =>
      selectReviewItems(client.store.getState(), client.setTime('21:20')).filter(
        ({ ruleId }) => ruleId === 'unanswered_meal',
      );
    return { ...client, listItems };
  }

  test('leaves only the second interval to answer', async () => {
    const { listItems } = await answerFirstInterval();

    expect(listItems()).toMatchObject([
      { facts: { intervals: [{ startMinute: 450, endMinute: 870 }] } },
    ]);
  });

  test('makes the pay actual once the second is answered', async () => {
    const { actions, listItems, getPay } = await answerFirstInterval();

    await actions.answerReviewItem(listItems()[0], { today: DATE, fixIndex: 0 });

    expect(getPay().basis).toBe('actual');
  });

  test('can be taken back', async () => {
    const { actions, id, listItems } = await answerFirstInterval();

    await actions.saveWrapTimes(id, {}, []);

    expect(listItems()[0].facts.intervals).toHaveLength(2);
  });
});

test('a typed wrap without a meal keeps its penalties', async () => {
  const { actions, id, setTime, getPay } = await createClientOnSet(STAND_IN);
  setTime('20:00');

  await actions.updateShoot(id, { wrapTime: '19:48' });

  expect(getPay()).toMatchObject({ basis: 'actual', grossCents: 74125 });
});

test('undoWrap restores the planned meal and wrap', async () => {
  const { tap, getShoot } = await createClientOnSet(PLANNED_TIMES);
  await tap('wrapShoot', '15:00');

  await tap('undoWrap', '15:01');

  expect(getShoot()).toMatchObject({ ...PLANNED_TIMES, isMealUnanswered: false });
});

test('savePaycheck at 9 AM leaves a planned day to end at $1,860.00', async () => {
  const { actions, id, setTime, tap, getPay } = await createClientOnSet(PLANNED_TIMES);
  setTime('09:00');
  await actions.savePaycheck(id);

  await tap('startMeal', '14:10');
  await tap('endMeal', '14:40');
  await tap('wrapShoot', '19:30');
  await actions.saveWrapTimes(id, {}, [0]);

  expect(getPay().grossCents).toBe(186000);
});

describe('a night shoot without a wrap, on the next afternoon', () => {
  test('refuses a Wrap tap', async () => {
    const { tap, getShoot } = await createClientOnSet(NIGHT);

    expect(await tap('wrapShoot', '14:00', NEXT_DATE)).toEqual({
      errorCode: 'still_on_set_unanswered',
    });
    expect(getShoot().wrapTime).toBeNull();
  });

  test('accepts a Wrap tap after the actor confirms being on set', async () => {
    const { tap, getShoot } = await createClientOnSet(NIGHT);
    await tap('confirmStillOnSet', '13:00', NEXT_DATE);

    await tap('wrapShoot', '14:00', NEXT_DATE);

    expect(getShoot()).toMatchObject({ wrapTime: '14:00', wrapsNextDay: true });
  });

  test.each([
    { state: 'counting down', callTime: '20:00' },
    { state: 'running', callTime: '13:00' },
  ])('is listed below today’s clock that is $state', async ({ callTime }) => {
    const { store, setTime } = await createClientOnSet(NIGHT, { date: NEXT_DATE, callTime });

    const days = selectOpenClockDays(store.getState(), setTime('14:00', NEXT_DATE));

    expect(days.map(({ shoot }) => shoot.date)).toEqual([NEXT_DATE, DATE]);
  });
});

describe('saveNextCall', () => {
  const listNextShoots = ({ listRecords }) =>
    listRecords('shoots').filter(({ date }) => date === NEXT_DATE);

  test('books the date once, with the terms of the wrapped day', async () => {
    const client = await createClientOnSet({ ...STAND_IN, wrapTime: '12:00' });

    await client.actions.saveNextCall(client.id, { date: NEXT_DATE, callTime: '08:00' });
    await client.actions.saveNextCall(client.id, { date: NEXT_DATE, callTime: '08:30' });

    expect(listNextShoots(client)).toMatchObject([
      { ...STAND_IN, callTime: '08:30', wrapTime: null },
    ]);
  });

  test('keeps the budget tier of the wrapped day', async () => {
    const terms = {
      roleType: 'principal',
      contractType: 'sag_aftra_low_budget',
      budgetTierPct: 20,
    };
    const client = await createClientOnSet({ ...terms, wrapTime: '12:00' });

    await client.actions.saveNextCall(client.id, { date: NEXT_DATE, callTime: '08:00' });

    expect(listNextShoots(client)).toMatchObject([
      { ...terms, payRules: { mealPenaltyStepsCents: [2500] } },
    ]);
  });

  test('asks about a fee for the whole job that the added day exceeds', async () => {
    const fee = { rateUnit: 'flat', rateCents: 90000, jobFeeCents: 90000, jobFeeId: PRODUCTION.id };
    const client = await createClientOnSet({ ...fee, wrapTime: '12:00' });
    const clock = client.setTime('13:00');

    await client.actions.saveNextCall(client.id, { date: NEXT_DATE, callTime: '08:00' });

    expect(selectReviewItems(client.store.getState(), clock)).toMatchObject([
      { ruleId: 'job_fee', facts: { jobFeeCents: 90000, totalCents: 180000 } },
    ]);
  });

  test('books a hold on that date instead of adding a day', async () => {
    const client = await createClientOnSet(STAND_IN, {
      date: NEXT_DATE,
      callTime: null,
      isTentative: true,
    });

    await client.actions.saveNextCall(client.id, { date: NEXT_DATE, callTime: '08:00' });

    expect(listNextShoots(client)).toMatchObject([
      { id: client.shoots[1].id, callTime: '08:00', isTentative: false },
    ]);
  });
});
