/** Lets the screen draw its progress and take a tap between two chunks of work. */
export function waitForFrame() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
