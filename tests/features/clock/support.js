import { buildDay, buildMealBreak, buildRecords } from '../../support/factories';
import { renderApp, renderScreen } from '../../support/renderApp';

export const WRAPPED_TIMES = { wrapTime: '19:30', mealBreaks: [buildMealBreak('13:00', '13:30')] };
export const PLANNED_TIMES = {
  wrapTime: '19:30',
  isWrapPlanned: true,
  mealBreaks: [buildMealBreak('13:00', '13:30', { isPlanned: true })],
};

/** Takes the options of `buildDay`, and the local `date` and `time`. The shoot is on January 12. */
async function renderWithDay(render, { date = '2027-01-12', time = '20:00', ...dayOptions } = {}) {
  const day = buildDay(dayOptions);
  const shootId = day.shoot.id;
  const app = await render(shootId, { now: `${date}T${time}-08:00`, records: buildRecords([day]) });
  return { ...app, shootId, getShoot: () => app.listRecords('shoots')[0] };
}

export function renderShootElement(createElement, options) {
  return renderWithDay((id, appOptions) => renderScreen(createElement(id), appOptions), options);
}

export function renderHome(options) {
  return renderWithDay((_id, appOptions) => renderApp('/', appOptions), options);
}

export function renderShootDetail(options) {
  return renderWithDay((id, appOptions) => renderApp(`/shoot/${id}`, appOptions), options);
}
