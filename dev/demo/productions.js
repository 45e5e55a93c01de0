import { createDemoId } from './createDemoId';
import { getYear } from '../../src/domain/dates';

export const MARQUEE_PAYROLL = { name: 'Marquee Payroll', delayDays: 7, taxForm: 'w2' };
export const BACKLOT_PAY = { name: 'Backlot Pay Services', delayDays: 9, taxForm: 'w2' };
export const SLATE_LEDGER = { name: 'Slate & Ledger', delayDays: 16, taxForm: 'w2' };
const LANTERN_SHORTS = { name: 'Lantern Shorts', delayDays: 5, taxForm: '1099' };
const BRIGHTLINE = { name: 'Brightline Video', delayDays: 30, taxForm: '1099', invoiceNetDays: 30 };

function defineProduction(title, studio, payroll, [locationLabel, lat, lng, workState = 'CA']) {
  const id = createDemoId('production', title);
  return { id, title, studio, payroll, location: { locationLabel, lat, lng, workState } };
}

// Every title and company is fictional.
export const PRODUCTIONS = {
  harborLights: defineProduction('Harbor Lights', 'Tidewater Pictures', MARQUEE_PAYROLL, [
    'Oxnard',
    34.17,
    -119.1018,
  ]),
  nightDesk: defineProduction('Night Desk', 'Copperline Television', MARQUEE_PAYROLL, [
    'Stage 14, Burbank',
    34.1536,
    -118.3371,
  ]),
  paperMoons: defineProduction('Paper Moons', 'Foxglove Films', BACKLOT_PAY, [
    'Old Pasadena',
    34.1458,
    -118.1505,
  ]),
  theLongTake: defineProduction('The Long Take', 'Ironwood Studios', MARQUEE_PAYROLL, [
    'Palmdale',
    34.5794,
    -118.1165,
  ]),
  glassHarbor: defineProduction('Glass Harbor', 'Northlight Features', SLATE_LEDGER, [
    'San Pedro',
    33.7361,
    -118.2922,
  ]),
  secondShift: defineProduction('Second Shift', 'Copperline Television', SLATE_LEDGER, [
    'Culver City',
    34.0211,
    -118.3965,
  ]),
  canyonCounty: defineProduction('Canyon County', 'Ironwood Studios', BACKLOT_PAY, [
    'Santa Clarita',
    34.3917,
    -118.5426,
  ]),
  cafeNino: defineProduction('Café Niño', 'Foxglove Films', BACKLOT_PAY, [
    'Boyle Heights',
    34.0339,
    -118.2044,
  ]),
  crosstownLocal: defineProduction('Crosstown Local', 'Brownstone Media', SLATE_LEDGER, [
    'Astoria, Queens',
    40.7644,
    -73.9235,
    'NY',
  ]),
  lastBusHome: defineProduction('Last Bus Home', 'Lantern Shorts', LANTERN_SHORTS, [
    'Echo Park',
    34.0782,
    -118.2606,
  ]),
};

// Apart from PRODUCTIONS, from which the benchmark draws jobs of any role and contract.
export const DEAL_PRODUCTIONS = {
  commercial: defineProduction('Juniper Soda', 'Fizz & Co.', BACKLOT_PAY, [
    'Venice',
    33.985,
    -118.4695,
  ]),
  threeDay: defineProduction('Dry Creek', 'Copperline Television', MARQUEE_PAYROLL, [
    'Agoura Hills',
    34.1533,
    -118.7617,
  ]),
  invoiced: defineProduction('Safety First', 'Brightline Video', BRIGHTLINE, [
    'Glendale',
    34.1425,
    -118.2551,
  ]),
};

export function buildProductions(today) {
  return Object.values({ ...PRODUCTIONS, ...DEAL_PRODUCTIONS }).map(
    ({ id, title, studio, payroll }) => ({
      id,
      title,
      studio,
      year: getYear(today),
      payrollCompany: payroll.name,
      invoiceNetDays: payroll.invoiceNetDays ?? null,
    }),
  );
}
