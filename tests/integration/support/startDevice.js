import { AxiosError, getAdapter } from 'axios';
import { WebSocket } from 'ws';

import { createClient } from '../../../src/sync/createClient';
import { createTestServices } from '../../support/createTestServices';

const sendOverHttp = getAdapter('http');

export function buildNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export async function syncInOrder(devices) {
  for (const device of devices) {
    await device.syncRecords();
  }
}

/**
 * Starts the app's real client on an in-memory device that talks to `apiUrl`.
 * @param {boolean} [options.isManual] The device reports no connection, so it syncs only on request.
 */
export async function startDevice({ isManual = false, ...serviceOverrides }) {
  const services = createTestServices({
    createWebSocket: (url) => new WebSocket(url),
    ...serviceOverrides,
  });
  services.device.setOnline(!isManual);
  let client;
  let fixedNow = null;

  const device = {
    services,
    /** Every API request so far, such as 'POST /sync'. */
    requests: [],
    /** Replace it to delay, drop or change requests. `send` passes the request to the server. */
    interceptRequest: ({ send }) => send(),
    getSession: () => client.sessionStore.getState(),
    getState: () => device.store.getState(),
    setOnline: services.device.setOnline,
    setClock(instant) {
      fixedNow = new Date(instant).getTime();
    },
    stop: () => client.stopClient(),
    async restart() {
      await client.stopClient();
      await launchApp();
    },
    /** Syncs, and rejects with the cause of a failure. */
    async syncRecords() {
      if (!(await device.sync.syncNow())) {
        throw device.getState().syncError;
      }
    },
  };

  async function httpAdapter(config) {
    if (!isManual && !device.getSession().isOnline) {
      throw buildNetworkError();
    }
    const route = `${config.method.toUpperCase()} ${config.url}`;
    device.requests.push(route);
    return device.interceptRequest({
      route,
      send: () => sendOverHttp({ ...config, proxy: false }),
    });
  }

  function launchApp() {
    client = createClient(services, { getNow: () => fixedNow ?? Date.now(), httpAdapter });
    Object.assign(device, {
      auth: client.auth,
      billing: client.billing,
      recovery: client.recovery,
    });
    // Adds the signed-in user's `store`, `actions` and `sync`.
    client.sessionStore.subscribe(({ userScope }) => Object.assign(device, userScope));
    return client.startClient();
  }

  await launchApp();
  return device;
}
