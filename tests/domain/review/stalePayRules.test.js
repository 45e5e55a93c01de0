import { buildUnionShoots, createReviewClient, LATE_WRAP } from './daySupport';

const FORCED_CALL = [LATE_WRAP, { isForcedCall: true }];
const SIX_DAYS = [...Array(5).fill({}), { dayType: 'sixth_day' }];
const HOLIDAY = [{ date: '2027-01-18', dayType: 'holiday' }];

describe('a forced call or day type after a correction', () => {
  test.each([
    {
      days: FORCED_CALL,
      correct: (actions, [{ id }]) => actions.updateShoot(id, { wrapTime: '11:30' }),
      expected: ['stale_forced_call', -90000],
      reason: 'You now have 19.5 hours’ rest after Monday’s wrap. A forced call is under 12.',
    },
    {
      days: FORCED_CALL,
      correct: (actions, [{ id }]) => actions.cancelShoot(id),
      expected: ['stale_forced_call', -90000],
      reason: 'Monday was canceled, so you had your rest before this call.',
    },
    {
      days: FORCED_CALL,
      correct: (actions, [{ id }]) => actions.deleteShoot(id),
      expected: ['stale_forced_call', -90000],
      reason: 'You have no shoot on Monday, so you had your rest before this call.',
    },
    {
      // Low budget has no consecutive employment, which would also ask about Wednesday.
      days: SIX_DAYS.map((fields) => ({ ...fields, contractType: 'sag_aftra_low_budget' })),
      correct: (actions, shoots) => actions.cancelShoot(shoots[2].id),
      expected: ['stale_day_type', -64150],
      reason: 'Wednesday was canceled, so this is now your fifth day that week.',
    },
    {
      days: SIX_DAYS,
      correct: (actions, [{ id }]) => actions.deleteShoot(id),
      expected: ['stale_day_type', -64150],
      reason: 'You have no work on Monday, so this is now your fifth day that week.',
    },
    {
      days: [...SIX_DAYS.slice(0, 5), { isCanceled: true }, { dayType: 'sixth_day' }],
      correct: async (actions, shoots) => {
        await actions.restoreShoot(shoots[5].id);
        await actions.updateShoot(shoots[5].id, { dayType: 'sixth_day' });
      },
      expected: ['stale_day_type', 64150],
      reason: 'You now have 7 days in a row on this production. It counts as a seventh day.',
    },
    {
      days: HOLIDAY,
      correct: (actions, [{ id }]) => actions.updateShoot(id, { date: '2027-01-15' }),
      expected: ['stale_day_type', -128300],
      reason: 'Jan 15 is not a holiday in the union contract.',
    },
  ])('is questioned: $reason', async ({ days, correct, expected, reason }) => {
    const shoots = buildUnionShoots(days);
    const client = await createReviewClient(shoots);

    await correct(client.actions, shoots);

    expect(client.listAmounts()).toEqual([expected]);
    expect(client.getReason()).toBe(reason);
  });

  test('returns a week of $7,956.50 to $6,415 through its two fixes', async () => {
    const days = [
      {},
      { isForcedCall: true },
      { isCanceled: true },
      {},
      {},
      { dayType: 'sixth_day' },
    ];
    const client = await createReviewClient(buildUnionShoots(days));
    expect(client.getGrossCents()).toBe(795650);

    await client.fixItem('stale_day_type');
    await client.fixItem('stale_forced_call');

    expect(client.getGrossCents()).toBe(641500);
  });

  test('removes the override of a forced call with the forced call', async () => {
    const paychecks = { 0: { lineOverrides: [{ id: 'forced_call', amountCents: 95000 }] } };
    const client = await createReviewClient(buildUnionShoots([{ isForcedCall: true }]), {
      paychecks,
    });

    await client.fixItem();

    expect(client.getGrossCents()).toBe(128300);
  });

  test('is not questioned while the previous wrap is unknown', async () => {
    const shoots = buildUnionShoots([{ wrapTime: null }, { isForcedCall: true }]);

    expect((await createReviewClient(shoots)).listAmounts()).toEqual([]);
  });
});

describe('a forced call and a holiday that the actor sets by hand', () => {
  async function createClientWithManualPay() {
    const client = await createReviewClient(buildUnionShoots([{}]));
    const [shoot] = client.listRecords('shoots');
    const fields = { ...shoot, dayType: 'holiday', isForcedCall: true };
    const shootEdit = { collection: 'shoots', initialRecord: shoot, fields };
    await client.actions.savePaycheck(shoot.id, { shootEdit });
    return { ...client, shoot };
  }

  test('are not questioned', async () => {
    expect((await createClientWithManualPay()).listAmounts()).toEqual([]);
  });

  test('are questioned once the date changes', async () => {
    const { actions, shoot, listAmounts } = await createClientWithManualPay();

    await actions.updateShoot(shoot.id, { date: '2027-01-06' });

    expect(listAmounts()).toEqual([
      ['stale_forced_call', -90000],
      ['stale_day_type', -128300],
    ]);
  });
});

describe('findStaleOverrides', () => {
  const buildOverride = (id) => ({ 0: { lineOverrides: [{ id, amountCents: 130000 }] } });

  test('finds the Day rate override of a shoot that became a fitting', async () => {
    const shoots = buildUnionShoots([{ wrapTime: '09:00' }]);
    const client = await createReviewClient(shoots, { paychecks: buildOverride('base') });
    await client.actions.updateShoot(shoots[0].id, { workType: 'fitting' });
    expect(client.listAmounts()).toEqual([['stale_override', -130000]]);
    expect(client.getReason()).toContain('$1,300 for “Day rate”, but this day is now a fitting');

    await client.fixItem();

    // Two hours at $1,283 ÷ 8.
    expect(client.getGrossCents()).toBe(32075);
  });

  test.each([
    { wrapTime: '12:00', expected: [['stale_override', -130000]] },
    { wrapTime: '17:00', expected: [] },
    { wrapTime: null, expected: [] },
  ])(
    'finds $expected for an overtime override and wrap $wrapTime',
    async ({ wrapTime, expected }) => {
      const paychecks = buildOverride('overtime');

      const client = await createReviewClient(buildUnionShoots([{ wrapTime }]), { paychecks });

      expect(client.listAmounts()).toEqual(expected);
    },
  );
});
