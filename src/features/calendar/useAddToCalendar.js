import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalendarExporter } from './useCalendarExporter';
import { useProAccess } from '../../common/subscription/useProAccess';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';

/** Exports shoots to the calendar. While `isDenied`, the caller shows `CalendarDeniedSheet`. */
export function useAddToCalendar() {
  const { t } = useTranslation();
  const { calendar, haptics } = useServices();
  const { requirePro } = useProAccess();
  const exporter = useCalendarExporter();
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  async function exportShoots(shootIds) {
    if ((await calendar.requestPermission()) !== 'granted') {
      setIsDenied(true);
      return;
    }
    const count = await exporter.addShoots(shootIds);
    haptics.signalSuccess();
    showToast(count === 0 ? t('calendar.alreadyAdded') : t('calendar.added', { count }));
  }

  async function addShoots(shootIds) {
    if (requirePro()) {
      setIsAdding(true);
      await exportShoots(shootIds).catch(() => showToast(t('calendar.addFailed'), 'error'));
      setIsAdding(false);
    }
  }

  return { addShoots, isAdding, isDenied, dismissDenial: () => setIsDenied(false) };
}
