import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './App';
import { createNativeAdapters, type NativeSettings } from './platform/native/native-adapters';

const { apiBaseUrl, sentryDsn }: Partial<NativeSettings> = Constants.expoConfig?.extra ?? {};
if (!apiBaseUrl) throw new Error('API_BASE_URL was not set when the app was built');

const adapters = createNativeAdapters({ apiBaseUrl, sentryDsn });

registerRootComponent(() => createElement(App, { adapters }));
