import { buildAccount } from '../support/accounts';
import { flushPromises } from '../support/clock';
import { buildPullPage } from '../support/createFakeApi';
import { createTestClient } from '../support/createTestClient';
import { createTestServices } from '../support/createTestServices';
import { RATES } from '../support/rates';
import { acceptUpload } from '../support/transfers';

/** Resolves with an idle client whose `routes`, `sockets` and `uploadFile` are Jest mocks. */
export async function createOnlineClient() {
  const routes = {
    'GET /account': jest.fn(() => buildAccount()),
    'GET /health': jest.fn(() => ({ status: 'ok' })),
    'GET /rates': jest.fn(() => RATES),
    'GET /sync': jest.fn(() => buildPullPage()),
    'POST /sync': jest.fn(() => ({ revision: 1 })),
  };
  const sockets = [];
  const services = createTestServices({
    createWebSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  const uploadFile = jest.spyOn(services.fileSystem, 'uploadFile').mockImplementation(acceptUpload);
  const client = await createTestClient({ routes, services, isOnline: true });
  await flushPromises();
  Object.values(routes).forEach((route) => route.mockClear());
  return { ...client, routes, sockets, uploadFile };
}

/** Attaches the file that `createPickedFile` builds from `file`, and resolves with its id. */
export async function attachPhoto({ sync, services }, file) {
  const attachment = await sync.attachFile(services.device.createPickedFile(file), {
    kind: 'photo',
  });
  await flushPromises();
  return attachment.id;
}
