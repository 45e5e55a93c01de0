import { createDevServices } from './createDevServices';
import { registerApp } from '../src/registerApp';

registerApp(createDevServices());
