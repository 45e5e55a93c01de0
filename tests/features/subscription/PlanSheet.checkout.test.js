import { act, screen } from '@testing-library/react-native';

import { createPendingPromise, renderPlanSheet } from './renderPlanSheet';
import { ANNUAL, CREDITED } from './support';
import { pressButton, selectRadio } from '../../support/interactions';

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

  test('reports a failed checkout', async () => {
    const { openCheckout } = await renderPlanSheet();
    openCheckout.mockRejectedValue(new Error('openCheckout failed'));

    await pressButton('Continue with Annual');

    expect(screen.getByText(/didn’t go through/)).toBeOnTheScreen();
  });

  test('reports a server that is unreachable before the checkout', async () => {
    const { routes } = await renderPlanSheet();
    delete routes['GET /account'];

    await pressButton('Continue with Annual');

    expect(screen.getByText('Can’t reach Callwrap. Check your connection.')).toBeOnTheScreen();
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

describe('PlanSheet after a checkout that the server has not reported', () => {
  test('shows the purchase as pending instead of the plans', async () => {
    await renderPlanSheet();

    await pressButton('Continue with Annual');

    expect(screen.getByRole('heading', { name: 'Purchase pending' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('is pending when the server is unreachable after the checkout', async () => {
    const { openCheckout, routes } = await renderPlanSheet();
    openCheckout.mockImplementation(() => delete routes['GET /account']);

    await pressButton('Continue with Annual');

    expect(screen.getByRole('heading', { name: 'Purchase pending' })).toBeOnTheScreen();
  });

  test('is pending when the app was ended during the checkout', async () => {
    const { openCheckout, storage } = await renderPlanSheet();
    openCheckout.mockImplementation(createPendingPromise);
    await pressButton('Continue with Annual');
    screen.unmount();

    await renderPlanSheet({ storage });

    expect(screen.getByRole('heading', { name: 'Purchase pending' })).toBeOnTheScreen();
  });

  test('confirms the purchase on Check again', async () => {
    const { setServerSubscription } = await renderPlanSheet();
    await pressButton('Continue with Annual');
    setServerSubscription(ANNUAL);

    await pressButton('Check again');

    expect(screen.getByText('You’re on Pro')).toBeOnTheScreen();
  });

  test('says when Check again finds no payment', async () => {
    await renderPlanSheet();
    await pressButton('Continue with Annual');

    await pressButton('Check again');

    expect(screen.getByText(/^No payment yet/)).toBeOnTheScreen();
  });

  test('offers the plans again after "I didn’t pay"', async () => {
    await renderPlanSheet();
    await pressButton('Continue with Annual');

    await pressButton('I didn’t pay');

    expect(screen.getByRole('button', { name: 'Continue with Annual' })).toBeEnabled();
  });
});
