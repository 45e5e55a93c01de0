import isEqual from 'lodash.isequal';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalendarExporter } from './useCalendarExporter';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';

/**
 * Keeps exported events equal to their shoots, whichever device changed them. It runs without
 * Pro, so that no event shows an outdated call time. It subscribes to the store outside
 * React, so its caller does not render on a change.
 */
export function useCalendarReconciliation() {
  const { t } = useTranslation();
  const { appState } = useServices();
  const store = useSession((session) => session.userScope.store);
  const exporter = useCalendarExporter();
  const showToast = useToast();
  const showError = useEffectEvent((messageKey) => showToast(t(messageKey), 'error'));

  useEffect(() => {
    // Null until the first run, so that an event left outdated does not warn at every launch.
    let deniedEvents = null;
    async function reconcileEvents(options) {
      try {
        const events = await exporter.reconcileEvents(options);
        if (events.length > 0 && deniedEvents !== null && !isEqual(events, deniedEvents)) {
          showError('calendar.updateDenied');
        }
        deniedEvents = events;
      } catch {
        showError('calendar.updateFailed');
      }
    }

    // The permission and the calendar can change in the background.
    const searchAndReconcile = () => reconcileEvents({ allowsSearch: true });
    searchAndReconcile();
    const unsubscribeFromForeground = appState.onForeground(searchAndReconcile);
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
