import { spawn } from 'node:child_process';
import path from 'node:path';

const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Headless mode skips the debugger's download, but also the QR code and the keyboard commands.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

/** Runs Expo's CLI as a direct child process, so that a signal sent to it reaches Metro. */
export function spawnExpo(args, { env, stdio }) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...env },
    stdio,
  });
}
