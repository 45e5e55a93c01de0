import { spawn } from 'node:child_process';
import path from 'node:path';

// Without these, Expo contacts its servers and downloads a debugger at start-up.
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's CLI as a direct child process, so that a signal sent to it reaches Metro. */
export function spawnExpo(args, { env, stdio }) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...env },
    stdio,
  });
}
