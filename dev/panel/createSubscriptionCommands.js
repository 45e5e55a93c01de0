import axios from 'axios';
import { DateTime } from 'luxon';

import { buildAuthHeaders } from '../../src/api/createSessionApi';
import { SESSION_KEY } from '../../src/sync/createSessionManager';

const TRIAL_DAYS = 30;
const DEFAULT_PLAN_ID = 'monthly';

/** Creates the commands that change the subscription of `account` on the dev server. */
export function createSubscriptionCommands({ services, billing, account }) {
  const { apiUrl, billingProvider, secureStorage } = services;

  async function moveTrialEnd(daysFromNow) {
    const { accessToken } = JSON.parse(await secureStorage.getItem(SESSION_KEY));
    const endsAt = DateTime.utc().plus({ days: daysFromNow }).toISO();
    await axios.post(`${apiUrl}/dev/trial`, { endsAt }, { headers: buildAuthHeaders(accessToken) });
  }

  const expireTrial = () => moveTrialEnd(-1);

  async function renewSubscription() {
    const { plans } = await billing.getPlans();
    const planId = account.subscription.plan ?? DEFAULT_PLAN_ID;
    const plan = plans.find(({ id }) => id === planId);
    await billingProvider.payInvoice(account, plan);
  }

  // A billing event never shortens the trial, so Pro ends only if the trial does too.
  async function lapseSubscription() {
    await billingProvider.expireSubscription(account);
    await expireTrial();
  }

  return [
    { label: 'Start trial', run: () => moveTrialEnd(TRIAL_DAYS) },
    { label: 'Expire trial', run: expireTrial },
    { label: 'Renew', run: renewSubscription },
    { label: 'Fail a payment', run: () => billingProvider.failPayment(account) },
    { label: 'Cancel renewal', run: () => billingProvider.cancelSubscription(account) },
    { label: 'Lapse', run: lapseSubscription },
  ];
}
