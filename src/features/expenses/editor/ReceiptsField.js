import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachSheet } from '../../../common/files/AttachSheet';
import { FileNameRow } from '../../../common/files/FileNameRow';
import { FileThumbnail } from '../../../common/files/FileThumbnail';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { isPdf } from '../../../domain/files';
import { useStore } from '../../../hooks/useStore';

/** Edits `receiptIds`. A picked file is stored in Files at once, so discarding the form keeps it. */
export function ReceiptsField({ control, expenseId }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'receiptIds' });
  const shootId = useWatch({ control, name: 'shootId' });
  const attachments = useStore((state) => state.attachments);
  const [isAttaching, setIsAttaching] = useState(false);
  const receipts = field.value.flatMap((id) => attachments[id] ?? []);

  function addReceipts(newReceipts) {
    field.onChange([...field.value, ...newReceipts.map(({ id }) => id)]);
  }

  return (
    <>
      <RowGroup>
        {receipts.map((receipt) => (
          <FileNameRow
            key={receipt.id}
            leading={<FileThumbnail attachment={receipt} />}
            name={receipt.name}
            actions={
              <IconButton
                icon="close"
                label={t('expenses.editor.removeReceipt', { name: receipt.name })}
                onPress={() => field.onChange(field.value.filter((id) => id !== receipt.id))}
              />
            }
            onPress={() =>
              router.navigate(isPdf(receipt) ? `/file/${receipt.id}` : `/file/${receipt.id}/photo`)
            }
          />
        ))}
        <ListRow
          leading={<IconCircle icon="camera-outline" tone="primary" />}
          title={receipts.length === 0 ? t('expenses.addReceipt') : t('expenses.editor.addPage')}
          hasChevron
          onPress={() => setIsAttaching(true)}
        />
      </RowGroup>
      {isAttaching && (
        <AttachSheet
          shootId={shootId}
          defaultKind="receipt"
          recoveryFields={{ expenseId }}
          onImported={addReceipts}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </>
  );
}
