import { attachPhoto, verifyDownload, waitForUploadState } from './support/files';
import { setUpBackend } from './support/setUpBackend';
import { buildNetworkError } from './support/startDevice';
import { waitUntil } from '../../dev/backend/waitUntil';
import { SESSION_KEY } from '../../src/sync/createSessionManager';
import { buildContact } from '../support/factories';

const { createUser, createSignedInDevice, createDevicePair, runSql } = setUpBackend();

async function restartWithInvalidAccessToken(device) {
  const { secureStorage } = device.services;
  await device.stop();
  const authSession = JSON.parse(await secureStorage.getItem(SESSION_KEY));
  await secureStorage.setItem(SESSION_KEY, JSON.stringify({ ...authSession, accessToken: 'old' }));
  await device.restart();
}

async function expireSessionWithPendingWork() {
  const user = await createUser();
  const phone = await createSignedInDevice(user);
  phone.setOnline(false);
  await Promise.all(
    Array.from({ length: 3 }, () => phone.actions.saveRecord('contacts', buildContact())),
  );
  const fileId = await attachPhoto(phone);
  runSql('DELETE FROM sessions');
  phone.setOnline(true);
  await waitUntil(() => phone.getSession().status === 'signed_out', 'the session to expire');
  return { user, phone, fileId };
}

test('sync and two uploads that get 401 together share one refresh', async () => {
  const phone = await createSignedInDevice();
  phone.setOnline(false);
  const fileIds = [await attachPhoto(phone), await attachPhoto(phone)];
  await restartWithInvalidAccessToken(phone);
  const uploadFile = jest.spyOn(phone.services.fileSystem, 'uploadFile');

  phone.setOnline(true);
  await Promise.all(fileIds.map((fileId) => waitForUploadState(phone, fileId, 'done')));
  await phone.syncRecords();

  expect(uploadFile).toHaveBeenCalledTimes(4);
  expect(phone.requests.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
  expect(phone.getSession().status).toBe('signed_in');
});

test('a lost refresh response signs nobody out', async () => {
  const phone = await createSignedInDevice();
  phone.interceptRequest = async ({ route, send }) => {
    const response = await send();
    return route === 'POST /auth/refresh' ? Promise.reject(buildNetworkError()) : response;
  };
  await restartWithInvalidAccessToken(phone);
  await phone.sync.syncNow();

  phone.interceptRequest = ({ send }) => send();
  await waitUntil(() => phone.sync.syncNow(), 'a successful sync');

  expect(phone.getSession().status).toBe('signed_in');
});

describe('a session that expires with three pending edits and a photo', () => {
  test('uploads all four when the same user signs in again', async () => {
    const { user, phone, fileId } = await expireSessionWithPendingWork();
    await phone.restart();

    await phone.auth.signIn(user);
    await waitForUploadState(phone, fileId, 'done');
    await phone.syncRecords();

    const tablet = await createSignedInDevice(user);
    expect(Object.keys(tablet.getState().contacts)).toHaveLength(3);
    expect(await verifyDownload(tablet, fileId)).toBe(true);
  });

  test('shows none of them to a different user', async () => {
    const { phone, fileId } = await expireSessionWithPendingWork();

    await phone.auth.signIn(await createUser());
    await phone.syncRecords();

    expect(phone.store.listEntries().map((entry) => entry.collection)).toEqual(['profiles']);
    expect(await phone.sync.getLocalUri(fileId)).toBeNull();
  });
});

test('a pull that arrives after a different user signed in is discarded', async () => {
  const [phone, tablet] = await createDevicePair();
  const previousStore = phone.store;
  let releaseResponse;
  phone.interceptRequest = async ({ send }) => {
    const response = await send();
    if (response.data.includes('Private contact')) {
      await new Promise((resolve) => {
        releaseResponse = resolve;
      });
    }
    return response;
  };
  const contact = await tablet.actions.saveRecord(
    'contacts',
    buildContact({ name: 'Private contact' }),
  );
  await waitUntil(() => releaseResponse, 'the pull');
  await phone.auth.signOut();
  await phone.auth.signIn(await createUser());

  releaseResponse();
  await waitUntil(() => !previousStore.getState().isSyncing, 'the late sync to end');

  expect(phone.getState().contacts).toEqual({});
  expect((await phone.services.storage.getAllKeys()).join()).not.toContain(contact.id);
});
