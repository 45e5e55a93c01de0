import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachSheet } from './AttachSheet';
import { FileRow } from './FileRow';
import { selectSortedShootAttachments } from './fileSelectors';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useStore } from '../../hooks/useStore';

export function ShootFilesSection({ shootId }) {
  const { t } = useTranslation();
  const attachments = useStore((state) => selectSortedShootAttachments(state, shootId));
  const [isAttaching, setIsAttaching] = useState(false);
  const openSheet = () => setIsAttaching(true);
  const hasCallSheet = attachments.some(({ kind }) => kind === 'call_sheet');

  return (
    <Section
      title={t('files.shoot.title')}
      action={
        <TextButton
          icon="add"
          label={t('common.add')}
          aria-label={t('files.shoot.add')}
          onPress={openSheet}
        />
      }
    >
      <RowGroup>
        {attachments.length === 0 && (
          <ListRow
            leading={<IconCircle icon="document-attach-outline" />}
            title={t('files.shoot.emptyTitle')}
            subtitle={t('files.shoot.emptyMessage')}
            onPress={openSheet}
          />
        )}
        {attachments.map((attachment) => (
          <FileRow key={attachment.id} attachment={attachment} />
        ))}
      </RowGroup>
      {isAttaching && (
        <AttachSheet
          shootId={shootId}
          defaultKind={hasCallSheet ? 'receipt' : 'call_sheet'}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </Section>
  );
}
