import { LOOPBACK_HOST } from './backend/ports';

const ALL_INTERFACES_HOST = '0.0.0.0';

/** The dev API signs anybody in as any user, so only `--lan` opens it and Expo to the network. */
export function getNetworkOptions(flags) {
  return flags.includes('--lan')
    ? { isLan: true, apiHost: ALL_INTERFACES_HOST, expoFlags: flags }
    : { isLan: false, apiHost: LOOPBACK_HOST, expoFlags: ['--localhost', ...flags] };
}
