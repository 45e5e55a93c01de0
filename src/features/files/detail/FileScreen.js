import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileDetail } from './FileDetail';
import { DeleteButton } from '../../../components/DeleteButton';
import { goBack } from '../../../components/layout/goBack';
import { Screen } from '../../../components/layout/Screen';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';

export function FileScreen({ fileId }) {
  const { t } = useTranslation();
  const { deleteRecord } = useActions();
  const attachment = useStore((state) => state.attachments[fileId]);
  const [isDeleting, setIsDeleting] = useState(false);

  function deleteFile() {
    setIsDeleting(true);
    return deleteRecord('attachments', fileId).catch((error) => {
      setIsDeleting(false);
      throw error;
    });
  }

  if (!attachment) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return (
    <FileDetail attachment={attachment}>
      <DeleteButton
        label={t('files.detail.delete')}
        title={t('files.detail.deleteTitle')}
        message={t('files.detail.deleteMessage', { name: attachment.name })}
        onDelete={deleteFile}
        onDeleted={goBack}
      />
    </FileDetail>
  );
}
