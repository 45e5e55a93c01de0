import { i18n } from '../../i18n';
import {
  selectFailedFileIds,
  selectRejectedEntries,
  selectWaitingFileIds,
} from '../../store/selectors';

/** Returns "3 changes and 1 file" for a store's state, or undefined when all of it is backed up. */
export function describeUnsyncedItems(state) {
  const counts = {
    changes: state.pendingCount + selectRejectedEntries(state).length,
    files: selectWaitingFileIds(state).length + selectFailedFileIds(state).length,
  };
  const [first, second] = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => i18n.t(`auth.signOut.${kind}`, { count }));
  return second ? i18n.t('auth.signOut.bothKinds', { first, second }) : first;
}
