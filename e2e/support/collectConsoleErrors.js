const FAILING_MESSAGE_TYPES = ['error', 'warning'];
// Chromium logs these itself: for a blocked or canceled request, and for an HTTP error status.
const ABORTED_REQUEST_PATTERN =
  /net::ERR_(INTERNET_DISCONNECTED|FAILED)$|WebSocket is closed before/;
const CLIENT_ERROR_PATTERN = /^Failed to load resource: .* status of 4\d\d/;

function isExpectedNetworkMessage(message) {
  const isApiRequest = message.location().url.startsWith(process.env.E2E_API_URL);
  return (
    ABORTED_REQUEST_PATTERN.test(message.text()) ||
    (isApiRequest && CLIENT_ERROR_PATTERN.test(message.text()))
  );
}

/** Appends each console error, console warning and uncaught exception in `context` to `errors`. */
export function collectConsoleErrors(context, errors) {
  context.on('console', (message) => {
    if (FAILING_MESSAGE_TYPES.includes(message.type()) && !isExpectedNetworkMessage(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack || webError.error().message),
  );
}
