import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExpectedDateCard } from './ExpectedDateCard';
import { LongMealBanner } from './LongMealBanner';
import { PaidBanner } from './PaidBanner';
import { PayBasisBanner } from './PayBasisBanner';
import { PaySummaryCard } from './PaySummaryCard';
import { usePaycheckForm } from './usePaycheckForm';
import { usePayDraft } from './usePayDraft';
import { VoucherCard } from './VoucherCard';
import { PayLineList } from '../../../common/pay/PayLineList';
import { TimesSheet } from '../../../common/times/TimesSheet';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { isPaidDay } from '../../../domain/payments/checkStatus';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { AddItemSheet } from '../items/AddItemSheet';
import { EditLineSheet } from '../items/EditLineSheet';
import { PaySuggestions } from '../suggestions/PaySuggestions';

/**
 * Every edit, of times too, stays in the draft until Save paycheck. Suggestions describe and change
 * the saved day, so they are hidden once the draft differs from it.
 */
export function PayEditor({ header, savedDay }) {
  const { t } = useTranslation();
  const today = useToday();
  const scrollRef = useRef(null);
  const draft = usePayDraft(savedDay);
  const { check, control, isSaving, submitForm } = usePaycheckForm(savedDay, draft);
  const { day, pay } = draft;
  const { shoot } = day;
  const needsWrap = pay.basis === 'guarantee';
  const [selectedLine, setSelectedLine] = useState(null);
  const [isAddingItem, setIsAddingItem] = useState(false);
  const [isEditingTimes, setIsEditingTimes] = useState(
    needsWrap && shoot.date <= today && !shoot.isTentative && !isPaidDay(day),
  );
  const editTimes = () => setIsEditingTimes(true);
  const submitPaycheck = () => submitForm(() => scrollRef.current?.scrollToEnd());

  const footer = (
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
      <Button
        label={t('pay.save')}
        isDisabled={isSaving}
        onPress={draft.hasConflictingTimes ? editTimes : submitPaycheck}
        style={styles.saveButton}
      />
    </View>
  );

  return (
    <ScrollScreen header={header} footer={footer} scrollRef={scrollRef}>
      {isPaidDay(day) && <PaidBanner day={day} message={t('pay.paid.editing')} />}
      <PayBasisBanner day={day} onEditTimes={editTimes} />
      <PaySummaryCard day={day} />
      {!draft.hasChanges && <PaySuggestions day={savedDay} />}
      <VoucherCard day={day} onEdit={editTimes} />
      <LongMealBanner day={day} onEdit={editTimes} />
      <PayLineList payLines={pay.payLines} onPressLine={setSelectedLine} />
      {check && <ExpectedDateCard control={control} check={check} />}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('pay.disclaimer', { contract: t(`common.contracts.${shoot.contractType}`) })}
      </AppText>
      {selectedLine && (
        <EditLineSheet line={selectedLine} draft={draft} onClose={() => setSelectedLine(null)} />
      )}
      {isAddingItem && <AddItemSheet draft={draft} onClose={() => setIsAddingItem(false)} />}
      {isEditingTimes && (
        <TimesSheet
          shoot={shoot}
          asksForWrap={needsWrap}
          onSave={draft.changeShoot}
          onClose={() => setIsEditingTimes(false)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  addButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
});
