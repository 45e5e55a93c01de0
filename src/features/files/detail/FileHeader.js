import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useIsCompact } from '../../../components/layout/useIsCompact';
import { shortenFileName } from '../../../domain/files';

// The capitals that fit the header's two lines.
const MAX_NAME_LENGTH = 36;
const MAX_COMPACT_NAME_LENGTH = 26;

export function FileHeader({ name, ...headerProps }) {
  const maxLength = useIsCompact() ? MAX_COMPACT_NAME_LENGTH : MAX_NAME_LENGTH;
  return <ScreenHeader title={shortenFileName(name, maxLength)} {...headerProps} />;
}
