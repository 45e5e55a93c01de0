// src/domain reads these as plain data, because it cannot depend on react-i18next. Luxon's own month
// and weekday names are null on iOS Hermes.
export const formats = {
  monthNames: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
  weekdayNames: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  beforeNoon: 'AM',
  afterNoon: 'PM',
  kilobytes: 'KB',
  megabytes: 'MB',
};
