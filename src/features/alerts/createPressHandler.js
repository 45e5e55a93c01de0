import { reconcileAfterPress } from './alertReconciler';
import { describeUnsavedPress } from './describeNotification';
import { buildReminderId } from '../../domain/clock/reminders';
import { createSerialQueue } from '../../store/createSerialQueue';

// iOS suspends the app 15 seconds after a press, and a press syncs twice.
const SYNC_TIMEOUT_MS = 3000;

/** The id of the notification that reports a refused press starts with this, then the shoot id. */
export const UNSAVED_ID_PREFIX = 'unsaved_';

/** Resolves when a sync has ended or `SYNC_TIMEOUT_MS` has passed. Never rejects. */
function syncWithTimeout(sync) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, SYNC_TIMEOUT_MS);
    sync.syncNow().then(() => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

/**
 * Returns the handler for `notifier.setPressHandler`. It needs no screen, and resolves once the
 * press is stored and the notifications are updated.
 */
export function createPressHandler(client, services) {
  const { notifier } = services;
  const enqueue = createSerialQueue();

  function reportUnsavedPress({ buttonId }, errorCode, shootId = '') {
    const content = describeUnsavedPress(buttonId, errorCode);
    return notifier.schedule(`${UNSAVED_ID_PREFIX}${shootId}`, new Date(), content);
  }

  async function savePress(press, { store, actions, sync }) {
    // Pulls first, so that a meal or wrap from another device makes the button stale.
    await syncWithTimeout(sync);
    const errorCode = await actions.applyNotificationPress(press).catch(() => 'write_failed');
    if (errorCode) {
      await reportUnsavedPress(press, errorCode, store.getState().shoots[press.shootId]?.id);
    } else {
      await notifier.cancel(`${UNSAVED_ID_PREFIX}${press.shootId}`);
    }
  }

  async function handlePress(press, userScope) {
    const { buttonId, notificationId, shootId, userId } = press;
    const isOwnAccount = userScope?.store.getState().userId === userId;
    if (buttonId && !isOwnAccount) {
      const isUnreadable = client.sessionStore.getState().status === 'load_failed';
      await reportUnsavedPress(press, isUnreadable ? 'write_failed' : 'signed_out');
    } else if (buttonId) {
      await savePress(press, userScope);
      await reconcileAfterPress({ ...userScope, services }, shootId);
      await syncWithTimeout(userScope.sync);
    } else if (isOwnAccount && notificationId === buildReminderId('onSet', shootId)) {
      // Opening the notification removes it, but is no dismissal.
      await reconcileAfterPress({ ...userScope, services }, shootId);
    }
  }

  return (press) =>
    enqueue(() => client.runWithSession((userScope) => handlePress(press, userScope)));
}
