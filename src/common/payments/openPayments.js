import { DESTINATIONS } from '../navigation/destinations';
import { openDestination } from '../navigation/openDestination';

/** Opens Payments on `filter`. The `openedAt` parameter resets its search and scroll position. */
export function openPayments(filter = 'all') {
  openDestination(`${DESTINATIONS.payments.href}?filter=${filter}&openedAt=${Date.now()}`);
}
