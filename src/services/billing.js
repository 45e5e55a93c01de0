import { createEmitter } from './createEmitter';
import { isNewPurchase } from '../domain/account/membership';

/**
 * Implements Billing with the server's `checkoutUrl`. A purchase counts only if the subscription
 * that the server returns after the checkout has changed.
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
      // An unchanged subscription is 'pending': the billing event may not have arrived yet.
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
