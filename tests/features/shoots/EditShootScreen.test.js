import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  harborLights,
  nightDesk,
  pickDateTime,
  pressControl,
  renderShootRoute,
} from './support';
import { mergeServerRecords } from '../../../src/sync/mergeServerRecords';
import {
  buildPaycheck,
  buildPaycheckPayment,
  buildShoot,
  buildWrappedShoot,
} from '../../support/factories';

const PULLED_AT = '2027-01-19T17:00:00.000Z';
const shoot = buildWrappedShoot({ productionId: nightDesk.id });
const paycheck = buildPaycheck({ id: shoot.id });

async function renderEditor(records) {
  const app = await renderShootRoute(`/shoot/${shoot.id}/edit`, {
    records: { shoots: [shoot], ...records },
  });
  const pullRecord = (collection, record) =>
    act(() =>
      mergeServerRecords(app.client.store, { [collection]: [{ ...record, updatedAt: PULLED_AT }] }),
    );
  return { ...app, pullRecord };
}

describe('EditShootScreen', () => {
  test('recalculates the unpaid paycheck', async () => {
    const { listRecords } = await renderEditor({ paychecks: [paycheck] });

    await enterText('Rate', '2,000');
    await pressControl('Save shoot');

    expect(listRecords('paychecks')[0].grossCents).toBe(350000);
  });

  test('says that a paid paycheck will not change', async () => {
    await renderEditor({
      paychecks: [paycheck],
      paycheckPayments: [buildPaycheckPayment({ id: shoot.id })],
    });

    expect(screen.getByText(/already paid/)).toBeOnTheScreen();
  });

  test('keeps the saved rate when the role changes', async () => {
    await renderEditor();

    await pressControl('Background', 'radio');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('1,000.00');
  });

  test('moves the shoot to another production and changes neither production', async () => {
    const otherShoot = buildShoot({ productionId: harborLights.id });
    const { listRecords } = await renderEditor({ shoots: [shoot, otherShoot] });

    await enterText('Production', 'Harbor Lights');
    await pressControl('Save shoot');

    expect(listRecords('shoots')[0].productionId).toBe(harborLights.id);
    expect(listRecords('productions')).toEqual([harborLights, nightDesk]);
  });

  test('keeps a pulled production detail that the actor did not edit', async () => {
    const { listRecords, pullRecord } = await renderEditor();
    await enterText('Year', '2027');
    await pullRecord('productions', { ...nightDesk, studio: 'Larkfield Media' });

    await pressControl('Save shoot');

    expect(listRecords('productions')[1]).toMatchObject({ year: 2027, studio: 'Larkfield Media' });
  });

  test('saves all of its times when an edited one contradicts a pulled one', async () => {
    const { listRecords, pullRecord } = await renderEditor();
    await pickDateTime('Call', '11:00');
    await pullRecord('shoots', { ...shoot, wrapTime: '10:00', mealBreaks: [] });

    await pressControl('Save shoot');

    expect(listRecords('shoots')[0]).toMatchObject({ callTime: '11:00', wrapTime: '19:30' });
  });

  test('restores a shoot that another device deleted during the edit', async () => {
    const { listRecords, pullRecord } = await renderEditor();
    await enterText('Rate', '1100');
    await pullRecord('shoots', { ...shoot, deletedAt: PULLED_AT });

    await pressControl('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ id: shoot.id, rateCents: 110000 }]);
  });
});
