import { createHttpClient } from '../../src/api/createHttpClient';
import { zRates } from '../../src/api/schemas';
import { buildHttpError, createFakeApi } from '../support/createFakeApi';
import { RATES } from '../support/rates';

function requestRates(route) {
  const adapter = createFakeApi({ 'GET /rates': route });
  return createHttpClient({ apiUrl: 'https://api.example.com', adapter }).get('/rates', {
    responseSchema: zRates,
  });
}

describe('createHttpClient', () => {
  test('resolves with the response body', async () => {
    await expect(requestRates(() => RATES)).resolves.toEqual(RATES);
  });

  test('rejects with code network when no response arrives', async () => {
    await expect(requestRates(null)).rejects.toMatchObject({ code: 'network', status: null });
  });

  describe.each([
    { expectedBody: 'rates', responseSchema: zRates },
    { expectedBody: 'no body', responseSchema: undefined },
  ])('when it expects $expectedBody', ({ responseSchema }) => {
    test.each(['<html>', '', { captive: true }])(
      'rejects a 200 with %j as code network',
      async (data) => {
        const adapter = async (config) => ({ config, status: 200, headers: {}, data });

        const request = createHttpClient({ adapter }).get('/rates', { responseSchema });

        await expect(request).rejects.toMatchObject({ code: 'network' });
      },
    );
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
