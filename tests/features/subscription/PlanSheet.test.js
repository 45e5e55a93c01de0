import { act, screen } from '@testing-library/react-native';

import { ANNUAL, CREDITED, LAPSED, LIFETIME, NOW } from './support';
import { createCheckoutBilling } from '../../../src/services/billing';
import { buildSubscriber } from '../../support/accounts';
import { createTestServices } from '../../support/createTestServices';
import { pressButton, selectRadio } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const CATALOG = {
  checkoutUrl: 'https://checkout.example.com',
  plans: [
    { id: 'monthly', priceCents: 499, months: 1 },
    { id: 'quarterly', priceCents: 1299, months: 3 },
    { id: 'annual', priceCents: 3999, months: 12 },
    { id: 'lifetime', priceCents: 9999, months: null },
  ],
};

function createPendingPromise() {
  return new Promise(() => {});
}

async function renderPlanSheet({
  subscription = LAPSED,
  plansRoute = () => CATALOG,
  isOnline = true,
} = {}) {
  const account = buildSubscriber(subscription);
  const routes = { 'GET /account': () => account, 'GET /billing/plans': plansRoute };
  const openCheckout = jest.fn();
  const services = createTestServices({
    createBilling: (apiCalls) => createCheckoutBilling({ ...apiCalls, openCheckout }),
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
    routes,
    openCheckout,
    setServerSubscription(fields) {
      routes['GET /account'] = () => buildSubscriber(fields);
    },
  };
}

describe('PlanSheet catalog', () => {
  test('shows a skeleton while the plans load', async () => {
    await renderPlanSheet({ plansRoute: createPendingPromise });

    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
  });

  test('selects the plan with the lowest monthly price', async () => {
    await renderPlanSheet();

    const selectedOption = screen.getByRole('radio', { checked: true });
    expect(selectedOption).toHaveTextContent(/Annual\$3\.33 a month · best value\$39\.99/);
  });

  test('loads the plans through Retry after a failure', async () => {
    const { routes } = await renderPlanSheet({ plansRoute: null });
    routes['GET /billing/plans'] = () => CATALOG;

    await pressButton('Retry');

    expect(await screen.findAllByRole('radio')).toHaveLength(4);
  });

  test('shows an offline state', async () => {
    await renderPlanSheet({ isOnline: false });

    expect(screen.getByText('Unavailable offline')).toBeOnTheScreen();
  });

  test('loads the plans on reconnection', async () => {
    const { device } = await renderPlanSheet({ isOnline: false });

    await act(async () => device.setOnline(true));

    expect(await screen.findAllByRole('radio')).toHaveLength(4);
  });

  test('disables purchasing without a checkout URL', async () => {
    await renderPlanSheet({ plansRoute: () => ({ ...CATALOG, checkoutUrl: null }) });

    expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Annual' })).toBeDisabled();
  });

  test('shows a subscriber the renewal date instead of the plans', async () => {
    await renderPlanSheet({ subscription: ANNUAL });

    expect(screen.getByText('Renews Apr 1')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('does not offer the current plan in a plan change', async () => {
    await renderPlanSheet({ subscription: ANNUAL });

    await pressButton('Change plan');

    expect(screen.getByRole('radio', { name: /Annual/, checked: false })).toBeDisabled();
  });

  test('offers no plan after a lifetime purchase', async () => {
    await renderPlanSheet({ subscription: LIFETIME });

    expect(screen.getByText('Pro Lifetime')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });
});

describe('PlanSheet checkout', () => {
  test('opens the checkout of the selected plan', async () => {
    const { openCheckout } = await renderPlanSheet();
    await selectRadio(/Quarterly/);

    await pressButton('Continue with Quarterly');

    expect(openCheckout.mock.lastCall[0].planId).toBe('quarterly');
  });

  test('is busy during the checkout', async () => {
    const { openCheckout } = await renderPlanSheet();
    openCheckout.mockImplementation(createPendingPromise);

    await pressButton('Continue with Annual');

    expect(screen.getByRole('button', { name: 'Finishing your purchase…' })).toBeBusy();
  });

  test('confirms a purchase that the server reports', async () => {
    const { openCheckout, setServerSubscription } = await renderPlanSheet();
    openCheckout.mockImplementation(() => setServerSubscription(ANNUAL));

    await pressButton('Continue with Annual');

    expect(screen.getByText('You’re on Pro')).toBeOnTheScreen();
  });

  test('confirms a purchase whose billing event arrives after the checkout closed', async () => {
    const { device, setServerSubscription } = await renderPlanSheet();
    await pressButton('Continue with Annual');
    setServerSubscription(ANNUAL);

    await act(async () => device.emitForeground());

    expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
  });

  test('allows another attempt after a canceled checkout', async () => {
    await renderPlanSheet();

    await pressButton('Continue with Annual');

    expect(screen.getByRole('button', { name: 'Continue with Annual' })).toBeEnabled();
  });

  test('reports a failed checkout', async () => {
    const { openCheckout } = await renderPlanSheet();
    openCheckout.mockRejectedValue(new Error('openCheckout failed'));

    await pressButton('Continue with Annual');

    expect(screen.getByText(/didn’t go through/)).toBeOnTheScreen();
  });

  test('suggests Restore when the server is unreachable after the checkout', async () => {
    const { openCheckout, routes } = await renderPlanSheet();
    openCheckout.mockImplementation(() => delete routes['GET /account']);

    await pressButton('Continue with Annual');

    expect(screen.getByText(/If you already paid, tap Restore purchases/)).toBeOnTheScreen();
  });

  test('restores a plan that the server holds', async () => {
    const { setServerSubscription } = await renderPlanSheet();
    setServerSubscription(ANNUAL);

    await pressButton('Restore purchases');

    expect(screen.getByText('You’re on Pro')).toBeOnTheScreen();
  });

  test('does not count credited months as a restored purchase', async () => {
    await renderPlanSheet({ subscription: CREDITED });

    await pressButton('Restore purchases');

    expect(screen.getByText(/no active purchase/)).toBeOnTheScreen();
  });
});
