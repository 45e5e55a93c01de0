import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { useConfirm } from './overlay/ConfirmProvider';
import { useSave } from './overlay/useSave';

/** Asks with `title` and `message`, runs `onDelete`, and calls `onDeleted` if that succeeded. */
export function DeleteButton({ label, title, message, onDelete, onDeleted }) {
  const { t } = useTranslation();
  const saveChange = useSave();
  const requestConfirmation = useConfirm();

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await saveChange(onDelete))) {
      onDeleted();
    }
  }

  return <Button variant="danger" label={label} onPress={confirmAndDelete} />;
}
