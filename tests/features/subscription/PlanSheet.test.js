import { act, screen } from '@testing-library/react-native';

import { CATALOG, createPendingPromise, renderPlanSheet } from './renderPlanSheet';
import { ANNUAL, DUE_ANNUAL, LIFETIME } from './support';
import { pressButton, selectRadio } from '../../support/interactions';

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

describe('PlanSheet renewal', () => {
  test('keeps Pro for a subscriber who is offline at the renewal', async () => {
    await renderPlanSheet({ subscription: DUE_ANNUAL, isOnline: false });

    expect(screen.getByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen();
  });

  test("offers no plan while the server waits for the renewal's event", async () => {
    await renderPlanSheet({ subscription: { ...DUE_ANNUAL, status: 'expired' } });

    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('says that a renewal failed after the end of the period', async () => {
    await renderPlanSheet({ subscription: { ...DUE_ANNUAL, status: 'past_due' } });

    expect(screen.getByRole('heading', { name: 'Payment failed' })).toBeOnTheScreen();
  });

  test('offers no second plan while a failed renewal is retried', async () => {
    await renderPlanSheet({ subscription: { ...DUE_ANNUAL, status: 'past_due' } });

    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('offers the failed plan again in a plan change', async () => {
    await renderPlanSheet({ subscription: { ...DUE_ANNUAL, status: 'past_due' } });

    await pressButton('Change plan');

    expect(screen.getByRole('button', { name: 'Continue with Annual' })).toBeEnabled();
  });

  test('says to cancel the renewing plan when Lifetime is selected', async () => {
    await renderPlanSheet({ subscription: ANNUAL });
    await pressButton('Change plan');

    await selectRadio(/Lifetime/);

    expect(screen.getByText('Cancel your Annual plan')).toBeOnTheScreen();
  });

  test('says to cancel the renewing plan after Lifetime is bought', async () => {
    await renderPlanSheet({ subscription: { ...LIFETIME, renewingPlan: 'monthly' } });

    expect(screen.getByText('Cancel your Monthly plan')).toBeOnTheScreen();
  });
});
