import { useRef, useState } from 'react';

import { usePendingPurchase } from './usePendingPurchase';
import { ApiError } from '../../api/ApiError';
import { useServices } from '../../context/ServicesContext';
import { hasPaidAccess } from '../../domain/account/membership';
import { useClient } from '../../hooks/useClient';

const SUCCESS_STATUSES = ['purchased', 'restored'];

async function restoreSubscription(billing) {
  const subscription = await billing.restore();
  return hasPaidAccess(subscription, Date.now()) ? 'restored' : 'not_found';
}

/**
 * Runs one purchase or restore at a time. `status` is 'idle', 'purchasing', 'restoring' or the last
 * outcome: 'purchased', 'restored', 'pending', 'not_found', 'unavailable', 'unreachable', 'failed'.
 */
export function useCheckout() {
  const { billing } = useClient();
  const { haptics } = useServices();
  const { recordCheckout, clearCheckout } = usePendingPurchase();
  const [status, setStatus] = useState('idle');
  const isBusyRef = useRef(false);

  async function runOperation(busyStatus, operation) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setStatus(busyStatus);
    const outcome = await operation().catch((error) =>
      error instanceof ApiError ? 'unreachable' : 'failed',
    );
    if (outcome !== 'pending') {
      // Ignores a write error, because a stored checkout also expires by itself.
      await clearCheckout().catch(() => {});
    }
    isBusyRef.current = false;
    setStatus(outcome);
    if (SUCCESS_STATUSES.includes(outcome)) {
      haptics.signalSuccess();
    }
  }

  async function purchasePlan(planId) {
    // Stored first, because the system can end the app while the checkout page is open.
    await recordCheckout(planId);
    return billing.purchase(planId);
  }

  return {
    status,
    isBusy: status === 'purchasing' || status === 'restoring',
    hasSucceeded: SUCCESS_STATUSES.includes(status),
    purchasePlan: (planId) => runOperation('purchasing', () => purchasePlan(planId)),
    restorePurchases: () => runOperation('restoring', () => restoreSubscription(billing)),
  };
}
