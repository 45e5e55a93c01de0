import { act, screen } from '@testing-library/react-native';

import { mergeServerRecords } from '../../../src/sync/mergeServerRecords';

const REMOTE_UPDATED_AT = '2099-01-01T00:00:00.000Z';

export function pressButton(user, name) {
  return user.press(screen.getByRole('button', { name }));
}

export function listContacts(client) {
  return Object.values(client.store.getState().contacts);
}

/** Applies `contact` as a newer version pulled from the server. */
export function receiveContact(client, contact) {
  const contacts = [{ ...contact, updatedAt: REMOTE_UPDATED_AT }];
  return act(() => mergeServerRecords(client.store, { contacts }));
}
