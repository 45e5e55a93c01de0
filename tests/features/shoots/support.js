import { buildProduction, buildShoot } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export const HARBOR_LIGHTS = buildProduction({ title: 'Harbor Lights' });
export const NIGHT_DESK = buildProduction({ title: 'Night Desk' });

/** Builds one Night Desk shoot for each date. */
export function buildNightDeskShoots(dates, overrides) {
  return dates.map((date) => buildShoot({ productionId: NIGHT_DESK.id, date, ...overrides }));
}

/** Renders `path` for an account that has both productions and `records`. */
export function renderWithRecords(path, records, options) {
  return renderApp(path, {
    records: { productions: [HARBOR_LIGHTS, NIGHT_DESK], ...records },
    ...options,
  });
}
