import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { describeVerdict } from '../describeVerdict';

const VERDICT_STYLES = {
  correct: { tone: 'success', icon: 'checkmark-circle' },
  short: { tone: 'primary', icon: 'remove-circle' },
  overpaid: { tone: 'info', icon: 'add-circle' },
};

export function VerdictBanner({ check }) {
  const { t } = useTranslation();

  if (check.verdict === 'unchecked') {
    return null;
  }
  const { title, sentences } = describeVerdict(check);
  const closingSentences = check.shortfallCents > 0 ? [t('payments.verdict.staysOwed')] : [];
  return (
    <Banner
      {...VERDICT_STYLES[check.verdict]}
      title={title}
      message={[...sentences, ...closingSentences].join(' ')}
    />
  );
}
