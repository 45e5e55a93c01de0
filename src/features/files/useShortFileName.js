import { useIsCompact } from '../../components/layout/useIsCompact';
import { shortenFileName } from '../../domain/files';

// The capitals that fit two lines of a row or a header.
const MAX_NAME_LENGTH = 36;
const MAX_COMPACT_NAME_LENGTH = 26;

export function useShortFileName(name) {
  return shortenFileName(name, useIsCompact() ? MAX_COMPACT_NAME_LENGTH : MAX_NAME_LENGTH);
}
