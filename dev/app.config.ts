import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Veranda',
  slug: 'veranda-preview',
  scheme: 'veranda',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/images/logo.png' },
  experiments: { reactCompiler: true },
};

export default config;
