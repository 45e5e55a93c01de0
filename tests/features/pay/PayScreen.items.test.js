import { screen } from '@testing-library/react-native';

import { renderCalculator } from './support';
import {
  buildAdjustment,
  buildMealBreak,
  buildWardrobeItem,
  createTestId,
} from '../../support/factories';
import {
  fillField,
  pressButton,
  selectRadio,
  toggleCheckbox,
  toggleSwitch,
} from '../../support/interactions';

const BACKGROUND_SHOOT = { roleType: 'background' };
const SMOKE_SHOOT = { ...BACKGROUND_SHOOT, adjustments: [buildAdjustment()] };

async function openAddItem(shoot) {
  await renderCalculator({ shoot });
  await pressButton('Add item');
}

async function editLineAmount(lineName, amountText) {
  await pressButton(lineName);
  await fillField('Amount', amountText);
  await pressButton('Done');
}

async function addCustomLine({ sign, amountText }) {
  await openAddItem();
  await pressButton(/^Custom amount/);
  await selectRadio(sign);
  await fillField('Name', 'Parking');
  await fillField('Amount', amountText);
  await pressButton('Done');
}

describe('a calculated line on PayScreen', () => {
  test('is stored with its edited amount', async () => {
    const app = await renderCalculator();
    await editLineAmount(/^Overtime/, '800');

    await pressButton('Save paycheck');

    expect(app.getPaycheck().lineOverrides).toEqual([{ id: 'overtime', amountCents: 80000 }]);
  });

  test('overrides the penalties of both intervals together', async () => {
    const mealBreaks = [buildMealBreak('13:10', '13:20')];
    await renderCalculator({ shoot: { mealBreaks } });

    await editLineAmount(/after call without a meal/, '110');

    expect(screen.getByRole('button', { name: /meal penalt/ })).toHaveTextContent(/\$110\.00/);
  });

  test('returns to its calculated amount on reset', async () => {
    await renderCalculator();
    await editLineAmount(/^Overtime/, '800');

    await pressButton(/^Overtime/);
    await pressButton('Reset to $750.00');

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });
});

describe('a custom line on PayScreen', () => {
  test.each([
    { sign: 'Add', amountText: '25', gross: '$1,775.00' },
    { sign: 'Subtract', amountText: '25', gross: '$1,725.00' },
    { sign: 'Add', amountText: '-25', gross: '$1,725.00' },
    { sign: 'Subtract', amountText: '-25', gross: '$1,725.00' },
  ])('gives $gross for $sign $amountText', async ({ gross, ...line }) => {
    await addCustomLine(line);

    expect(screen.getByText(gross)).toBeOnTheScreen();
  });

  test('rejects an amount of 0', async () => {
    await addCustomLine({ sign: 'Add', amountText: '0' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount above $0.');
  });

  test('can be removed', async () => {
    await addCustomLine({ sign: 'Add', amountText: '25' });

    await pressButton(/^Parking/);
    await pressButton('Remove');

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });
});

describe('an adjustment on PayScreen', () => {
  test('raises overtime when its preset raises the base rate', async () => {
    await openAddItem(BACKGROUND_SHOOT);

    await toggleCheckbox('Smoke $14');

    expect(screen.getByText('Gross $1,774.50')).toBeOnTheScreen();
  });

  test('is removed by its checked chip', async () => {
    await openAddItem(SMOKE_SHOOT);

    await toggleCheckbox('Smoke $14');

    expect(screen.getByText('Gross $1,750.00')).toBeOnTheScreen();
  });

  test('is added once for each press of a repeatable preset', async () => {
    await openAddItem(BACKGROUND_SHOOT);

    await pressButton(/^Further change/);
    await pressButton(/^Further change/);

    expect(screen.getByText('Gross $1,762.50')).toBeOnTheScreen();
  });

  test('asks for the amount when its preset has none', async () => {
    await openAddItem({ roleType: 'stunt' });

    await toggleCheckbox('Stunt adjustment');
    await fillField('Amount', '200');
    await pressButton('Done');

    expect(screen.getByText('$2,100.00')).toBeOnTheScreen();
  });

  test('changes the overtime rate when its amount is edited', async () => {
    await renderCalculator({ shoot: SMOKE_SHOOT });

    await editLineAmount(/^Smoke/, '40');

    expect(screen.getByText('4 h × $130.00 × 1.5')).toBeOnTheScreen();
  });

  test('is rejected past the limit', async () => {
    const adjustments = Array.from({ length: 30 }, () => buildAdjustment({ id: createTestId() }));
    await openAddItem({ ...BACKGROUND_SHOOT, adjustments });

    await toggleCheckbox('Pet $23');

    expect(screen.getByRole('checkbox', { name: 'Pet $23' })).not.toBeChecked();
  });
});

describe('fitting time on PayScreen', () => {
  async function addFitting(hoursText) {
    await openAddItem();
    await pressButton(/^Fitting time/);
    await fillField('Hours', hoursText);
    await pressButton('Done');
  }

  test('accepts decimal hours', async () => {
    await addFitting('1,5');

    expect(screen.getByText('1.5 h × $125.00')).toBeOnTheScreen();
  });

  test('rejects more than 24 hours', async () => {
    await addFitting('25');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter from 1 minute to 24 hours.');
  });

  test('stays derived when its sheet is confirmed unchanged', async () => {
    const app = await renderCalculator();
    await app.receiveRecords({
      wardrobeItems: [buildWardrobeItem({ shootId: app.shootId, fitting: true })],
    });
    await pressButton(/^Fitting/);
    await pressButton('Change fitting time');
    await pressButton('Done');

    await pressButton('Save paycheck');

    expect(app.getShoot().fittingMinutes).toBeNull();
  });

  test('is removed together with its edited line', async () => {
    await renderCalculator({ shoot: { fittingMinutes: 60 } });
    await editLineAmount(/^Fitting/, '200');

    await pressButton(/^Fitting/);
    await pressButton('Remove');

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });
});

describe('the day type on PayScreen', () => {
  test('multiplies the day rate on a sixth day', async () => {
    await openAddItem();

    await selectRadio('Sixth day');

    expect(screen.getByText('Gross $2,250.00')).toBeOnTheScreen();
  });

  test('can be removed from the base line', async () => {
    await renderCalculator({ shoot: { dayType: 'holiday' } });

    await pressButton(/^Day rate/);
    await pressButton('Make it a regular day');

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });
});

describe('Add item on PayScreen', () => {
  test('offers no day type on a non-union day', async () => {
    await openAddItem({ contractType: 'non_union' });

    expect(screen.queryByRole('radio', { name: 'Sixth day' })).not.toBeOnTheScreen();
  });

  test('offers no fitting on a flat day', async () => {
    await openAddItem({ rateUnit: 'flat' });

    expect(screen.queryByRole('button', { name: /^Fitting time/ })).not.toBeOnTheScreen();
  });
});

describe('a forced call on PayScreen', () => {
  test('adds its line under a contract that pays it', async () => {
    await openAddItem({ contractType: 'sag_aftra' });

    await toggleSwitch(/^Forced call/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Forced call/ })).toHaveTextContent(/\$900\.00/);
  });

  test('is not offered under a contract that does not pay it', async () => {
    await openAddItem();

    expect(screen.queryByRole('switch', { name: /^Forced call/ })).not.toBeOnTheScreen();
  });
});
