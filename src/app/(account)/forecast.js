export { ForecastScreen as default } from '../../features/forecast/ForecastScreen';
