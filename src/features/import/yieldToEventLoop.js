const MAX_BLOCKING_MS = 50;

/** Lets React render and handle input between two chunks of work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that awaits `yieldNow` only if `MAX_BLOCKING_MS` have passed since it last did. */
export function throttleYield(yieldNow) {
  let lastYieldTime = performance.now();
  return async function yieldWhenDue(value) {
    if (performance.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await yieldNow(value);
      lastYieldTime = performance.now();
    }
  };
}
