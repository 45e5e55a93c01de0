import { screen } from '@testing-library/react-native';

import { NIGHT_DESK, renderShootRoute } from './support';
import { buildWrappedShoot } from '../../support/factories';
import { pickDateTime, pressButton } from '../../support/interactions';

const shoot = buildWrappedShoot({ productionId: NIGHT_DESK.id });
const PATH = `/shoot/days?productionId=${NIGHT_DESK.id}&startDate=2027-01-11&endDate=2027-01-15`;

function renderDayList(shoots = [shoot]) {
  return renderShootRoute(PATH, { records: { shoots } });
}

describe('DayListScreen', () => {
  test('totals only the days in its range', async () => {
    const dates = ['2027-01-11', '2027-01-15', '2027-01-18'];

    await renderDayList(
      dates.map((date) => buildWrappedShoot({ productionId: NIGHT_DESK.id, date })),
    );

    expect(screen.getByText('$3,500.00')).toBeOnTheScreen();
  });

  test('saves a wrap before the call time as the next day', async () => {
    const { listRecords } = await renderDayList();

    await pickDateTime('Wrap', '01:00');

    expect(listRecords('shoots')).toMatchObject([{ wrapTime: '01:00', wrapsNextDay: true }]);
  });

  test('asks about the forced call after a short rest, and not scale in every row', async () => {
    const terms = { productionId: NIGHT_DESK.id, contractType: 'sag_aftra' };
    await renderDayList([
      buildWrappedShoot({ ...terms, date: '2027-01-13', wrapTime: '23:30' }),
      buildWrappedShoot({ ...terms, date: '2027-01-14' }),
    ]);

    expect(screen.getByText('+$900.00')).toBeOnTheScreen();
    expect(screen.queryByText('Below scale?')).not.toBeOnTheScreen();
  });

  test('carries a wrap that contradicts the meal into the sheet of all times', async () => {
    const { listRecords } = await renderDayList();

    await pickDateTime('Wrap', '12:00');
    await pressButton('Remove meal 1');
    await pressButton('Save');

    expect(listRecords('shoots')).toMatchObject([{ wrapTime: '12:00', mealBreaks: [] }]);
  });

  test('restores a shoot that another device deleted while its sheet was open', async () => {
    const { listRecords, receiveRecords } = await renderDayList();
    await pickDateTime('Wrap', '12:00');
    await pressButton('Remove meal 1');
    await receiveRecords({ shoots: [{ ...shoot, deletedAt: shoot.updatedAt }] });

    await pressButton('Save');

    expect(listRecords('shoots')).toMatchObject([{ id: shoot.id, wrapTime: '12:00' }]);
  });
});
