/**
 * The simulation's model. It knows nothing of versions, clocks or merging: only which writes each
 * device had certainly seen when it made another.
 */
export function createWriteLog(devices) {
  const writes = [];
  const serverWrites = new Set();
  const seenWritesByDevice = new Map(devices.map((device) => [device, new Set()]));

  return {
    addWrite(device, key, value) {
      const seenWrites = seenWritesByDevice.get(device);
      const write = { key, value, predecessors: new Set(seenWrites) };
      writes.push(write);
      seenWrites.add(write);
    },

    addCompletedSync(device) {
      seenWritesByDevice.get(device).forEach((write) => serverWrites.add(write));
      seenWritesByDevice.set(device, new Set(serverWrites));
    },

    /** Returns the one value that `key` must end with, or those of its concurrent last writes. */
    listAllowedValues(key, initialValue) {
      const keyWrites = writes.filter((write) => write.key === key);
      const lastWrites = keyWrites.filter(
        (write) => !keyWrites.some(({ predecessors }) => predecessors.has(write)),
      );
      const values = keyWrites
        .filter((write) => !lastWrites.every(({ predecessors }) => predecessors.has(write)))
        .map(({ value }) => value);
      return values.length > 0 ? values : [initialValue];
    },
  };
}
