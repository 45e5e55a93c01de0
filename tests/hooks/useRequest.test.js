import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useRequest } from '../../src/hooks/useRequest';

function renderRequest(sendRequest, initialProps = {}) {
  return renderHook((options) => useRequest(sendRequest, options), { initialProps });
}

describe('useRequest', () => {
  test('sends nothing while isEnabled is false', () => {
    const sendRequest = jest.fn();

    renderRequest(sendRequest, { isEnabled: false });

    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('sends a failed request again on retryRequest', async () => {
    const sendRequest = jest.fn().mockRejectedValueOnce(new Error('timeout'));
    const { result } = renderRequest(sendRequest.mockResolvedValue('response'));
    await waitFor(() => expect(result.current.status).toBe('failed'));

    await act(async () => result.current.retryRequest());

    expect(result.current).toMatchObject({ status: 'ready', response: 'response' });
  });

  test('ignores a response that arrives after its key changed', async () => {
    const resolvers = [];
    const sendRequest = () => new Promise((resolve) => resolvers.push(resolve));
    const { result, rerender } = renderRequest(sendRequest, { key: 'first' });
    rerender({ key: 'second' });

    await act(async () => resolvers[1]('current'));
    await act(async () => resolvers[0]('stale'));

    expect(result.current.response).toBe('current');
  });
});
