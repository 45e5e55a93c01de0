import * as actions from './actions';
import { createTransaction } from './createTransaction';

/**
 * Runs the synchronous `action(transaction, ...parameters)`, writes its changes atomically and
 * resolves with its result. Rejects on an invalid record or a failed write.
 */
export async function runAction({ store, createId, getNow }, action, ...parameters) {
  let result;
  await store.commit(() => {
    const transaction = createTransaction({ store, createId, now: getNow() });
    result = action(transaction, ...parameters);
    return transaction.getChanges();
  });
  return result;
}

/** Binds every export of ./actions to the `{ store, createId, getNow }` of one session. */
export function createActions(context) {
  return Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [
      name,
      (...parameters) => runAction(context, action, ...parameters),
    ]),
  );
}
