import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/createDeviceServices';

registerApp(createDeviceServices());
