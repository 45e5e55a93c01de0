import { createCheckoutBilling } from '../../src/services/billing';

const CHECKOUT_URL = 'https://checkout.example.com';

/**
 * The production billing adapter with a checkout page that ends at once in the device's
 * `billingOutcome`: 'success', 'canceled', 'failure' or 'unavailable'.
 */
export function createFakeBilling({ deviceStore, billingProvider, fetchPlans, fetchAccount }) {
  return createCheckoutBilling({
    fetchAccount,
    async fetchPlans() {
      const { plans } = await fetchPlans();
      const isUnavailable = deviceStore.getState().billingOutcome === 'unavailable';
      return { plans, checkoutUrl: isUnavailable ? null : CHECKOUT_URL };
    },
    async openCheckout({ planId }) {
      const { billingOutcome } = deviceStore.getState();
      if (billingOutcome === 'failure') {
        throw new Error(`Checkout of plan ${planId} failed because billingOutcome is "failure"`);
      }
      if (billingOutcome === 'success') {
        const [{ plans }, account] = await Promise.all([fetchPlans(), fetchAccount()]);
        const plan = plans.find(({ id }) => id === planId);
        await billingProvider.payInvoice(account, plan);
      }
    },
  });
}
