import { screen } from '@testing-library/react-native';

import { ANNUAL, buildTrial, CREDITED, DUE_ANNUAL, LAPSED, LIFETIME, NOW } from './support';
import { MembershipSection } from '../../../src/features/subscription/MembershipSection';
import { buildSubscriber } from '../../support/accounts';
import { renderScreen } from '../../support/renderApp';

describe('MembershipSection', () => {
  test.each([
    { caption: '30 days left', fields: buildTrial('2027-03-31T20:00:00.000Z') },
    { caption: '1 day left', fields: buildTrial('2027-03-02T09:00:00.000Z') },
    { caption: 'Ends today', fields: buildTrial('2027-03-02T07:00:00.000Z') },
    { caption: 'Renews Apr 1', fields: ANNUAL },
    {
      caption: 'Canceled · Pro until Apr 1',
      fields: { ...ANNUAL, status: 'canceled', renewingPlan: null },
    },
    { caption: 'Payment failed · Pro until Apr 1', fields: { ...ANNUAL, status: 'past_due' } },
    { caption: 'Confirming your Feb 28 renewal', fields: DUE_ANNUAL },
    { caption: 'Payment failed', fields: { ...DUE_ANNUAL, status: 'past_due' } },
    { caption: 'Cancel your Annual plan', fields: { ...LIFETIME, renewingPlan: 'annual' } },
    { caption: 'Free until Apr 1', fields: CREDITED },
    { caption: 'Yours for good', fields: LIFETIME },
    { caption: 'Your trial has ended', fields: LAPSED },
  ])('shows $caption from the cached subscription', async ({ caption, fields }) => {
    await renderScreen(<MembershipSection />, { account: buildSubscriber(fields), now: NOW });

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  test('asks for a connection 14 days after an unconfirmed renewal', async () => {
    const now = '2027-03-14T20:00:00.000Z';

    await renderScreen(<MembershipSection />, { account: buildSubscriber(DUE_ANNUAL), now });

    expect(screen.getByText('Go online to confirm your renewal')).toBeOnTheScreen();
  });

  test('refetches the account when its screen gains focus', async () => {
    const account = buildSubscriber(LAPSED);
    const routes = { 'GET /account': () => buildSubscriber(ANNUAL) };

    await renderScreen(<MembershipSection />, { account, routes, now: NOW });

    expect(await screen.findByText('Pro Annual')).toBeOnTheScreen();
  });
});
