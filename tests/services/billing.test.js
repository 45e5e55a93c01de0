import { openAuthSessionAsync } from 'expo-web-browser';

import { createCheckoutBilling } from '../../src/services/billing';
import { openCheckout } from '../../src/services/openCheckout';

jest.mock('expo-web-browser');

const PLANS = [{ id: 'monthly', priceCents: 499, months: 1 }];
const TRIAL = { status: 'trialing', plan: null, currentPeriodEnd: null };
const MONTHLY = { status: 'active', plan: 'monthly', currentPeriodEnd: '2027-03-01T00:00:00.000Z' };

function createBilling({
  checkoutUrl = 'https://pay.example.com/?source=app',
  subscriptionBefore = TRIAL,
  subscriptionAfter = subscriptionBefore,
} = {}) {
  let subscription = subscriptionBefore;
  openAuthSessionAsync.mockImplementation(async () => {
    subscription = subscriptionAfter;
  });
  return createCheckoutBilling({
    fetchPlans: async () => ({ plans: PLANS, checkoutUrl }),
    fetchAccount: async () => ({ id: 'user-1', subscription }),
    openCheckout,
  });
}

describe('billing.getPlans', () => {
  test('reports canPurchase false without a checkout URL', async () => {
    expect(await createBilling({ checkoutUrl: null }).getPlans()).toEqual({
      plans: PLANS,
      canPurchase: false,
    });
  });
});

describe('billing.purchase', () => {
  test('returns unavailable without a checkout URL', async () => {
    expect(await createBilling({ checkoutUrl: null }).purchase('monthly')).toBe('unavailable');
  });

  test('adds the plan and the user id to the checkout URL', async () => {
    await createBilling().purchase('monthly');

    const [url] = openAuthSessionAsync.mock.lastCall;
    expect(url).toBe('https://pay.example.com/?source=app&plan=monthly&userId=user-1');
  });

  test('returns purchased when the server reports a new subscription', async () => {
    expect(await createBilling({ subscriptionAfter: MONTHLY }).purchase('monthly')).toBe(
      'purchased',
    );
  });

  test.each([TRIAL, MONTHLY])(
    'returns pending when a subscription stays $status',
    async (subscriptionBefore) => {
      expect(await createBilling({ subscriptionBefore }).purchase('monthly')).toBe('pending');
    },
  );
});

describe('billing.restore', () => {
  test("passes the server's subscription to listeners", async () => {
    const billing = createBilling({ subscriptionBefore: MONTHLY });
    const listener = jest.fn();
    billing.onChange(listener);

    await billing.restore();

    expect(listener).toHaveBeenCalledWith(MONTHLY);
  });
});
