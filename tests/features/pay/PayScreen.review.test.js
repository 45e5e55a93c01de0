import { screen } from '@testing-library/react-native';

import { renderCalculator } from './support';
import { pressButton, selectRadio } from '../../support/interactions';

describe('PayScreen review items', () => {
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

    await pressButton('Add it');

    expect(screen.getAllByText('$2,566.00')[0]).toBeOnTheScreen();
  });

  test('does not ask about a holiday that the draft already has', async () => {
    await renderCalculator({ shoot });

    await pressButton('Add item');
    await selectRadio('Holiday');
    await pressButton('Done');

    expect(screen.queryByText('Holiday pay?')).not.toBeOnTheScreen();
  });
});
