export const payments = {
  status: {
    expected: 'Expected',
    overdue: 'Overdue',
    paid: 'Paid',
    short: 'Short {{amount}}',
    canceled: 'Canceled',
  },
};
