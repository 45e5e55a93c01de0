import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProduction } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

// 10:00 on January 19 in Los Angeles.
const NOW = '2027-01-19T18:00:00.000Z';

export const harborLights = buildProduction({ title: 'Harbor Lights' });
export const nightDesk = buildProduction({
  title: 'Night Desk',
  year: 2026,
  studio: 'Copperline Television',
  payrollCompany: 'Meridian Payroll',
});

/** Renders `path` for an account that has both productions. */
export async function renderShootRoute(path, { records, ...options } = {}) {
  const app = await renderApp(path, {
    now: NOW,
    records: { productions: [harborLights, nightDesk], ...records },
    ...options,
  });
  return {
    ...app,
    listRecords: (collection) => Object.values(app.client.store.getState()[collection]),
  };
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function pickDateTime(label, value) {
  await pressControl(new RegExp(`^${label}, `));
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), value);
  await advanceTime(0);
}
