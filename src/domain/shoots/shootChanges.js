import { validateShootTimes } from './shootValidation';
import { pickChangedFields } from '../collections';
import { pickShootTimes } from './shootTimes';

/**
 * Returns the `fields` that differ from `initialShoot`, the version that the form opened with. If
 * they contradict times that have since arrived in `latestShoot`, all the form's times are included.
 */
export function getShootChanges(fields, initialShoot, latestShoot) {
  const changes = pickChangedFields(fields, initialShoot);
  const hasConflict = validateShootTimes({ ...latestShoot, ...changes }).length > 0;
  return hasConflict ? { ...changes, ...pickShootTimes(fields) } : changes;
}
