import isEqual from 'lodash.isequal';
import { useState } from 'react';

import { pickChangedFields } from '../../../domain/collections';
import { addPayLine, editPayLine, resetPayLine } from '../../../domain/pay/payEdits';
import { calculatePaycheck, resolveTaxRatePct } from '../../../domain/payments/paycheck';
import { useStore } from '../../../hooks/useStore';
import { selectProfile } from '../../../store/selectors';
import { createAdjustmentEditor } from '../items/createAdjustmentEditor';

/**
 * Holds the calculator's unsaved `edits`. `shoot` and `paycheck` are the latest records with those
 * edits applied; `paycheck` is null while the shoot has no wrap time.
 */
export function usePayDraft(row) {
  const profile = useStore(selectProfile);
  const [shootChanges, setShootChanges] = useState({});
  const [payLines, setPayLines] = useState(undefined);
  const shoot = { ...row.shoot, ...shootChanges };
  const options = { taxRatePct: resolveTaxRatePct(row, profile), savedPaycheck: row.paycheck };
  const paycheck = shoot.wrapTime && calculatePaycheck(shoot, { ...options, payLines });
  const hasLineChanges =
    payLines !== undefined &&
    (paycheck === null || !isEqual(paycheck, calculatePaycheck(shoot, options)));

  function changeShoot(fields) {
    setShootChanges(pickChangedFields({ ...shootChanges, ...fields }, row.shoot));
  }

  function resetLine(lineId) {
    setPayLines(resetPayLine(paycheck.payLines, lineId));
  }

  // An edited amount would hide the effect of `fields` on the line, so it is reset.
  function recalculateLine(lineId, fields) {
    resetLine(lineId);
    changeShoot(fields);
  }

  return {
    ...createAdjustmentEditor(shoot, changeShoot),
    paycheck,
    edits: { shootChanges, payLines },
    hasChanges: Object.keys(shootChanges).length > 0 || hasLineChanges,
    changeShoot,
    addLine: (fields) => setPayLines(addPayLine(paycheck.payLines, fields)),
    editLine: (lineId, fields) => setPayLines(editPayLine(paycheck.payLines, lineId, fields)),
    resetLine,
    recalculateLine,
  };
}
