import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckPicker } from './CheckPicker';
import { CoveredDays } from './CoveredDays';
import { DetailFields, DetailsRow, SourceFields } from './DetailFields';
import { buildDraftPayment } from './paymentForm';
import { usePaymentForm } from './usePaymentForm';
import { zPaymentKind } from '../../../api/schemas';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { ChipScroller } from '../../../components/ChipScroller';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormScreen } from '../../../components/form/FormScreen';
import { MoneyField } from '../../../components/form/MoneyField';
import { useScrollToError } from '../../../components/form/useScrollToError';
import { EqualRow } from '../../../components/layout/EqualRow';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { translateOptions } from '../../../i18n/translateOptions';
import { selectLedger } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { describeVerdict } from '../describeVerdict';
import { StubPhotoSection } from '../StubPhotoSection';

const FIELD_NAMES_BY_SECTION = {
  amounts: ['payStubGrossCents', 'receivedCents', 'receivedDate'],
  source: ['shootIds', 'productionTitle'],
  details: ['payerName', 'checkNumber', 'note'],
};

/** Edits a saved or new `payment`. `hasCheckPicker` offers the other open checks. */
export function PaymentEditor({ payment, productionTitle, hasCheckPicker = false, onSaved }) {
  const { t } = useTranslation();
  const today = useToday();
  const { form, isNew, selectKind, selectCheck, confirmSave, saveValues } = usePaymentForm(
    payment,
    productionTitle,
  );
  const { scrollRef, recordSectionLayout, scrollToError } =
    useScrollToError(FIELD_NAMES_BY_SECTION);
  const [showsDetails, setShowsDetails] = useState(false);
  const hasScrolledRef = useRef(false);
  const input = useWatch({ control: form.control });
  const draftCheck = useStore(selectLedger).getCheck(buildDraftPayment(payment, input, today));
  const isWages = input.kind === 'wages';
  const production = isWages ? draftCheck.production : null;

  function handleDetailsLayout(event) {
    recordSectionLayout('details', event);
    // The fields replace the last row, so they would otherwise open below the fold.
    if (showsDetails && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current.scrollTo({ y: event.nativeEvent.layout.y });
    }
  }

  return (
    <FormScreen
      title={t(isNew ? 'payments.form.newTitle' : 'payments.form.editTitle')}
      subtitle={joinDetails([production?.title, production?.payrollCompany])}
      form={form}
      saveLabel={t('payments.form.save')}
      confirmSave={confirmSave}
      onSave={saveValues}
      onSaved={onSaved}
      onInvalid={scrollToError}
      scrollRef={scrollRef}
    >
      <ChipScroller>
        <ChipGroup
          label={t('payments.form.kind')}
          options={translateOptions('payments.form.kinds', zPaymentKind.options)}
          value={input.kind}
          onChange={selectKind}
        />
      </ChipScroller>
      {isWages && hasCheckPicker && (
        <CheckPicker draftCheck={draftCheck} today={today} onSelect={selectCheck} />
      )}
      <View onLayout={(event) => recordSectionLayout('amounts', event)}>
        <AmountFields form={form} hasDays={draftCheck.days.length > 0} today={today} />
      </View>
      <VerdictBanner check={draftCheck} />
      <View onLayout={(event) => recordSectionLayout('source', event)}>
        {isWages ? (
          <CoveredDays control={form.control} draftCheck={draftCheck} today={today} />
        ) : (
          <SourceFields control={form.control} />
        )}
      </View>
      <View style={styles.details} onLayout={handleDetailsLayout}>
        {showsDetails ? (
          <>
            <StubPhotoSection paymentId={payment.id} />
            <DetailFields
              control={form.control}
              hasPayerFields={isWages}
              payrollCompany={production?.payrollCompany}
            />
          </>
        ) : (
          <DetailsRow input={input} onPress={() => setShowsDetails(true)} />
        )}
      </View>
    </FormScreen>
  );
}

const VERDICT_STYLES = {
  correct: { tone: 'success', icon: 'checkmark-circle' },
  short: { tone: 'primary', icon: 'remove-circle' },
  overpaid: { tone: 'info', icon: 'add-circle' },
};

function VerdictBanner({ check }) {
  const { t } = useTranslation();

  if (check.verdict === 'unchecked') {
    return null;
  }
  const { title, sentences } = describeVerdict(check);
  const closingSentences = check.shortfallCents > 0 ? [t('payments.verdict.staysOwed')] : [];
  return (
    <Banner
      {...VERDICT_STYLES[check.verdict]}
      title={title}
      message={[...sentences, ...closingSentences].join(' ')}
    />
  );
}

function AmountFields({ form, hasDays, today }) {
  const { t } = useTranslation();
  const [grossText, receivedText, receivedDate] = useWatch({
    control: form.control,
    name: ['payStubGrossCents', 'receivedCents', 'receivedDate'],
  });

  function handleAmountChange(text, previousText) {
    // Typing an amount sets an empty date to today. Deleting characters does not.
    const isDeletion = text === '' || text.length === previousText.length - 1;
    if (receivedDate === null && !isDeletion) {
      form.setValue('receivedDate', today, { shouldDirty: true, shouldValidate: true });
    }
    // The error for two empty amounts belongs to the gross field, so either amount revalidates it.
    if (form.getFieldState('payStubGrossCents').invalid) {
      form.trigger('payStubGrossCents');
    }
  }

  return (
    <Card>
      <EqualRow>
        <MoneyField
          control={form.control}
          name="payStubGrossCents"
          label={t('payments.check.stubGross')}
          onChangeText={(text) => handleAmountChange(text, grossText)}
        />
        <MoneyField
          control={form.control}
          name="receivedCents"
          label={t('payments.form.amount')}
          onChangeText={(text) => handleAmountChange(text, receivedText)}
        />
      </EqualRow>
      <DateTimeField
        control={form.control}
        name="receivedDate"
        mode="date"
        label={t('payments.form.date')}
        hint={hasDays && receivedDate === null && t('payments.form.noDateHint')}
        initialPickerValue={today}
        isClearable={hasDays}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});
