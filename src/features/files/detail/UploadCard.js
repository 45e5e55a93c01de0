import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UploadBadge } from '../../../common/files/UploadBadge';
import { useUpload } from '../../../common/files/useUpload';
import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';

/** Shows the upload state of a file that is stored on this device, with Cancel or Retry. */
export function UploadCard({ fileId }) {
  const { t } = useTranslation();
  const isOnline = useSession((session) => session.isOnline);
  const { uploadState, percent, errorCode, failureReason, cancelUpload, retryUpload } =
    useUpload(fileId);
  const onlineMessage = errorCode
    ? t('files.upload.retryMessage')
    : t('files.upload.queuedMessage');
  const messages = {
    pending: isOnline ? onlineMessage : t('files.upload.offlineMessage'),
    uploading: t('files.upload.queuedMessage'),
    done: t('files.upload.doneMessage'),
  };
  const canCancel = uploadState === 'uploading' || (uploadState === 'pending' && isOnline);

  if (uploadState === null) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <SpreadRow>
        <AppText variant="bodyStrong">{t(`files.upload.titles.${uploadState}`)}</AppText>
        <UploadBadge uploadState={uploadState} percent={percent} />
      </SpreadRow>
      {uploadState === 'uploading' && (
        <ProgressBar label={t('files.upload.progressLabel')} percent={percent} />
      )}
      <Caption>{failureReason ?? messages[uploadState]}</Caption>
      {canCancel && (
        <Button variant="secondary" label={t('files.upload.cancel')} onPress={cancelUpload} />
      )}
      {failureReason && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={retryUpload}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
