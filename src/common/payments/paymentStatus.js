export const STATUS_STYLES = {
  expected: { tone: 'info', icon: 'time-outline' },
  delayed: { tone: 'primary', icon: 'hourglass-outline' },
  overdue: { tone: 'error', icon: 'alert' },
  paid: { tone: 'success', icon: 'checkmark' },
  short: { tone: 'primary', icon: 'remove' },
};
