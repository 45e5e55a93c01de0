import { buildUnionShoots, createReviewClient, LATE_WRAP } from './daySupport';
import { buildWeeklyShoots } from '../pay/support';

const HOLIDAY = { date: '2027-01-18' };

async function listAmounts(shoots, paychecks) {
  return (await createReviewClient(shoots, { paychecks })).listAmounts();
}

function overrideBase(amountCents) {
  return { 0: { lineOverrides: [{ id: 'base', amountCents }] } };
}

describe('findMissingPay', () => {
  test.each([
    {
      days: [LATE_WRAP, {}],
      expected: ['forced_call', 90000],
      reason: 'You had 7.5 hours’ rest after Monday’s wrap. The contract asks for 12.',
    },
    { days: Array(6).fill({}), expected: ['sixth_day', 64150], reason: '6 days in a row' },
    {
      days: [...Array(5).fill({}), { dayType: 'sixth_day' }, {}],
      expected: ['seventh_day', 128300],
      reason: '7 days in a row',
    },
    { days: [HOLIDAY], expected: ['holiday', 128300], reason: 'as Martin Luther King Day' },
    {
      days: [{ rateCents: 124600 }],
      expected: ['below_scale', 3700],
      reason: 'Your rate is $1,246 a day. Scale for this date is at least $1,283.',
    },
  ])('finds $expected, and its fix adds that amount', async ({ days, expected, reason }) => {
    const client = await createReviewClient(buildUnionShoots(days));
    const grossCents = client.getGrossCents();
    expect(client.listAmounts()).toEqual([expected]);
    expect(client.getReason()).toContain(reason);

    await client.fixItem();

    expect(client.getGrossCents()).toBe(grossCents + expected[1]);
    expect(client.listAmounts()).toEqual([]);
  });

  test.each([
    { name: 'exactly 12 hours of rest', days: [{ wrapTime: '19:00' }, {}] },
    {
      name: 'a short rest after a planned wrap',
      days: [{ ...LATE_WRAP, isWrapPlanned: true }, {}],
    },
    {
      name: 'a short rest after a canceled day',
      days: [{ ...LATE_WRAP, isCanceled: true, cancellationPayPct: 100 }, {}],
    },
    { name: "background's short rest", days: [LATE_WRAP, { roleType: 'background' }] },
    { name: 'six days with a paid day off', days: [{}, {}, { workType: 'idle' }, {}, {}, {}] },
    {
      name: 'an eighth day',
      days: [...Array(5).fill({}), { dayType: 'sixth_day' }, { dayType: 'seventh_day' }, {}],
    },
    { name: 'a holiday under Standard rules', days: [{ ...HOLIDAY, contractType: 'standard' }] },
    { name: 'a flat fee below scale', days: [{ rateUnit: 'flat', rateCents: 10000 }] },
    { name: 'a holiday with invalid times', days: [{ ...HOLIDAY, wrapTime: '06:00' }] },
    { name: 'a future holiday', days: [{ date: '2027-02-15' }] },
  ])('finds nothing for $name', async ({ days }) => {
    expect(await listAmounts(buildUnionShoots(days))).toEqual([]);
  });

  test('counts the rest in elapsed time when the clocks go forward', async () => {
    const shoots = buildUnionShoots([{ wrapTime: '19:00' }, {}], '2026-03-07');

    expect((await createReviewClient(shoots)).getReason()).toContain('11 hours’ rest');
  });

  test('asks about the sixth day only after the holiday on its date is answered', async () => {
    const client = await createReviewClient(buildUnionShoots(Array(6).fill({}), '2027-01-13'));
    expect(client.listAmounts()).toEqual([['holiday', 128300]]);

    await client.dismissItem();

    expect(client.listAmounts()).toEqual([['sixth_day', 64150]]);
  });

  test('keeps a format 2 dismissal answered, and asks the other questions', async () => {
    const shoots = buildUnionShoots([LATE_WRAP, { rateCents: 124600 }]);

    const amounts = await listAmounts(shoots, { 1: { dismissedSuggestions: ['forced_call'] } });

    expect(amounts).toEqual([['below_scale', 3700]]);
  });
});

describe('findMissingPay with an overridden Day rate line', () => {
  test.each([
    { day: HOLIDAY, overrideCents: 130000, item: ['holiday', 126600], grossCents: 256600 },
    {
      day: { rateCents: 124600 },
      overrideCents: 125000,
      item: ['below_scale', 3300],
      grossCents: 128300,
    },
  ])(
    'finds $item, and its fix replaces the override',
    async ({ day, overrideCents, ...expected }) => {
      const paychecks = overrideBase(overrideCents);
      const client = await createReviewClient(buildUnionShoots([day]), { paychecks });
      expect(client.listAmounts()).toEqual([expected.item]);
      expect(client.getReason()).toMatch(/This replaces the \$1,\d{3} you typed\.$/);

      await client.fixItem();

      expect(client.getGrossCents()).toBe(expected.grossCents);
    },
  );

  test('finds nothing if the override already exceeds the holiday pay', async () => {
    expect(await listAmounts(buildUnionShoots([HOLIDAY]), overrideBase(300000))).toEqual([]);
  });
});

describe('findMissingPay on a weekly rate', () => {
  test('finds the sixth day of a $4,456 week, which lowers $2,258.38 to $1,336.80', async () => {
    const day = { roleType: 'principal', rateCents: 445600, wrapTime: '17:00' };
    const client = await createReviewClient(buildWeeklyShoots(Array(6).fill(day)));
    expect(client.listAmounts()).toEqual([['sixth_day', -92158]]);

    await client.fixItem();

    // The first five days pay the rate and their 45th hour, $151.91.
    expect(client.getGrossCents()).toBe(445600 + 15191 + 133680);
  });

  test('fills a short period with paid days off on its free weekdays', async () => {
    const client = await createReviewClient(buildWeeklyShoots([{}, {}, { date: '2027-01-08' }]));
    expect(client.listAmounts()).toEqual([['short_week', 191400]]);

    await client.fixItem();

    const idleShoots = client.listRecords('shoots').filter(({ workType }) => workType === 'idle');
    expect(idleShoots.map(({ date }) => date)).toEqual(['2027-01-06', '2027-01-07']);
  });

  test('counts a day that was canceled with pay toward the five', async () => {
    const canceledDay = { isCanceled: true, cancellationPayPct: 100 };

    expect(await listAmounts(buildWeeklyShoots([{}, {}, canceledDay, {}, {}]))).toEqual([]);
  });

  test('keeps a format 2 dismissal on any day of a short period answered', async () => {
    const paychecks = { 1: { dismissedSuggestions: ['short_week'] } };

    expect(await listAmounts(buildWeeklyShoots([{}, {}]), paychecks)).toEqual([]);
  });

  test('asks about scale once for the whole period', async () => {
    const shoots = buildWeeklyShoots(Array(5).fill({ rateCents: 464600, wrapTime: '15:00' }));

    expect(await listAmounts(shoots)).toEqual([['below_scale', 13900]]);
  });
});
