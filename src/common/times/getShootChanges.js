import { pickShootTimes } from '../../domain/times/shootTimes';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { getFormChanges } from '../../store/formEdits';

/**
 * Returns the changes to `latestShoot` that save the `fields` of a form that opened on
 * `initialShoot`. If the merged times are invalid, the result contains all of the form's times.
 */
export function getShootChanges(fields, initialShoot, latestShoot) {
  const edit = { collection: 'shoots', initialRecord: initialShoot, fields };
  const changes = getFormChanges(edit, latestShoot);
  const times = pickShootTimes({ ...initialShoot, ...fields });
  const hasTimeChange = Object.keys(times).some((name) => name in changes);
  const isInvalid = validateShootTimes({ ...latestShoot, ...changes }).length > 0;
  return hasTimeChange && isInvalid ? { ...changes, ...times } : changes;
}
