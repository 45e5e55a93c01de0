import { createDevServices } from './createDevServices';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { registerApp } from '../src/registerApp';

registerApp(createDevServices(), { Overlay: DeveloperPanel });
