import { ApiError } from '../../src/api/ApiError';
import { createSessionApi } from '../../src/api/createSessionApi';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHORIZED_ERROR = new ApiError({ status: 401, code: 'invalid_token' });

async function requireNewToken(accessToken) {
  if (accessToken !== NEW_TOKENS.accessToken) {
    throw UNAUTHORIZED_ERROR;
  }
  return 'accepted';
}

function createApiWithExpiredToken() {
  let tokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };
  const postRefresh = jest.fn(async () => NEW_TOKENS);
  const onEnded = jest.fn();
  const api = createSessionApi({
    http: { post: postRefresh },
    getTokens: () => tokens,
    async saveTokens(newTokens) {
      tokens = newTokens;
    },
    onEnded,
  });
  return { api, postRefresh, onEnded };
}

describe('callWithAccessToken', () => {
  test('shares one refresh between concurrent calls', async () => {
    const { api, postRefresh } = createApiWithExpiredToken();

    const results = await Promise.all([
      api.callWithAccessToken(requireNewToken),
      api.callWithAccessToken(requireNewToken),
    ]);

    expect(results).toEqual(['accepted', 'accepted']);
    expect(postRefresh).toHaveBeenCalledTimes(1);
  });

  test('does not refresh again for a 401 that arrives after the refresh', async () => {
    const { api, postRefresh } = createApiWithExpiredToken();
    const firstCall = api.callWithAccessToken(requireNewToken);

    await api.callWithAccessToken((token) => firstCall.then(() => requireNewToken(token)));

    expect(postRefresh).toHaveBeenCalledTimes(1);
  });

  test.each([401, 503])('keeps the session when a proxy answers the refresh %d', async (status) => {
    const { api, postRefresh, onEnded } = createApiWithExpiredToken();
    postRefresh.mockRejectedValue(new ApiError({ status }));

    await expect(api.callWithAccessToken(requireNewToken)).rejects.toMatchObject({ status });

    expect(onEnded).not.toHaveBeenCalled();
  });

  test('rejects after close', async () => {
    const { api } = createApiWithExpiredToken();

    api.close();

    await expect(api.callWithAccessToken(requireNewToken)).rejects.toMatchObject({
      code: 'session_closed',
    });
  });
});
