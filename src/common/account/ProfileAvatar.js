import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { useTheme } from '../../context/ThemeContext';
import { useStore } from '../../hooks/useStore';
import { selectProfilePhotoId } from '../../store/selectors';
import { radius } from '../../theme';
import { LocalImage } from '../files/LocalImage';
import { useLocalFile } from '../files/useLocalFile';

const RING_WIDTH = 2;

/** The profile photo in an amber ring, or an icon while the photo is missing on this device. */
export function ProfileAvatar({ diameter }) {
  const { colors } = useTheme();
  const photoId = useStore(selectProfilePhotoId);
  return (
    <View style={[styles.ring, { borderColor: colors.primary }]}>
      <IconCircle icon="person" tone="primary" diameter={diameter - 2 * RING_WIDTH} />
      {photoId ? <ProfilePhoto photoId={photoId} /> : null}
    </View>
  );
}

function ProfilePhoto({ photoId }) {
  const { t } = useTranslation();
  const { uri } = useLocalFile(photoId);
  return uri ? <LocalImage uri={uri} label={t('profile.photo.title')} /> : null;
}

const styles = StyleSheet.create({
  ring: { borderWidth: RING_WIDTH, borderRadius: radius.full, overflow: 'hidden' },
});
