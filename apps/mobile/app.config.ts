import brand from '@combat/domain/brand.json';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: brand.name,
  slug: brand.urlScheme,
  scheme: brand.urlScheme,
  version: '1.0.0',
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
