export const services = {
  notificationChannel: 'Overdue checks',
};
