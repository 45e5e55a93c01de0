import { screen, userEvent } from '@testing-library/react-native';

import {
  chooseOption,
  chooseTerms,
  getTermsRow,
  openTerms,
  renderFilledEditor,
  renderShootRoute,
} from './support';
import { fillField, pressButton, selectRadio } from '../../support/interactions';
import { RATES } from '../../support/rates';

function getRadio(name) {
  return screen.getByRole('radio', { name });
}

describe('ShootEditor quoted rate', () => {
  test('saves "187/10" as a non-union guarantee', async () => {
    const { listRecords } = await renderFilledEditor();

    await fillField('Rate', '187/10');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([
      { contractType: 'non_union', rateCents: 18700, rateUnit: 'daily', guaranteedHours: 10 },
    ]);
  });

  test('shows "$154/12" in both fields', async () => {
    await renderShootRoute('/shoot/new');

    await fillField('Rate', '$154/12');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('154.00');
    expect(screen.getByRole('button', { name: 'For, 12 hours' })).toBeOnTheScreen();
  });

  test.each([
    { variant: 'Most states', expected: '$25.50 an hour after 10 hours' },
    { variant: 'California', expected: '$34.00 an hour after 10 hours' },
  ])('states "$expected" for background 187/10 in $variant', async ({ variant, expected }) => {
    await renderShootRoute('/shoot/new');
    await fillField('Rate', '187/10');

    await openTerms();
    await selectRadio('Background');
    await selectRadio(variant);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('returns to 8 hours when the typed hours are deleted', async () => {
    await renderShootRoute('/shoot/new');
    const rateField = screen.getByLabelText('Rate');
    await userEvent.clear(rateField);

    await userEvent.type(rateField, '187/10{Backspace}{Backspace}{Backspace}');

    expect(screen.getByRole('button', { name: 'For, 8 hours' })).toBeOnTheScreen();
  });

  test('saves other hours', async () => {
    const { listRecords } = await renderFilledEditor();
    await chooseTerms('Non-union');

    await chooseOption('For', 'Other hours');
    await selectRadio('6 hours');
    await pressButton('Save shoot');

    expect(listRecords('shoots')[0].guaranteedHours).toBe(6);
  });

  test('saves no guarantee after a change to rules that have none', async () => {
    const { listRecords } = await renderFilledEditor();
    await fillField('Rate', '187/10');

    await chooseTerms('Standard');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([
      { contractType: 'standard', guaranteedHours: null },
    ]);
  });
});

describe('ShootEditor pay rules', () => {
  test('offers only the contracts on the device', async () => {
    const rateTable = RATES.rateTable.filter(({ contractType }) => !/non_union/.test(contractType));

    await renderShootRoute('/shoot/new', { rates: { ...RATES, rateTable } });
    await openTerms();

    expect(getRadio('Standard')).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Non-union' })).not.toBeOnTheScreen();
  });

  test('keeps a chosen contract when the role changes', async () => {
    await renderShootRoute('/shoot/new');
    await chooseTerms('SAG-AFTRA', 'New York');

    await chooseTerms('Background');

    expect(getTermsRow()).toHaveAccessibleName(/· SAG-AFTRA New York ·/);
  });

  test('rejects a weekly rate after a change to a role that has none', async () => {
    const { listRecords } = await renderFilledEditor();
    await chooseTerms('SAG-AFTRA');
    await chooseOption('For', 'A week');

    await chooseTerms('Background');
    await pressButton('Save shoot');

    expect(screen.getByRole('alert')).toHaveTextContent(/A weekly rate is for SAG-AFTRA/);
    expect(listRecords('shoots')).toEqual([]);
  });

  test('notes a union rate below scale', async () => {
    await renderFilledEditor();

    await chooseTerms('SAG-AFTRA');

    expect(screen.getByText(/below union scale, which is \$1,283 a day/)).toBeOnTheScreen();
  });

  test('replaces daily scale with weekly scale on request', async () => {
    await renderShootRoute('/shoot/new');
    await chooseTerms('SAG-AFTRA');
    await chooseOption('For', 'A week');

    await pressButton('Use scale');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('4,456.00');
  });

  test('saves only the changed rules as overrides', async () => {
    const { listRecords } = await renderFilledEditor();
    await openTerms();
    await pressButton(/^Pay rules:/);
    await pressButton('Change these rules');

    await fillField('Double time after', '10');
    await pressButton('Use these rules');
    await pressButton('Done');
    await pressButton('Done');
    await pressButton('Save shoot');

    expect(listRecords('shoots')[0].ruleOverrides).toEqual({ doubleAfterHours: 10 });
  });

  test('saves the kind of day', async () => {
    const { listRecords } = await renderFilledEditor();

    await chooseTerms('Travel day');
    await pressButton('Save shoot');

    expect(listRecords('shoots')[0].workType).toBe('travel');
  });
});
