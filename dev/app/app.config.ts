// Expo compiles only this file; this import lets it load another TypeScript file.
import 'tsx/cjs';

import createAppConfig from '@combat/mobile/app.config';
import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Has its own name and id, so that it installs beside the store's app. */
export default function createDevAppConfig(context: ConfigContext): ExpoConfig {
  const config = createAppConfig(context);
  return {
    ...config,
    name: `${config.name} Sandbox`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.sandbox` },
    android: {
      ...config.android,
      package: `${config.android?.package}.sandbox`,
      googleServicesFile: undefined,
    },
    // Without async routes, for which Metro would build each screen when it first opens.
    plugins: config.plugins?.map((plugin) => (plugin[0] === 'expo-router' ? plugin[0] : plugin)),
  };
}
