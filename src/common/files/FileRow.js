import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FileNameRow } from './FileNameRow';
import { selectPaymentCaption, selectExpenseCaption } from './fileSelectors';
import { FileThumbnail } from './FileThumbnail';
import { UploadBadge } from './UploadBadge';
import { useUpload } from './useUpload';
import { formatShortDate } from '../../domain/dateFormat';
import { MS_PER_DAY } from '../../domain/dates';
import { formatFileSize } from '../../domain/files';
import { useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { selectDay } from '../../store/selectors';

// A file older than this shows an upload badge only if its upload has not finished.
const NEW_FILE_AGE_MS = MS_PER_DAY / 2;

function selectOwnerCaption(state, { paymentId, expenseId, shootId }, today) {
  const day = selectDay(state, shootId);
  return (
    selectPaymentCaption(state, paymentId) ??
    selectExpenseCaption(state, expenseId) ??
    (day && joinDetails([day.production.title, formatShortDate(day.shoot.date, today)]))
  );
}

/** `showsOwner` adds the payment, expense or shoot that the file belongs to. */
export function FileRow({ attachment, showsOwner = false }) {
  const { t } = useTranslation();
  const today = useToday();
  const { uploadState, percent } = useUpload(attachment.id);
  const owner = useStore((state) => showsOwner && selectOwnerCaption(state, attachment, today));
  const isNew = useClockValue((now) => now - Date.parse(attachment.createdAt) < NEW_FILE_AGE_MS);
  const hasBadge = uploadState !== null && (uploadState !== 'done' || isNew);
  const kindAndSize = joinDetails([
    t(`files.kinds.${attachment.kind}`),
    formatFileSize(attachment.sizeBytes),
  ]);

  return (
    <FileNameRow
      leading={<FileThumbnail attachment={attachment} />}
      name={attachment.name}
      subtitle={[kindAndSize, owner].filter(Boolean).join('\n')}
      trailing={hasBadge && <UploadBadge uploadState={uploadState} percent={percent} />}
      hasChevron={!hasBadge}
      onPress={() => router.navigate(`/file/${attachment.id}`)}
    />
  );
}
