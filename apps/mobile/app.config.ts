import path from 'node:path';

import brand from '@combat/domain/brand.json';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

const BACKGROUND_COLOR = '#0B0C0F';

const buildVariablesSchema = z.object({
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Expected an id such as com.example.app'),
  EAS_PROJECT_ID: z.uuid(),
  EXPO_PUBLIC_API_URL: z.url(),
  /** Path of Firebase's file, which Android needs to receive pushes. */
  GOOGLE_SERVICES_JSON: z.string().optional(),
  SENTRY_ORG: z.string().optional(),
  SENTRY_PROJECT: z.string().optional(),
});

/** A store build needs every variable; the web build and local development need none. */
function readBuildVariables(): Partial<z.output<typeof buildVariablesSchema>> {
  const schema =
    process.env.APP_VARIANT === 'production'
      ? buildVariablesSchema.extend({
          EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: 'Expected an https URL' }),
        })
      : buildVariablesSchema.partial();
  const result = schema.safeParse(process.env);
  if (!result.success)
    throw new Error(`Invalid build variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const variables = readBuildVariables();
  const appId = variables.APP_ID ?? `com.example.${brand.urlScheme}`;
  const apiUrl = variables.EXPO_PUBLIC_API_URL;
  const linkHosts = apiUrl?.startsWith('https:') ? [new URL(apiUrl).hostname] : [];
  // The dev app derives its configuration from this one, and has another project root.
  const getAssetPath = (fileName: string): string =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`;
  const sentryPlugin: [string, object] = [
    '@sentry/react-native/expo',
    { organization: variables.SENTRY_ORG, project: variables.SENTRY_PROJECT },
  ];

  return {
    name: brand.name,
    slug: brand.urlScheme,
    scheme: brand.urlScheme,
    version: '1.0.0',
    icon: getAssetPath('icon.png'),
    // The player fills the screen in landscape.
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    extra: { eas: { projectId: variables.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: appId,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      googleServicesFile: variables.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: getAssetPath('logo.png'),
        monochromeImage: getAssetPath('logo.png'),
        backgroundColor: BACKGROUND_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
      ].map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: brand.appLinkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
    web: { output: 'single', favicon: getAssetPath('icon.png'), themeColor: BACKGROUND_COLOR },
    plugins: [
      ['expo-router', { asyncRoutes: { web: true, default: false } }],
      'expo-font',
      'expo-localization',
      'expo-screen-orientation',
      [
        'expo-splash-screen',
        { image: getAssetPath('logo.png'), imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-notifications',
        { icon: getAssetPath('notification-icon.png'), color: brand.accentColor },
      ],
      ['expo-video', { supportsPictureInPicture: true, supportsBackgroundPlayback: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: `${brand.name} uses your location to list nearby venues that show the fights.`,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['@stripe/stripe-react-native', {}],
      ...(variables.SENTRY_ORG ? [sentryPlugin] : []),
    ],
  };
}
