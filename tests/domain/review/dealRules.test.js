import { buildUnionShoots, createReviewClient } from './daySupport';
import { createTestId } from '../../support/factories';

const COMMERCIAL = { contractType: 'sag_aftra_commercial', rateCents: 85520 };

async function listAmounts(days, startDate) {
  return (await createReviewClient(buildUnionShoots(days, startDate))).listAmounts();
}

describe('weekly rest', () => {
  /** Returns a week that ends with a Friday wrap at `wrapTime` on Saturday, and the next Monday. */
  function buildWeeks(wrapTime, mondayFields, dayCount = 5) {
    const friday = { callTime: '21:00', wrapTime, wrapsNextDay: true };
    const week = [...Array(dayCount - 1).fill({}), friday];
    return [
      ...buildUnionShoots(week, dayCount === 5 ? '2026-12-07' : '2026-12-08'),
      ...buildUnionShoots([mondayFields], '2026-12-14'),
    ];
  }

  test.each([
    { wrapTime: '01:01', callTime: '07:00', expected: [['forced_call', 90000]] },
    { wrapTime: '01:00', callTime: '07:00', expected: [] },
    { wrapTime: '00:00', callTime: '06:00', expected: [] },
    { wrapTime: '00:00', callTime: '05:59', expected: [['forced_call', 90000]] },
  ])(
    'from Saturday $wrapTime to Monday $callTime gives $expected',
    async ({ wrapTime, callTime, expected }) => {
      const client = await createReviewClient(buildWeeks(wrapTime, { callTime }));

      expect(client.listAmounts()).toEqual(expected);
    },
  );

  test('is not asked about after four days', async () => {
    const client = await createReviewClient(buildWeeks('03:00', {}, 4));

    expect(client.listAmounts()).toEqual([]);
  });

  test('names the weekly minimum, and supports the forced call that it adds', async () => {
    const client = await createReviewClient(buildWeeks('03:00', {}));
    expect(client.getReason()).toBe(
      'You had 52 hours’ rest after your week ended on Friday. The contract asks for 54 between weeks.',
    );

    await client.fixItem();

    expect(client.listAmounts()).toEqual([]);
  });

  test('questions a forced call once the rest is long enough', async () => {
    const client = await createReviewClient(buildWeeks('00:30', { isForcedCall: true }));

    expect(client.getReason()).toBe(
      'You now have 54.5 hours’ rest after Friday’s wrap. A forced call is under 54.',
    );
  });
});

describe('consecutive employment', () => {
  const buildOctoberDays = (dayNumbers, fields) =>
    dayNumbers.map((number) => ({ date: `2026-10-${number}`, ...fields }));
  const WORK_DAYS = ['07', '08', '09', '14', '15'];

  test('asks about $2,566 for October 12 and 13, and adds them as paid days off', async () => {
    const client = await createReviewClient(buildUnionShoots(buildOctoberDays(WORK_DAYS)));
    expect(client.listItems()).toMatchObject([
      { dates: ['2026-10-12', '2026-10-13'], amountCents: 256600 },
    ]);

    await client.fixItem();

    expect(client.getGrossCents()).toBe(7 * 128300);
    expect(client.listAmounts()).toEqual([]);
  });

  test('stays answered when the production gets another gap', async () => {
    const shoots = buildUnionShoots(buildOctoberDays(WORK_DAYS));
    const client = await createReviewClient(shoots);
    await client.dismissItem();

    await client.actions.updateShoot(shoots[2].id, { date: '2026-10-06' });
    await client.actions.updateShoot(shoots[4].id, { date: '2026-10-22' });

    expect(client.listAmounts()).toEqual([]);
  });

  test.each([
    { dayNumbers: ['07', '21'], expected: [['consecutive_employment', 9 * 128300]] },
    { dayNumbers: ['07', '22'], expected: [] },
    { dayNumbers: ['09', '12'], expected: [] },
  ])('gives $expected for October $dayNumbers', async ({ dayNumbers, expected }) => {
    expect(await listAmounts(buildOctoberDays(dayNumbers))).toEqual(expected);
  });

  test.each([
    COMMERCIAL,
    { contractType: 'sag_aftra_low_budget' },
    { contractType: 'non_union' },
    { roleType: 'background' },
    { rateUnit: 'flat' },
  ])('is not asked about for %j', async (fields) => {
    expect(await listAmounts(buildOctoberDays(WORK_DAYS, fields))).toEqual([]);
  });
});

describe('a commercial', () => {
  test.each([
    { date: '2026-11-26', expected: [['holiday', 85520]] },
    { date: '2026-11-27', expected: [] },
    { date: '2026-04-03', expected: [] },
  ])('on $date gives $expected', async ({ date, expected }) => {
    expect(await listAmounts([{ ...COMMERCIAL, date }])).toEqual(expected);
  });

  test('has no sixth or seventh day', async () => {
    expect(await listAmounts(Array(7).fill(COMMERCIAL), '2026-12-02')).toEqual([]);
  });

  test('questions a sixth day that another contract set', async () => {
    const client = await createReviewClient(
      buildUnionShoots([{ ...COMMERCIAL, dayType: 'sixth_day' }]),
    );

    expect(client.getReason()).toBe('This contract pays no extra for a sixth or seventh day.');
  });
});

describe('a three-day period of one day', () => {
  test('is offered paid days off that complete the rate to the cent', async () => {
    const client = await createReviewClient(
      buildUnionShoots([{ rateUnit: 'three_day', rateCents: 350000 }]),
    );
    expect(client.listAmounts()).toEqual([['short_week', 233333]]);

    await client.fixItem();

    expect(client.getGrossCents()).toBe(350000);
  });
});

describe('a fee for the whole job', () => {
  const SHARE = {
    contractType: 'non_union',
    rateUnit: 'flat',
    rateCents: 150000,
    jobFeeId: createTestId(),
    jobFeeCents: 450000,
  };

  test.each([
    { name: 'deleted', edit: (actions, id) => actions.deleteShoot(id), expected: 150000 },
    { name: 'canceled', edit: (actions, id) => actions.cancelShoot(id), expected: 150000 },
    {
      name: 'repriced',
      edit: (actions, id) => actions.updateShoot(id, { rateCents: 160000 }),
      expected: -10000,
    },
  ])('is divided again on request after a day is $name', async ({ edit, expected }) => {
    const shoots = buildUnionShoots([SHARE, SHARE, SHARE]);
    const client = await createReviewClient(shoots);
    expect(client.listAmounts()).toEqual([]);

    await edit(client.actions, shoots[0].id);
    expect(client.listAmounts()).toEqual([['job_fee', expected]]);
    await client.fixItem();

    expect(client.getGrossCents()).toBe(450000);
    expect(client.listAmounts()).toEqual([]);
  });
});
