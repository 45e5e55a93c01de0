import { selectDeviceValues } from '../../store/selectors';

const ALERTS_NAME = 'overdueAlerts';
const PERMISSION_NAME = 'alertPermission';

/** Returns this device's alerts by paycheck id: see `planOverdueAlerts`. */
export function selectStoredAlerts(state) {
  return selectDeviceValues(state, ALERTS_NAME);
}

/** @param {[string, ?object][]} alertEntries Pairs of paycheck id and alert. Null deletes. */
export function saveAlerts(transaction, alertEntries) {
  alertEntries.forEach(([id, alert]) => transaction.setDeviceValue(ALERTS_NAME, id, alert));
}

/** The reconciler shows the permission prompt outside React, and publishes the answer here. */
export function selectIsPermissionDenied(state) {
  return Boolean(selectDeviceValues(state, PERMISSION_NAME).isDenied);
}

export function savePermissionStatus(transaction, status) {
  transaction.setDeviceValue(PERMISSION_NAME, 'isDenied', status === 'denied' ? true : null);
}
