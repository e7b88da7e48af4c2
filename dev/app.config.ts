import type { ExpoConfig } from 'expo/config';

import { expo as identity } from '../app.json';

/** This root only serves JavaScript, so it needs none of the native plugins. */
const config: ExpoConfig = {
  ...(identity as ExpoConfig),
  web: { bundler: 'metro', output: 'single' },
};

export default config;
