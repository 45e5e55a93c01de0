import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components/TextButton';
import { useStore } from '../../../hooks/useStore';
import { FileNameRow } from '../../files/FileNameRow';
import { useUpload } from '../../files/useUpload';

/** A failed upload with its reason and Retry, or a running one with its progress and Cancel. */
export function UploadRow({ fileId }) {
  const { t } = useTranslation();
  const { percent, failureReason, cancelUpload, retryUpload } = useUpload(fileId);
  const attachment = useStore((state) => state.attachments[fileId]);
  const name = attachment?.name ?? t('profile.photo.title');
  const actionName = failureReason ? 'retry' : 'cancel';
  return (
    <FileNameRow
      name={name}
      subtitle={failureReason ?? t('profile.backup.percentSent', { percent })}
      onPress={() => router.navigate(attachment ? `/file/${fileId}` : '/profile')}
      actions={
        <TextButton
          label={t(`common.${actionName}`)}
          aria-label={t(`profile.backup.${actionName}Label`, { name })}
          onPress={failureReason ? retryUpload : cancelUpload}
        />
      }
    />
  );
}
