import { createEmitter } from './createEmitter';
import { isNewPurchase } from '../domain/account/membership';

/**
 * Billing through the checkout page that the server names. Only the subscription that the server
 * reports afterwards decides whether a purchase happened.
 * @param {object} dependencies
 * @param {(checkout: {checkoutUrl: string, planId: string, userId: string}) => Promise<void>}
 *   dependencies.openCheckout Resolves when the user has left the checkout page.
 */
export function createCheckoutBilling({ fetchPlans, fetchAccount, openCheckout }) {
  const changeEmitter = createEmitter();

  async function getStatus() {
    const account = await fetchAccount();
    return account.subscription;
  }

  async function refreshSubscription() {
    const subscription = await getStatus();
    changeEmitter.emit(subscription);
    return subscription;
  }

  return {
    async getPlans() {
      const { plans, checkoutUrl } = await fetchPlans();
      return { plans, canPurchase: Boolean(checkoutUrl) };
    },
    /** Resolves with 'purchased', 'pending' or 'unavailable'. Rejects only before any payment. */
    async purchase(planId) {
      const [{ checkoutUrl }, account] = await Promise.all([fetchPlans(), fetchAccount()]);
      if (!checkoutUrl) {
        return 'unavailable';
      }
      await openCheckout({ checkoutUrl, planId, userId: account.id });
      // An abandoned checkout cannot be told from a payment whose event is late.
      return refreshSubscription().then(
        (subscription) =>
          isNewPurchase(account.subscription, subscription) ? 'purchased' : 'pending',
        () => 'pending',
      );
    },
    restore: refreshSubscription,
    getStatus,
    onChange: changeEmitter.subscribe,
  };
}
