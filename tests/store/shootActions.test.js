import { createClientWithShoot, PAYCHECK, PAYMENT, PRODUCTION, SHOOT } from './support';
import { editPayLine } from '../../src/domain/pay/payEdits';
import { selectPendingEntries } from '../../src/store/selectors';
import {
  buildAttachment,
  buildFollowUp,
  buildShoot,
  buildWardrobeItem,
} from '../support/factories';

const BOOKING = {
  roleType: 'principal',
  contractType: 'standard',
  date: '2027-02-01',
  timeZone: 'America/Los_Angeles',
  callTime: '08:00',
  rateCents: 100000,
  rateUnit: 'daily',
};

function listTitles(store) {
  return Object.values(store.getState().productions).map((production) => production.title);
}

describe('saveShoot', () => {
  test('creates a shoot and its new production with one setMany', async () => {
    const { store, actions, services } = await createClientWithShoot();
    const setMany = jest.spyOn(services.storage, 'setMany');

    const shoot = await actions.saveShoot({ ...BOOKING, production: { title: 'Night Ferry' } });

    expect(store.getState().productions[shoot.productionId].title).toBe('Night Ferry');
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('reuses a production, unchanged, for a title that differs in case and accents', async () => {
    const { store, actions } = await createClientWithShoot();
    const production = { title: 'cafe  NINO', payrollCompany: null };

    const shoot = await actions.saveShoot({ ...BOOKING, production });

    expect(store.getState().productions).toEqual({ [shoot.productionId]: PRODUCTION });
  });

  test('clears a detail of the production that the form loaded', async () => {
    const { store, actions } = await createClientWithShoot();

    await actions.saveShoot({ ...BOOKING, production: { ...PRODUCTION, payrollCompany: null } });

    expect(store.getState().productions[PRODUCTION.id].payrollCompany).toBeNull();
  });

  test('renames a production when its only shoot gets a new title', async () => {
    const { store, actions } = await createClientWithShoot();

    await actions.saveShoot({ id: SHOOT.id, production: { title: 'Night Ferry' } });

    expect(listTitles(store)).toEqual(['Night Ferry']);
  });

  test('keeps the title of a production that has other shoots', async () => {
    const shoots = [SHOOT, buildShoot({ productionId: PRODUCTION.id })];
    const { store, actions } = await createClientWithShoot({ shoots });

    await actions.saveShoot({ id: SHOOT.id, production: { title: 'Night Ferry' } });

    expect(listTitles(store)).toEqual(['Café Niño', 'Night Ferry']);
  });

  test('rejects a wrap before call', async () => {
    const { actions } = await createClientWithShoot();

    const save = actions.saveShoot({ id: SHOOT.id, wrapTime: '06:00' });

    await expect(save).rejects.toThrow('wrap_not_after_call');
  });
});

describe('updateShoot', () => {
  const shootWithOldRules = { ...SHOOT, payRules: { ...SHOOT.payRules, mileageCentsPerMile: 20 } };

  test('keeps payRules when contract, role and date are unchanged', async () => {
    const { actions } = await createClientWithShoot({ shoots: [shootWithOldRules] });

    const shoot = await actions.updateShoot(SHOOT.id, { callTime: '08:00' });

    expect(shoot.payRules.mileageCentsPerMile).toBe(20);
  });

  test('copies payRules again for a new date', async () => {
    const { actions } = await createClientWithShoot({ shoots: [shootWithOldRules] });

    const shoot = await actions.updateShoot(SHOOT.id, { date: '2027-01-13' });

    expect(shoot.payRules.mileageCentsPerMile).toBe(30);
  });

  test('derives the zone fields from the coordinates', async () => {
    const { actions } = await createClientWithShoot();

    const shoot = await actions.updateShoot(SHOOT.id, { lat: 34.6837, lng: -118.3766 });

    expect(shoot).toMatchObject({ inZone: false, milesOutside: 12 });
  });

  test('recalculates an unpaid paycheck and keeps its edited line', async () => {
    const payLines = editPayLine(PAYCHECK.payLines, 'base', { amountCents: 90000 });
    const { actions, getPaycheck } = await createClientWithShoot({
      paychecks: [{ ...PAYCHECK, payLines }],
    });

    await actions.updateShoot(SHOOT.id, { wrapTime: '17:30' });

    expect(getPaycheck().payLines.map((line) => line.amountCents)).toEqual([90000, 37500]);
  });

  test('leaves a paid paycheck unchanged', async () => {
    const { actions, getPaycheck } = await createClientWithShoot({ paycheckPayments: [PAYMENT] });

    await actions.updateShoot(SHOOT.id, { wrapTime: '17:30' });

    expect(getPaycheck()).toEqual(PAYCHECK);
  });

  test.each([
    { isExpectedDateEdited: false, expectedDate: '2027-01-21' },
    { isExpectedDateEdited: true, expectedDate: '2027-01-19' },
  ])(
    'sets expectedDate to $expectedDate for a new date when isExpectedDateEdited is $isExpectedDateEdited',
    async ({ isExpectedDateEdited, expectedDate }) => {
      const paychecks = [{ ...PAYCHECK, isExpectedDateEdited }];
      const { actions, getPaycheck } = await createClientWithShoot({ paychecks });

      await actions.updateShoot(SHOOT.id, { date: '2027-01-14' });

      expect(getPaycheck().expectedDate).toBe(expectedDate);
    },
  );

  test('writes only the shoot and its paycheck among 2,000 shoots', async () => {
    const otherShoots = Array.from({ length: 1999 }, () =>
      buildShoot({ productionId: PRODUCTION.id }),
    );
    const { actions, services } = await createClientWithShoot({ shoots: [SHOOT, ...otherShoots] });
    const setMany = jest.spyOn(services.storage, 'setMany');

    await actions.updateShoot(SHOOT.id, { wrapTime: '17:30' });

    expect(setMany.mock.calls.map(([pairs]) => pairs.length)).toEqual([2]);
  });
});

describe('deleteShoot', () => {
  test('tombstones the shoot and its children', async () => {
    const { store, actions } = await createClientWithShoot({
      paycheckPayments: [PAYMENT],
      followUps: [buildFollowUp({ paycheckId: SHOOT.id }), buildFollowUp()],
      wardrobeItems: [buildWardrobeItem({ shootId: SHOOT.id }), buildWardrobeItem()],
    });

    await actions.deleteShoot(SHOOT.id);

    const tombstones = selectPendingEntries(store.getState()).filter(
      ({ record }) => record.deletedAt,
    );
    expect(tombstones.map((entry) => entry.collection)).toEqual([
      'shoots',
      'paychecks',
      'paycheckPayments',
      'followUps',
      'wardrobeItems',
    ]);
  });

  test('unlinks and keeps attachments', async () => {
    const attachment = buildAttachment({ shootId: SHOOT.id });
    const { store, actions } = await createClientWithShoot({ attachments: [attachment] });

    await actions.deleteShoot(SHOOT.id);

    expect(store.getState().attachments[attachment.id].shootId).toBeNull();
  });
});
