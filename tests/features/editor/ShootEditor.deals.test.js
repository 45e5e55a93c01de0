import { screen, userEvent } from '@testing-library/react-native';

import {
  chooseTerms,
  HARBOR_LIGHTS,
  openTerms,
  renderFilledEditor,
  renderShootRoute,
} from './support';
import { buildShoot, createTestId } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

function getRateField() {
  return screen.getByLabelText('Rate');
}

describe('ShootEditor three-day rate', () => {
  test.each([
    {
      answer: '3 days',
      expected: { contractType: 'sag_aftra', rateUnit: 'three_day', guaranteedHours: null },
    },
    {
      answer: '3 hours',
      expected: { contractType: 'non_union', rateUnit: 'daily', guaranteedHours: 3 },
    },
  ])('saves "4500/3" only after the answer "$answer"', async ({ answer, expected }) => {
    const { listRecords } = await renderFilledEditor();
    await fillField('Rate', '4500/3');
    await pressButton('Save shoot');
    expect(screen.getByText('Choose days or hours.')).toBeOnTheScreen();

    await pressButton(answer);
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ rateCents: 450000, ...expected }]);
  });

  test('becomes one fee under rules that have no three-day rate', async () => {
    const { listRecords } = await renderFilledEditor();
    await chooseTerms('Non-union');
    await fillField('Rate', '4500/3 days');

    await pressButton('Make it one fee');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ rateCents: 450000, rateUnit: 'flat' }]);
  });
});

describe('ShootEditor scale', () => {
  test('saves "scale+10" while the field still has the focus', async () => {
    const { listRecords } = await renderFilledEditor();
    await userEvent.clear(getRateField());

    await userEvent.type(getRateField(), 'scale+10', { skipBlur: true });
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ contractType: 'sag_aftra', rateCents: 141130 }]);
  });

  test('prefills nothing for a commercial extra, and explains a typed "scale"', async () => {
    await renderShootRoute('/shoot/new');
    await chooseTerms('Background', 'SAG-AFTRA', 'Commercial');
    expect(getRateField()).toHaveDisplayValue('');

    await fillField('Rate', 'scale');
    await pressButton('Save shoot');

    expect(screen.getByText(/doesn’t know the scale/)).toBeOnTheScreen();
  });

  test('prefills the scale of the chosen budget tier and saves the tier', async () => {
    const { listRecords } = await renderShootRoute('/shoot/new');
    await fillField('Production', 'Paper Moons');
    await chooseTerms('SAG-AFTRA', 'Low budget');

    await selectRadio('35%');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toMatchObject([{ budgetTierPct: 35, rateCents: 44900 }]);
  });
});

describe('ShootEditor', () => {
  test("does not prefill a day's share of a fee for the whole job", async () => {
    const shoot = buildShoot({
      productionId: HARBOR_LIGHTS.id,
      contractType: 'non_union',
      rateUnit: 'flat',
      rateCents: 150000,
      jobFeeId: createTestId(),
      jobFeeCents: 450000,
    });

    await renderShootRoute(`/shoot/new?productionId=${HARBOR_LIGHTS.id}`, {
      records: { shoots: [shoot] },
    });

    expect(getRateField()).toHaveDisplayValue('');
  });

  test('switches off the overtime in a background quote', async () => {
    await renderFilledEditor();
    await fillField('Rate', '187/10');
    await openTerms();
    await selectRadio('Background');
    await pressButton(/^Pay rules: /);
    await pressButton('Change these rules');

    await userEvent.press(screen.getByRole('switch', { name: /Rate includes overtime/ }));
    await pressButton('Use these rules');

    expect(
      screen.getByText('$28.05 an hour after 10 hours', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
