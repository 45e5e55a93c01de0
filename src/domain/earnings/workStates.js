/**
 * Creates the function that returns the state in which a Day was worked, or null. A day saved
 * without one takes the default of a new shoot: its production's last state, then the profile's.
 * @param {object[]} days In date order.
 */
export function createWorkStateResolver(days, profileState) {
  const statesByProductionId = new Map(
    days
      .filter(({ shoot }) => shoot.workState !== null)
      .map(({ shoot }) => [shoot.productionId, shoot.workState]),
  );
  return ({ shoot }) =>
    shoot.workState ?? statesByProductionId.get(shoot.productionId) ?? profileState;
}
