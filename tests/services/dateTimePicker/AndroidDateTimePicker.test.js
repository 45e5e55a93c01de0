import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../../../src/services/dateTimePicker/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(props) {
  return (
    <AndroidDateTimePicker
      mode="time"
      value="07:00"
      onConfirm={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

const getDialogProps = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  test('does not reopen the dialog when its callbacks change', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('passes the picked time to the latest onConfirm', () => {
    const onConfirm = jest.fn();
    render(buildPicker());
    screen.rerender(buildPicker({ onConfirm }));

    getDialogProps().onValueChange({}, new Date('2027-03-14T19:30:00Z'));

    expect(onConfirm).toHaveBeenCalledWith('19:30');
  });

  test('calls onDismiss when the user cancels', () => {
    const onDismiss = jest.fn();
    render(buildPicker({ onDismiss }));

    getDialogProps().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('calls onDismiss when the dialog fails to open', () => {
    const onDismiss = jest.fn();
    render(buildPicker({ onDismiss }));

    getDialogProps().onError(new Error('E_NO_ACTIVITY'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when it unmounts', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
