/** Returns `enqueue(task)`, which runs tasks one at a time and settles with the task's result. */
export function createSerialQueue() {
  let tail = Promise.resolve();

  return function enqueue(task) {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    tail = result.catch(() => {});
    return result;
  };
}
