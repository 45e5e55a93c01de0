import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { useConfirm } from './overlay/ConfirmProvider';
import { useSave } from './overlay/useSave';

/**
 * Asks for confirmation, runs `onDelete`, and calls `onDeleted` if that succeeded. The remaining
 * props are the question of `useConfirm`.
 */
export function DeleteButton({
  label,
  'aria-label': ariaLabel = label,
  successMessage,
  onDelete,
  onDeleted,
  ...question
}) {
  const { t } = useTranslation();
  const saveChange = useSave();
  const requestConfirmation = useConfirm();

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      confirmLabel: t('common.delete'),
      ...question,
    });
    if (isConfirmed && (await saveChange(onDelete, successMessage))) {
      onDeleted?.();
    }
  }

  return (
    <Button variant="danger" label={label} aria-label={ariaLabel} onPress={confirmAndDelete} />
  );
}
