export const PROFILE_FIELDS = {
  displayName: 'Riley Park',
  reelUrl: 'https://example.com/riley-park/reel',
  taxRatePct: 25,
  defaultRates: [
    { roleType: 'principal', rateCents: 100000, rateUnit: 'daily', guaranteedHours: null },
  ],
  unionStatus: 'sag_aftra',
  workState: 'CA',
  isSetupDismissed: true,
  agentCommissionPct: 10,
  invoiceDetails: '418 Larkspur Lane, Los Angeles, CA 90026\nChecks payable to Riley Park',
};
