import { isPurchasePending } from '../../domain/account/membership';
import { useActions } from '../../hooks/useActions';
import { useClockValue } from '../../hooks/useClockValue';
import { useSession } from '../../hooks/useSession';
import { useStore } from '../../hooks/useStore';
import { selectDeviceValues } from '../../store/selectors';

const DEVICE_VALUE_NAME = 'billing';
const CHECKOUT_ID = 'checkout';

const selectCheckout = (state) => selectDeviceValues(state, DEVICE_VALUE_NAME)[CHECKOUT_ID];

/** Tracks this device's last checkout. `pendingPlanId` is its plan until the server reports it. */
export function usePendingPurchase() {
  const { setDeviceValue } = useActions();
  const subscription = useSession((session) => session.account.subscription);
  const checkout = useStore(selectCheckout);
  const pendingPlanId = useClockValue((now) =>
    checkout && isPurchasePending(checkout, subscription, now) ? checkout.planId : null,
  );
  const storeCheckout = (value) => setDeviceValue(DEVICE_VALUE_NAME, CHECKOUT_ID, value);

  return {
    pendingPlanId,
    recordCheckout: (planId) =>
      storeCheckout({ planId, startedAt: Date.now(), previousSubscription: subscription }),
    clearCheckout: () => storeCheckout(null),
  };
}
