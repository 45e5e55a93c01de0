import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DaysCard } from './days/DaysCard';
import { LocationRow } from './details/LocationRow';
import { PayrollRow } from './details/PayrollRow';
import { TermsRow } from './details/TermsRow';
import { LiveTotal } from './LiveTotal';
import { PasteBanner } from './paste/PasteBanner';
import { ProductionPicker } from './production/ProductionPicker';
import { RateCard } from './rules/RateCard';
import { choicesSchema, rateSchema } from './shootForm';
import { TIME_FIELD_NAMES } from '../../common/times/ShootTimeFields';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { useScrollToError } from '../../components/form/useScrollToError';
import { EqualRow } from '../../components/layout/EqualRow';
import { RowGroup } from '../../components/RowGroup';
import { resolvePayRules } from '../../domain/pay/payRules';
import { isPaidDay } from '../../domain/payments/checkStatus';
import { RECORD_DEFAULTS } from '../../domain/recordDefaults';
import { isPastBooking } from '../../domain/shoots/booking';
import { NO_PIN, resolveZoneFields } from '../../domain/shoots/shootLocation';
import { pickShootTimes } from '../../domain/times/shootTimes';
import { parseCoordinates } from '../../domain/zone/coordinates';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectProfile, selectRates } from '../../store/selectors';
import { spacing } from '../../theme';

const FIELD_NAMES_BY_SECTION = {
  production: ['production.title'],
  days: ['dates', ...TIME_FIELD_NAMES],
  rate: ['rate', 'rateUnit', 'feeScope'],
  payment: ['paidDate'],
  details: ['locationLabel', 'coordinates', 'production', 'notes'],
};

/**
 * Returns the shoot that the form's current values describe. Its times may be invalid, and its
 * `rateCents` is null while the typed rate is invalid.
 * @param {?object} savedShoot Null for a new shoot.
 */
function useDraftShoot(control, savedShoot) {
  const values = useWatch({ control });
  const rates = useStore(selectRates);
  const profile = useStore(selectProfile);
  const { rateUnit, guaranteedHours } = values;
  const shoot = {
    ...(savedShoot ?? RECORD_DEFAULTS.shoots),
    ...choicesSchema.parse(values),
    ...pickShootTimes(values),
    ...(rateSchema.safeParse(values).data ?? { rateCents: null, rateUnit, guaranteedHours }),
    ...((values.coordinates && parseCoordinates(values.coordinates).coordinates) || NO_PIN),
  };
  return {
    ...shoot,
    ...resolveZoneFields(shoot, savedShoot, { rates, profile }),
    payRules: resolvePayRules(rates, shoot, savedShoot),
  };
}

/**
 * The form of a new or saved shoot. Other props go to `FormScreen`.
 * @param {object} props
 * @param {object} props.autofill The result of `useAutofill` for `form`.
 * @param {object} [props.paste] The result of `useMessagePaste`, for a new shoot.
 * @param {?object} props.savedDay The Day that is being edited; null for a new shoot.
 */
export function ShootEditor({ form, autofill, paste, savedDay, ...screenProps }) {
  const { t } = useTranslation();
  const { control } = form;
  const today = useToday();
  const isNew = savedDay === null;
  const shoot = useDraftShoot(control, savedDay?.shoot ?? null);
  const dates = useWatch({ control, name: 'dates' });
  const { scrollRef, recordSectionLayout, scrollToError } =
    useScrollToError(FIELD_NAMES_BY_SECTION);
  const sectionProps = { form, autofill, shoot };
  // The last rows mount after the first render. Nothing is below them, so nothing moves.
  const hasDetails = useDeferredValue(true, false);

  const renderFooter = (saveButtonProps) => (
    <EqualRow>
      <LiveTotal shoot={shoot} dates={dates} savedDay={savedDay} production={autofill.production} />
      <Button {...saveButtonProps} />
    </EqualRow>
  );

  return (
    <FormScreen
      {...screenProps}
      form={form}
      saveLabel={
        dates.length > 1 ? t('editor.saveDays', { count: dates.length }) : t('editor.save')
      }
      renderFooter={renderFooter}
      onInvalid={scrollToError}
      scrollRef={scrollRef}
    >
      {!isNew && isPaidDay(savedDay) && <Banner message={t('editor.paidNotice')} />}
      {paste && <PasteBanner paste={paste} />}
      <View
        style={styles.production}
        onLayout={(event) => recordSectionLayout('production', event)}
      >
        <ProductionPicker form={form} autofill={autofill} paste={paste} />
      </View>
      <View onLayout={(event) => recordSectionLayout('days', event)}>
        <DaysCard {...sectionProps} isNew={isNew} message={paste?.message} />
      </View>
      <View onLayout={(event) => recordSectionLayout('rate', event)}>
        <RateCard {...sectionProps} />
      </View>
      {isNew && isPastBooking({ dates, isTentative: shoot.isTentative }, today) && (
        <View onLayout={(event) => recordSectionLayout('payment', event)}>
          <AlreadyPaidCard control={control} autofill={autofill} />
        </View>
      )}
      {hasDetails && (
        <RowGroup onLayout={(event) => recordSectionLayout('details', event)}>
          <TermsRow {...sectionProps} />
          <LocationRow {...sectionProps} />
          <PayrollRow {...sectionProps} />
        </RowGroup>
      )}
    </FormScreen>
  );
}

function AlreadyPaidCard({ control, autofill }) {
  const { t } = useTranslation();
  const isAlreadyPaid = useWatch({ control, name: 'isAlreadyPaid' });
  return (
    <Card>
      <SwitchField
        control={control}
        name="isAlreadyPaid"
        label={t('editor.alreadyPaid.label')}
        hint={t('editor.alreadyPaid.hint')}
        onChange={() => autofill.recordEntry('isAlreadyPaid')}
      />
      {isAlreadyPaid && (
        <DateTimeField
          control={control}
          name="paidDate"
          mode="date"
          label={t('editor.alreadyPaid.date')}
          onChange={() => autofill.recordEntry('paidDate')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  production: { gap: spacing.xs },
});
