import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { KeyCard } from '../../components/KeyCard';
import { ADD_SHOOT_HREF } from '../../shared/navigation/destinations';
import { sizes } from '../../theme';

export function NoShootCard({ hasPastShoots }) {
  const { t } = useTranslation();
  const state = hasPastShoots ? 'nothingBooked' : 'noShoots';
  return (
    <KeyCard>
      <IconCircle icon="videocam" tone="inverseAccent" diameter={sizes.control} />
      <View>
        <AppText role="heading" variant="screenTitle" color="onSurfaceInverse">
          {t(`home.${state}.title`)}
        </AppText>
        <AppText color="onSurfaceInverseVariant">{t(`home.${state}.message`)}</AppText>
      </View>
      <Button
        icon="add"
        label={t(`home.${state}.action`)}
        onPress={() => router.navigate(ADD_SHOOT_HREF)}
      />
    </KeyCard>
  );
}
