import { createFakeBilling } from './billing';
import { createFakeBillingProvider } from './billingProvider';
import { createFakeCredits } from './credits';
import { createFakeIdentity } from './identity';
import { createFakeWeather } from './weather';

/** Creates the fakes of external providers, which development uses on a phone too. */
export function createFakeProviders({ deviceStore, apiUrl, createId }) {
  const billingProvider = createFakeBillingProvider({ apiUrl, createId });
  return {
    identity: createFakeIdentity({ deviceStore, createId }),
    createBilling: (apiCalls) => createFakeBilling({ deviceStore, billingProvider, ...apiCalls }),
    weather: deviceStore.getState().hasWeatherProvider ? createFakeWeather(deviceStore) : null,
    credits: createFakeCredits(deviceStore),
    legalUrls: { privacy: 'https://example.com/privacy', terms: 'https://example.com/terms' },

    // Only the developer panel and tests read these two.
    deviceStore,
    billingProvider,
  };
}
