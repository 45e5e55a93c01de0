import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ADD_SHOOT_HREF } from '../../common/navigation/destinations';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import { radius, shadows } from '../../theme';

const DIAMETER = 56;

export function AddShootButton({ style }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('navigation.addShoot')}
      onPress={() => router.navigate(ADD_SHOOT_HREF)}
      style={[styles.button, style]}
    >
      <IconCircle icon="add" tone="solid" diameter={DIAMETER} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...shadows.primaryGlow, alignSelf: 'center', borderRadius: radius.full },
});
