import { screen, userEvent } from '@testing-library/react-native';

import { buildProduction } from '../../support/factories';
import { fillField, pickDateTime, pressButton, selectRadio } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

export const HARBOR_LIGHTS = buildProduction({ title: 'Harbor Lights' });
export const NIGHT_DESK = buildProduction({
  title: 'Night Desk',
  year: 2026,
  studio: 'Copperline Television',
  payrollCompany: 'Meridian Payroll',
});

/** Renders `path` for an account that has both productions. */
export function renderShootRoute(path, { records, ...options } = {}) {
  return renderApp(path, {
    records: { productions: [HARBOR_LIGHTS, NIGHT_DESK], ...records },
    ...options,
  });
}

/** Renders the editor of a new shoot with a title, a 7:00 call and a $1,000 day rate. */
export async function renderFilledEditor() {
  const app = await renderShootRoute('/shoot/new');
  await fillField('Production', 'Paper Moons');
  await fillField('Rate', '1000');
  await pickDateTime('Call', '07:00');
  return app;
}

/** Opens the row named `rowTitle`, fills its field `label` and closes it. */
export async function fillRowField(rowTitle, label, text) {
  await pressButton(new RegExp(`^${rowTitle}, `));
  await fillField(label, text);
  await pressButton('Done');
}

export async function fillCoordinates(text) {
  await pressButton(/^Location, /);
  await pressButton(/Map link or coordinates/);
  await fillField('Coordinates', text);
  await pressButton('Done');
}

export async function chooseOption(label, optionName) {
  await pressButton(new RegExp(`^${label}, `));
  await selectRadio(optionName);
}

export function getJanuaryDate(dayOfMonth) {
  return screen.getByRole('checkbox', { name: new RegExp(`January ${dayOfMonth}\\b`) });
}

export async function pressJanuaryDates(daysOfMonth) {
  for (const dayOfMonth of daysOfMonth) {
    await userEvent.press(getJanuaryDate(dayOfMonth));
  }
}

export function openTerms() {
  return pressButton(/^Role and rules, /);
}

/** Selects each of `optionNames` in the sheet of role and rules, and closes it. */
export async function chooseTerms(...optionNames) {
  await openTerms();
  for (const name of optionNames) {
    await selectRadio(name);
  }
  await pressButton('Done');
}

export function getTermsRow() {
  return screen.getByRole('button', { name: /^Role and rules, / });
}
