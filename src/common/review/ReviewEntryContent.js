import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeReviewItem } from './describeReviewItem';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { EqualRow } from '../../components/layout/EqualRow';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { TextButton } from '../../components/TextButton';
import { formatMoney } from '../../domain/money';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';

/** Formats a ReviewItem's amount, with a plus sign if its only fix adds that amount. */
function formatAmount({ amountCents, fixes }) {
  return `${amountCents > 0 && fixes.length === 1 ? '+' : ''}${formatMoney(amountCents)}`;
}

function haveSameShoots(days, otherDays) {
  return (
    days.length === otherDays.length &&
    days.every(({ shoot }) => otherDays.some((other) => other.shoot.id === shoot.id))
  );
}

/**
 * The content of a ReviewEntry's card. Its handlers come from `useReviewEntries`.
 * @param {{ screenDays?: object[] }} props The Days that the screen already names. An item about
 *   exactly these Days shows no subtitle.
 */
export function ReviewEntryContent({ entry, screenDays, onAnswer, onUndo, onOpenLink }) {
  const today = useToday();
  const fullText = describeReviewItem(entry.item, today);
  const isNamedByScreen = screenDays && haveSameShoots(entry.item.days, screenDays);
  const text = isNamedByScreen ? { ...fullText, subtitle: null } : fullText;
  return (
    <View role="group" aria-label={`${text.title} ${fullText.subtitle}`} style={styles.content}>
      {entry.changes ? (
        <Answer text={text} label={entry.answerLabel} onUndo={() => onUndo(entry)} />
      ) : (
        <Question item={entry.item} text={text} onAnswer={onAnswer} onOpenLink={onOpenLink} />
      )}
    </View>
  );
}

function Question({ item, text, onAnswer, onOpenLink }) {
  const { isCompact } = useBreakpoints();
  const { dismissLabel, fixLabels, link } = text;
  const amount = Boolean(item.amountCents) && (
    <AppText variant="amount">{formatAmount(item)}</AppText>
  );
  const buttons = [
    dismissLabel && { label: dismissLabel, onPress: () => onAnswer(item, dismissLabel) },
    ...fixLabels.map((label, index) => ({ label, onPress: () => onAnswer(item, label, index) })),
    link && { label: link.label, onPress: () => onOpenLink(link) },
  ].filter(Boolean);
  const suggestedLabel = fixLabels.at(-1) ?? buttons.at(-1).label;

  return (
    <>
      <View style={styles.header}>
        <IconCircle icon={text.icon} tone={text.tone} />
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong">
            {text.title}
          </AppText>
          <Caption>{text.subtitle}</Caption>
          {isCompact && amount}
        </View>
        {!isCompact && amount}
      </View>
      <AppText>{text.reason}</AppText>
      <EqualRow>
        {buttons.map((button) => (
          <Button
            key={button.label}
            variant={button.label === suggestedLabel ? 'tonal' : 'secondary'}
            {...button}
          />
        ))}
      </EqualRow>
    </>
  );
}

function Answer({ text, label, onUndo }) {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.header}>
      <IconCircle icon="checkmark" tone="success" />
      <View style={styles.titles}>
        <AppText variant="bodyStrong">{text.title}</AppText>
        <Caption>{text.subtitle}</Caption>
        <Caption>{t('review.answered', { label })}</Caption>
      </View>
      <TextButton variant="bodyStrong" label={t('review.undo')} onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
});
