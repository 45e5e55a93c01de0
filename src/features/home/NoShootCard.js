import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ADD_SHOOT_HREF } from '../../common/navigation/destinations';
import { Button } from '../../components/Button';
import { KeyCard, KeyHeading } from '../../components/KeyCard';
import { EqualRow } from '../../components/layout/EqualRow';

export function NoShootCard({ hasShoots }) {
  const { t } = useTranslation();
  const state = hasShoots ? 'nothingBooked' : 'noShoots';

  return (
    <KeyCard>
      <KeyHeading title={t(`home.${state}.title`)} caption={t(`home.${state}.message`)} />
      <EqualRow>
        {!hasShoots && (
          <Button
            variant="inverse"
            icon="grid-outline"
            label={t('home.noShoots.import')}
            onPress={() => router.navigate('/import')}
          />
        )}
        <Button
          icon="add"
          label={t(`home.${state}.action`)}
          onPress={() => router.navigate(ADD_SHOOT_HREF)}
        />
      </EqualRow>
    </KeyCard>
  );
}
