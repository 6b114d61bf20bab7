import type { ExpoConfig } from 'expo/config';

import { baseExpoConfig } from './config/base-expo-config';

function readApiBaseUrl(): string | undefined {
  const address: string | undefined = process.env.API_BASE_URL;
  // Expo sets NODE_ENV when it bundles for release. Commands that only read the configuration need no address.
  const isProductionBuild = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD === 'true';
  const isHttpsUrl = address !== undefined && /^https:\/\/[^\s?#]+$/.test(address) && URL.canParse(address);
  if (isProductionBuild && !isHttpsUrl) {
    throw new Error(
      `API_BASE_URL must be an https:// URL without a query in a production build, received ${JSON.stringify(address)}`,
    );
  }
  return address?.replace(/\/+$/, '');
}

export default function createExpoConfig(): ExpoConfig {
  return {
    ...baseExpoConfig,
    extra: {
      apiBaseUrl: readApiBaseUrl(),
      sentryDsn: process.env.SENTRY_DSN,
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
