import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { useServices } from '../../context/ServicesContext';
import { useClient } from '../../hooks/useClient';
import { spacing } from '../../theme';

const PROVIDERS = [
  { id: 'apple', icon: 'logo-apple', variant: 'contrast' },
  { id: 'google', icon: 'logo-google', variant: 'secondary' },
];

async function listAvailableProviders(identity) {
  const availability = await Promise.all(PROVIDERS.map(({ id }) => identity[id].isAvailable()));
  return PROVIDERS.filter((_provider, index) => availability[index]);
}

/**
 * A button for each identity provider that this device offers.
 * @param {{ request: object, getReferralCode?: () => string }} props `request` is the screen's
 *   `useAuthRequest` result.
 */
export function ProviderButtons({ request, getReferralCode }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const { identity } = useServices();
  const [providers, setProviders] = useState([]);
  // Apple sends the name only once, so it is kept for the attempt after a refused or lost request.
  const displayNamesRef = useRef({});

  useEffect(() => {
    listAvailableProviders(identity).then(setProviders);
  }, [identity]);

  async function signInWithProvider(providerId) {
    const fields = await identity[providerId].signIn();
    if (!fields) {
      return;
    }
    const displayName = fields.displayName ?? displayNamesRef.current[providerId];
    displayNamesRef.current[providerId] = displayName;
    const referralCode = getReferralCode?.();
    await auth.signInWithProvider(providerId, { ...fields, displayName, referralCode });
  }

  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('auth.providers.separator')}
        </AppText>
        <Divider style={styles.line} />
      </View>
      {providers.map(({ id, icon, variant }) => (
        <Button
          key={id}
          icon={icon}
          variant={variant}
          label={t(`auth.providers.${id}`)}
          isLoading={request.pendingName === id}
          onPress={() => request.sendRequest(id, () => signInWithProvider(id))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});
