import { useWatch } from 'react-hook-form';

import { choicesSchema, rateSchema } from './shootForm';
import { resolvePayRules } from '../../domain/pay/payRules';
import { RECORD_DEFAULTS } from '../../domain/recordDefaults';
import { NO_PIN, resolveZoneFields } from '../../domain/shoots/shootLocation';
import { pickShootTimes } from '../../domain/times/shootTimes';
import { parseCoordinates } from '../../domain/zone/coordinates';
import { useStore } from '../../hooks/useStore';
import { selectProfile, selectRates } from '../../store/selectors';

/**
 * Returns the shoot that the form's current values describe. Its times may be invalid, and its
 * `rateCents` is null while the typed rate is invalid.
 * @param {?object} savedShoot Null for a new shoot.
 */
export function useDraftShoot(control, savedShoot) {
  const values = useWatch({ control });
  const rates = useStore(selectRates);
  const profile = useStore(selectProfile);
  const { rateUnit, guaranteedHours } = values;
  const shoot = {
    ...(savedShoot ?? RECORD_DEFAULTS.shoots),
    ...choicesSchema.parse(values),
    ...pickShootTimes(values),
    ...(rateSchema.safeParse(values).data ?? { rateCents: null, rateUnit, guaranteedHours }),
    ...(parseCoordinates(values.coordinates).coordinates ?? NO_PIN),
  };
  return {
    ...shoot,
    ...resolveZoneFields(shoot, savedShoot, { rates, profile }),
    payRules: resolvePayRules(rates, shoot, savedShoot),
  };
}
