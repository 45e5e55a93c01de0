/** Returns the adjustment operations of `shoot`, which pass the new list to `changeShoot`. */
export function createAdjustmentEditor(shoot, changeShoot) {
  function setAdjustment(adjustment) {
    const adjustmentsById = new Map(shoot.adjustments.map((item) => [item.id, item]));
    return changeShoot({
      adjustments: [...adjustmentsById.set(adjustment.id, adjustment).values()],
    });
  }

  function removeAdjustment(adjustmentId) {
    return changeShoot({ adjustments: shoot.adjustments.filter(({ id }) => id !== adjustmentId) });
  }

  return { shoot, setAdjustment, removeAdjustment };
}
