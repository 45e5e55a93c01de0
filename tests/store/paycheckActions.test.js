import { createTestClient } from '../support/createTestClient';
import { buildDay, buildMealBreak, buildRecords } from '../support/factories';

const PARKING = { id: 'parking', label: 'Parking', amountCents: 1500 };

async function createClientWithDays(...days) {
  const client = await createTestClient({ records: buildRecords(days) });
  const shootId = days[0].shoot.id;
  const getRecord = (collection, id = shootId) => client.store.getState()[collection][id];
  return { ...client, shootId, getRecord };
}

describe('savePaycheck', () => {
  test('stores no amount or date when the actor changed nothing', async () => {
    const { actions, shootId, getRecord } = await createClientWithDays(
      buildDay({ shoot: { wrapTime: '12:00' } }),
    );

    await actions.savePaycheck(shootId);

    expect(getRecord('paychecks')).toMatchObject({
      lineOverrides: [],
      customLines: [],
      expectedDate: null,
    });
  });

  test('keeps the paycheck fields that it is not given', async () => {
    const { actions, shootId, getRecord } = await createClientWithDays(
      buildDay({ paycheck: { dueDays: 30 } }),
    );

    await actions.savePaycheck(shootId, { paycheckChanges: { customLines: [PARKING] } });

    expect(getRecord('paychecks')).toMatchObject({
      dueDays: 30,
      expectedDate: null,
      customLines: [PARKING],
    });
  });

  test('sets an expected date on each day of the check', async () => {
    const days = [buildDay(), buildDay()];
    const shootIds = days.map(({ shoot }) => shoot.id);
    const { actions, getRecord } = await createClientWithDays(...days);

    await actions.savePaycheck(shootIds[0], {
      checkChanges: { shootIds, expectedDate: '2027-02-01' },
    });

    expect(shootIds.map((id) => getRecord('paychecks', id).expectedDate)).toEqual([
      '2027-02-01',
      '2027-02-01',
    ]);
  });

  test.each([
    { name: 'yesterday', date: '2027-01-18', isPlanned: false },
    { name: 'later today', date: '2027-01-19', isPlanned: true },
    { name: 'tomorrow', date: '2027-01-20', isPlanned: true },
  ])('leaves isPlanned $isPlanned for times planned for $name', async ({ date, isPlanned }) => {
    const mealBreaks = [buildMealBreak('13:00', '13:30', { isPlanned: true })];
    const shoot = { date, wrapTime: '19:30', isWrapPlanned: true, mealBreaks };
    const { actions, shootId, getRecord } = await createClientWithDays(buildDay({ shoot }));

    await actions.savePaycheck(shootId);

    expect(getRecord('shoots')).toMatchObject({
      isWrapPlanned: isPlanned,
      mealBreaks: [{ isPlanned }],
    });
  });
});
