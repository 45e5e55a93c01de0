import { ListRow } from '../../components/ListRow';
import { shortenFileName } from '../../domain/files';

const MAX_NAME_LENGTH = 40;
// Enough for MAX_NAME_LENGTH capitals beside a thumbnail and a badge on the narrowest phone.
const MAX_NAME_LINES = 5;

/** A `ListRow` whose title is a file's name. The end of the name is always visible. */
export function FileNameRow({ name, ...listRowProps }) {
  return (
    <ListRow
      title={shortenFileName(name, MAX_NAME_LENGTH)}
      maxTitleLines={MAX_NAME_LINES}
      {...listRowProps}
    />
  );
}
