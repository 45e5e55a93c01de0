import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MergeProductionSheet } from './MergeProductionSheet';
import { useRecordForm } from '../../common/forms/useRecordForm';
import { ProductionDetailFields } from '../../common/productions/ProductionDetailFields';
import { getProductionValues, productionSchema } from '../../common/productions/productionForm';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useStore } from '../../hooks/useStore';
import { selectProductionLookup } from '../../store/selectors';

/** Edits a production. Rejects the title of another production, and offers a merge instead. */
export function ProductionSheet({ production, onClose }) {
  const { t } = useTranslation();
  const [initialTitle] = useState(production.title);
  const [isMerging, setIsMerging] = useState(false);
  const lookup = useStore(selectProductionLookup);
  const findTitleConflict = (title) =>
    title.trim() === initialTitle ? null : lookup.findListed(title, production.id);
  const schema = productionSchema.refine(({ title }) => !findTitleConflict(title), {
    path: ['title'],
    message: t('production.edit.titleTaken'),
  });
  const { form, saveEdit } = useRecordForm('productions', production, {
    schema: z.object({ production: schema }),
    getValues: (record) => ({ production: getProductionValues(record) }),
  });
  const title = useWatch({ control: form.control, name: 'production.title' });

  return (
    <>
      <FormSheet
        title={t('production.edit.title')}
        subtitle={t('production.edit.subtitle')}
        form={form}
        secondaryAction={
          <Button
            variant="secondary"
            icon="git-merge-outline"
            label={t('production.merge.open')}
            onPress={() => setIsMerging(true)}
          />
        }
        onSave={(values) => saveEdit(values.production)}
        onClose={onClose}
      >
        <TextField
          control={form.control}
          name="production.title"
          label={t('production.edit.titleField')}
          autoCapitalize="words"
        />
        <ProductionDetailFields control={form.control} />
      </FormSheet>
      {isMerging && (
        <MergeProductionSheet
          production={production}
          initialQuery={findTitleConflict(title)?.title ?? ''}
          onClose={() => setIsMerging(false)}
        />
      )}
    </>
  );
}
