import { act, fireEvent, screen } from '@testing-library/react-native';

import { getTimestamp, MS_PER_MINUTE } from '../../../src/domain/dates';
import { buildMealBreak, buildShootRow } from '../../support/factories';
import { renderApp, renderScreen } from '../../support/renderApp';

/** With the default 07:00 call and $1,000 rate, 12 worked hours that pay $1,750.00. */
export const WRAPPED_TIMES = { wrapTime: '19:30', mealBreaks: [buildMealBreak('13:00', '13:30')] };

async function renderRow(render, { time = '20:00', profile, ...rowOverrides }) {
  const { shoot, production, paycheck, payment } = buildShootRow(rowOverrides);
  const records = {
    shoots: [shoot],
    productions: [production],
    paychecks: paycheck ? [paycheck] : [],
    paycheckPayments: payment ? [payment] : [],
  };
  const now = new Date(getTimestamp(shoot.date, time, shoot.timeZone)).toISOString();
  const view = await render(shoot.id, { records, profile, now });
  const pressControl = (role, name) => view.user.press(screen.getByRole(role, { name }));
  const pressButton = (name) => pressControl('button', name);

  async function pickDateTime(label, value) {
    await pressButton(new RegExp(`^${label}, `));
    await act(async () => fireEvent.changeText(screen.getByTestId('dateTimePicker'), value));
  }

  return {
    ...view,
    shootId: shoot.id,
    getShoot: () => view.client.store.getState().shoots[shoot.id],
    getPaycheck: () => view.client.store.getState().paychecks[shoot.id],
    fillField: (label, text) => view.user.paste(screen.getByLabelText(label), text),
    pressControl,
    pressButton,
    pickDateTime,
  };
}

/** Renders `renderElement(shootId)`. `options` are `buildShootRow`'s, and the local `time`. */
export function renderShootElement(renderElement, options = {}) {
  return renderRow((id, clientOptions) => renderScreen(renderElement(id), clientOptions), options);
}

export function renderHome(options) {
  return renderRow((_id, clientOptions) => renderApp('/', clientOptions), options);
}

export function renderShootDetail(options) {
  return renderRow((id, clientOptions) => renderApp(`/shoot/${id}`, clientOptions), options);
}

/** Renders the calculator of a shoot that by default has `WRAPPED_TIMES`. */
export function renderCalculator({ shoot, ...options } = {}) {
  return renderRow((id, clientOptions) => renderApp(`/shoot/${id}/pay`, clientOptions), {
    ...options,
    shoot: { ...WRAPPED_TIMES, ...shoot },
  });
}

export function advanceMinutes(minutes) {
  return act(() => jest.advanceTimersByTimeAsync(minutes * MS_PER_MINUTE));
}
