import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { referralCodeSchema } from '../../common/account/authSchemas';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { useServices } from '../../context/ServicesContext';
import { useClient } from '../../hooks/useClient';
import { spacing } from '../../theme';

async function listAvailableProviders(identity) {
  const providers = Object.keys(identity);
  const availability = await Promise.all(providers.map((name) => identity[name].isAvailable()));
  return providers.filter((_provider, index) => availability[index]);
}

/**
 * A button for each identity provider that this device offers: its own `SignInButton` if it has
 * one. `children` follow the buttons, and are hidden with them.
 * @param {{ form: object, request: object }} props `form` has a `referralCode`, and `request` is
 *   the screen's `useAuthRequest` result.
 */
export function ProviderButtons({ form, request, children }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const { identity } = useServices();
  const [providers, setProviders] = useState([]);

  useEffect(() => {
    listAvailableProviders(identity).then(setProviders);
  }, [identity]);

  async function signInWithProvider(provider) {
    const fields = await identity[provider].signIn();
    if (fields) {
      const referralCode = referralCodeSchema.parse(form.getValues('referralCode'));
      await auth.signInWithProvider(provider, { ...fields, referralCode });
    }
  }

  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <Caption>{t('auth.providers.separator')}</Caption>
        <Divider style={styles.line} />
      </View>
      {providers.map((provider) => {
        const SignInButton = identity[provider].SignInButton ?? LogoButton;
        return (
          <SignInButton
            key={provider}
            provider={provider}
            isLoading={request.pendingName === provider}
            onPress={() => request.sendRequest(provider, () => signInWithProvider(provider))}
          />
        );
      })}
      {children}
    </>
  );
}

function LogoButton({ provider, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <Button
      icon={`logo-${provider}`}
      variant="secondary"
      label={t(`auth.providers.${provider}`)}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});
