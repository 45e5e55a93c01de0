import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';

/** Dismisses the shortfall of a ReceivedCheck, or restores a dismissed one. */
export function DismissShortfallRow({ check: { payment, shortfallCents } }) {
  const { t } = useTranslation();
  const { dismissShortfall, restoreShortfall } = useActions();
  const saveChange = useSave();
  const isDismissed = shortfallCents === 0;
  const labelKey = isDismissed ? 'restore' : 'dismiss';
  const toggleDismissal = isDismissed ? restoreShortfall : dismissShortfall;

  return (
    <ListRow
      leading={<IconCircle icon={isDismissed ? 'flag-outline' : 'checkmark-done'} />}
      title={t(`payments.shortfall.${labelKey}`)}
      subtitle={t(`payments.shortfall.${labelKey}Hint`)}
      onPress={() => saveChange(() => toggleDismissal(payment.id))}
    />
  );
}
