import { createStore } from 'zustand/vanilla';

import { createAccountRecovery } from './createAccountRecovery';
import { createAuth } from './createAuth';
import { createSessionManager } from './createSessionManager';
import { createHttpClient } from '../api/createHttpClient';
import { zPlanCatalog } from '../api/schemas';
import { createEmptyState } from '../store/state';

const SCREENS_OWNER = Symbol('screens');

function createSessionState() {
  return {
    /** @type {'loading' | 'load_failed' | 'signed_out' | 'unverified' | 'signed_in'} */
    status: 'loading',
    isOnline: true,
    // While signed out, the result of `listSignedOutAccounts`.
    signedOutAccounts: [],
    // `account` and `userScope` keep their values after sign-out, for screens that are still
    // mounted. Read `status` to know whether a user is signed in.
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
  // The screens and each notification press share one session, so an account never has two stores.
  const sessionOwners = new Set();
  let sessionRestoration;

  function acquireSession(owner) {
    if (sessionOwners.size === 0) {
      sessionRestoration = sessionManager.restoreSession();
    }
    sessionOwners.add(owner);
    return sessionRestoration;
  }

  async function releaseSession(owner) {
    sessionOwners.delete(owner);
    if (sessionOwners.size === 0) {
      await sessionManager.closeSession();
    }
  }

  /**
   * Resolves with `task(userScope)`, where `userScope` is null unless a user is signed in. If the
   * client is not started, the stored session is open for the duration of the task.
   */
  async function runWithSession(task) {
    const owner = Symbol('task');
    try {
      await acquireSession(owner);
      const { status, userScope } = sessionStore.getState();
      return await task(status === 'signed_in' ? userScope : null);
    } finally {
      if (sessionOwners.size === 1) {
        // Screens that mount later must wait for a new store instead of using the closed one.
        sessionStore.setState({ status: 'loading' });
      }
      await releaseSession(owner);
    }
  }

  function checkSignedOutAccounts() {
    const { isOnline, signedOutAccounts } = sessionStore.getState();
    if (isOnline && signedOutAccounts.length > 0) {
      // Ignores errors, because the sign-in screen also offers to remove the data.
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
    recovery: createAccountRecovery({ services, sessionManager, getNow }),

    /** Restores the stored session without the network. Unreadable storage sets `load_failed`. */
    startClient() {
      subscriptions = [
        services.network.subscribe(handleNetworkChange),
        services.appState.onForeground(() => sessionManager.getEngine()?.refreshAll()),
        services.appState.onForeground(checkSignedOutAccounts),
        billing.onChange(() => sessionManager.getEngine()?.requestAccountRefresh()),
      ];
      return acquireSession(SCREENS_OWNER).then(checkSignedOutAccounts);
    },

    runWithSession,
    retryLoad: sessionManager.restoreSession,

    /** Ends all background work. The stored session and its data stay for `startClient`. */
    stopClient() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      return releaseSession(SCREENS_OWNER);
    },
  };
}
