import { useShortFileName } from './useShortFileName';
import { ListRow } from '../../components/ListRow';

// Beside a wide badge or with large text, a shortened name can need up to four lines.
const MAX_NAME_LINES = 4;

/** A `ListRow` whose title is a file's name. The end of the name is always visible. */
export function FileNameRow({ name, ...listRowProps }) {
  const title = useShortFileName(name);
  return <ListRow title={title} maxTitleLines={MAX_NAME_LINES} {...listRowProps} />;
}
