import { useTranslation } from 'react-i18next';

import { ForecastContent } from './ForecastContent';
import { GoalCard } from './goal/GoalCard';
import { ProLockedState } from '../../common/subscription/ProLockedState';
import { useProAccess } from '../../common/subscription/useProAccess';
import { Card } from '../../components/Card';
import { Columns } from '../../components/layout/Columns';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useSync } from '../../hooks/useSync';
import { sizes } from '../../theme';

export function ForecastScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const { hasPro } = useProAccess({ promptsOnOpen: true });
  const lockedCard = (
    <Card>
      <ProLockedState title={t('forecast.locked.title')} message={t('forecast.locked.message')} />
    </Card>
  );
  return (
    <ScrollScreen
      header={<DestinationHeader title={t('forecast.title')} />}
      maxWidth={sizes.contentMaxWidth}
      onRefresh={syncNow}
    >
      {hasPro ? <ForecastContent /> : <Columns first={lockedCard} second={<GoalCard />} />}
    </ScrollScreen>
  );
}
