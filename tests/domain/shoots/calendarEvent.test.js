import { getCalendarEventTimes } from '../../../src/domain/shoots/calendarEvent';
import { buildShoot } from '../../support/factories';

describe('getCalendarEventTimes', () => {
  test('ends an overnight shoot on the next day', () => {
    const shoot = buildShoot({ callTime: '18:00', wrapTime: '03:00', wrapsNextDay: true });

    expect(getCalendarEventTimes(shoot)).toEqual({
      allDay: false,
      startDate: new Date('2027-01-12T18:00-08:00'),
      endDate: new Date('2027-01-13T03:00-08:00'),
      timeZone: 'America/Los_Angeles',
    });
  });

  test('ends a shoot with no wrap 8 hours after call', () => {
    const { endDate } = getCalendarEventTimes(buildShoot({ callTime: '18:00' }));

    expect(endDate).toEqual(new Date('2027-01-13T02:00-08:00'));
  });
});
