import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';

export const PREVIEW_HEIGHT = 280;

const STATUS_ICONS = {
  not_uploaded: { icon: 'phone-portrait-outline', tone: 'info' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  failed: { icon: 'alert', tone: 'error' },
  missing: { icon: 'alert', tone: 'error' },
};
const RETRYABLE_STATUSES = ['not_uploaded', 'failed'];

/** Shown instead of a file whose `useLocalFile` result has no URI. */
export function MissingFileState({ localFile: { status, retryDownload } }) {
  const { t } = useTranslation();
  if (status === 'reading') {
    return <View style={{ height: PREVIEW_HEIGHT }} />;
  }
  if (status === 'downloading') {
    return (
      <SkeletonGroup label={t('files.download.downloading')}>
        <Skeleton height={PREVIEW_HEIGHT} />
      </SkeletonGroup>
    );
  }
  return (
    <EmptyState
      {...STATUS_ICONS[status]}
      title={t(`files.download.${status}.title`)}
      message={t(`files.download.${status}.message`)}
      actionLabel={t('common.retry')}
      onAction={RETRYABLE_STATUSES.includes(status) ? retryDownload : undefined}
    />
  );
}
