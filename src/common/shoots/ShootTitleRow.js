import { StyleSheet, View } from 'react-native';

import { describeRoleAndLocation } from './describeShoot';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { InverseCaption } from '../../components/KeyCard';
import { sizes, spacing } from '../../theme';

const MAX_LINES = 2;

/** The production, role and location of a Day on a `KeyCard`, as the content of a link to it. */
export function ShootTitleRow({ day: { shoot, production }, titleVariant }) {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant={titleVariant} color="onSurfaceInverse" numberOfLines={MAX_LINES}>
          {production.title}
        </AppText>
        <InverseCaption numberOfLines={MAX_LINES}>{describeRoleAndLocation(shoot)}</InverseCaption>
      </View>
      <Icon name="chevron-forward" color="onSurfaceInverseVariant" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
});
