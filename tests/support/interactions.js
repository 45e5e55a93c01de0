import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

function pressControl(role, name) {
  return userEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectRadio(name) {
  return pressControl('radio', name);
}

export function selectTab(name) {
  return pressControl('tab', name);
}

export function toggleCheckbox(name) {
  return pressControl('checkbox', name);
}

export function toggleSwitch(name) {
  return pressControl('switch', name);
}

/** Replaces the text of the field named `label`. */
export function fillField(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

/**
 * Opens the date or time field named `label` and confirms `value`.
 * @param {string} value `YYYY-MM-DD` or `HH:mm`.
 */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  await act(async () => fireEvent.changeText(screen.getByTestId('dateTimePicker'), value));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
