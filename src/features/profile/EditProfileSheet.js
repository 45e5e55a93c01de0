import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordForm } from '../../common/forms/useRecordForm';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { normalizeReelUrl } from '../../domain/reelUrl';
import { i18n } from '../../i18n';

const profileSchema = z.object({
  displayName: createTextSchema(),
  reelUrl: z.string().transform((text, context) => {
    const { url, error } = normalizeReelUrl(text);
    if (error) {
      context.addIssue({ code: 'custom', message: i18n.t(`profile.details.errors.${error}`) });
      return z.NEVER;
    }
    return url;
  }),
});

export function EditProfileSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const { form, saveEdit } = useRecordForm('profiles', profile, {
    schema: profileSchema,
    getValues: ({ displayName, reelUrl }) => ({ displayName, reelUrl: reelUrl ?? '' }),
  });

  return (
    <FormSheet title={t('profile.details.edit')} form={form} onSave={saveEdit} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('profile.details.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="reelUrl"
        label={t('profile.details.reel')}
        placeholder={t('profile.details.reelPlaceholder')}
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
