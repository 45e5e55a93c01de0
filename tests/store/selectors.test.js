import { createClientWithShoot, PAYCHECK, PAYMENT, PRODUCTION, SHOOT } from './support';
import { selectDay, selectDays, selectShootWardrobeItems } from '../../src/store/selectors';
import { buildShoot, buildWardrobeItem } from '../support/factories';

const EARLIER_SHOOT = buildShoot({ productionId: PRODUCTION.id, date: '2026-12-01' });

describe('selectDays', () => {
  test('joins the records of each shoot in date order', async () => {
    const { store } = await createClientWithShoot({
      shoots: [SHOOT, EARLIER_SHOOT],
      payments: [PAYMENT],
    });

    expect(selectDays(store.getState())).toMatchObject([
      { shoot: EARLIER_SHOOT, production: PRODUCTION, paycheck: null, payments: [] },
      { shoot: SHOOT, production: PRODUCTION, paycheck: PAYCHECK, payments: [PAYMENT] },
    ]);
  });

  test('hides a shoot whose production has not arrived', async () => {
    const { store } = await createClientWithShoot({ productions: [] });

    expect(selectDays(store.getState())).toEqual([]);
  });

  test('replaces only the day whose record changed', async () => {
    const { store, actions } = await createClientWithShoot({ shoots: [SHOOT, EARLIER_SHOOT] });
    const [earlierDay] = selectDays(store.getState());

    const payment = await actions.saveRecord('payments', PAYMENT);

    const days = selectDays(store.getState());
    expect(days[0]).toBe(earlierDay);
    expect(days[1].payments).toEqual([payment]);
  });
});

test('selectDay returns null for a deleted shoot', async () => {
  const { store, actions } = await createClientWithShoot();

  await actions.deleteShoot(SHOOT.id);

  expect(selectDay(store.getState(), SHOOT.id)).toBeNull();
});

describe('selectShootWardrobeItems', () => {
  const item = buildWardrobeItem({ shootId: SHOOT.id });

  test("returns only that shoot's items", async () => {
    const { store } = await createClientWithShoot({ wardrobeItems: [item, buildWardrobeItem()] });

    expect(selectShootWardrobeItems(store.getState(), SHOOT.id)).toEqual([item]);
  });

  test('hides the items of a missing shoot', async () => {
    const { store } = await createClientWithShoot({ shoots: [], wardrobeItems: [item] });

    expect(selectShootWardrobeItems(store.getState(), SHOOT.id)).toEqual([]);
  });
});
