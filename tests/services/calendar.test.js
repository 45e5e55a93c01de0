import {
  createEventAsync,
  deleteEventAsync,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  getEventAsync,
  getEventsAsync,
  updateEventAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from '../../src/services/calendar';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('expo-calendar/legacy');
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/New_York' }] }));

const EVENT = {
  title: 'Harbor Lights',
  startDate: new Date('2027-03-02T02:00:00Z'),
  endDate: new Date('2027-03-02T11:00:00Z'),
  timeZone: 'America/Los_Angeles',
  location: 'Stage 4',
  notes: 'Principal',
};
const NOT_FOUND_ERROR = {
  code: Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' }),
};

beforeEach(() => {
  jest.clearAllMocks();
  getEventAsync.mockResolvedValue({ id: 'event-1' });
});

describe('calendar.listEvents', () => {
  test('returns an event without notes with an empty text and a parsed start', async () => {
    getCalendarsAsync.mockResolvedValue([{ id: 'default', allowsModifications: true }]);
    getEventsAsync.mockResolvedValue([
      { id: 'event-1', title: 'Dentist', notes: null, startDate: '2027-03-02T02:00:00.000Z' },
    ]);

    expect(await calendar.listEvents(EVENT.startDate, EVENT.endDate)).toEqual([
      { id: 'event-1', title: 'Dentist', notes: '', startDate: EVENT.startDate },
    ]);
  });

  test('returns nothing when every calendar is read-only', async () => {
    getCalendarsAsync.mockResolvedValue([{ id: 'holidays', allowsModifications: false }]);
    getEventsAsync.mockRejectedValue(new Error('calendarIds must not be empty'));

    expect(await calendar.listEvents(EVENT.startDate, EVENT.endDate)).toEqual([]);
  });
});

describe('calendar.createEvent', () => {
  describeOnPlatform('ios', () => {
    test('uses the default calendar', async () => {
      getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });

      await calendar.createEvent(EVENT);

      expect(createEventAsync).toHaveBeenCalledWith('default', EVENT);
    });

    test('puts an all-day event on its date in the zone of the device', async () => {
      getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
      const [startDate, endDate] = [new Date('2027-03-02'), new Date('2027-03-03')];

      await calendar.createEvent({ ...EVENT, allDay: true, startDate, endDate, timeZone: 'UTC' });

      const localMidnight = new Date('2027-03-02T00:00-05:00');
      expect(createEventAsync.mock.lastCall[1]).toMatchObject({
        allDay: true,
        startDate: localMidnight,
        endDate: localMidnight,
      });
    });
  });

  describeOnPlatform('android', () => {
    const readOnly = {
      id: 'holidays',
      allowsModifications: false,
      isVisible: true,
      isPrimary: true,
    };
    const hidden = { id: 'hidden', allowsModifications: true, isVisible: false, isPrimary: true };
    const visible = { id: 'visible', allowsModifications: true, isVisible: true, isPrimary: false };
    const primary = { ...visible, id: 'primary', isPrimary: true };

    test.each([
      { calendars: [readOnly, hidden, visible, primary], expectedId: 'primary' },
      { calendars: [readOnly, hidden, visible], expectedId: 'visible' },
      { calendars: [readOnly, hidden], expectedId: 'hidden' },
    ])(
      'uses the $expectedId calendar when it is the best writable one',
      async ({ calendars, expectedId }) => {
        getCalendarsAsync.mockResolvedValue(calendars);

        await calendar.createEvent(EVENT);

        expect(createEventAsync).toHaveBeenCalledWith(expectedId, {
          ...EVENT,
          endTimeZone: 'America/Los_Angeles',
        });
      },
    );

    test('rejects without a writable calendar', async () => {
      getCalendarsAsync.mockResolvedValue([readOnly]);

      await expect(calendar.createEvent(EVENT)).rejects.toThrow('is writable');
    });
  });
});

describe('calendar.updateEvent', () => {
  test('clears a null location with an empty string', async () => {
    await calendar.updateEvent('event-1', { ...EVENT, location: null });

    expect(updateEventAsync).toHaveBeenCalledWith(
      'event-1',
      expect.objectContaining({ location: '' }),
    );
  });

  test('keeps the alarms that the user added', async () => {
    const alarms = [{ relativeOffset: -90 }];
    getEventAsync.mockResolvedValue({ id: 'event-1', alarms });

    await calendar.updateEvent('event-1', EVENT);

    expect(updateEventAsync).toHaveBeenCalledWith('event-1', {
      ...EVENT,
      ...Platform.select({ android: { endTimeZone: EVENT.timeZone } }),
      alarms,
    });
  });
});

describe('calendar.hasEvent', () => {
  test('returns true for an existing event', async () => {
    expect(await calendar.hasEvent('event-1')).toBe(true);
  });

  test('returns false for an event that the user deleted', async () => {
    getEventAsync.mockRejectedValue(NOT_FOUND_ERROR);

    expect(await calendar.hasEvent('event-1')).toBe(false);
  });

  test('rejects when the permission is missing', async () => {
    getEventAsync.mockRejectedValue(new Error('CALENDAR permission is required'));

    await expect(calendar.hasEvent('event-1')).rejects.toThrow('permission');
  });
});

describe('calendar.deleteEvent', () => {
  test('deletes an existing event', async () => {
    await calendar.deleteEvent('event-1');

    expect(deleteEventAsync).toHaveBeenCalledWith('event-1');
  });

  test('ignores an event that the user deleted', async () => {
    getEventAsync.mockRejectedValue(NOT_FOUND_ERROR);

    await calendar.deleteEvent('event-1');

    expect(deleteEventAsync).not.toHaveBeenCalled();
  });
});
