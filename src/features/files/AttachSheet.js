import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FileSources } from './FileSources';
import { KindField } from './KindField';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';

/** Attaches files to the shoot with `shootId`, or to none. Other props go to `FileSources`. */
export function AttachSheet({ shootId = null, defaultKind, onClose, ...sourceProps }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { control } = useForm({ defaultValues: { kind: defaultKind } });
  const kind = useWatch({ control, name: 'kind' });

  function handleComplete(fileCount) {
    showToast(t('files.attach.attached', { count: fileCount }));
    onClose();
  }

  return (
    <Sheet title={t('files.attach.title')} subtitle={t('files.attach.subtitle')} onClose={onClose}>
      <KindField control={control} isDocument={kind === 'pdf'} />
      <FileSources target={{ kind, shootId }} onComplete={handleComplete} {...sourceProps} />
    </Sheet>
  );
}
