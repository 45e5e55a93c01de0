import { DESTINATIONS } from '../navigation/destinations';
import { openDestination } from '../navigation/openDestination';

/** Opens Payments on `filter`. A new `openedAt` closes a search that was left open there. */
export function openPayments(filter = 'all') {
  openDestination(`${DESTINATIONS.payments.href}?filter=${filter}&openedAt=${Date.now()}`);
}
