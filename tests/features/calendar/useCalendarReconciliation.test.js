import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { AddToCalendarChip } from '../../../src/features/calendar/AddToCalendarChip';
import { useCalendarReconciliation } from '../../../src/features/calendar/useCalendarReconciliation';
import { buildProduction, buildShoot } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const production = buildProduction();
const shoot = buildShoot({ productionId: production.id });

function Reconciler() {
  useCalendarReconciliation();
  return null;
}

async function renderWithEvent() {
  const onRender = jest.fn();
  const { client, device, receiveRecords } = await renderScreen(
    <>
      <Profiler id="reconciler" onRender={onRender}>
        <Reconciler />
      </Profiler>
      <AddToCalendarChip shootId={shoot.id} />
    </>,
    { records: { productions: [production], shoots: [shoot] } },
  );
  await pressButton('Add to calendar');
  onRender.mockClear();
  return {
    client,
    device,
    onRender,
    getEvents: () => device.getState().calendarEvents,
    receiveRecords,
  };
}

describe('useCalendarReconciliation', () => {
  test('renames the event when another device renames the production', async () => {
    const { getEvents, receiveRecords } = await renderWithEvent();

    await receiveRecords({ productions: [{ ...production, title: 'Night Desk' }] });

    expect(getEvents()).toMatchObject([{ title: 'Night Desk' }]);
  });

  test('removes the event when another device deletes the shoot', async () => {
    const { getEvents, receiveRecords } = await renderWithEvent();

    await receiveRecords({ shoots: [{ ...shoot, deletedAt: shoot.updatedAt }] });

    expect(getEvents()).toEqual([]);
  });

  test('applies a missed change on foreground once the permission is granted again', async () => {
    const { device, getEvents, receiveRecords } = await renderWithEvent();
    device.setPermission('calendar', 'denied');
    await receiveRecords({ shoots: [{ ...shoot, isCanceled: true }] });
    device.setPermission('calendar', 'granted');

    await act(async () => device.emitForeground());

    expect(getEvents()).toEqual([]);
  });

  test('warns when an event cannot be updated because access was revoked', async () => {
    const { device, receiveRecords } = await renderWithEvent();
    device.setPermission('calendar', 'denied');

    await receiveRecords({ shoots: [{ ...shoot, callTime: '09:30' }] });

    expect(screen.getByText(/because calendar access is off/)).toBeOnTheScreen();
  });

  test('shows an error when the calendar rejects an update', async () => {
    const { client, receiveRecords } = await renderWithEvent();
    jest.spyOn(client.services.calendar, 'updateEvent').mockRejectedValue(new Error('Locked'));

    await receiveRecords({ shoots: [{ ...shoot, callTime: '09:30' }] });

    expect(screen.getByText(/Couldn’t update a shoot in your calendar/)).toBeOnTheScreen();
  });

  test('does not render its caller when a shoot changes', async () => {
    const { onRender, receiveRecords } = await renderWithEvent();

    await receiveRecords({ shoots: [{ ...shoot, callTime: '09:30' }] });

    expect(onRender).not.toHaveBeenCalled();
  });
});
