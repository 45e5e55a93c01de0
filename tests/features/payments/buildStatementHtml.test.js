import { buildStatementHtml } from '../../../src/features/payments/statement/buildStatementHtml';
import { buildReceivedCheck } from '../../domain/payments/support';
import { buildAdjustment, buildDay } from '../../support/factories';

describe('buildStatementHtml', () => {
  test.each(['Name', 'Title', 'Bump'])("escapes the actor's text <i>%s", (text) => {
    const day = buildDay({
      production: { title: '<i>Title' },
      shoot: { adjustments: [buildAdjustment({ label: '<i>Bump' })] },
      paycheck: {},
    });
    const check = buildReceivedCheck([day], { payStubGrossCents: 175000 });

    const markup = buildStatementHtml(check, { lateFees: [], senderName: '<i>Name' });

    expect(markup).toContain(`&lt;i&gt;${text}`);
    expect(markup).not.toContain(`<i>${text}`);
  });
});
