import { screen } from '@testing-library/react-native';

import { renderCalculator } from './support';
import { PaySuggestions } from '../../../src/features/pay/suggestions/PaySuggestions';
import { useStore } from '../../../src/hooks/useStore';
import { selectDay } from '../../../src/store/selectors';
import { buildProduction, buildWrappedShoot } from '../../support/factories';
import { pressButton, selectRadio } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const SHORT_REST = [{ date: '2027-01-13', wrapTime: '23:30' }, { date: '2027-01-14' }];

function DaySuggestions({ shootId }) {
  return <PaySuggestions day={useStore((state) => selectDay(state, shootId))} />;
}

/** Renders the suggestions of the last of one production's union days. */
async function renderSuggestions(overrides) {
  const production = buildProduction();
  const terms = { productionId: production.id, contractType: 'sag_aftra', rateCents: 128300 };
  const shoots = overrides.map((fields) => buildWrappedShoot({ ...terms, ...fields }));
  const shootId = shoots.at(-1).id;
  const records = { productions: [production], shoots };
  const app = await renderScreen(<DaySuggestions shootId={shootId} />, { records });
  return { ...app, getShoot: () => app.client.store.getState().shoots[shootId] };
}

describe('PaySuggestions', () => {
  test('states the amount and the reason of a forced call', async () => {
    await renderSuggestions(SHORT_REST);

    expect(screen.getByRole('heading', { name: 'You may be owed $900 more' })).toBeOnTheScreen();
    expect(
      screen.getByText(/^You had 7\.5 hours of rest after Wednesday’s wrap/),
    ).toBeOnTheScreen();
  });

  test('adds the forced call with one tap', async () => {
    const { getShoot } = await renderSuggestions(SHORT_REST);

    await pressButton('Add forced call');

    expect(getShoot().isForcedCall).toBe(true);
  });

  test('hides a dismissed suggestion without changing the pay', async () => {
    const { getShoot } = await renderSuggestions(SHORT_REST);

    await pressButton('Not this time');

    expect(screen.queryByText(/You may be owed/)).not.toBeOnTheScreen();
    expect(getShoot().isForcedCall).toBe(false);
  });

  test('completes a short weekly period with paid days off', async () => {
    const app = await renderSuggestions([
      { date: '2027-01-04', rateUnit: 'weekly', rateCents: 500000 },
    ]);

    await pressButton('Add days off');

    const idleShoots = app.listRecords('shoots').filter(({ workType }) => workType === 'idle');
    expect(idleShoots.map(({ date }) => date)).toEqual([
      '2027-01-05',
      '2027-01-06',
      '2027-01-07',
      '2027-01-08',
    ]);
  });

  test('suggests nothing for a day that has not wrapped', async () => {
    await renderSuggestions([{ date: '2027-02-15' }]);

    expect(screen.queryByText(/You may be owed/)).not.toBeOnTheScreen();
  });
});

describe('PayScreen suggestions', () => {
  // Martin Luther King Day, 5 hours at scale.
  const shoot = {
    date: '2027-01-18',
    wrapTime: '12:00',
    mealBreaks: [],
    contractType: 'sag_aftra',
    rateCents: 128300,
  };

  test('doubles the gross when the holiday is accepted', async () => {
    await renderCalculator({ shoot });

    await pressButton('Add holiday');

    expect(screen.getAllByText('$2,566.00')[0]).toBeOnTheScreen();
  });

  test('does not suggest a holiday that the draft already has', async () => {
    await renderCalculator({ shoot });

    await pressButton('Add item');
    await selectRadio('Holiday');
    await pressButton('Done');

    expect(screen.queryByText(/You may be owed/)).not.toBeOnTheScreen();
  });
});
