import { createOnlineClient } from './support';
import { flushPromises } from '../support/clock';
import { buildHttpError } from '../support/createFakeApi';
import { buildGoal } from '../support/factories';

const HOUR_MS = 3_600_000;

function receiveMessage(socket, message) {
  socket.onmessage({ data: JSON.stringify(message) });
  return flushPromises();
}

describe('createSyncEngine', () => {
  test('pushes an edit after an hour of 503 responses', async () => {
    const { store, actions, routes } = await createOnlineClient();
    routes['POST /sync'].mockRejectedValue(buildHttpError(503));
    await actions.saveRecord('goals', buildGoal());
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    routes['POST /sync'].mockResolvedValue({ revision: 2 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.getState().pendingCount).toBe(0);
  });

  test('does not retry before Retry-After', async () => {
    const { sync, routes } = await createOnlineClient();
    routes['GET /sync'].mockRejectedValue(buildHttpError(429, {}, { 'retry-after': '120' }));

    await sync.syncNow();
    await jest.advanceTimersByTimeAsync(119_000);

    expect(routes['GET /sync']).toHaveBeenCalledTimes(1);
  });

  test('sends nothing while offline', async () => {
    const { actions, routes, services } = await createOnlineClient();
    services.device.setOnline(false);

    await actions.saveRecord('goals', buildGoal());
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(routes['POST /sync']).not.toHaveBeenCalled();
  });

  test.each(['GET /sync', 'GET /rates', 'GET /account'])(
    'sends %s on foreground',
    async (route) => {
      const { routes, services } = await createOnlineClient();

      services.device.emitForeground();
      await flushPromises();

      expect(routes[route]).toHaveBeenCalledTimes(1);
    },
  );

  test('reports the error of a failed syncNow', async () => {
    const { store, sync, routes } = await createOnlineClient();
    routes['GET /sync'].mockRejectedValue(buildHttpError(503));

    await expect(sync.syncNow()).resolves.toBe(false);

    expect(store.getState().syncError.status).toBe(503);
  });

  test('leaves no timer after stopClient', async () => {
    const { sync, routes, sockets, stopClient } = await createOnlineClient();
    routes['GET /sync'].mockRejectedValue(buildHttpError(503));
    await sync.syncNow();
    await sockets[0].onclose({ code: 1006 });

    await stopClient();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('createLiveConnection', () => {
  test.each([
    { message: { type: 'ready' }, pullCount: 1 },
    { message: { type: 'revision_changed', revision: 2 }, pullCount: 1 },
    { message: { type: 'revision_changed', revision: 1 }, pullCount: 0 },
  ])('pulls $pullCount times at revision 1 for $message', async ({ message, pullCount }) => {
    const { routes, sockets } = await createOnlineClient();

    await receiveMessage(sockets[0], message);

    expect(routes['GET /sync']).toHaveBeenCalledTimes(pullCount);
  });

  test('refetches the account for account_changed', async () => {
    const { routes, sockets } = await createOnlineClient();

    await receiveMessage(sockets[0], { type: 'account_changed' });

    expect(routes['GET /account']).toHaveBeenCalledTimes(1);
  });

  test('reconnects with a refreshed token after close code 4401', async () => {
    const { routes, sockets } = await createOnlineClient();
    routes['POST /auth/refresh'] = () => ({ accessToken: 'access-2', refreshToken: 'refresh-2' });

    await sockets[0].onclose({ code: 4401 });
    await jest.advanceTimersByTimeAsync(1000);
    sockets[1].onopen();

    expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"access-2"}');
  });

  test('does not reconnect while offline', async () => {
    const { services, sockets } = await createOnlineClient();

    services.device.setOnline(false);
    await sockets[0].onclose({ code: 1006 });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(sockets).toHaveLength(1);
  });
});
