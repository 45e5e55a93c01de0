import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../../../src/i18n';
import { IosDateTimePicker } from '../../../src/services/dateTimePicker/IosDateTimePicker';
import { pressButton } from '../../support/interactions';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-screens', () => ({ FullWindowOverlay: 'FullWindowOverlay' }));

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <I18nextProvider i18n={i18n}>
      <IosDateTimePicker mode="time" label="Call" value="07:00" {...callbacks} />
    </I18nextProvider>,
  );
  return callbacks;
}

function pickTime(time) {
  fireEvent(screen.getByLabelText('Call'), 'valueChange', {}, new Date(`2000-01-01T${time}Z`));
}

describe('IosDateTimePicker', () => {
  test('confirms the initial value when the user changes nothing', async () => {
    const { onConfirm } = renderPicker();

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith('07:00');
  });

  test('confirms only the last picked value', async () => {
    const { onConfirm } = renderPicker();
    pickTime('08:00');
    pickTime('08:30');

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([['08:30']]);
  });

  test('discards the picked value on Cancel', async () => {
    const { onConfirm, onDismiss } = renderPicker();
    pickTime('08:00');

    await pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
