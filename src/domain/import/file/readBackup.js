import { SCHEMA_VERSION } from '../../limits';
import { fillCollectionDefaults } from '../../recordDefaults';
import { convertRecords } from '../../upgrade/convertRecords';
import { ImportError } from '../ImportError';

// A format 1 export has no `formatVersion`.
const FIRST_FORMAT_VERSION = 1;

function parseBackup(text) {
  const { formatVersion = FIRST_FORMAT_VERSION, ...fields } = JSON.parse(text);
  if (formatVersion > SCHEMA_VERSION) {
    throw new ImportError('newer_backup');
  }
  if (!Array.isArray(fields.shoots)) {
    throw new ImportError('damaged_backup');
  }
  const records = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => Array.isArray(value)),
  );
  return formatVersion === FIRST_FORMAT_VERSION
    ? convertRecords(records)
    : fillCollectionDefaults(records);
}

/** Returns the unvalidated records of a JSON export by collection, in the current format. */
export function readBackup(text) {
  try {
    return parseBackup(text);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damaged_backup');
  }
}
