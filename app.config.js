import { version } from './package.json';

export default {
  name: 'Callwrap',
  slug: 'callwrap',
  scheme: 'callwrap',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
