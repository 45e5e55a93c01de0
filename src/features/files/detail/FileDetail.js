import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditFileSheet } from './EditFileSheet';
import { ExpenseLink } from './ExpenseLink';
import { FilePreview } from './FilePreview';
import { ShootLink } from './ShootLink';
import { UploadCard } from './UploadCard';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { EditButton } from '../../../components/EditButton';
import { goBack } from '../../../components/layout/goBack';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useServices } from '../../../context/ServicesContext';
import { formatShortDate } from '../../../domain/dateFormat';
import { getDateInZone } from '../../../domain/dates';
import { formatFileSize, isPdf } from '../../../domain/files';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { useLocalFile } from '../useLocalFile';

export function FileDetail({ attachment, onDelete }) {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const { openFile, syncNow } = useSync();
  const showToast = useToast();
  const today = useToday();
  const localFile = useLocalFile(attachment.id);
  const [isEditing, setIsEditing] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const createdDate = getDateInZone(Date.parse(attachment.createdAt), getTimeZone());

  function openPdf() {
    // Android rejects a second request while the viewer is starting.
    if (isViewerOpen) {
      return;
    }
    setIsViewerOpen(true);
    openFile(attachment.id)
      .catch(() => showToast(t('files.detail.openFailed'), 'error'))
      .finally(() => setIsViewerOpen(false));
  }

  const openPhoto = () => router.navigate(`/file/${attachment.id}/photo`);
  const openAction = isPdf(attachment)
    ? { icon: 'open-outline', label: t('files.detail.openPdf'), onPress: openPdf }
    : { icon: 'expand-outline', label: t('files.detail.openPhoto'), onPress: openPhoto };
  const header = (
    <ScreenHeader
      title={attachment.name}
      subtitle={t('files.detail.subtitle', {
        kind: t(`files.kinds.${attachment.kind}`),
        size: formatFileSize(attachment.sizeBytes),
        date: formatShortDate(createdDate, today),
      })}
      action={
        <EditButton
          variant="bodyStrong"
          aria-label={t('files.detail.editTitle')}
          onPress={() => setIsEditing(true)}
        />
      }
    />
  );

  return (
    <ScrollScreen
      header={header}
      footer={<Button {...openAction} isDisabled={localFile.uri === null} />}
      onRefresh={syncNow}
    >
      <FilePreview attachment={attachment} localFile={localFile} onOpen={openAction.onPress} />
      <ExpenseLink attachment={attachment} />
      <UploadCard attachment={attachment} />
      <ShootLink attachment={attachment} />
      <DeleteButton
        label={t('files.detail.delete')}
        title={t('files.detail.deleteTitle')}
        message={t('files.detail.deleteMessage', { name: attachment.name })}
        onDelete={onDelete}
        onDeleted={goBack}
      />
      {isEditing && <EditFileSheet attachment={attachment} onClose={() => setIsEditing(false)} />}
    </ScrollScreen>
  );
}
