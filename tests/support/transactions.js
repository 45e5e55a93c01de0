import { buildContact, createTestId } from './factories';
import { runAction } from '../../src/store/createActions';

/** Runs `action(transaction, ...parameters)` on the client's store, and resolves with its result. */
export function runTestAction({ store }, action, ...parameters) {
  return runAction({ store, createId: createTestId, getNow: Date.now }, action, ...parameters);
}

export function saveContacts(client, contactCount, overrides) {
  return runTestAction(client, (transaction) =>
    Array.from({ length: contactCount }, () =>
      transaction.saveRecord('contacts', buildContact(overrides)),
    ),
  );
}
