import { selectDeviceValues } from '../../store/selectors';

const PERMISSION_NAME = 'alertPermission';

/** Returns true if `resolvePermission` last found the notification permission denied. */
export function selectIsPermissionDenied(state) {
  return Boolean(selectDeviceValues(state, PERMISSION_NAME).isDenied);
}

/** Resolves with whether notifications are allowed. It prompts only if `isPermissionNeeded()`. */
export async function resolvePermission({ notifier, actions, isPermissionNeeded }) {
  const currentStatus = await notifier.getPermission();
  const shouldPrompt = currentStatus === 'undetermined' && isPermissionNeeded();
  const status = shouldPrompt ? await notifier.requestPermission() : currentStatus;
  await actions.setDeviceValue(PERMISSION_NAME, 'isDenied', status === 'denied' ? true : null);
  return status === 'granted';
}
