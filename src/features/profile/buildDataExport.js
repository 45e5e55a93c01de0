import { i18n } from '../../i18n';
import { COLLECTIONS } from '../../store/collections';

const JSON_INDENT = 2;

/** Returns the file for `sharing.shareFile` with the account and every live record, synced or not. */
export function buildDataExport(state, { account, appVersion, today }) {
  const records = Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, Object.values(state[collection])]),
  );
  return {
    name: i18n.t('profile.data.jsonFileName', { date: today }),
    mimeType: 'application/json',
    content: JSON.stringify(
      { exportDate: today, appVersion, account, ...records },
      null,
      JSON_INDENT,
    ),
  };
}
