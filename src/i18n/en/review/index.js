import { dayRules } from './dayRules';
import { paymentRules } from './paymentRules';
import { productionRules } from './productionRules';
import { scheduleRules } from './scheduleRules';

export const review = {
  title: 'Needs a look',
  subtitle: 'Nothing changes until you\u00a0say\u00a0so',
  dismiss: 'It’s right',
  answered: 'You chose “{{label}}”',
  undo: 'Undo',
  undoRefused: 'This was edited since, so it can’t be undone here.',
  empty: {
    title: 'Nothing needs a look',
    message: 'If a day or a check seems off, Callwrap asks you about it here.',
  },
  prompt: {
    title: 'Before you send it',
    subtitle_zero: 'All settled. The amount is ready for payroll.',
    subtitle_one: 'One thing may change the amount.',
    subtitle_other: '{{count}} things may change the amount.',
    email: { open: 'Email it as it is', settled: 'Write the email' },
    pdf: { open: 'Share it as it is', settled: 'Share the PDF' },
  },
  rules: { ...scheduleRules, ...dayRules, ...paymentRules, ...productionRules },
};
