import { CALENDAR_LINKS } from '../../../src/features/calendar/calendarLinks';
import { createCalendarExporter } from '../../../src/features/calendar/createCalendarExporter';
import { mergeServerRecords } from '../../../src/sync/mergeServerRecords';
import { createTestClient, startTestClient } from '../../support/createTestClient';
import { buildProduction, buildShoot, createTestId } from '../../support/factories';

async function createExporter(shootFields) {
  const production = buildProduction();
  const shoot = buildShoot({ productionId: production.id, ...shootFields });
  const client = await createTestClient({
    records: { productions: [production], shoots: [shoot] },
  });
  const { calendar, device } = client.services;
  device.setPermission('calendar', 'granted');
  return {
    ...createCalendarExporter(client, calendar),
    client,
    device,
    shoot,
    getEvents: () => device.getState().calendarEvents,
  };
}

async function createExporterWithEvent() {
  const exporter = await createExporter();
  await exporter.addShoots([exporter.shoot.id]);
  return exporter;
}

describe('addShoots', () => {
  test('creates an 8-hour event for a shoot without a wrap time', async () => {
    const { addShoots, shoot, getEvents } = await createExporter({ locationLabel: 'Stage 14' });

    await addShoots([shoot.id]);

    expect(getEvents()).toMatchObject([
      {
        title: 'Harbor Lights',
        location: 'Stage 14',
        startDate: '2027-01-12T15:00:00.000Z',
        endDate: '2027-01-12T23:00:00.000Z',
        timeZone: 'America/Los_Angeles',
      },
    ]);
  });

  test('ends an overnight event on the next day', async () => {
    const { addShoots, shoot, getEvents } = await createExporter({
      callTime: '18:00',
      wrapTime: '03:00',
      wrapsNextDay: true,
    });

    await addShoots([shoot.id]);

    expect(getEvents()).toMatchObject([{ endDate: '2027-01-13T11:00:00.000Z' }]);
  });

  test('creates an all-day event for a shoot without a call time', async () => {
    const { addShoots, shoot, getEvents } = await createExporter({ callTime: null });

    await addShoots([shoot.id]);

    expect(getEvents()).toMatchObject([{ allDay: true, startDate: '2027-01-12T00:00:00.000Z' }]);
  });

  test('marks an event that was exported without a mark', async () => {
    const { addShoots, client, shoot, getEvents } = await createExporter();
    await client.services.calendar.createEvent({
      title: 'Harbor Lights',
      notes: 'Principal · Call 7:00\u00a0AM · Added by Callwrap',
      startDate: new Date('2027-01-12T15:00Z'),
      endDate: new Date('2027-01-12T23:00Z'),
    });

    await addShoots([shoot.id]);

    expect(getEvents()).toMatchObject([{ notes: expect.stringContaining(shoot.id) }]);
  });

  test('creates one event for two concurrent calls', async () => {
    const { addShoots, shoot, getEvents } = await createExporter();

    await Promise.all([addShoots([shoot.id]), addShoots([shoot.id])]);

    expect(getEvents()).toHaveLength(1);
  });

  test('creates no second event after a restart', async () => {
    const { client, shoot, getEvents } = await createExporterWithEvent();
    await client.stopClient();
    const restartedClient = await startTestClient(client.services);

    await createCalendarExporter(restartedClient, client.services.calendar).addShoots([shoot.id]);

    expect(getEvents()).toHaveLength(1);
  });

  test('creates no second event when the link was lost by signing out', async () => {
    const { addShoots, client, shoot, getEvents } = await createExporterWithEvent();
    await client.actions.setDeviceValue(CALENDAR_LINKS, shoot.id, null);

    await addShoots([shoot.id]);

    expect(getEvents()).toHaveLength(1);
  });

  test('gives each of two identical shoots its own event', async () => {
    const { addShoots, client, shoot, getEvents } = await createExporterWithEvent();
    const copy = await client.actions.saveRecord('shoots', { ...shoot, id: createTestId() });

    await addShoots([copy.id]);

    expect(getEvents()).toHaveLength(2);
  });

  test('recreates an event that the user deleted', async () => {
    const { addShoots, device, shoot, getEvents } = await createExporterWithEvent();
    device.setState({ calendarEvents: [] });

    await addShoots([shoot.id]);

    expect(getEvents()).toHaveLength(1);
  });

  test('leaves no event when its link cannot be stored', async () => {
    const { addShoots, client, shoot, getEvents } = await createExporter();
    jest.spyOn(client.services.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

    await expect(addShoots([shoot.id])).rejects.toMatchObject({ name: 'StorageWriteError' });

    expect(getEvents()).toEqual([]);
  });
});

describe('reconcileEvents', () => {
  test('moves the event of an edited shoot', async () => {
    const { reconcileEvents, client, shoot, getEvents } = await createExporterWithEvent();
    await client.actions.updateShoot(shoot.id, { callTime: '09:30' });

    await reconcileEvents();

    expect(getEvents()).toMatchObject([{ startDate: '2027-01-12T17:30:00.000Z' }]);
  });

  test('writes nothing for an edit that the event does not show', async () => {
    const { reconcileEvents, client, shoot } = await createExporterWithEvent();
    const updateEvent = jest.spyOn(client.services.calendar, 'updateEvent');
    await client.actions.updateShoot(shoot.id, { rateCents: 120000 });

    await reconcileEvents();

    expect(updateEvent).not.toHaveBeenCalled();
  });

  test('removes the event of a canceled shoot', async () => {
    const { reconcileEvents, client, shoot, getEvents } = await createExporterWithEvent();
    await client.actions.updateShoot(shoot.id, { isCanceled: true });

    await reconcileEvents();

    expect(getEvents()).toEqual([]);
  });

  test('restores the event of a restored shoot', async () => {
    const { reconcileEvents, client, shoot, getEvents } = await createExporterWithEvent();
    await client.actions.cancelShoot(shoot.id);
    await reconcileEvents();
    await client.actions.restoreShoot(shoot.id);

    await reconcileEvents();

    expect(getEvents()).toMatchObject([{ title: 'Harbor Lights' }]);
  });

  test('removes the event of a deleted shoot', async () => {
    const { reconcileEvents, client, shoot, getEvents } = await createExporterWithEvent();
    await client.actions.deleteShoot(shoot.id);

    await reconcileEvents();

    expect(getEvents()).toEqual([]);
  });

  test('keeps the event of a shoot whose new production has not arrived', async () => {
    const { reconcileEvents, client, shoot, getEvents } = await createExporterWithEvent();
    await mergeServerRecords(client.store, {
      shoots: [{ ...shoot, productionId: createTestId() }],
    });

    await reconcileEvents();

    expect(getEvents()).toHaveLength(1);
  });

  test('does not recreate an event that the user deleted', async () => {
    const { reconcileEvents, client, device, shoot, getEvents } = await createExporterWithEvent();
    device.setState({ calendarEvents: [] });
    await client.actions.updateShoot(shoot.id, { callTime: '09:30' });

    await reconcileEvents();

    expect(getEvents()).toEqual([]);
  });

  test('repeats an update that failed', async () => {
    const { reconcileEvents, client, shoot, getEvents } = await createExporterWithEvent();
    jest.spyOn(client.services.calendar, 'updateEvent').mockRejectedValueOnce(new Error('Locked'));
    await client.actions.updateShoot(shoot.id, { callTime: '09:30' });
    await expect(reconcileEvents()).rejects.toThrow('Locked');

    await reconcileEvents();

    expect(getEvents()).toMatchObject([{ startDate: '2027-01-12T17:30:00.000Z' }]);
  });
});

describe('an exporter without links, as after signing in or on a second device', () => {
  async function createSecondExporter() {
    const firstExporter = await createExporterWithEvent();
    const { client, shoot } = firstExporter;
    await client.actions.setDeviceValue(CALENDAR_LINKS, shoot.id, null);
    return { ...firstExporter, ...createCalendarExporter(client, client.services.calendar) };
  }

  test('moves the event of a shoot that is edited after its search', async () => {
    const { reconcileEvents, client, shoot, getEvents } = await createSecondExporter();
    await reconcileEvents({ allowsSearch: true });
    await client.actions.updateShoot(shoot.id, { date: '2027-03-02' });

    await reconcileEvents();

    expect(getEvents()).toMatchObject([{ startDate: '2027-03-02T15:00:00.000Z' }]);
  });

  test('adds no second event for a shoot that has moved', async () => {
    const { addShoots, client, shoot, getEvents } = await createSecondExporter();
    await client.actions.updateShoot(shoot.id, { date: '2027-03-02' });

    await addShoots([shoot.id]);

    expect(getEvents()).toMatchObject([{ startDate: '2027-03-02T15:00:00.000Z' }]);
  });

  test('removes the event of a deleted shoot', async () => {
    const { reconcileEvents, client, shoot, getEvents } = await createSecondExporter();
    await client.actions.deleteShoot(shoot.id);

    await reconcileEvents({ allowsSearch: true });

    expect(getEvents()).toEqual([]);
  });

  test('leaves the event of another account', async () => {
    const { client, getEvents } = await createExporterWithEvent();
    const exporter = createCalendarExporter(await createTestClient(), client.services.calendar);

    await exporter.reconcileEvents({ allowsSearch: true });

    expect(getEvents()).toHaveLength(1);
  });
});
