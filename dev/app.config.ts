import { baseExpoConfig } from '@ironweek/app/config/base-expo-config';
import type { ExpoConfig } from 'expo/config';

/** The browser preview, and a development build that installs beside the store build. */
const config: ExpoConfig = {
  ...baseExpoConfig,
  name: 'Ironweek Dev',
  scheme: 'ironweek-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...baseExpoConfig.ios, bundleIdentifier: `${baseExpoConfig.ios?.bundleIdentifier}.dev` },
  android: { ...baseExpoConfig.android, package: `${baseExpoConfig.android?.package}.dev`, blockedPermissions: [] },
  web: { output: 'single' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
