import { createStore } from 'zustand/vanilla';

import { createAuth } from './createAuth';
import { createSessionManager } from './createSessionManager';
import { createHttpClient } from '../api/createHttpClient';
import { zPlanCatalog } from '../api/schemas';
import { createEmptyState } from '../store/state';

function createSessionState() {
  return {
    /** @type {'loading' | 'load_failed' | 'signed_out' | 'unverified' | 'signed_in'} */
    status: 'loading',
    isOnline: true,
    // While signed out, the result of `listSignedOutAccounts`.
    signedOutAccounts: [],
    // Sign-out leaves these two readable for the screens that are still mounted, so only `status`
    // says whether anybody is signed in.
    account: null,
    userScope: { store: createStore(() => createEmptyState(null)), actions: {}, sync: {} },
  };
}

/**
 * Creates the app's data layer from the device services.
 * @param {object} services
 * @param {object} [options]
 * @param {() => number} [options.getNow] The device's clock in epoch milliseconds.
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] The transport of API requests.
 */
export function createClient(services, { getNow = () => Date.now(), httpAdapter } = {}) {
  const http = createHttpClient({ apiUrl: services.apiUrl, adapter: httpAdapter });
  const sessionStore = createStore(createSessionState);
  const sessionManager = createSessionManager({ services, http, sessionStore, getNow });
  const billing = services.createBilling({
    fetchPlans: async () =>
      sessionManager
        .requireSession()
        .api.sendRequest({ url: '/billing/plans', responseSchema: zPlanCatalog }),
    fetchAccount: sessionManager.refreshAccount,
  });
  let subscriptions = [];

  function checkSignedOutAccounts() {
    const { isOnline, signedOutAccounts } = sessionStore.getState();
    if (isOnline && signedOutAccounts.length > 0) {
      // After a failure the sign-in screen still offers the removal.
      sessionManager.eraseDeletedAccounts().catch(() => {});
    }
  }

  function handleNetworkChange(isOnline) {
    if (isOnline !== sessionStore.getState().isOnline) {
      sessionStore.setState({ isOnline });
      sessionManager.getEngine()?.setOnline(isOnline);
      checkSignedOutAccounts();
    }
  }

  return {
    sessionStore,
    billing,
    auth: createAuth({ http, storage: services.storage, sessionManager }),

    /** Restores the stored session without the network. Unreadable storage sets `load_failed`. */
    start() {
      subscriptions = [
        services.network.subscribe(handleNetworkChange),
        services.appState.onForeground(() => sessionManager.getEngine()?.resume()),
        services.appState.onForeground(checkSignedOutAccounts),
        billing.onChange(() => sessionManager.getEngine()?.requestAccountRefresh()),
      ];
      return sessionManager.restoreSession().then(checkSignedOutAccounts);
    },

    retryLoad: sessionManager.restoreSession,

    /** Ends all background work. The stored session and its data stay for the next `start`. */
    stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      return sessionManager.closeSession();
    },
  };
}
