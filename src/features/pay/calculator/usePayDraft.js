import isEqual from 'lodash.isequal';
import { useState } from 'react';

import { createListEditor } from '../../../common/payItems/createListEditor';
import { pickChangedFields } from '../../../domain/collections';
import { getDayPay } from '../../../domain/pay/dayPay';
import { resolvePayRules } from '../../../domain/pay/payRules';
import { RECORD_DEFAULTS } from '../../../domain/recordDefaults';
import { pickShootTimes } from '../../../domain/times/shootTimes';
import { useStore } from '../../../hooks/useStore';
import { buildDraftEdit, replayEdits } from '../../../store/recordEdits';
import { selectRates } from '../../../store/selectors';

/** Merges the edits into the latest `savedRecord`, which another device can change meanwhile. */
function useRecordDraft(collection, savedRecord) {
  const [edits, setEdits] = useState([]);
  const record = replayEdits(collection, savedRecord, edits);

  function changeRecord(fields) {
    setEdits((previousEdits) => [...previousEdits, buildDraftEdit(collection, record, fields)]);
  }

  return [record, changeRecord];
}

/** Holds the pay editor's unsaved `edits`. Returns `savedDay` with them applied as `day`, and its `pay`. */
export function usePayDraft(savedDay) {
  const rates = useStore(selectRates);
  const savedPaycheck = savedDay.paycheck ?? { ...RECORD_DEFAULTS.paychecks, deletedAt: null };
  const [shoot, changeShoot] = useRecordDraft('shoots', savedDay.shoot);
  const [paycheck, changePaycheck] = useRecordDraft('paychecks', savedPaycheck);
  const payRules = resolvePayRules(rates, shoot, savedDay.shoot);
  const day = { ...savedDay, shoot: { ...shoot, payRules }, paycheck };
  const pay = getDayPay(day);
  const lineOverrides = createListEditor(paycheck, 'lineOverrides', changePaycheck);
  const edits = {
    shootEdit: { collection: 'shoots', initialRecord: savedDay.shoot, fields: shoot },
    paycheckChanges: pickChangedFields(paycheck, savedPaycheck),
  };

  // An override would hide the effect of `fields` on the line, so it is removed.
  function recalculateLine(lineId, fields) {
    lineOverrides.removeItem(lineId);
    changeShoot(fields);
  }

  return {
    day,
    pay,
    edits,
    hasChanges: !isEqual(shoot, savedDay.shoot) || !isEqual(paycheck, savedPaycheck),
    // Valid edits can contradict times that have since arrived from another device.
    hasConflictingTimes:
      pay.basis === 'invalid' && !isEqual(pickShootTimes(shoot), pickShootTimes(savedDay.shoot)),
    adjustments: createListEditor(shoot, 'adjustments', changeShoot),
    customLines: createListEditor(paycheck, 'customLines', changePaycheck),
    reimbursements: createListEditor(paycheck, 'reimbursements', changePaycheck),
    lineOverrides,
    changeShoot,
    recalculateLine,
  };
}
