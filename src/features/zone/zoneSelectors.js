import {
  fillMissingDistance,
  findNearestZone,
  listStudioZones,
} from '../../domain/zone/studioZone';
import { selectCustomZones, selectDays, selectRates } from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

/** `(state, contractType)`: the contract's zones and the actor's custom ones. */
export const selectStudioZones = createSelector(
  [selectRates, selectArgument, selectCustomZones],
  listStudioZones,
);

/** `(state, contractType)`: the zone to show for a shoot that has no coordinates yet. */
export const selectDefaultZone = createSelector(
  [selectStudioZones, selectArgument, selectDays],
  (zones, contractType, days) => {
    const contractZone =
      contractType === 'sag_aftra_new_york' && zones.find((zone) => zone.id === 'new_york');
    const latestShoot = days.findLast(({ shoot }) => shoot.inZone !== null)?.shoot;
    return contractZone || (latestShoot && findNearestZone(latestShoot, zones)) || zones[0];
  },
);

/** `(state, shootId)`: the shoot after `fillMissingDistance`, or undefined. */
export const selectShootWithDistance = createSelector(
  [
    (state, shootId) => state.shoots[shootId],
    (state, shootId) => selectStudioZones(state, state.shoots[shootId]?.contractType),
  ],
  (shoot, zones) => shoot && fillMissingDistance(shoot, zones),
);
