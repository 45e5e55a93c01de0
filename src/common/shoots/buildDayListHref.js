/** Returns the route of `DayListScreen` for one production's `shoots`, which are in date order. */
export function buildDayListHref(shoots) {
  const [{ productionId, date: startDate }] = shoots;
  return {
    pathname: '/shoot/days',
    params: { productionId, startDate, endDate: shoots.at(-1).date },
  };
}
