import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../../common/payments/describeCheck';
import { EditButton } from '../../../components/EditButton';
import { IconCircle } from '../../../components/IconCircle';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useSync } from '../../../hooks/useSync';
import { joinDetails } from '../../../i18n/joinDetails';

/** The screen of either type of check: a header, `children`, its production, then `deleteButton`. */
export function CheckLayout({ check, title, today, footer, deleteButton, onEdit, children }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const { production, payerName, days } = check;
  const dates = days.length > 0 && formatDateRange(days, today);
  const header = (
    <ScreenHeader
      title={title ?? t('payments.check.title')}
      subtitle={joinDetails([production?.title ?? payerName, dates])}
      action={<EditButton variant="bodyStrong" onPress={onEdit} />}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer} onRefresh={syncNow}>
      {children}
      {production && (
        <Section title={t('payments.check.production')}>
          <RowGroup>
            <ListRow
              leading={<IconCircle icon="film-outline" />}
              title={production.title}
              subtitle={t('payments.check.productionHint')}
              hasChevron
              onPress={() => router.navigate(`/production/${production.id}`)}
            />
          </RowGroup>
        </Section>
      )}
      {deleteButton}
    </ScrollScreen>
  );
}
