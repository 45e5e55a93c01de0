import { createClientWithShoot, SHOOT } from './support';

/** Runs each `[actionName, clockTime]` on a running shoot, and resolves with the shoot. */
async function runTaps(taps) {
  const shoots = [{ ...SHOOT, wrapTime: null, mealBreaks: [] }];
  const { actions, listRecords } = await createClientWithShoot({ shoots });
  for (const [actionName, clockTime] of taps) {
    jest.setSystemTime(Date.parse(`${SHOOT.date}T${clockTime}-08:00`));
    await actions.applyClockTap(SHOOT.id, actionName);
  }
  return listRecords('shoots')[0];
}

test.each([
  { result: 'reopens a meal that Wrap ended', mealTaps: [], end: null },
  {
    result: 'keeps a meal ended by hand in the same minute',
    mealTaps: [['endMeal', '13:30']],
    end: '13:30',
  },
])('undoWrap $result', async ({ mealTaps, end }) => {
  const shoot = await runTaps([
    ['startMeal', '13:00'],
    ...mealTaps,
    ['wrapShoot', '13:30'],
    ['undoWrap', '13:31'],
  ]);

  expect(shoot.mealBreaks).toMatchObject([{ start: '13:00', end }]);
});
