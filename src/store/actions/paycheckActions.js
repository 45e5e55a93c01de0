import { setCheckDueDate } from './paymentActions';
import { addDerivedShoot, saveShoot, updateShoot } from './shootActions';
import { pickChangedFields } from '../../domain/collections';
import { buildAnswer } from '../../domain/review/answers';
import { findStaleDayType, findStaleForcedCall } from '../../domain/review/stalePayRules';
import { pickJobTerms } from '../../domain/shoots/payTerms';
import { confirmPlannedTimes } from '../../domain/times/plannedTimes';
import { prepareFormEdit } from '../formEdits';
import { selectDay, selectDaysByProductionId } from '../selectors';

/** Stores "It's right" for a day type or forced call that the actor has just set by hand. */
function confirmManualPay(transaction, { initialRecord, fields }) {
  const changes = pickChangedFields(fields, initialRecord);
  const rules = [
    changes.dayType && findStaleDayType,
    changes.isForcedCall && findStaleForcedCall,
  ].filter(Boolean);
  for (const rule of rules) {
    const { state } = transaction;
    const item = rule(selectDay(state, initialRecord.id), {
      daysByProductionId: selectDaysByProductionId(state),
    });
    if (item) {
      transaction.saveRecord('paychecks', buildAnswer(item).fields);
    }
  }
}

/**
 * Saves the pay editor's input. Once the wrap has passed, it also confirms the planned times.
 * @param {object} [edits.shootEdit] The FormEdit of the shoot.
 * @param {object} [edits.paycheckChanges] The changed Paycheck fields.
 * @param {{ shootIds: string[], expectedDate: string }} [edits.checkChanges] A new expected date
 *   for the days of the shoot's check.
 */
export function savePaycheck(transaction, shootId, edits = {}) {
  const { shootEdit, paycheckChanges, checkChanges } = edits;
  const shoot = shootEdit
    ? saveShoot(transaction, prepareFormEdit(transaction, shootEdit))
    : transaction.requireRecord('shoots', shootId);
  transaction.updateRecord('shoots', shootId, confirmPlannedTimes(shoot, transaction.now));
  transaction.saveRecord('paychecks', { ...paycheckChanges, id: shootId });
  if (shootEdit) {
    confirmManualPay(transaction, shootEdit);
  }
  if (checkChanges) {
    const { shootIds, expectedDate } = checkChanges;
    setCheckDueDate(transaction, shootIds, { expectedDate });
  }
}

/** Adds a paid day off on each of `dates`, with the terms of the shoot `shootId`. */
export function addIdleDays(transaction, shootId, dates) {
  const terms = pickJobTerms(transaction.requireRecord('shoots', shootId));
  for (const date of dates) {
    addDerivedShoot(transaction, 'idle_day', { ...terms, date, workType: 'idle' });
  }
}

/** @param {{ shootId: string, shootChanges?: object, paycheckChanges?: object }[]} edits */
export function editDays(transaction, edits) {
  for (const { shootId, shootChanges, paycheckChanges } of edits) {
    if (shootChanges) {
      updateShoot(transaction, shootId, shootChanges);
    }
    if (paycheckChanges) {
      transaction.saveRecord('paychecks', { ...paycheckChanges, id: shootId });
    }
  }
}
