import { pickChangedFields } from '../../domain/collections';
import { pickShootTimes } from '../../domain/times/shootTimes';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { mergeFormFields } from '../../store/recordEdits';

/**
 * Returns the changes to `latestShoot` that save the `fields` of a form that opened on
 * `initialShoot`. If a changed time contradicts one that has arrived since, all the form's times win.
 */
export function getShootChanges(fields, initialShoot, latestShoot) {
  const shoot = mergeFormFields('shoots', fields, initialShoot, latestShoot);
  const changes = pickChangedFields(shoot, latestShoot);
  const times = pickShootTimes({ ...initialShoot, ...fields });
  const hasTimeChange = Object.keys(times).some((name) => name in changes);
  return hasTimeChange && validateShootTimes(shoot).length > 0 ? { ...changes, ...times } : changes;
}
