import { attachPhoto, pickPhoto, verifyDownload } from './support/files';
import { buildCredentials, setUpBackend } from './support/setUpBackend';
import { selectProfile, selectProfilePhotoId } from '../../src/store/selectors';
import { buildContact, buildProduction } from '../support/factories';

const backend = setUpBackend();
const { createUser, createDevice, readCode } = backend;

const CASE_NAMES = [
  'single',
  'pair',
  'rebooked',
  'interrupted',
  'other',
  'unverified',
  'deleted',
  'retained',
];
const CONTACT = buildContact({ name: 'Dana Cho' });
const PRODUCTION = buildProduction({ payrollCompany: 'Marquee Payroll' });
const casesByName = {};

async function signIn(device, user) {
  await device.auth.signIn(user);
  await device.syncRecords();
  return device;
}

async function createSignedInDevice(user) {
  return signIn(await createDevice({ isManual: true }), user);
}

async function signUpAgain(device, user) {
  await createUser(user);
  return signIn(device, user);
}

/** Starts a stopped device, whose session the restore has ended. */
async function reconnectDevice(device) {
  await device.restart();
  await device.sync.syncNow();
  return device;
}

async function createFilledAccount(user) {
  const phone = await createSignedInDevice(user);
  await phone.actions.saveRecord('contacts', CONTACT);
  await phone.actions.saveRecord('productions', PRODUCTION);
  await phone.actions.updateProfile({ taxRatePct: 31, agentCommissionPct: 5 });
  await phone.sync.setProfilePhoto(pickPhoto(phone));
  const fileId = await attachPhoto(phone);
  await phone.sync.backUpNow();
  return { user, phone, fileId };
}

async function recoverAndBackUp(device) {
  await device.recovery.recoverLostAccounts();
  await device.sync.backUpNow();
}

// One restore serves every case. Only the account of `retained` is older than the backup.
beforeAll(async () => {
  const retainedUser = await createUser();
  const restoreBackup = backend.createBackup();
  for (const name of CASE_NAMES) {
    const user = name === 'retained' ? retainedUser : await createUser();
    casesByName[name] = await createFilledAccount(user);
  }
  casesByName.pair.tablet = await createSignedInDevice(casesByName.pair.user);
  await casesByName.deleted.phone.stop();
  await (await createSignedInDevice(casesByName.deleted.user)).auth.deleteAccount();
  restoreBackup();
}, 120_000);

describe('an account that is newer than the restored backup', () => {
  test('moves its records, files, settings and photo into the new account', async () => {
    const { user, phone, fileId } = casesByName.single;
    await signUpAgain(await reconnectDevice(phone), user);

    await recoverAndBackUp(phone);

    const tablet = await createSignedInDevice(user);
    expect(tablet.getState().contacts[CONTACT.id].name).toBe('Dana Cho');
    expect(selectProfile(tablet.getState()).taxRatePct).toBe(31);
    expect(await verifyDownload(tablet, fileId)).toBe(true);
    expect(await verifyDownload(tablet, selectProfilePhotoId(tablet.getState()))).toBe(true);
    expect(await phone.recovery.listLostAccounts()).toEqual([]);
  });

  test('merges the copies of two devices with the edits made in the new account', async () => {
    const { user, phone, tablet } = casesByName.pair;
    await tablet.restart();
    await tablet.actions.updateRecord('contacts', CONTACT.id, { notes: 'Casting' });
    await tablet.actions.updateProfile({ taxRatePct: 33 });
    await signUpAgain(await reconnectDevice(phone), user);
    await recoverAndBackUp(phone);
    await phone.actions.updateRecord('contacts', CONTACT.id, { name: 'Dana Lee' });
    await phone.actions.updateProfile({ agentCommissionPct: 10 });
    await phone.syncRecords();
    await signIn(await reconnectDevice(tablet), user);

    await recoverAndBackUp(tablet);

    await phone.syncRecords();
    const state = phone.getState();
    expect(Object.values(state.contacts)).toMatchObject([{ name: 'Dana Lee', notes: 'Casting' }]);
    expect(selectProfile(state)).toMatchObject({ taxRatePct: 33, agentCommissionPct: 10 });
  });

  test('keeps the details of a production that the new account booked again', async () => {
    const { user, phone } = casesByName.rebooked;
    await signUpAgain(await reconnectDevice(phone), user);
    await phone.actions.saveRecord('productions', { id: PRODUCTION.id, title: PRODUCTION.title });

    await recoverAndBackUp(phone);

    expect(phone.getState().productions[PRODUCTION.id].payrollCompany).toBe('Marquee Payroll');
  });

  test('loses nothing when the copy and then the removal are interrupted', async () => {
    const { user, phone, fileId } = casesByName.interrupted;
    await signUpAgain(await reconnectDevice(phone), user);
    for (const operation of ['importFile', 'deleteDirectory']) {
      jest.spyOn(phone.services.fileSystem, operation).mockRejectedValueOnce(new Error('EIO'));
      await expect(phone.recovery.recoverLostAccounts()).rejects.toThrow('EIO');
      await phone.restart();
    }
    await phone.actions.updateRecord('contacts', CONTACT.id, { name: 'Dana Lee' });

    await recoverAndBackUp(phone);

    const tablet = await createSignedInDevice(user);
    expect(Object.values(tablet.getState().contacts)).toMatchObject([{ name: 'Dana Lee' }]);
    expect(await verifyDownload(tablet, fileId)).toBe(true);
  });

  test('is not offered to another address', async () => {
    const phone = await reconnectDevice(casesByName.other.phone);

    await signUpAgain(phone, buildCredentials());

    expect(await phone.recovery.listLostAccounts()).toEqual([]);
  });

  test('is offered to its address only after verification', async () => {
    const { user, phone } = casesByName.unverified;
    await (await reconnectDevice(phone)).auth.signUp(user);
    expect(await phone.recovery.listLostAccounts()).toEqual([]);

    await phone.auth.verifyEmail({ email: user.email, code: await readCode(user.email) });

    expect(await phone.recovery.listLostAccounts()).toHaveLength(1);
  });
});

describe('a deleted account, on a device that missed the deletion', () => {
  test('is not offered if it was deleted between the backup and the restore', async () => {
    const { user, phone } = casesByName.deleted;

    await signUpAgain(await reconnectDevice(phone), user);

    expect(await phone.recovery.listLostAccounts()).toEqual([]);
  });

  test('is erased if it was deleted after the restore', async () => {
    const { user, phone } = casesByName.retained;
    await reconnectDevice(phone);
    await (await createSignedInDevice(user)).auth.deleteAccount();

    await signUpAgain(phone, user);

    expect(await phone.recovery.listLostAccounts()).toEqual([]);
    expect(phone.services.device.getStoredFiles().size).toBe(0);
  });
});
