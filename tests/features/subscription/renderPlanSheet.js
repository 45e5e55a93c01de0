import { LAPSED, NOW } from './support';
import { createCheckoutBilling } from '../../../src/services/billing';
import { buildSubscriber } from '../../support/accounts';
import { createTestServices } from '../../support/createTestServices';
import { renderApp } from '../../support/renderApp';

export const CATALOG = {
  checkoutUrl: 'https://checkout.example.com',
  plans: [
    { id: 'monthly', priceCents: 499, months: 1 },
    { id: 'quarterly', priceCents: 1299, months: 3 },
    { id: 'annual', priceCents: 3999, months: 12 },
    { id: 'lifetime', priceCents: 9999, months: null },
  ],
};

export function createPendingPromise() {
  return new Promise(() => {});
}

export async function renderPlanSheet({
  subscription = LAPSED,
  plansRoute = () => CATALOG,
  isOnline = true,
  ...serviceOverrides
} = {}) {
  const account = buildSubscriber(subscription);
  const routes = { 'GET /account': () => account, 'GET /billing/plans': plansRoute };
  const openCheckout = jest.fn();
  const services = createTestServices({
    createBilling: (apiCalls) => createCheckoutBilling({ ...apiCalls, openCheckout }),
    ...serviceOverrides,
  });
  const { device } = await renderApp('/plans', {
    account,
    routes,
    services,
    isOnline,
    now: NOW,
  });
  return {
    device,
    storage: services.storage,
    routes,
    openCheckout,
    setServerSubscription(fields) {
      routes['GET /account'] = () => buildSubscriber(fields);
    },
  };
}
