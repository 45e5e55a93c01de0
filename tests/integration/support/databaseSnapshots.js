// A backup and restore inside the database, which is several times faster than pg_dump's.

const TABLE_NAMES = [
  'profiles',
  'productions',
  'shoots',
  'paychecks',
  'payments',
  'expenses',
  'follow_ups',
  'wardrobe_items',
  'contacts',
  'attachments',
  'goals',
  'budget_categories',
];

/** Copies every user's records and revision, replacing the previous snapshot. */
export function createSnapshot({ runSql }) {
  const copies = [...TABLE_NAMES, 'users'].map(
    (name) => `CREATE UNLOGGED TABLE snapshot.${name} AS TABLE ${name};`,
  );
  runSql(
    `BEGIN; DROP SCHEMA IF EXISTS snapshot CASCADE; CREATE SCHEMA snapshot; ${copies.join('')} COMMIT;`,
  );
}

/** Puts back the snapshot under a new sync epoch, as restoring a backup does. */
export function restoreSnapshot({ runSql }) {
  const copies = TABLE_NAMES.map(
    (name) => `DELETE FROM ${name}; INSERT INTO ${name} TABLE snapshot.${name};`,
  );
  runSql(`BEGIN; ${copies.join('')}
    UPDATE users SET revision = saved.revision, record_count = saved.record_count
    FROM snapshot.users AS saved WHERE saved.id = users.id;
    UPDATE sync_state SET epoch = gen_random_uuid(); COMMIT;`);
}
