import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeCall, describeCallDate } from '../../common/shoots/describeShoot';
import { CallTimeSheet } from '../../common/times/CallTimeSheet';
import { useTimeZoneLabel } from '../../common/times/useTimeZoneLabel';
import { Chip } from '../../components/Chip';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { RowGroup } from '../../components/RowGroup';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';

/** The next call in one row, for use under a running pay clock. */
export function NextCallRow({ day: { shoot, production } }) {
  const { t } = useTranslation();
  const today = useToday();
  const timeZoneLabel = useTimeZoneLabel(shoot);
  const openSheet = useOpenSheet();
  const hasCall = shoot.callTime !== null;
  const callDetails = hasCall ? [describeCall(shoot), timeZoneLabel] : [];

  return (
    <RowGroup role="group" aria-label={t('shoots.call.nextLabel')}>
      <ListRow
        leading={<IconCircle icon="calendar-outline" tone="primary" />}
        title={production.title}
        subtitle={joinDetails([describeCallDate(shoot, today), ...callDetails])}
        hasChevron={hasCall}
        actions={
          !hasCall && (
            <Chip
              tone="primary"
              label={t('shoots.call.set')}
              onPress={() => openSheet(CallTimeSheet, { shoot })}
            />
          )
        }
        onPress={() => router.navigate(`/shoot/${shoot.id}`)}
      />
    </RowGroup>
  );
}
