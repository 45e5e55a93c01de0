import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FileThumbnail } from './FileThumbnail';
import { UploadBadge } from './UploadBadge';
import { useUpload } from './useUpload';
import { ListRow } from '../../components/ListRow';
import { formatShortDate } from '../../domain/dateFormat';
import { MS_PER_DAY } from '../../domain/dates';
import { formatFileSize } from '../../domain/files';
import { useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectDay } from '../../store/selectors';

// A finished upload is confirmed on a new file only. On older ones a badge marks the exceptions.
const NEW_FILE_AGE_MS = MS_PER_DAY / 2;

export function FileRow({ attachment, showsShoot = false }) {
  const { t } = useTranslation();
  const today = useToday();
  const { uploadState, percent } = useUpload(attachment.id);
  const shootRow = useStore((state) => showsShoot && selectDay(state, attachment.shootId));
  const isNew = useClockValue((now) => now - Date.parse(attachment.createdAt) < NEW_FILE_AGE_MS);
  const hasBadge = uploadState !== null && (uploadState !== 'done' || isNew);
  const captions = [
    t('files.kindAndSize', {
      kind: t(`files.kinds.${attachment.kind}`),
      size: formatFileSize(attachment.sizeBytes),
    }),
    shootRow &&
      t('files.shootAndDate', {
        title: shootRow.production.title,
        date: formatShortDate(shootRow.shoot.date, today),
      }),
  ];

  return (
    <ListRow
      leading={<FileThumbnail attachment={attachment} />}
      title={attachment.name}
      subtitle={captions.filter(Boolean).join('\n')}
      trailing={hasBadge && <UploadBadge uploadState={uploadState} percent={percent} />}
      hasChevron={!hasBadge}
      onPress={() => router.navigate(`/file/${attachment.id}`)}
    />
  );
}
