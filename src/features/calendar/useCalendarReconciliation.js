import { useEffect, useEffectEvent } from 'react';

import { useCalendarExporter } from './useCalendarExporter';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { i18n } from '../../i18n';

/**
 * Keeps exported events equal to their shoots, whichever device changed them. It needs no Pro
 * access, because an outdated call time is worse than none. It subscribes to the store outside
 * React, so its caller does not render on a change.
 */
export function useCalendarReconciliation() {
  const { appState } = useServices();
  const store = useSession((session) => session.userScope.store);
  const exporter = useCalendarExporter();
  const showToast = useToast();
  const showFailure = useEffectEvent(() =>
    showToast(i18n.t('toolkit.calendar.updateFailed'), 'error'),
  );

  useEffect(() => {
    const reconcileEvents = () => exporter.reconcileEvents().catch(() => showFailure());
    reconcileEvents();
    // The permission may have been granted again in Settings.
    const unsubscribeFromForeground = appState.onForeground(reconcileEvents);
    const unsubscribeFromStore = store.subscribe(({ shoots, productions }, previousState) => {
      if (shoots !== previousState.shoots || productions !== previousState.productions) {
        reconcileEvents();
      }
    });
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromStore();
    };
  }, [appState, exporter, store]);
}
