import { createCheckoutBilling } from '../../src/services/billing';

const CHECKOUT_URL = 'https://checkout.example.com';
export const LATE_EVENT_DELAY_MS = 10_000;

/**
 * The production billing adapter with a checkout page that ends at once in the device's
 * `billingOutcome`: 'success', 'late_event', 'canceled', 'failure' or 'unavailable'.
 */
export function createFakeBilling({ deviceStore, billingProvider, fetchPlans, fetchAccount }) {
  async function payInvoice(planId) {
    const [{ plans }, account] = await Promise.all([fetchPlans(), fetchAccount()]);
    const plan = plans.find(({ id }) => id === planId);
    await billingProvider.payInvoice(account, plan);
  }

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
        await payInvoice(planId);
      } else if (billingOutcome === 'late_event') {
        setTimeout(() => payInvoice(planId), LATE_EVENT_DELAY_MS);
      }
    },
  });
}
