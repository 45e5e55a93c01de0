import { useWatch } from 'react-hook-form';

import { rateSchema } from './shootForm';
import { resolvePayRules } from '../../domain/pay/payRules';
import { pickShootTimes } from '../../domain/shoots/shootTimes';
import { parseCoordinates } from '../../domain/zone/coordinates';
import { calculateZoneFields, listStudioZones } from '../../domain/zone/studioZone';
import { useStore } from '../../hooks/useStore';
import { selectProfile, selectRates } from '../../store/selectors';

const NO_COORDINATES = { lat: null, lng: null };

/** Returns `baseShoot` with the form's current values. Its times may be invalid. */
export function useShootPreview(control, baseShoot) {
  const values = useWatch({ control });
  const rates = useStore(selectRates);
  const { customStudioZone } = useStore(selectProfile);
  const { roleType, contractType } = values;
  const rateResult = rateSchema.safeParse(values);
  const { coordinates = NO_COORDINATES } = parseCoordinates(values.coordinates);
  const shoot = {
    ...baseShoot,
    ...pickShootTimes(values),
    ...rateResult.data,
    ...calculateZoneFields(coordinates, listStudioZones(rates, contractType, customStudioZone)),
    roleType,
    contractType,
    payRules: resolvePayRules(rates, values, baseShoot),
  };
  return { shoot, hasValidRate: rateResult.success };
}
