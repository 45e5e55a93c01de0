import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FileNameRow } from '../../../common/files/FileNameRow';
import { useUpload } from '../../../common/files/useUpload';
import { TextButton } from '../../../components/TextButton';
import { useStore } from '../../../hooks/useStore';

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
