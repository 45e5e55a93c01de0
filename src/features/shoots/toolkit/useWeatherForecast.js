import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';

/**
 * Requests the forecast for a date and coordinates, and again when one of them changes.
 * @returns {{ status: 'loading' | 'success' | 'error', forecast?: ?object, retryRequest: Function }}
 */
export function useWeatherForecast({ date, lat, lng }) {
  const { weather } = useServices();
  const [retryCount, setRetryCount] = useState(0);
  const [response, setResponse] = useState(null);
  const requestKey = [date, lat, lng, retryCount].join();

  useEffect(() => {
    let isCurrent = true;
    const storeResponse = (fields) => isCurrent && setResponse({ requestKey, ...fields });
    weather.getForecast({ date, lat, lng }).then(
      (forecast) => storeResponse({ status: 'success', forecast }),
      () => storeResponse({ status: 'error' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [weather, date, lat, lng, requestKey]);

  const { status, forecast } =
    response?.requestKey === requestKey ? response : { status: 'loading' };
  return { status, forecast, retryRequest: () => setRetryCount(retryCount + 1) };
}
