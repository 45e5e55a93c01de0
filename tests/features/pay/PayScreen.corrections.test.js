import { screen } from '@testing-library/react-native';

import { renderCalculator, renderHome } from './support';
import { buildMealBreak } from '../../support/factories';
import { pressButton } from '../../support/interactions';

describe('PayScreen after an accidental wrap', () => {
  test('returns to the running clock on Undo wrap', async () => {
    await renderHome({ time: '09:00' });
    await pressButton('Wrap');

    await pressButton('Undo wrap');

    expect(screen.getByText('earned so far · 2 h')).toBeOnTheScreen();
  });

  test('offers no Undo wrap once the day is paid', async () => {
    await renderCalculator({ time: '19:31', payment: { receivedDate: '2027-01-12' } });

    expect(screen.queryByRole('button', { name: 'Undo wrap' })).not.toBeOnTheScreen();
  });
});

describe('PayScreen after a forgotten tap', () => {
  test('asks for the wrap time when opened from a clock that has run 14 hours', async () => {
    await renderHome({ time: '21:00' });

    await pressButton('I wrapped earlier');

    expect(screen.getByRole('button', { name: 'Wrap, Not set' })).toBeOnTheScreen();
  });

  test('flags a meal longer than 90 minutes', async () => {
    await renderCalculator({ shoot: { mealBreaks: [buildMealBreak('13:00', '19:30')] } });

    expect(screen.getByText(/One meal ran 6 h 30 min/)).toBeOnTheScreen();
  });

  test('does not flag a 90-minute meal', async () => {
    await renderCalculator({ shoot: { mealBreaks: [buildMealBreak('13:00', '14:30')] } });

    expect(screen.queryByText(/One meal ran/)).not.toBeOnTheScreen();
  });
});
