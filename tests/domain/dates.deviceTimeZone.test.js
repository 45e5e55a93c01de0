import { execFileSync } from 'node:child_process';
import path from 'node:path';

const JITI_PATH = path.join(__dirname, '../../node_modules/.bin/jiti');
const SCRIPT_PATH = path.join(__dirname, 'printShootSummary.js');

describe('a Los Angeles shoot dated March 1', () => {
  test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
    'has the same dates and pay on a device in %s',
    (timeZone) => {
      const output = execFileSync(JITI_PATH, [SCRIPT_PATH], {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      });

      expect(JSON.parse(output)).toEqual({
        timeZone,
        date: 'Mon, Mar 1, 2027',
        grossCents: 175000,
        expectedDate: '2027-03-08',
      });
    },
  );
});
