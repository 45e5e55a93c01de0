import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { pickChangedFields } from '../../domain/collections';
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
  const [initialProfile] = useState(profile);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: profile.displayName, reelUrl: profile.reelUrl ?? '' },
  });

  return (
    <FormSheet
      title={t('profile.details.edit')}
      form={form}
      onSave={(values) => updateProfile(pickChangedFields(values, initialProfile))}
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
