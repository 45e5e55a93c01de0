export const services = {
  done: 'Done',
  notificationChannel: 'Overdue checks',
};
