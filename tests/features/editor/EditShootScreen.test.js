import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  chooseTerms,
  fillRowField,
  HARBOR_LIGHTS,
  NIGHT_DESK,
  pressJanuaryDates,
  renderShootRoute,
} from './support';
import {
  buildPayment,
  buildProduction,
  buildShoot,
  buildWrappedShoot,
} from '../../support/factories';
import { fillField, pickDateTime, pressButton, selectRadio } from '../../support/interactions';

const shoot = buildWrappedShoot({ productionId: NIGHT_DESK.id });

function renderEditor(records) {
  return renderShootRoute(`/shoot/${shoot.id}/edit`, { records: { shoots: [shoot], ...records } });
}

describe('EditShootScreen', () => {
  test('says that a paid day is checked again after a correction', async () => {
    await renderEditor({ payments: [buildPayment({ shootIds: [shoot.id] })] });

    expect(screen.getByText(/already paid/)).toBeOnTheScreen();
  });

  test('writes nothing when nothing changed', async () => {
    const { client } = await renderEditor({ shoots: [{ ...shoot, lat: 34.1234567, lng: -118.3 }] });

    await pressButton('Save shoot');

    expect(client.store.listPendingEntries()).toEqual([]);
  });

  test('saves a rate on a day whose merged times contradict each other', async () => {
    const { listRecords } = await renderEditor({ shoots: [{ ...shoot, wrapTime: '06:00' }] });

    await fillField('Rate', '1200');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ rateCents: 120000, wrapTime: '06:00' }]);
  });

  test('takes no details from another production with the same title', async () => {
    const otherProduction = buildProduction({
      title: NIGHT_DESK.title,
      payrollCompany: 'Other Pay',
    });
    const { client } = await renderEditor({
      productions: [otherProduction, NIGHT_DESK],
      shoots: [shoot, buildShoot({ productionId: otherProduction.id, date: '2026-03-02' })],
    });

    await fillField('Rate', '1200');
    await pressButton('Save shoot');

    expect(client.store.listPendingEntries()).toMatchObject([{ record: { id: shoot.id } }]);
  });

  test('repairs an unknown time zone', async () => {
    const { listRecords } = await renderEditor({
      shoots: [{ ...shoot, timeZone: 'Mars/Olympus' }],
    });

    await pressButton('Choose this day’s time zone');
    await selectRadio('Chicago time');
    await pressButton('Save shoot');

    expect(listRecords('shoots')[0].timeZone).toBe('America/Chicago');
  });

  test('moves the shoot to the last date pressed', async () => {
    const { listRecords } = await renderEditor();

    await pressJanuaryDates([13, 14]);
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ id: shoot.id, date: '2027-01-14' }]);
  });

  test('keeps the saved rate when the role changes', async () => {
    await renderEditor();

    await chooseTerms('Background');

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
    await fillRowField('Payroll and notes', 'Year', '2027');
    await receiveRecords({ productions: [{ ...NIGHT_DESK, studio: 'Larkfield Media' }] });

    await pressButton('Save shoot');

    expect(listRecords('productions')[1]).toMatchObject({ year: 2027, studio: 'Larkfield Media' });
  });

  test('saves a typed rate with the unit that the form shows, not a pulled one', async () => {
    const { listRecords, receiveRecords } = await renderEditor();
    await fillField('Rate', '1200');
    await receiveRecords({ shoots: [{ ...shoot, rateCents: 2500, rateUnit: 'hourly' }] });

    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ rateCents: 120000, rateUnit: 'daily' }]);
  });

  test('keeps the saved time zone when the actor chooses it over that of a new pin', async () => {
    const { listRecords } = await renderEditor();
    await pressButton(/^Location, /);
    await pressButton(/Map link or coordinates/);
    await fillField('Coordinates', '40.768, -73.982');

    await chooseOption('Time zone', 'Los Angeles time');
    await pressButton('Done');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ lat: 40.768, timeZone: 'America/Los_Angeles' }]);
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

describe('EditShootScreen with a later day on the production', () => {
  const shoots = [shoot, buildShoot({ productionId: NIGHT_DESK.id, date: '2027-01-25' })];

  test.each([
    { answer: 'Change the later day too', expectedRates: [120000, 120000] },
    { answer: 'Only this shoot', expectedRates: [120000, 100000] },
    { answer: 'Close', expectedRates: [100000, 100000] },
  ])('saves the rates $expectedRates after "$answer"', async ({ answer, expectedRates }) => {
    const { listRecords } = await renderEditor({ shoots });
    await fillField('Rate', '1200');
    await pressButton('Save shoot');

    await pressButton(answer);

    expect(listRecords('shoots').map(({ rateCents }) => rateCents)).toEqual(expectedRates);
  });

  test('says that the payroll company affects every day', async () => {
    await renderEditor({ shoots });

    await pressButton(/^Payroll and notes/);

    expect(screen.getByText('Changing this affects every day of Night Desk.')).toBeOnTheScreen();
  });
});
