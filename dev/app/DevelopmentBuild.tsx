import { App } from '@ironweek/app/App';
import { createNativeAdapters } from '@ironweek/app/platform/native/native-adapters';
import Constants from 'expo-constants';

import { formatApiBaseUrl } from './api-address';
import { fakeProviders } from './fake-providers';

const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const adapters = { ...createNativeAdapters({ apiBaseUrl: formatApiBaseUrl(metroHostname) }), ...fakeProviders };

export function DevelopmentBuild() {
  return <App adapters={adapters} />;
}
