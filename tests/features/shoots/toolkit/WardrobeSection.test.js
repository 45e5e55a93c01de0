import { act, screen } from '@testing-library/react-native';

import { WardrobeSection } from '../../../../src/features/shoots/toolkit/WardrobeSection';
import { buildProduction, buildShoot, buildWardrobeItem } from '../../../support/factories';
import { renderScreen } from '../../../support/renderApp';

const PEACOAT_FITTING = { name: 'Navy peacoat', fitting: true };

async function renderWardrobe({ itemFields = [], ...shootFields } = {}) {
  const production = buildProduction();
  const shoot = buildShoot({ productionId: production.id, ...shootFields });
  const wardrobeItems = itemFields.map((fields) =>
    buildWardrobeItem({ shootId: shoot.id, ...fields }),
  );
  const { client, user } = await renderScreen(<WardrobeSection shootId={shoot.id} />, {
    records: { productions: [production], shoots: [shoot], wardrobeItems },
  });
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));

  async function togglePeacoatFitting() {
    await pressButton(/Navy peacoat/);
    await user.press(screen.getByRole('switch', { name: /Fitting/ }));
    await pressButton('Save');
  }

  return {
    client,
    user,
    pressButton,
    togglePeacoatFitting,
    getItems: () => Object.values(client.store.getState().wardrobeItems),
    getFittingMinutes: () => client.store.getState().shoots[shoot.id].fittingMinutes,
  };
}

describe('WardrobeSection', () => {
  test('lists a new item with its source', async () => {
    const { user, pressButton } = await renderWardrobe();
    await pressButton('Add wardrobe item');
    await user.paste(screen.getByLabelText('Item'), 'Lab coat');
    await user.press(screen.getByRole('radio', { name: 'From production' }));

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Lab coat/ })).toHaveTextContent(/From production/);
  });

  test('requires a name', async () => {
    const { pressButton } = await renderWardrobe();
    await pressButton('Add wardrobe item');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Name the item.');
  });

  test('sets the minimum fitting time of the contract for the first fitting', async () => {
    const { togglePeacoatFitting, getFittingMinutes } = await renderWardrobe({
      contractType: 'sag_aftra',
      roleType: 'background',
      itemFields: [{ fitting: false }],
    });

    await togglePeacoatFitting();

    expect(getFittingMinutes()).toBe(120);
  });

  test('stores the item and the fitting time in one write', async () => {
    const { client, togglePeacoatFitting } = await renderWardrobe({
      itemFields: [{ fitting: false }],
    });
    const multiSet = jest.spyOn(client.services.storage, 'multiSet');

    await togglePeacoatFitting();

    expect(multiSet.mock.calls.map(([pairs]) => pairs.length)).toEqual([2]);
  });

  test('removes the fitting time when the last flag is cleared', async () => {
    const { togglePeacoatFitting, getFittingMinutes } = await renderWardrobe({
      fittingMinutes: 90,
      itemFields: [PEACOAT_FITTING],
    });

    await togglePeacoatFitting();

    expect(getFittingMinutes()).toBe(0);
  });

  test('keeps the fitting time while another item is flagged', async () => {
    const { togglePeacoatFitting, getFittingMinutes } = await renderWardrobe({
      fittingMinutes: 90,
      itemFields: [PEACOAT_FITTING, { name: 'Tuxedo', fitting: true }],
    });

    await togglePeacoatFitting();

    expect(getFittingMinutes()).toBe(90);
  });

  test('warns that deleting the only fitting removes the fitting time', async () => {
    const { pressButton } = await renderWardrobe({ itemFields: [PEACOAT_FITTING] });
    await pressButton(/Navy peacoat/);

    await pressButton('Delete item');

    expect(screen.getByText(/the fitting time comes off/)).toBeOnTheScreen();
  });

  test('deletes the only fitting together with the fitting time', async () => {
    const { pressButton, getItems, getFittingMinutes } = await renderWardrobe({
      fittingMinutes: 60,
      itemFields: [PEACOAT_FITTING],
    });
    await pressButton(/Navy peacoat/);
    await pressButton('Delete item');

    await pressButton('Delete');

    expect(getItems()).toEqual([]);
    expect(getFittingMinutes()).toBe(0);
  });

  test('keeps a change to another field that arrives while the sheet is open', async () => {
    const { client, user, pressButton, getItems } = await renderWardrobe({
      itemFields: [{ source: 'mine' }],
    });
    const [{ id }] = getItems();
    await pressButton(/Navy peacoat/);
    await user.paste(screen.getByLabelText('Item'), 'Gray peacoat');
    await act(() => client.actions.updateRecord('wardrobeItems', id, { source: 'production' }));

    await pressButton('Save');

    expect(getItems()).toMatchObject([{ name: 'Gray peacoat', source: 'production' }]);
  });
});
