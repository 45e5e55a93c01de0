import { DateTime } from 'luxon';

const WEBHOOK_SECRET = 'dev-webhook-secret';

function calculatePeriodEnd(plan, subscription) {
  if (!plan.months) {
    return null;
  }
  const now = DateTime.utc();
  const periodStart = subscription.currentPeriodEnd
    ? DateTime.max(now, DateTime.fromISO(subscription.currentPeriodEnd, { zone: 'utc' }))
    : now;
  return periodStart.plus({ months: plan.months }).toISO();
}

/** Acts as a payment provider: posts webhook events to the dev server. */
export function createFakeBillingProvider({ apiUrl, createId }) {
  async function postEvent(account, event) {
    const response = await fetch(`${apiUrl}/billing/events`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${WEBHOOK_SECRET}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({
        id: createId(),
        userId: account.id,
        occurredAt: DateTime.utc().toISO(),
        ...event,
      }),
    });
    if (!response.ok) {
      throw new Error(`POST /billing/events returned ${response.status} for type ${event.type}`);
    }
  }

  return {
    /** Pays for one period of `plan`, which starts when the current paid period ends. */
    payInvoice: (account, plan) =>
      postEvent(account, {
        type: 'invoice_paid',
        plan: plan.id,
        periodEnd: calculatePeriodEnd(plan, account.subscription),
      }),
    failPayment: (account) => postEvent(account, { type: 'payment_failed' }),
    cancelSubscription: (account) => postEvent(account, { type: 'subscription_canceled' }),
    async expireSubscription(account) {
      // The server ends a lifetime purchase and a paid period separately.
      if (account.subscription.plan === 'lifetime') {
        await postEvent(account, { type: 'subscription_expired', plan: 'lifetime' });
      }
      await postEvent(account, { type: 'subscription_expired' });
    },
  };
}
