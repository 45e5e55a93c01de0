import { act, screen } from '@testing-library/react-native';

import { resolveDayShoot } from '../../../src/domain/pay/dayPay';
import { selectDay } from '../../../src/store/selectors';
import { buildProduction, buildShoot, buildWardrobeItem } from '../../support/factories';
import { fillField, pressButton, selectRadio, toggleSwitch } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const PEACOAT_FITTING = { name: 'Navy peacoat', fitting: true };

async function renderWardrobe({ itemFields = [], ...shootFields } = {}) {
  const production = buildProduction();
  const shoot = buildShoot({ productionId: production.id, ...shootFields });
  const wardrobeItems = itemFields.map((fields) =>
    buildWardrobeItem({ shootId: shoot.id, ...fields }),
  );
  const app = await renderApp(`/shoot/${shoot.id}`, {
    records: { productions: [production], shoots: [shoot], wardrobeItems },
  });
  const getFittingMinutes = () =>
    resolveDayShoot(selectDay(app.client.store.getState(), shoot.id)).fittingMinutes;
  return { ...app, getFittingMinutes };
}

async function togglePeacoatFitting() {
  await pressButton(/Navy peacoat/);
  await toggleSwitch(/Fitting/);
  await pressButton('Save');
}

describe('WardrobeSection', () => {
  test('lists a new item with its source', async () => {
    await renderWardrobe();
    await pressButton('Add wardrobe item');
    await fillField('Item', 'Lab coat');
    await selectRadio('From production');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Lab coat/ })).toHaveTextContent(/From production/);
  });

  test('promises no fitting pay on a flat day', async () => {
    await renderWardrobe({ rateUnit: 'flat', itemFields: [PEACOAT_FITTING] });

    await pressButton(/Navy peacoat/);

    expect(screen.getByText(/It doesn’t change this day’s pay/)).toBeOnTheScreen();
  });

  test('requires a name', async () => {
    await renderWardrobe();
    await pressButton('Add wardrobe item');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Name the item.');
  });

  test('derives the minimum fitting time of the contract for the first fitting', async () => {
    const { getFittingMinutes } = await renderWardrobe({
      contractType: 'sag_aftra',
      roleType: 'background',
      itemFields: [{ fitting: false }],
    });

    await togglePeacoatFitting();

    expect(getFittingMinutes()).toBe(120);
  });

  test('keeps a typed fitting time when the flag is cleared and set again', async () => {
    const { getFittingMinutes } = await renderWardrobe({
      fittingMinutes: 150,
      itemFields: [PEACOAT_FITTING],
    });

    await togglePeacoatFitting();
    await togglePeacoatFitting();

    expect(getFittingMinutes()).toBe(150);
  });

  test('does not warn about a typed fitting time, which deleting keeps', async () => {
    await renderWardrobe({ fittingMinutes: 150, itemFields: [PEACOAT_FITTING] });
    await pressButton(/Navy peacoat/);

    await pressButton('Delete item');

    expect(screen.getByText('It comes off this shoot’s wardrobe list.')).toBeOnTheScreen();
  });

  test('removes the fitting time when the last flag is cleared', async () => {
    const { getFittingMinutes } = await renderWardrobe({
      itemFields: [PEACOAT_FITTING],
    });

    await togglePeacoatFitting();

    expect(getFittingMinutes()).toBe(0);
  });

  test('keeps the fitting time while another item is flagged', async () => {
    const { getFittingMinutes } = await renderWardrobe({
      itemFields: [PEACOAT_FITTING, { name: 'Tuxedo', fitting: true }],
    });

    await togglePeacoatFitting();

    expect(getFittingMinutes()).toBe(60);
  });

  test('warns that deleting the only fitting removes the fitting time', async () => {
    await renderWardrobe({ itemFields: [PEACOAT_FITTING] });
    await pressButton(/Navy peacoat/);

    await pressButton('Delete item');

    expect(screen.getByText(/the fitting time comes off/)).toBeOnTheScreen();
  });

  test('deletes the only fitting together with the fitting time', async () => {
    const { listRecords, getFittingMinutes } = await renderWardrobe({
      itemFields: [PEACOAT_FITTING],
    });
    await pressButton(/Navy peacoat/);
    await pressButton('Delete item');

    await pressButton('Delete');

    expect(listRecords('wardrobeItems')).toEqual([]);
    expect(getFittingMinutes()).toBe(0);
  });

  test('restores an item that is deleted while the sheet is open', async () => {
    const { client, listRecords } = await renderWardrobe({ itemFields: [PEACOAT_FITTING] });
    const [{ id }] = listRecords('wardrobeItems');
    await pressButton(/Navy peacoat/);
    await fillField('Item', 'Gray peacoat');
    await act(() => client.actions.deleteRecord('wardrobeItems', id));

    await pressButton('Save');

    expect(listRecords('wardrobeItems')).toMatchObject([{ id, name: 'Gray peacoat' }]);
  });

  test('keeps a change to another field that arrives while the sheet is open', async () => {
    const { client, listRecords } = await renderWardrobe({
      itemFields: [{ source: 'mine' }],
    });
    const [{ id }] = listRecords('wardrobeItems');
    await pressButton(/Navy peacoat/);
    await fillField('Item', 'Gray peacoat');
    await act(() => client.actions.updateRecord('wardrobeItems', id, { source: 'production' }));

    await pressButton('Save');

    expect(listRecords('wardrobeItems')).toMatchObject([
      { name: 'Gray peacoat', source: 'production' },
    ]);
  });
});
