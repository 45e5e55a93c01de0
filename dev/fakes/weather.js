const MILLISECONDS_PER_DAY = 86_400_000;
const FORECAST_RANGE_DAYS = 14;

const FORECASTS = [
  { condition: 'partly_cloudy', highFahrenheit: 58, lowFahrenheit: 44, rainChancePct: 10 },
  { condition: 'clear', highFahrenheit: 74, lowFahrenheit: 55, rainChancePct: 0 },
  { condition: 'cloudy', highFahrenheit: 63, lowFahrenheit: 51, rainChancePct: 25 },
  { condition: 'rain', highFahrenheit: 56, lowFahrenheit: 47, rainChancePct: 80 },
  { condition: 'storm', highFahrenheit: 61, lowFahrenheit: 52, rainChancePct: 95 },
  { condition: 'snow', highFahrenheit: 33, lowFahrenheit: 24, rainChancePct: 60 },
];

/** Cycles through fixed forecasts by date, and has none for a date over 14 days from now. */
export function createFakeWeather(deviceStore) {
  return {
    async getForecast({ date }) {
      if (deviceStore.getState().isWeatherFailing) {
        throw new Error('getForecast failed because isWeatherFailing is true');
      }
      const epochDay = Date.parse(date) / MILLISECONDS_PER_DAY;
      if (Math.abs(epochDay - Date.now() / MILLISECONDS_PER_DAY) > FORECAST_RANGE_DAYS) {
        return null;
      }
      return FORECASTS[epochDay % FORECASTS.length];
    },
  };
}
