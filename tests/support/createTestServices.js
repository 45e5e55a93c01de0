import { randomUUID } from 'node:crypto';

import { createElement } from 'react';

import { createFakeCapabilities } from '../../dev/fakes/createFakeCapabilities';
import { createFakeProviders } from '../../dev/fakes/createFakeProviders';
import { createDeviceStore } from '../../dev/fakes/deviceStore';
import { describeFile } from '../../dev/fakes/filePicker';
import { createFile, createMemoryFileHost } from '../../dev/fakes/node/fileHost';
import { createMemoryStorage } from '../../dev/fakes/node/storage';
import { TestDateTimePicker } from '../../dev/fakes/node/TestDateTimePicker';
import { isDelivered } from '../../dev/fakes/notifier';
import { setPermission } from '../../dev/fakes/permissions';
import { createEmitter } from '../../src/services/createEmitter';

// Port 0 cannot be connected to, so a request that a test did not intend fails at once.
const UNREACHABLE_API_URL = 'http://127.0.0.1:0';

function createFakeNetwork() {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}

function createFakeClipboard() {
  let copiedText = '';
  return {
    async copyText(text) {
      copiedText = text;
    },
    readText: async () => copiedText,
    SystemPasteButton: null,
  };
}

/**
 * Creates the services of one in-memory device. `services.device` controls the fakes and reads
 * what they recorded; dev/fakes/deviceStore.js lists the fields of its state.
 * @param {object} [overrides] Replaces whole services, for example `apiUrl` or `weather`.
 */
export function createTestServices(overrides = {}) {
  const { apiUrl = UNREACHABLE_API_URL, createId = () => randomUUID() } = overrides;
  const deviceStore = createDeviceStore();
  const fileHost = createMemoryFileHost();
  const network = createFakeNetwork();
  const foregroundEmitter = createEmitter();
  const capabilities = createFakeCapabilities({ deviceStore, createId, fileHost });
  const getNotifications = () => deviceStore.getState().notifications;

  const device = {
    getState: deviceStore.getState,
    setState: deviceStore.setState,
    setPermission: (name, status) => setPermission(deviceStore, name, status),
    setOnline: network.setOnline,
    emitForeground: foregroundEmitter.emit,
    getDeliveredNotifications: () => getNotifications().filter(isDelivered),
    getScheduledNotifications: () => getNotifications().filter((item) => !isDelivered(item)),
    openNotification: capabilities.notifier.simulateOpen,
    /** Sets what the next picker returns, as a list of `{ name, mimeType, content }`. */
    setPickerResult: (files) =>
      fileHost.selectedFiles.splice(0, Infinity, ...files.map(createFile)),
    /** Returns one picker result for `{ name, mimeType, content }` without opening a picker. */
    createPickedFile: (file) => describeFile(createFile(file), fileHost.blobUris),
    /** Returns the document directory as a Map of Blobs by path. */
    getStoredFiles: () => fileHost.blobStore,
    getSharedFiles: () => fileHost.savedFiles,
  };

  return {
    apiUrl,
    appVersion: '1.0.0',
    createId,
    createWebSocket: () => ({ send() {}, close() {}, addEventListener() {} }),
    getTimeZone: () => 'America/Los_Angeles',
    getRegionCode: () => 'US',
    storage: createMemoryStorage(),
    legacyStorage: createMemoryStorage(),
    deleteLegacyDatabases() {},
    network,
    appState: { onForeground: foregroundEmitter.subscribe },
    clipboard: createFakeClipboard(),
    DateTimePicker: TestDateTimePicker,
    PdfView: ({ uri, label }) => createElement('View', { accessibilityLabel: label, uri }),
    ...capabilities,
    ...createFakeProviders({ deviceStore, apiUrl, createId }),
    device,
    ...overrides,
  };
}
