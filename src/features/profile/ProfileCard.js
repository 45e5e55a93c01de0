import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditProfileSheet } from './EditProfileSheet';
import { ProfileAvatar } from '../../common/account/ProfileAvatar';
import { FileSources } from '../../common/files/FileSources';
import { useOpenLink } from '../../common/navigation/useOpenLink';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { IconCircle } from '../../components/IconCircle';
import { InverseCaption, KeyCard } from '../../components/KeyCard';
import { EqualRow } from '../../components/layout/EqualRow';
import { Sheet } from '../../components/overlay/Sheet';
import { Touchable } from '../../components/Touchable';
import { useActions } from '../../hooks/useActions';
import { useSession } from '../../hooks/useSession';
import { useStore } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors';
import { spacing } from '../../theme';

const AVATAR_DIAMETER = 76;
const CAMERA_BADGE_DIAMETER = 28;

export function ProfileCard() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const email = useSession((session) => session.account.email);
  const profile = useStore(selectProfile);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openEditor = () => setOpenSheet('editor');
  const reelButtonProps = profile.reelUrl
    ? {
        icon: 'play',
        label: t('profile.details.openReel'),
        onPress: () => openLink(profile.reelUrl),
      }
    : { icon: 'add', label: t('profile.details.addReel'), onPress: openEditor };

  return (
    <KeyCard style={styles.card}>
      <View style={styles.identity}>
        <Touchable aria-label={t('profile.photo.change')} onPress={() => setOpenSheet('photo')}>
          <ProfileAvatar diameter={AVATAR_DIAMETER} />
          <View style={styles.cameraBadge}>
            <IconCircle icon="camera" tone="solid" diameter={CAMERA_BADGE_DIAMETER} />
          </View>
        </Touchable>
        <View style={styles.text}>
          <AppText variant="sheetTitle" color="onSurfaceInverse" numberOfLines={2}>
            {profile.displayName || t('profile.details.unnamed')}
          </AppText>
          <InverseCaption numberOfLines={1} ellipsizeMode="middle">
            {email}
          </InverseCaption>
        </View>
      </View>
      <EqualRow>
        <Button variant="inverse" label={t('profile.details.edit')} onPress={openEditor} />
        <Button {...reelButtonProps} />
      </EqualRow>
      {openSheet === 'editor' && <EditProfileSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'photo' && (
        <PhotoSheet hasPhoto={profile.photoUrl !== null} onClose={closeSheet} />
      )}
    </KeyCard>
  );
}

function PhotoSheet({ hasPhoto, onClose }) {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  return (
    <Sheet
      title={t('profile.photo.title')}
      subtitle={t('profile.photo.subtitle')}
      onClose={onClose}
    >
      <FileSources target={{ isProfilePhoto: true }} onComplete={onClose} />
      {hasPhoto && (
        <DeleteButton
          label={t('profile.photo.delete')}
          title={t('profile.photo.deleteTitle')}
          message={t('profile.photo.deleteMessage')}
          onDelete={() => updateProfile({ photoUrl: null })}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cameraBadge: { position: 'absolute', right: -spacing.xxs, bottom: -spacing.xxs },
  text: { flex: 1, gap: spacing.xxs },
});
