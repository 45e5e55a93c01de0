import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectShootCount } from './editorSelectors';
import { LiveTotal } from './LiveTotal';
import { PayRulesField } from './PayRulesField';
import { ProductionDetailFields } from './ProductionDetailFields';
import { ProductionPicker } from './ProductionPicker';
import { RateFields } from './RateFields';
import { RenameSheet } from './RenameSheet';
import { getFormValues, shootFormSchema } from './shootForm';
import { ShootTimeFields, TIME_FIELD_NAMES } from './ShootTimeFields';
import { useAutofill } from './useAutofill';
import { zRoleType } from '../../../api/schemas';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipField } from '../../../components/form/ChipField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { TextField } from '../../../components/form/TextField';
import { useEditorSave } from '../../../components/form/useEditorSave';
import { useScrollToError } from '../../../components/form/useScrollToError';
import { EqualRow } from '../../../components/layout/EqualRow';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Section } from '../../../components/Section';
import { isPaid } from '../../../domain/payments/paycheckStatus';
import { normalizeText } from '../../../domain/text';
import { useStore } from '../../../hooks/useStore';
import { translateOptions } from '../../../i18n/translateOptions';
import { spacing } from '../../../theme';
import { CoordinatesField } from '../../zone/CoordinatesField';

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
  const productions = useStore((state) => state.productions);
  const shootCount = useStore((state) => selectShootCount(state, row.shoot.productionId));
  const isNew = !row.production;
  const [initialValues] = useState(() => getFormValues(row));
  const [renamedFields, setRenamedFields] = useState(null);
  const form = useForm({
    resolver: zodResolver(shootFormSchema),
    defaultValues: initialValues,
    shouldFocusError: false,
  });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const { isSaved, saveAndLeave } = useEditorSave({ hasChanges: isDirty, onSaved });
  const autofill = useAutofill(form, { initialValues, initialRateSource, isNew });
  const { scrollRef, recordSectionLayout, scrollToError } =
    useScrollToError(FIELD_NAMES_BY_SECTION);

  function handleDateChange() {
    autofill.handleDateChange();
    form.trigger(TIME_FIELD_NAMES);
  }

  // Typing "night desk" selects the production "Night Desk" and must not rename it.
  function restoreSavedTitle(production) {
    const isReused = production.id !== initialValues.production.id && production.id in productions;
    return isReused ? { ...production, title: productions[production.id].title } : production;
  }

  function saveFields(fields, options) {
    const production = restoreSavedTitle(fields.production);
    return saveAndLeave(() => onSave({ ...fields, production }, options));
  }

  function submitFields(fields) {
    const changesSharedTitle =
      shootCount > 1 &&
      normalizeText(fields.production.title) !== normalizeText(initialValues.production.title);
    return changesSharedTitle ? setRenamedFields(fields) : saveFields(fields);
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
          <Card>
            <TextField
              control={control}
              name="locationLabel"
              label={t('shoots.editor.address')}
              placeholder={t('shoots.editor.addressPlaceholder')}
              autoCapitalize="words"
            />
            <CoordinatesField control={control} name="coordinates" />
          </Card>
        </Section>
      </View>
      <View onLayout={(event) => recordSectionLayout('productionDetails', event)}>
        <Section title={t('shoots.production.details')}>
          <ProductionDetailFields control={control} />
        </Section>
      </View>
      {renamedFields && (
        <RenameSheet
          savedTitle={initialValues.production.title}
          newTitle={renamedFields.production.title}
          shootCount={shootCount}
          onSelect={(options) => saveFields(renamedFields, options)}
          onClose={() => setRenamedFields(null)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  production: { gap: spacing.sm },
});
