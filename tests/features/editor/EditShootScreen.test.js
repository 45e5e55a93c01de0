import { screen } from '@testing-library/react-native';

import { HARBOR_LIGHTS, NIGHT_DESK, renderShootRoute } from './support';
import {
  buildPaycheck,
  buildPaycheckPayment,
  buildShoot,
  buildWrappedShoot,
} from '../../support/factories';
import { fillField, pickDateTime, pressButton, selectRadio } from '../../support/interactions';

const shoot = buildWrappedShoot({ productionId: NIGHT_DESK.id });
const paycheck = buildPaycheck({ id: shoot.id });

function renderEditor(records) {
  return renderShootRoute(`/shoot/${shoot.id}/edit`, { records: { shoots: [shoot], ...records } });
}

describe('EditShootScreen', () => {
  test('recalculates the unpaid paycheck', async () => {
    const { listRecords } = await renderEditor({ paychecks: [paycheck] });

    await fillField('Rate', '2,000');
    await pressButton('Save shoot');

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

    await selectRadio('Background');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('1,000.00');
  });

  test('moves the shoot to another production and changes neither production', async () => {
    const otherShoot = buildShoot({ productionId: HARBOR_LIGHTS.id });
    const { listRecords } = await renderEditor({ shoots: [shoot, otherShoot] });

    await fillField('Production', 'Harbor Lights');
    await pressButton('Save shoot');

    expect(listRecords('shoots')[0].productionId).toBe(HARBOR_LIGHTS.id);
    expect(listRecords('productions')).toEqual([HARBOR_LIGHTS, NIGHT_DESK]);
  });

  test('keeps a pulled production detail that the actor did not edit', async () => {
    const { listRecords, receiveRecords } = await renderEditor();
    await fillField('Year', '2027');
    await receiveRecords({ productions: [{ ...NIGHT_DESK, studio: 'Larkfield Media' }] });

    await pressButton('Save shoot');

    expect(listRecords('productions')[1]).toMatchObject({ year: 2027, studio: 'Larkfield Media' });
  });

  test('saves all of its times when an edited one contradicts a pulled one', async () => {
    const { listRecords, receiveRecords } = await renderEditor();
    await pickDateTime('Call', '11:00');
    await receiveRecords({ shoots: [{ ...shoot, wrapTime: '10:00', mealBreaks: [] }] });

    await pressButton('Save shoot');

    expect(listRecords('shoots')[0]).toMatchObject({ callTime: '11:00', wrapTime: '19:30' });
  });

  test('restores a shoot that another device deleted during the edit', async () => {
    const { listRecords, receiveRecords } = await renderEditor();
    await fillField('Rate', '1100');
    await receiveRecords({ shoots: [{ ...shoot, deletedAt: shoot.updatedAt }] });

    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ id: shoot.id, rateCents: 110000 }]);
  });
});
