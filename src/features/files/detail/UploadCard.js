import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';
import { UploadBadge } from '../UploadBadge';
import { useUpload } from '../useUpload';

/** The upload of a file that this device holds. */
export function UploadCard({ attachment }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const isOnline = useSession((session) => session.isOnline);
  const { uploadState, percent, failureReason, retryUpload } = useUpload(attachment.id);
  const messages = {
    pending: isOnline ? t('files.upload.queuedMessage') : t('files.upload.offlineMessage'),
    uploading: t('files.upload.queuedMessage'),
    done: t('files.upload.doneMessage'),
    failed: failureReason,
  };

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
      <AppText variant="caption" color="onSurfaceVariant">
        {messages[uploadState]}
      </AppText>
      {uploadState === 'done' && (
        <AppText variant="caption" selectable>
          {apiUrl + attachment.remoteUrl}
        </AppText>
      )}
      {uploadState === 'failed' && (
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
