import { compareShoots } from '../times/shootOrder';

/**
 * Returns the production id of a payment's last live day. The stored `payment.productionId` applies
 * only without such a day, because it does not change when a day moves to another production.
 * @param {Object<string, object>} shootsById The live shoots.
 */
export function getPaymentProductionId(payment, shootsById) {
  const shoots = payment.shootIds.flatMap((id) => shootsById[id] ?? []);
  return (shoots.sort(compareShoots).at(-1) ?? payment).productionId;
}

/** Returns the production id of the live shoot or payment that a file or an expense is linked to. */
export function getLinkedProductionId({ shootId, paymentId }, shootsById, paymentsById) {
  const payment = paymentsById[paymentId];
  return (
    shootsById[shootId]?.productionId ??
    (payment ? getPaymentProductionId(payment, shootsById) : null)
  );
}
