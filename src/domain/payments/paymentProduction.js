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
