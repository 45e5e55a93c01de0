import { Settings } from 'luxon';

import {
  buildPickerProps,
  formatPickerValue,
} from '../../../src/services/dateTimePicker/pickerValue';

afterEach(() => {
  Settings.defaultZone = 'system';
});

describe.each(['Pacific/Honolulu', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'formatPickerValue in %s',
  (zone) => {
    test.each([
      { mode: 'date', value: '2027-03-01' },
      { mode: 'date', value: '2027-03-14' },
      { mode: 'time', value: '00:00' },
      { mode: 'time', value: '02:30' },
    ])('returns the $mode $value that the picker was given', ({ mode, value }) => {
      Settings.defaultZone = zone;

      expect(formatPickerValue(mode, buildPickerProps(mode, value).value)).toBe(value);
    });
  },
);
