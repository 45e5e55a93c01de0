/** Tracks which writes each device and the server hold. */
function createReplicas(devices) {
  const writesByDevice = new Map(devices.map((device) => [device, new Set()]));
  let serverWrites = new Set();
  let backupWrites = new Set();
  return {
    getWrites: (device) => writesByDevice.get(device),
    syncDevice(device) {
      serverWrites = new Set([...serverWrites, ...writesByDevice.get(device)]);
      writesByDevice.set(device, new Set(serverWrites));
    },
    createBackup() {
      backupWrites = serverWrites;
    },
    restoreBackup() {
      serverWrites = backupWrites;
    },
  };
}

/**
 * The simulation's model. It knows nothing of versions or merging: only when each write was made,
 * and which writes its device had seen. After a failed sync, a write is only possibly seen.
 */
export function createWriteLog(devices) {
  const writes = [];
  const certainReplicas = createReplicas(devices);
  const possibleReplicas = createReplicas(devices);
  const allReplicas = [certainReplicas, possibleReplicas];

  function listLatestWrites(key) {
    const keyWrites = writes.filter((write) => write.key === key);
    const isSuperseded = (write) =>
      keyWrites.some((other) => other.editedAt > write.editedAt || other.certainWrites.has(write));
    return keyWrites.filter((write) => !isSuperseded(write));
  }

  return {
    /** @param {{ key: string, value: any, editedAt: string, isShootEdit?: boolean }} fields */
    addWrite(device, fields) {
      const write = {
        ...fields,
        certainWrites: new Set(certainReplicas.getWrites(device)),
        possibleWrites: new Set(possibleReplicas.getWrites(device)),
      };
      writes.push(write);
      allReplicas.forEach((replicas) => replicas.getWrites(device).add(write));
    },

    addSyncAttempt: possibleReplicas.syncDevice,
    addCompletedSync: certainReplicas.syncDevice,
    addBackup: () => allReplicas.forEach((replicas) => replicas.createBackup()),
    addRestore: () => allReplicas.forEach((replicas) => replicas.restoreBackup()),

    /** Returns the value of the latest write of `key`, or several if their times are equal. */
    listAllowedValues(key, initialValue) {
      const values = listLatestWrites(key).map(({ value }) => value);
      return values.length > 0 ? values : [initialValue];
    },

    /**
     * Returns the allowed values of "the shoot is deleted". A deletion that saw every edit holds,
     * and none holds against a latest edit that no deletion saw.
     */
    listAllowedDeletionStates() {
      const deletions = writes.filter(({ key }) => key === 'deletion');
      const edits = writes.filter(({ isShootEdit }) => isShootEdit);
      if (deletions.some(({ certainWrites }) => edits.every((edit) => certainWrites.has(edit)))) {
        return [true];
      }
      const isUnseen = (edit) =>
        listLatestWrites(edit.key).every((write) => write === edit) &&
        deletions.every(({ possibleWrites }) => !possibleWrites.has(edit));
      return deletions.length === 0 || edits.some(isUnseen) ? [false] : [false, true];
    },
  };
}
