import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ChipField } from '../../../components/form/ChipField';
import { TextField } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { isWages } from '../../../domain/payments/incomeKinds';
import { suggestNames } from '../../../domain/payments/payers';
import { useStore } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/joinDetails';
import { translateOptions } from '../../../i18n/translateOptions';
import { selectListedProductions, selectPayerNames } from '../../../store/selectors';
import { createSelector } from '../../../store/selectors/createSelector';

// `zTaxForm.options` lists the numeric key '1099' first.
const TAX_FORMS = ['w2', '1099', 'cash'];

const selectProductionTitles = createSelector([selectListedProductions], (productions) =>
  productions.map(({ title }) => title),
);

function SuggestionField({ control, name, selectNames, ...fieldProps }) {
  const { field } = useController({ control, name });
  const suggestions = suggestNames(useStore(selectNames), field.value);

  return (
    <View>
      <TextField control={control} name={name} autoCapitalize="words" {...fieldProps} />
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => field.onChange(suggestion)} />
        ))}
      </ChipRow>
    </View>
  );
}

function PayerFields({ control, payrollCompany, hasTaxForm = true }) {
  const { t } = useTranslation();

  return (
    <>
      <SuggestionField
        control={control}
        name="payerName"
        label={t('payments.form.payer')}
        placeholder={payrollCompany ?? undefined}
        selectNames={selectPayerNames}
      />
      {hasTaxForm && (
        <ChipField
          control={control}
          name="taxForm"
          label={t('payments.form.taxForm')}
          hint={t('payments.form.taxFormHint')}
          options={[
            ...translateOptions('payments.taxForms', TAX_FORMS),
            { value: null, label: t('payments.form.unknownTaxForm') },
          ]}
        />
      )}
    </>
  );
}

/** The production, payer and tax form of income without a day. */
export function SourceFields({ control, hasTaxForm }) {
  const { t } = useTranslation();

  return (
    <Card>
      <SuggestionField
        control={control}
        name="productionTitle"
        label={t('payments.form.production')}
        selectNames={selectProductionTitles}
      />
      <PayerFields control={control} hasTaxForm={hasTaxForm} />
    </Card>
  );
}

/** Summarizes the `DetailFields` while they are hidden. */
export function DetailsRow({ input, onPress }) {
  const { t } = useTranslation();
  const { payerName, taxForm, checkNumber } = input;

  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="camera-outline" color="onSurfaceVariant" />}
        title={t('payments.form.details')}
        subtitle={joinDetails([
          isWages(input) && payerName,
          isWages(input) && taxForm && t(`payments.taxForms.${taxForm}`),
          checkNumber,
        ])}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function DetailFields({ control, hasPayerFields, payrollCompany }) {
  const { t } = useTranslation();

  return (
    <Card>
      {hasPayerFields && <PayerFields control={control} payrollCompany={payrollCompany} />}
      <TextField
        control={control}
        name="checkNumber"
        label={t('payments.form.checkNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="note" label={t('payments.form.note')} multiline />
    </Card>
  );
}
