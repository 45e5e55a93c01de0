import { getTimestamp } from '../../../src/domain/dates';
import { buildMealBreak, buildRecords, buildDay } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

/** With the default 07:00 call and $1,000 rate, 12 worked hours that pay $1,750.00. */
export const WRAPPED_TIMES = { wrapTime: '19:30', mealBreaks: [buildMealBreak('13:00', '13:30')] };

async function renderDay(render, { time = '20:00', profile, ...dayOverrides }) {
  const day = buildDay(dayOverrides);
  const { shoot } = day;
  const now = new Date(getTimestamp(shoot.date, time, shoot.timeZone)).toISOString();
  const app = await render(shoot.id, { records: buildRecords([day]), profile, now });
  return {
    ...app,
    shootId: shoot.id,
    getShoot: () => app.client.store.getState().shoots[shoot.id],
    getPaycheck: () => app.client.store.getState().paychecks[shoot.id],
  };
}

export function renderHome(options) {
  return renderDay((_id, clientOptions) => renderApp('/', clientOptions), options);
}

export function renderShootDetail(options) {
  return renderDay((id, clientOptions) => renderApp(`/shoot/${id}`, clientOptions), options);
}

/** Renders the calculator of a shoot that by default has `WRAPPED_TIMES`. */
export function renderCalculator({ shoot, ...options } = {}) {
  return renderDay((id, clientOptions) => renderApp(`/shoot/${id}/pay`, clientOptions), {
    ...options,
    shoot: { ...WRAPPED_TIMES, ...shoot },
  });
}
