import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountFields } from './AmountFields';
import { CheckPicker } from './CheckPicker';
import { CoveredDays } from './CoveredDays';
import { DetailFields, DetailsRow, SourceFields } from './DetailFields';
import { selectOfferedKinds } from './paymentDefaults';
import { buildDraftPayment } from './paymentForm';
import { usePaymentForm } from './usePaymentForm';
import { Banner } from '../../../components/Banner';
import { ChipGroup } from '../../../components/ChipGroup';
import { ChipScroller } from '../../../components/ChipScroller';
import { FormScreen } from '../../../components/form/FormScreen';
import { useScrollToError } from '../../../components/form/useScrollToError';
import { formatMoney } from '../../../domain/money';
import { isReimbursement, isWages } from '../../../domain/payments/incomeKinds';
import { findAmountWarning } from '../../../domain/payments/paymentDrafts';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { translateOptions } from '../../../i18n/translateOptions';
import { selectLedger } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { describeVerdict } from '../describeVerdict';
import { StubPhotoSection } from '../StubPhotoSection';

const FIELD_NAMES_BY_SECTION = {
  amounts: ['payStubGrossCents', 'receivedCents', 'reimbursedCents', 'receivedDate'],
  source: ['shootIds', 'productionTitle'],
  details: ['payerName', 'checkNumber', 'note'],
};

/** Edits a saved or new `payment`. `checkFilter` offers the open checks: see `usePaymentForm`. */
export function PaymentEditor({ payment, productionTitle, checkFilter = null, onSaved }) {
  const { t } = useTranslation();
  const today = useToday();
  const { form, isNew, selectKind, selectCheck, fitCheck, resolveDraft, confirmSave, saveValues } =
    usePaymentForm(payment, productionTitle, checkFilter);
  const { scrollRef, recordSectionLayout, scrollToError } =
    useScrollToError(FIELD_NAMES_BY_SECTION);
  const [showsDetails, setShowsDetails] = useState(false);
  const hasScrolledRef = useRef(false);
  const input = useWatch({ control: form.control });
  const draft = resolveDraft(buildDraftPayment(payment, input, today));
  const draftCheck = useStore(selectLedger).getCheck(draft);
  const kinds = useStore((state) =>
    selectOfferedKinds(state, checkFilter ? checkFilter.productionId : payment.productionId),
  );
  const hasDays = isWages(input);
  const production = hasDays ? draftCheck.production : null;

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
          options={translateOptions('payments.form.kinds', kinds)}
          value={input.kind}
          onChange={selectKind}
        />
      </ChipScroller>
      {hasDays && checkFilter && (
        <CheckPicker draftCheck={draftCheck} today={today} onSelect={selectCheck} />
      )}
      <View onLayout={(event) => recordSectionLayout('amounts', event)}>
        <AmountFields form={form} draftCheck={draftCheck} today={today} onChangeAmount={fitCheck} />
      </View>
      {draft.id !== payment.id && <Banner message={t('payments.form.undated')} />}
      <VerdictBanner check={draftCheck} />
      <View onLayout={(event) => recordSectionLayout('source', event)}>
        {hasDays ? (
          <CoveredDays control={form.control} draftCheck={draftCheck} today={today} />
        ) : (
          <SourceFields control={form.control} hasTaxForm={!isReimbursement(input)} />
        )}
      </View>
      <View style={styles.details} onLayout={handleDetailsLayout}>
        {showsDetails ? (
          <>
            <StubPhotoSection paymentId={payment.id} />
            <DetailFields
              control={form.control}
              hasPayerFields={hasDays}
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
    const warning = findAmountWarning(check);
    if (warning?.type !== 'abovePay') {
      return null;
    }
    const amounts = {
      amount: formatMoney(warning.amountCents),
      expected: formatMoney(warning.expectedCents),
    };
    return (
      <Banner
        tone="primary"
        icon="help-circle"
        title={t('payments.form.warnings.abovePay.title')}
        message={t('payments.form.warnings.abovePay.message', amounts)}
      />
    );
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

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});
