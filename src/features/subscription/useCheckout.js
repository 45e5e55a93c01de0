import { useRef, useState } from 'react';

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
 * outcome: 'purchased', 'restored', 'canceled', 'not_found', 'unavailable', 'unreachable', 'failed'.
 */
export function useCheckout() {
  const { billing } = useClient();
  const { haptics } = useServices();
  const [status, setStatus] = useState('idle');
  const isPendingRef = useRef(false);

  async function runOperation(pendingStatus, operation) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus(pendingStatus);
    // An API failure can follow a payment that succeeded, so it is not reported as a failed one.
    const outcome = await operation().catch((error) =>
      error instanceof ApiError ? 'unreachable' : 'failed',
    );
    isPendingRef.current = false;
    setStatus(outcome);
    if (SUCCESS_STATUSES.includes(outcome)) {
      haptics.signalSuccess();
    }
  }

  return {
    status,
    isPending: status === 'purchasing' || status === 'restoring',
    hasSucceeded: SUCCESS_STATUSES.includes(status),
    purchasePlan: (planId) => runOperation('purchasing', () => billing.purchase(planId)),
    restorePurchases: () => runOperation('restoring', () => restoreSubscription(billing)),
  };
}
