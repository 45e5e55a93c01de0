import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailsRow } from './DetailsRow';
import { EditFileSheet } from './EditFileSheet';
import { FileLinks } from './FileLinks';
import { FilePreview } from './FilePreview';
import { UploadCard } from './UploadCard';
import { useFileExport } from './useFileExport';
import { useLocalFile } from '../../../common/files/useLocalFile';
import { useShortFileName } from '../../../common/files/useShortFileName';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { EditButton } from '../../../components/EditButton';
import { IconCircle } from '../../../components/IconCircle';
import { goBack } from '../../../components/layout/goBack';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useServices } from '../../../context/ServicesContext';
import { formatShortDate } from '../../../domain/dateFormat';
import { getDateInZone } from '../../../domain/dates';
import { formatFileSize, isPdf } from '../../../domain/files';
import { useActions } from '../../../hooks/useActions';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';

export function FileScreen({ fileId }) {
  const { deleteRecord } = useActions();
  const attachment = useStore((state) => state.attachments[fileId]);
  const { isDeleting, runDeletion } = useDeletion(() => deleteRecord('attachments', fileId));

  if (!attachment) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <FileDetail attachment={attachment} onDelete={runDeletion} />;
}

function FileDetail({ attachment, onDelete }) {
  const { t } = useTranslation();
  const { getTimeZone, PdfView } = useServices();
  const { syncNow } = useSync();
  const today = useToday();
  const title = useShortFileName(attachment.name);
  const localFile = useLocalFile(attachment.id);
  const [isEditing, setIsEditing] = useState(false);
  const { shareFile, openInOtherApp } = useFileExport(attachment, localFile.uri);
  const createdDate = getDateInZone(Date.parse(attachment.createdAt), getTimeZone());

  const openPdf = PdfView ? () => router.navigate(`/file/${attachment.id}/pdf`) : openInOtherApp;
  const openPhoto = () => router.navigate(`/file/${attachment.id}/photo`);
  const openAction = isPdf(attachment)
    ? { icon: 'open-outline', label: t('files.detail.openPdf'), onPress: openPdf }
    : { icon: 'expand-outline', label: t('files.detail.openPhoto'), onPress: openPhoto };
  const header = (
    <ScreenHeader
      title={title}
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
      {localFile.status !== 'missing' && <UploadCard fileId={attachment.id} />}
      <FileLinks attachment={attachment} />
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="share-outline" />}
          title={t('files.detail.share')}
          hasChevron
          isDisabled={localFile.uri === null}
          onPress={shareFile}
        />
        <DetailsRow attachment={attachment} />
      </RowGroup>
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
