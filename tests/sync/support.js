import { buildAccount } from '../support/accounts';
import { flushPromises } from '../support/clock';
import { buildPullPage } from '../support/createFakeApi';
import { createTestClient } from '../support/createTestClient';
import { createTestServices } from '../support/createTestServices';
import { RATES } from '../support/rates';

/** Resolves with an idle client whose `routes`, `sockets` and `uploadFile` are Jest mocks. */
export async function createOnlineClient(records) {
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
  const uploadFile = jest
    .spyOn(services.fileSystem, 'uploadFile')
    .mockImplementation(async ({ fields, mimeType }) => ({
      status: 200,
      body: JSON.stringify({ remoteUrl: `/files/${fields.id}`, mimeType, sizeBytes: 1 }),
    }));
  const client = await createTestClient({ records, routes, services, isOnline: true });
  await flushPromises();
  Object.values(routes).forEach((route) => route.mockClear());
  return { ...client, routes, sockets, uploadFile };
}
