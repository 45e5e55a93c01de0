import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveTotal } from './LiveTotal';
import { LocationFields } from './LocationFields';
import { PayRulesField } from './PayRulesField';
import { ProductionDetailFields } from './ProductionDetailFields';
import { ProductionPicker } from './ProductionPicker';
import { getFormValues, shootFormSchema } from './shootForm';
import { useAutofill } from './useAutofill';
import { useShootSave } from './useShootSave';
import { zRoleType } from '../../api/schemas';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipField } from '../../components/form/ChipField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { useScrollToError } from '../../components/form/useScrollToError';
import { EqualRow } from '../../components/layout/EqualRow';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/Section';
import { isPaid } from '../../domain/payments/paycheckStatus';
import { translateOptions } from '../../i18n/translateOptions';
import { RateFields } from '../../shared/rates/RateFields';
import { ShootTimeFields, TIME_FIELD_NAMES } from '../../shared/times/ShootTimeFields';
import { spacing } from '../../theme';

const FIELD_NAMES_BY_SECTION = {
  production: ['production.title'],
  times: TIME_FIELD_NAMES,
  rate: ['rate'],
  location: ['locationLabel', 'coordinates'],
  productionDetails: ['production'],
};

/**
 * The form of a new or saved shoot. It reads its values from `row` once.
 * @param {object} props.row A shoot row. A new shoot's has only a draft `shoot`.
 * @param {(fields: object, options?: { renamesProduction: boolean }) => Promise<unknown>} props.onSave
 * @param {() => void} props.onSaved Leaves the screen.
 */
export function ShootEditor({ title, row, initialRateSource = null, onSave, onSaved }) {
  const { t } = useTranslation();
  const isNew = !row.production;
  const [initialValues] = useState(() => getFormValues(row));
  const form = useForm({
    resolver: zodResolver(shootFormSchema),
    defaultValues: initialValues,
    shouldFocusError: false,
  });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const { isSaved, submitFields, renameSheet } = useShootSave({
    shoot: row.shoot,
    initialProduction: initialValues.production,
    hasChanges: isDirty,
    onSave,
    onSaved,
  });
  const autofill = useAutofill(form, { initialValues, initialRateSource, isNew });
  const { scrollRef, recordSectionLayout, scrollToError } =
    useScrollToError(FIELD_NAMES_BY_SECTION);

  function handleDateChange() {
    autofill.handleDateChange();
    form.trigger(TIME_FIELD_NAMES);
  }

  const footer = (
    <EqualRow>
      <LiveTotal control={control} baseShoot={row.shoot} paycheck={row.paycheck} />
      <Button
        label={t('shoots.editor.save')}
        isDisabled={isSubmitting || isSaved}
        onPress={form.handleSubmit(submitFields, scrollToError)}
      />
    </EqualRow>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} isModal />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {isPaid(row.payment) && <Banner message={t('shoots.editor.paidNotice')} />}
      <View
        style={styles.production}
        onLayout={(event) => recordSectionLayout('production', event)}
      >
        <ProductionPicker control={control} autofill={autofill} isNew={isNew} />
      </View>
      <ChipField
        control={control}
        name="roleType"
        label={t('shoots.editor.role')}
        options={translateOptions('common.roles', zRoleType.options)}
        onChange={autofill.handleRoleChange}
      />
      <Card onLayout={(event) => recordSectionLayout('times', event)}>
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('shoots.editor.date')}
          onChange={handleDateChange}
        />
        <ShootTimeFields form={form} />
      </Card>
      <Card onLayout={(event) => recordSectionLayout('rate', event)}>
        <RateFields
          control={control}
          rateSource={autofill.rateSource}
          onChange={autofill.handleRateChange}
        />
        <PayRulesField control={control} baseShoot={row.shoot} />
      </Card>
      <View onLayout={(event) => recordSectionLayout('location', event)}>
        <Section title={t('shoots.editor.location')}>
          <LocationFields control={control} />
        </Section>
      </View>
      <View onLayout={(event) => recordSectionLayout('productionDetails', event)}>
        <Section title={t('shoots.production.details')}>
          <ProductionDetailFields control={control} />
        </Section>
      </View>
      {renameSheet}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  production: { gap: spacing.sm },
});
