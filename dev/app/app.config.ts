import brand from '@combat/domain/brand.json';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: brand.name,
  slug: brand.urlScheme,
  scheme: brand.urlScheme,
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
};

export default config;
