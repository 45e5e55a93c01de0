import { once } from 'node:events';

export function isRunning(childProcess) {
  return childProcess.exitCode === null && childProcess.signalCode === null;
}

/** Sends SIGTERM and waits until `childProcess` has exited. */
export async function stopProcess(childProcess) {
  if (isRunning(childProcess)) {
    childProcess.kill();
    await once(childProcess, 'exit');
  }
}
