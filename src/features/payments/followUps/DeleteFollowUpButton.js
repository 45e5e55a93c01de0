import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';

export function DeleteFollowUpButton({ followUpId, onDeleted }) {
  const { t } = useTranslation();
  const { deleteRecord } = useActions();
  const saveChange = useSave();
  const confirmAction = useConfirm();

  async function deleteFollowUp() {
    const isConfirmed = await confirmAction({
      title: t('payments.followUps.deleteTitle'),
      message: t('payments.followUps.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await saveChange(() => deleteRecord('followUps', followUpId)))) {
      onDeleted();
    }
  }

  return (
    <Button variant="danger" label={t('payments.followUps.delete')} onPress={deleteFollowUp} />
  );
}
