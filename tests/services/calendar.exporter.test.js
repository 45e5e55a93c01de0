import { MS_PER_DAY } from '../../src/domain/dates';
import { createCalendarExporter } from '../../src/features/calendar/createCalendarExporter';
import { calendar } from '../../src/services/calendar';
import { createTestClient } from '../support/createTestClient';
import { describeOnPlatform } from '../support/describeOnPlatform';
import { buildProduction, buildShoot } from '../support/factories';
import { nativeState, resetNativeState } from '../support/fakeExpoCalendar';

jest.mock('expo-calendar/legacy', () => require('../support/fakeExpoCalendar'));

const PRODUCTION = buildProduction();
const [TUESDAY, WEDNESDAY] = ['2027-01-12', '2027-01-13'].map((date) =>
  buildShoot({ productionId: PRODUCTION.id, date, callTime: '07:00' }),
);
const UNRELATED_EVENT = {
  id: 'gym',
  title: 'Gym',
  startDate: '2027-01-12T02:00:00.000Z',
  endDate: '2027-01-12T03:00:00.000Z',
};

async function createExporter() {
  const records = { productions: [PRODUCTION], shoots: [TUESDAY, WEDNESDAY] };
  const client = await createTestClient({ records });
  return { ...createCalendarExporter(client, calendar), actions: client.actions };
}

function listShootStarts() {
  return [...nativeState.eventsById.values()]
    .filter(({ title }) => title === PRODUCTION.title)
    .map(({ startDate }) => startDate);
}

beforeEach(resetNativeState);

test('the exporter keeps the times of two events that one reconciliation updates', async () => {
  const { addShoots, reconcileEvents, actions } = await createExporter();
  await addShoots([TUESDAY.id, WEDNESDAY.id]);
  await actions.updateShoot(TUESDAY.id, { callTime: '08:00' });
  await actions.updateShoot(WEDNESDAY.id, { callTime: '09:00' });

  await reconcileEvents();

  expect(listShootStarts()).toEqual(['2027-01-12T16:00:00.000Z', '2027-01-13T17:00:00.000Z']);
});

test.each([
  { elapsedMs: MS_PER_DAY - 1, expectedCount: 1 },
  { elapsedMs: MS_PER_DAY, expectedCount: 2 },
])(
  'the exporter has searched $expectedCount times after a foreground $elapsedMs ms after launch',
  async ({ elapsedMs, expectedCount }) => {
    nativeState.eventsById.set('gym', UNRELATED_EVENT);
    const { reconcileEvents } = await createExporter();
    await reconcileEvents({ allowsSearch: true });
    jest.setSystemTime(Date.now() + elapsedMs);

    await reconcileEvents({ allowsSearch: true });

    expect(nativeState.leakedCursorCount).toBe(expectedCount);
  },
);

describeOnPlatform('android', () => {
  describe('with an unrelated event whose recurrence rule is empty', () => {
    beforeEach(() => {
      nativeState.eventsById.set('gym', { ...UNRELATED_EVENT, rrule: '' });
    });

    test('adding a shoot twice creates one event', async () => {
      const { addShoots } = await createExporter();

      await addShoots([TUESDAY.id]);
      await addShoots([TUESDAY.id]);

      expect(listShootStarts()).toEqual(['2027-01-12T15:00:00.000Z']);
    });

    test('a launch updates an event by its stored id', async () => {
      const { addShoots, reconcileEvents, actions } = await createExporter();
      await addShoots([TUESDAY.id]);
      await actions.updateShoot(TUESDAY.id, { callTime: '08:00' });
      jest.setSystemTime(Date.now() + MS_PER_DAY);

      await reconcileEvents({ allowsSearch: true });

      expect(listShootStarts()).toEqual(['2027-01-12T16:00:00.000Z']);
    });
  });
});
