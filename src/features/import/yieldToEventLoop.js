const MAX_BLOCKING_MS = 50;

/** Lets React render and handle input between two chunks of work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a `yieldToEventLoop` for many small steps, which yields only after `MAX_BLOCKING_MS`. */
export function createThrottledYield() {
  let lastYieldTime = performance.now();
  return async function yieldWhenDue() {
    if (performance.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
  };
}
