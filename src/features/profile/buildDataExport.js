import { SCHEMA_VERSION } from '../../domain/limits';
import { i18n } from '../../i18n';
import { COLLECTIONS } from '../../store/collections';
import { selectLinkedFollowUps } from '../../store/selectors';

const JSON_INDENT = 2;
const SHOOT_ID_FIELDS = { paychecks: 'id', wardrobeItems: 'shootId' };

/** Lists the live records of `collection`, except the children of deleted shoots. */
function listVisibleRecords(state, collection) {
  if (collection === 'followUps') {
    return selectLinkedFollowUps(state);
  }
  const field = SHOOT_ID_FIELDS[collection];
  return Object.values(state[collection]).filter(
    (record) => !field || record[field] in state.shoots,
  );
}

/** Field times serve only the sync, and an import gives each record new ones. */
function omitFieldTimes({ changedAtByField: _changedAtByField, ...record }) {
  return record;
}

/** Returns the file for `sharing.shareFile` with the account and every live record, synced or not. */
export function buildDataExport(state, { account, appVersion, today }) {
  const records = Object.fromEntries(
    COLLECTIONS.map((collection) => [
      collection,
      listVisibleRecords(state, collection).map(omitFieldTimes),
    ]),
  );
  return {
    name: i18n.t('profile.data.jsonFileName', { date: today }),
    mimeType: 'application/json',
    content: JSON.stringify(
      { formatVersion: SCHEMA_VERSION, exportDate: today, appVersion, account, ...records },
      null,
      JSON_INDENT,
    ),
  };
}
