import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';

/** Dismisses the shortfall of `payment`, or restores a dismissed one. */
export function DismissShortfallRow({ payment: { id, isShortfallDismissed } }) {
  const { t } = useTranslation();
  const { updateRecord } = useActions();
  const saveChange = useSave();
  const action = isShortfallDismissed ? 'restore' : 'dismiss';

  function toggleDismissal() {
    saveChange(() =>
      updateRecord('paycheckPayments', id, { isShortfallDismissed: !isShortfallDismissed }),
    );
  }

  return (
    <ListRow
      leading={<IconCircle icon={isShortfallDismissed ? 'flag-outline' : 'checkmark-done'} />}
      title={t(`payments.shortfall.${action}`)}
      subtitle={t(`payments.shortfall.${action}Hint`)}
      onPress={toggleDismissal}
    />
  );
}
