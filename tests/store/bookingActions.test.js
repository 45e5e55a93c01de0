import { createTestClient } from '../support/createTestClient';

const BOOKING = {
  production: { title: 'Night Ferry' },
  dates: ['2027-01-18', '2027-01-20'],
  paidDate: null,
  roleType: 'principal',
  contractType: 'standard',
  timeZone: 'America/Los_Angeles',
  callTime: '08:00',
  wrapTime: '17:00',
  rateCents: 100000,
  rateUnit: 'daily',
};

describe('bookDays', () => {
  test('plans the shared wrap only on the day that is still to come', async () => {
    const { actions } = await createTestClient();

    const shoots = await actions.bookDays('booking', BOOKING);

    expect(shoots.map((shoot) => shoot.isWrapPlanned)).toEqual([false, true]);
  });

  test.each([
    { feeScope: 'job', expected: [50001, 50000] },
    { feeScope: 'day', expected: [100001, 100001] },
  ])(
    'pays $expected for a flat fee of $1,000.01 for the $feeScope',
    async ({ feeScope, expected }) => {
      const { actions } = await createTestClient();

      const shoots = await actions.bookDays('booking', {
        ...BOOKING,
        rateCents: 100001,
        rateUnit: 'flat',
        feeScope,
      });

      expect(shoots.map((shoot) => shoot.rateCents)).toEqual(expected);
    },
  );

  test('adds nothing when it is repeated', async () => {
    const { actions, listRecords } = await createTestClient();
    await actions.bookDays('booking', BOOKING);

    await actions.bookDays('booking', BOOKING);

    expect(listRecords('shoots')).toHaveLength(2);
  });

  test('writes nothing when one date is invalid', async () => {
    const { actions, store } = await createTestClient();

    const save = actions.bookDays('booking', { ...BOOKING, dates: ['2027-01-18', '2101-01-01'] });

    await expect(save).rejects.toThrow('date_out_of_range');
    expect(store.listPendingEntries()).toEqual([]);
  });
});
