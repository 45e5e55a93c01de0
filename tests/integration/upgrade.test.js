import { generateFormat1Days } from './support/format1Days';
import {
  indexRecords,
  indexSyncedRecords,
  loadAndMigrateDatabase,
  sendUnsentData,
  startUpgradedDevice,
} from './support/upgrades';
import { startBackend } from '../../dev/backend/startBackend';
import { convertRecords } from '../../src/domain/upgrade/convertRecords';
import {
  FORMAT_1_USER,
  getFormat1Texts,
  QUEUED_FILE_ID,
  REJECTED_CONTACT_ID,
  SHOOT_IDS,
} from '../support/format1';
import {
  FORMAT_2_CHECKS,
  FORMAT_2_DAYS,
  FORMAT_2_UNSENT_IDS,
  FORMAT_2_USER,
  getFormat2Texts,
} from '../support/format2';
import { RATES } from '../support/rates';

const GENERATED_DAY_COUNT = Number(process.env.UPGRADE_DAY_COUNT ?? 100);
const FORMAT_1 = {
  sqlPath: 'tests/fixtures/format1/database.sql',
  revision: '0008',
  email: FORMAT_1_USER.email,
  storageName: 'legacyStorage',
  texts: getFormat1Texts(),
};
const FORMAT_2 = {
  sqlPath: 'tests/fixtures/format2/database.sql',
  revision: '0014',
  email: FORMAT_2_USER.email,
  storageName: 'storage',
  texts: getFormat2Texts(),
};

function convertToSnakeCase(text) {
  return text.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns SQL that adds format 1 records to the fixture's account. */
function buildInsertSql(recordsByCollection) {
  let revision = 1000;
  const statements = Object.entries(recordsByCollection).map(([collection, records]) => {
    const table = convertToSnakeCase(collection);
    const rows = records.map((record) => ({
      ...record,
      userId: FORMAT_1_USER.id,
      revision: (revision += 1),
    }));
    const json = JSON.stringify(rows).replace(/"\w+":/g, convertToSnakeCase);
    return `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, '${json}');`;
  });
  return `${statements.join('\n')} UPDATE users SET revision = ${revision};`;
}

/**
 * Gives the enclosing `describe` a migrated server's `user` and an offline upgraded `device`, with
 * the `migratedRecords` and the synced `deviceRecords` that each held before their first sync.
 */
function setUpUpgrade(format, extraSql) {
  const context = {};
  beforeAll(async () => {
    context.backend = await startBackend();
    context.user = await loadAndMigrateDatabase(context.backend, format, extraSql);
    context.device = await startUpgradedDevice(context.backend, format);
    context.migratedRecords = indexRecords(await context.user.pullRecords());
    context.deviceRecords = indexSyncedRecords(context.device.store);
  });
  afterAll(async () => {
    await context.device?.stop();
    await context.backend.stop();
  });
  return context;
}

describe('format 1', () => {
  const generatedRecords = generateFormat1Days(GENERATED_DAY_COUNT);
  const convertedRecords = indexRecords(convertRecords(generatedRecords));
  const context = setUpUpgrade(FORMAT_1, buildInsertSql(generatedRecords));

  test('Alembic and the device convert generated days to equal records', () => {
    for (const [key, record] of Object.entries(convertedRecords)) {
      expect(context.migratedRecords[key]).toEqual(record);
    }
  });

  test('Alembic and the device convert the synced fixture records to equal records', () => {
    const { migratedRecords, deviceRecords } = context;

    expect(Object.keys(deviceRecords)).toHaveLength(34);
    expect(migratedRecords).toEqual(expect.objectContaining(deviceRecords));
  });

  test('the migrated database serves the rates that the app is tested with', async () => {
    const rates = await context.user.fetchJson('/rates');

    for (const [name, expectedRows] of Object.entries(RATES)) {
      expect(new Set(rates[name])).toEqual(new Set(expectedRows));
    }
  });

  test('the device and the server converge with the edits of both', async () => {
    const { device, user } = context;

    await sendUnsentData(device, QUEUED_FILE_ID);

    const serverRecords = indexRecords(await user.pullRecords());
    expect(serverRecords).toEqual(indexSyncedRecords(device.store));
    expect(Object.keys(serverRecords).filter((key) => !convertedRecords[key])).toHaveLength(40);
    expect(serverRecords).toMatchObject({
      [`shoots/${SHOOT_IDS.paid}`]: { locationLabel: 'Stage 4' },
      [`payments/${SHOOT_IDS.paid}`]: { receivedCents: 131300 },
      [`payments/${SHOOT_IDS.pendingPayment}`]: { receivedCents: 130000 },
      [`paychecks/${SHOOT_IDS.pendingPayment}`]: { dismissedShortfallCents: 1000 },
    });
    expect(device.store.getEntry('contacts', REJECTED_CONTACT_ID).syncStatus).toBe('rejected');
  });
});

describe('format 2', () => {
  const context = setUpUpgrade(FORMAT_2);

  test('Alembic and the device convert the synced fixture records to equal records', () => {
    const { migratedRecords, deviceRecords } = context;

    expect(Object.keys(deviceRecords)).toHaveLength(54);
    expect(migratedRecords).toEqual(expect.objectContaining(deviceRecords));
  });

  test('the device and the server converge with the edits and deletions of both', async () => {
    const { device, user } = context;

    await sendUnsentData(device, FORMAT_2_UNSENT_IDS.queuedFile);

    const serverRecords = indexRecords(await user.pullRecords());
    expect(serverRecords).toEqual(indexSyncedRecords(device.store));
    expect(Object.keys(serverRecords)).toHaveLength(61);
    expect(serverRecords).toMatchObject({
      // Another device entered the notes while this one was offline.
      [`shoots/${FORMAT_2_DAYS.pendingEdit.id}`]: {
        rateCents: 150000,
        wrapTime: '20:30',
        notes: 'Park in lot B',
      },
      [`shoots/${FORMAT_2_DAYS.pendingCreation.id}`]: { rateCents: 18700, deletedAt: null },
      [`shoots/${FORMAT_2_DAYS.pendingDeletion.id}`]: { deletedAt: expect.any(String) },
      [`payments/${FORMAT_2_CHECKS.pendingCreation.id}`]: { receivedCents: 31500 },
      [`expenses/${FORMAT_2_UNSENT_IDS.deletedExpense}`]: { deletedAt: expect.any(String) },
      [`contacts/${FORMAT_2_UNSENT_IDS.editedContact}`]: { phone: '(404) 555-0142' },
    });
  });
});
