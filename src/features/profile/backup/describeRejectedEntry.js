import { i18n } from '../../../i18n';
import { selectDay } from '../../../store/selectors';

/** Returns the route of the screen on which the actor can correct the record. */
function getRecordHref(collection, record) {
  const hrefs = {
    profiles: '/profile',
    productions: `/production/${record.id}`,
    shoots: `/shoot/${record.id}`,
    paychecks: `/shoot/${record.id}/pay`,
    payments: `/payment/${record.id}`,
    expenses: `/expense/${record.id}/edit`,
    followUps: `/paycheck/${record.shootId}`,
    wardrobeItems: `/shoot/${record.shootId}`,
    contacts: `/contact/${record.id}`,
    attachments: `/file/${record.id}`,
    goals: '/forecast',
    budgetCategories: '/budget',
  };
  return hrefs[collection];
}

// The reason's `message` is the server's technical text, so only its field is displayed.
function describeReason(record, { field, type }) {
  if (type === 'record_quota_exceeded') {
    return i18n.t('profile.backup.accountFull');
  }
  const hasTooManyItems = type === 'too_long' && Array.isArray(record[field]);
  if (hasTooManyItems) {
    return i18n.t('profile.backup.tooManyItems', {
      items: i18n.t([`profile.backup.lists.${field}`, 'profile.backup.unknownList']),
    });
  }
  return i18n.t('profile.backup.reason', {
    field: i18n.t([`profile.backup.fields.${field}`, 'profile.backup.unknownField']),
  });
}

/** Returns `{ title, reason, href }`. `href` is null for a deleted record. */
export function describeRejectedEntry(state, { collection, record, reasons }) {
  const kind = i18n.t(`profile.backup.collections.${collection}`);
  const day = selectDay(state, record.shootId ?? record.id);
  const name = record.name ?? record.title ?? day?.production.title;
  return {
    title: name ? i18n.t('profile.backup.namedItem', { kind, name }) : kind,
    reason: [...new Set(reasons.map((reason) => describeReason(record, reason)))].join('\n'),
    href: record.deletedAt === null ? getRecordHref(collection, record) : null,
  };
}
