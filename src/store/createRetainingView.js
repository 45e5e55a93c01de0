// The collections whose records have a detail screen and can be restored by a save.
const RETAINED_COLLECTIONS = ['shoots', 'payments', 'contacts'];

/**
 * Creates a read-only view of `store`. Between `retainRecords()` and the call of the function that
 * it returns, the view's state still contains the shoots, payments and contacts that get deleted.
 */
export function createRetainingView(store) {
  const listeners = new Set();
  let retainCount = 0;
  let sourceState = null;
  let viewState = null;

  function buildViewState(state) {
    const tablePairs = RETAINED_COLLECTIONS.flatMap((name) => {
      const table = viewState[name];
      if (state[name] === sourceState[name]) {
        return table === state[name] ? [] : [[name, table]];
      }
      const hasDeletion = Object.keys(table).some((id) => !(id in state[name]));
      return hasDeletion ? [[name, { ...table, ...state[name] }]] : [];
    });
    // Returns `state` itself when possible, so that selectors share their results with other screens.
    return tablePairs.length > 0 ? { ...state, ...Object.fromEntries(tablePairs) } : state;
  }

  function getState() {
    const state = store.getState();
    if (retainCount === 0) {
      return state;
    }
    if (state !== sourceState) {
      viewState = buildViewState(state);
      sourceState = state;
    }
    return viewState;
  }

  function subscribe(listener) {
    const unsubscribeFromStore = store.subscribe(listener);
    listeners.add(listener);
    return () => {
      unsubscribeFromStore();
      listeners.delete(listener);
    };
  }

  function releaseRecords() {
    retainCount -= 1;
    if (retainCount === 0) {
      sourceState = null;
      viewState = null;
      listeners.forEach((listener) => listener());
    }
  }

  function retainRecords() {
    viewState = getState();
    sourceState = store.getState();
    retainCount += 1;
    return releaseRecords;
  }

  return { getState, getInitialState: store.getInitialState, subscribe, retainRecords };
}
