import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { shortenFileName } from '../../domain/files';

// The number of uppercase characters that fit on two lines of a row or a header.
const MAX_NAME_LENGTH = 36;
const MAX_COMPACT_NAME_LENGTH = 26;

export function useShortFileName(name) {
  const { isCompact } = useBreakpoints();
  return shortenFileName(name, isCompact ? MAX_COMPACT_NAME_LENGTH : MAX_NAME_LENGTH);
}
