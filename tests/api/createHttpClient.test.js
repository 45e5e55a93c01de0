import { createHttpClient } from '../../src/api/createHttpClient';
import { buildHttpError, createFakeApi } from '../support/createFakeApi';

function requestRates(route) {
  const adapter = createFakeApi({ 'GET /rates': route });
  return createHttpClient({ apiUrl: 'https://api.example.com', adapter }).get('/rates');
}

describe('createHttpClient', () => {
  test('resolves with the response body', async () => {
    await expect(requestRates(() => ({ rateTable: [] }))).resolves.toEqual({ rateTable: [] });
  });

  test('rejects with code network when no response arrives', async () => {
    await expect(requestRates(null)).rejects.toMatchObject({ code: 'network', status: null });
  });

  test.each(['<html>', ''])('rejects with code network for a 200 with body "%s"', async (data) => {
    const http = createHttpClient({ adapter: async () => ({ status: 200, headers: {}, data }) });

    await expect(http.get('/rates')).rejects.toMatchObject({ code: 'network' });
  });

  test("rejects with the server's code, status and Retry-After", async () => {
    const error = buildHttpError(429, { code: 'rate_limited' }, { 'retry-after': '90' });

    await expect(requestRates(() => Promise.reject(error))).rejects.toMatchObject({
      code: 'rate_limited',
      status: 429,
      retryAfterSeconds: 90,
    });
  });
});
