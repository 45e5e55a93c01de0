import { MS_PER_MINUTE } from '../../domain/dates';
import { useClockValue } from '../../hooks/useClockValue';

const RECENT_FILE_AGE_MS = 30 * MS_PER_MINUTE;

/** Returns the kind of `latestAttachment` while the next file is likely its next page, else null. */
export function useRecentKind(latestAttachment) {
  return useClockValue((now) =>
    latestAttachment && now - Date.parse(latestAttachment.createdAt) < RECENT_FILE_AGE_MS
      ? latestAttachment.kind
      : null,
  );
}
