/** Waits for the oldest unread code that the server mailed to `email`. */
export async function readCode(email) {
  const response = await fetch(`${process.env.E2E_MAILBOX_URL}/${encodeURIComponent(email)}`);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(body);
  }
  return body;
}
