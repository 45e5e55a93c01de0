import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { i18n } from '../../i18n';

function buildQuestion(name, values) {
  return {
    title: i18n.t(`editor.scope.${name}.title`),
    message: i18n.t(`editor.scope.${name}.message`, values),
    confirmLabel: i18n.t(`editor.scope.${name}.confirm`, values),
  };
}

export function buildRenameQuestion(savedProduction, production, shootCount) {
  const titles = { savedTitle: savedProduction.title, newTitle: production.title };
  return buildQuestion('rename', { ...titles, count: shootCount });
}

/** @param {string[]} changedTerms A result of `listChangedTerms`. */
export function buildLaterDaysQuestion({ title }, changedTerms, dayCount) {
  const names = changedTerms.map((term) => i18n.t(`editor.scope.laterDays.terms.${term}`));
  const [first, second, third] = names;
  const terms = i18n.t(`editor.scope.laterDays.lists.${names.length}`, { first, second, third });
  return buildQuestion('laterDays', { title, terms, count: dayCount });
}

/**
 * Asks whether a change applies to other days of the production or only to the edited one.
 * @param {{ onAnswer: (scope: 'all' | 'one' | null) => void }} props Closing the sheet gives null.
 */
export function ScopeSheet({ title, message, confirmLabel, onAnswer }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onAnswer(null)}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <Button label={confirmLabel} onPress={() => onAnswer('all')} />
      <Button
        variant="secondary"
        label={t('editor.scope.thisShoot')}
        onPress={() => onAnswer('one')}
      />
    </Sheet>
  );
}
