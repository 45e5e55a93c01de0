import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExpectedDateCard, useExpectedDateForm } from './ExpectedDateCard';
import { PaidBanner } from './PaidBanner';
import { PayBasisBanner } from './PayBasisBanner';
import { PaySummaryCard } from './PaySummaryCard';
import { usePayDraft } from './usePayDraft';
import { VoucherCard } from './VoucherCard';
import { PayLineList } from '../../../common/pay/PayLineList';
import { AdjustmentSheet } from '../../../common/payItems/AdjustmentSheet';
import { ReimbursementList } from '../../../common/payments/ReimbursementList';
import { DayReviewItems } from '../../../common/review/ReviewItems';
import { LongMealBanner } from '../../../common/times/LongMealBanner';
import { TimesSheet } from '../../../common/times/TimesSheet';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { getAdjustmentLineId } from '../../../domain/pay/allowances';
import { getCustomLineId, getOverrideKey, mergeMealPenalties } from '../../../domain/pay/payEdits';
import { isPaidDay } from '../../../domain/payments/checkStatus';
import { isFutureShoot } from '../../../domain/times/shootTimes';
import { useActions } from '../../../hooks/useActions';
import { useClockValue } from '../../../hooks/useClockValue';
import { spacing } from '../../../theme';
import { AddItemSheet } from '../items/AddItemSheet';
import { CalculatedLineSheet } from '../items/CalculatedLineSheet';
import { CustomLineSheet } from '../items/CustomLineSheet';
import { ReimbursementSheet } from '../items/ReimbursementSheet';

/**
 * Keeps all edits, including times, in a draft until they are saved. Suggestions apply to
 * `savedDay`, so they are hidden while the draft has changes.
 */
export function PayEditor({ savedDay, ...headerProps }) {
  const { t } = useTranslation();
  const { savePaycheck } = useActions();
  const scrollRef = useRef(null);
  const draft = usePayDraft(savedDay);
  const { check, form, getCheckChanges } = useExpectedDateForm(savedDay);
  const { day, pay } = draft;
  const { shoot } = day;
  const isFuture = useClockValue((now) => isFutureShoot(shoot, now));
  const isMissingTimes = pay.basis === 'guarantee';
  const [selectedLine, setSelectedLine] = useState(null);
  const [selectedReimbursement, setSelectedReimbursement] = useState(null);
  const [isAddingItem, setIsAddingItem] = useState(false);
  const [isEditingTimes, setIsEditingTimes] = useState(
    isMissingTimes && !isFuture && !shoot.isTentative && !isPaidDay(day),
  );
  const editTimes = () => setIsEditingTimes(true);

  function confirmSave() {
    if (draft.hasConflictingTimes) {
      editTimes();
    }
    return !draft.hasConflictingTimes;
  }

  const renderFooter = (saveButtonProps) => (
    <View style={styles.buttons}>
      {!shoot.isCanceled && (
        <Button
          variant="secondary"
          icon="add"
          label={t('pay.items.add')}
          onPress={() => setIsAddingItem(true)}
          style={styles.addButton}
        />
      )}
      <Button {...saveButtonProps} style={styles.saveButton} />
    </View>
  );

  return (
    <FormScreen
      {...headerProps}
      isModal={false}
      form={form}
      hasOtherChanges={draft.hasChanges}
      saveLabel={t('pay.save')}
      confirmSave={confirmSave}
      onSave={(values) =>
        savePaycheck(shoot.id, { ...draft.edits, checkChanges: getCheckChanges(values) })
      }
      onInvalid={() => scrollRef.current?.scrollToEnd()}
      getSuccessMessage={() => t('pay.saved')}
      renderFooter={renderFooter}
      scrollRef={scrollRef}
    >
      {isPaidDay(day) && <PaidBanner day={day} message={t('pay.paid.editing')} />}
      <PayBasisBanner day={day} onEditTimes={editTimes} />
      <PaySummaryCard day={day} />
      {!draft.hasChanges && <DayReviewItems day={savedDay} />}
      <VoucherCard day={day} onEdit={editTimes} />
      <LongMealBanner day={day} onEdit={editTimes} />
      <PayLineList payLines={pay.payLines} onPressLine={setSelectedLine} />
      <ReimbursementList day={day} onPressItem={setSelectedReimbursement} />
      {check && <ExpectedDateCard control={form.control} check={check} />}
      <Caption align="center">
        {t('pay.disclaimer', { contract: t(`common.contracts.${shoot.contractType}`) })}
      </Caption>
      {selectedLine && (
        <EditLineSheet line={selectedLine} draft={draft} onClose={() => setSelectedLine(null)} />
      )}
      {selectedReimbursement && (
        <ReimbursementSheet
          item={selectedReimbursement}
          reimbursements={draft.reimbursements}
          onClose={() => setSelectedReimbursement(null)}
        />
      )}
      {isAddingItem && <AddItemSheet draft={draft} onClose={() => setIsAddingItem(false)} />}
      {isEditingTimes && (
        <TimesSheet
          shoot={shoot}
          isWrapRequired={isMissingTimes}
          onSave={draft.changeShoot}
          onClose={() => setIsEditingTimes(false)}
        />
      )}
    </FormScreen>
  );
}

/** Opens the form for `line`. An adjustment is edited, not overridden, so overtime is recalculated. */
function EditLineSheet({ line, draft, onClose }) {
  const { day, pay, adjustments, customLines } = draft;
  const adjustment = adjustments.items.find(({ id }) => getAdjustmentLineId(id) === line.id);
  if (adjustment && !line.isEdited) {
    return (
      <AdjustmentSheet
        shoot={day.shoot}
        adjustment={adjustment}
        adjustments={adjustments}
        onClose={onClose}
      />
    );
  }
  const customLine = customLines.items.find(({ id }) => getCustomLineId(id) === line.id);
  if (customLine) {
    return <CustomLineSheet line={customLine} customLines={customLines} onClose={onClose} />;
  }
  // Undefined if an edit from another device removed the line while this sheet was open.
  const keyedLine = mergeMealPenalties(pay.payLines).find(({ id }) => id === getOverrideKey(line));
  return keyedLine && <CalculatedLineSheet line={keyedLine} draft={draft} onClose={onClose} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  addButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
});
