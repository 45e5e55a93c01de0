export const paymentRules = {
  duplicate_check: {
    title: 'Same check twice?',
    paidInFull_one: 'This day was already paid in full by the check of {{date}}.',
    paidInFull_other: 'These days were already paid in full by the check of {{date}}.',
    alike: 'It looks like the check of {{date}}. Both count until you decide.',
    dismiss: 'Keep both',
    compare: 'Compare',
    sheetTitle: 'Compare the checks',
    sheetSubtitle: 'If they’re the same one, delete either.',
    received: 'Received {{date}}',
    delete: 'Delete this one',
    deleteLabels: ['Delete this one, the first check', 'Delete this one, the second check'],
    notEntered: 'Not entered',
    days: 'Days',
  },
  unlinked_remainder: {
    title: 'Is this the missing pay?',
    reason: 'This check is {{amount}} over, which is what the check of {{date}} left out.',
    dismiss: 'Something else',
    fix: 'Link it',
  },
  repeated_reimbursement: {
    title: 'Per diem counted twice?',
    reason:
      'This check is counted with {{amount}} of per diem, and that amount also arrived on {{date}}.',
    dismiss: 'I got both',
    fix: 'Not in this check',
  },
  prepaid_reimbursement: {
    title: 'Per diem already paid?',
    reason:
      'You still expect {{amount}} of per diem for this work, and that amount arrived on {{date}}.',
    dismiss: 'I’m owed both',
    fix: 'It’s paid',
  },
  missing_reimbursement: {
    title: 'Per diem still to come?',
    reason:
      'The check left out {{amount}} of per diem and reimbursements, and it hasn’t arrived since.',
    dismiss: 'Not owed',
    record: 'It arrived',
  },
  duplicate_reimbursement: {
    title: 'Entered twice?',
    reason: '“{{label}}” is on this day more than once, for {{amount}} each time.',
    dismiss: 'Keep both',
    fix: 'Remove one',
  },
  reimbursement_as_wages: {
    title: 'Not wages?',
    reason:
      '“{{label}}”, {{amount}}, counts in your gross and is taxed. As a reimbursement it’s listed apart, and still expected.',
    dismiss: 'It’s wages',
    fix: 'List it apart',
  },
  partial_payment: {
    title: 'Was it only a part?',
    reason: 'You received {{received}} for {{gross}} of work. Tax alone rarely takes that much.',
    dismiss: 'It’s all of it',
    fix: 'Only a part',
  },
};
