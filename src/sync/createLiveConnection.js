import { getBackoffDelayMs } from './backoff';
import { parseJson } from '../api/parseJson';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps a WebSocket to /sync/live open between `connect` and `disconnect`. */
export function createLiveConnection({ api, apiUrl, createWebSocket, onMessage }) {
  const url = `${apiUrl.replace(/^http/, 'ws')}/sync/live`;
  let currentSocket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function connect() {
    disconnect();
    const socket = createWebSocket(url);
    const accessToken = api.getAccessToken();
    currentSocket = socket;

    // Sends the token in a message, because URLs end up in access logs.
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = (event) => {
      const message = parseJson(event.data);
      if (socket === currentSocket && message) {
        failureCount = 0;
        onMessage(message);
      }
    };
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = async (event) => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        // Ignores errors: the next connection closes with the same code and retries the refresh.
        await api.refreshAccessToken(accessToken).catch(() => {});
      }
      if (socket === currentSocket) {
        reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
        failureCount += 1;
      }
    };
  }

  function disconnect() {
    const socket = currentSocket;
    currentSocket = null;
    clearTimeout(reconnectTimer);
    socket?.close();
  }

  return { connect, disconnect };
}
