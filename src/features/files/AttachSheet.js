import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FileSources } from './FileSources';
import { KindField } from './KindField';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { formatShortDate } from '../../domain/dateFormat';
import { resolveAttachmentKind } from '../../domain/files';
import { useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';

/** Attaches files to the shoot with `shootId`, or to none. `onAttached` runs after each file. */
export function AttachSheet({ shootId, defaultKind, onAttached, onClose }) {
  const { t } = useTranslation();
  const { attachFile } = useSync();
  const showToast = useToast();
  const today = useToday();
  const { control } = useForm({ defaultValues: { kind: defaultKind } });
  const selectedKind = useWatch({ control, name: 'kind' });

  async function importFile(pickedFile, source) {
    const kind = resolveAttachmentKind(selectedKind, pickedFile);
    // The camera's own file name is a random id.
    const name =
      source === 'camera'
        ? t('files.attach.photoName', {
            kind: t(`files.kinds.${kind}`),
            date: formatShortDate(today),
          })
        : pickedFile.name;
    const attachment = await attachFile({ ...pickedFile, name }, { kind, shootId });
    onAttached?.(attachment);
  }

  function handleComplete(fileCount) {
    showToast(t('files.attach.attached', { count: fileCount }));
    onClose();
  }

  return (
    <Sheet title={t('files.attach.title')} subtitle={t('files.attach.subtitle')} onClose={onClose}>
      <KindField control={control} isDocument={defaultKind === 'pdf'} />
      <FileSources onImport={importFile} onComplete={handleComplete} />
    </Sheet>
  );
}
