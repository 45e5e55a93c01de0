import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { pickChangedValues } from '../../components/form/pickChangedValues';
import { TextField } from '../../components/form/TextField';
import { normalizeReelUrl } from '../../domain/reelUrl';
import { useActions } from '../../hooks/useActions';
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
  const { updateProfile } = useActions();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: profile.displayName, reelUrl: profile.reelUrl ?? '' },
  });
  const { dirtyFields } = useFormState({ control: form.control });

  return (
    <FormSheet
      title={t('profile.details.edit')}
      form={form}
      onSave={(values) => updateProfile(pickChangedValues(values, dirtyFields))}
      onClose={onClose}
    >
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
