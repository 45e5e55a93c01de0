import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeSuggestionReason } from './describeSuggestionReason';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { EqualRow } from '../../../components/layout/EqualRow';
import { useSave } from '../../../components/overlay/useSave';
import { useTheme } from '../../../context/ThemeContext';
import { formatShortMoney } from '../../../domain/money';
import { listPaySuggestions } from '../../../domain/pay/suggestions';
import { getShootStatus } from '../../../domain/shoots/shootStatus';
import { useActions } from '../../../hooks/useActions';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { selectDays, selectRates } from '../../../store/selectors';
import { radius, spacing, tones } from '../../../theme';

/** Offers the pay that a wrapped union day may be missing. It renders nothing on other days. */
export function PaySuggestions({ day, hiddenIds = [] }) {
  const { t } = useTranslation();
  const { acceptPaySuggestion, dismissPaySuggestion } = useActions();
  const saveChange = useSave();
  const days = useStore(selectDays);
  const rates = useStore(selectRates);
  const { shoot, production } = day;
  const status = useClockSelector((_state, clock) => getShootStatus(shoot, clock));
  if (status !== 'wrapped') {
    return null;
  }

  function acceptSuggestion(suggestion) {
    const amount = formatShortMoney(suggestion.amountCents);
    const message = t('pay.suggestions.applied', { amount });
    return saveChange(() => acceptPaySuggestion(shoot.id, suggestion), message);
  }

  const productionDays = days.filter((other) => other.production.id === production.id);
  const suggestions = listPaySuggestions(day, productionDays, rates).filter(
    ({ id }) => !hiddenIds.includes(id),
  );
  return suggestions.map((suggestion) => (
    <SuggestionCard
      key={suggestion.id}
      suggestion={suggestion}
      onAccept={() => acceptSuggestion(suggestion)}
      onDismiss={() => saveChange(() => dismissPaySuggestion(shoot.id, suggestion.id))}
    />
  ));
}

function SuggestionCard({ suggestion, onAccept, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = tones.primary;
  const title = t('pay.suggestions.title', { amount: formatShortMoney(suggestion.amountCents) });
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <View style={styles.header}>
        <Icon name="sparkles" color={foreground} />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          <AppText variant="caption" color={foreground}>
            {describeSuggestionReason(suggestion)}
          </AppText>
        </View>
      </View>
      <EqualRow>
        <Button variant="secondary" label={t('pay.suggestions.dismiss')} onPress={onDismiss} />
        <Button label={t(`pay.suggestions.${suggestion.id}.action`)} onPress={onAccept} />
      </EqualRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
