/** Collects cleanup functions with `defer`; `dispose` awaits them in reverse order. */
export function createCleanupStack() {
  const cleanups = [];

  function defer(cleanup) {
    cleanups.push(cleanup);
  }

  async function dispose() {
    if (cleanups.length > 0) {
      try {
        await cleanups.pop()();
      } finally {
        await dispose();
      }
    }
  }

  return { defer, dispose };
}
