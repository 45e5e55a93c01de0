import { expect, selectRadio, test } from './support';
import { getPayClock, pressClockButton } from './support/clock';
import { buildLocalTime, DATE } from './support/shootDay';
import { buildMealBreak } from '../tests/support/factories';

const PLANNED_MEAL = buildMealBreak('13:00', '13:30', { isPlanned: true });

test.describe('a meal planned for 13:00', () => {
  test('is replaced by the meal at 14:10, for $1,860.00', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, mealBreaks: [PLANNED_MEAL] });

    await pressClockButton(page, 'Check in', buildLocalTime('06:50'));
    await pressClockButton(page, 'Start meal', buildLocalTime('14:10'));
    await pressClockButton(page, 'End meal', buildLocalTime('14:40'));
    await pressClockButton(page, 'Wrap', buildLocalTime('19:30'));
    await selectRadio(page, 'No meal');

    await expect(getPayClock(page)).toContainText('Gross for 12.0 hours$1,860.00');
  });
});
