import { pickShootTimes } from './shootTimes';
import { validateShootTimes } from './shootValidation';
import { pickChangedFields } from '../collections';

/**
 * Returns the `fields` that differ from `initialShoot`, the version that the form opened with. If a
 * changed time contradicts times that have since arrived in `latestShoot`, all the form's times are
 * included.
 */
export function getShootChanges(fields, initialShoot, latestShoot) {
  const changes = pickChangedFields(fields, initialShoot);
  const times = pickShootTimes({ ...initialShoot, ...fields });
  const hasTimeChange = Object.keys(times).some((name) => name in changes);
  const hasConflict =
    hasTimeChange && validateShootTimes({ ...latestShoot, ...changes }).length > 0;
  return hasConflict ? { ...changes, ...times } : changes;
}
