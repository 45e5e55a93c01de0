import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupSummary } from './backup/useBackupSummary';
import { JsonExportRow } from './JsonExportRow';
import { ExportSheet } from '../../common/export/ExportSheet';
import { useProAccess } from '../../common/subscription/useProAccess';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';

export function DataSection() {
  const { t } = useTranslation();
  const { hasPro, requirePro } = useProAccess();
  const backup = useBackupSummary();
  const [isCsvSheetOpen, setIsCsvSheetOpen] = useState(false);

  return (
    <Section title={t('profile.data.title')}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={backup.icon} tone={backup.tone} />}
          title={t('profile.backup.title')}
          subtitle={backup.title}
          hasChevron
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          leading={<IconCircle icon="albums-outline" />}
          title={t('importer.entry')}
          subtitle={t('importer.entryCaption')}
          hasChevron
          onPress={() => router.navigate('/import')}
        />
        <ListRow
          leading={<IconCircle icon="grid-outline" />}
          title={t('profile.data.csv')}
          subtitle={t('profile.data.csvCaption')}
          trailing={!hasPro && <Badge tone="primary" icon="lock-closed" label={t('common.pro')} />}
          hasChevron
          onPress={() => setIsCsvSheetOpen(requirePro())}
        />
        <JsonExportRow />
      </RowGroup>
      {isCsvSheetOpen && <ExportSheet onClose={() => setIsCsvSheetOpen(false)} />}
    </Section>
  );
}
