import * as actions from './actions';
import { createTransaction } from './createTransaction';

/**
 * Binds every export of ./actions to a store. An action is a synchronous function
 * `(transaction, ...parameters)`. Its bound form takes the parameters alone, writes with one
 * setMany and resolves with the action's result. It rejects on an invalid record or a failed write.
 */
export function createActions({ store, createId, getNow }) {
  async function runAction(action, parameters) {
    let result;
    await store.commit(() => {
      const transaction = createTransaction({ store, createId, now: getNow() });
      result = action(transaction, ...parameters);
      return transaction.getChanges();
    });
    return result;
  }

  return Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [
      name,
      (...parameters) => runAction(action, parameters),
    ]),
  );
}
